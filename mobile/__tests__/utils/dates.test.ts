import {
  addDaysToDate,
  getDateAtOffset,
  getUtcOffsetMinutes,
  getWeekStartDate,
} from '../../src/utils/dates';

test.each([
  ['2027-01-12T18:00:00Z', 0],
  ['2027-01-12T18:00:00+05:45', 345],
  ['2027-01-12T18:00:00.5-03:30', -210],
])('getUtcOffsetMinutes reads %s as %i', (timestamp, expected) => {
  expect(getUtcOffsetMinutes(timestamp)).toBe(expected);
});

test('getDateAtOffset returns the next date in a zone that is past midnight', () => {
  expect(getDateAtOffset(new Date('2026-12-31T23:30:00Z'), 60)).toBe('2027-01-01');
});

test('addDaysToDate counts calendar days across DST changes', () => {
  expect(addDaysToDate('2027-03-01', 42)).toBe('2027-04-12');
});

test.each([
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('getWeekStartDate maps %s to Monday %s', (date, expected) => {
  expect(getWeekStartDate(date)).toBe(expected);
});
