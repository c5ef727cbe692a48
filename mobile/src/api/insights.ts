import {
  keepPreviousData,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  exportAttendance,
  exportMembers,
  getGymInsights,
  listInactiveMembers,
  type GymInsights,
  type InactiveMember,
} from './generated';
import { TRANSFER_TIMEOUT_MS } from './httpClient';
import { cursorPagination, flattenCountedPages, type CountedList } from './pagination';
import { useLiveInfiniteQuery } from './realtime/liveQuery';

const insightKeys = {
  all: ['insights'] as const,
  metrics: (gymId: string, weekCount: number) => [...insightKeys.all, gymId, weekCount] as const,
  inactiveMembers: (gymId: string) => [...insightKeys.all, gymId, 'inactiveMembers'] as const,
};

/** Returns the figures of the last weekCount weeks. The previous period stays while they load. */
export function useInsights(gymId: string, weekCount: number): UseQueryResult<GymInsights> {
  return useQuery({
    queryKey: insightKeys.metrics(gymId, weekCount),
    queryFn: async () =>
      (await getGymInsights({ path: { id: gymId }, query: { week_count: weekCount } })).data,
    placeholderData: keepPreviousData,
    meta: { isPersisted: true },
  });
}

export function useInactiveMembers(
  gymId: string,
): UseInfiniteQueryResult<CountedList<InactiveMember>> {
  return useLiveInfiniteQuery({
    ...cursorPagination,
    queryKey: insightKeys.inactiveMembers(gymId),
    queryFn: async ({ pageParam: cursor }) =>
      (await listInactiveMembers({ path: { id: gymId }, query: { cursor } })).data,
    select: flattenCountedPages,
    meta: { isPersisted: true, invalidatedBy: [{ type: 'membership_changed', gym_id: gymId }] },
  });
}

export interface CsvExport {
  table: 'members' | 'attendance';
  /** Limits attendance to the last weeks. */
  weekCount?: number;
}

export async function downloadCsvExport(
  gymId: string,
  { table, weekCount }: CsvExport,
): Promise<Uint8Array<ArrayBuffer>> {
  // Without a response type, axios returns the file as text and still parses problem details.
  const options = { path: { id: gymId }, responseType: undefined, timeout: TRANSFER_TIMEOUT_MS };
  const { data } = await (table === 'members'
    ? exportMembers(options)
    : exportAttendance({ ...options, query: { week_count: weekCount } }));
  // Some platforms drop the byte order mark while decoding, and Excel needs it to read UTF-8.
  return new TextEncoder().encode(data.replace(/^\ufeff?/, '\ufeff'));
}
