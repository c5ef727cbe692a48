import type { RealtimeMessage, RealtimeMessageType } from '../generated';

export const BATCH_INTERVAL_MS = 1_000;
export const MAX_BATCH_DELAY_MS = 10_000;
const MIN_BURST_MESSAGE_COUNT = 5;

/** The types that are sent for each booking, signup or attendance mark of a gym. */
const BURST_TYPES: RealtimeMessageType[] = [
  'session_changed',
  'event_changed',
  'attendance_changed',
];

interface MessageBatcher {
  add: (message: RealtimeMessage) => void;
  cancel: () => void;
}

/** Returns messages without those of BURST_TYPES, unless these are too few to be a burst. */
export function omitBurst(messages: RealtimeMessage[]): RealtimeMessage[] {
  const otherMessages = messages.filter(({ type }) => !BURST_TYPES.includes(type));
  const hasBurst = messages.length - otherMessages.length >= MIN_BURST_MESSAGE_COUNT;
  return hasBurst ? otherMessages : messages;
}

/**
 * Passes messages to onBatch at most once per BATCH_INTERVAL_MS. The first is passed at once,
 * unless it is a session_changed, which arrives in bursts when a whole gym books. An interval
 * with nothing but a burst extends its batch by another interval, up to MAX_BATCH_DELAY_MS.
 */
export function createMessageBatcher(
  onBatch: (messages: RealtimeMessage[]) => void,
): MessageBatcher {
  const pendingMessages: RealtimeMessage[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** delayMs is the age of the batch at the end of the interval. */
  function startInterval(delayMs = BATCH_INTERVAL_MS): void {
    const startIndex = pendingMessages.length;
    timer = setTimeout(() => {
      const newMessages = pendingMessages.slice(startIndex);
      const isBurst = newMessages.length > 0 && omitBurst(newMessages).length === 0;
      if (isBurst && delayMs < MAX_BATCH_DELAY_MS) startInterval(delayMs + BATCH_INTERVAL_MS);
      else flushMessages();
    }, BATCH_INTERVAL_MS);
  }

  function flushMessages(): void {
    timer = undefined;
    if (pendingMessages.length === 0) return;
    const messages = pendingMessages.splice(0);
    startInterval();
    onBatch(messages);
  }

  return {
    add: (message) => {
      pendingMessages.push(message);
      if (timer !== undefined) return;
      if (message.type === 'session_changed') startInterval();
      else flushMessages();
    },
    cancel: () => clearTimeout(timer),
  };
}
