import type { TestServer } from '../devServer';
import { waitUntil } from '../waitUntil';
import { createApiClient } from './client';

export interface SentEmail {
  to: string;
  subject: string;
  text: string;
}

/** Returns the emails sent to `address`, oldest first. */
export async function listEmails(server: TestServer, address: string): Promise<SentEmail[]> {
  const { data } = await createApiClient(server).instance.get<{ items: SentEmail[] }>(
    '/dev/emails',
  );
  return data.items.filter((email) => email.to.toLowerCase() === address.toLowerCase());
}

const returnedCodeCounts = new Map<string, number>();

/** Waits for a 6-digit code sent to `address` since the previous call, and returns the newest. */
export async function waitForLoginCode(server: TestServer, address: string): Promise<string> {
  const key = `${server.baseUrl} ${address}`;
  return waitUntil(`a login code is sent to ${address}`, async () => {
    const emails = await listEmails(server, address);
    const codes = emails.flatMap((email) => /\b\d{6}\b/.exec(email.text)?.[0] ?? []);
    if (codes.length === (returnedCodeCounts.get(key) ?? 0)) return undefined;
    returnedCodeCounts.set(key, codes.length);
    return codes.at(-1);
  });
}
