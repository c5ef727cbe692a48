import {
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  createInviteCode,
  listInviteCodes,
  revokeInviteCode,
  type CreateInviteCodeRequest,
  type InviteCode,
} from './generated';
import { invalidateGymMemberships } from './memberships';
import { cursorPagination, flattenPages } from './pagination';
import { useLiveInfiniteQuery } from './realtime/liveQuery';

const inviteCodeKeys = {
  all: ['inviteCodes'] as const,
  list: (gymId: string) => [...inviteCodeKeys.all, gymId] as const,
};

/** Returns the invite codes of gymId, newest first. */
export function useInviteCodes(gymId: string): UseInfiniteQueryResult<InviteCode[]> {
  return useLiveInfiniteQuery({
    ...cursorPagination,
    queryKey: inviteCodeKeys.list(gymId),
    queryFn: async ({ pageParam: cursor }) =>
      (await listInviteCodes({ path: { id: gymId }, query: { cursor } })).data,
    select: flattenPages,
    meta: { isPersisted: true, invalidatedBy: [{ type: 'membership_changed', gym_id: gymId }] },
  });
}

export function useCreateInviteCode(
  gymId: string,
): UseMutationResult<InviteCode, Error, CreateInviteCodeRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await createInviteCode({ path: { id: gymId }, body })).data,
    onSuccess: () => invalidateGymMemberships(queryClient, gymId),
  });
}

export function useRevokeInviteCode({
  id,
  gym_id,
}: InviteCode): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokeInviteCode({ path: { id } }),
    onSuccess: () => invalidateGymMemberships(queryClient, gym_id),
  });
}
