import { randomUUID } from 'node:crypto';

import * as api from '../../../mobile/src/api/generated';
import type { TestServer } from '../devServer';
import { addBookedMember } from './bookings';
import { getServerTime, setServerTime } from './clock';
import { createGym, type TestGym } from './gyms';
import { addMember, type TestMember } from './members';
import { createSession, type SessionOptions } from './sessions';

export interface TaughtSession {
  gym: TestGym;
  trainer: TestMember;
  session: api.Session;
  /** Alex Kim, the first of the booked members. */
  student: TestMember;
  /** The deep link to the session's Attendance screen. */
  link: string;
}

/** Creates a gym whose trainer teaches Alex Kim, Dana Silva and Jonas Weber, by default in 20 minutes. */
export async function createTaughtSession(
  server: TestServer,
  options: SessionOptions = { startsInMinutes: 20 },
): Promise<TaughtSession> {
  const gym = await createGym(server);
  const trainer = await addMember(gym, { role: 'trainer', display_name: 'Nina Berg' });
  const session = await createSession(gym, { instructor_id: trainer.id, ...options });
  const [student] = await Promise.all([
    addBookedMember(gym, session.id, { display_name: 'Alex Kim' }),
    addBookedMember(gym, session.id, { display_name: 'Dana Silva' }),
    addBookedMember(gym, session.id, { display_name: 'Jonas Weber' }),
  ]);
  return { gym, trainer, session, student, link: `matspot://sessions/${session.id}/attendance` };
}

/** Marks a member as the gym's admin, at the server's current time. */
export async function markAttendance(
  gym: TestGym,
  sessionId: string,
  userId: string,
  status: api.AttendanceStatus = 'present',
): Promise<void> {
  const markedAt = (await getServerTime(gym.admin.server)).toISOString();
  const { data } = await api.submitAttendanceMarks({
    client: gym.admin.client,
    path: { id: sessionId },
    body: { marks: [{ client_op_id: randomUUID(), user_id: userId, status, marked_at: markedAt }] },
  });
  if (data.items[0]?.outcome !== 'applied') {
    throw new Error(`The mark was not applied: ${JSON.stringify(data.items)}`);
  }
}

/** Creates a session, moves the server's clock to its start and marks `userId` present. */
export async function createAttendedSession(
  gym: TestGym,
  userId: string,
  options: SessionOptions,
): Promise<api.Session> {
  const session = await createSession(gym, options);
  await setServerTime(gym.admin.server, session.starts_at);
  await markAttendance(gym, session.id, userId);
  return session;
}

/** Returns the status that the server has for each marked member, by name. */
export async function getMarkedStatuses(
  gym: TestGym,
  sessionId: string,
): Promise<Record<string, api.AttendanceStatus>> {
  const { data } = await api.getRoster({ client: gym.admin.client, path: { id: sessionId } });
  return Object.fromEntries(
    data.items.flatMap(({ display_name, status }) => (status ? [[display_name, status]] : [])),
  );
}
