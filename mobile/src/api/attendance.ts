import {
  skipToken,
  type QueryClient,
  type UnusedSkipTokenOptions,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useCurrentUser } from '../store/accountStore';
import { getCurrentTime } from '../store/clockStore';
import type { MarkBatch, MemberName } from '../utils/attendanceQueue';
import { addDaysToDate, getDateAtOffset } from '../utils/dates';
import { applyMarks, type RosterMember } from '../utils/roster';
import {
  getRoster,
  getSchedule,
  listMembers,
  listTeachingSessions,
  type Gym,
  type Roster,
  type Schedule,
  type Session,
} from './generated';
import { getProfileHeaders } from './httpClient';
import { cursorPagination, fetchAllPages, flattenPages } from './pagination';
import { useLiveInfiniteQuery, useLiveQuery, type VisibilityOptions } from './realtime/liveQuery';

/** A session that started two days ago and ended after midnight can still be marked. */
const GYM_SESSION_PAST_DAYS = 2;
const GYM_SESSION_FUTURE_DAYS = 7;

export interface CachedRoster extends Omit<Roster, 'items'> {
  items: RosterMember[];
}

// These queries always act as the account holder, so their keys contain no profile id.
const attendanceKeys = {
  teachingSessions: ['attendance', 'teachingSessions'] as const,
  gymSessions: (gymId: string | undefined) => ['attendance', 'gymSessions', gymId] as const,
  roster: (sessionId: string) => ['attendance', 'roster', sessionId] as const,
  memberNames: (gymId: string) => ['attendance', 'memberNames', gymId] as const,
};

export function useTeachingSessions({
  enabled = true,
  isVisible = true,
} = {}): UseInfiniteQueryResult<Session[]> {
  const headers = getProfileHeaders(useCurrentUser().id);
  return useLiveInfiniteQuery(
    {
      queryKey: attendanceKeys.teachingSessions,
      queryFn: async ({ pageParam: cursor }) =>
        (await listTeachingSessions({ query: { cursor }, headers })).data,
      ...cursorPagination,
      select: flattenPages,
      enabled,
      meta: {
        isPersisted: true,
        isSessionList: true,
        invalidatedBy: [{ type: 'session_changed' }, { type: 'schedule_changed' }],
      },
    },
    { isVisible },
  );
}

/** Returns the recent and upcoming sessions of gym, whoever instructs them. */
export function useGymSessions(
  gym: Gym | undefined,
  visibility?: VisibilityOptions,
): UseQueryResult<Session[]> {
  const { id: userId } = useCurrentUser();
  return useLiveQuery(
    {
      queryKey: attendanceKeys.gymSessions(gym?.id),
      queryFn: gym ? () => fetchGymSessions(userId, gym) : skipToken,
      select: (schedule) => schedule.items,
      meta: {
        isPersisted: true,
        isSessionList: true,
        invalidatedBy: [
          { type: 'session_changed', gym_id: gym?.id },
          { type: 'schedule_changed', gym_id: gym?.id },
        ],
      },
    },
    visibility,
  );
}

async function fetchGymSessions(userId: string, gym: Gym): Promise<Schedule> {
  const today = getDateAtOffset(getCurrentTime(), gym.utc_offset_min);
  const { data } = await getSchedule({
    path: { id: gym.id },
    query: {
      from_date: addDaysToDate(today, -GYM_SESSION_PAST_DAYS),
      to_date: addDaysToDate(today, GYM_SESSION_FUTURE_DAYS),
    },
    headers: getProfileHeaders(userId),
  });
  return data;
}

export function getRosterQueryOptions(
  userId: string,
  sessionId: string,
): UnusedSkipTokenOptions<CachedRoster> {
  return {
    queryKey: attendanceKeys.roster(sessionId),
    queryFn: async (): Promise<CachedRoster> =>
      (await getRoster({ path: { id: sessionId }, headers: getProfileHeaders(userId) })).data,
    meta: {
      isPersisted: true,
      invalidatedBy: [
        { type: 'attendance_changed', session_id: sessionId },
        { type: 'session_changed', session_id: sessionId },
        { type: 'schedule_changed' },
        { type: 'rank_changed' },
      ],
    },
  };
}

export function useRoster(sessionId: string): UseQueryResult<CachedRoster> {
  return useLiveQuery(getRosterQueryOptions(useCurrentUser().id, sessionId));
}

/** Every active member of gymId, so that the walk-in search works offline. */
export function getMemberNamesQueryOptions(
  userId: string,
  gymId: string,
): UnusedSkipTokenOptions<MemberName[]> {
  return {
    queryKey: attendanceKeys.memberNames(gymId),
    queryFn: () => fetchMemberNames(userId, gymId),
    meta: { isPersisted: true, invalidatedBy: [{ type: 'membership_changed', gym_id: gymId }] },
  };
}

export function useMemberNames(gymId: string): UseQueryResult<MemberName[]> {
  return useLiveQuery(getMemberNamesQueryOptions(useCurrentUser().id, gymId));
}

async function fetchMemberNames(userId: string, gymId: string): Promise<MemberName[]> {
  const members = await fetchAllPages((query) =>
    listMembers({ path: { id: gymId }, query, headers: getProfileHeaders(userId) }),
  );
  return members.map(({ user_id, display_name, photo_url }) => ({
    user_id,
    display_name,
    photo_url,
  }));
}

/** Writes confirmed marks into the cached roster, so that they stay visible once dequeued. */
export async function cacheConfirmedMarks(
  queryClient: QueryClient,
  { sessionId, marks }: MarkBatch,
): Promise<void> {
  const queryKey = attendanceKeys.roster(sessionId);
  // A response that is in flight may predate the marks.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<CachedRoster>(
    queryKey,
    (roster) => roster && { ...roster, items: applyMarks(roster.items, marks) },
  );
  void queryClient.invalidateQueries({ queryKey });
}
