import { skipToken, useQuery } from '@tanstack/react-query';

import { useAuthStore } from '../store/authStore';
import { registerPushToken, type PushTokenRequest } from './generated';

/**
 * Registers pushToken once per launch and auth token. It is a query, so that a failed request is
 * repeated on reconnect and when the app returns to the foreground.
 */
export function usePushTokenRegistration(pushToken: PushTokenRequest | undefined): void {
  const tokenIssuedAtMs = useAuthStore((state) => state.tokenIssuedAtMs);
  useQuery({
    queryKey: ['pushTokenRegistration', tokenIssuedAtMs, pushToken],
    queryFn: pushToken
      ? async () => (await registerPushToken({ body: pushToken })).status
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}
