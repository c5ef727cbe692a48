import { BookingsScreen } from '../../screens/schedule/BookingsScreen';
import { SessionDetailScreen } from '../../screens/schedule/SessionDetailScreen';
import { Stack } from '../stack';

export type ScheduleParamList = {
  SessionDetail: { sessionId: string };
  Bookings: undefined;
};

export const scheduleRoutes = (
  <Stack.Group>
    <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
    <Stack.Screen name="Bookings" component={BookingsScreen} />
  </Stack.Group>
);
