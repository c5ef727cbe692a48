import type { InfiniteData } from '@tanstack/react-query';

import type { Session } from './generated';
import { flattenPages } from './pagination';

export interface SessionItems {
  items: Session[];
}

export type SessionListData = SessionItems | InfiniteData<SessionItems>;

export function findSession(
  data: SessionListData | undefined,
  sessionId: string,
): Session | undefined {
  const sessions = data && ('pages' in data ? flattenPages(data) : data.items);
  return sessions?.find(({ id }) => id === sessionId);
}

export function replaceSession(data: SessionListData, session: Session): SessionListData {
  const replaceInPage = (page: SessionItems) => ({
    ...page,
    items: page.items.map((item) => (item.id === session.id ? session : item)),
  });
  return 'pages' in data ? { ...data, pages: data.pages.map(replaceInPage) } : replaceInPage(data);
}
