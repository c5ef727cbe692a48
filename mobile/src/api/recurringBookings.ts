import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useProfileId } from '../store/accountStore';
import {
  createRecurringBooking,
  deleteRecurringBooking,
  listRecurringBookings,
  type RecurringBooking,
  type Session,
} from './generated';
import { getProfileHeaders } from './httpClient';
import { useLiveQuery } from './realtime/liveQuery';
import { sessionKeys } from './sessions';

export function useRecurringBookings(): UseQueryResult<RecurringBooking[]> {
  const profileId = useProfileId();
  return useLiveQuery({
    // Under the sessions prefix, because every booking can change upcoming_booking_count.
    queryKey: [...sessionKeys.all, profileId, 'recurring'],
    queryFn: async () => {
      const { data } = await listRecurringBookings({ headers: getProfileHeaders(profileId) });
      return data.items;
    },
    meta: {
      isPersisted: true,
      invalidatedBy: [
        { type: 'booking_changed' },
        { type: 'schedule_changed' },
        { type: 'notification_created' },
      ],
    },
  });
}

/** A failed request refetches too, because it may have committed, but its error does not wait. */
function useSessionInvalidation() {
  const queryClient = useQueryClient();
  const invalidateSessions = () => queryClient.invalidateQueries({ queryKey: sessionKeys.all });
  return { onSuccess: invalidateSessions, onError: () => void invalidateSessions() };
}

/** Resolves to the template's future sessions, each with the booking that it received. */
export function useCreateRecurringBooking(
  templateId: string,
): UseMutationResult<Session[], Error, void> {
  return useMutation({
    mutationFn: async () => (await createRecurringBooking({ path: { id: templateId } })).data.items,
    ...useSessionInvalidation(),
  });
}

export function useDeleteRecurringBooking(
  templateId: string,
): UseMutationResult<unknown, Error, { cancelBookings: boolean }> {
  return useMutation({
    mutationFn: ({ cancelBookings }) =>
      deleteRecurringBooking({
        path: { id: templateId },
        query: { cancel_bookings: cancelBookings },
      }),
    ...useSessionInvalidation(),
  });
}
