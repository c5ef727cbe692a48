import type { Notification } from '../api/generated';
import { useMarkNotificationsRead } from '../api/notifications';
import { openDeepLink } from '../store/linkStore';

/** Returns a function that opens a notification's subject. Offline, it stays unread. */
export function useOpenNotification(): (notification: Notification) => void {
  const { mutate: markRead } = useMarkNotificationsRead();
  return ({ id, link, is_read }) => {
    if (!is_read) markRead({ ids: [id] });
    openDeepLink(link);
  };
}
