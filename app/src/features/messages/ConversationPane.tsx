import { type Conversation, conversationClosed, getConversation } from '@coulisses/contract/messages';
import { type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isWithheld } from '@/platform/api/api-error';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Column } from '@/ui/layout';
import { PinnedBar } from '@/ui/Screen';
import { Placeholder, ReloadFailure } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { listedConversations, useMarkRead, usePolling, useThread } from './hooks';
import { MessageList } from './MessageList';
import type { Thread } from './thread';

/** `alone` is for a phone, where no list stands beside it. */
export function ConversationPane({ id, alone }: { id: string; alone?: boolean }): ReactNode {
  const cache = useQueryClient();
  const details = useRead(getConversation, { params: { id }, ...usePolling() });
  const thread = useThread(id);
  const refused = [details, thread].find(({ error }) => isWithheld(error));
  const conversation = refused ? undefined : (details.data ?? listedConversations(cache).find((one) => one.id === id));
  return (
    <Column fill>
      <ConversationHeader conversation={conversation} alone={alone} />
      {conversation ? (
        <Exchange conversation={conversation} thread={thread} />
      ) : (
        <Placeholder query={refused ?? details} />
      )}
    </Column>
  );
}

function Exchange({ conversation, thread }: { conversation: Conversation; thread: UseQueryResult<Thread> }): ReactNode {
  const t = useTranslate();
  const { id, open, lastMessage } = conversation;
  useMarkRead(conversation, thread);
  // Until the history has loaded, the list's copy of the last message stands for it.
  const stored = thread.data ?? (lastMessage ? [lastMessage] : []);
  return (
    <>
      <ReloadFailure query={{ ...thread, data: stored }} />
      <MessageList conversation={conversation} stored={stored} />
      <PinnedBar>
        {open ? (
          <Composer conversationId={id} />
        ) : (
          <Text tone="muted" centred>
            {t(conversationClosed.message)}
          </Text>
        )}
      </PinnedBar>
    </>
  );
}
