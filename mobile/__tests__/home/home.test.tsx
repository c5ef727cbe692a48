import { screen } from '@testing-library/react-native';

import {
  addBookedMember,
  addWaitlistedMember,
  bookSession,
  cancelBooking,
} from '../../../dev/testing/api/bookings';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember, joinGym } from '../../../dev/testing/api/members';
import { cancelSession, createSession } from '../../../dev/testing/api/sessions';
import { selectGym } from '../../src/store/selectedGymStore';
import { pressButton } from '../support/interactions';
import { delayRequests, failRequests, setOnline } from '../support/network';
import { selectOption } from '../support/pickers';
import { renderApp, waitUntilCached } from '../support/renderApp';
import { server } from '../support/server';

function findNextClassCard() {
  return screen.findByRole('button', { name: /^Next class/ });
}

test('shows the earliest booking as the next class, with a countdown', async () => {
  const gym = await createGym(server);
  const laterSession = await createSession(gym, { discipline: 'Muay Thai', startsInMinutes: 300 });
  const earlierSession = await createSession(gym, { discipline: 'Boxing', startsInMinutes: 100 });
  const account = await addBookedMember(gym, laterSession.id);
  await bookSession(account, earlierSession.id);

  await renderApp({ account });

  expect(await findNextClassCard()).toHaveTextContent(/in 1 h \d+ min.*Boxing/);
});

test('lists a waitlist position under Coming up', async () => {
  const gym = await createGym(server);
  const session = await createSession(gym, { capacity: 1 });
  await addBookedMember(gym, session.id);
  await addWaitlistedMember(gym, session.id);

  await renderApp({ account: await addWaitlistedMember(gym, session.id) });

  expect(await screen.findByText('Waitlist #2')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Coming up' })).toBeOnTheScreen();
});

test('makes a promoted waitlist entry the next class', async () => {
  const gym = await createGym(server);
  const session = await createSession(gym, { capacity: 1 });
  const bookedUser = await addBookedMember(gym, session.id);
  await renderApp({ account: await addWaitlistedMember(gym, session.id) });
  await screen.findByText('Waitlist #1');

  await cancelBooking(bookedUser, session.id);

  expect(await findNextClassCard()).toHaveTextContent(/Booked/);
});

test('removes the next class when the gym cancels it', async () => {
  const gym = await createGym(server);
  const session = await createSession(gym);
  await renderApp({ account: await addBookedMember(gym, session.id) });
  await findNextClassCard();

  await cancelSession(gym, session.id);

  expect(await screen.findByText('Nothing booked right now')).toBeOnTheScreen();
});

test("books one of the gym's next classes", async () => {
  const gym = await createGym(server);
  await createSession(gym);
  await renderApp({ account: await addMember(gym) });

  await pressButton('Book');

  expect(await findNextClassCard()).toHaveTextContent(/Muay Thai/);
});

test('does not offer an instructor their own class', async () => {
  const gym = await createGym(server);
  await createSession(gym, { discipline: 'Muay Thai', instructor_id: gym.admin.id });
  await createSession(gym, { discipline: 'Boxing', instructor_id: null });

  await renderApp({ account: gym.admin });

  expect(await screen.findAllByRole('button', { name: 'Book' })).toHaveLength(1);
});

test('keeps a row in place after booking it', async () => {
  const gym = await createGym(server);
  await createSession(gym);
  await renderApp({ account: await addMember(gym) });

  await pressButton('Book');

  expect(await screen.findByText('9 of 10 free')).toBeOnTheScreen();
});

test('shows the classes of the gym chosen in the switcher', async () => {
  const firstGym = await createGym(server);
  const secondGym = await createGym(server, { name: 'Riverside Boxing' });
  await createSession(secondGym, { discipline: 'Boxing' });
  selectGym(firstGym.id);
  await renderApp({ account: await joinGym(await addMember(firstGym), secondGym) });

  await selectOption('Gym', 'Riverside Boxing');

  expect(await screen.findByRole('button', { name: 'Boxing' })).toBeOnTheScreen();
});

test('shows a skeleton while the bookings load', async () => {
  delayRequests('GET /me/bookings');

  await renderApp({ account: await addMember(await createGym(server)) });

  await screen.findByText('Harbour Grappling');
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers Try again when the bookings fail to load', async () => {
  failRequests('GET /me/bookings');

  await renderApp({ account: await addMember(await createGym(server)) });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('shows the cached next class after an offline cold start', async () => {
  const gym = await createGym(server);
  const session = await createSession(gym);
  const { restartApp } = await renderApp({ account: await addBookedMember(gym, session.id) });
  await findNextClassCard();
  await waitUntilCached('"bookings"');
  await waitUntilCached('"memberships"');
  setOnline(false);

  await restartApp();

  expect(await findNextClassCard()).toHaveTextContent(/Muay Thai/);
  expect(screen.getByText(/^You're offline · Last updated/)).toBeOnTheScreen();
});
