import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useProfileId } from '../store/authStore';
import {
  getProgress,
  listAttendedSessions,
  type AttendedSession,
  type Progress,
} from './generated';
import { getProfileHeaders } from './httpClient';
import { cursorPagination, flattenPages } from './pagination';

const progressKeys = {
  all: ['progress'] as const,
  summary: (profileId: string) => [...progressKeys.all, 'summary', profileId] as const,
  history: (profileId: string) => [...progressKeys.all, 'history', profileId] as const,
};

const progressMeta = { isPersisted: true, invalidatedBy: [{ type: 'progress_changed' }] } as const;

export function useProgress(): UseQueryResult<Progress> {
  const profileId = useProfileId();
  return useQuery({
    queryKey: progressKeys.summary(profileId),
    queryFn: async () => (await getProgress({ headers: getProfileHeaders(profileId) })).data,
    meta: progressMeta,
  });
}

export function useAttendedSessions(): UseInfiniteQueryResult<AttendedSession[]> {
  const profileId = useProfileId();
  const headers = getProfileHeaders(profileId);
  return useInfiniteQuery({
    queryKey: progressKeys.history(profileId),
    queryFn: async ({ pageParam: cursor }) =>
      (await listAttendedSessions({ query: { cursor }, headers })).data,
    ...cursorPagination,
    select: flattenPages,
    meta: progressMeta,
  });
}
