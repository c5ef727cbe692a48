import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { AuthResult, User } from '../api/generated';
import { createStorePersistOptions } from './persistOptions';

/** Why a new password is offered after a sign-in by login code. */
type PasswordPromptReason = 'forgotten' | 'cleared';

interface PersistedAccountState {
  user: User | null;
  /** The acting child profile, or null when the account holder acts. */
  childProfileId: string | null;
  tokenIssuedAtMs: number;
  /** True from sign-out until the server has revoked the token in TokenStorage. */
  isRevocationPending: boolean;
}

interface AccountState extends PersistedAccountState {
  /** Persisted through TokenStorage, never in AsyncStorage. */
  token: string | null;
  hasTokenExpired: boolean;
  passwordPromptReason: PasswordPromptReason | null;
}

const SIGNED_OUT_STATE: AccountState = {
  user: null,
  childProfileId: null,
  tokenIssuedAtMs: 0,
  isRevocationPending: false,
  token: null,
  hasTokenExpired: false,
  passwordPromptReason: null,
};

export const useAccountStore = create<AccountState>()(
  persist(() => SIGNED_OUT_STATE, {
    ...createStorePersistOptions<AccountState, PersistedAccountState>('account'),
    partialize: ({ user, childProfileId, tokenIssuedAtMs, isRevocationPending }) => ({
      user,
      childProfileId,
      tokenIssuedAtMs,
      isRevocationPending,
    }),
  }),
);

export function setCredentials({ token, user }: AuthResult): void {
  useAccountStore.setState({
    token,
    user,
    tokenIssuedAtMs: Date.now(),
    isRevocationPending: false,
    hasTokenExpired: false,
  });
}

export function clearCredentials(): void {
  useAccountStore.setState(SIGNED_OUT_STATE);
}

/** Signs out at once, with or without a connection. useTokenRevocation then revokes the token. */
export function signOut(): void {
  useAccountStore.setState({ ...SIGNED_OUT_STATE, isRevocationPending: true });
}

/** Signs out because the server rejected the token. */
export function expireAuthToken(): void {
  useAccountStore.setState({ ...SIGNED_OUT_STATE, hasTokenExpired: true });
}

/** Replaces the signed-in user. A response that arrives after that user signed out is ignored. */
export function setCurrentUser(user: User): void {
  if (useAccountStore.getState().user?.id === user.id) useAccountStore.setState({ user });
}

/** Like setCurrentUser, for a response that contains only some fields. */
export function updateCurrentUser(changes: Pick<User, 'id'> & Partial<User>): void {
  const { user } = useAccountStore.getState();
  if (user) setCurrentUser({ ...user, ...changes });
}

/** Makes profileId act. Without it, or with the account holder's id, the account holder acts. */
export function selectProfile(profileId?: string): void {
  const isChild = profileId !== undefined && profileId !== useAccountStore.getState().user?.id;
  useAccountStore.setState({ childProfileId: isChild ? profileId : null });
}

/** Returns to the account holder if childId is the acting profile. */
export function deselectChildProfile(childId: string): void {
  if (useAccountStore.getState().childProfileId === childId) selectProfile();
}

export function setPasswordPromptReason(passwordPromptReason: PasswordPromptReason | null): void {
  useAccountStore.setState({ passwordPromptReason });
}

/** Returns how far the user is through signing in, which selects the available screens. */
export function useAuthStatus(): 'signedOut' | 'needsName' | 'needsPassword' | 'signedIn' {
  return useAccountStore(({ user, passwordPromptReason }) => {
    if (!user) return 'signedOut';
    if (user.display_name === '') return 'needsName';
    return passwordPromptReason ? 'needsPassword' : 'signedIn';
  });
}

/** Returns the account holder. Throws when no user is signed in. */
export function useCurrentUser(): User {
  const user = useAccountStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}

/** Returns the id of the acting profile: the selected child profile, or the account holder. */
export function useProfileId(): string {
  const { id: userId } = useCurrentUser();
  return useAccountStore((state) => state.childProfileId) ?? userId;
}

export function useIsActingForChild(): boolean {
  return useAccountStore((state) => state.childProfileId !== null);
}
