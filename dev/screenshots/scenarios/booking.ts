import { addBookedMember, bookSession } from '../../testing/api/bookings';
import { createGym } from '../../testing/api/gyms';
import { addMember } from '../../testing/api/members';
import { cancelSession, createSession, listSessions } from '../../testing/api/sessions';
import { failRequests, goOffline, stallRequests } from '../../testing/browser/network';
import type { DemoData } from '../demoData';
import { captureScreen, test } from '../fixtures';

const SCHEDULE_REQUEST = /^GET \/gyms\/.*\/sessions/;
const LONG_NAME = 'Internationale Kampfkunstakademie Berlin-Prenzlauer Berg e.V.';

async function findSession(demo: DemoData, title: string) {
  const session = (await listSessions(demo.gym)).find((item) => item.title === title);
  if (!session) throw new Error(`the demo gym has no session with title "${title}"`);
  return session;
}

test('home', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student);
  await page.getByText(t('home:comingUp')).waitFor();
  await captureScreen(page, 'home');
  await captureScreen(page, 'home-full', { isFullHeight: true });

  await page.getByRole('button', { name: `${t('home:gymSwitcher.label')}: ` }).tap();
  await page.getByRole('radio').first().waitFor();
  await captureScreen(page, 'home-gym-switcher');
});

test('home while loading', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, {
    beforeLaunch: (newPage) => stallRequests(newPage, /^GET \/me\/(?!memberships)/),
  });
  await page.getByText(demo.gym.name).waitFor();
  await captureScreen(page, 'home-loading');
});

test('long names and no bookings', async ({ server, openApp, t }) => {
  const gym = await createGym(server, {
    name: LONG_NAME,
    timezone: 'Europe/Lisbon',
    city: 'Lisbon',
  });
  await createSession(gym, { start_date: '2027-01-13', start_time: '07:00', title: LONG_NAME });
  const page = await openApp(await addMember(gym));
  await page.getByText(t('home:bookable.title')).waitFor();
  await captureScreen(page, 'home-nothing-booked');

  await page.getByRole('button', { name: t('home:allBookings') }).tap();
  await page.getByText(t('schedule:bookings.upcoming.emptyMessage')).waitFor();
  await captureScreen(page, 'bookings-empty');

  await page.getByRole('button', { name: t('schedule:bookings.openSchedule') }).tap();
  await page.getByText(t('schedule:emptyDay.today')).waitFor();
  await goOffline(page);
  await captureScreen(page, 'schedule-empty-offline');
});

test('bookings', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, { link: 'matspot://bookings' });
  const pastTab = page.getByRole('tab', { name: t('schedule:bookings.past.label') });
  await pastTab.waitFor();
  await captureScreen(page, 'bookings-upcoming');

  await pastTab.tap();
  await captureScreen(page, 'bookings-past');
});

test('schedule', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, { link: 'matspot://schedule' });
  const filter = page.getByRole('button', { name: `${t('schedule:filter.label')}: ` });
  await filter.waitFor();
  await captureScreen(page, 'schedule');

  await filter.tap();
  await captureScreen(page, 'schedule-filter');

  await page.getByRole('radio', { name: 'MMA' }).tap();
  await failRequests(page, /^POST .*\/bookings$/);
  await page.getByRole('button', { name: t('schedule:actions.book'), exact: true }).tap();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'schedule-booking-failed');

  await goOffline(page);
  await page.unrouteAll();
  await page.getByRole('button', { name: t('schedule:actions.book'), exact: true }).tap();
  await page.getByText(t('errors:codes.offline'), { exact: true }).waitFor();
  await captureScreen(page, 'schedule-booking-offline');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  error: failRequests,
})) {
  test(`schedule ${state}`, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.student, {
      link: 'matspot://schedule',
      beforeLaunch: (newPage) => interceptRequests(newPage, SCHEDULE_REQUEST),
    });
    await page.getByRole('button', { name: t('schedule:week.next') }).waitFor();
    await captureScreen(page, `schedule-${state}`);
  });
}

test('booked session', async ({ demo, openApp, t }) => {
  const session = await findSession(demo, 'All levels');
  const page = await openApp(demo.student, { link: `matspot://sessions/${session.id}` });
  const cancelButton = page.getByRole('button', { name: t('schedule:actions.cancel') });
  await cancelButton.waitFor();
  await captureScreen(page, 'session-booked');

  await cancelButton.tap();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'session-cancel-sheet');
});

for (const [state, title] of Object.entries({
  bookable: 'Fundamentals',
  full: 'Gi',
  waitlisted: 'Advanced',
})) {
  test(`session ${state}`, async ({ demo, openApp, t }) => {
    const session = await findSession(demo, title);
    const page = await openApp(demo.student, { link: `matspot://sessions/${session.id}` });
    await page.getByText(t('schedule:session.instructor'), { exact: true }).waitFor();
    await captureScreen(page, `session-${state}`);
  });
}

test('overlapping, refused and cancelled session', async ({ server, openApp, t }) => {
  const gym = await createGym(server, { timezone: 'Europe/Berlin' });
  const session = await createSession(gym, { capacity: 1, title: 'Private lesson' });
  const otherSession = await createSession(gym, { discipline: 'Boxing', start_time: '18:30' });
  const student = await addBookedMember(gym, otherSession.id);
  const page = await openApp(student, { link: `matspot://sessions/${session.id}` });
  await page.getByRole('heading', { name: 'Muay Thai' }).waitFor();
  await captureScreen(page, 'session-overlap');

  await page.route('**/sessions/*/bookings', async (route) => {
    await bookSession(gym.admin, session.id);
    await route.continue();
  });
  await page.getByRole('button', { name: t('schedule:actions.book'), exact: true }).tap();
  await page.getByText(t('schedule:refusals.full')).waitFor();
  await captureScreen(page, 'session-refused');

  const cancellationReason = 'Mats are being replaced';
  await cancelSession(gym, session.id, cancellationReason);
  await page.getByText(cancellationReason).first().waitFor();
  await captureScreen(page, 'session-cancelled');
});
