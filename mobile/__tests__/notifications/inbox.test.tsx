import { screen, waitFor } from '@testing-library/react-native';

import {
  addBookedMember,
  addWaitlistedMember,
  cancelBooking,
} from '../../../dev/testing/api/bookings';
import { createGym, type TestGym } from '../../../dev/testing/api/gyms';
import { cancelSession, createSession } from '../../../dev/testing/api/sessions';
import { createUser } from '../../../dev/testing/api/users';
import { sendGymAnnouncement } from '../../src/api/generated';
import { pressButton } from '../support/interactions';
import { delayRequests, failRequests, setOnline } from '../support/network';
import { renderApp, waitUntilCached } from '../support/renderApp';
import { server } from '../support/server';

const INBOX_LINK = 'matspot://inbox';
const INBOX_REQUEST = /^GET \/me\/notifications/;
const PROMOTION_TEXT = /A spot opened in Muay Thai 18:00 — you're booked/;
const CANCELLATION_TEXT = /Muay Thai 18:00 is cancelled\./;
const ANNOUNCEMENT_TEXT = 'The showers are closed today.';

async function sendAnnouncement(gym: TestGym) {
  await sendGymAnnouncement({
    client: gym.admin.client,
    path: { id: gym.id },
    body: { text: ANNOUNCEMENT_TEXT },
  });
}

async function createPromotedMember() {
  const gym = await createGym(server);
  const session = await createSession(gym, { capacity: 1 });
  const bookedMember = await addBookedMember(gym, session.id);
  const account = await addWaitlistedMember(gym, session.id);
  await cancelBooking(bookedMember, session.id);
  return { gym, session, account };
}

describe('Home', () => {
  test('a cancellation replaces the promotion to the same class', async () => {
    const { gym, session, account } = await createPromotedMember();
    await renderApp({ account });
    await screen.findByText(PROMOTION_TEXT);

    await cancelSession(gym, session.id);

    expect(await screen.findByText(CANCELLATION_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(PROMOTION_TEXT)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });

  test('shows only the promotion when an announcement is newer', async () => {
    const { gym, account } = await createPromotedMember();
    await sendAnnouncement(gym);

    await renderApp({ account });

    expect(await screen.findByText(PROMOTION_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(ANNOUNCEMENT_TEXT)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();
  });

  test('dismissing a banner shows the next unread notification', async () => {
    const { gym, account } = await createPromotedMember();
    await sendAnnouncement(gym);
    await renderApp({ account });
    await screen.findByText(PROMOTION_TEXT);

    await pressButton('Dismiss');

    expect(await screen.findByText(ANNOUNCEMENT_TEXT)).toBeOnTheScreen();
  });

  test('a dismissed banner stays in the inbox', async () => {
    await renderApp(await createPromotedMember());

    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByText(PROMOTION_TEXT)).not.toBeOnTheScreen());
    await pressButton('Inbox');

    expect(await screen.findByText(PROMOTION_TEXT)).toBeOnTheScreen();
  });

  test('a promotion is not shown again after its class was cancelled', async () => {
    const { gym, session, account } = await createPromotedMember();
    await cancelSession(gym, session.id);
    await renderApp({ account });

    await pressButton('Dismiss');

    await screen.findByRole('button', { name: 'Inbox' });
    expect(screen.queryByText(PROMOTION_TEXT)).not.toBeOnTheScreen();
  });
});

describe('Inbox', () => {
  test('a press opens the subject and marks the notification as read', async () => {
    await renderApp({ ...(await createPromotedMember()), link: INBOX_LINK });

    await pressButton(/^Unread, Harbour Grappling/);
    await screen.findByRole('button', { name: 'Cancel booking' });
    await pressButton('Back');

    expect(await screen.findByLabelText(/^Harbour Grappling.*A spot opened/)).toBeOnTheScreen();
  });

  test('Mark all as read clears the unread state', async () => {
    const { gym, account } = await createPromotedMember();
    await sendAnnouncement(gym);
    await renderApp({ account, link: INBOX_LINK });
    await screen.findByText('2 unread');

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryAllByLabelText(/^Unread/).length).toBe(0));
    expect(screen.getByText(ANNOUNCEMENT_TEXT)).toBeOnTheScreen();
  });

  test('shows a skeleton and then the empty state', async () => {
    const sendRequests = delayRequests(INBOX_REQUEST);
    await renderApp({ account: await createUser(server), link: INBOX_LINK });
    await screen.findByRole('heading', { name: 'Inbox' });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    sendRequests();

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('offers Try again when loading fails', async () => {
    failRequests(INBOX_REQUEST);

    await renderApp({ account: await createUser(server), link: INBOX_LINK });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('shows the cached notifications after an offline restart', async () => {
    const { restartApp } = await renderApp(await createPromotedMember());
    await waitUntilCached('A spot opened');

    setOnline(false);
    await restartApp(INBOX_LINK);

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
    expect(screen.getByText(/^You're offline · Last updated/)).toBeOnTheScreen();
  });
});
