import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { flattenPages } from './pagination';

interface ListItem {
  id: string;
}

interface ListPage<Item> {
  items: Item[];
}

export type ListData<Item> = ListPage<Item> | InfiniteData<ListPage<Item>>;

interface CachedCopy<Item> {
  item: Item;
  queryKey: QueryKey;
  list: ListData<Item>;
  updatedAtMs: number;
}

interface InitialDataOptions<Item> {
  initialData: () => Item | undefined;
  initialDataUpdatedAt: () => number | undefined;
}

export function findListItem<Item extends ListItem>(
  list: ListData<Item>,
  itemId: string,
): Item | undefined {
  const items = 'pages' in list ? flattenPages(list) : list.items;
  return items.find(({ id }) => id === itemId);
}

/** Returns the copies of itemId in the lists whose keys start with listKey, newest first. */
function listCachedCopies<Item extends ListItem>(
  queryClient: QueryClient,
  listKey: QueryKey,
  itemId: string,
): CachedCopy<Item>[] {
  return queryClient
    .getQueriesData<ListData<Item>>({ queryKey: listKey })
    .flatMap(([queryKey, list]) => {
      if (!list) return [];
      const item = findListItem(list, itemId);
      const updatedAtMs = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return item ? [{ item, queryKey, list, updatedAtMs }] : [];
    })
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs);
}

/** Starts a detail query from the newest copy in a cached list, so that it opens at once and offline. */
export function getInitialDataOptions<Item extends ListItem>(
  queryClient: QueryClient,
  listKey: QueryKey,
  itemId: string,
): InitialDataOptions<Item> {
  const findNewestCopy = () => listCachedCopies<Item>(queryClient, listKey, itemId)[0];
  return {
    initialData: () => findNewestCopy()?.item,
    initialDataUpdatedAt: () => findNewestCopy()?.updatedAtMs,
  };
}

/** Replaces the copies of item in the lists whose keys start with listKey. */
export function replaceCachedCopies<Item extends ListItem>(
  queryClient: QueryClient,
  listKey: QueryKey,
  item: Item,
): void {
  const replaceInPage = (page: ListPage<Item>) => ({
    ...page,
    items: page.items.map((pageItem) => (pageItem.id === item.id ? item : pageItem)),
  });
  for (const { queryKey, list } of listCachedCopies<Item>(queryClient, listKey, item.id)) {
    queryClient.setQueryData(
      queryKey,
      'pages' in list ? { ...list, pages: list.pages.map(replaceInPage) } : replaceInPage(list),
    );
  }
}
