import type { Coordinates } from './distance';
import { normalizeSearchText } from './searchText';

export const MIN_CITY_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 30;

export interface City extends Coordinates {
  name: string;
  countryCode: string;
  /** A state abbreviation such as "IL", or empty. */
  regionCode: string;
  timezone: string;
}

/** The bundled city list. Rows are strings because they compile to far less bytecode than objects. */
export interface CityTable {
  /** "countryCode|regionCode|timezone" */
  areas: string[];
  /** "name;normalized alias;…|lat|lng|index in areas", by descending population. */
  rows: string[];
}

/** Returns a search over table that ranks exact names first and larger cities before smaller ones. */
export function createCitySearch(table: CityTable): (query: string) => City[] {
  const entries = table.rows.map((row) => ({
    row,
    names: `;${row.slice(0, row.indexOf('|')).toLowerCase()};`,
  }));

  return (query) => {
    // A country or state after a comma, as in "Munich, Germany", is not part of the name.
    const name = normalizeSearchText(query.split(',')[0] ?? '');
    if (name.length < MIN_CITY_QUERY_LENGTH) return [];

    const namePrefix = `;${name}`;
    const wordPrefix = ` ${name}`;
    return entries
      .filter(({ names }) => names.includes(namePrefix) || names.includes(wordPrefix))
      .map(({ row, names }) => ({ row, rank: getMatchRank(normalizeSearchText(names), name) }))
      .sort((first, second) => first.rank - second.rank)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ row }) => parseCityRow(row, table));
  };
}

/** Lower is better. An exact alias ranks with the prefixes, since many aliases are obscure. */
function getMatchRank(names: string, name: string): number {
  if (names.startsWith(`;${name};`)) return 0;
  return names.startsWith(`;${name}`) || names.includes(`;${name};`) ? 1 : 2;
}

function parseCityRow(row: string, { areas }: CityTable): City {
  const [names = '', lat, lng, areaIndex] = row.split('|');
  const [name = ''] = names.split(';');
  return { name, lat: Number(lat), lng: Number(lng), ...parseArea(areas[Number(areaIndex)] ?? '') };
}

export function parseArea(area: string): Pick<City, 'countryCode' | 'regionCode' | 'timezone'> {
  const [countryCode = '', regionCode = '', timezone = ''] = area.split('|');
  return { countryCode, regionCode, timezone };
}
