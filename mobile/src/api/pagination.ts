import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

/** The largest limit that the API accepts. */
export const MAX_PAGE_SIZE = 200;

/** Options of useInfiniteQuery for a list that is paginated by next_cursor. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { next_cursor?: string }>(page: Page): string | undefined =>
    page.next_cursor,
};

/** Requests every page of a list and returns all items. */
export async function fetchAllPages<Item>(
  fetchPage: (query: {
    cursor?: string;
    limit: number;
  }) => Promise<{ data: { items: Item[]; next_cursor?: string } }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...data.items);
    cursor = data.next_cursor;
  } while (cursor !== undefined);
  return items;
}

/** Returns the items of all loaded pages. Pass it as the query's select option. */
export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export interface CountedList<Item> {
  items: Item[];
  totalCount: number;
}

/** Like flattenPages, for a list whose pages report its total_count. */
export function flattenCountedPages<Item>(
  data: InfiniteData<{ items: Item[]; total_count: number }>,
): CountedList<Item> {
  return { items: flattenPages(data), totalCount: data.pages[0]?.total_count ?? 0 };
}

interface PaginationProps {
  isLoadingMore: boolean;
  onEndReached: () => void;
  onRefresh: () => Promise<unknown>;
}

/** Returns the List props that refresh query and load its next page. */
export function getPaginationProps(query: UseInfiniteQueryResult<unknown>): PaginationProps {
  return {
    isLoadingMore: query.isFetchingNextPage,
    onEndReached: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    onRefresh: () => query.refetch(),
  };
}
