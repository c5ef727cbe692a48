import { bookSession } from '../../../dev/testing/api/bookings';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createSession } from '../../../dev/testing/api/sessions';
import { renderApp, waitUntilCached } from './renderApp';
import { server } from './server';

export async function createMemberWithBooking() {
  const gym = await createGym(server);
  const account = await addMember(gym);
  const session = await createSession(gym, { discipline: 'Boxing' });
  await bookSession(account, session.id);
  return { gym, account, session };
}

/** Opens Home for a member with a booking, and waits until its queries are persisted. */
export async function renderCachedHome() {
  const fixture = await createMemberWithBooking();
  const app = await renderApp({ account: fixture.account });
  await waitUntilCached(fixture.session.id);
  await waitUntilCached(fixture.account.membershipId);
  return { ...fixture, ...app };
}
