import { randomUUID } from 'node:crypto';

import * as api from '../../../mobile/src/api/generated';
import { waitUntil } from '../waitUntil';
import type { TestUser } from './users';

export interface SentPush {
  user_id: string;
  tokens: string[];
  title: string;
  body: string;
}

/** Registers a device for `user`, so that notifications are pushed and not emailed. */
export async function registerPushToken(user: TestUser): Promise<string> {
  const token = randomUUID();
  await api.registerPushToken({ client: user.client, body: { token, platform: 'android' } });
  return token;
}

/** Returns the pushes sent to `user`, oldest first. */
export async function listPushes(user: TestUser): Promise<SentPush[]> {
  const { data } = await user.client.instance.get<{ items: SentPush[] }>('/dev/pushes');
  return data.items.filter((push) => push.user_id === user.id);
}

/** Waits until `user` has received a push, and returns the newest. */
export function waitForPush(user: TestUser): Promise<SentPush> {
  return waitUntil(`a push is sent to ${user.email}`, async () => (await listPushes(user)).at(-1));
}
