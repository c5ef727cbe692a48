import { normalizeSearchText } from './searchText';

/** The stored English names of the disciplines that the app translates. */
export const BUILT_IN_DISCIPLINES = [
  'Brazilian Jiu-Jitsu',
  'MMA',
  'Muay Thai',
  'Boxing',
  'Kickboxing',
  'Grappling',
];

/** Reports whether two names differ only in case, accents, spaces and hyphens. */
export function isSameDisciplineName(first: string, second: string): boolean {
  const getKey = (name: string) => normalizeSearchText(name).replaceAll(' ', '');
  return getKey(first) === getKey(second);
}
