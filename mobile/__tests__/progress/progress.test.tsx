import { screen } from '@testing-library/react-native';

import { createAttendedSession } from '../../../dev/testing/api/attendance';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createUser } from '../../../dev/testing/api/users';
import { pressButton } from '../support/interactions';
import { setUpIsolatedServer } from '../support/isolatedServer';
import {
  delayRequests,
  failRequests,
  setOnline,
  stallRealtimeConnection,
} from '../support/network';
import { renderApp, waitUntilCached } from '../support/renderApp';

const link = 'matspot://progress';
const server = setUpIsolatedServer();

/** The student attended on two consecutive Tuesdays, the second of which is today. */
async function createRegularStudent() {
  const gym = await createGym(server);
  const account = await addMember(gym);
  await createAttendedSession(gym, account.id, { start_date: '2027-01-26', title: 'Clinch' });
  await createAttendedSession(gym, account.id, { start_date: '2027-02-02', duration_min: 90 });
  return { gym, account };
}

test('shows the figures', async () => {
  const { account } = await createRegularStudent();

  await renderApp({ account, link });

  expect(await screen.findByLabelText('Current streak: 2 weeks')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 2 weeks')).toBeOnTheScreen();
  expect(screen.getByLabelText('This month: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total classes: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 classes in the last 18 weeks')).toBeOnTheScreen();
  expect(screen.getByText('2 classes · 2 h 30 min')).toBeOnTheScreen();
  expect(screen.getByText('8 classes to go')).toBeOnTheScreen();
});

test('opens a session from the history', async () => {
  const { account } = await createRegularStudent();
  await renderApp({ account, link });

  await pressButton(/Clinch/);

  expect(await screen.findByText('Clinch · Harbour Grappling')).toBeOnTheScreen();
});

test("updates Home's summary when the student is marked", async () => {
  const { gym, account } = await createRegularStudent();
  await renderApp({ account });
  await screen.findByLabelText('Total classes: 2');

  await createAttendedSession(gym, account.id, { start_time: '20:00' });

  expect(await screen.findByLabelText('Total classes: 3')).toBeOnTheScreen();
});

test('shows the cached copy after an offline cold start, without an earlier visit', async () => {
  const { account } = await createRegularStudent();
  const { restartApp } = await renderApp({ account });
  await waitUntilCached('best_streak_weeks');
  await waitUntilCached('Clinch');
  setOnline(false);

  await restartApp(link);

  expect(await screen.findByText('Tue 18:00 · Clinch')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline · Last updated/)).toBeOnTheScreen();
});

test('invites a user without attendance to find a class', async () => {
  await renderApp({ account: await createUser(server), link });

  expect(await screen.findByRole('button', { name: 'Find a class' })).toBeOnTheScreen();
});

test('shows a skeleton during the first load', async () => {
  delayRequests('GET /me/progress');

  await renderApp({ account: await createUser(server), link });

  await screen.findByRole('heading', { name: 'Progress' });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('keeps the figures when only the history fails to load', async () => {
  const { account } = await createRegularStudent();
  stallRealtimeConnection();
  failRequests('GET /me/attendance');

  await renderApp({ account, link });

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.getByLabelText('Total classes: 2')).toBeOnTheScreen();
});
