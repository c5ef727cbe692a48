import { useEffect } from 'react';

import { revokeStoredToken } from '../api/auth';
import type { TokenStorage } from '../services/tokenStorage';
import { useAccountStore } from '../store/accountStore';
import { useIsInForeground, useIsOnline } from './useConnectivity';

/** Revokes the token after sign-out. A failure is retried on reconnect, resume and launch. */
export function useTokenRevocation(tokenStorage: TokenStorage): void {
  const isRevocationPending = useAccountStore((state) => state.isRevocationPending);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isRevocationPending && isOnline && isInForeground) void revokeStoredToken(tokenStorage);
  }, [isInForeground, isOnline, isRevocationPending, tokenStorage]);
}
