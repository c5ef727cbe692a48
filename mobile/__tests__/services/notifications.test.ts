import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from '../../src/services/native/notifications';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications =
  jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');

beforeEach(() => jest.clearAllMocks());

function createResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

/** Returns the subscriber, and a function that taps a notification with the given data. */
function subscribeToLinks(launchResponse: object | null = null) {
  const onOpen = jest.fn();
  expoNotifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  nativeNotifications.subscribeToOpenedLinks(onOpen);
  const [listener] = expoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { onOpen, tapNotification: (data: object) => listener(createResponse(data)) };
}

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['askable', { granted: false, canAskAgain: true }],
  ['blocked', { granted: false, canAskAgain: false }],
])('the permission is %s for %j', async (expectedPermission, status) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await nativeNotifications.getPermission()).toBe(expectedPermission);
});

test('requesting the permission creates the channel on Android only', async () => {
  expoNotifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  const channel = [
    'default',
    { name: 'Classes and events', importance: Notifications.AndroidImportance.HIGH },
  ];

  await nativeNotifications.requestPermission();

  expect(expoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [channel] : [],
  );
});

test('returns the native device token with its platform', async () => {
  expoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

  expect(await nativeNotifications.getPushToken()).toEqual({ token: 'abc', platform: Platform.OS });
});

test('reports a changed device token', () => {
  const onChange = jest.fn();
  nativeNotifications.subscribeToPushToken(onChange);
  const [listener] = expoNotifications.addPushTokenListener.mock.lastCall;

  listener({ type: Platform.OS, data: 'new' });

  expect(onChange).toHaveBeenCalledWith({ token: 'new', platform: Platform.OS });
});

test('does not listen for device tokens in Expo Go', () => {
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

  nativeNotifications.subscribeToPushToken(jest.fn());

  expect(expoNotifications.addPushTokenListener).not.toHaveBeenCalled();
});

test('reports and clears the notification that launched the app', () => {
  const { onOpen } = subscribeToLinks(createResponse({ link: 'matspot://bookings' }));

  expect(onOpen).toHaveBeenCalledWith('matspot://bookings');
  expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a notification that is tapped while the app runs', () => {
  const { onOpen, tapNotification } = subscribeToLinks();

  tapNotification({ link: 'matspot://inbox' });

  expect(onOpen).toHaveBeenCalledWith('matspot://inbox');
});

test('ignores a notification without a link', () => {
  const { onOpen, tapNotification } = subscribeToLinks();

  tapNotification({});

  expect(onOpen).not.toHaveBeenCalled();
});
