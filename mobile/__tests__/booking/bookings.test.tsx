import { screen } from '@testing-library/react-native';

import {
  addBookedMember,
  addWaitlistedMember,
  bookSession,
} from '../../../dev/testing/api/bookings';
import { setServerTime } from '../../../dev/testing/api/clock';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember, joinGym } from '../../../dev/testing/api/members';
import { createSession } from '../../../dev/testing/api/sessions';
import { selectGym } from '../../src/store/selectedGymStore';
import { openTab, pressButton } from '../support/interactions';
import { setUpIsolatedServer } from '../support/isolatedServer';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

const link = 'matspot://bookings';
const server = setUpIsolatedServer();

test('names the gym of a booking outside the selected gym', async () => {
  const selectedGym = await createGym(server);
  const otherGym = await createGym(server, { name: 'Eight Limbs' });
  const account = await joinGym(await addMember(selectedGym), otherGym);
  await bookSession(account, (await createSession(otherGym)).id);
  selectGym(selectedGym.id);

  await renderApp({ account, link });

  expect(await screen.findByText(/^18:00.* · Eight Limbs$/)).toBeOnTheScreen();
});

test('lists a waitlist entry that was not promoted under Past', async () => {
  const gym = await createGym(server);
  const session = await createSession(gym, { capacity: 1 });
  await addBookedMember(gym, session.id);
  const account = await addWaitlistedMember(gym, session.id);
  await setServerTime(server, session.ends_at);
  await renderApp({ account, link });

  await openTab('Past');

  expect(await screen.findByText("Didn't get a spot")).toBeOnTheScreen();
});

test('does not offer to cancel a booking whose session has started', async () => {
  const gym = await createGym(server);
  const session = await createSession(gym);
  const account = await addBookedMember(gym, session.id);
  await setServerTime(server, new Date(Date.parse(session.starts_at) + 60_000));

  await renderApp({ account, link: `matspot://sessions/${session.id}` });

  expect(await screen.findByText(/^This class has started/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).not.toBeOnTheScreen();
});

test('leads to the schedule when nothing is booked', async () => {
  await renderApp({ account: await addMember(await createGym(server)), link });

  await pressButton('Open the schedule');

  expect(await screen.findByRole('tab', { name: 'Schedule', selected: true })).toBeOnTheScreen();
});

test('offers Try again when the list fails to load', async () => {
  failRequests('period=past');
  await renderApp({ account: await addMember(await createGym(server)), link });

  await openTab('Past');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
