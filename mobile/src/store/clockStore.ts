import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createStorePersistOptions } from './persistOptions';

/** X-Server-Time may be truncated to whole seconds. */
const SERVER_TIME_RESOLUTION_MS = 1_000;

interface ClockState {
  /** Server time minus device time. */
  serverOffsetMs: number;
}

interface ClockSample {
  serverTimeMs: number;
  sentAtMs: number;
  receivedAtMs: number;
}

export const useClockStore = create<ClockState>()(
  persist(() => ({ serverOffsetMs: 0 }), createStorePersistOptions('clock')),
);

/**
 * Clamps serverOffsetMs to the range that one response allows. The server read its clock between
 * sentAtMs and receivedAtMs, so a slow response gives a wide range and keeps a precise offset.
 */
export function recordServerTime({ serverTimeMs, sentAtMs, receivedAtMs }: ClockSample): void {
  const minOffsetMs = serverTimeMs - receivedAtMs;
  const maxOffsetMs = serverTimeMs + SERVER_TIME_RESOLUTION_MS - sentAtMs;
  const { serverOffsetMs } = useClockStore.getState();
  if (serverOffsetMs < minOffsetMs) useClockStore.setState({ serverOffsetMs: minOffsetMs });
  if (serverOffsetMs > maxOffsetMs) useClockStore.setState({ serverOffsetMs: maxOffsetMs });
}

/** Returns the device time corrected by the last known server offset. */
export function getCurrentTime(): Date {
  return new Date(Date.now() + useClockStore.getState().serverOffsetMs);
}
