import type {
  NotificationService,
  PushPermission,
} from '@matspot/mobile/src/services/notifications';

/** Set this localStorage key to `askable` or `blocked` to preview those states. */
export const PUSH_PERMISSION_KEY = 'matspot.preview.pushPermission';
export const PUSH_TOKEN_KEY = 'matspot.preview.pushToken';

/** Like a phone's, the token stays the same between launches. */
function getOrCreatePushToken(): string {
  const token =
    localStorage.getItem(PUSH_TOKEN_KEY) ?? `preview-${Math.random().toString(36).slice(2)}`;
  localStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

function readPermission(): PushPermission {
  const permission = localStorage.getItem(PUSH_PERMISSION_KEY);
  return permission === 'askable' || permission === 'blocked' ? permission : 'granted';
}

/** Registers a random device token. The dev server lists the pushes for it at /dev/pushes. */
export const previewNotifications: NotificationService = {
  getPermission: async () => readPermission(),
  requestPermission: async () => {
    localStorage.removeItem(PUSH_PERMISSION_KEY);
    return readPermission();
  },
  openSystemSettings: async () => localStorage.removeItem(PUSH_PERMISSION_KEY),
  getPushToken: async () => ({ token: getOrCreatePushToken(), platform: 'ios' }),
  subscribeToPushToken: () => () => undefined,
  subscribeToOpenedLinks: () => () => undefined,
};
