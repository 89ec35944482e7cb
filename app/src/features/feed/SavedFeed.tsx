import type { Reply } from '@coulisses/contract/core/endpoint';
import { getFeed } from '@coulisses/contract/feed';
import { getFollowState } from '@coulisses/contract/follows';
import { useQueryClient } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { type ItemOf, itemsOf, keyOf, pagesKeyOf } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Hairline } from '@/ui/layout';
import { ScreenLayout } from '@/ui/Screen';
import { words } from '@/ui/words';
import { feedRow } from './feed-row';

const itemsInView = 3;

/** The top of the feed as the cache has it, laid out as `FeedScreen` will. It needs no router, and asks for nothing. */
export function SavedFeed({ accountId }: { accountId: string }): ReactNode {
  const t = useTranslate();
  const cache = useQueryClient();
  const items = itemsOf<ItemOf<typeof getFeed>>(cache.getQueryData(pagesKeyOf(getFeed)));
  const own = cache.getQueryData<Reply<typeof getFollowState>>(keyOf(getFollowState, { params: { id: accountId } }));
  // In either case the feed opens on suggestions.
  if (items.length === 0 || own?.followingCount === 0) return null;
  return (
    <ScreenLayout title={t(words.feed)} header="tab">
      {items.slice(0, itemsInView).map((item) => (
        <Fragment key={item.id}>
          <Hairline inset />
          {feedRow(item)}
        </Fragment>
      ))}
    </ScreenLayout>
  );
}
