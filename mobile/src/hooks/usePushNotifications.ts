import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePushTokenRegistration } from '../api/pushToken';
import { useDeviceServices } from '../services/deviceServices';
import { openDeepLink } from '../store/linkStore';
import { usePushPermission } from './usePushPermission';

const DEVICE_TOKEN_KEY = ['devicePushToken'] as const;

/** Keeps the server's push token for this device current, and opens tapped notifications. */
export function usePushNotifications(): void {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  const permission = usePushPermission();
  const { data: pushToken } = useQuery({
    queryKey: DEVICE_TOKEN_KEY,
    queryFn: notifications.getPushToken,
    enabled: permission === 'granted',
    staleTime: Infinity,
  });
  const isPushDisabled = permission === 'askable' || permission === 'blocked';
  usePushTokenRegistration(isPushDisabled ? null : pushToken);

  useEffect(
    () =>
      notifications.subscribeToPushToken((changedToken) =>
        queryClient.setQueryData(DEVICE_TOKEN_KEY, changedToken),
      ),
    [notifications, queryClient],
  );
  useEffect(() => notifications.subscribeToOpenedLinks(openDeepLink), [notifications]);
}
