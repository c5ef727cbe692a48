import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startAttendanceSync } from '../api/attendanceSync';
import { useCurrentUser } from '../store/accountStore';

/** Replays the signed-in user's attendance queue. */
export function useAttendanceSync(): void {
  const { id: userId } = useCurrentUser();
  const queryClient = useQueryClient();
  useEffect(() => startAttendanceSync(userId, queryClient), [queryClient, userId]);
}
