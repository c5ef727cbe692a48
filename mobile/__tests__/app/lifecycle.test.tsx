import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createUser } from '../../../dev/testing/api/users';
import { updateGym } from '../../src/api/generated';
import { renderCachedHome } from '../support/home';
import { signIn } from '../support/interactions';
import { setOnline } from '../support/network';
import { renderApp, setAppState, waitUntilCached } from '../support/renderApp';
import { server } from '../support/server';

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
