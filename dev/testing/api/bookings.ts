import * as api from '../../../mobile/src/api/generated';
import type { TestGym } from './gyms';
import { addMember, type TestMember } from './members';
import { getSession } from './sessions';
import type { TestUser, UserOptions } from './users';

export async function bookSession(user: TestUser, sessionId: string): Promise<api.Session> {
  const { data } = await api.bookSession({ client: user.client, path: { id: sessionId } });
  return data;
}

export async function joinWaitlist(user: TestUser, sessionId: string): Promise<api.Session> {
  const { data } = await api.joinWaitlist({ client: user.client, path: { id: sessionId } });
  return data;
}

export async function cancelBooking(user: TestUser, sessionId: string): Promise<api.Session> {
  const { my_booking: booking } = await getSession(user, sessionId);
  if (!booking) throw new Error(`${user.email} has no booking in session ${sessionId}`);
  const { data } = await api.cancelBooking({ client: user.client, path: { id: booking.id } });
  return data;
}

/** Creates a student of `gym` who is booked in the session. */
export async function addBookedMember(
  gym: TestGym,
  sessionId: string,
  options?: UserOptions,
): Promise<TestMember> {
  const member = await addMember(gym, options);
  await bookSession(member, sessionId);
  return member;
}

/** Creates a student of `gym` who is on the waitlist of the session, which must be full. */
export async function addWaitlistedMember(
  gym: TestGym,
  sessionId: string,
  options?: UserOptions,
): Promise<TestMember> {
  const member = await addMember(gym, options);
  await joinWaitlist(member, sessionId);
  return member;
}
