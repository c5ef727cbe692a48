import {
  clearCredentials,
  selectProfile,
  setCredentials,
  setPasswordPromptReason,
} from '../store/authStore';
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

/** Sign-out completes locally when the server does not answer within this time. */
const SIGN_OUT_TIMEOUT_MS = 3_000;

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

/** Revokes the auth token and signs out. Without a connection it signs out on the device only. */
export async function signOut(): Promise<void> {
  // The server refuses every request that acts for a child profile which has since been deleted.
  selectProfile();
  try {
    await logOut({ timeout: SIGN_OUT_TIMEOUT_MS });
  } catch (error) {
    if (!hasErrorCode(error, 'offline', 'timeout')) throw error;
  } finally {
    clearCredentials();
  }
}
