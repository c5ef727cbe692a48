import { type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { getGymDirectory } from './generated';
import {
  readStoredDirectory,
  writeStoredDirectory,
  type GymDirectorySnapshot,
} from './gymDirectoryStorage';
import { useLiveQuery } from './realtime/liveQuery';

const gymDirectoryKeys = {
  country: (countryCode: string | null) => ['gymDirectory', countryCode] as const,
};

/** The stored directory is only a cache, so a storage failure does not fail the query. */
function logStorageError(error: unknown): undefined {
  console.warn('Failed to access the stored gym directory', error);
}

/** Returns the cached snapshot. One read from storage is published at once, before revalidation. */
async function restoreSnapshot(
  client: QueryClient,
  countryCode: string | null,
): Promise<GymDirectorySnapshot | undefined> {
  const queryKey = gymDirectoryKeys.country(countryCode);
  const snapshot = client.getQueryData<GymDirectorySnapshot>(queryKey);
  if (snapshot) return snapshot;

  const stored = await readStoredDirectory(countryCode).catch(logStorageError);
  if (stored) client.setQueryData(queryKey, stored.snapshot, { updatedAt: stored.updatedAt });
  return stored?.snapshot;
}

async function revalidateSnapshot(
  countryCode: string | null,
  cached: GymDirectorySnapshot | undefined,
): Promise<GymDirectorySnapshot> {
  const { status, headers, data } = await getGymDirectory({
    query: { country_code: countryCode ?? undefined },
    headers: { 'If-None-Match': cached?.etag },
    validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
  });
  if (cached && status === HttpStatusCode.NotModified) return cached;
  return { etag: String(headers.etag), gyms: data.items };
}

/** Returns the listed gyms of countryCode, or of all countries for null. */
export function useGymDirectory(countryCode: string | null): UseQueryResult<GymDirectorySnapshot> {
  return useLiveQuery({
    queryKey: gymDirectoryKeys.country(countryCode),
    queryFn: async ({ client }) => {
      const snapshot = await revalidateSnapshot(
        countryCode,
        await restoreSnapshot(client, countryCode),
      );
      writeStoredDirectory(countryCode, snapshot).catch(logStorageError);
      return snapshot;
    },
    // The ETag already identifies an unchanged directory, without comparing every gym.
    structuralSharing: false,
    meta: { invalidatedBy: [{ type: 'gym_changed' }] },
  });
}
