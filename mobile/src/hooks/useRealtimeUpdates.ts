import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { accountQueryOptions } from '../api/account';
import { connectRealtime } from '../api/realtime/connection';
import { invalidateAffectedQueries } from '../api/realtime/invalidation';
import { createMessageBatcher } from '../api/realtime/messageBatcher';
import {
  markSocketDisconnected,
  markSocketReady,
  startReadyTimeout,
} from '../api/realtime/readiness';
import { useDeviceServices } from '../services/deviceServices';
import { useAccountStore } from '../store/accountStore';
import { useIsInForeground, useIsOnline } from './useConnectivity';

/** Refetches the queries that realtime messages affect, while online and in the foreground. */
export function useRealtimeUpdates(): void {
  const { apiBaseUrl } = useDeviceServices();
  const queryClient = useQueryClient();
  const token = useAccountStore((state) => state.token);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!token || !isOnline || !isInForeground) return;
    const batcher = createMessageBatcher(
      (messages) => void invalidateAffectedQueries(queryClient, messages),
    );
    startReadyTimeout(queryClient);
    const disconnect = connectRealtime({
      apiBaseUrl,
      token,
      onMessage: (message) => {
        if (message.type === 'ready') markSocketReady();
        batcher.add(message);
      },
      // The 401 response to this request signs the user out.
      onRejected: () => void queryClient.refetchQueries({ queryKey: accountQueryOptions.queryKey }),
    });
    return () => {
      disconnect();
      batcher.cancel();
      markSocketDisconnected();
    };
  }, [apiBaseUrl, isInForeground, isOnline, queryClient, token]);
}
