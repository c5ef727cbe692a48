import { addBookedMember } from '../dev/testing/api/bookings';
import { createGym } from '../dev/testing/api/gyms';
import { addMember } from '../dev/testing/api/members';
import { createSession, getSession } from '../dev/testing/api/sessions';
import {
  goOffline,
  restartOffline,
  stallRequests,
  waitUntilStored,
} from '../dev/testing/browser/network';
import { expect, test } from './fixtures';

test('an offline cold start shows the cached bookings and schedule', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const bookedSession = await createSession(gym, { discipline: 'Muay Thai' });
  const otherSession = await createSession(gym, { discipline: 'Boxing', start_time: '19:30' });
  const page = await openApp(await addBookedMember(gym, bookedSession.id));
  await waitUntilStored(page, otherSession.id);

  await restartOffline(page);

  await expect(page.getByRole('button', { name: 'Next class' })).toContainText('Muay Thai');
  await page.getByRole('tab', { name: 'Schedule' }).tap();
  await expect(page.getByRole('button', { name: /19:30.*Boxing/ })).toBeVisible();
  await expect(page.getByRole('status')).toContainText("You're offline · Last updated 12:0");
});

test('booking while offline says so and books nothing', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const session = await createSession(gym);
  const page = await openApp(await addMember(gym));
  const bookButton = page.getByRole('button', { name: 'Book', exact: true });
  await bookButton.waitFor();
  await goOffline(page);

  await bookButton.tap();

  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  expect(await getSession(gym.admin, session.id)).toMatchObject({ booked_count: 0 });
});

test('an unanswered booking shows an inline error after 15 seconds', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  await createSession(gym);
  const page = await openApp(await addMember(gym));
  const bookButton = page.getByRole('button', { name: 'Book', exact: true });
  await bookButton.waitFor();
  await stallRequests(page, /^POST .*\/bookings$/);
  const startTimeMs = Date.now();

  await bookButton.tap();

  // The browser enforces a request's timeout, so the page's clock cannot shorten it.
  await expect(page.getByRole('alert')).toContainText('took too long', { timeout: 30_000 });
  expect(Date.now() - startTimeMs).toBeGreaterThanOrEqual(15_000);
  await expect(bookButton).toBeEnabled();
});

test('a booking whose response is lost is reported as booked', async ({ server, openApp }) => {
  const gym = await createGym(server);
  await createSession(gym);
  const page = await openApp(await addMember(gym), {
    // Without live updates, only the app's own verification can reveal the booking.
    beforeLaunch: (newPage) => newPage.routeWebSocket('**/ws', () => undefined),
  });
  await page.route('**/sessions/*/bookings', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await page.getByRole('button', { name: 'Book', exact: true }).tap();

  await expect(page.getByRole('button', { name: 'Next class' })).toContainText('Booked');
  await expect(page.getByText("You're offline")).toHaveCount(0);
});
