import type { BookingState, Session } from '../../src/api/generated';
import {
  findOverlappingBookings,
  getBookingAction,
  getSessionStatus,
  isActionApplied,
} from '../../src/utils/sessions';

const BEFORE_START = new Date('2027-01-12T17:59:59+01:00');
const START = new Date('2027-01-12T18:00:00+01:00');
const END = new Date('2027-01-12T19:00:00+01:00');

function buildSession(bookingState?: BookingState, fields: Partial<Session> = {}): Session {
  return {
    id: 'session',
    gym_id: 'gym',
    gym_name: 'Harbour Grappling',
    gym_address: 'Uferweg 4',
    gym_city: 'Berlin',
    discipline: 'Muay Thai',
    title: '',
    room: '',
    starts_at: '2027-01-12T18:00:00+01:00',
    ends_at: '2027-01-12T19:00:00+01:00',
    capacity: 2,
    booked_count: 1,
    waitlist_count: 0,
    state: 'scheduled',
    cancel_reason: '',
    my_booking: bookingState && { id: 'booking', state: bookingState },
    ...fields,
  };
}

describe('getBookingAction', () => {
  test('offers cancel until the last second before the start', () => {
    expect(getBookingAction(buildSession('booked'), BEFORE_START)).toBe('cancel');
  });

  test('offers nothing from the start on', () => {
    expect(getBookingAction(buildSession('booked'), START)).toBeUndefined();
  });

  test('offers nothing for a cancelled session', () => {
    const session = buildSession(undefined, { state: 'cancelled' });

    expect(getBookingAction(session, BEFORE_START)).toBeUndefined();
  });
});

test.each([
  { bookingState: undefined, time: BEFORE_START, expected: undefined },
  { bookingState: undefined, time: START, expected: 'inProgress' },
  { bookingState: undefined, time: END, expected: 'ended' },
  { bookingState: 'booked', time: END, expected: 'booked' },
  { bookingState: 'waitlisted', time: BEFORE_START, expected: 'waitlisted' },
  { bookingState: 'waitlisted', time: START, expected: 'notPromoted' },
  { bookingState: 'promoted_gone', time: END, expected: 'notPromoted' },
] as const)(
  'getSessionStatus is $expected for booking state $bookingState at $time',
  ({ bookingState, time, expected }) => {
    expect(getSessionStatus(buildSession(bookingState), time)).toBe(expected);
  },
);

test.each([
  { action: 'book', bookingState: 'booked', expected: true },
  { action: 'book', bookingState: 'waitlisted', expected: false },
  { action: 'joinWaitlist', bookingState: 'booked', expected: true },
  { action: 'leaveWaitlist', bookingState: 'booked', expected: false },
  { action: 'cancel', bookingState: undefined, expected: true },
] as const)(
  'isActionApplied is $expected for $action and booking state $bookingState',
  ({ action, bookingState, expected }) => {
    expect(isActionApplied(buildSession(bookingState), action)).toBe(expected);
  },
);

describe('findOverlappingBookings', () => {
  test('compares instants across gyms in different time zones', () => {
    const lisbonSession = buildSession('booked', {
      id: 'other',
      starts_at: '2027-01-12T16:30:00Z',
      ends_at: '2027-01-12T17:30:00Z',
    });

    expect(findOverlappingBookings(buildSession(), [lisbonSession])).toEqual([lisbonSession]);
  });

  test('ignores a session that starts when this one ends', () => {
    const nextSession = buildSession('booked', {
      id: 'other',
      starts_at: '2027-01-12T19:00:00+01:00',
      ends_at: '2027-01-12T20:00:00+01:00',
    });

    expect(findOverlappingBookings(buildSession(), [nextSession])).toEqual([]);
  });

  test('ignores the session itself', () => {
    const session = buildSession('booked');

    expect(findOverlappingBookings(session, [session])).toEqual([]);
  });
});
