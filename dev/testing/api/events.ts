import * as api from '../../../mobile/src/api/generated';
import { getGymTime, type TestGym } from './gyms';
import type { TestUser } from './users';

/** Creates an event, by default a members-only seminar tomorrow from 14:00 to 16:00. */
export async function createEvent(
  gym: TestGym,
  fields: Partial<api.CreateEventRequest> = {},
): Promise<api.Event> {
  const { date } = await getGymTime(gym, { days: 1 });
  const { data } = await api.createEvent({
    client: gym.admin.client,
    path: { id: gym.id },
    body: {
      type: 'seminar',
      title: 'Clinch and elbows',
      start_date: date,
      start_time: '14:00',
      end_date: fields.start_date ?? date,
      end_time: '16:00',
      is_open: false,
      ...fields,
    },
  });
  return data;
}

export async function getEvent(user: TestUser, eventId: string): Promise<api.Event> {
  const { data } = await api.getEvent({ client: user.client, path: { id: eventId } });
  return data;
}

export async function signUpForEvent(user: TestUser, eventId: string): Promise<void> {
  await api.signUpForEvent({ client: user.client, path: { id: eventId } });
}

export async function cancelEvent(gym: TestGym, eventId: string): Promise<void> {
  await api.cancelEvent({ client: gym.admin.client, path: { id: eventId } });
}
