import type { Query, QueryClient } from '@tanstack/react-query';

import type { RealtimeMessage, Session } from '../generated';
import { findListItem, type ListData } from '../listCache';
import { isQueryVisible } from './liveQuery';
import { omitBurst } from './messageBatcher';

/** Reports whether every field that both filter and message define has the same value. */
function matchesFilter(message: RealtimeMessage, filter: RealtimeMessage): boolean {
  return (Object.keys(message) as (keyof RealtimeMessage)[]).every(
    (field) => filter[field] === undefined || filter[field] === message[field],
  );
}

/** Reports whether query is a session list that does not contain sessionId. */
function excludesSession({ meta, state }: Query, sessionId: string): boolean {
  // The data of a pending or failed request may lack a session that was created since.
  const isCurrent = state.status === 'success' && state.fetchStatus === 'idle';
  if (!meta?.isSessionList || !isCurrent) return false;
  return findListItem(state.data as ListData<Session>, sessionId) === undefined;
}

function isInvalidatedBy(query: Query, message: RealtimeMessage): boolean {
  const filters = query.meta?.invalidatedBy ?? [];
  // 'ready' follows each connection: messages may have been missed, and the server is reachable.
  if (message.type === 'ready') return filters.length > 0 || query.state.status === 'error';
  if (message.session_id && excludesSession(query, message.session_id)) return false;
  return filters.some((filter) => matchesFilter(message, filter));
}

/**
 * Invalidates the queries whose meta.invalidatedBy matches one of messages. A hidden query that
 * only a burst affects is not refetched until it becomes visible.
 */
export async function invalidateAffectedQueries(
  queryClient: QueryClient,
  messages: RealtimeMessage[],
): Promise<void> {
  const nonBurstMessages = omitBurst(messages);
  const isAffected = (query: Query) => messages.some((message) => isInvalidatedBy(query, message));
  const shouldRefetch = (query: Query) =>
    isQueryVisible(query) || nonBurstMessages.some((message) => isInvalidatedBy(query, message));

  async function invalidateQuery(query: Query): Promise<void> {
    const predicate = (candidate: Query) => candidate === query && isAffected(query);
    // A request in flight may predate the change. It is awaited rather than cancelled, so that a
    // slow connection still receives data while messages keep arriving.
    const options = { cancelRefetch: false };
    await queryClient.refetchQueries({ predicate, fetchStatus: 'fetching' }, options);
    const refetchType = shouldRefetch(query) ? 'active' : 'none';
    await queryClient.invalidateQueries({ predicate, refetchType }, options);
  }

  const queries = queryClient.getQueryCache().findAll({ predicate: isAffected });
  await Promise.all(queries.map(invalidateQuery));
}
