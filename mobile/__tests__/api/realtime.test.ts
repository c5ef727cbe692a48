import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { WebSocketServer } from 'ws';

import type { RealtimeMessage } from '../../src/api/generated';
import { createQueryClient } from '../../src/api/queryClient';
import { connectRealtime, getReconnectDelayMs } from '../../src/api/realtime/connection';
import {
  BATCH_INTERVAL_MS,
  createMessageBatcher,
  invalidateAffectedQueries,
} from '../../src/api/realtime/invalidation';

const SESSION_CHANGED: RealtimeMessage = { type: 'session_changed', gym_id: 'a', session_id: '1' };

function observeGymQuery(queryFn = jest.fn().mockResolvedValue('data')) {
  const queryClient = createQueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: ['schedule'],
    queryFn,
    initialData: 'initial',
    meta: { invalidatedBy: [{ type: 'session_changed', gym_id: 'a' }] },
  });
  observer.subscribe(jest.fn());
  return { queryClient, observer, queryFn };
}

describe('invalidation', () => {
  afterEach(() => void jest.useRealTimers());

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

  test('a burst of 100 messages in 2 seconds causes 2 refetches', async () => {
    jest.useFakeTimers();
    const { queryClient, queryFn } = observeGymQuery();
    const batcher = createMessageBatcher((batch) => invalidateAffectedQueries(queryClient, batch));

    for (let index = 0; index < 100; index += 1) {
      batcher.add(SESSION_CHANGED);
      await jest.advanceTimersByTimeAsync(20);
    }
    await jest.advanceTimersByTimeAsync(5 * BATCH_INTERVAL_MS);

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  test('a message that arrives during a request causes another request', async () => {
    const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
    const { queryClient, observer } = observeGymQuery(queryFn);
    void observer.refetch();

    await invalidateAffectedQueries(queryClient, [SESSION_CHANGED]);

    expect(observer.getCurrentResult().data).toBe('after');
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
