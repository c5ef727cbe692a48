import { randomUUID } from 'node:crypto';

import type { DirectoryGym } from '../../mobile/src/api/generated';
import { BUILT_IN_DISCIPLINES } from '../../mobile/src/utils/disciplines';

const NAME_PREFIXES = [
  'Northside',
  'Föhn',
  'São Jorge',
  'Harbour',
  'Eight Limbs',
  'Old Town',
  'Ipê',
];

/** Returns gymCount gyms with names of a realistic length, scattered over Europe. */
export function createDirectoryGyms(gymCount: number): DirectoryGym[] {
  return Array.from({ length: gymCount }, (_, index) => ({
    id: randomUUID(),
    name: `${NAME_PREFIXES[index % NAME_PREFIXES.length]} Fight Club ${index}`,
    city: 'Frankfurt am Main',
    country_code: 'DE',
    lat: (360_000 + ((index * 7_919) % 240_000)) / 10_000,
    lng: (-90_000 + ((index * 104_729) % 380_000)) / 10_000,
    disciplines: BUILT_IN_DISCIPLINES.slice(index % 4, (index % 4) + 3),
  }));
}
