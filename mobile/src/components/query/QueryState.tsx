import type { ReactNode } from 'react';

import { isAccessError } from '../../api/apiError';
import { Skeleton, SkeletonRows } from '../ui';
import { QueryError } from './QueryError';
import { StaleDataBanner } from './StaleDataBanner';

/** The part of a useQuery or useInfiniteQuery result that determines what is shown. */
export interface QueryResult<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  /** Set it when the screen renders StaleDataBanner elsewhere, or shows several queries. */
  hideStaleBanner?: boolean;
  children: (data: Data) => ReactNode;
}

/** Returns the query's data, unless the server has since answered not_found or denied access. */
export function getAccessibleData<Data>({ data, error }: QueryResult<Data>): Data | undefined {
  return isAccessError(error) ? undefined : data;
}

/** Renders the skeleton, the error, or the data under a banner when it could not be refreshed. */
export function QueryState<Data>({
  query,
  skeleton = (
    <Skeleton>
      <SkeletonRows />
    </Skeleton>
  ),
  hideStaleBanner = false,
  children,
}: QueryStateProps<Data>): ReactNode {
  const data = getAccessibleData(query);
  if (data === undefined) {
    return query.error ? <QueryError error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      {!hideStaleBanner && <StaleDataBanner query={query} />}
      {children(data)}
    </>
  );
}
