import type { ReactNode } from 'react';

import { useInbox, useMarkNotificationsRead } from '../../api/notifications';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { getLinkProfileId } from '../../navigation/deepLinks';
import { showErrorToast } from '../../services/feedback';
import { findHomeNotice } from '../../utils/notices';
import { Banner } from '../ui';
import { getNotificationAppearance } from './notificationAppearance';

interface NoticeBannerProps {
  /** Rendered when no notification is unread. */
  fallback?: ReactNode;
}

/** The newest unread notification. */
export function NoticeBanner({ fallback }: NoticeBannerProps) {
  const { data: inbox } = useInbox();
  const { mutate: markRead } = useMarkNotificationsRead();
  const openNotification = useOpenNotification();
  const notice = findHomeNotice(inbox?.notifications ?? []);
  if (!notice) return fallback;

  const { id, type, title, body, link } = notice;
  // A promotion's body is complete by itself, unless its title names a child.
  const isBodyComplete = type === 'waitlist_promotion' && !getLinkProfileId(link);
  return (
    <Banner
      {...getNotificationAppearance(type)}
      title={isBodyComplete ? undefined : title}
      message={body}
      onPress={() => openNotification(notice)}
      onDismiss={() => markRead({ ids: [id] }, { onError: showErrorToast })}
    />
  );
}
