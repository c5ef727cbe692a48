import { getShortName } from '../../src/utils/familyNames';

test('uses the full name when two family members share a first name', () => {
  expect(getShortName('João Silva Jr.', ['João Silva', 'João Silva Jr.'])).toBe('João Silva Jr.');
});
