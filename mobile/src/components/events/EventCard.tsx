import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Event } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import type { Coordinates } from '../../utils/distance';
import { getEventDistanceKm, getEventStatus } from '../../utils/events';
import { joinDetails } from '../../utils/joinDetails';
import { Card, Column, DetailText, Divider, Icon, Row, Text } from '../ui';
import { EventDateTile } from './EventDateTile';
import { EventStatusPill } from './EventStatusPill';
import { EventTypeLabel } from './EventTypeLabel';

interface EventCardProps {
  event: Event;
  /** Adds the distance from this point. */
  origin?: Coordinates;
}

export function EventCard({ event, origin }: EventCardProps): ReactNode {
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { formatEventTime, formatAvailability } = useEventFormatters();
  const status = getEventStatus(event, useCurrentTime());

  return (
    <Card gap="md" onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <Row gap="md" align="flex-start">
        <EventDateTile event={event} />
        <Column flex>
          <Row wrap justify="space-between">
            <EventTypeLabel type={event.type} />
            {origin && (
              <Text variant="captionStrong" color="primary">
                {formatDistance(getEventDistanceKm(event, origin))}
              </Text>
            )}
          </Row>
          <Text variant="section">{event.title}</Text>
          <DetailText variant="caption">
            {joinDetails(formatEventTime(event), event.gym_name)}
          </DetailText>
        </Column>
      </Row>
      <Divider />
      <Row wrap justify="space-between">
        <Text variant="captionStrong">{formatAvailability(event)}</Text>
        {status ? <EventStatusPill status={status} /> : <Icon name="chevron-forward" size={18} />}
      </Row>
    </Card>
  );
}
