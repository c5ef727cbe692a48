import { listCountryTimezones, searchCities } from '../../src/data/cities';

test.each(['Munich', 'München', 'muenchen', '  MUNCHEN ', 'Munique', 'Munich, Germany'])(
  'finds Munich first for "%s"',
  (query) => {
    expect(searchCities(query)[0]).toMatchObject({ name: 'Munich', countryCode: 'DE' });
  },
);

test.each([
  ['sao paulo', 'São Paulo'],
  ['Lodz', 'Łódź'],
  ['Giessen', 'Gießen'],
  ['st louis', 'St. Louis'],
  ['aix en provence', 'Aix-en-Provence'],
  ['new york', 'New York City'],
  ['münch', 'Munich'],
  ['lissa', 'Lisbon'],
])('finds "%s" as %s', (query, expectedName) => {
  expect(searchCities(query)[0]?.name).toBe(expectedName);
});

test('returns the coordinates and time zone of a city', () => {
  expect(searchCities('Auckland')[0]).toMatchObject({
    lat: -36.85,
    lng: 174.76,
    timezone: 'Pacific/Auckland',
  });
});

test('ranks the largest city first for a partial name', () => {
  expect(searchCities('berl')[0]?.name).toBe('Berlin');
});

test("ranks a city's local name before a smaller city that starts with it", () => {
  expect(searchCities('wien').map(({ name }) => name)).toEqual(['Vienna', 'Wiener Neustadt']);
});

test.each(['porto', 'paris', 'berl'])('lists no obscure alias for "%s"', (query) => {
  const aliasMatches = searchCities(query).filter(
    ({ name }) => !name.toLowerCase().includes(query),
  );

  expect(aliasMatches).toEqual([]);
});

test('tells cities of the same name apart by region', () => {
  const regionCodes = searchCities('Springfield').map((city) => city.regionCode);

  expect(regionCodes).toEqual(expect.arrayContaining(['IL', 'MA', 'MO']));
});

test('returns no city for an unknown name', () => {
  expect(searchCities('Qwxyz')).toEqual([]);
});

test('lists the time zones of a country', () => {
  expect(listCountryTimezones('PT')).toEqual([
    'Atlantic/Azores',
    'Atlantic/Madeira',
    'Europe/Lisbon',
  ]);
});
