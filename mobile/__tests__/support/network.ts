import { act } from '@testing-library/react-native';
import { AxiosError, getAdapter, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import NodeWebSocket from 'ws';

import type { ErrorCode, Problem, RealtimeMessage } from '../../src/api/generated';
import { httpClient } from '../../src/api/httpClient';
import { device, deviceEvents } from './device';

/** Matches a request line such as 'POST /sessions/<id>/bookings'. A string matches any part. */
type RequestPattern = string | RegExp;

interface Interception {
  pattern: RequestPattern;
  adapter: AxiosAdapter;
}

const httpAdapter = getAdapter('http');
const interceptions = new Set<Interception>();
const requestLines: string[] = [];

function matchesPattern(requestLine: string, pattern: RequestPattern): boolean {
  return typeof pattern === 'string' ? requestLine.includes(pattern) : pattern.test(requestLine);
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

const sendRequest: AxiosAdapter = (config) => httpAdapter({ ...config, proxy: false });

const routeRequest: AxiosAdapter = async (config) => {
  if (!device.isConnected) throw createNetworkError(config);
  const path = config.url?.replace(/^https?:\/\/[^/]+/, '');
  const requestLine = `${config.method?.toUpperCase()} ${path}`;
  requestLines.push(requestLine);
  const match = [...interceptions].find(({ pattern }) => matchesPattern(requestLine, pattern));
  return (match?.adapter ?? sendRequest)(config);
};

function interceptRequests(pattern: RequestPattern, adapter: AxiosAdapter): () => void {
  const interception = { pattern, adapter };
  interceptions.add(interception);
  return () => void interceptions.delete(interception);
}

/** Answers matching requests with a problem response until the returned function is called. */
export function failRequests(
  pattern: RequestPattern,
  { status = 500, code = 'internal_error' }: { status?: number; code?: ErrorCode } = {},
): () => void {
  return interceptRequests(pattern, async (config) => {
    const data: Problem = { title: code, detail: code, status, code };
    const response = { data, status, statusText: code, headers: {}, config };
    throw new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  });
}

/** Times out matching requests at once, until the returned function is called. */
export function timeOutRequests(
  pattern: RequestPattern,
  { reachesServer = false } = {},
): () => void {
  return interceptRequests(pattern, async (config) => {
    if (reachesServer) await sendRequest(config);
    throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
  });
}

/** Sends matching requests and loses their responses, until the returned function is called. */
export function dropResponses(pattern: RequestPattern): () => void {
  return interceptRequests(pattern, async (config) => {
    await sendRequest(config);
    throw createNetworkError(config);
  });
}

/** Keeps matching requests pending until the returned function is called, and then sends them. */
export function delayRequests(pattern: RequestPattern): () => void {
  const pendingSends: (() => void)[] = [];
  const removeInterception = interceptRequests(
    pattern,
    (config) => new Promise((resolve) => pendingSends.push(() => resolve(sendRequest(config)))),
  );
  return () => {
    removeInterception();
    for (const send of pendingSends.splice(0)) send();
  };
}

/** Returns the request lines that the app has sent in this test, oldest first. */
export function listRequests(pattern: RequestPattern = ''): string[] {
  return requestLines.filter((requestLine) => matchesPattern(requestLine, pattern));
}

/** Connects or disconnects the app. API helpers keep their connection. */
export function setOnline(isConnected: boolean): void {
  device.isConnected = isConnected;
  act(() => void deviceEvents.emit('connection', { isConnected }));
}

/** Unlike React Native's WebSocket, ws throws an error event that has no listener. */
class TestWebSocket extends NodeWebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => this.terminate());
  }
}

/** Keeps the app's socket from connecting, because a new connection refetches failed queries. */
export function stallRealtimeConnection(): void {
  Object.assign(globalThis, { WebSocket: jest.fn(() => ({ close: jest.fn() })) });
}

/** Delivers message to the newest socket that stallRealtimeConnection has stalled. */
export function receiveRealtimeMessage(message: RealtimeMessage): void {
  const socket = jest.mocked(WebSocket).mock.results.at(-1)?.value;
  socket.onmessage({ data: JSON.stringify(message) });
}

export function resetNetwork(): void {
  interceptions.clear();
  requestLines.length = 0;
  httpClient.defaults.adapter = routeRequest;
  Object.assign(globalThis, { WebSocket: TestWebSocket });
}
