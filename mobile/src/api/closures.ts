import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createGymClosure,
  type CreateGymClosureRequest,
  deleteGymClosure,
  type GymClosure,
  type GymClosureEffect,
  listGymClosures,
  previewGymClosure,
  type PreviewGymClosureRequest,
} from './generated';
import { useLiveQuery } from './realtime/liveQuery';
import { invalidateSchedule } from './sessionManagement';

const closureKeys = {
  all: ['closures'] as const,
  list: (gymId: string) => [...closureKeys.all, gymId, 'list'] as const,
  preview: (gymId: string, dates: PreviewGymClosureRequest | undefined) =>
    [...closureKeys.all, gymId, 'preview', dates] as const,
};

/** Returns the current and future closures of gymId, earliest first. */
export function useGymClosures(gymId: string): UseQueryResult<GymClosure[]> {
  return useLiveQuery({
    queryKey: closureKeys.list(gymId),
    queryFn: async () => (await listGymClosures({ path: { id: gymId } })).data.items,
    meta: { isPersisted: true, invalidatedBy: [{ type: 'schedule_changed', gym_id: gymId }] },
  });
}

/** Returns the effect of closing gymId on dates. Without dates the query is disabled. */
export function useClosurePreview(
  gymId: string,
  dates: PreviewGymClosureRequest | undefined,
): UseQueryResult<GymClosureEffect> {
  return useQuery({
    queryKey: closureKeys.preview(gymId, dates),
    queryFn: dates
      ? async () => (await previewGymClosure({ path: { id: gymId }, body: dates })).data
      : skipToken,
    gcTime: 0,
  });
}

export function useCreateGymClosure(
  gymId: string,
): UseMutationResult<unknown, Error, CreateGymClosureRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => createGymClosure({ path: { id: gymId }, body }),
    onSuccess: () => invalidateSchedule(queryClient, gymId),
  });
}

export function useDeleteGymClosure(): UseMutationResult<unknown, Error, GymClosure> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => deleteGymClosure({ path: { id } }),
    onSuccess: (_data, { gym_id }) => invalidateSchedule(queryClient, gym_id),
  });
}
