import {
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useProfileId } from '../store/accountStore';
import {
  awardRanks,
  createRankSystem,
  deleteRankAward,
  deleteRankSystem,
  listGradingCandidates,
  listMemberRanks,
  listMyRanks,
  listRankSystems,
  replaceRankSystem,
  setExistingRank,
  updateRankSettings,
  type AwardRanksRequest,
  type ExistingRankRequest,
  type GradingCandidate,
  type MemberRank,
  type RankSettings,
  type RankSystemList,
  type RankSystemRequest,
} from './generated';
import { getProfileHeaders } from './httpClient';
import { cursorPagination, flattenCountedPages, type CountedList } from './pagination';
import { invalidateAffectedQueries } from './realtime/invalidation';
import { useLiveInfiniteQuery, useLiveQuery } from './realtime/liveQuery';

type RankMutation<Variables> = UseMutationResult<unknown, Error, Variables>;
type WithSystemId<Request> = Request & { systemId: string };

const rankKeys = {
  own: (profileId: string) => ['ranks', 'own', profileId] as const,
  member: (membershipId: string) => ['ranks', 'member', membershipId] as const,
  systems: (gymId: string) => ['ranks', 'systems', gymId] as const,
  candidates: (gymId: string) => ['ranks', 'candidates', gymId] as const,
};

export function useMyRanks(): UseQueryResult<MemberRank[]> {
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: rankKeys.own(profileId),
    queryFn: async () => (await listMyRanks({ headers: getProfileHeaders(profileId) })).data.items,
    meta: {
      isPersisted: true,
      invalidatedBy: [{ type: 'rank_changed' }, { type: 'progress_changed' }],
    },
  });
}

export function useMemberRanks(membershipId: string): UseQueryResult<MemberRank[]> {
  return useLiveQuery({
    queryKey: rankKeys.member(membershipId),
    queryFn: async () => (await listMemberRanks({ path: { id: membershipId } })).data.items,
    meta: { invalidatedBy: [{ type: 'rank_changed' }, { type: 'attendance_changed' }] },
  });
}

export function useRankSystems(gymId: string): UseQueryResult<RankSystemList> {
  return useLiveQuery({
    queryKey: rankKeys.systems(gymId),
    queryFn: async () => (await listRankSystems({ path: { id: gymId } })).data,
    meta: { isPersisted: true, invalidatedBy: [{ type: 'rank_changed', gym_id: gymId }] },
  });
}

export function useGradingCandidates(
  gymId: string,
): UseInfiniteQueryResult<CountedList<GradingCandidate>> {
  return useLiveInfiniteQuery({
    ...cursorPagination,
    queryKey: rankKeys.candidates(gymId),
    queryFn: async ({ pageParam: cursor }) =>
      (await listGradingCandidates({ path: { id: gymId }, query: { cursor } })).data,
    select: flattenCountedPages,
    meta: {
      isPersisted: true,
      invalidatedBy: [
        { type: 'rank_changed', gym_id: gymId },
        { type: 'membership_changed', gym_id: gymId },
      ],
    },
  });
}

/** The mutation settles after the queries that it affects have been refetched. */
function useRankMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<unknown>,
): RankMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => invalidateAffectedQueries(queryClient, [{ type: 'rank_changed' }]),
  });
}

/** Replaces systemId, or creates a system at gymId when systemId is undefined. */
export function useSaveRankSystem(
  gymId: string,
  systemId: string | undefined,
): RankMutation<RankSystemRequest> {
  return useRankMutation((body) =>
    systemId === undefined
      ? createRankSystem({ path: { id: gymId }, body })
      : replaceRankSystem({ path: { id: systemId }, body }),
  );
}

export function useDeleteRankSystem(): RankMutation<string> {
  return useRankMutation((id) => deleteRankSystem({ path: { id } }));
}

export function useUpdateRankSettings(gymId: string): RankMutation<RankSettings> {
  return useRankMutation((body) => updateRankSettings({ path: { id: gymId }, body }));
}

export function useAwardRanks(): RankMutation<WithSystemId<AwardRanksRequest>> {
  return useRankMutation(({ systemId, ...body }) => awardRanks({ path: { id: systemId }, body }));
}

export function useSetExistingRank(): RankMutation<WithSystemId<ExistingRankRequest>> {
  return useRankMutation(({ systemId, ...body }) =>
    setExistingRank({ path: { id: systemId }, body }),
  );
}

export function useDeleteRankAward(): RankMutation<string> {
  return useRankMutation((id) => deleteRankAward({ path: { id } }));
}
