import { extractInviteCode, formatInviteCode } from '../../src/utils/inviteCodes';

test.each([
  'K7PM42QX',
  ' k7pm-42qx\n',
  'K7PM – 42QX',
  'Ｋ７ＰＭ４２ＱＸ',
  'matspot://join/K7PM42QX',
  'https://api.example/join/k7pm-42qx?source=chat',
  'Join us with this link: https://api.example/join/K7PM42QX. See you!',
])('extracts the code from %j', (text) => {
  expect(extractInviteCode(text)).toBe('K7PM42QX');
});

test.each([
  ['K7PM42QX', 'K7PM-42QX'],
  ['K7PM42', 'K7P-M42'],
])('formats %s as %s', (code, expectedText) => {
  expect(formatInviteCode(code)).toBe(expectedText);
});
