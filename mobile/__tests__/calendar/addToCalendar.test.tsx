import { screen } from '@testing-library/react-native';

import { addBookedMember } from '../../../dev/testing/api/bookings';
import { createGym } from '../../../dev/testing/api/gyms';
import { createSession } from '../../../dev/testing/api/sessions';
import type { CalendarDialogResult } from '../../src/services/calendar';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function renderBookedSession(dialogResult: CalendarDialogResult) {
  const gym = await createGym(server);
  const session = await createSession(gym, { title: 'Sparring', room: 'Ring room' });
  const calendar = { addEntry: jest.fn().mockResolvedValue(dialogResult) };
  await renderApp({
    account: await addBookedMember(gym, session.id),
    link: `matspot://sessions/${session.id}`,
    services: { calendar },
  });
  return { session, calendar };
}

test("fills the system dialog with the session's details", async () => {
  const { session, calendar } = await renderBookedSession('saved');

  await pressButton('Add to calendar');

  await screen.findByText('Added to your calendar');
  expect(calendar.addEntry).toHaveBeenCalledWith({
    title: 'Muay Thai · Sparring',
    startsAt: session.starts_at,
    endsAt: session.ends_at,
    location: 'Harbour Grappling, Uferweg 4, Berlin',
    notes: 'Maria Santos · Ring room',
  });
});

test("offers the phone's settings when calendar access is denied", async () => {
  await renderBookedSession('denied');

  await pressButton('Add to calendar');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
