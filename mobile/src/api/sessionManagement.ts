import {
  type QueryClient,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useProfileId } from '../store/accountStore';
import {
  bookSessionForMember,
  cancelBooking,
  cancelSession,
  type CancelSessionRequest,
  createSession,
  type CreateSessionRequest,
  listSessionBookings,
  listUnassignedSessions,
  type Session,
  type SessionBooking,
  updateSession,
  type UpdateSessionRequest,
} from './generated';
import { cursorPagination, flattenPages } from './pagination';
import { invalidateAffectedQueries } from './realtime/invalidation';
import { useLiveInfiniteQuery, useLiveQuery } from './realtime/liveQuery';
import { sessionKeys } from './sessions';

const sessionManagementKeys = {
  all: ['sessionManagement'] as const,
  bookings: (sessionId: string) => [...sessionManagementKeys.all, 'bookings', sessionId] as const,
  unassigned: (gymId: string) => [...sessionManagementKeys.all, 'unassigned', gymId] as const,
};

/** Refetches every query that depends on the sessions or templates of gymId. */
export function invalidateSchedule(queryClient: QueryClient, gymId: string): Promise<void> {
  return invalidateAffectedQueries(queryClient, [{ type: 'schedule_changed', gym_id: gymId }]);
}

/** Returns the booked members of sessionId, then its waitlist in order. */
export function useSessionBookings(sessionId: string): UseQueryResult<SessionBooking[]> {
  return useLiveQuery({
    queryKey: sessionManagementKeys.bookings(sessionId),
    queryFn: async () => (await listSessionBookings({ path: { id: sessionId } })).data.items,
    meta: {
      invalidatedBy: [
        { type: 'session_changed', session_id: sessionId },
        { type: 'schedule_changed' },
      ],
    },
  });
}

/** Returns the future sessions of gymId that have no instructor. */
export function useUnassignedSessions(gymId: string): UseInfiniteQueryResult<Session[]> {
  return useLiveInfiniteQuery({
    ...cursorPagination,
    queryKey: sessionManagementKeys.unassigned(gymId),
    queryFn: async ({ pageParam: cursor }) =>
      (await listUnassignedSessions({ path: { id: gymId }, query: { cursor } })).data,
    select: flattenPages,
    meta: { invalidatedBy: [{ type: 'schedule_changed', gym_id: gymId }] },
  });
}

type SessionMutation<Variables> = UseMutationResult<Session, Error, Variables>;

function useSessionMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: Session }>,
): SessionMutation<Variables> {
  const queryClient = useQueryClient();
  const profileId = useProfileId();
  return useMutation({
    mutationFn: async (variables) => (await sendRequest(variables)).data,
    onSuccess: (session) => {
      queryClient.setQueryData(sessionKeys.detail(profileId, session.id), session);
      return invalidateSchedule(queryClient, session.gym_id);
    },
  });
}

export function useCreateSession(gymId: string): SessionMutation<CreateSessionRequest> {
  return useSessionMutation((body) => createSession({ path: { id: gymId }, body }));
}

export function useUpdateSession(sessionId: string): SessionMutation<UpdateSessionRequest> {
  return useSessionMutation((body) => updateSession({ path: { id: sessionId }, body }));
}

export function useCancelSession(sessionId: string): SessionMutation<CancelSessionRequest> {
  return useSessionMutation((body) => cancelSession({ path: { id: sessionId }, body }));
}

/** The mutation's variable is the member's user id. */
export function useBookMember(sessionId: string): SessionMutation<string> {
  return useSessionMutation((userId) =>
    bookSessionForMember({ path: { id: sessionId }, body: { user_id: userId } }),
  );
}

/** The mutation's variable is the booking's id. */
export function useCancelMemberBooking(): SessionMutation<string> {
  return useSessionMutation((bookingId) => cancelBooking({ path: { id: bookingId } }));
}
