import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const MAX_ATTEMPT_COUNT = 300;

/** Polls `getValue` until it returns a truthy value. `description` completes the timeout error. */
export async function waitUntil<T>(
  description: string,
  getValue: () => Promise<T | undefined> | T | undefined,
): Promise<T> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out waiting until ${description}`);
}
