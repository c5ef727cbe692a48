import type { Page } from '@playwright/test';

import { PUSH_TOKEN_KEY } from '../dev/preview/services/notifications';
import { createGym } from '../dev/testing/api/gyms';
import { createUser } from '../dev/testing/api/users';
import { waitForPendingRequests, waitUntilStored } from '../dev/testing/browser/network';
import { expect, test } from './fixtures';

const OSLO = { latitude: 59.9139, longitude: 10.7522 };
const GOTHENBURG = { latitude: 57.7089, longitude: 11.9746 };

/** Returns the distinct HTTP requests and WebSocket frames that page sends, to any host. */
function recordTraffic(page: Page) {
  const traffic = new Set<string>();
  page.on('request', (request) => {
    // Whether the directory is revalidated by its ETag depends on when the WebSocket connects.
    const { 'if-none-match': _etag, ...headers } = request.headers();
    traffic.add(JSON.stringify([request.method(), request.url(), headers, request.postData()]));
  });
  page.on('websocket', (socket) => {
    socket.on('framesent', ({ payload }) => traffic.add(`${socket.url()} ${String(payload)}`));
  });
  return traffic;
}

/** Returns the gym names from top to bottom. A virtualized list does not keep that order in the DOM. */
function listGymNames(page: Page) {
  return page
    .getByText(/^(Halden|Uddevalla) Dojo$/)
    .evaluateAll((elements) =>
      elements
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((element) => element.textContent),
    );
}

test('sorts gyms by distance and sends identical requests from two locations', async ({
  server,
  openApp,
}) => {
  await createGym(server, { name: 'Halden Dojo', lat: 59.12, lng: 11.39, is_listed: true });
  await createGym(server, { name: 'Uddevalla Dojo', lat: 58.35, lng: 11.94, is_listed: true });
  const visitor = await createUser(server);

  async function openDiscoverAt(geolocation: typeof OSLO, expectedNames: string[]) {
    let traffic = new Set<string>();
    const page = await openApp(visitor, {
      geolocation,
      permissions: ['geolocation'],
      beforeLaunch: async (newPage) => {
        traffic = recordTraffic(newPage);
        // Both pages stand for the same phone.
        await newPage.addInitScript((key) => localStorage.setItem(key, 'phone-1'), PUSH_TOKEN_KEY);
      },
    });
    await page.getByRole('tab', { name: 'Discover' }).click();
    await page.getByRole('button', { name: 'Use my location' }).click();
    await expect(page.getByRole('button', { name: /Halden Dojo.* km/ })).toBeVisible();
    await expect.poll(() => listGymNames(page)).toEqual(expectedNames);
    await page.getByRole('tab', { name: 'Map' }).click();
    await page.getByRole('tab', { name: 'Events' }).click();
    await page.getByRole('tab', { name: 'Open events' }).click();
    await expect.poll(() => [...traffic].join()).toContain('/open-events');
    await expect.poll(() => [...traffic].join()).toContain('/ws ');
    await waitForPendingRequests(page);
    return [...traffic].sort();
  }

  const trafficInOslo = await openDiscoverAt(OSLO, ['Halden Dojo', 'Uddevalla Dojo']);
  const trafficInGothenburg = await openDiscoverAt(GOTHENBURG, ['Uddevalla Dojo', 'Halden Dojo']);

  expect(trafficInOslo).toEqual(trafficInGothenburg);
});

test('finds a gym by typed city when location is denied, and requests to join', async ({
  server,
  openApp,
}) => {
  await createGym(server, { name: 'Isar Academy', lat: 48.12, lng: 11.56, is_listed: true });
  const page = await openApp(await createUser(server));

  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText("Location isn't allowed")).toBeVisible();
  await page.getByRole('button', { name: 'Type a city' }).click();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('München');
  await page.getByRole('button', { name: 'Munich Germany' }).click();
  await page.getByRole('button', { name: /Isar Academy.*2\.7 km/ }).click();
  await page.getByRole('button', { name: 'Request to join' }).click();

  await expect(page.getByRole('status').getByText('Awaiting approval')).toBeVisible();
});

test('revalidates the stored directory by ETag after a restart', async ({ server, openApp }) => {
  const gym = await createGym(server, { name: 'Aalborg Dojo', is_listed: true });
  const page = await openApp(await createUser(server));
  await page.getByRole('tab', { name: 'Discover' }).click();
  await waitUntilStored(page, gym.id);

  await page.reload();
  const directoryResponse = page.waitForResponse('/gyms');
  await page.getByRole('tab', { name: 'Discover' }).click();

  expect((await directoryResponse).status()).toBe(304);
  await expect(page.getByText('Aalborg Dojo')).toBeVisible();
});
