import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyEvents } from '../../api/events';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { hasEnded } from '../../utils/sessions';
import { RowGroup, SectionHeader } from '../ui';
import { EventRow } from './EventRow';

const MAX_ROW_COUNT = 3;

/** The first events that the user has signed up for. */
export function MyEventsSection(): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { data: events = [] } = useMyEvents();
  const currentTime = useCurrentTime();
  const unfinishedEvents = events.filter((event) => !hasEnded(event, currentTime));
  if (unfinishedEvents.length === 0) return null;

  function openSignedUpEvents(): void {
    navigation.navigate('Tabs', { screen: 'Events', params: { filter: 'signedUp' } });
  }

  return (
    <>
      <SectionHeader
        title={t('yourEvents')}
        action={{ label: t('showAll'), onPress: openSignedUpEvents }}
      />
      <RowGroup>
        {unfinishedEvents.slice(0, MAX_ROW_COUNT).map((event) => (
          <EventRow key={event.id} event={event} detail={event.gym_name} />
        ))}
      </RowGroup>
    </>
  );
}
