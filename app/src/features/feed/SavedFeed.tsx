import { getFeed } from '@coulisses/contract/feed';
import { useQueryClient } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { type ItemOf, itemsOf, pagesKeyOf } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Hairline } from '@/ui/layout';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { useIsWide } from '@/ui/theme';
import { words } from '@/ui/words';
import { feedRow } from './feed-row';

const itemsInView = 3;

/** The top of the feed as the cache has it, laid out as `FeedScreen` will. It needs no router, and asks for nothing. */
export function SavedFeed(): ReactNode {
  const t = useTranslate();
  const items = itemsOf<ItemOf<typeof getFeed>>(useQueryClient().getQueryData(pagesKeyOf(getFeed)));
  // At a desk the side rail would move it.
  if (useIsWide() || items.length === 0) return null;
  return (
    <>
      <ScreenHeader title={t(words.feed)} kind="tab" />
      {items.slice(0, itemsInView).map((item) => (
        <Fragment key={item.id}>
          <Hairline inset />
          {feedRow(item)}
        </Fragment>
      ))}
    </>
  );
}
