import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useProfileId } from '../store/accountStore';
import { type BookingAction, isActionApplied } from '../utils/sessions';
import {
  bookSession,
  cancelBooking,
  getSession,
  joinWaitlist,
  leaveWaitlist,
  listMyBookings,
  type ListPeriod,
  type Session,
} from './generated';
import { getProfileHeaders } from './httpClient';
import { cursorPagination, flattenPages } from './pagination';
import { useQueryVisibility } from './realtime/liveQuery';
import { cacheSession, sessionKeys } from './sessions';
import { sendVerifiedWrite } from './verifiedWrite';

/** Returns the sessions that the acting profile booked or is waitlisted for, across gyms. */
export function useMyBookings(period: ListPeriod): UseInfiniteQueryResult<Session[]> {
  const profileId = useProfileId();
  const queryKey = [...sessionKeys.lists(profileId), 'bookings', period];
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey,
    queryFn: async ({ pageParam }) => {
      const { data } = await listMyBookings({
        query: { period, cursor: pageParam },
        headers: getProfileHeaders(profileId),
      });
      return data;
    },
    // A booking that was just cancelled stays in the cached page until the refetch completes.
    select: (data) => flattenPages(data).filter((session) => session.my_booking),
    meta: {
      isPersisted: true,
      isSessionList: true,
      invalidatedBy:
        period === 'upcoming'
          ? [{ type: 'booking_changed' }, { type: 'session_changed' }, { type: 'schedule_changed' }]
          : [],
    },
  });
  // Of what this list shows, other members' bookings change only the waitlist entries.
  const hasWaitlistEntry =
    query.data?.some(({ my_booking }) => my_booking?.state === 'waitlisted') ?? false;
  useQueryVisibility(queryKey, { isVisible: hasWaitlistEntry });
  return query;
}

async function sendBookingAction(
  profileId: string,
  session: Session,
  action: BookingAction,
): Promise<Session> {
  const headers = getProfileHeaders(profileId);
  if (action === 'cancel') {
    if (!session.my_booking) return session;
    const { data } = await cancelBooking({ path: { id: session.my_booking.id }, headers });
    return data;
  }
  const sendRequest = { book: bookSession, joinWaitlist, leaveWaitlist }[action];
  const { data } = await sendRequest({ path: { id: session.id }, headers });
  return data;
}

/** Applies a `BookingAction` to `session` as `profileId`. The cache changes only on confirmation. */
export function useBookingMutation(
  profileId: string,
  session: Session,
): UseMutationResult<Session, Error, BookingAction> {
  const queryClient = useQueryClient();
  return useMutation({
    // Without the key, a profile switch would pass a pending result to the new profile's onSuccess.
    mutationKey: ['booking', profileId, session.id],
    mutationFn: (action) =>
      sendVerifiedWrite({
        sendWrite: () => sendBookingAction(profileId, session, action),
        fetchCurrent: async (timeout) => {
          const headers = getProfileHeaders(profileId);
          return (await getSession({ path: { id: session.id }, headers, timeout })).data;
        },
        isApplied: (currentSession) => isActionApplied(currentSession, action),
        onOutdated: (currentSession) => cacheSession(queryClient, profileId, currentSession),
      }),
    onSuccess: (updatedSession) => cacheSession(queryClient, profileId, updatedSession),
  });
}
