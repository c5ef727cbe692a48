import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { addBookedMember, bookSession } from '../../../dev/testing/api/bookings';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createSession } from '../../../dev/testing/api/sessions';
import { createUser, type TestUser } from '../../../dev/testing/api/users';
import { TOKEN_RENEWAL_INTERVAL_MS } from '../../src/api/account';
import { getAccount, logOut, updateGym } from '../../src/api/generated';
import { QUERY_CACHE_STORAGE_KEY } from '../../src/api/queryPersistence';
import { useAuthStore } from '../../src/store/authStore';
import { fillFields, openTab, pressButton } from '../support/interactions';
import { delayRequests, failRequests, listRequests, setOnline } from '../support/network';
import { openLink, renderApp, setAppState, waitUntilCached } from '../support/renderApp';
import { server } from '../support/server';

async function createBookedMember() {
  const gym = await createGym(server);
  const account = await addMember(gym);
  const session = await createSession(gym, { discipline: 'Boxing' });
  await bookSession(account, session.id);
  return { gym, account, session };
}

async function renderCachedHome() {
  const fixture = await createBookedMember();
  const app = await renderApp({ account: fixture.account });
  await waitUntilCached(fixture.session.id);
  await waitUntilCached(fixture.account.membershipId);
  return { ...fixture, ...app };
}

async function signIn({ email, password }: TestUser) {
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}

async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

