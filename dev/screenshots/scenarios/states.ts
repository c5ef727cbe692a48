import { randomUUID } from 'node:crypto';

import { openLink } from '../../testing/browser/app';
import { pressButton } from '../../testing/browser/interactions';
import { failRequests, goOffline, stallRequests } from '../../testing/browser/network';
import { captureScreen, test } from '../fixtures';
import { REQUEST_STATES } from '../requestStates';

const UNKNOWN_ID = randomUUID();
const DETAIL_REQUEST = new RegExp(UNKNOWN_ID);
const DETAIL_LINKS = {
  session: `matspot://sessions/${UNKNOWN_ID}`,
  event: `matspot://events/${UNKNOWN_ID}`,
  gym: `matspot://gyms/${UNKNOWN_ID}`,
};

test('detail screens while loading', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student);
  await stallRequests(page, DETAIL_REQUEST);
  for (const [subject, link] of Object.entries(DETAIL_LINKS)) {
    await page.getByText(t('home:comingUp')).waitFor();
    await openLink(page, link);
    await page.getByRole('progressbar', { name: t('ui:loading') }).waitFor();
    await captureScreen(page, `${subject}-loading`);
    await pressButton(page, t('ui:back'));
  }
});

test('deleted subject', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, { link: DETAIL_LINKS.event });
  await page.getByText(t('queryError.notFoundTitle')).waitFor();
  await captureScreen(page, 'event-not-found');
});

test('lost access', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, {
    link: DETAIL_LINKS.session,
    beforeLaunch: (newPage) =>
      failRequests(newPage, DETAIL_REQUEST, { status: 403, code: 'not_member' }),
  });
  await page.getByText(t('queryError.forbiddenTitle')).waitFor();
  await captureScreen(page, 'session-forbidden');
});

test('offline with and without cached data', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student);
  await page.getByText(t('home:comingUp')).waitFor();
  await goOffline(page);
  await captureScreen(page, 'home-offline');

  await openLink(page, DETAIL_LINKS.session);
  await page.getByText(t('queryError.offlineMessage')).waitFor();
  await captureScreen(page, 'session-offline');
});

test('home after a failed load', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, {
    beforeLaunch: (newPage) => failRequests(newPage, /^GET \/me\/(?!memberships)/),
  });
  await page.getByText(t('queryError.failedTitle')).waitFor();
  await captureScreen(page, 'home-error');
});

for (const [name, interceptRequests] of REQUEST_STATES) {
  test(`bookings ${name}`, async ({ demo, openApp }) => {
    const page = await openApp(demo.student, {
      link: 'matspot://bookings',
      beforeLaunch: (newPage) => interceptRequests(newPage, /^GET \/me\/bookings/),
    });
    await page.getByRole('tablist').last().waitFor();
    await captureScreen(page, `bookings-${name}`);
  });
}

test('render error', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, {
    // Home throws when the response lacks its required fields.
    beforeLaunch: (newPage) =>
      newPage.route('/me/progress', (route) => route.fulfill({ json: {} })),
  });
  await page.getByText(t('crash.message')).waitFor();
  await captureScreen(page, 'render-error');
});
