import type { ReactNode } from 'react';

import { useCreateEvent } from '../../api/events';
import { EventForm } from '../../components/events/EventForm';
import type { RootScreenProps } from '../../navigation/types';

export function CreateEventScreen({ route }: RootScreenProps<'CreateEvent'>): ReactNode {
  const { mutateAsync: createEvent } = useCreateEvent(route.params.gymId);
  return <EventForm onSave={createEvent} />;
}
