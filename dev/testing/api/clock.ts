import { getLiveness } from '../../../mobile/src/api/generated';
import type { TestServer } from '../devServer';
import { createApiClient } from './client';

export async function getServerTime(server: TestServer): Promise<Date> {
  const { headers } = await getLiveness({ client: createApiClient(server) });
  return new Date(headers['x-server-time']);
}

/** Moves the server's clock, which keeps running from `time`. */
export async function setServerTime(server: TestServer, time: Date | string): Promise<void> {
  await createApiClient(server).instance.put('/dev/clock', {
    current_time: new Date(time).toISOString(),
  });
}
