import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEvent } from '../../api/events';
import type { Event } from '../../api/generated';
import { AddToCalendarRow } from '../../components/calendar/AddToCalendarRow';
import { EventCapacity } from '../../components/events/EventCapacity';
import { EventFacts } from '../../components/events/EventFacts';
import { EventSignupFooter } from '../../components/events/EventSignupFooter';
import { EventStaffActions } from '../../components/events/EventStaffActions';
import { EventStatusPill } from '../../components/events/EventStatusPill';
import { EventTypeLabel } from '../../components/events/EventTypeLabel';
import { ActingProfileMenu } from '../../components/family/ActingProfileMenu';
import { DetailSkeleton } from '../../components/query/DetailSkeleton';
import { getAccessibleData, QueryState } from '../../components/query/QueryState';
import { Banner, Card, Column, Row, RowGroup, Screen, Text } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { RootScreenProps } from '../../navigation/types';
import { eventTypeTones, spacing } from '../../theme';
import { getEventStatus, isOpenForSignup } from '../../utils/events';

export function EventDetailScreen({ route }: RootScreenProps<'EventDetail'>): ReactNode {
  const query = useEvent(route.params.eventId);
  const currentTime = useCurrentTime();
  const event = getAccessibleData(query);

  return (
    <Screen
      titleContent={<ActingProfileMenu purpose="booking" />}
      gradient={event && eventTypeTones[event.type]}
      footer={
        event &&
        isOpenForSignup(event, currentTime) && <EventSignupFooter key={event.id} event={event} />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(data) => <EventContent event={data} />}
      </QueryState>
    </Screen>
  );
}

function EventContent({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('events');
  const currentTime = useCurrentTime();
  const status = getEventStatus(event, currentTime);
  const audience = event.is_open ? t('detail.open') : t('detail.membersOnly');

  return (
    <>
      <Column gap="sm" style={styles.heading}>
        <Row wrap justify="space-between" style={styles.labels}>
          <EventTypeLabel type={event.type} />
          {status && <EventStatusPill status={status} />}
        </Row>
        <Text role="heading" variant="title">
          {event.title}
        </Text>
        <Text color="neutral">{audience}</Text>
      </Column>
      {status === 'cancelled' && <Banner tone="danger" message={t('detail.cancelled')} />}
      <EventFacts event={event} />
      {status !== 'cancelled' && <EventCapacity event={event} />}
      {event.description !== '' && (
        <Card>
          <Text selectable>{event.description}</Text>
        </Card>
      )}
      {isOpenForSignup(event, currentTime) && (
        <RowGroup>
          <AddToCalendarRow subject={event} title={event.title} notes={event.description} />
        </RowGroup>
      )}
      <EventStaffActions event={event} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.sm },
  // The height of a status pill, so that the content does not move when one appears.
  labels: { minHeight: 24 },
});
