import type { GymClosure, Schedule, Session } from '../api/generated';
import { getLocalDate, type LocalDate, type Timestamp } from './dates';

export function filterSessionsByDate(sessions: Session[], date: LocalDate): Session[] {
  return sessions.filter((session) => getLocalDate(session.starts_at) === date);
}

/** A null `discipline` matches every session. */
export function filterSessionsByDiscipline(
  sessions: Session[],
  discipline: string | null,
): Session[] {
  return sessions.filter((session) => discipline === null || session.discipline === discipline);
}

/**
 * Returns the start of the first session after `date` that is not cancelled. With a `discipline`,
 * only the sessions in `schedule` are searched.
 */
export function findNextStartTime(
  schedule: Schedule,
  date: LocalDate,
  discipline: string | null,
): Timestamp | undefined {
  const nextSession = filterSessionsByDiscipline(schedule.items, discipline).find(
    (session) => session.state !== 'cancelled' && getLocalDate(session.starts_at) > date,
  );
  if (nextSession) return nextSession.starts_at;
  return discipline === null ? schedule.next_session_starts_at : undefined;
}

export function isDateInClosure(date: LocalDate, { first_date, last_date }: GymClosure): boolean {
  return first_date <= date && date <= last_date;
}

export function findClosure(schedule: Schedule, date: LocalDate): GymClosure | undefined {
  return schedule.closures.find((closure) => isDateInClosure(date, closure));
}
