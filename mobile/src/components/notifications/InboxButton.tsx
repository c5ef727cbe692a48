import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '../../api/notifications';
import { IconButton } from '../ui';

export function InboxButton(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useInbox().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      color="text"
      label={unreadCount > 0 ? t('inbox.buttonWithUnread', { unreadCount }) : t('inbox.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
