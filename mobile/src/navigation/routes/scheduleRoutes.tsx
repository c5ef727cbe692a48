import { Stack } from '../stack';

export type ScheduleParamList = {
  SessionDetail: { sessionId: string };
  Bookings: undefined;
};

export const scheduleRoutes = <Stack.Group>{null}</Stack.Group>;
