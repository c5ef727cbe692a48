import { useQueries, useQuery, type Query } from '@tanstack/react-query';

import {
  getMemberNamesQueryOptions,
  getRosterQueryOptions,
  useGymSessions,
  useTeachingSessions,
  type CachedRoster,
} from '../api/attendance';
import { getMembershipsQueryOptions, useSelectedGym } from '../api/memberships';
import { useCurrentUser } from '../store/accountStore';
import { isStaffMembership } from '../utils/memberships';
import { shouldPrefetchRoster } from '../utils/teachingSessions';
import { useCurrentTime } from './useCurrentTime';

const ROSTER_REFETCH_DELAY_MS = 30_000;

/** A burst invalidates a hidden roster without refetching it, and it may next be opened offline. */
function getRosterRefetchInterval({ state }: Query<CachedRoster>): number | false {
  return state.isInvalidated ? ROSTER_REFETCH_DELAY_MS : false;
}

/** Keeps today's rosters and the member names cached, so that staff can take attendance offline. */
export function useAttendancePrefetch(): void {
  const { id: userId } = useCurrentUser();
  const currentTime = useCurrentTime();
  const { gym, isAdmin } = useSelectedGym();
  const { data: memberships = [] } = useQuery(getMembershipsQueryOptions(userId));
  const staffGymIds = memberships.filter(isStaffMembership).map(({ gym_id }) => gym_id);
  const { data: teachingSessions = [] } = useTeachingSessions({
    enabled: staffGymIds.length > 0,
    isVisible: false,
  });
  const { data: gymSessions = [] } = useGymSessions(isAdmin ? gym : undefined, {
    isVisible: false,
  });
  const sessionIds = new Set(
    [...teachingSessions, ...gymSessions]
      .filter((session) => shouldPrefetchRoster(session, currentTime))
      .map(({ id }) => id),
  );

  useQueries({ queries: staffGymIds.map((gymId) => getMemberNamesQueryOptions(userId, gymId)) });
  useQueries({
    queries: [...sessionIds].map((id) => ({
      ...getRosterQueryOptions(userId, id),
      refetchInterval: getRosterRefetchInterval,
    })),
  });
}
