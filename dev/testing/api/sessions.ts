import * as api from '../../../mobile/src/api/generated';
import { getGymTime, type TestGym } from './gyms';
import type { TestUser } from './users';

export const DEFAULT_CLASS_FIELDS = {
  discipline: 'Muay Thai',
  start_time: '18:00',
  duration_min: 60,
  capacity: 10,
};

export interface SessionOptions extends Partial<api.CreateSessionRequest> {
  /** Sets start_date and start_time relative to the server's clock. */
  startsInMinutes?: number;
}

/** Creates a session, by default Muay Thai today at 18:00 with the admin as its instructor. */
export async function createSession(
  gym: TestGym,
  { startsInMinutes, ...fields }: SessionOptions = {},
): Promise<api.Session> {
  const { date, time } = await getGymTime(gym, { minutes: startsInMinutes });
  const { data } = await api.createSession({
    client: gym.admin.client,
    path: { id: gym.id },
    body: {
      ...DEFAULT_CLASS_FIELDS,
      start_date: date,
      start_time: startsInMinutes === undefined ? DEFAULT_CLASS_FIELDS.start_time : time,
      instructor_id: gym.admin.id,
      ...fields,
    },
  });
  return data;
}

export async function getSession(user: TestUser, sessionId: string): Promise<api.Session> {
  const { data } = await api.getSession({ client: user.client, path: { id: sessionId } });
  return data;
}

/** Returns the sessions of `gym` from today through the next 5 weeks, as `user` sees them. */
export async function listSessions(gym: TestGym, user = gym.admin): Promise<api.Session[]> {
  const [today, lastDay] = await Promise.all([getGymTime(gym), getGymTime(gym, { days: 35 })]);
  const { data } = await api.getSchedule({
    client: user.client,
    path: { id: gym.id },
    query: { from_date: today.date, to_date: lastDay.date },
  });
  return data.items;
}

export async function cancelSession(gym: TestGym, sessionId: string, reason = ''): Promise<void> {
  await api.cancelSession({ client: gym.admin.client, path: { id: sessionId }, body: { reason } });
}
