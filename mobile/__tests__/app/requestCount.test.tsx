import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { addBookedMember, bookSession } from '../../../dev/testing/api/bookings';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createSession } from '../../../dev/testing/api/sessions';
import type { TestUser } from '../../../dev/testing/api/users';
import type { RealtimeMessage, Session } from '../../src/api/generated';
import { openTab } from '../support/interactions';
import { delayRequests, listRequests, stallRealtimeConnection } from '../support/network';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const SCHEDULE_REQUEST = /^GET \/gyms\/.*\/sessions/;

/** Waits until no query is fetching, also after the last response has been rendered. */
async function waitUntilIdle() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  do {
    await waitFor(() => expect(client.isFetching()).toBe(0));
    await act(() => new Promise<void>((resolve) => notifyManager.schedule(resolve)));
  } while (client.isFetching() > 0);
}

async function renderIdleHome(account: TestUser) {
  await renderApp({ account });
  await screen.findByText('All bookings');
  await waitUntilIdle();
}

describe('a burst of 100 session_changed messages on Home', () => {
  async function listRefetches(account: TestUser, { id, gym_id }: Session) {
    stallRealtimeConnection();
    await renderIdleHome(account);
    const socket = jest.mocked(WebSocket).mock.results[0]?.value;
    const message: RealtimeMessage = { type: 'session_changed', gym_id, session_id: id };
    const initialCount = listRequests().length;

    for (let index = 0; index < 100; index += 1)
      socket.onmessage({ data: JSON.stringify(message) });

    await waitFor(() => expect(listRequests().length).toBeGreaterThan(initialCount));
    await waitUntilIdle();
    return listRequests().slice(initialCount).sort();
  }

  test("refetches only the session's week", async () => {
    const gym = await createGym(server);
    const session = await createSession(gym);

    const requests = await listRefetches(await addMember(gym), session);

    expect(requests).toEqual([expect.stringMatching(SCHEDULE_REQUEST)]);
  });

  test('also refetches the bookings of a member who has booked the session', async () => {
    const gym = await createGym(server);
    const session = await createSession(gym);

    const requests = await listRefetches(await addBookedMember(gym, session.id), session);

    expect(requests).toEqual([
      expect.stringMatching(SCHEDULE_REQUEST),
      expect.stringContaining('GET /me/bookings'),
    ]);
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
