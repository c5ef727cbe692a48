import type { ReactNode } from 'react';

import { useAccountSync } from '../../hooks/useAccountSync';
import { useActingProfileCheck } from '../../hooks/useActingProfileCheck';
import { useAttendancePrefetch } from '../../hooks/useAttendancePrefetch';
import { useAttendanceSync } from '../../hooks/useAttendanceSync';
import { usePushNotifications } from '../../hooks/usePushNotifications';
import { useRealtimeUpdates } from '../../hooks/useRealtimeUpdates';
import { PushPermissionPrompt } from '../notifications/PushPermissionPrompt';

/** Runs the background work of a signed-in user, whichever screen is open. */
export function SignedInEffects(): ReactNode {
  useAccountSync();
  useActingProfileCheck();
  useAttendancePrefetch();
  useAttendanceSync();
  usePushNotifications();
  useRealtimeUpdates();
  return <PushPermissionPrompt />;
}
