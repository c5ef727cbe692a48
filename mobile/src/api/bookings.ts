import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useProfileId } from '../store/authStore';
import { type BookingAction, isActionApplied } from '../utils/sessions';
import { hasErrorCode } from './apiError';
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
import { cacheSession, sessionKeys } from './sessions';

/** The user has already waited for one request timeout when the verification starts. */
const VERIFICATION_TIMEOUT_MS = 3_000;

/** Returns the sessions that the acting profile booked or is waitlisted for, across gyms. */
export function useMyBookings(period: ListPeriod): UseInfiniteQueryResult<Session[]> {
  const profileId = useProfileId();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...sessionKeys.lists(profileId), 'bookings', period],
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
      invalidatedBy:
        period === 'upcoming' ? [{ type: 'session_changed' }, { type: 'schedule_changed' }] : [],
    },
  });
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

/** Returns undefined when the server does not answer, so that the caller reports its own error. */
async function fetchSessionForVerification(
  profileId: string,
  sessionId: string,
): Promise<Session | undefined> {
  const response = await getSession({
    path: { id: sessionId },
    headers: getProfileHeaders(profileId),
    timeout: VERIFICATION_TIMEOUT_MS,
  }).catch(() => undefined);
  return response?.data;
}

/** Applies a `BookingAction` to `session` as `profileId`. The cache changes only on confirmation. */
export function useBookingMutation(
  profileId: string,
  session: Session,
): UseMutationResult<Session, Error, BookingAction> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (action) => {
      try {
        return await sendBookingAction(profileId, session, action);
      } catch (error) {
        // A refusal means that `session` is outdated, and a lost response may follow a commit.
        const currentSession = await fetchSessionForVerification(profileId, session.id);
        if (!currentSession) throw error;
        const isResponseLost = hasErrorCode(error, 'timeout', 'offline', 'service_unavailable');
        if (isResponseLost && isActionApplied(currentSession, action)) return currentSession;
        cacheSession(queryClient, profileId, currentSession);
        throw error;
      }
    },
    onSuccess: (updatedSession) => cacheSession(queryClient, profileId, updatedSession),
  });
}
