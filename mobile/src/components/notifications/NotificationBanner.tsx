import type { ReactNode } from 'react';

import { useInbox, useMarkNotificationsRead } from '../../api/notifications';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { getLinkProfileId } from '../../navigation/deepLinks';
import { showErrorToast } from '../../services/feedback';
import { findHomeNotification } from '../../utils/notifications';
import { Banner } from '../ui';
import { getNotificationAppearance } from './notificationAppearance';

interface NotificationBannerProps {
  /** Rendered when no notification is unread. */
  fallback?: ReactNode;
}

/** One unread notification. Dismissing it reveals the next. */
export function NotificationBanner({ fallback }: NotificationBannerProps): ReactNode {
  const { data: inbox } = useInbox();
  const { mutate: markRead } = useMarkNotificationsRead();
  const openNotification = useOpenNotification();
  const notification = findHomeNotification(inbox?.notifications ?? []);
  if (!notification) return fallback;

  const { id, type, title, body, link } = notification;
  // A promotion's body is complete by itself, unless its title names a child.
  const isBodyComplete = type === 'waitlist_promotion' && !getLinkProfileId(link);
  return (
    <Banner
      key={id}
      {...getNotificationAppearance(type)}
      title={isBodyComplete ? undefined : title}
      message={body}
      onPress={() => openNotification(notification)}
      onDismiss={() => markRead({ ids: [id] }, { onError: showErrorToast })}
    />
  );
}
