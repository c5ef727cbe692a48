import { matchesSearchQuery } from '../../src/utils/searchText';

test.each([
  ['São Paulo', ' SAO  paulo '],
  ['Großmann', 'grossmann'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Sean O’Malley', "o'malley"],
  ['Brazilian Jiu-Jitsu', 'jiu jitsu'],
  ['Nina Berg', 'berg, nina'],
])('"%s" matches the query "%s"', (text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(true);
});

test('text that lacks one word of the query does not match', () => {
  expect(matchesSearchQuery('Nina Berg', 'nina costa')).toBe(false);
});
