import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useDeviceServices } from '../services/deviceServices';
import { showErrorToast } from '../services/feedback';
import type { PushPermission } from '../services/notifications';

const PERMISSION_KEY = ['pushPermission'] as const;

/** Returns the system permission, read again each time that the app returns to the foreground. */
export function usePushPermission(): PushPermission | undefined {
  const { notifications } = useDeviceServices();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: notifications.getPermission, staleTime: 0 })
    .data;
}

/** Shows the system's permission dialog, or opens the system settings when it is blocked. */
export function useEnablePush(): UseMutationResult<void, Error, void> {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const isBlocked = (await notifications.getPermission()) === 'blocked';
      await (isBlocked ? notifications.openSystemSettings() : notifications.requestPermission());
    },
    onError: (error) => showErrorToast(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
}
