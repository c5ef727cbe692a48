import { screen } from '@testing-library/react-native';

import { createUser } from '../../../dev/testing/api/users';
import { createMemberWithBooking } from '../support/home';
import { pressButton, signIn } from '../support/interactions';
import { openLink, renderApp } from '../support/renderApp';
import { server } from '../support/server';

describe('deep link', () => {
  test('opens above Home on a cold start', async () => {
    await renderApp({ account: await createUser(server), link: 'matspot://settings' });

    await pressButton('Back');

    expect(await screen.findByText('Hi, Alex')).toBeOnTheScreen();
  });

  test('opens in the running app', async () => {
    const { account, session } = await createMemberWithBooking();
    await renderApp({ account });

    openLink(`matspot://sessions/${session.id}`);

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  });

  test('to a tab closes the screens above the tabs', async () => {
    await renderApp({ account: await createUser(server), link: 'matspot://settings' });
    await screen.findByText('Export my data');

    openLink('matspot://progress');

    expect(await screen.findByRole('tab', { name: 'Progress' })).toBeSelected();
    expect(screen.queryByText('Export my data', { hidden: true })).not.toBeOnTheScreen();
  });

  test('opens after sign-in', async () => {
    const { account, session } = await createMemberWithBooking();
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
