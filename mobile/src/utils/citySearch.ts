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

interface CityEntry {
  row: string;
  /** The position in CityTable.rows, which is lower for a larger city. */
  index: number;
  /** ";lowercase name;normalized alias;…;" */
  names: string;
}

/** Returns a search over table. See rankMatches for the order of its results. */
export function createCitySearch(table: CityTable): (query: string) => City[] {
  const entries = table.rows.map((row, index) => ({
    row,
    index,
    names: `;${row.slice(0, row.indexOf('|')).toLowerCase()};`,
  }));

  return (query) => {
    // A country or state after a comma, as in "Munich, Germany", is not part of the name.
    const text = normalizeSearchText(query.split(',')[0] ?? '');
    if (text.length < MIN_CITY_QUERY_LENGTH) return [];

    const namePrefix = `;${text}`;
    const wordPrefix = ` ${text}`;
    const candidates = entries.filter(
      ({ names }) => names.includes(namePrefix) || names.includes(wordPrefix),
    );
    return rankMatches(candidates, text)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ row }) => parseCityRow(row, table));
  };
}

/**
 * Returns the cities whose own name equals text, then those whose name starts with it, the alias
 * matches, and the names with a later word that starts with it. Each group has larger cities first.
 */
function rankMatches(candidates: CityEntry[], text: string): CityEntry[] {
  const cities = candidates.map((entry) => ({
    ...entry,
    name: normalizeSearchText(entry.names.slice(1, entry.names.indexOf(';', 1))),
  }));
  const exactMatches = cities.filter(({ name }) => name === text);
  const prefixMatches = cities.filter(({ name }) => name.startsWith(text));
  const wordMatches = cities.filter(({ name }) => name.includes(` ${text}`));

  // Many aliases are obscure, such as "Porto" for Nehe. An alias does not count when a larger city
  // is a good match, and an incomplete one does not count when a city's own name equals text.
  const wholeAlias = `;${text};`;
  const largestMatch = cities.find(
    ({ name, names }) => name.startsWith(text) || names.includes(wholeAlias),
  );
  const aliasPattern = exactMatches.length > 0 ? wholeAlias : `;${text}`;
  const aliasMatches = cities.filter(
    ({ index, names }) =>
      index <= (largestMatch?.index ?? Infinity) && names.includes(aliasPattern),
  );

  // "Wien" lists Vienna before Wiener Neustadt.
  if (largestMatch && prefixMatches.length > 0) prefixMatches.unshift(largestMatch);

  return [...new Set([...exactMatches, ...prefixMatches, ...aliasMatches, ...wordMatches])];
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
