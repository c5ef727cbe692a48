import 'react-native-gesture-handler/jestSetup';

import { addDeviceListener as mockAddDeviceListener, device as mockDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: (state: { isConnected: boolean }) => void) => {
    listener({ isConnected: mockDevice.isConnected });
    return mockAddDeviceListener('connection', listener).remove;
  },
}));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

jest.mock('expo-linking', () => ({
  createURL: () => 'matspot:///',
  getInitialURL: async () => mockDevice.launchUrl,
  addEventListener: mockAddDeviceListener,
}));

jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageTag: mockDevice.languageTag }];
  const getCalendars = () => [{ uses24hourClock: mockDevice.uses24HourClock }];
  return { getLocales, useLocales: getLocales, getCalendars, useCalendars: getCalendars };
});

// There is no layout engine, so lists are given a viewport of 30 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 1800 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: jest.requireActual('./stores').createResettableStore,
}));
