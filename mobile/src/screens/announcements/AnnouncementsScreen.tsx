import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncements } from '../../api/announcements';
import { useGymMembership } from '../../api/memberships';
import { getPaginationProps } from '../../api/pagination';
import { AnnouncementCard } from '../../components/announcements/AnnouncementCard';
import { CardListSkeleton } from '../../components/query/CardListSkeleton';
import { getAccessibleData, QueryState } from '../../components/query/QueryState';
import { Button, EmptyState, List, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function AnnouncementsScreen({
  navigation,
  route,
}: RootScreenProps<'Announcements'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation('announcements');
  const query = useAnnouncements(gymId);
  const membership = useGymMembership(gymId);

  const openForm = (gymName: string) =>
    navigation.navigate('SendAnnouncement', {
      audience: { type: 'gym', id: gymId, name: gymName },
    });
  const sendAction =
    membership?.role === 'admin'
      ? { label: t('form.title'), onPress: () => openForm(membership.gym.name) }
      : undefined;
  const hasAnnouncements = Boolean(getAccessibleData(query)?.length);
  const footer = hasAnnouncements && sendAction && (
    <Button icon="megaphone-outline" {...sendAction} />
  );

  return (
    <Screen layout="list" title={t('title')} footer={footer}>
      <QueryState query={query} skeleton={<CardListSkeleton />}>
        {(announcements) => (
          <List
            {...getPaginationProps(query)}
            variant="cards"
            data={announcements}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <AnnouncementCard announcement={item} />}
            empty={
              <EmptyState
                icon="megaphone"
                tone="pink"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
                action={sendAction}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
