import { mdiForumOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Column, Hairline } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { SplitView } from '@/ui/SplitView';
import { Empty } from '@/ui/states';
import { useIsWide } from '@/ui/theme';
import { words } from '@/ui/words';
import { ConversationList } from './ConversationList';
import { ConversationPane } from './ConversationPane';

const choose = { en: 'Choose a conversation', fr: 'Choisissez une conversation' };

/** The tab. At a desk it also shows the conversation `openId`; none opens by itself, since that would mark it read. */
export function MessagesScreen({ openId }: { openId?: string }): ReactNode {
  const t = useTranslate();
  const wide = useIsWide();
  const list = <ConversationList currentId={openId} onPick={openId ? (id) => router.setParams({ id }) : undefined} />;
  const detail = openId ? (
    <ConversationPane key={openId} id={openId} />
  ) : (
    <Column fill style={{ justifyContent: 'center' }}>
      <Empty icon={mdiForumOutline} title={t(choose)} />
    </Column>
  );
  return (
    <Screen wide={wide} title={t(words.messages)} header="tab">
      <Hairline inset={!wide} />
      {wide ? <SplitView list={list} detail={detail} /> : list}
    </Screen>
  );
}
