import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { EMPTY_QUEUE, type AttendanceQueue } from '../utils/attendanceQueue';
import { useCurrentUser } from './accountStore';

interface AttendanceQueueState {
  /** A copy of the stored queues. It changes only after the storage write has succeeded. */
  queuesByUserId: Partial<Record<string, AttendanceQueue>>;
  /** Consecutive failed attempts to send the signed-in user's pending marks. */
  failureCount: number;
}

export const useAttendanceQueueStore = create<AttendanceQueueState>(() => ({
  queuesByUserId: {},
  failureCount: 0,
}));

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs storage operations one at a time, so that concurrent updates cannot overwrite each other. */
function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

function getStorageKey(userId: string): string {
  return `matspot.attendanceQueue.v1.${userId}`;
}

function publishQueue(userId: string, queue: AttendanceQueue): void {
  useAttendanceQueueStore.setState(({ queuesByUserId }) => ({
    queuesByUserId: { ...queuesByUserId, [userId]: queue },
  }));
}

async function readQueue(userId: string): Promise<AttendanceQueue> {
  const loadedQueue = useAttendanceQueueStore.getState().queuesByUserId[userId];
  if (loadedQueue) return loadedQueue;
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  const queue = json === null ? EMPTY_QUEUE : (JSON.parse(json) as AttendanceQueue);
  publishQueue(userId, queue);
  return queue;
}

export function loadAttendanceQueue(userId: string): Promise<AttendanceQueue> {
  return runExclusively(() => readQueue(userId));
}

/** Stores the result of transform. When storage fails, it rejects and the queue is unchanged. */
export function updateAttendanceQueue(
  userId: string,
  transform: (queue: AttendanceQueue) => AttendanceQueue,
): Promise<void> {
  return runExclusively(async () => {
    const queue = transform(await readQueue(userId));
    await AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(queue));
    publishQueue(userId, queue);
  });
}

export function deleteAttendanceQueue(userId: string): Promise<void> {
  return runExclusively(async () => {
    await AsyncStorage.removeItem(getStorageKey(userId));
    publishQueue(userId, EMPTY_QUEUE);
  });
}

/** Returns the queue of the account holder. */
export function useAttendanceQueue(): AttendanceQueue {
  const { id: userId } = useCurrentUser();
  return useAttendanceQueueStore((state) => state.queuesByUserId[userId] ?? EMPTY_QUEUE);
}

export function usePendingMarkCount(): number {
  return useAttendanceQueue().pendingMarks.length;
}
