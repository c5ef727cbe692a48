import {
  skipToken,
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PickedPhoto } from '../services/imagePicker';
import { useProfileId } from '../store/accountStore';
import {
  closeGym,
  createGym,
  deleteGymPhoto,
  getGym,
  getGymOverview,
  updateGym,
  uploadGymPhoto,
  type CreateGymRequest,
  type Gym,
  type GymOverview,
  type UpdateGymRequest,
} from './generated';
import { invalidateGym, invalidateGymMemberships, useGymMembership } from './memberships';
import { getPhotoUploadOptions } from './photoUpload';
import { useLiveQuery } from './realtime/liveQuery';

const gymKeys = {
  all: ['gyms'] as const,
  detail: (profileId: string, gymId: string) =>
    [...gymKeys.all, gymId, 'detail', profileId] as const,
  overview: (gymId: string | undefined) => [...gymKeys.all, gymId, 'overview'] as const,
};

/** Returns a listed gym, or an unlisted one to its members, who see it without a first load. */
export function useGym(gymId: string): UseQueryResult<Gym> {
  const membership = useGymMembership(gymId);
  return useLiveQuery({
    queryKey: gymKeys.detail(useProfileId(), gymId),
    queryFn: async () => (await getGym({ path: { id: gymId } })).data,
    placeholderData: membership?.state === 'active' ? membership.gym : undefined,
    meta: {
      isPersisted: true,
      invalidatedBy: [
        { type: 'gym_changed', gym_id: gymId },
        { type: 'membership_changed', gym_id: gymId },
      ],
    },
  });
}

/** Returns the counts shown in Manage. Without gymId the query is disabled. */
export function useGymOverview(gymId: string | undefined): UseQueryResult<GymOverview> {
  return useLiveQuery({
    queryKey: gymKeys.overview(gymId),
    queryFn: gymId ? async () => (await getGymOverview({ path: { id: gymId } })).data : skipToken,
    meta: {
      isPersisted: true,
      invalidatedBy: [
        { type: 'membership_changed', gym_id: gymId },
        { type: 'schedule_changed', gym_id: gymId },
        { type: 'event_changed', gym_id: gymId },
      ],
    },
  });
}

export function useCreateGym(): UseMutationResult<Gym, Error, CreateGymRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await createGym({ body })).data,
    onSuccess: ({ id }) => invalidateGymMemberships(queryClient, id),
  });
}

export function useUpdateGym(gymId: string): UseMutationResult<Gym, Error, UpdateGymRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await updateGym({ path: { id: gymId }, body })).data,
    onSuccess: () => invalidateGym(queryClient, gymId),
  });
}

/** Replaces the gym's photo, or deletes it when the mutation's variable is null. */
export function useSaveGymPhoto(
  gymId: string,
): UseMutationResult<unknown, Error, PickedPhoto | null> {
  const queryClient = useQueryClient();
  const path = { id: gymId };
  return useMutation({
    mutationFn: async (photo) =>
      photo ? uploadGymPhoto({ path, ...getPhotoUploadOptions(photo) }) : deleteGymPhoto({ path }),
    onSuccess: () => invalidateGym(queryClient, gymId),
  });
}

export function useCloseGym(gymId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => closeGym({ path: { id: gymId } }),
    onSettled: () => invalidateGym(queryClient, gymId),
  });
}
