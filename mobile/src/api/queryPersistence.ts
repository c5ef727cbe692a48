import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { useAccountStore } from '../store/accountStore';
import { isAccessError } from './apiError';
import { CACHE_MAX_AGE_MS } from './queryClient';

export const QUERY_CACHE_STORAGE_KEY = 'matspot.queryCache';

/** Android reads at most 2 MB per AsyncStorage entry, and a UTF-16 unit takes up to 3 bytes. */
export const MAX_SERIALIZED_LENGTH = 600_000;

/** Increment when a persisted response changes shape, to discard the caches of older versions. */
const CACHE_VERSION = 1;

/** Serializes the most recently updated queries that fit in MAX_SERIALIZED_LENGTH. */
function serializeBoundedCache(client: PersistedClient): string {
  let remainingLength = MAX_SERIALIZED_LENGTH;
  const queries = client.clientState.queries
    // A query whose last refetch failed is restored with its data and without the error.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Returns the persistence options for the cache of userId. Another user's cache is discarded. */
export function createQueryPersistOptions(
  userId: string | undefined,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_STORAGE_KEY,
    serialize: serializeBoundedCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, value) => {
        // Writes are throttled, so one can run after sign-out.
        const isSignedIn = userId !== undefined && useAccountStore.getState().user?.id === userId;
        if (isSignedIn) await AsyncStorage.setItem(key, value);
      },
    },
  });
  return {
    persister,
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined && !isAccessError(state.error),
    },
  };
}

export function deletePersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(QUERY_CACHE_STORAGE_KEY);
}
