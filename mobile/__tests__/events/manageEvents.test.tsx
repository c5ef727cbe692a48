import { screen, within } from '@testing-library/react-native';

import { createEvent, getEvent, signUpForEvent } from '../../../dev/testing/api/events';
import { createGym, getGymTime } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createUser } from '../../../dev/testing/api/users';
import { listGymEvents, updateEvent } from '../../src/api/generated';
import { fillFields, pressButton } from '../support/interactions';
import { failRequests } from '../support/network';
import { pickDateTime, selectOption } from '../support/pickers';
import { renderApp } from '../support/renderApp';
import { renderManage } from '../support/screens';
import { server } from '../support/server';

async function renderNewEventForm() {
  const gym = await createGym(server);
  const { user } = await renderManage(gym, /^Events/);
  await screen.findByText('No events planned');
  await pressButton('New event');
  await fillFields({ Title: 'Winter interclub' });
  return { gym, user };
}

/** Opens an event that a member and a guest have signed up for. */
async function renderEventAs(role: 'admin' | 'trainer') {
  const gym = await createGym(server);
  const event = await createEvent(gym, { is_open: true });
  await signUpForEvent(await addMember(gym, { display_name: 'Dana Silva' }), event.id);
  await signUpForEvent(await createUser(server, { display_name: 'Tom Okafor' }), event.id);
  return renderApp({
    account: await addMember(gym, { role }),
    link: `matspot://events/${event.id}`,
  });
}

describe('New event', () => {
  test('publishes the entered values, ending on the start date', async () => {
    const { gym, user } = await renderNewEventForm();
    const { date } = await getGymTime(gym, { days: 20 });

    await selectOption('Type', 'Competition');
    await pickDateTime('Start date', date);
    await fillFields({ 'Spots (optional)': ' 1.000 ', 'Price (optional)': '€15 ' });
    await user.press(screen.getByRole('switch', { name: /Open to everyone/ }));
    await pressButton('Publish event');

    await screen.findByRole('button', { name: /Winter interclub/ });
    const { data } = await listGymEvents({ client: gym.admin.client, path: { id: gym.id } });
    expect(data.items).toMatchObject([
      {
        type: 'competition',
        starts_at: expect.stringContaining(`${date}T11:00`),
        ends_at: expect.stringContaining(`${date}T13:00`),
        capacity: 1000,
        price_note: '€15',
        is_open: true,
      },
    ]);
  });

  test('refuses an end before the start', async () => {
    await renderNewEventForm();

    await pickDateTime('End time', '10:00');
    await pressButton('Publish event');

    expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
  });

  test('refuses a start in the past', async () => {
    const { gym } = await renderNewEventForm();

    await pickDateTime('Start date', (await getGymTime(gym, { days: -1 })).date);
    await pressButton('Publish event');

    expect(await screen.findByText('Choose a time in the future')).toBeOnTheScreen();
  });

  test('keeps the input when saving fails', async () => {
    await renderNewEventForm();
    failRequests(/^POST \/gyms\/.*\/events/);

    await pressButton('Publish event');

    await screen.findByText('Something went wrong. Try again.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Winter interclub');
  });

  test('asks before discarding the input', async () => {
    await renderNewEventForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Edit event', () => {
  test('shows the saved change on Event Detail', async () => {
    await renderEventAs('admin');
    await pressButton('Edit event');

    await fillFields({ Title: 'Knees and sweeps' });
    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: 'Knees and sweeps' })).toBeOnTheScreen();
  });

  test("keeps another admin's change to a different field", async () => {
    const gym = await createGym(server);
    const { id } = await createEvent(gym);
    await renderApp({
      account: await addMember(gym, { role: 'admin' }),
      link: `matspot://events/${id}`,
    });
    await pressButton('Edit event');
    await fillFields({ Title: 'Knees and sweeps' });

    await updateEvent({ client: gym.admin.client, path: { id }, body: { capacity: 12 } });
    await pressButton('Save changes');

    await screen.findByRole('heading', { name: 'Knees and sweeps' });
    expect((await getEvent(gym.admin, id)).capacity).toBe(12);
  });

  test('refuses fewer spots than signups', async () => {
    await renderEventAs('admin');
    await pressButton('Edit event');

    await fillFields({ 'Spots (optional)': '1' });
    await pressButton('Save changes');

    expect(await screen.findByText('More spots than that are already taken.')).toBeOnTheScreen();
  });

  test('warns before closing the event to guests', async () => {
    const { user } = await renderEventAs('admin');
    await pressButton('Edit event');

    await user.press(await screen.findByRole('switch', { name: /Open to everyone/ }));

    expect(screen.getByText(/^Guests who signed up will lose their spot/)).toBeOnTheScreen();
  });
});

test('cancels an event after a confirmation that counts its attendees', async () => {
  const { user } = await renderEventAs('admin');
  await pressButton('Cancel event');
  const sheet = within(await screen.findByLabelText('Cancel “Clinch and elbows”?'));
  expect(sheet.getByText(/^The 2 people who signed up will be notified/)).toBeOnTheScreen();

  await user.press(sheet.getByRole('button', { name: 'Cancel event' }));

  expect(await screen.findByText('The gym cancelled this event.')).toBeOnTheScreen();
});

test('the attendee list labels guests', async () => {
  await renderEventAs('admin');

  await pressButton('Attendees');

  expect(await screen.findByText('Dana Silva')).toBeOnTheScreen();
  expect(await screen.findByText('Tom Okafor')).toBeOnTheScreen();
  expect(screen.getAllByText('Guest')).toHaveLength(1);
});

test('a trainer can see the attendees but not edit or cancel', async () => {
  await renderEventAs('trainer');

  expect(await screen.findByRole('button', { name: 'Attendees' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /(Edit|Cancel) event/ })).not.toBeOnTheScreen();
});
