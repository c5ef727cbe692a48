import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { useAccountStore } from '../store/accountStore';
import {
  loadAttendanceQueue,
  updateAttendanceQueue,
  useAttendanceQueueStore,
} from '../store/attendanceQueueStore';
import {
  applyMarkResults,
  splitIntoBatches,
  type MarkBatch,
  type MarkResult,
} from '../utils/attendanceQueue';
import { getBackoffDelayMs } from '../utils/backoff';
import { hasErrorCode } from './apiError';
import { cacheConfirmedMarks } from './attendance';
import { submitAttendanceMarks } from './generated';
import { getProfileHeaders } from './httpClient';

/**
 * Sends the pending marks of userId now, when the queue changes, on reconnect, on foreground, and
 * with backoff after a failure. Returns a function that stops it.
 */
export function startAttendanceSync(userId: string, queryClient: QueryClient): () => void {
  let isStopped = false;
  let isSending = false;
  let isSendRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendUntilIdle(): Promise<void> {
    isSending = true;
    while (isSendRequested && !isStopped) {
      isSendRequested = false;
      const [{ status }] = await Promise.allSettled([sendPendingMarks(userId, queryClient)]);
      failureCount = status === 'rejected' ? failureCount + 1 : 0;
      useAttendanceQueueStore.setState({ failureCount });
    }
    isSending = false;
    if (failureCount > 0 && !isStopped) {
      retryTimer = setTimeout(requestSend, getBackoffDelayMs(failureCount));
    }
  }

  function requestSend(): void {
    clearTimeout(retryTimer);
    isSendRequested = true;
    if (!isSending) void sendUntilIdle();
  }

  const unsubscribeFunctions = [
    onlineManager.subscribe(requestSend),
    focusManager.subscribe(requestSend),
    useAttendanceQueueStore.subscribe((state, previousState) => {
      if (state.queuesByUserId[userId] !== previousState.queuesByUserId[userId]) requestSend();
    }),
  ];
  requestSend();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Sends every batch, so that one failure does not block the others, and rejects if any failed. */
async function sendPendingMarks(userId: string, queryClient: QueryClient): Promise<void> {
  const { pendingMarks } = await loadAttendanceQueue(userId);
  await Promise.all(
    splitIntoBatches(pendingMarks).map(async (batch) => {
      const results = await submitBatch(userId, batch);
      const confirmedMarks = batch.marks.filter((_, index) => !results[index]?.rejection_reason);
      await cacheConfirmedMarks(queryClient, { ...batch, marks: confirmedMarks });
      await updateAttendanceQueue(userId, (queue) => applyMarkResults(queue, results));
    }),
  );
}

async function submitBatch(userId: string, batch: MarkBatch): Promise<MarkResult[]> {
  const { user, token } = useAccountStore.getState();
  if (user?.id !== userId || token === null) throw new Error(`user ${userId} is signed out`);

  const marks = batch.marks.map(({ client_op_id, user_id, status, marked_at }) => ({
    client_op_id,
    user_id,
    status,
    marked_at,
  }));
  try {
    const { data } = await submitAttendanceMarks({
      path: { id: batch.sessionId },
      body: { marks },
      auth: token,
      headers: getProfileHeaders(userId),
    });
    return data.items;
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden', 'not_found')) throw error;
    return marks.map(({ client_op_id }) => ({ client_op_id, rejection_reason: 'forbidden' }));
  }
}
