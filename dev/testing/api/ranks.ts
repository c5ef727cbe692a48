import * as api from '../../../mobile/src/api/generated';
import { getGymTime, type TestGym } from './gyms';

const STEP = { max_stripe_count: 4, required_class_count: 40, required_day_count: 90 };

/** Creates a BJJ system of a white and a blue belt. Each step requires 40 classes and 90 days. */
export async function createRankSystem(gym: TestGym, name = 'Adults'): Promise<api.RankSystem> {
  const { data } = await api.createRankSystem({
    client: gym.admin.client,
    path: { id: gym.id },
    body: {
      discipline: 'Brazilian Jiu-Jitsu',
      name,
      counted_disciplines: [],
      ranks: [
        { ...STEP, name: 'White belt', color: 'white' },
        { ...STEP, name: 'Blue belt', color: 'blue' },
      ],
    },
  });
  return data;
}

/** Records that `userId` has held the first rank of `system` for 100 days. */
export async function setExistingRank(
  gym: TestGym,
  system: api.RankSystem,
  userId: string,
  fields: Partial<api.ExistingRankRequest> = {},
): Promise<void> {
  const [firstRank] = system.ranks;
  if (!firstRank) throw new Error(`rank system ${system.id} has no ranks`);
  await api.setExistingRank({
    client: gym.admin.client,
    path: { id: system.id },
    body: {
      user_id: userId,
      rank_id: firstRank.id,
      stripe_count: 0,
      awarded_on: (await getGymTime(gym, { days: -100 })).date,
      earlier_class_count: 0,
      ...fields,
    },
  });
}

export async function listRankSystems(gym: TestGym): Promise<api.RankSystemList> {
  return (await api.listRankSystems({ client: gym.admin.client, path: { id: gym.id } })).data;
}
