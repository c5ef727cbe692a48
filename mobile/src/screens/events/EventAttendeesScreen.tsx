import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvent, useEventAttendees } from '../../api/events';
import { getPaginationProps } from '../../api/pagination';
import { GuardianName } from '../../components/family/GuardianName';
import { QueryState } from '../../components/query/QueryState';
import { EmptyState, List, PersonRow, Screen, StatusPill } from '../../components/ui';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/joinDetails';

export function EventAttendeesScreen({ route }: RootScreenProps<'EventAttendees'>): ReactNode {
  const { eventId } = route.params;
  const { t } = useTranslation('events');
  const { formatSignupCount } = useEventFormatters();
  const { data: event } = useEvent(eventId);
  const attendeesQuery = useEventAttendees(eventId);

  return (
    <Screen
      layout="list"
      title={t('attendees.title')}
      subtitle={event && joinDetails(formatSignupCount(event), event.title)}
    >
      <QueryState query={attendeesQuery}>
        {(attendees) => (
          <List
            {...getPaginationProps(attendeesQuery)}
            data={attendees}
            keyExtractor={({ user_id }) => user_id}
            renderItem={({ item }) => (
              <PersonRow
                accessible
                person={item}
                trailing={item.is_guest && <StatusPill tone="teal" label={t('attendees.guest')} />}
              >
                <GuardianName name={item.guardian_name} />
              </PersonRow>
            )}
            empty={
              <EmptyState
                icon="people"
                title={t('attendees.emptyTitle')}
                message={t('attendees.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
