import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from '../calendar';

/** From this version on, the event dialog runs outside the app and needs no permission. */
const MIN_PERMISSIONLESS_IOS_VERSION = 17;

function requiresPermission(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_PERMISSIONLESS_IOS_VERSION;
}

// The legacy entry point is the only one that opens the dialog without access to a calendar.
export const nativeCalendar: CalendarService = {
  addEntry: async ({ startsAt, endsAt, ...details }) => {
    if (requiresPermission() && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    const { action } = await createEventInCalendarAsync({
      ...details,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    });
    return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
