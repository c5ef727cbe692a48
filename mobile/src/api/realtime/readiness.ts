import type { Query, QueryClient } from '@tanstack/react-query';

const READY_TIMEOUT_MS = 1_500;

/** True from launch and from each disconnect, until 'ready' arrives or READY_TIMEOUT_MS elapses. */
let isReadyPending = true;
let timer: ReturnType<typeof setTimeout> | undefined;

function hasLiveData({ meta, state }: Query): boolean {
  return state.status === 'success' && (meta?.invalidatedBy ?? []).length > 0;
}

/**
 * Reports whether query has data to show and the next 'ready' message will refetch it. An earlier
 * refetch could miss a change made before the socket is subscribed, and would have to be repeated.
 */
export function isWaitingForReady(query: Query): boolean {
  return isReadyPending && hasLiveData(query);
}

/** Refetches the waiting queries if the socket is not ready within READY_TIMEOUT_MS. */
export function startReadyTimeout(queryClient: QueryClient): void {
  timer = setTimeout(() => {
    isReadyPending = false;
    void queryClient.refetchQueries(
      { type: 'active', stale: true, predicate: hasLiveData },
      { cancelRefetch: false },
    );
  }, READY_TIMEOUT_MS);
}

export function markSocketReady(): void {
  clearTimeout(timer);
  isReadyPending = false;
}

export function markSocketDisconnected(): void {
  clearTimeout(timer);
  isReadyPending = true;
}
