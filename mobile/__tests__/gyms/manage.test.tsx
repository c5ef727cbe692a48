import { screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createClassTemplate } from '../../../dev/testing/api/classTemplates';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember, createInviteCode, createJoinRequest } from '../../../dev/testing/api/members';
import { createUser } from '../../../dev/testing/api/users';
import { formatInviteCode } from '../../src/utils/inviteCodes';
import { fillFields, openTab, pressButton } from '../support/interactions';
import { failRequests, setOnline } from '../support/network';
import { renderApp } from '../support/renderApp';
import { renderManage } from '../support/screens';
import { server } from '../support/server';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

describe('Manage', () => {
  test('replaces Discover for an admin', async () => {
    await renderManage(await createGym(server));

    expect(screen.queryByRole('tab', { name: 'Discover' })).not.toBeOnTheScreen();
  });

  test('is not offered to a trainer', async () => {
    await renderApp({ account: await addMember(await createGym(server), { role: 'trainer' }) });

    await screen.findByRole('button', { name: 'Gym: Harbour Grappling' });

    expect(screen.queryByRole('tab', { name: 'Manage' })).not.toBeOnTheScreen();
  });

  test('counts a new join request on the tab and its row without a refresh', async () => {
    const gym = await createGym(server, { is_listed: true });
    await renderManage(gym);
    await screen.findByText('1 active');

    await createJoinRequest(await createUser(server), gym);

    expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
    expect(within(screen.getByRole('tab', { name: /Manage/ })).getByText('1')).toBeOnTheScreen();
  });

  test('loads the counts after a retry', async () => {
    const restoreRequests = failRequests('/overview');
    await renderManage(await createGym(server));
    await screen.findByText('Something went wrong. Try again.');

    restoreRequests();
    await pressButton('Try again');

    expect(await screen.findByText('1 active')).toBeOnTheScreen();
  });
});

describe('set-up checklist', () => {
  test('disappears when its last step lists the gym', async () => {
    const gym = await createGym(server);
    await Promise.all([createClassTemplate(gym), createInviteCode(gym)]);
    await renderManage(gym);
    await screen.findByText('2 of 3 steps done');

    await pressButton(/List the gym/);
    await pressButton('List in Discover');

    expect(await screen.findByText('Gym profile · Listed in Discover')).toBeOnTheScreen();
    expect(screen.queryByText('Get your gym ready')).not.toBeOnTheScreen();
  });

  test('stays hidden after a restart once it is dismissed', async () => {
    const { restartApp } = await renderManage(await createGym(server));
    await pressButton('Hide checklist');

    await restartApp();
    await openTab('Manage');

    await screen.findByText('1 active');
    expect(screen.queryByText('Get your gym ready')).not.toBeOnTheScreen();
  });
});

describe('Join requests', () => {
  async function renderJoinRequest() {
    const gym = await createGym(server, { is_listed: true });
    await createJoinRequest(await createUser(server, { display_name: 'Dana Silva' }), gym);
    await renderManage(gym, /Join requests/);
    await screen.findByText('Dana Silva');
  }

  test.each([
    ['Approve Dana Silva', 'Dana Silva is now a member'],
    ['Reject Dana Silva', 'Request from Dana Silva rejected'],
  ])('"%s" removes the request from the list', async (buttonName, expectedMessage) => {
    await renderJoinRequest();

    await pressButton(buttonName);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  });

  test('keeps the request when it is answered offline', async () => {
    await renderJoinRequest();
    setOnline(false);

    await pressButton('Approve Dana Silva');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Dana Silva')).toBeOnTheScreen();
  });
});

describe('Invitation codes', () => {
  async function renderInviteCode() {
    const gym = await createGym(server);
    const { code } = await createInviteCode(gym);
    return { code, ...(await renderManage(gym, /Invitation codes/)) };
  }

  test('creates a code with a use limit and an expiry', async () => {
    const { user } = await renderManage(await createGym(server), /Invitation codes/);

    await pressButton('New code');
    await fillFields({ 'Maximum uses (optional)': '1,500' });
    await user.press(screen.getByRole('radio', { name: '7 days' }));
    await pressButton('Create code');

    expect(await screen.findByText(/^0 of 1,500 used · Valid until /)).toBeOnTheScreen();
  });

  test('shows an error under a use limit of 0', async () => {
    await renderManage(await createGym(server), /Invitation codes/);

    await pressButton('New code');
    await fillFields({ 'Maximum uses (optional)': '0' });
    await pressButton('Create code');

    expect(await screen.findByText('Enter 1 or more')).toBeOnTheScreen();
  });

  test("shares the gym's name, the code and its link", async () => {
    const { code, services } = await renderInviteCode();

    await pressButton(/^Share/);

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      `Join Harbour Grappling on Matspot with the code ${formatInviteCode(code)}:\n${server.baseUrl}/join/${code}`,
    );
  });

  test('copies the code', async () => {
    const { code } = await renderInviteCode();

    await pressButton(/^Copy/);

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(formatInviteCode(code)));
  });

  test('offers no actions on a revoked code', async () => {
    await renderInviteCode();

    await pressButton(/^Revoke/);
    await pressButton('Revoke code');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Share/ })).not.toBeOnTheScreen();
  });
});
