import type { PushTokenRequest } from '../api/generated';

/** `askable` means that the system dialog can be shown; `blocked` needs the system settings. */
export type PushPermission = 'granted' | 'askable' | 'blocked';

type Unsubscribe = () => void;

export interface NotificationService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSystemSettings: () => Promise<void>;
  /** Resolves to the APNs or FCM token. Rejects when the device cannot obtain one. */
  getPushToken: () => Promise<PushTokenRequest>;
  subscribeToPushToken: (onChange: (pushToken: PushTokenRequest) => void) => Unsubscribe;
  /** Reports the link of each tapped notification, including the one that launched the app. */
  subscribeToOpenedLinks: (onOpen: (link: string) => void) => Unsubscribe;
}
