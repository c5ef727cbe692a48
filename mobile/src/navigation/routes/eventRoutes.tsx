import type { ListPeriod } from '../../api/generated';
import { CreateEventScreen } from '../../screens/events/CreateEventScreen';
import { EditEventScreen } from '../../screens/events/EditEventScreen';
import { EventAttendeesScreen } from '../../screens/events/EventAttendeesScreen';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import { ManageEventsScreen } from '../../screens/events/ManageEventsScreen';
import { Stack } from '../stack';

export type EventParamList = {
  CreateEvent: { gymId: string };
  EditEvent: { eventId: string };
  EventAttendees: { eventId: string };
  EventDetail: { eventId: string };
  ManageEvents: { gymId: string; initialPeriod?: ListPeriod };
};

export const eventRoutes = (
  <Stack.Group>
    <Stack.Screen name="CreateEvent" component={CreateEventScreen} />
    <Stack.Screen name="EditEvent" component={EditEventScreen} />
    <Stack.Screen name="EventAttendees" component={EventAttendeesScreen} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="ManageEvents" component={ManageEventsScreen} />
  </Stack.Group>
);
