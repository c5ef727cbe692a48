import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushTokenRequest } from '../../api/generated';
import { i18n } from '../../i18n/i18n';
import type { NotificationService, PushPermission } from '../notifications';

/** Equals defaultChannel in app.config.ts. */
const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 and later show the permission dialog and issue a token only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('androidChannelName', { ns: 'notifications' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'askable' : 'blocked';
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushTokenRequest {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

export const nativeNotifications: NotificationService = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => {
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  getPushToken: async () => {
    await createAndroidChannel();
    return toPushToken(await Notifications.getDevicePushTokenAsync());
  },

  subscribeToPushToken: (onChange) => {
    // Expo Go has no remote notifications, and addPushTokenListener throws there on Android.
    const subscription = isRunningInExpoGo()
      ? undefined
      : Notifications.addPushTokenListener((token) => onChange(toPushToken(token)));
    return () => subscription?.remove();
  },

  subscribeToOpenedLinks: (onOpen) => {
    function openResponseLink(response: Notifications.NotificationResponse | null): void {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      // A later subscription, after the next sign-in, must not open the same link again.
      Notifications.clearLastNotificationResponse();
      onOpen(link);
    }

    openResponseLink(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(openResponseLink);
    return () => subscription.remove();
  },
};
