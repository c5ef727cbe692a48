import {
  keepPreviousData,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getMember,
  listInstructors,
  listMembers,
  updateMembership,
  type Instructor,
  type Member,
  type MemberStateFilter,
  type UpdateMembershipRequest,
} from './generated';
import { invalidateGym } from './memberships';
import { cursorPagination, flattenPages } from './pagination';
import { useLiveInfiniteQuery, useLiveQuery } from './realtime/liveQuery';

interface MemberFilter {
  /** The default is active. */
  state?: MemberStateFilter;
  search?: string;
}

const memberKeys = {
  all: ['members'] as const,
  list: (gymId: string, filter: MemberFilter) =>
    [...memberKeys.all, 'list', gymId, filter] as const,
  detail: (membershipId: string) => [...memberKeys.all, 'detail', membershipId] as const,
  instructors: (gymId: string) => [...memberKeys.all, 'instructors', gymId] as const,
};

/** Returns members by name. The previous result stays while a new search loads. */
export function useMembers(
  gymId: string,
  filter: MemberFilter = {},
): UseInfiniteQueryResult<Member[]> {
  return useLiveInfiniteQuery({
    ...cursorPagination,
    queryKey: memberKeys.list(gymId, filter),
    queryFn: async ({ pageParam: cursor }) =>
      (await listMembers({ path: { id: gymId }, query: { ...filter, cursor } })).data,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: {
      invalidatedBy: [
        { type: 'membership_changed', gym_id: gymId },
        { type: 'rank_changed', gym_id: gymId },
      ],
    },
  });
}

export function useMember(membershipId: string): UseQueryResult<Member> {
  return useLiveQuery({
    queryKey: memberKeys.detail(membershipId),
    queryFn: async () => (await getMember({ path: { id: membershipId } })).data,
    meta: { invalidatedBy: [{ type: 'membership_changed' }, { type: 'rank_changed' }] },
  });
}

/** Returns the active trainers and admins of gymId. */
export function useInstructors(gymId: string): UseQueryResult<Instructor[]> {
  return useLiveQuery({
    queryKey: memberKeys.instructors(gymId),
    queryFn: async () => (await listInstructors({ path: { id: gymId } })).data.items,
    meta: { invalidatedBy: [{ type: 'membership_changed', gym_id: gymId }] },
  });
}

interface MemberUpdate extends UpdateMembershipRequest {
  member: Member;
}

/** Approves or rejects a join request, or changes a member's role. */
export function useUpdateMember(): UseMutationResult<Member, Error, MemberUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ member, ...body }) =>
      (await updateMembership({ path: { id: member.id }, body })).data,
    onSettled: (_data, _error, { member }) => invalidateGym(queryClient, member.gym_id),
  });
}
