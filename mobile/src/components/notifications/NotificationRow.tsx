import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Notification } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { Column, DetailText, Icon, IconTile, Row, Text, Touchable } from '../ui';
import { getNotificationAppearance } from './notificationAppearance';

interface NotificationRowProps {
  notification: Notification;
  currentTime: Date;
  onPress: (notification: Notification) => void;
}

export function NotificationRow({
  notification,
  currentTime,
  onPress,
}: NotificationRowProps): ReactNode {
  const { t } = useTranslation('notifications');
  const { formatRecentTime } = useFormatters();
  const { type, title, body, is_read: isRead } = notification;
  const time = formatRecentTime(notification.created_at, currentTime);
  const label = `${title}, ${body}, ${time}`;

  return (
    <Touchable
      aria-label={isRead ? label : `${t('inbox.unread')}, ${label}`}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <IconTile {...getNotificationAppearance(type)} />
      <Column flex gap="xs">
        <DetailText variant="row">{title}</DetailText>
        <Text color={isRead ? 'textSecondary' : 'text'}>{body}</Text>
        <Row gap="xs">
          {!isRead && <Icon name="ellipse" size={10} color="primary" />}
          <Text variant="caption" color={isRead ? 'textSecondary' : 'primary'}>
            {time}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
});
