import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { addBookedMember } from '../../../dev/testing/api/bookings';
import { createGym } from '../../../dev/testing/api/gyms';
import { createSession } from '../../../dev/testing/api/sessions';
import { createUser } from '../../../dev/testing/api/users';
import { TOKEN_RENEWAL_INTERVAL_MS } from '../../src/api/account';
import { getAccount, logOut } from '../../src/api/generated';
import { QUERY_CACHE_STORAGE_KEY } from '../../src/api/queryPersistence';
import { useAccountStore } from '../../src/store/accountStore';
import { renderCachedHome } from '../support/home';
import { pressButton, signIn } from '../support/interactions';
import { delayRequests, failRequests, listRequests, setOnline } from '../support/network';
import { openLink, renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

describe('auth token', () => {
  test('is renewed once it is a day old', async () => {
    const { restartApp } = await renderApp({ account: await createUser(server) });
    expect(listRequests('POST /auth/renew')).toEqual([]);

    useAccountStore.setState({ tokenIssuedAtMs: Date.now() - TOKEN_RENEWAL_INTERVAL_MS });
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
