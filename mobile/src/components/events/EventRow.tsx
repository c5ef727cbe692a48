import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Event } from '../../api/generated';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import type { EventStatus } from '../../utils/events';
import { joinDetails } from '../../utils/joinDetails';
import { ListRow } from '../ui';
import { EventDateTile } from './EventDateTile';
import { EventStatusPill } from './EventStatusPill';

interface EventRowProps {
  event: Event;
  /** Follows the event's time in the subtitle. */
  detail: string;
  status?: EventStatus;
}

export function EventRow({ event, detail, status }: EventRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatEventTime } = useEventFormatters();
  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails(formatEventTime(event), detail)}
      leading={<EventDateTile event={event} />}
      status={status && <EventStatusPill status={status} />}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}
