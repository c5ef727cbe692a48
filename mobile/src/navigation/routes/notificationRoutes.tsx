import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { Stack } from '../stack';

export type NotificationParamList = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationRoutes = (
  <Stack.Group>
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </Stack.Group>
);
