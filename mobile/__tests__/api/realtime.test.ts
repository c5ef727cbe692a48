import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { WebSocketServer } from 'ws';

import type { RealtimeMessage } from '../../src/api/generated';
import { createQueryClient } from '../../src/api/queryClient';
import { connectRealtime, getReconnectDelayMs } from '../../src/api/realtime/connection';
import { invalidateAffectedQueries } from '../../src/api/realtime/invalidation';
import {
  BATCH_INTERVAL_MS,
  createMessageBatcher,
  MAX_BATCH_DELAY_MS,
} from '../../src/api/realtime/messageBatcher';
import { HOUR_MS } from '../../src/utils/dates';

const SESSION_CHANGED: RealtimeMessage = { type: 'session_changed', gym_id: 'a', session_id: '1' };
const BURST = Array<RealtimeMessage>(100).fill(SESSION_CHANGED);

function observeGymQuery({
  queryFn = jest.fn().mockResolvedValue('data'),
  updatedAtMs = Date.now(),
} = {}) {
  const queryClient = createQueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: ['schedule'],
    queryFn,
    initialData: 'initial',
    initialDataUpdatedAt: updatedAtMs,
    meta: { invalidatedBy: [{ type: 'session_changed', gym_id: 'a' }] },
  });
  observer.subscribe(jest.fn());
  return { queryClient, observer, queryFn };
}

describe('invalidation', () => {
  test.each<[RealtimeMessage, number]>([
    [SESSION_CHANGED, 1],
    [{ type: 'session_changed' }, 1],
    [{ type: 'ready' }, 1],
    [{ type: 'session_changed', gym_id: 'b' }, 0],
    [{ type: 'event_changed', gym_id: 'a' }, 0],
  ])('%j causes %i refetches', async (message, expectedCount) => {
    const { queryClient, queryFn } = observeGymQuery();

    await invalidateAffectedQueries(queryClient, [message]);

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  });

  test('a burst marks a hidden query as stale without refetching it', async () => {
    const { queryClient, observer, queryFn } = observeGymQuery();

    await invalidateAffectedQueries(queryClient, BURST);

    expect(queryFn).not.toHaveBeenCalled();
    expect(observer.getCurrentResult().isStale).toBe(true);
  });

  test('another message within a burst refetches a hidden query', async () => {
    const { queryClient, queryFn } = observeGymQuery();

    await invalidateAffectedQueries(queryClient, [...BURST, { type: 'ready' }]);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  test('a stale query that mounts before ready is refetched once', async () => {
    const { queryClient, queryFn } = observeGymQuery({ updatedAtMs: Date.now() - HOUR_MS });

    await invalidateAffectedQueries(queryClient, [{ type: 'ready' }]);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  test('a message that arrives during a request causes another request', async () => {
    const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
    const { queryClient, observer } = observeGymQuery({ queryFn });
    void observer.refetch();

    await invalidateAffectedQueries(queryClient, [SESSION_CHANGED]);

    expect(observer.getCurrentResult().data).toBe('after');
  });
});

describe('batching', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  /** Adds messageCount session_changed messages, evenly spaced over durationMs. */
  function batchMessages(messageCount: number, durationMs: number) {
    const onBatch = jest.fn();
    const batcher = createMessageBatcher(onBatch);
    for (let index = 0; index < messageCount; index += 1) {
      batcher.add(SESSION_CHANGED);
      jest.advanceTimersByTime(durationMs / messageCount);
    }
    return { batcher, onBatch };
  }

  test.each([0, 2_000, 5_000, 10_000])('100 messages in %i ms are one batch', (durationMs) => {
    const { onBatch } = batchMessages(100, durationMs);

    jest.runAllTimers();

    expect(onBatch.mock.calls).toEqual([[BURST]]);
  });

  test('a longer burst is passed on after each maximum delay', () => {
    const { onBatch } = batchMessages(300, 3 * MAX_BATCH_DELAY_MS);

    expect(onBatch).toHaveBeenCalledTimes(3);
  });

  test('a few messages per interval are passed on after each interval', () => {
    const { onBatch } = batchMessages(6, 3 * BATCH_INTERVAL_MS);

    expect(onBatch).toHaveBeenCalledTimes(3);
  });

  test('a single notification is passed on at once', () => {
    const onBatch = jest.fn();

    createMessageBatcher(onBatch).add({ type: 'notification_created' });

    expect(onBatch).toHaveBeenCalledTimes(1);
  });

  test('a notification during a burst waits at most one interval', () => {
    const { batcher, onBatch } = batchMessages(100, 2.5 * BATCH_INTERVAL_MS);

    batcher.add({ type: 'notification_created' });
    jest.advanceTimersByTime(BATCH_INTERVAL_MS);

    expect(onBatch).toHaveBeenCalledTimes(1);
  });
});

describe('connection', () => {
  test('authenticates again after the server closes the socket', async () => {
    const frames: string[] = [];
    const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
    socketServer.on('connection', (socket) =>
      socket.on('message', (frame) => {
        frames.push(String(frame));
        socket.close();
      }),
    );
    await once(socketServer, 'listening');
    const apiBaseUrl = `http://127.0.0.1:${(socketServer.address() as AddressInfo).port}`;

    const disconnect = connectRealtime({
      apiBaseUrl,
      token: 'secret',
      onMessage: jest.fn(),
      onRejected: jest.fn(),
    });

    try {
      await waitFor(() => expect(frames[1]).toBe('{"token":"secret"}'));
    } finally {
      disconnect();
      socketServer.close();
    }
  });

  test.each([
    [1, 500, 1_000],
    [4, 4_000, 8_000],
    [20, 15_000, 30_000],
  ])('waits after %i failures between %i and %i ms', (failureCount, minDelayMs, maxDelayMs) => {
    const delayMs = getReconnectDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  });
});
