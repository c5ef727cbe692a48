import { useTranslation } from 'react-i18next';

import type { Notification } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon, IconTile, ListRow, Text } from '../ui';
import { getNotificationAppearance } from './notificationAppearance';

interface NotificationRowProps {
  notification: Notification;
  currentTime: Date;
  onPress: (notification: Notification) => void;
}

export function NotificationRow({ notification, currentTime, onPress }: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const { formatRecentTime } = useFormatters();
  const { type, title, body, is_read: isRead } = notification;
  const time = formatRecentTime(notification.created_at, currentTime);
  const label = `${title}, ${body}, ${time}`;

  return (
    <ListRow
      aria-label={isRead ? label : `${t('inbox.unread')}, ${label}`}
      leading={<IconTile {...getNotificationAppearance(type)} />}
      title={title}
      trailing={!isRead && <Icon name="ellipse" size={10} color="primary" />}
      chevron={false}
      onPress={() => onPress(notification)}
    >
      <Text color={isRead ? 'textSecondary' : 'text'}>{body}</Text>
      <Text variant="caption">{time}</Text>
    </ListRow>
  );
}
