import {
  useQueryClient,
  type QueryClient,
  type UnusedSkipTokenOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useProfileId } from '../store/accountStore';
import { addDaysToDate, type LocalDate } from '../utils/dates';
import {
  getSchedule,
  getSession,
  getSuggestedSession,
  type Schedule,
  type Session,
} from './generated';
import { getProfileHeaders } from './httpClient';
import { getInitialDataOptions, replaceCachedCopies } from './listCache';
import { useLiveQuery, type VisibilityOptions } from './realtime/liveQuery';

export const sessionKeys = {
  all: ['sessions'] as const,
  detail: (profileId: string, sessionId: string) =>
    [...sessionKeys.all, profileId, 'detail', sessionId] as const,
  /** The prefix of every query whose data is one or several pages of sessions. */
  lists: (profileId: string) => [...sessionKeys.all, profileId, 'list'] as const,
  week: (profileId: string, gymId: string, weekStartDate: LocalDate) =>
    [...sessionKeys.lists(profileId), 'week', gymId, weekStartDate] as const,
};

export function getWeekQueryOptions(
  profileId: string,
  gymId: string,
  weekStartDate: LocalDate,
): UnusedSkipTokenOptions<Schedule> {
  return {
    queryKey: sessionKeys.week(profileId, gymId, weekStartDate),
    queryFn: async () => {
      const { data } = await getSchedule({
        path: { id: gymId },
        query: { from_date: weekStartDate, to_date: addDaysToDate(weekStartDate, 6) },
        headers: getProfileHeaders(profileId),
      });
      return data;
    },
    meta: {
      isPersisted: true,
      isSessionList: true,
      invalidatedBy: [
        { type: 'session_changed', gym_id: gymId },
        { type: 'schedule_changed', gym_id: gymId },
      ],
    },
  };
}

export function useWeekSchedule(
  gymId: string,
  weekStartDate: LocalDate,
  visibility?: VisibilityOptions,
): UseQueryResult<Schedule> {
  return useLiveQuery(getWeekQueryOptions(useProfileId(), gymId, weekStartDate), visibility);
}

/** Returns at most one item. The list shape lets `cacheSession` and `useSession` find it. */
export function useSuggestedSession({
  enabled,
}: {
  enabled: boolean;
}): UseQueryResult<{ items: Session[] }> {
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: [...sessionKeys.lists(profileId), 'suggested'],
    queryFn: async () => {
      const { data } = await getSuggestedSession({ headers: getProfileHeaders(profileId) });
      return { items: data.session ? [data.session] : [] };
    },
    enabled,
    meta: {
      isPersisted: true,
      isSessionList: true,
      invalidatedBy: [
        { type: 'booking_changed' },
        { type: 'session_changed' },
        { type: 'schedule_changed' },
        { type: 'membership_changed' },
      ],
    },
  });
}

export function getSessionQueryOptions(
  profileId: string,
  sessionId: string,
): UnusedSkipTokenOptions<Session> {
  return {
    queryKey: sessionKeys.detail(profileId, sessionId),
    queryFn: async () => {
      const { data } = await getSession({
        path: { id: sessionId },
        headers: getProfileHeaders(profileId),
      });
      return data;
    },
    meta: {
      invalidatedBy: [
        { type: 'session_changed', session_id: sessionId },
        { type: 'schedule_changed' },
        { type: 'membership_changed' },
      ],
    },
  };
}

export function useSession(sessionId: string): UseQueryResult<Session> {
  const queryClient = useQueryClient();
  const profileId = useProfileId();
  return useLiveQuery({
    ...getSessionQueryOptions(profileId, sessionId),
    ...getInitialDataOptions<Session>(queryClient, sessionKeys.lists(profileId), sessionId),
    refetchOnMount: 'always',
  });
}

/**
 * Writes `session`, as the server returned it to `profileId`, into every query that holds it. All
 * session queries then refetch in the background, which also discards older responses in flight.
 */
export function cacheSession(queryClient: QueryClient, profileId: string, session: Session): void {
  queryClient.setQueryData(sessionKeys.detail(profileId, session.id), session);
  replaceCachedCopies(queryClient, sessionKeys.lists(profileId), session);
  void queryClient.invalidateQueries({ queryKey: sessionKeys.all });
}
