import { Stack } from '../stack';

export type NotificationParamList = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationRoutes = <Stack.Group>{null}</Stack.Group>;
