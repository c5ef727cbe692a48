import type { TestServer } from '../devServer';
import { createAttendedSession, markAttendance } from './attendance';
import { addBookedMember, addWaitlistedMember } from './bookings';
import { createClassTemplate } from './classTemplates';
import { getServerTime, setServerTime } from './clock';
import { createGym, type TestGym } from './gyms';
import { addMember } from './members';
import { listSessions } from './sessions';

const REGULAR_VISIT_COUNT = 4;

/**
 * Creates a gym and moves the server's clock to the start of its only class, which has two spots:
 * João Müller came, Dana Silva did not, and one member stayed on the waitlist.
 */
export async function createGymWithFullClass(server: TestServer): Promise<TestGym> {
  const gym = await createGym(server);
  await createClassTemplate(gym, { capacity: 2 });
  const [session] = await listSessions(gym);
  if (!session) throw new Error('The class template generated no session');

  const attendee = await addBookedMember(gym, session.id, { display_name: 'João Müller' });
  const absentee = await addBookedMember(gym, session.id, { display_name: 'Dana Silva' });
  await addWaitlistedMember(gym, session.id);
  await setServerTime(server, session.starts_at);
  await markAttendance(gym, session.id, attendee.id);
  await markAttendance(gym, session.id, absentee.id, 'absent');
  return gym;
}

/** Creates a gym whose members `names` each attend four classes, and moves the clock on by 20 days. */
export async function createGymWithInactiveMembers(
  server: TestServer,
  names: string[],
): Promise<TestGym> {
  const gym = await createGym(server);
  for (const name of names) {
    const member = await addMember(gym, { display_name: name });
    for (let visitIndex = 0; visitIndex < REGULAR_VISIT_COUNT; visitIndex += 1) {
      await createAttendedSession(gym, member.id, { startsInMinutes: 10 });
    }
  }
  const time = await getServerTime(server);
  time.setUTCDate(time.getUTCDate() + 20);
  await setServerTime(server, time);
  return gym;
}
