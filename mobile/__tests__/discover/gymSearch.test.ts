import type { DirectoryGym } from '../../src/api/generated';
import type { Coordinates } from '../../src/utils/distance';
import { indexGyms, listDisciplines, searchGyms, type GymFilter } from '../../src/utils/gymSearch';

const BERLIN = { lat: 52.52, lng: 13.405 };

function buildGym(
  name: string,
  city: string,
  coordinates: Coordinates,
  disciplines: string[],
): DirectoryGym {
  return { id: name, name, city, country_code: 'DE', ...coordinates, disciplines };
}

const GYMS = [
  buildGym('Riverside', 'Potsdam', { lat: 52.4, lng: 13.07 }, ['Boxing', 'Judo']),
  buildGym('Föhn Kickboxen', 'München', { lat: 48.16, lng: 11.59 }, ['Kickboxing']),
  buildGym('Tatami West', 'Berlin', { lat: 52.53, lng: 13.2 }, ['judo']),
];

function searchNames(filter: Partial<GymFilter>, origin?: Coordinates) {
  const matches = searchGyms(indexGyms(GYMS), { query: '', discipline: null, ...filter }, origin);
  return matches.map(({ gym }) => gym.name);
}

test('sorts all gyms by name without an origin', () => {
  expect(searchNames({})).toEqual(['Föhn Kickboxen', 'Riverside', 'Tatami West']);
});

test('lists the gyms within 200 km by distance', () => {
  expect(searchNames({}, BERLIN)).toEqual(['Tatami West', 'Riverside']);
});

test('includes a gym beyond 200 km when searched by name', () => {
  expect(searchNames({ query: 'Föhn' }, BERLIN)).toEqual(['Föhn Kickboxen']);
});

test('treats a blank query as no query', () => {
  expect(searchNames({ query: '  ' }, BERLIN)).toEqual(searchNames({}, BERLIN));
});

test.each(['FOHN', ' kickboxen  föhn ', 'munchen'])('matches the query "%s"', (query) => {
  expect(searchNames({ query })).toEqual(['Föhn Kickboxen']);
});

test('filters by discipline regardless of case', () => {
  expect(searchNames({ discipline: 'Judo' })).toEqual(['Riverside', 'Tatami West']);
});

test('lists each discipline once, most common first', () => {
  expect(listDisciplines(GYMS)).toEqual(['Judo', 'Boxing', 'Kickboxing']);
});
