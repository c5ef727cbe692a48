import type { ReactNode } from 'react';

import { useInbox, useMarkNotificationsRead } from '../../api/notifications';
import { useOpenNotification } from '../../hooks/useOpenNotification';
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

  const { id, type, title, body } = notice;
  return (
    <Banner
      {...getNotificationAppearance(type)}
      message={type === 'waitlist_promotion' ? body : `${title}\n${body}`}
      onPress={() => openNotification(notice)}
      onDismiss={() => markRead({ ids: [id] }, { onError: showErrorToast })}
    />
  );
}
