import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox, useMarkNotificationsRead } from '../../api/notifications';
import { getPaginationProps } from '../../api/pagination';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { QueryState } from '../../components/query/QueryState';
import { EmptyState, IconButton, List, Screen } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import type { RootScreenProps } from '../../navigation/types';
import { showErrorToast } from '../../services/feedback';

export function InboxScreen({ navigation }: RootScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation('notifications');
  const inboxQuery = useInbox();
  const markRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();
  const currentTime = useCurrentTime();
  const unreadCount = inboxQuery.data?.unreadCount ?? 0;
  const settingsAction = {
    label: t('inbox.openSettings'),
    onPress: () => navigation.navigate('NotificationSettings'),
  };

  return (
    <Screen
      layout="list"
      title={t('inbox.title')}
      subtitle={unreadCount > 0 ? t('inbox.unreadCount', { unreadCount }) : undefined}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            label={t('inbox.markAllRead')}
            pending={markRead.isPending}
            onPress={() => markRead.mutate({}, { onError: showErrorToast })}
          />
        )
      }
    >
      <QueryState query={inboxQuery}>
        {({ notifications }) => (
          <List
            {...getPaginationProps(inboxQuery)}
            data={notifications}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <NotificationRow
                notification={item}
                currentTime={currentTime}
                onPress={openNotification}
              />
            )}
            empty={
              <EmptyState
                icon="notifications"
                title={t('inbox.emptyTitle')}
                message={t('inbox.emptyMessage')}
                action={settingsAction}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
