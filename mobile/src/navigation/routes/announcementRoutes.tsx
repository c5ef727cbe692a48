import type { AnnouncementAudience } from '../../api/announcements';
import { AnnouncementsScreen } from '../../screens/announcements/AnnouncementsScreen';
import { SendAnnouncementScreen } from '../../screens/announcements/SendAnnouncementScreen';
import { Stack } from '../stack';

export type AnnouncementParamList = {
  Announcements: { gymId: string };
  SendAnnouncement: { audience: AnnouncementAudience };
};

export const announcementRoutes = (
  <Stack.Group>
    <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
    <Stack.Screen name="SendAnnouncement" component={SendAnnouncementScreen} />
  </Stack.Group>
);
