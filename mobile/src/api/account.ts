import { queryOptions } from '@tanstack/react-query';

import type { PickedPhoto } from '../services/imagePicker';
import {
  setCredentials,
  setCurrentUser,
  updateCurrentUser,
  useAccountStore,
} from '../store/accountStore';
import { DAY_MS } from '../utils/dates';
import {
  changePassword,
  confirmEmailChange,
  deleteUserPhoto,
  getAccount,
  renewAuthToken,
  updateAccount,
  uploadUserPhoto,
  type ChangePasswordRequest,
  type EmailCodeRequest,
  type UpdateAccountRequest,
  type User,
} from './generated';
import { getPhotoUploadOptions } from './photoUpload';

export const TOKEN_RENEWAL_INTERVAL_MS = DAY_MS;

/** Reloads the signed-in user into the auth store, which is where screens read it. */
async function refreshAccount(): Promise<User> {
  const { data } = await getAccount();
  setCurrentUser(data);
  return data;
}

async function renewTokenIfDue(): Promise<void> {
  const { token, tokenIssuedAtMs } = useAccountStore.getState();
  if (Date.now() - tokenIssuedAtMs < TOKEN_RENEWAL_INTERVAL_MS) return;
  const { data } = await renewAuthToken();
  // A response that arrives after sign-out must not sign the user in again.
  if (useAccountStore.getState().token === token) setCredentials(data);
}

export const accountQueryOptions = queryOptions({
  queryKey: ['account'],
  queryFn: async () => {
    await renewTokenIfDue();
    return refreshAccount();
  },
});

export async function saveAccountChanges(body: UpdateAccountRequest): Promise<void> {
  const { data } = await updateAccount({ body });
  setCurrentUser(data);
}

export async function saveNewEmail(body: EmailCodeRequest): Promise<void> {
  const { data } = await confirmEmailChange({ body });
  setCurrentUser(data);
}

export async function saveNewPassword(userId: string, body: ChangePasswordRequest): Promise<void> {
  await changePassword({ body });
  updateCurrentUser({ id: userId, has_password: true });
}

/** Replaces the photo of userId, or deletes it when photo is null. */
export async function saveAccountPhoto(userId: string, photo: PickedPhoto | null): Promise<void> {
  if (photo) {
    const { data } = await uploadUserPhoto(getPhotoUploadOptions(photo));
    updateCurrentUser({ id: userId, photo_url: data.photo_url });
  } else {
    await deleteUserPhoto();
    updateCurrentUser({ id: userId, photo_url: undefined });
  }
}
