import { screen } from '@testing-library/react-native';

import {
  cancelEvent,
  createEvent,
  getEvent,
  signUpForEvent,
} from '../../../dev/testing/api/events';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createUser } from '../../../dev/testing/api/users';
import { startDevServer, type DevServer } from '../../../dev/testing/devServer';
import type { CreateEventRequest } from '../../src/api/generated';
import { pressButton } from '../support/interactions';
import { delayRequests, dropResponses, failRequests, setOnline } from '../support/network';
import { selectOption } from '../support/pickers';
import { renderApp, waitUntilCached } from '../support/renderApp';
import { server } from '../support/server';

const EVENTS_LINK = 'matspot://events';
const GYM_EVENTS_REQUEST = /^GET \/gyms\/.*\/events/;

async function createEventWithMember(fields: Partial<CreateEventRequest> = {}) {
  const gym = await createGym(server);
  return { gym, event: await createEvent(gym, fields), account: await addMember(gym) };
}

async function renderEventDetail(fields: Partial<CreateEventRequest> = {}) {
  const { gym, event, account } = await createEventWithMember(fields);
  await renderApp({ account, link: `${EVENTS_LINK}/${event.id}` });
  await screen.findByRole('heading', { name: event.title });
  return { gym, event, account };
}

describe('My gym', () => {
  test('a card shows the type, time, gym and free spots', async () => {
    const { account } = await createEventWithMember({ capacity: 30 });

    await renderApp({ account, link: EVENTS_LINK });

    expect(await screen.findByRole('button', { name: /Clinch and elbows/ })).toHaveTextContent(
      /Seminar.*14:00.*Harbour Grappling.*30 of 30 free/,
    );
  });

  test('a type filter hides the other types', async () => {
    const { gym, account } = await createEventWithMember();
    await createEvent(gym, { type: 'grading', title: 'Belt day' });
    const { user } = await renderApp({ account, link: EVENTS_LINK });

    await user.press(await screen.findByRole('radio', { name: 'Gradings' }));

    expect(await screen.findByText('Belt day')).toBeOnTheScreen();
    expect(screen.queryByText('Clinch and elbows')).not.toBeOnTheScreen();
  });

  test('an empty list leads to the open events', async () => {
    await renderApp({ account: await addMember(await createGym(server)), link: EVENTS_LINK });

    await pressButton('Show open events');

    expect(screen.getByRole('tab', { name: 'Open events' })).toBeSelected();
  });

  test('shows a skeleton until the events arrive', async () => {
    const { account } = await createEventWithMember();
    const sendRequests = delayRequests(GYM_EVENTS_REQUEST);
    await renderApp({ account, link: EVENTS_LINK });
    await screen.findByRole('tab', { name: 'My gym' });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    sendRequests();

    expect(await screen.findByText('Clinch and elbows')).toBeOnTheScreen();
  });

  test('recovers from a failed request with Try again', async () => {
    const { account } = await createEventWithMember();
    const restoreRequests = failRequests(GYM_EVENTS_REQUEST);
    await renderApp({ account, link: EVENTS_LINK });
    await screen.findByText("Couldn't load this");

    restoreRequests();
    await pressButton('Try again');

    expect(await screen.findByText('Clinch and elbows')).toBeOnTheScreen();
  });

  test('a cached event opens after an offline restart', async () => {
    const { account, event } = await createEventWithMember();
    const { restartApp } = await renderApp({ account, link: EVENTS_LINK });
    await waitUntilCached(event.id);

    setOnline(false);
    await restartApp(`${EVENTS_LINK}/${event.id}`);

    expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
    expect(screen.getByText(/^You're offline · Last updated/)).toBeOnTheScreen();
  });
});

describe('Open events', () => {
  // The list has the open events of every gym, so these tests have their own server.
  let openServer: DevServer;
  let listedGymId: string;
  let munichEventId: string;

  beforeAll(async () => {
    openServer = await startDevServer();
    const potsdamGym = await createGym(openServer, { lat: 52.4, lng: 13.07, is_listed: true });
    await createEvent(potsdamGym, { title: 'Potsdam open mat', is_open: true });
    await createEvent(potsdamGym, { title: 'Team meeting' });
    const munichGym = await createGym(openServer, { lat: 48.12, lng: 11.56 });
    munichEventId = (await createEvent(munichGym, { title: 'Munich camp', is_open: true })).id;
    listedGymId = potsdamGym.id;
  });

  afterAll(() => openServer.stop());

  async function renderOpenEvents(coordinates = { lat: 52.52, lng: 13.405 }) {
    const location = {
      requestPermission: jest.fn(),
      getCurrentLocation: jest.fn().mockResolvedValue({ coordinates }),
    };
    await renderApp({
      account: await createUser(openServer),
      link: EVENTS_LINK,
      services: { location },
    });
  }

  test('a user without a gym starts on the open events of all gyms', async () => {
    await renderOpenEvents();

    expect(await screen.findByText('Potsdam open mat')).toBeOnTheScreen();
    expect(await screen.findByText('Munich camp')).toBeOnTheScreen();
    expect(screen.queryByText('Team meeting')).not.toBeOnTheScreen();
  });

  test('labels only the events that the user signed up for', async () => {
    const account = await createUser(openServer);
    await signUpForEvent(account, munichEventId);

    await renderApp({ account, link: EVENTS_LINK });

    expect(await screen.findByRole('button', { name: /Munich camp/ })).toHaveTextContent(
      /Signed up/,
    );
    expect(await screen.findByRole('button', { name: /Potsdam open mat/ })).not.toHaveTextContent(
      /Signed up/,
    );
  });

  test('Near me shows distances and hides events beyond 200 km', async () => {
    await renderOpenEvents();

    await selectOption('Location', 'Near me');

    expect(await screen.findByText('26 km')).toBeOnTheScreen();
    expect(screen.queryByText('Munich camp')).not.toBeOnTheScreen();
  });

  test('offers the distant events when none is nearby', async () => {
    await renderOpenEvents({ lat: 64.15, lng: -21.94 });
    await selectOption('Location', 'Near me');
    await screen.findByText('There are 2 events farther away.');

    await pressButton('Show any distance');

    expect(await screen.findByText('Munich camp')).toBeOnTheScreen();
  });

  test("Gym Profile lists only that gym's open events", async () => {
    await renderApp({
      account: await createUser(openServer),
      link: `matspot://gyms/${listedGymId}`,
    });

    expect(await screen.findByText('Potsdam open mat')).toBeOnTheScreen();
    expect(screen.queryByText(/Team meeting|Munich camp/)).not.toBeOnTheScreen();
  });
});

test("See all on Home lists the user's events at any gym", async () => {
  const { account } = await createEventWithMember();
  const guestEvent = await createEvent(await createGym(server), {
    title: 'Sunday rolls',
    is_open: true,
  });
  await signUpForEvent(account, guestEvent.id);
  await renderApp({ account });

  await pressButton('See all');

  expect(await screen.findByRole('radio', { name: 'Signed up' })).toBeChecked();
  expect(await screen.findByText('Sunday rolls')).toBeOnTheScreen();
  expect(screen.queryByText('Clinch and elbows')).not.toBeOnTheScreen();
});

describe('Event Detail', () => {
  test('shows the price note and the description', async () => {
    await renderEventDetail({ price_note: '€40 at the door', description: 'Bring elbow pads.' });

    expect(screen.getByText('€40 at the door')).toBeOnTheScreen();
    expect(screen.getByText('Bring elbow pads.')).toBeOnTheScreen();
  });

  test('Sign up takes a spot', async () => {
    await renderEventDetail({ capacity: 2 });

    await pressButton('Sign up');

    expect(await screen.findByText('Signed up')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 free')).toBeOnTheScreen();
  });

  test('Withdraw frees the spot', async () => {
    const { account, event } = await renderEventDetail();
    await pressButton('Sign up');

    await pressButton('Withdraw');

    await screen.findByRole('button', { name: 'Sign up' });
    expect((await getEvent(account, event.id)).signup_count).toBe(0);
  });

  test('explains that someone else took the last spot', async () => {
    const { gym, event } = await renderEventDetail({ capacity: 1 });
    const sendSignup = delayRequests(/^PUT \/events/);
    await pressButton('Sign up');

    await signUpForEvent(gym.admin, event.id);
    sendSignup();

    expect(await screen.findByText('The last spot was just taken.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'No spots left' })).toBeDisabled();
  });

  test('shows the signup when its response is lost', async () => {
    await renderEventDetail();
    dropResponses(/^PUT \/events/);

    await pressButton('Sign up');

    await screen.findByRole('button', { name: 'Withdraw', disabled: false });
    expect(screen.queryByText("You're offline")).not.toBeOnTheScreen();
  });

  test('Sign up needs a connection', async () => {
    await renderEventDetail();
    setOnline(false);

    await pressButton('Sign up');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText('Signed up')).not.toBeOnTheScreen();
  });

  test('a cancellation removes Sign up without a refresh', async () => {
    const { gym, event } = await renderEventDetail();

    await cancelEvent(gym, event.id);

    await screen.findByText('The gym cancelled this event.');
    expect(screen.queryByRole('button', { name: 'Sign up' })).not.toBeOnTheScreen();
  });

  test('a student has no staff actions', async () => {
    const { account } = await renderEventDetail();
    await waitUntilCached(account.membershipId);

    expect(screen.queryByText('Staff')).not.toBeOnTheScreen();
  });

  test('a members-only event is unavailable to a non-member', async () => {
    const { event } = await createEventWithMember();

    await renderApp({ account: await createUser(server), link: `${EVENTS_LINK}/${event.id}` });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
