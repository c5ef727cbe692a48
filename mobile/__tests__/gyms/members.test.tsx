import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { fillFields, pressButton } from '../support/interactions';
import { delayRequests, failRequests } from '../support/network';
import { renderManage } from '../support/screens';
import { server } from '../support/server';

const MEMBERS_REQUEST = /^GET \/gyms\/.+\/members/;

/** The gym's members are its admin, Maria Santos, and João Lima. */
async function renderMembers(memberOptions: Parameters<typeof addMember>[1] = {}) {
  const gym = await createGym(server);
  await addMember(gym, { display_name: 'João Lima', ...memberOptions });
  await renderManage(gym, /^Members/);
}

async function changeRole(memberName: RegExp, role: string) {
  await pressButton(memberName);
  await userEvent.press(await screen.findByRole('radio', { name: role }));
  await pressButton('Change role');
}

test('shows a skeleton while the members load', async () => {
  delayRequests(MEMBERS_REQUEST);

  await renderMembers();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers a retry when the members fail to load', async () => {
  failRequests(MEMBERS_REQUEST);

  await renderMembers();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('finds a member without typing accents', async () => {
  await renderMembers();
  await screen.findByText('Maria Santos');

  await fillFields({ 'Search by name or email': 'joao' });

  await waitFor(() => expect(screen.queryByText('Maria Santos')).not.toBeOnTheScreen());
  expect(screen.getByText('João Lima')).toBeOnTheScreen();
});

test('says so when no member matches the search', async () => {
  await renderMembers();

  await fillFields({ 'Search by name or email': 'Zoe' });

  expect(await screen.findByText('No member found')).toBeOnTheScreen();
});

test('makes a student a trainer', async () => {
  await renderMembers();

  await changeRole(/João Lima/, 'Trainer');

  expect(await screen.findByRole('radio', { name: 'Trainer', checked: true })).toBeOnTheScreen();
});

test('explains that an admin needs a confirmed email', async () => {
  await renderMembers({ isEmailVerified: false });

  await changeRole(/João Lima/, 'Admin');

  expect(await screen.findByText(/has to confirm their email/)).toBeOnTheScreen();
});

test('keeps the only admin from changing their own role', async () => {
  await renderMembers();

  await pressButton(/Maria Santos/);

  expect(await screen.findByText(/You're the only admin/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Student' })).toBeDisabled();
});

test('replaces Manage with Discover after an admin steps down', async () => {
  await renderMembers({ role: 'admin' });

  await changeRole(/Maria Santos/, 'Student');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});

test('returns to the list without a removed member', async () => {
  await renderMembers();

  await pressButton(/João Lima/);
  await pressButton('Remove from gym');
  await pressButton('Remove member');

  expect(await screen.findByText('Maria Santos')).toBeOnTheScreen();
  expect(screen.queryByText('João Lima')).not.toBeOnTheScreen();
});
