import * as api from '../../../mobile/src/api/generated';
import type { TestServer } from '../devServer';
import { getServerTime } from './clock';
import { createUser, type TestUser } from './users';

export interface TestGym extends api.Gym {
  admin: TestUser;
}

interface GymOptions extends api.UpdateGymRequest {
  admin?: TestUser;
}

/** Returns the fixed-offset time zone in which `time` is between 12:00 and 12:59. */
function getNoonTimezone(time: Date): string {
  // The sign in an Etc/GMT name is the opposite of the zone's offset.
  const hoursBehindUtc = time.getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/**
 * Creates a gym and its admin. Without a `timezone` it is just after noon at the gym, so that
 * "today at 18:00" is in the future at whatever hour the test runs.
 */
export async function createGym(server: TestServer, options: GymOptions = {}): Promise<TestGym> {
  const { admin: existingAdmin, is_listed, ...fields } = options;
  const admin = existingAdmin ?? (await createUser(server, { display_name: 'Maria Santos' }));
  const { client } = admin;
  const { data: gym } = await api.createGym({
    client,
    body: {
      name: 'Harbour Grappling',
      address: 'Uferweg 4',
      city: 'Berlin',
      country_code: 'DE',
      lat: 52.52,
      lng: 13.405,
      timezone: getNoonTimezone(await getServerTime(server)),
      disciplines: ['Muay Thai', 'Brazilian Jiu-Jitsu', 'Boxing'],
      ...fields,
    },
  });
  if (is_listed) await api.updateGym({ client, path: { id: gym.id }, body: { is_listed } });
  return { ...gym, is_listed: is_listed ?? false, admin };
}

export interface GymTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
  /** 1 is Monday. */
  weekday: number;
}

/** Returns the wall-clock time at `gym`, `days` and `minutes` after the server's current time. */
export async function getGymTime(gym: TestGym, { days = 0, minutes = 0 } = {}): Promise<GymTime> {
  const wallClock = await getServerTime(gym.admin.server);
  wallClock.setUTCDate(wallClock.getUTCDate() + days);
  wallClock.setUTCMinutes(wallClock.getUTCMinutes() + gym.utc_offset_min + minutes);
  return {
    date: wallClock.toISOString().slice(0, 10),
    time: wallClock.toISOString().slice(11, 16),
    weekday: wallClock.getUTCDay() || 7,
  };
}
