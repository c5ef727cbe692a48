import type { Session } from '../api/generated';
import { MINUTE_MS } from './dates';

export type BookingAction = 'book' | 'cancel' | 'joinWaitlist' | 'leaveWaitlist';

export type SessionStatus =
  'cancelled' | 'booked' | 'waitlisted' | 'notPromoted' | 'inProgress' | 'ended';

export function hasStarted(session: Pick<Session, 'starts_at'>, currentTime: Date): boolean {
  return Date.parse(session.starts_at) <= currentTime.getTime();
}

export function hasEnded(session: Pick<Session, 'ends_at'>, currentTime: Date): boolean {
  return Date.parse(session.ends_at) <= currentTime.getTime();
}

/** Reports whether the bookings and the waitlist of `session` can still change. */
export function isOpenForBooking(session: Session, currentTime: Date): boolean {
  return session.state === 'scheduled' && !hasStarted(session, currentTime);
}

export function getAvailableCount(session: Session): number {
  return session.capacity - session.booked_count;
}

export function getDurationMinutes(session: Session): number {
  return (Date.parse(session.ends_at) - Date.parse(session.starts_at)) / MINUTE_MS;
}

/** Returns the one action that a member can take on `session`, if any. */
export function getBookingAction(session: Session, currentTime: Date): BookingAction | undefined {
  if (!isOpenForBooking(session, currentTime)) return undefined;
  if (session.my_booking?.state === 'booked') return 'cancel';
  if (session.my_booking?.state === 'waitlisted') return 'leaveWaitlist';
  return getAvailableCount(session) > 0 ? 'book' : 'joinWaitlist';
}

/** Reports whether `session` shows the result of `action`. */
export function isActionApplied(session: Session, action: BookingAction): boolean {
  const state = session.my_booking?.state;
  switch (action) {
    case 'book':
      return state === 'booked';
    case 'joinWaitlist':
      return state === 'waitlisted' || state === 'booked';
    case 'cancel':
    case 'leaveWaitlist':
      return state === undefined;
  }
}

/** Uses `currentTime`, so the result is correct before the server's job updates the states. */
export function getSessionStatus(session: Session, currentTime: Date): SessionStatus | undefined {
  const bookingState = session.my_booking?.state;
  if (session.state === 'cancelled') return 'cancelled';
  if (bookingState === 'booked') return 'booked';
  if (bookingState === 'promoted_gone') return 'notPromoted';
  if (bookingState === 'waitlisted') {
    return hasStarted(session, currentTime) ? 'notPromoted' : 'waitlisted';
  }
  if (hasEnded(session, currentTime)) return 'ended';
  return hasStarted(session, currentTime) ? 'inProgress' : undefined;
}

/** Returns the booked sessions among `candidates` that overlap `session` in time. */
export function findOverlappingBookings(session: Session, candidates: Session[]): Session[] {
  return candidates.filter(
    (candidate) =>
      candidate.id !== session.id &&
      candidate.my_booking?.state === 'booked' &&
      Date.parse(candidate.starts_at) < Date.parse(session.ends_at) &&
      Date.parse(session.starts_at) < Date.parse(candidate.ends_at),
  );
}
