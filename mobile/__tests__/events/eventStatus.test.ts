import type { Event } from '../../src/api/generated';
import {
  getEventStatus,
  isEventEditable,
  isMultiDay,
  isOpenForSignup,
} from '../../src/utils/events';

const event = {
  starts_at: '2027-01-17T00:30:00+01:00',
  ends_at: '2027-01-17T13:00:00+01:00',
  state: 'scheduled',
  signup_count: 2,
  is_signed_up: false,
} as Event;
const beforeStart = new Date('2027-01-17T00:29:59+01:00');
const atStart = new Date(event.starts_at);
const atEnd = new Date(event.ends_at);

test.each([
  [undefined, {}, beforeStart],
  ['full', { capacity: 2 }, beforeStart],
  ['signedUp', { capacity: 2, is_signed_up: true }, beforeStart],
  ['inProgress', { capacity: 2 }, atStart],
  ['ended', { is_signed_up: true }, atEnd],
  ['cancelled', { state: 'cancelled', is_signed_up: true }, atEnd],
] as const)('the status is %s for %j', (expectedStatus, fields, currentTime) => {
  expect(getEventStatus({ ...event, ...fields }, currentTime)).toBe(expectedStatus);
});

test('signup closes at the start', () => {
  expect(isOpenForSignup(event, beforeStart)).toBe(true);
  expect(isOpenForSignup(event, atStart)).toBe(false);
});

test('editing closes at the end', () => {
  expect(isEventEditable(event, atStart)).toBe(true);
  expect(isEventEditable(event, atEnd)).toBe(false);
});

test("days are counted in the gym's time zone", () => {
  expect(isMultiDay(event)).toBe(false);
  expect(isMultiDay({ ...event, ends_at: '2027-01-18T00:15:00+01:00' })).toBe(true);
});
