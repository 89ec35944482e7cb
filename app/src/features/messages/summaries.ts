import type { Page } from '@coulisses/contract/core/endpoint';
import { type Conversation, countUnreadMessages, listConversations } from '@coulisses/contract/messages';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

type Pages = InfiniteData<Page<Conversation>>;

const list = { queryKey: [listConversations.path] };

const lastSeq = (conversation?: Conversation): number => conversation?.lastMessage?.seq ?? 0;

export function listedConversations(cache: QueryClient): Conversation[] {
  const pages = cache.getQueriesData<Pages>(list).flatMap(([, loaded]) => loaded?.pages ?? []);
  return pages.flatMap(({ items }) => items);
}

/** The list's copy lets a conversation open offline for the first time, or with a message that came since. */
export function latestCopy(cache: QueryClient, id: string, opened?: Conversation): Conversation | undefined {
  const listed = listedConversations(cache).find((one) => one.id === id);
  return opened && lastSeq(opened) >= lastSeq(listed) ? opened : listed;
}

/** Clears a conversation's badges without the server. */
export function showAsRead(cache: QueryClient, id: string, seq: number): void {
  const read = listedConversations(cache).find((one) => one.id === id && seq >= lastSeq(one));
  if (!read?.unread) return;
  const cleared = (page: Page<Conversation>): Page<Conversation> => ({
    ...page,
    items: page.items.map((one) => (one.id === id ? { ...one, unread: 0 } : one)),
  });
  cache.setQueriesData<Pages>(list, (loaded) => loaded && { ...loaded, pages: loaded.pages.map(cleared) });
  cache.setQueriesData<{ count: number }>(
    { queryKey: [countUnreadMessages.path] },
    (total) => total && { count: Math.max(0, total.count - read.unread) },
  );
}
