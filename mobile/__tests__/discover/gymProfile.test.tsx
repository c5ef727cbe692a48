import { screen, userEvent, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createSession } from '../../../dev/testing/api/sessions';
import { createUser } from '../../../dev/testing/api/users';
import { pressButton } from '../support/interactions';
import { delayRequests, setOnline } from '../support/network';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function renderGymProfileAsVisitor(gymFields = {}) {
  const gym = await createGym(server, { is_listed: true, ...gymFields });
  await createSession(gym, { capacity: 10 });
  await renderApp({ account: await createUser(server), link: `matspot://gyms/${gym.id}` });
}

test("shows the gym's address and description", async () => {
  await renderGymProfileAsVisitor({ description: 'Beginners are welcome.' });

  expect(await screen.findByText('Uferweg 4, Berlin')).toBeOnTheScreen();
  expect(screen.getByText('Beginners are welcome.')).toBeOnTheScreen();
});

test('shows a visitor the schedule without a Book button', async () => {
  await renderGymProfileAsVisitor();

  expect(await screen.findByText('10 of 10 free')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Book/ })).not.toBeOnTheScreen();
});

test('dials the phone number without separators and trunk prefix', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderGymProfileAsVisitor({ phone: '+49 (0)30 23125-010' });

  await userEvent.press(await screen.findByRole('link', { name: /^Call/ }));

  expect(openURL).toHaveBeenCalledWith('tel:+493023125010');
});

test('shows Awaiting approval after a join request', async () => {
  await renderGymProfileAsVisitor();

  await pressButton('Request to join');

  expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
});

test('offers to join again after the withdrawal is confirmed', async () => {
  await renderGymProfileAsVisitor();
  await pressButton('Request to join');

  await pressButton('Withdraw request');
  const sheet = within(await screen.findByLabelText(/^Withdraw your request to/));
  await userEvent.press(sheet.getByRole('button', { name: 'Withdraw request' }));

  expect(await screen.findByRole('button', { name: 'Request to join' })).toBeOnTheScreen();
});

test('refuses a join request while offline', async () => {
  await renderGymProfileAsVisitor();
  await screen.findByText('10 of 10 free');
  setOnline(false);

  await pressButton('Request to join');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test("takes a member to the gym's schedule", async () => {
  const gym = await createGym(server);
  await renderApp({ account: await addMember(gym), link: `matspot://gyms/${gym.id}` });

  await pressButton('Book a class');

  expect(await screen.findByRole('tab', { name: 'Schedule', selected: true })).toBeOnTheScreen();
});

test('shows a skeleton during the first load', async () => {
  delayRequests(/^GET \/gyms\/[^/]+$/);

  await renderGymProfileAsVisitor();

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('tells a visitor that an unlisted gym is not available', async () => {
  await renderGymProfileAsVisitor({ is_listed: false });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
