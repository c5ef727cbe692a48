import { getInitials } from '../../src/utils/initials';

test.each([
  ['Alex Kim', 'AK'],
  ['  élodie   van der Berg ', 'ÉV'],
  ['Cher', 'C'],
  ['🥋 10th "Planet"', '1P'],
  ['', ''],
])('getInitials(%p) is %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
