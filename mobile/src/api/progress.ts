import { type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import { useProfileId } from '../store/accountStore';
import {
  getMemberProgress,
  getProgress,
  listAttendedSessions,
  listMemberAttendedSessions,
  type AttendedSession,
  type Progress,
} from './generated';
import { getProfileHeaders } from './httpClient';
import { cursorPagination, flattenPages } from './pagination';
import { useLiveInfiniteQuery, useLiveQuery } from './realtime/liveQuery';

const MEMBER_FIRST_PAGE_SIZE = 3;

const progressKeys = {
  all: ['progress'] as const,
  summary: (profileId: string) => [...progressKeys.all, 'summary', profileId] as const,
  history: (profileId: string) => [...progressKeys.all, 'history', profileId] as const,
  memberSummary: (membershipId: string) =>
    [...progressKeys.all, 'memberSummary', membershipId] as const,
  memberHistory: (membershipId: string) =>
    [...progressKeys.all, 'memberHistory', membershipId] as const,
};

const progressMeta = { isPersisted: true, invalidatedBy: [{ type: 'progress_changed' }] } as const;
const memberProgressMeta = { invalidatedBy: [{ type: 'attendance_changed' }] } as const;

export function useProgress(): UseQueryResult<Progress> {
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: progressKeys.summary(profileId),
    queryFn: async () => (await getProgress({ headers: getProfileHeaders(profileId) })).data,
    meta: progressMeta,
  });
}

export function useAttendedSessions(): UseInfiniteQueryResult<AttendedSession[]> {
  const profileId = useProfileId();
  const headers = getProfileHeaders(profileId);
  return useLiveInfiniteQuery({
    queryKey: progressKeys.history(profileId),
    queryFn: async ({ pageParam: cursor }) =>
      (await listAttendedSessions({ query: { cursor }, headers })).data,
    ...cursorPagination,
    select: flattenPages,
    meta: progressMeta,
  });
}

/** Returns a member's figures at the gym of membershipId, for its staff. */
export function useMemberProgress(membershipId: string): UseQueryResult<Progress> {
  return useLiveQuery({
    queryKey: progressKeys.memberSummary(membershipId),
    queryFn: async () => (await getMemberProgress({ path: { id: membershipId } })).data,
    meta: memberProgressMeta,
  });
}

export function useMemberAttendedSessions(
  membershipId: string,
): UseInfiniteQueryResult<AttendedSession[]> {
  return useLiveInfiniteQuery({
    queryKey: progressKeys.memberHistory(membershipId),
    queryFn: async ({ pageParam: cursor }) => {
      const query = { cursor, limit: cursor === undefined ? MEMBER_FIRST_PAGE_SIZE : undefined };
      return (await listMemberAttendedSessions({ path: { id: membershipId }, query })).data;
    },
    ...cursorPagination,
    select: flattenPages,
    meta: memberProgressMeta,
  });
}
