import { getActionFromState, getStateFromPath, type PathConfigMap } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParamList } from './types';

const APP_SCHEME_PREFIX = 'matspot://';

const screens: PathConfigMap<RootStackParamList> = {
  Tabs: { screens: { Home: 'home', Schedule: 'schedule', Events: 'events', Progress: 'progress' } },
  Attendance: 'sessions/:sessionId/attendance',
  Bookings: 'bookings',
  ClassTemplates: 'gyms/:gymId/class-templates',
  Closures: 'gyms/:gymId/closures',
  EventDetail: 'events/:eventId',
  GymProfile: 'gyms/:gymId',
  Inbox: 'inbox',
  JoinRequests: 'gyms/:gymId/join-requests',
  JoinWithCode: 'join/:code?',
  SessionDetail: 'sessions/:sessionId',
  Settings: 'settings',
};

/** Returns the child profile that a notification's url concerns. */
export function getLinkProfileId(url: string): string | undefined {
  return /[?&]profile_id=([\da-f-]{36})/.exec(url)?.[1];
}

/** Returns the navigation action for url, or undefined when url names no screen. */
export function getLinkAction(url: string): ReturnType<typeof getActionFromState> {
  // createURL gives the prefix of the running host, such as exp://…/--/ in Expo Go.
  const prefix = [APP_SCHEME_PREFIX, createURL('/')].find((value) => url.startsWith(value));
  if (prefix === undefined) return undefined;
  const state = getStateFromPath(url.slice(prefix.length), { screens });
  return state && getActionFromState(state);
}
