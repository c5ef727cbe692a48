import { screen, waitFor } from '@testing-library/react-native';

import { addBookedMember } from '../../../dev/testing/api/bookings';
import { createEvent, signUpForEvent } from '../../../dev/testing/api/events';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createSession } from '../../../dev/testing/api/sessions';
import { createUser, type TestUser } from '../../../dev/testing/api/users';
import { listNotifications } from '../../src/api/generated';
import { fillFields, pressButton } from '../support/interactions';
import { dropResponses, failRequests, setOnline } from '../support/network';
import { renderApp } from '../support/renderApp';
import { renderManage } from '../support/screens';
import { server } from '../support/server';

const MESSAGE = 'Please use the side entrance today.';

async function renderAnnouncements() {
  const gym = await createGym(server);
  const member = await addMember(gym);
  await renderManage(gym, /^Announcements/);
  return { member };
}

async function sendMessage(formButtonName: string, message = MESSAGE) {
  await pressButton(formButtonName);
  await fillFields({ Message: message });
  await pressButton('Send');
}

async function listReceivedMessages(user: TestUser) {
  const { data } = await listNotifications({ client: user.client });
  return data.items.map(({ body }) => body);
}

test('a sent announcement replaces the empty list', async () => {
  await renderAnnouncements();
  await screen.findByText('No announcements yet');

  await sendMessage('New announcement');

  expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText(/^Maria Santos · /)).toBeOnTheScreen();
});

test('offers Try again when the list fails to load', async () => {
  failRequests(/^GET .*\/announcements/);

  await renderAnnouncements();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test.each([
  ['Fill in this field', '   '],
  ['Use at most 500 characters', 'a'.repeat(501)],
])('an invalid message shows "%s"', async (expectedError, message) => {
  await renderAnnouncements();

  await sendMessage('New announcement', message);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('keeps the message when the phone is offline', async () => {
  await renderAnnouncements();
  await screen.findByText('No announcements yet');
  setOnline(false);

  await sendMessage('New announcement');

  await screen.findByText("You're offline");
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

test('sending again after a lost response notifies members once', async () => {
  const { member } = await renderAnnouncements();
  const restoreResponses = dropResponses(/^POST .*\/announcements/);
  await sendMessage('New announcement');
  await screen.findByText("You're offline");

  restoreResponses();
  await pressButton('Send');

  await waitFor(() => expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen());
  expect(await listReceivedMessages(member)).toEqual([MESSAGE]);
});

test("an admin sends to an event's guests from Event Detail", async () => {
  const gym = await createGym(server);
  const event = await createEvent(gym, { is_open: true });
  const guest = await createUser(server);
  await signUpForEvent(guest, event.id);
  await renderApp({ account: gym.admin, link: `matspot://events/${event.id}` });

  await sendMessage('Send an announcement');

  await screen.findByText('Sent to 1 person');
  expect(await listReceivedMessages(guest)).toEqual([MESSAGE]);
});

test('an instructor sends to the booked members from Session Detail', async () => {
  const gym = await createGym(server);
  const instructor = await addMember(gym, { role: 'trainer' });
  const session = await createSession(gym, { instructor_id: instructor.id });
  const bookedMember = await addBookedMember(gym, session.id);
  await renderApp({ account: instructor, link: `matspot://sessions/${session.id}` });

  await sendMessage('Send an announcement');

  await screen.findByText('Sent to 1 person');
  expect(await listReceivedMessages(bookedMember)).toEqual([MESSAGE]);
});
