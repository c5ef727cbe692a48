import * as api from '../../../mobile/src/api/generated';
import { getGymTime, type TestGym } from './gyms';

/** Creates a closure, by default for today only. */
export async function createGymClosure(
  gym: TestGym,
  fields: Partial<api.CreateGymClosureRequest> = {},
): Promise<api.GymClosure> {
  const { date } = await getGymTime(gym);
  const { data } = await api.createGymClosure({
    client: gym.admin.client,
    path: { id: gym.id },
    body: { first_date: date, last_date: date, reason: 'Public holiday', ...fields },
  });
  return data;
}
