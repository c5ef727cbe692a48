import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useCurrentUser } from '../store/accountStore';
import {
  listNotifications,
  markNotificationsRead,
  type MarkNotificationsReadRequest,
  type Notification,
  type NotificationPage,
} from './generated';
import { cursorPagination, flattenPages } from './pagination';
import { useLiveInfiniteQuery } from './realtime/liveQuery';

// The inbox belongs to the account, so its key has no profile id.
const INBOX_KEY = ['notifications'] as const;

export interface Inbox {
  notifications: Notification[];
  unreadCount: number;
}

function selectInbox(data: InfiniteData<NotificationPage>): Inbox {
  return { notifications: flattenPages(data), unreadCount: data.pages[0]?.unread_count ?? 0 };
}

export function useInbox(): UseInfiniteQueryResult<Inbox> {
  // The server renders the texts in the account's language.
  const { language } = useCurrentUser();
  return useLiveInfiniteQuery({
    ...cursorPagination,
    queryKey: [...INBOX_KEY, language],
    queryFn: async ({ pageParam: cursor }) => (await listNotifications({ query: { cursor } })).data,
    select: selectInbox,
    meta: {
      isPersisted: true,
      // A notification counts as read once its booking or join request has ended.
      invalidatedBy: [
        { type: 'notification_created' },
        { type: 'booking_changed' },
        { type: 'membership_changed' },
      ],
    },
  });
}

/** Marks the notifications in ids as read, or all of them when ids is omitted. */
export function useMarkNotificationsRead(): UseMutationResult<
  unknown,
  Error,
  MarkNotificationsReadRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => markNotificationsRead({ body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX_KEY }),
  });
}
