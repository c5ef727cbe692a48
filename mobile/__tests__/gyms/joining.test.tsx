import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createGym } from '../../../dev/testing/api/gyms';
import {
  addMember,
  createInviteCode,
  createJoinRequest,
  joinGym,
} from '../../../dev/testing/api/members';
import { createUser, type TestUser } from '../../../dev/testing/api/users';
import { fillFields, pressButton } from '../support/interactions';
import { listRequests, setOnline } from '../support/network';
import { openLink, renderApp } from '../support/renderApp';
import { server } from '../support/server';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

describe('Join with code', () => {
  async function renderJoinScreen() {
    const { code } = await createInviteCode(await createGym(server));
    await renderApp({ account: await createUser(server) });
    await pressButton('Join with code');
    return code;
  }

  async function submitCode(text: string) {
    await fillFields({ 'Invitation code': text });
    await pressButton('Join gym');
  }

  test('joins with a code typed in lower case', async () => {
    const code = await renderJoinScreen();

    await submitCode(code.toLowerCase());

    expect(await screen.findByText('Welcome to Harbour Grappling')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Gym: Harbour Grappling' })).toBeOnTheScreen();
  });

  test('pastes the code of a copied invitation link', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('Join us: https://api.example/join/K7PM42QX');
    await renderJoinScreen();

    await pressButton('Paste');

    expect(await screen.findByDisplayValue('K7PM-42QX')).toBeOnTheScreen();
  });

  test('keeps a refused code in its field', async () => {
    await renderJoinScreen();

    await submitCode('ZZZZ9999');

    expect(await screen.findByText('This code is no longer valid')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('ZZZZ9999')).toBeOnTheScreen();
  });

  test('explains the format of a short code without a request', async () => {
    await renderJoinScreen();

    await submitCode('ABC');

    expect(await screen.findByText('A code has 6 to 8 letters and numbers')).toBeOnTheScreen();
    expect(listRequests('/invite-codes/redeem')).toEqual([]);
  });

  test('refuses to join while offline', async () => {
    const code = await renderJoinScreen();
    setOnline(false);

    await submitCode(code);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  test('replaces the code when a second link arrives', async () => {
    await renderApp({ account: await createUser(server), link: 'matspot://join/AAAA2222' });
    await screen.findByDisplayValue('AAAA-2222');

    openLink('matspot://join/BBBB3333');

    expect(await screen.findByDisplayValue('BBBB-3333')).toBeOnTheScreen();
  });

  test('selects the new gym for a member of another gym', async () => {
    const account = await addMember(await createGym(server));
    const { code } = await createInviteCode(await createGym(server, { name: 'Eight Limbs' }));
    await renderApp({ account, link: `matspot://join/${code}` });

    await pressButton('Join gym');

    expect(await screen.findByRole('button', { name: 'Gym: Eight Limbs' })).toBeOnTheScreen();
  });
});

describe('pending requests on Home', () => {
  async function renderHomeWithRequest(account: TestUser) {
    await createJoinRequest(
      account,
      await createGym(server, { name: 'Eight Limbs', is_listed: true }),
    );
    await renderApp({ account });
  }

  test('shows the request to a member of another gym', async () => {
    await renderHomeWithRequest(await addMember(await createGym(server)));

    expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
  });

  test('withdraws the request', async () => {
    await renderHomeWithRequest(await createUser(server));

    await pressButton(/Awaiting approval/);
    await pressButton('Withdraw request');

    await waitFor(() => expect(screen.queryByText('Awaiting approval')).not.toBeOnTheScreen());
  });
});

describe('My gyms', () => {
  async function renderMyGyms(account: TestUser) {
    await renderApp({ account, link: 'matspot://settings' });
    await pressButton(/My gyms/);
  }

  async function startClosingGym() {
    await renderMyGyms((await createGym(server)).admin);
    await pressButton('Leave Harbour Grappling');
    await pressButton('Close gym');
  }

  test('shows the role at each gym', async () => {
    const account = await addMember(await createGym(server));
    await joinGym(account, await createGym(server, { city: 'Potsdam' }), 'trainer');

    await renderMyGyms(account);

    expect(await screen.findByText('Student · Berlin')).toBeOnTheScreen();
    expect(screen.getByText('Trainer · Potsdam')).toBeOnTheScreen();
  });

  test('leaves a gym after a confirmation', async () => {
    await renderMyGyms(await addMember(await createGym(server)));

    await pressButton('Leave Harbour Grappling');
    await pressButton('Leave gym');

    expect(await screen.findByText('Find your gym')).toBeOnTheScreen();
  });

  test('shows a failure to leave inside the confirmation', async () => {
    await renderMyGyms(await addMember(await createGym(server)));
    await pressButton('Leave Harbour Grappling');
    setOnline(false);

    await pressButton('Leave gym');

    expect(await screen.findByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
  });

  test('lets the only admin leave after naming a successor', async () => {
    const gym = await createGym(server);
    await addMember(gym, { display_name: 'Nina Berg' });
    await renderMyGyms(gym.admin);

    await pressButton('Leave Harbour Grappling');
    await pressButton('Name a successor');
    await pressButton(/Nina Berg/);
    await pressButton('Change role');
    await pressButton('Leave Harbour Grappling');
    await pressButton('Leave gym');

    expect(await screen.findByText('You left Harbour Grappling')).toBeOnTheScreen();
  });

  test('lets the only admin close the gym by typing its name', async () => {
    await startClosingGym();

    await fillFields({ "Type the gym's name to confirm": 'harbour grappling ' });
    await pressButton('Close gym for good');

    expect(await screen.findByText('Find your gym')).toBeOnTheScreen();
  });

  test('does not close the gym without its name', async () => {
    await startClosingGym();

    await pressButton('Close gym for good');

    expect(await screen.findByText("That's not the gym's name")).toBeOnTheScreen();
    expect(listRequests('/close')).toEqual([]);
  });
});
