import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvent, useUpdateEvent } from '../../api/events';
import type { CreateEventRequest, Event } from '../../api/generated';
import { EventForm } from '../../components/events/EventForm';
import { getEventValues } from '../../components/events/eventFormSchema';
import { QueryState } from '../../components/query/QueryState';
import { Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { getChangedFields } from '../../utils/changedFields';

export function EditEventScreen({ route }: RootScreenProps<'EditEvent'>): ReactNode {
  const { eventId } = route.params;
  const { t } = useTranslation('events');
  const query = useEvent(eventId);

  if (query.data) return <EditEventForm event={query.data} />;
  return (
    <Screen title={t('form.editTitle')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

/** Sends only the edited fields, so that it keeps another admin's concurrent changes. */
function EditEventForm({ event }: { event: Event }): ReactNode {
  const [initialRequest] = useState<CreateEventRequest>(() => ({
    ...getEventValues(event),
    capacity: event.capacity ?? null,
  }));
  const { mutateAsync: updateEvent } = useUpdateEvent(event.id);
  return (
    <EventForm
      event={event}
      onSave={(request) => updateEvent(getChangedFields(initialRequest, request))}
    />
  );
}
