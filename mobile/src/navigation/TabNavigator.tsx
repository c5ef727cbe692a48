import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useGymOverview } from '../api/gyms';
import { useSelectedGym } from '../api/memberships';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ManageScreen } from '../screens/manage/ManageScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** For an admin of the selected gym, Manage replaces Discover. */
export function TabNavigator(): ReactNode {
  const { gym, isAdmin } = useSelectedGym();
  const { data: overview } = useGymOverview(isAdmin ? gym?.id : undefined);
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      {!isAdmin && <Tab.Screen name="Discover" component={DiscoverScreen} />}
      {isAdmin && (
        <Tab.Screen
          name="Manage"
          component={ManageScreen}
          options={{ tabBarBadge: overview?.pending_request_count }}
        />
      )}
    </Tab.Navigator>
  );
}
