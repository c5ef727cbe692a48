import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EventFilter } from '../utils/events';
import type { AnnouncementParamList } from './routes/announcementRoutes';
import type { AttendanceParamList } from './routes/attendanceRoutes';
import type { AuthParamList } from './routes/authRoutes';
import type { ClosureParamList } from './routes/closureRoutes';
import type { DiscoverParamList } from './routes/discoverRoutes';
import type { EventParamList } from './routes/eventRoutes';
import type { FamilyParamList } from './routes/familyRoutes';
import type { GymParamList } from './routes/gymRoutes';
import type { NotificationParamList } from './routes/notificationRoutes';
import type { RankParamList } from './routes/rankRoutes';
import type { ScheduleParamList } from './routes/scheduleRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { TemplateParamList } from './routes/templateRoutes';

export type TabParamList = {
  Home: undefined;
  Schedule: undefined;
  Events: { filter?: EventFilter } | undefined;
  Progress: undefined;
  Discover: undefined;
  Manage: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AnnouncementParamList &
  AttendanceParamList &
  AuthParamList &
  ClosureParamList &
  DiscoverParamList &
  EventParamList &
  FamilyParamList &
  GymParamList &
  NotificationParamList &
  RankParamList &
  ScheduleParamList &
  SettingsParamList &
  TemplateParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
