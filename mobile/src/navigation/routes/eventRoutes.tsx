import { Stack } from '../stack';

export type EventParamList = {
  EventDetail: { eventId: string };
  ManageEvents: { gymId: string };
};

export const eventRoutes = <Stack.Group>{null}</Stack.Group>;
