import type { TokenStorage } from '../services/tokenStorage';
import { setCredentials, setPasswordPromptReason, useAccountStore } from '../store/accountStore';
import { hasErrorCode } from './apiError';
import {
  logIn,
  logOut,
  signUp,
  verifyLoginCode,
  type EmailCodeRequest,
  type LogInRequest,
  type SignUpRequest,
} from './generated';

export type LoginCodePurpose = 'signIn' | 'resetPassword';

export async function createAccount(body: SignUpRequest): Promise<void> {
  const { data } = await signUp({ body });
  setCredentials(data);
}

export async function signInWithPassword(body: LogInRequest): Promise<void> {
  const { data } = await logIn({ body });
  setCredentials(data);
}

/** Verifies the email in body and signs in. For a signed-in user it confirms their email. */
export async function signInWithCode(
  body: EmailCodeRequest,
  purpose: LoginCodePurpose = 'signIn',
): Promise<void> {
  const { data } = await verifyLoginCode({ body });
  if (purpose === 'resetPassword') setPasswordPromptReason('forgotten');
  else if (data.was_password_cleared) setPasswordPromptReason('cleared');
  setCredentials(data);
}

/** Revokes the token that signOut left in tokenStorage, which also stops its pushes. */
export async function revokeStoredToken(tokenStorage: TokenStorage): Promise<void> {
  try {
    await logOut({ auth: (await tokenStorage.getToken()) ?? undefined });
  } catch (error) {
    // The revocation stays pending, unless the token is already invalid.
    if (!hasErrorCode(error, 'unauthenticated')) return;
  }
  // A sign-in during the request has replaced the stored token.
  if (!useAccountStore.getState().isRevocationPending) return;
  await tokenStorage.deleteToken();
  useAccountStore.setState({ isRevocationPending: false });
}
