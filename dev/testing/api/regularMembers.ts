import { markAttendance } from './attendance';
import { setServerTime } from './clock';
import type { TestGym } from './gyms';
import { addMember, type TestMember } from './members';
import { createTemplateWithSessions } from './recurringBookings';

/** Creates a student who attended a weekly class twice, and moves the clock past the second. */
export async function addRegularMember(gym: TestGym): Promise<TestMember> {
  const member = await addMember(gym);
  const { sessions } = await createTemplateWithSessions(gym);
  for (const session of sessions.slice(0, 2)) {
    await setServerTime(member.server, session.ends_at);
    await markAttendance(gym, session.id, member.id);
  }
  return member;
}
