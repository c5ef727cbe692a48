import {
  queryOptions,
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PickedPhoto } from '../services/imagePicker';
import { deselectChildProfile, useCurrentUser } from '../store/accountStore';
import {
  createChildProfile,
  deleteChildPhoto,
  deleteChildProfile,
  listChildProfiles,
  updateChildProfile,
  uploadChildPhoto,
  type ChildProfile,
  type ChildProfileRequest,
} from './generated';
import { getProfileHeaders } from './httpClient';
import { getPhotoUploadOptions } from './photoUpload';
import { useLiveQuery } from './realtime/liveQuery';

export const MAX_CHILD_COUNT = 10;

/** The fields that the account holder and a child profile have in common. */
export type FamilyProfile = ChildProfile;

function getChildProfilesQueryOptions(guardianId: string) {
  return queryOptions({
    queryKey: ['childProfiles'],
    queryFn: async () => {
      const { data } = await listChildProfiles({ headers: getProfileHeaders(guardianId) });
      return data.items;
    },
    meta: { isPersisted: true, invalidatedBy: [{ type: 'family_changed' }] },
  });
}

export function useChildProfiles(): UseQueryResult<ChildProfile[]> {
  return useLiveQuery(getChildProfilesQueryOptions(useCurrentUser().id));
}

/** Returns undefined when profileId is the account holder. */
export function useChildProfile(profileId: string): ChildProfile | undefined {
  return useChildProfiles().data?.find(({ id }) => id === profileId);
}

/** Returns the account holder, followed by the child profiles. */
export function useFamilyProfiles(): FamilyProfile[] {
  return [useCurrentUser(), ...(useChildProfiles().data ?? [])];
}

/** Returns a mutation whose result applyResult writes into the cached child profiles. */
function useFamilyMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
  applyResult: (children: ChildProfile[], result: Result) => ChildProfile[],
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const { queryKey } = getChildProfilesQueryOptions(useCurrentUser().id);
  return useMutation({
    mutationFn,
    onSuccess: (result) =>
      queryClient.setQueryData(queryKey, (children = []) => applyResult(children, result)),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

function replaceChild(children: ChildProfile[], updatedChild: ChildProfile): ChildProfile[] {
  return children.map((child) => (child.id === updatedChild.id ? updatedChild : child));
}

function removeChild(children: ChildProfile[], childId: string): ChildProfile[] {
  return children.filter(({ id }) => id !== childId);
}

export function useCreateChildProfile(): UseMutationResult<
  ChildProfile,
  Error,
  ChildProfileRequest
> {
  return useFamilyMutation(
    async (body: ChildProfileRequest) => (await createChildProfile({ body })).data,
    // A realtime refetch may have added the child already.
    (children, child) => [...removeChild(children, child.id), child],
  );
}

export function useRenameChildProfile(
  childId: string,
): UseMutationResult<ChildProfile, Error, ChildProfileRequest> {
  return useFamilyMutation(
    async (body: ChildProfileRequest) =>
      (await updateChildProfile({ path: { id: childId }, body })).data,
    replaceChild,
  );
}

/** Replaces the photo of child, or deletes it when the mutation receives null. */
export function useSaveChildPhoto(
  child: ChildProfile,
): UseMutationResult<ChildProfile, Error, PickedPhoto | null> {
  return useFamilyMutation(async (photo: PickedPhoto | null): Promise<ChildProfile> => {
    const path = { id: child.id };
    if (!photo) {
      await deleteChildPhoto({ path });
      return { ...child, photo_url: undefined };
    }
    const { data } = await uploadChildPhoto({ path, ...getPhotoUploadOptions(photo) });
    return { ...child, photo_url: data.photo_url };
  }, replaceChild);
}

export function useDeleteChildProfile(): UseMutationResult<string, Error, string> {
  return useFamilyMutation(async (childId: string) => {
    await deleteChildProfile({ path: { id: childId } });
    deselectChildProfile(childId);
    return childId;
  }, removeChild);
}
