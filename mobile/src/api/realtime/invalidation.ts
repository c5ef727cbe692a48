import type { Query, QueryClient } from '@tanstack/react-query';

import type { RealtimeMessage, Session } from '../generated';
import { findListItem, type ListData } from '../listCache';

export const BATCH_INTERVAL_MS = 1_000;

interface MessageBatcher {
  add: (message: RealtimeMessage) => void;
  cancel: () => void;
}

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

/** Invalidates the queries whose meta.invalidatedBy matches one of messages. */
export async function invalidateAffectedQueries(
  queryClient: QueryClient,
  messages: RealtimeMessage[],
): Promise<void> {
  const predicate = (query: Query) => messages.some((message) => isInvalidatedBy(query, message));
  // A request in flight may predate the change. It is awaited rather than cancelled, so that a
  // slow connection still receives data while messages keep arriving.
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ predicate, fetchStatus: 'fetching' }, options);
  await queryClient.invalidateQueries({ predicate }, options);
}

/**
 * Passes messages to onBatch at most once per BATCH_INTERVAL_MS. The first is passed at once,
 * unless it is a session_changed, which arrives in bursts when a whole gym books.
 */
export function createMessageBatcher(
  onBatch: (messages: RealtimeMessage[]) => void,
): MessageBatcher {
  const pendingMessages: RealtimeMessage[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushMessages(): void {
    timer = undefined;
    if (pendingMessages.length === 0) return;
    timer = setTimeout(flushMessages, BATCH_INTERVAL_MS);
    onBatch(pendingMessages.splice(0));
  }

  return {
    add: (message) => {
      pendingMessages.push(message);
      if (timer !== undefined) return;
      if (message.type === 'session_changed') timer = setTimeout(flushMessages, BATCH_INTERVAL_MS);
      else flushMessages();
    },
    cancel: () => clearTimeout(timer),
  };
}
