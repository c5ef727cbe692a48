import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccountStore } from '../store/accountStore';
import { deletePushToken, registerPushToken, type PushTokenRequest } from './generated';

async function savePushToken(pushToken: PushTokenRequest | null): Promise<PushTokenRequest | null> {
  await (pushToken ? registerPushToken({ body: pushToken }) : deletePushToken());
  return pushToken;
}

/**
 * Saves pushToken once per launch and auth token. null deletes the registration, which enables the
 * email fallback. As a query, a failed request is repeated on reconnect and in the foreground.
 */
export function usePushTokenRegistration(pushToken: PushTokenRequest | null | undefined): void {
  const tokenIssuedAtMs = useAccountStore((state) => state.tokenIssuedAtMs);
  useQuery({
    queryKey: ['pushTokenRegistration', tokenIssuedAtMs, { pushToken }],
    queryFn: pushToken === undefined ? skipToken : () => savePushToken(pushToken),
    staleTime: Infinity,
    gcTime: 0,
  });
}