describe('cold start', () => {
  test('keeps a user signed in', async () => {
    const { restartApp } = await renderApp();
    await signIn(await createUser(server));
    await screen.findByText('Hi, Alex');

    await restartApp();

    expect(await screen.findByText('Hi, Alex')).toBeOnTheScreen();
  });

  test('shows cached bookings and their age without a connection', async () => {
    const { restartApp } = await renderCachedHome();
    await waitUntilCached('"bookings"');

    setOnline(false);
    await restartApp();

    expect(await screen.findByText(/^You're offline · Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('Booked')).toBeOnTheScreen();
  });

  test('signs in with the token that a reinstall left in the keychain', async () => {
    const { restartApp } = await renderApp({ account: await createUser(server) });

    await AsyncStorage.clear();
    await restartApp();

    expect(await screen.findByText('Hi, Alex')).toBeOnTheScreen();
  });
});

describe('auth token', () => {
  test('is renewed once it is a day old', async () => {
    const { restartApp } = await renderApp({ account: await createUser(server) });
    expect(listRequests('POST /auth/renew')).toEqual([]);

    useAuthStore.setState({ tokenIssuedAtMs: Date.now() - TOKEN_RENEWAL_INTERVAL_MS });
    await restartApp();

    await waitFor(() => expect(listRequests('POST /auth/renew')).toHaveLength(1));
  });

  test('leads to Sign in with an explanation after it was revoked', async () => {
    const { account } = await renderCachedHome();

    await logOut({ client: account.client });

    expect(await screen.findByText("You've been signed out. Sign in again.")).toBeOnTheScreen();
  });

  test('is kept while the server fails', async () => {
    const account = await createUser(server);
    failRequests('GET');

    const { services } = await renderApp({ account });

    await screen.findByText("Couldn't load this");
    expect(await services.tokenStorage.getToken()).toBe(account.token);
  });
});

describe('sign-out', () => {
  test('revokes the token and deletes it from the phone', async () => {
    const account = await createUser(server);
    const { services } = await renderApp({ account });

    await signOut();

    await waitFor(async () => expect(await services.tokenStorage.getToken()).toBeNull());
    await expect(getAccount({ client: account.client })).rejects.toThrow('unauthenticated');
  });

  test('without a connection revokes the token later, also after a restart', async () => {
    const account = await createUser(server);
    const { restartApp } = await renderApp({ account });
    setOnline(false);
    await signOut();
    await restartApp();

    setOnline(true);

    await waitFor(() => expect(getAccount({ client: account.client })).rejects.toThrow('401'));
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test("keeps the next user's token when the revocation is slow", async () => {
    const account = await createUser(server);
    const { restartApp } = await renderApp({ account });
    const sendRequests = delayRequests('POST /auth/logout');
    await signOut();
    await signIn(await createUser(server, { display_name: 'Dana Silva' }));
    await screen.findByText('Hi, Dana');

    sendRequests();
    await waitFor(() => expect(getAccount({ client: account.client })).rejects.toThrow('401'));
    await restartApp();

    expect(await screen.findByText('Hi, Dana')).toBeOnTheScreen();
  });

  test('deletes the cache from the phone', async () => {
    await renderCachedHome();

    await signOut();

    expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).toBeNull();
  });

  test('warns about attendance marks that have not been sent', async () => {
    const gym = await createGym(server);
    const session = await createSession(gym, { startsInMinutes: 20 });
    await addBookedMember(gym, session.id);
    failRequests(/POST .*attendance/);
    const link = `matspot://sessions/${session.id}/attendance`;
    const { user } = await renderApp({ account: gym.admin, link });
    await user.press(await screen.findByRole('radio', { name: 'Alex Kim: Present' }));

    openLink('matspot://settings');
    await pressButton('Sign out');

    expect(await screen.findByText("1 attendance mark hasn't been sent")).toBeOnTheScreen();
  });

  test("hides the previous user's data from the next user", async () => {
    const { gym } = await renderCachedHome();
    await signOut();
    delayRequests('GET /me/');

    await signIn(await createUser(server, { display_name: 'Dana Silva' }));

    await screen.findByText('Hi, Dana');
    expect(screen.queryByText(gym.name)).not.toBeOnTheScreen();
  });
});

describe('deep link', () => {
  test('opens above Home on a cold start', async () => {
    await renderApp({ account: await createUser(server), link: 'matspot://settings' });

    await pressButton('Back');

    expect(await screen.findByText('Hi, Alex')).toBeOnTheScreen();
  });

  test('opens in the running app', async () => {
    const { account, session } = await createBookedMember();
    await renderApp({ account });

    openLink(`matspot://sessions/${session.id}`);

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  });

  test('to a tab closes the screens above the tabs', async () => {
    await renderApp({ account: await createUser(server), link: 'matspot://settings' });
    await screen.findByText('Export my data');

    openLink('matspot://progress');

    expect(await screen.findByRole('tab', { name: 'Progress' })).toBeSelected();
    expect(screen.queryByText('Export my data', { hidden: true })).toBeNull();
  });

  test('opens after sign-in', async () => {
    const { account, session } = await createBookedMember();
    await renderApp({ link: `matspot://sessions/${session.id}` });

    await signIn(account);

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  });

  test('survives a restart before sign-in', async () => {
    const { restartApp } = await renderApp({ link: 'matspot://settings' });

    await restartApp();
    await signIn(await createUser(server));

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test.each(['matspot://unknown/path', 'matspot://sessions/%E0%A4%A', 'matspot://'])(
    'ignores %s',
    async (link) => {
      await renderApp({ account: await createUser(server), link });

      expect(await screen.findByText('Hi, Alex')).toBeOnTheScreen();
    },
  );
});

describe('realtime updates', () => {
  async function renderHomeAndRenameGym(suspendApp: () => void) {
    const { gym } = await renderCachedHome();
    suspendApp();
    await updateGym({ client: gym.admin.client, path: { id: gym.id }, body: { name: 'Dojo 9' } });
  }

  test('show a change that was missed while offline', async () => {
    await renderHomeAndRenameGym(() => setOnline(false));

    setOnline(true);

    expect(await screen.findByText('Dojo 9')).toBeOnTheScreen();
  });

  test('show a change that was missed in the background', async () => {
    await renderHomeAndRenameGym(() => setAppState('background'));

    setAppState('active');

    expect(await screen.findByText('Dojo 9')).toBeOnTheScreen();
  });
});

test('Manage replaces Discover for an admin', async () => {
  await renderApp({ account: (await createGym(server)).admin });

  await openTab('Manage');

  expect(screen.queryByRole('tab', { name: 'Discover' })).not.toBeOnTheScreen();
});
