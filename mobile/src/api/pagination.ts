import type { InfiniteData } from '@tanstack/react-query';

/** Options of useInfiniteQuery for a list that is paginated by next_cursor. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { next_cursor?: string }>(page: Page) => page.next_cursor,
};

/** Returns the items of all loaded pages. Pass it as the query's select option. */
export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
