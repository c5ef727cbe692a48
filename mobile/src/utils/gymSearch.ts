import type { DirectoryGym } from '../api/generated';
import { calculateDistanceKm, NEARBY_RADIUS_KM, type Coordinates } from './distance';
import { normalizeSearchText } from './searchText';

export interface IndexedGym {
  gym: DirectoryGym;
  /** The normalized name and city. */
  searchText: string;
}

export interface GymFilter {
  query: string;
  /** Null matches every discipline. */
  discipline: string | null;
}

export interface GymMatch {
  gym: DirectoryGym;
  distanceKm?: number;
}

/** Normalizes and sorts the names once, so that each later search is a single pass. */
export function indexGyms(gyms: readonly DirectoryGym[]): IndexedGym[] {
  return gyms
    .map((gym) => ({ gym, searchText: normalizeSearchText(`${gym.name} ${gym.city}`) }))
    .sort(
      (first, second) =>
        Number(first.searchText > second.searchText) - Number(first.searchText < second.searchText),
    );
}

/** Returns the gyms that match every word of query and offer discipline, sorted by name. */
export function filterGyms(
  index: readonly IndexedGym[],
  { query, discipline }: GymFilter,
): DirectoryGym[] {
  const words = normalizeSearchText(query).split(' ');
  const lowercaseDiscipline = discipline?.toLowerCase();
  return index
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ gym }) => gym)
    .filter(
      (gym) =>
        !discipline || gym.disciplines.some((name) => name.toLowerCase() === lowercaseDiscipline),
    );
}

/**
 * Returns the matching gyms by distance from origin, or by name without one. Gyms beyond
 * NEARBY_RADIUS_KM are included only when filter has a query.
 */
export function searchGyms(
  index: readonly IndexedGym[],
  filter: GymFilter,
  origin: Coordinates | undefined,
): GymMatch[] {
  const gyms = filterGyms(index, filter);
  if (!origin) return gyms.map((gym) => ({ gym }));

  const maxDistanceKm = normalizeSearchText(filter.query) === '' ? NEARBY_RADIUS_KM : Infinity;
  return gyms
    .map((gym) => ({ gym, distanceKm: calculateDistanceKm(origin, gym) }))
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Returns the disciplines of gyms, most common first. Names that differ only in case count as one. */
export function listDisciplines(gyms: readonly DirectoryGym[]): string[] {
  const disciplines = new Map<string, { name: string; gymCount: number }>();
  for (const name of gyms.flatMap((gym) => gym.disciplines)) {
    const discipline = disciplines.get(name.toLowerCase()) ?? { name, gymCount: 0 };
    discipline.gymCount += 1;
    disciplines.set(name.toLowerCase(), discipline);
  }
  return [...disciplines.values()]
    .sort((first, second) => second.gymCount - first.gymCount)
    .map(({ name }) => name);
}
