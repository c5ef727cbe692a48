import { createCitySearch, parseArea, type City, type CityTable } from '../utils/citySearch';

let searchCityTable: ((query: string) => City[]) | undefined;

function loadCityTable(): CityTable {
  // An import would evaluate 1.5 MB at startup.
  return require('./cities.json') as CityTable;
}

/** Searches the bundled city list, which loads on the first call. */
export function searchCities(query: string): City[] {
  searchCityTable ??= createCitySearch(loadCityTable());
  return searchCityTable(query);
}

/** Returns the IANA time zones of the cities in countryCode, sorted by name. */
export function listCountryTimezones(countryCode: string): string[] {
  const areas = loadCityTable().areas.map(parseArea);
  const timezones = areas
    .filter((area) => area.countryCode === countryCode)
    .map((area) => area.timezone);
  return [...new Set(timezones)].sort();
}
