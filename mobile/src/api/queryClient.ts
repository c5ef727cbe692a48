import { QueryClient } from '@tanstack/react-query';

import { DAY_MS } from '../utils/dates';
import { hasErrorCode } from './apiError';
import type { RealtimeMessage } from './generated';
import { isWaitingForReady } from './realtime/readiness';

type AppQueryMeta = {
  /** Stores the query on the device, so that it is available after an offline cold start. */
  isPersisted?: boolean;
  /**
   * Realtime messages that invalidate the query. An omitted id matches every id. Screens read such
   * a query through the hooks in realtime/liveQuery.ts.
   */
  invalidatedBy?: readonly RealtimeMessage[];
  /** Marks a list of sessions, which a message about an unlisted session does not invalidate. */
  isSessionList?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: AppQueryMeta;
  }
}

export const CACHE_MAX_AGE_MS = 14 * DAY_MS;
const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // networkMode 'always' makes an offline request fail with a visible error instead of pausing.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnMount: (query) => !isWaitingForReady(query),
        refetchOnWindowFocus: (query) => !isWaitingForReady(query),
        refetchOnReconnect: (query) => (isWaitingForReady(query) ? false : 'always'),
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) =>
          failureCount === 0 && hasErrorCode(error, 'service_unavailable'),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
