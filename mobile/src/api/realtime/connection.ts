import { getBackoffDelayMs } from '../../utils/backoff';
import type { RealtimeAuthentication, RealtimeMessage } from '../generated';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

interface RealtimeOptions {
  apiBaseUrl: string;
  token: string;
  onMessage: (message: RealtimeMessage) => void;
  /** Called when the server refuses token. */
  onRejected: () => void;
}

/** Returns an exponential delay with jitter, so that clients spread out after a server restart. */
export function getReconnectDelayMs(failureCount: number): number {
  return getBackoffDelayMs(failureCount) * (0.5 + Math.random() / 2);
}

/** Keeps an authenticated WebSocket open until the returned function is called. */
export function connectRealtime({
  apiBaseUrl,
  token,
  onMessage,
  onRejected,
}: RealtimeOptions): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ token } satisfies RealtimeAuthentication));
    socket.onmessage = (event) => {
      failureCount = 0;
      onMessage(JSON.parse(String(event.data)) as RealtimeMessage);
    };
    socket.onclose = ({ code }) => {
      if (code === POLICY_VIOLATION_CLOSE_CODE) onRejected();
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
    };
  }

  openSocket();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
