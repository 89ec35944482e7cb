import { getFeed } from '@coulisses/contract/feed';
import { getFollowState } from '@coulisses/contract/follows';
import { mdiSquareEditOutline, mdiTextBoxOutline } from '@mdi/js';
import type { InfiniteData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { WhatsOnButton } from '@/features/events/WhatsOnButton';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { postPhrases } from '@/features/posts/wording';
import { usePages, useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useIsOnTop } from '@/platform/native/screen-stage';
import { useMe } from '@/platform/session/use-me';
import { IconButton } from '@/ui/Button';
import { Hairline } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { words } from '@/ui/words';
import { Discover } from './Discover';
import { feedRow } from './feed-row';

const phrases = {
  empty: { en: 'Nothing here yet', fr: 'Rien pour l’instant' },
  share: { en: 'Share my work', fr: 'Partager mon travail' },
};

/** Someone far down the feed who looks at a post and comes back keeps their place, and is not sent every page again. */
function staleTime({ state }: { state: { data: unknown } }): number {
  const pages = (state.data as InfiniteData<unknown> | undefined)?.pages.length ?? 0;
  return pages > 1 ? 5 * 60_000 : 2000;
}

export function FeedScreen(): ReactNode {
  const t = useTranslate();
  const pages = usePages(getFeed, { staleTime });
  const followsNoOne = useRead(getFollowState, { params: { id: useMe().id } }).data?.followingCount === 0;
  const discovering = useUntilLeft(followsNoOne || pages.data?.pages[0]?.items.length === 0);
  const actions = (
    <>
      <WhatsOnButton />
      <NotificationBell />
      <IconButton icon={mdiSquareEditOutline} label={t(postPhrases.write)} href="/posts/new" />
    </>
  );
  return (
    <Screen title={t(words.feed)} header="tab" actions={actions}>
      <Hairline inset />
      <PagedList
        pages={pages}
        header={discovering ? <Discover followsNoOne={followsNoOne} /> : undefined}
        renderItem={feedRow}
        empty={{
          icon: mdiTextBoxOutline,
          title: t(phrases.empty),
          action: { label: t(phrases.share), href: '/posts/new' },
        }}
      />
    </Screen>
  );
}

/** Once true, stays so until the screen is left: the suggestions must outlast the first follow. */
function useUntilLeft(condition: boolean): boolean {
  const [held, setHeld] = useState(false);
  const next = useIsOnTop() && (held || condition);
  if (next !== held) setHeld(next);
  return condition || next;
}
