import { useTranslation } from 'react-i18next';

import { useEvent, useUpdateEvent } from '../../api/events';
import { EventForm } from '../../components/events/EventForm';
import { QueryState } from '../../components/query/QueryState';
import { Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function EditEventScreen({ route }: RootScreenProps<'EditEvent'>) {
  const { eventId } = route.params;
  const { t } = useTranslation('events');
  const query = useEvent(eventId);
  const { mutateAsync: updateEvent } = useUpdateEvent(eventId);

  if (query.data) return <EventForm event={query.data} onSave={updateEvent} />;
  return (
    <Screen title={t('form.editTitle')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
