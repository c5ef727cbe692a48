import type { Event, EventType } from '../api/generated';
import { getLocalDate } from './dates';
import { calculateDistanceKm, NEARBY_RADIUS_KM, type Coordinates } from './distance';
import { hasEnded, hasStarted } from './sessions';

export type EventStatus = 'cancelled' | 'ended' | 'signedUp' | 'inProgress' | 'full';

export type EventTypeFilter = EventType | 'all';
export type EventFilter = EventTypeFilter | 'signedUp';

/** Returns undefined for an event without a capacity. */
export function getEventAvailableCount({ capacity, signup_count }: Event): number | undefined {
  return capacity === undefined ? undefined : capacity - signup_count;
}

/** Returns undefined for an event that the user can sign up for. */
export function getEventStatus(event: Event, currentTime: Date): EventStatus | undefined {
  if (event.state === 'cancelled') return 'cancelled';
  if (hasEnded(event, currentTime)) return 'ended';
  if (event.is_signed_up) return 'signedUp';
  if (hasStarted(event, currentTime)) return 'inProgress';
  return getEventAvailableCount(event) === 0 ? 'full' : undefined;
}

export function isOpenForSignup(event: Event, currentTime: Date): boolean {
  return event.state === 'scheduled' && !hasStarted(event, currentTime);
}

export function isEventEditable(event: Event, currentTime: Date): boolean {
  return event.state === 'scheduled' && !hasEnded(event, currentTime);
}

export function isMultiDay({ starts_at, ends_at }: Event): boolean {
  return getLocalDate(starts_at) !== getLocalDate(ends_at);
}

export function getEventDistanceKm(event: Event, origin: Coordinates): number {
  return calculateDistanceKm(origin, { lat: event.gym_lat, lng: event.gym_lng });
}

export function filterEventsByType(events: Event[], type: EventTypeFilter): Event[] {
  return type === 'all' ? events : events.filter((event) => event.type === type);
}

export function filterNearbyEvents(events: Event[], origin: Coordinates): Event[] {
  return events.filter((event) => getEventDistanceKm(event, origin) <= NEARBY_RADIUS_KM);
}
