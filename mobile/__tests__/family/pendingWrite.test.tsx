import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addFamily } from '../../../dev/testing/api/family';
import { createGym } from '../../../dev/testing/api/gyms';
import { createSession } from '../../../dev/testing/api/sessions';
import { pressButton } from '../support/interactions';
import { delayRequests, listRequests, stallRealtimeConnection } from '../support/network';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function switchProfile(name: string) {
  await pressButton(/^Booking for/);
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test("a booking that completes after a profile switch is not shown as the new profile's", async () => {
  const gym = await createGym(server);
  await createSession(gym);
  const { guardian, theo } = await addFamily(gym);
  stallRealtimeConnection();
  await renderApp({ account: guardian, link: `matspot://schedule?profile_id=${theo.id}` });
  await screen.findByRole('button', { name: 'Book' });
  await switchProfile('Emma Brandt');
  const sendBooking = delayRequests(/^POST .*bookings/);
  await pressButton('Book');
  await switchProfile('Theo Brandt');
  delayRequests('GET');
  const initialCount = listRequests('GET /me/bookings').length;

  sendBooking();

  await waitFor(() =>
    expect(listRequests('GET /me/bookings').length).toBeGreaterThan(initialCount),
  );
  expect(screen.getByRole('button', { name: 'Book', disabled: false })).toBeOnTheScreen();
});
