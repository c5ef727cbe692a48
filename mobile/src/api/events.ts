import {
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useProfileId } from '../store/accountStore';
import {
  cancelEvent,
  createEvent,
  getEvent,
  listEventAttendees,
  listGymEvents,
  listMyEvents,
  listOpenEvents,
  signUpForEvent,
  updateEvent,
  withdrawFromEvent,
  type CreateEventRequest,
  type Event,
  type EventAttendee,
  type EventPage,
  type ListPeriod,
  type UpdateEventRequest,
} from './generated';
import { getProfileHeaders } from './httpClient';
import { getInitialDataOptions } from './listCache';
import { cursorPagination, fetchAllPages, flattenPages, MAX_PAGE_SIZE } from './pagination';
import { useLiveInfiniteQuery, useLiveQuery } from './realtime/liveQuery';
import { sendVerifiedWrite } from './verifiedWrite';

const eventKeys = {
  all: ['events'] as const,
  detail: (profileId: string, eventId: string) =>
    [...eventKeys.all, profileId, 'detail', eventId] as const,
  /** The prefix of every query whose data is an InfiniteData<EventPage>. */
  lists: (profileId: string) => [...eventKeys.all, profileId, 'list'] as const,
};

export type EventListQuery = UseInfiniteQueryResult<Event[]>;

/** Returns all events of gymId to its members, and the open ones to everyone else. */
export function useGymEvents(gymId: string, period: ListPeriod = 'upcoming'): EventListQuery {
  const profileId = useProfileId();
  return useLiveInfiniteQuery({
    ...cursorPagination,
    queryKey: [...eventKeys.lists(profileId), 'gym', gymId, period],
    queryFn: async ({ pageParam: cursor }) => {
      const { data } = await listGymEvents({
        path: { id: gymId },
        // The type filter runs on the loaded pages, so they are as large as possible.
        query: { period, cursor, limit: MAX_PAGE_SIZE },
        headers: getProfileHeaders(profileId),
      });
      return data;
    },
    select: flattenPages,
    meta: {
      isPersisted: period === 'upcoming',
      invalidatedBy: [
        { type: 'event_changed', gym_id: gymId },
        { type: 'membership_changed', gym_id: gymId },
      ],
    },
  });
}

/** Returns the open events of all gyms as one page. It can be too large to persist. */
export function useOpenEvents(): EventListQuery {
  const profileId = useProfileId();
  return useLiveInfiniteQuery({
    ...cursorPagination,
    queryKey: [...eventKeys.lists(profileId), 'open'],
    queryFn: () => fetchOpenEvents(profileId),
    select: flattenPages,
    meta: { invalidatedBy: [{ type: 'event_changed' }] },
  });
}

/** The server's list is the same for everyone, so this adds the signups of profileId. */
async function fetchOpenEvents(profileId: string): Promise<EventPage> {
  const headers = getProfileHeaders(profileId);
  const [{ data: openEvents }, signedUpEvents] = await Promise.all([
    listOpenEvents({ headers }),
    fetchAllPages((query) => listMyEvents({ query, headers })),
  ]);
  const signedUpIds = new Set(signedUpEvents.map(({ id }) => id));
  return {
    items: openEvents.items.map((event) => ({ ...event, is_signed_up: signedUpIds.has(event.id) })),
  };
}

/** Returns the unfinished events that the acting profile has signed up for, across gyms. */
export function useMyEvents(): EventListQuery {
  const profileId = useProfileId();
  return useLiveInfiniteQuery({
    ...cursorPagination,
    queryKey: [...eventKeys.lists(profileId), 'signedUp'],
    queryFn: async ({ pageParam: cursor }) =>
      (await listMyEvents({ query: { cursor }, headers: getProfileHeaders(profileId) })).data,
    select: flattenPages,
    meta: { isPersisted: true, invalidatedBy: [{ type: 'event_changed' }] },
  });
}

export function useEvent(eventId: string): UseQueryResult<Event> {
  const queryClient = useQueryClient();
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: eventKeys.detail(profileId, eventId),
    queryFn: async () =>
      (await getEvent({ path: { id: eventId }, headers: getProfileHeaders(profileId) })).data,
    ...getInitialDataOptions<Event>(queryClient, eventKeys.lists(profileId), eventId),
    refetchOnMount: 'always',
    meta: {
      invalidatedBy: [{ type: 'event_changed', event_id: eventId }, { type: 'membership_changed' }],
    },
  });
}

export function useEventAttendees(eventId: string): UseInfiniteQueryResult<EventAttendee[]> {
  return useLiveInfiniteQuery({
    ...cursorPagination,
    queryKey: [...eventKeys.detail(useProfileId(), eventId), 'attendees'],
    queryFn: async ({ pageParam: cursor }) =>
      (await listEventAttendees({ path: { id: eventId }, query: { cursor, limit: MAX_PAGE_SIZE } }))
        .data,
    select: flattenPages,
    meta: {
      invalidatedBy: [
        { type: 'event_changed', event_id: eventId },
        { type: 'membership_changed' },
        { type: 'rank_changed' },
      ],
    },
  });
}

/** Caches the event that sendRequest returns. All event queries then refetch in the background. */
function useEventMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<Event>,
): UseMutationResult<Event, Error, Variables> {
  const queryClient = useQueryClient();
  const profileId = useProfileId();
  return useMutation({
    // The key keeps a pending result with the profile that sent the request.
    mutationKey: [...eventKeys.all, profileId],
    mutationFn: sendRequest,
    onSuccess: (event) => queryClient.setQueryData(eventKeys.detail(profileId, event.id), event),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: eventKeys.all }),
  });
}

/** Signs the acting profile up when called with true, and withdraws it when called with false. */
export function useEventSignup(eventId: string): UseMutationResult<Event, Error, boolean> {
  const options = { path: { id: eventId }, headers: getProfileHeaders(useProfileId()) };
  return useEventMutation((isSignedUp) =>
    sendVerifiedWrite({
      sendWrite: async () =>
        (await (isSignedUp ? signUpForEvent : withdrawFromEvent)(options)).data,
      fetchCurrent: async (timeout) => (await getEvent({ ...options, timeout })).data,
      isApplied: (event) => event.is_signed_up === isSignedUp,
    }),
  );
}

export function useCreateEvent(gymId: string): UseMutationResult<Event, Error, CreateEventRequest> {
  return useEventMutation(async (body) => (await createEvent({ path: { id: gymId }, body })).data);
}

export function useUpdateEvent(
  eventId: string,
): UseMutationResult<Event, Error, UpdateEventRequest> {
  return useEventMutation(
    async (body) => (await updateEvent({ path: { id: eventId }, body })).data,
  );
}

export function useCancelEvent(eventId: string): UseMutationResult<Event, Error, void> {
  return useEventMutation(async () => (await cancelEvent({ path: { id: eventId } })).data);
}
