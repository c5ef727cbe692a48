import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { bookSession } from '../../../dev/testing/api/bookings';
import { listEmails } from '../../../dev/testing/api/emails';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { listPushes } from '../../../dev/testing/api/pushes';
import { cancelSession, createSession } from '../../../dev/testing/api/sessions';
import { getAccount } from '../../src/api/generated';
import type { PushPermission } from '../../src/services/notifications';
import { pressButton } from '../support/interactions';
import { delayRequests, failRequests, listRequests, setOnline } from '../support/network';
import { selectOption } from '../support/pickers';
import { openLink, renderApp, setAppState } from '../support/renderApp';
import { server } from '../support/server';

const PROMPT_TITLE = 'Stay up to date';

async function renderWithPermission(permission: PushPermission) {
  const token = randomUUID();
  const notifications = {
    getPermission: jest.fn().mockResolvedValue(permission),
    requestPermission: jest.fn(),
    openSystemSettings: jest.fn(),
    getPushToken: jest.fn().mockResolvedValue({ token, platform: 'android' }),
    subscribeToPushToken: jest.fn().mockReturnValue(jest.fn()),
    subscribeToOpenedLinks: jest.fn().mockReturnValue(jest.fn()),
  };
  notifications.requestPermission.mockImplementation(() =>
    notifications.getPermission.mockResolvedValue('granted'),
  );
  const gym = await createGym(server);
  const account = await addMember(gym);
  const app = await renderApp({ account, services: { notifications } });
  return { ...app, gym, account, notifications, token };
}

type PushFixture = Awaited<ReturnType<typeof renderWithPermission>>;

async function bookInApp({ gym }: PushFixture) {
  openLink(`matspot://sessions/${(await createSession(gym)).id}`);
  await screen.findByText('You can cancel until the class starts.');
  await pressButton('Book');
  await screen.findByRole('button', { name: 'Cancel booking' });
}

async function createCancellation({ gym, account }: PushFixture) {
  const session = await createSession(gym);
  await bookSession(account, session.id);
  await cancelSession(gym, session.id);
}

/** Creates notifications until the server pushes one to token. */
async function waitUntilPushedTo(fixture: PushFixture, token: string) {
  await waitFor(async () => {
    await createCancellation(fixture);
    expect((await listPushes(fixture.account)).at(-1)?.tokens).toEqual([token]);
  });
}

function changePermissionInBackground({ notifications }: PushFixture, permission: PushPermission) {
  setAppState('background');
  notifications.getPermission.mockResolvedValue(permission);
  setAppState('active');
}

async function openNotificationSettings() {
  openLink('matspot://inbox');
  await pressButton('Notification settings');
}

describe('permission prompt', () => {
  test('the first booking explains notifications before the system dialog', async () => {
    const fixture = await renderWithPermission('askable');
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();

    await bookInApp(fixture);

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
    expect(fixture.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('granting the permission registers the device token', async () => {
    const fixture = await renderWithPermission('askable');
    await bookInApp(fixture);

    await pressButton('Turn on notifications');

    await waitUntilPushedTo(fixture, fixture.token);
  });

  test('Not now is remembered after a restart', async () => {
    const fixture = await renderWithPermission('askable');
    await bookInApp(fixture);
    await pressButton('Not now');

    await fixture.restartApp();
    await bookInApp(fixture);

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('is not shown when the permission is blocked', async () => {
    await bookInApp(await renderWithPermission('blocked'));

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });
});

describe('device token', () => {
  test('a changed token replaces the registered one', async () => {
    const fixture = await renderWithPermission('granted');
    await waitUntilPushedTo(fixture, fixture.token);
    const [reportToken] = fixture.notifications.subscribeToPushToken.mock.lastCall;
    const newToken = randomUUID();

    act(() => void reportToken({ token: newToken, platform: 'android' }));

    await waitUntilPushedTo(fixture, newToken);
  });

  test('a failed registration is repeated when the app returns to the foreground', async () => {
    const restoreRequests = failRequests('PUT /me/push-token');
    const fixture = await renderWithPermission('granted');
    await waitFor(() => expect(listRequests('PUT /me/push-token')).not.toHaveLength(0));
    setAppState('background');

    restoreRequests();
    setAppState('active');

    await waitUntilPushedTo(fixture, fixture.token);
  });

  test('withdrawing the permission switches to email', async () => {
    const fixture = await renderWithPermission('granted');
    await waitUntilPushedTo(fixture, fixture.token);

    changePermissionInBackground(fixture, 'blocked');

    const previousEmails = await listEmails(server, fixture.account.email);
    await waitFor(async () => {
      await createCancellation(fixture);
      const emails = await listEmails(server, fixture.account.email);
      expect(emails.length).toBeGreaterThan(previousEmails.length);
    });
  });
});

test('a tapped notification opens its subject', async () => {
  const { gym, notifications } = await renderWithPermission('granted');
  const session = await createSession(gym, { discipline: 'Boxing' });
  const [reportOpenedLink] = notifications.subscribeToOpenedLinks.mock.lastCall;

  act(() => reportOpenedLink(`matspot://sessions/${session.id}`));

  expect(await screen.findByRole('heading', { name: 'Boxing' })).toBeOnTheScreen();
});

describe('Notification settings', () => {
  test('a blocked permission leads to the system settings', async () => {
    const { notifications } = await renderWithPermission('blocked');
    await openNotificationSettings();

    await pressButton('Open phone settings');

    await waitFor(() => expect(notifications.openSystemSettings).toHaveBeenCalled());
  });

  test('shows a permission that was granted in the system settings', async () => {
    const fixture = await renderWithPermission('blocked');
    await openNotificationSettings();
    await screen.findByText('Notifications are blocked');

    changePermissionInBackground(fixture, 'granted');

    expect(await screen.findByText('Notifications are on')).toBeOnTheScreen();
  });

  test('saves two toggles that are pressed before the first response', async () => {
    const { user, account } = await renderWithPermission('granted');
    await openNotificationSettings();
    const sendRequests = delayRequests('PATCH /me');

    await user.press(await screen.findByRole('switch', { name: /^Waitlist/ }));
    await user.press(screen.getByRole('switch', { name: /^Events/ }));
    sendRequests();

    await waitFor(async () => {
      const { data } = await getAccount({ client: account.client });
      expect(data.muted_notification_categories).toEqual(['waitlist', 'events']);
    });
  });

  test('saves the reminder lead time', async () => {
    const { account } = await renderWithPermission('granted');
    await openNotificationSettings();
    await screen.findByText('3 hours before');

    await selectOption('Before my classes and events', 'Off');

    await waitFor(async () => {
      const { data } = await getAccount({ client: account.client });
      expect(data.reminder_lead_min).toBe(0);
    });
  });

  test('reverts a toggle that cannot be saved', async () => {
    const { user } = await renderWithPermission('granted');
    await openNotificationSettings();
    setOnline(false);

    await user.press(await screen.findByRole('switch', { name: /^Waitlist/ }));

    await screen.findByText("You're offline");
    expect(
      await screen.findByRole('switch', { name: /^Waitlist/, checked: true }),
    ).toBeOnTheScreen();
  });
});
