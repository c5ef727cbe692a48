import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UnusedSkipTokenOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useProfileId } from '../store/accountStore';
import { useSelectedGymId } from '../store/selectedGymStore';
import { isActiveMembership, isStaffMembership } from '../utils/memberships';
import {
  createJoinRequest,
  endMembership,
  listMyMemberships,
  redeemInviteCode,
  type Gym,
  type Membership,
} from './generated';
import { getProfileHeaders } from './httpClient';
import { invalidateAffectedQueries } from './realtime/invalidation';
import { useLiveQuery } from './realtime/liveQuery';

const membershipKeys = {
  all: ['memberships'] as const,
  list: (profileId: string) => [...membershipKeys.all, profileId] as const,
};

export function getMembershipsQueryOptions(
  profileId: string,
): UnusedSkipTokenOptions<Membership[]> {
  return {
    queryKey: membershipKeys.list(profileId),
    queryFn: async () => {
      const { data } = await listMyMemberships({ headers: getProfileHeaders(profileId) });
      return data.items;
    },
    meta: {
      isPersisted: true,
      invalidatedBy: [{ type: 'membership_changed' }, { type: 'gym_changed' }],
    },
  };
}

/** Returns the acting profile's active and pending memberships. */
export function useMyMemberships(): UseQueryResult<Membership[]> {
  return useLiveQuery(getMembershipsQueryOptions(useProfileId()));
}

interface SelectedGym {
  /** Undefined while memberships load, and for a profile without an active membership. */
  gym: Gym | undefined;
  membership: Membership | undefined;
  isAdmin: boolean;
  /** True for trainers and admins. */
  isStaff: boolean;
}

/** Returns the gym chosen in the gym switcher, or the first gym with an active membership. */
export function useSelectedGym(): SelectedGym {
  const selectedGymId = useSelectedGymId();
  const { data: memberships = [] } = useMyMemberships();
  const activeMemberships = memberships.filter(isActiveMembership);
  const membership =
    activeMemberships.find(({ gym_id }) => gym_id === selectedGymId) ?? activeMemberships[0];
  return {
    gym: membership?.gym,
    membership,
    isAdmin: membership?.role === 'admin',
    isStaff: membership !== undefined && isStaffMembership(membership),
  };
}

/** Returns the acting profile's active or pending membership at gymId. */
export function useGymMembership(gymId: string | undefined): Membership | undefined {
  return useMyMemberships().data?.find(({ gym_id }) => gym_id === gymId);
}

export function useIsGymAdmin(gymId: string | undefined): boolean {
  return useGymMembership(gymId)?.role === 'admin';
}

/** Refetches the queries that depend on the memberships of gymId. */
export function invalidateGymMemberships(queryClient: QueryClient, gymId: string): Promise<void> {
  return invalidateAffectedQueries(queryClient, [{ type: 'membership_changed', gym_id: gymId }]);
}

/** Refetches every query about gymId, for a change that also affects its sessions and events. */
export function invalidateGym(queryClient: QueryClient, gymId: string): Promise<void> {
  return invalidateAffectedQueries(queryClient, [
    { type: 'membership_changed', gym_id: gymId },
    { type: 'gym_changed', gym_id: gymId },
    { type: 'schedule_changed', gym_id: gymId },
    { type: 'event_changed', gym_id: gymId },
  ]);
}

export function useRedeemInviteCode(): UseMutationResult<Membership, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (code) => (await redeemInviteCode({ body: { code } })).data,
    onSuccess: ({ gym_id }) => invalidateGymMemberships(queryClient, gym_id),
  });
}

export function useCreateJoinRequest(gymId: string): UseMutationResult<Membership, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await createJoinRequest({ path: { id: gymId } })).data,
    onSettled: () => invalidateGymMemberships(queryClient, gymId),
  });
}

type MembershipReference = Pick<Membership, 'id' | 'gym_id'>;

/** Leaves a gym or withdraws a join request, or removes a member as an admin. */
export function useEndMembership(): UseMutationResult<unknown, Error, MembershipReference> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => endMembership({ path: { id } }),
    onSettled: (_data, _error, { gym_id }) => invalidateGym(queryClient, gym_id),
  });
}
