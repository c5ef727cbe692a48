import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymEvents } from '../../api/events';
import type { Gym } from '../../api/generated';
import { useMyMemberships, useSelectedGym } from '../../api/memberships';
import { filterEventsByType, type EventTypeFilter } from '../../utils/events';
import { QueryState } from '../query/QueryState';
import { EmptyState, type ButtonProps } from '../ui';
import { EventCardList } from './EventCardList';
import { EventCardsSkeleton } from './EventCardsSkeleton';

interface GymEventListProps {
  type: EventTypeFilter;
  /** The next step that an empty list offers. */
  emptyAction: ButtonProps;
}

/** The events of the selected gym. */
export function GymEventList(props: GymEventListProps): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const membershipsQuery = useMyMemberships();
  const { gym } = useSelectedGym();
  if (gym) return <SelectedGymEvents gym={gym} {...props} />;

  return (
    <QueryState query={membershipsQuery} skeleton={<EventCardsSkeleton />}>
      {() => (
        <EmptyState
          icon="people"
          title={t('empty.noGym.title')}
          message={t('empty.noGym.message')}
          action={{
            label: t('empty.discoverGyms'),
            onPress: () => navigation.navigate('DiscoverGyms'),
          }}
        />
      )}
    </QueryState>
  );
}

function SelectedGymEvents({
  gym,
  type,
  emptyAction,
}: GymEventListProps & { gym: Gym }): ReactNode {
  const { t } = useTranslation('events');
  const { isAdmin } = useSelectedGym();
  const query = useGymEvents(gym.id);
  return (
    <EventCardList
      query={query}
      events={filterEventsByType(query.data ?? [], type)}
      empty={
        <EmptyState
          icon="trophy"
          title={t(`empty.titles.${type}`)}
          message={isAdmin ? t('empty.adminMessage') : t('empty.gymMessage', { gymName: gym.name })}
          action={emptyAction}
        />
      }
    />
  );
}
