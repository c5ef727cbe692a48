import { setImmediate } from 'node:timers/promises';
import { screen } from '@testing-library/react-native';

import { bookSession, cancelBooking } from '../../../dev/testing/api/bookings';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createSession } from '../../../dev/testing/api/sessions';
import type { TestUser } from '../../../dev/testing/api/users';
import { MINUTE_MS } from '../../src/utils/dates';
import { renderCachedHome } from '../support/home';
import { openTab } from '../support/interactions';
import {
  delayRequests,
  listRequests,
  receiveRealtimeMessage,
  stallRealtimeConnection,
} from '../support/network';
import { waitUntilIdle } from '../support/queries';
import { renderApp, setAppState, waitUntilCached } from '../support/renderApp';
import { server } from '../support/server';

async function renderIdleHome(account: TestUser) {
  await renderApp({ account });
  await screen.findByText('All bookings');
  await waitUntilIdle();
}

describe('with a stale cache', () => {
  const BOOKINGS_REQUEST = 'GET /me/bookings';

  async function renderStaleHome() {
    stallRealtimeConnection();
    const app = await renderCachedHome();
    await waitUntilCached('"bookings"');
    await waitUntilIdle();
    const getRealTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + MINUTE_MS);
    return { ...app, initialCount: listRequests(BOOKINGS_REQUEST).length };
  }

  afterEach(() => jest.mocked(Date.now).mockRestore());

  test('returning to the foreground refetches a query once', async () => {
    const { initialCount } = await renderStaleHome();
    setAppState('background');

    setAppState('active');
    // TanStack Query handles the focus event in a microtask.
    await setImmediate();
    receiveRealtimeMessage({ type: 'ready' });
    await waitUntilIdle();

    expect(listRequests(BOOKINGS_REQUEST)).toHaveLength(initialCount + 1);
  });

  test('a launch shows a missed change although the socket never connects', async () => {
    const { account, session, restartApp } = await renderStaleHome();
    await cancelBooking(account, session.id);

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
  });
});

test('Home shows a booking that was made on another phone', async () => {
  const gym = await createGym(server);
  const session = await createSession(gym);
  const account = await addMember(gym);
  await renderIdleHome(account);

  await bookSession(account, session.id);

  expect(await screen.findByRole('button', { name: /^Next class/ })).toBeOnTheScreen();
});

// The memberships name the selected gym, and are cached after the first launch.
test.each(['Home', 'Schedule', 'Events', 'Progress', 'Discover', 'Manage'])(
  'no request of %s waits for a response other than the memberships',
  async (tabName) => {
    const gym = await createGym(server);
    const account = tabName === 'Manage' ? gym.admin : await addMember(gym);
    const session = await createSession(gym, { startsInMinutes: 2 * 24 * 60 });
    await bookSession(account, session.id);
    stallRealtimeConnection();
    const sendRequests = delayRequests(/^GET (?!\/me\/memberships)/);
    await renderApp({ account });
    await screen.findByText(gym.name);
    await openTab(tabName);
    const parallelRequests = listRequests('GET');

    sendRequests();
    await waitUntilIdle();

    expect(listRequests('GET')).toEqual(parallelRequests);
  },
);
