import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useProfileId } from '../store/authStore';
import { useSelectedGymId } from '../store/selectedGymStore';
import { listMyMemberships, type Gym, type Membership } from './generated';
import { getProfileHeaders } from './httpClient';

export const membershipKeys = {
  all: ['memberships'] as const,
  list: (profileId: string) => [...membershipKeys.all, profileId] as const,
};

export function getMembershipsQueryOptions(profileId: string) {
  return queryOptions({
    queryKey: membershipKeys.list(profileId),
    queryFn: async () => {
      const { data } = await listMyMemberships({ headers: getProfileHeaders(profileId) });
      return data.items;
    },
    meta: {
      isPersisted: true,
      invalidatedBy: [{ type: 'membership_changed' }, { type: 'gym_changed' }],
    },
  });
}

/** Returns the acting profile's active and pending memberships. */
export function useMyMemberships(): UseQueryResult<Membership[]> {
  return useQuery(getMembershipsQueryOptions(useProfileId()));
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
  const activeMemberships = memberships.filter(({ state }) => state === 'active');
  const membership =
    activeMemberships.find(({ gym_id }) => gym_id === selectedGymId) ?? activeMemberships[0];
  return {
    gym: membership?.gym,
    membership,
    isAdmin: membership?.role === 'admin',
    isStaff: membership !== undefined && membership.role !== 'student',
  };
}
