import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncements } from '../../api/announcements';
import { useGymMembership } from '../../api/memberships';
import { getPaginationProps } from '../../api/pagination';
import { AnnouncementCard } from '../../components/announcements/AnnouncementCard';
import { QueryState } from '../../components/query/QueryState';
import { Button, EmptyState, List, Screen, Skeleton, SkeletonCards } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

const skeleton = (
  <Skeleton>
    <SkeletonCards count={3} />
  </Skeleton>
);

export function AnnouncementsScreen({
  navigation,
  route,
}: RootScreenProps<'Announcements'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation('announcements');
  const query = useAnnouncements(gymId);
  const membership = useGymMembership(gymId);

  const footer = membership?.role === 'admin' && (
    <Button
      icon="megaphone-outline"
      label={t('form.title')}
      onPress={() =>
        navigation.navigate('SendAnnouncement', {
          audience: { type: 'gym', id: gymId, name: membership.gym.name },
        })
      }
    />
  );

  return (
    <Screen layout="list" title={t('title')} footer={footer}>
      <QueryState query={query} skeleton={skeleton}>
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
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
