import type { Roster, Session } from '../api/generated';
import { HOUR_MS, MINUTE_MS } from './dates';

const MARKING_LEAD_TIME_MS = 30 * MINUTE_MS;
const MARKING_GRACE_PERIOD_MS = 24 * HOUR_MS;
const PREFETCH_LEAD_TIME_MS = 24 * HOUR_MS;
/** How long after its end a session takes precedence over the next one on Home. */
const FEATURED_AFTER_END_MS = 2 * HOUR_MS;

export const SESSION_PHASES = ['now', 'recent', 'upcoming'] as const;

/** `now` lasts from the opening of marking to the end; `recent` until marking closes. */
type SessionPhase = (typeof SESSION_PHASES)[number];
export type MarkingState = 'open' | 'notOpenYet' | 'closed' | 'cancelled';

type SessionTimes = Pick<Session, 'starts_at' | 'ends_at' | 'state'>;

/** Returns undefined once marking has closed, and for a cancelled session that is not upcoming. */
export function getSessionPhase(
  session: SessionTimes,
  currentTime: Date,
): SessionPhase | undefined {
  const untilStartMs = Date.parse(session.starts_at) - currentTime.getTime();
  const sinceEndMs = currentTime.getTime() - Date.parse(session.ends_at);
  if (untilStartMs > MARKING_LEAD_TIME_MS) return 'upcoming';
  if (session.state === 'cancelled' || sinceEndMs > MARKING_GRACE_PERIOD_MS) return undefined;
  return sinceEndMs < 0 ? 'now' : 'recent';
}

/** Returns the session that the Teaching card opens. sessions are ordered by starts_at. */
export function findFeaturedSession<Item extends SessionTimes>(
  sessions: Item[],
  currentTime: Date,
): Item | undefined {
  const listSessions = (phase: SessionPhase) =>
    sessions.filter(
      (session) => session.state !== 'cancelled' && getSessionPhase(session, currentTime) === phase,
    );
  const lastSession = listSessions('recent').at(-1);
  const hasJustEnded =
    lastSession !== undefined &&
    currentTime.getTime() - Date.parse(lastSession.ends_at) < FEATURED_AFTER_END_MS;
  const nextSession = hasJustEnded ? undefined : listSessions('upcoming')[0];
  return listSessions('now')[0] ?? nextSession ?? lastSession;
}

/** Reports whether session can be marked now or starts within PREFETCH_LEAD_TIME_MS. */
export function shouldPrefetchRoster(session: SessionTimes, currentTime: Date): boolean {
  return (
    session.state !== 'cancelled' &&
    getSessionPhase(session, currentTime) !== undefined &&
    Date.parse(session.starts_at) - currentTime.getTime() <= PREFETCH_LEAD_TIME_MS
  );
}

export function getMarkingState(roster: Omit<Roster, 'items'>, currentTime: Date): MarkingState {
  if (roster.session.state === 'cancelled') return 'cancelled';
  if (currentTime.getTime() < Date.parse(roster.marking_opens_at)) return 'notOpenYet';
  return currentTime.getTime() < Date.parse(roster.marking_closes_at) ? 'open' : 'closed';
}
