import { listAttendedSessions } from '../../../mobile/src/api/generated';
import { createTaughtSession } from '../../testing/api/attendance';
import { addBookedMember } from '../../testing/api/bookings';
import { setServerTime } from '../../testing/api/clock';
import { removeMember } from '../../testing/api/members';
import { createSession } from '../../testing/api/sessions';
import {
  failRequests,
  goOffline,
  goOnline,
  stallRequests,
  waitUntilStored,
} from '../../testing/browser/network';
import { captureScreen, expect, test } from '../fixtures';
import { REQUEST_STATES } from '../requestStates';

const LONG_NAME = 'Maria Eduarda Albuquerque de Vasconcelos Schmidt-Hohenberger';

test('taking attendance', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.trainer);
  await waitUntilStored(page, 'memberNames');
  await captureScreen(page, 'home-teaching');

  await page.getByRole('button', { name: t('attendance:sessions.title') }).click();
  await captureScreen(page, 'my-sessions');

  await page.getByRole('button', { name: 'Beginners' }).first().click();
  await captureScreen(page, 'unmarked');

  await goOffline(page);
  const presentButtons = page.getByRole('radio', { name: `: ${t('attendance:status.present')}` });
  await presentButtons.nth(0).click();
  await presentButtons.nth(1).click();
  await page
    .getByRole('radio', { name: `: ${t('attendance:status.absent')}` })
    .nth(2)
    .click();
  await page.getByRole('button', { name: t('attendance:walkIn.add') }).click();
  await page.getByRole('searchbox').fill('ma');
  await page.getByRole('button', { name: 'Amira Mansour' }).click();
  await captureScreen(page, 'walk-in');

  await page.getByRole('searchbox').fill('xyz');
  await captureScreen(page, 'walk-in-no-match');

  await page.getByRole('button', { name: t('attendance:walkIn.done') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'will-sync');

  await goOnline(page);
  await expect(page.getByText(t('attendance:sync.saved'), { exact: true })).toBeVisible();
  await captureScreen(page, 'saved', { isFullHeight: true });
});

test('sessions of the whole gym', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin);
  await page.getByRole('button', { name: t('attendance:sessions.title') }).click();
  await page.getByRole('tab', { name: t('attendance:sessions.scopes.gym') }).click();
  await captureScreen(page, 'gym-sessions');

  await page.getByRole('tab', { name: t('attendance:sessions.scopes.own') }).click();
  await page.getByRole('button', { name: '19:30' }).nth(1).click();
  await captureScreen(page, 'not-open-yet');
});

test('roster with belts', async ({ demo, server, openApp, t }) => {
  await setServerTime(server, '2027-01-12T19:35:00+01:00');
  const page = await openApp(demo.admin);
  await page.getByRole('button', { name: t('attendance:teaching.takeAttendance') }).click();
  await captureScreen(page, 'belts');
});

test('marking closed', async ({ demo, openApp, t }) => {
  const { data: history } = await listAttendedSessions({ client: demo.student.client });
  const link = `matspot://sessions/${history.items[1]?.session_id}/attendance`;
  const page = await openApp(demo.admin, { link });
  await expect(
    page.getByText(t('attendance:status.present'), { exact: true }).first(),
  ).toBeVisible();
  await captureScreen(page, 'closed');
});

test('no sessions to teach', async ({ server, openApp, t }) => {
  const { gym } = await createTaughtSession(server);
  const page = await openApp(gym.admin);
  await page.getByRole('button', { name: t('attendance:sessions.title') }).click();
  await captureScreen(page, 'my-sessions-empty');
});

test('rejected mark', async ({ server, openApp, t }) => {
  const { gym, trainer, session, link } = await createTaughtSession(server);
  const member = await addBookedMember(gym, session.id, { display_name: LONG_NAME });
  const page = await openApp(trainer, { link });
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await goOffline(page);
  await page
    .getByRole('button', { name: t('attendance:markUnmarkedPresent', { count: 4 }) })
    .click();
  await removeMember(gym, member);
  await goOnline(page);
  const reasonButton = page.getByRole('button', { name: t('attendance:rejected.showReasons') });
  await expect(reasonButton).toBeVisible();
  await captureScreen(page, 'rejected');

  await reasonButton.click();
  await captureScreen(page, 'rejected-reasons');
});

for (const [name, interceptRequests] of [
  ['empty', undefined],
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(`roster ${name}`, async ({ demo, openApp, t }) => {
    const session = await createSession(demo.gym, { startsInMinutes: 10 });
    const page = await openApp(demo.admin, {
      link: `matspot://sessions/${session.id}/attendance`,
      beforeLaunch: (newPage) => interceptRequests?.(newPage, /\/roster$/),
    });
    await expect(page.getByRole('button', { name: t('ui:back') })).toBeVisible();
    await captureScreen(page, name);
  });
}

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`my sessions ${state}`, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.trainer, {
      beforeLaunch: (newPage) => interceptRequests(newPage, /\/teaching-sessions$/),
    });
    await page.getByRole('button', { name: t('attendance:sessions.title') }).click();
    await captureScreen(page, `my-sessions-${state}`);
  });
}
