import { useFocusEffect } from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type Query,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

export interface VisibilityOptions {
  /** False while the caller keeps the data cached without showing it. Defaults to true. */
  isVisible?: boolean;
}

/** One entry per observer on the focused screen. */
const visibleQueryHashes: string[] = [];

export function isQueryVisible({ queryHash }: Query): boolean {
  return visibleQueryHashes.includes(queryHash);
}

/**
 * Marks queryKey as visible while the caller's screen is focused, and refetches it if it was
 * invalidated while hidden. Unlike with `subscribed: false`, a hidden query stays active, so that
 * mutations and single messages keep its offline copy current.
 */
export function useQueryVisibility(
  queryKey: QueryKey,
  { isVisible = true }: VisibilityOptions = {},
): void {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);

  useFocusEffect(
    useCallback(() => {
      if (!isVisible) return;
      visibleQueryHashes.push(queryHash);
      void queryClient.refetchQueries(
        { predicate: (query) => query.queryHash === queryHash && query.state.isInvalidated },
        { cancelRefetch: false },
      );
      return () => void visibleQueryHashes.splice(visibleQueryHashes.indexOf(queryHash), 1);
    }, [isVisible, queryClient, queryHash]),
  );
}

/** useQuery for a query that has meta.invalidatedBy. */
export function useLiveQuery<Response, Data = Response, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Response, Error, Data, Key>,
  visibility?: VisibilityOptions,
): UseQueryResult<NoInfer<Data>> {
  const result = useQuery(options);
  useQueryVisibility(options.queryKey, visibility);
  return result;
}

/** useInfiniteQuery for a query that has meta.invalidatedBy. */
export function useLiveInfiniteQuery<Page, Data, PageParam>(
  options: UseInfiniteQueryOptions<Page, Error, Data, QueryKey, PageParam>,
  visibility?: VisibilityOptions,
): UseInfiniteQueryResult<Data> {
  const result = useInfiniteQuery(options);
  useQueryVisibility(options.queryKey, visibility);
  return result;
}
