import { useTranslation } from 'react-i18next';

import { useEvent, useEventAttendees } from '../../api/events';
import { getPaginationProps } from '../../api/pagination';
import { GuardianName } from '../../components/family/GuardianName';
import { QueryState } from '../../components/query/QueryState';
import { Avatar, EmptyState, List, ListRow, Screen, StatusPill } from '../../components/ui';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/joinDetails';

export function EventAttendeesScreen({ route }: RootScreenProps<'EventAttendees'>) {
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
              <ListRow
                accessible
                title={item.display_name}
                leading={<Avatar name={item.display_name} photoUrl={item.photo_url} />}
                trailing={item.is_guest && <StatusPill tone="teal" label={t('attendees.guest')} />}
              >
                <GuardianName name={item.guardian_name} />
              </ListRow>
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
