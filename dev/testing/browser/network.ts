import type { Page, Request, Route } from '@playwright/test';

import type { Problem } from '../../../mobile/src/api/generated';
import { waitUntil } from '../waitUntil';

const INTERNAL_ERROR: Problem = {
  title: 'Internal Server Error',
  status: 500,
  code: 'internal_error',
  detail: 'failRequests intercepted this request',
};

const stalledRequests = new WeakSet<Request>();

export function goOffline(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}

/** Cold-starts the app without a connection. Call waitUntilStored first: cache writes are delayed. */
export async function restartOffline(page: Page): Promise<void> {
  await goOffline(page);
  await page.reload();
  // Chromium keeps blocking requests after a reload, but resets navigator.onLine.
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Network.overrideNetworkState', {
    offline: true,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}

/** Waits until the app has written `text`, such as a session's id, to its storage. */
export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await waitUntil(`the app has stored "${text}"`, async () => {
    const values = await page.evaluate(() => Object.values<string>(localStorage));
    return values.some((value) => value.includes(text));
  });
}

/** `pattern` is tested against the method and path, such as "GET /gyms/123/sessions". */
async function interceptRequests(
  page: Page,
  pattern: RegExp,
  handle: (route: Route) => unknown,
): Promise<void> {
  await page.route('**', (route, request) => {
    const requestLine = `${request.method()} ${new URL(request.url()).pathname}`;
    const isMatch = request.resourceType() === 'xhr' && pattern.test(requestLine);
    return isMatch ? handle(route) : route.fallback();
  });
}

/** Leaves the API requests that match `pattern` unanswered, for loading and pending states. */
export function stallRequests(page: Page, pattern: RegExp): Promise<void> {
  return interceptRequests(page, pattern, (route) => stalledRequests.add(route.request()));
}

/** Answers the API requests that match `pattern` with `problem`, by default a 500. */
export function failRequests(
  page: Page,
  pattern: RegExp,
  problem?: Partial<Problem>,
): Promise<void> {
  const json = { ...INTERNAL_ERROR, ...problem };
  return interceptRequests(page, pattern, (route) => route.fulfill({ status: json.status, json }));
}

/** Ends stallRequests and failRequests for later requests. */
export function restoreRequests(page: Page): Promise<void> {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** Waits until every request that is not stalled has a response or has failed. */
export async function waitForPendingRequests(page: Page): Promise<void> {
  await waitUntil('no request is pending', async () =>
    (await page.requests()).every(
      (request) => request.existingResponse() ?? request.failure() ?? stalledRequests.has(request),
    ),
  );
}
