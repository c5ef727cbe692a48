import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  listAnnouncements,
  sendEventAnnouncement,
  sendGymAnnouncement,
  sendSessionAnnouncement,
  type Announcement,
  type AnnouncementRequest,
} from './generated';
import { cursorPagination, flattenPages } from './pagination';

const ANNOUNCEMENTS_KEY = ['announcements'] as const;

const SEND_OPERATIONS = {
  gym: sendGymAnnouncement,
  event: sendEventAnnouncement,
  session: sendSessionAnnouncement,
};

/** The gym, event or session whose people receive an announcement. */
export interface AnnouncementAudience {
  type: keyof typeof SEND_OPERATIONS;
  id: string;
  name: string;
}

export function useAnnouncements(gymId: string): UseInfiniteQueryResult<Announcement[]> {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...ANNOUNCEMENTS_KEY, gymId],
    queryFn: async ({ pageParam: cursor }) =>
      (await listAnnouncements({ path: { id: gymId }, query: { cursor } })).data,
    select: flattenPages,
    refetchOnMount: 'always',
  });
}

export function useSendAnnouncement({
  type,
  id,
}: AnnouncementAudience): UseMutationResult<Announcement, Error, AnnouncementRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await SEND_OPERATIONS[type]({ path: { id }, body })).data,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ANNOUNCEMENTS_KEY }),
  });
}
