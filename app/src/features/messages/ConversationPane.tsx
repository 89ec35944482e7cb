import { type Conversation, conversationClosed, getConversation } from '@coulisses/contract/messages';
import { type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { isWithheld } from '@/platform/api/api-error';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Column } from '@/ui/layout';
import { PinnedBar } from '@/ui/Screen';
import { Placeholder, ReloadFailure } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { useMarkRead, usePolling, useThread } from './hooks';
import { MessageList } from './MessageList';
import { latestCopy } from './summaries';
import { merge, type Thread } from './thread';

/** `alone` is for a phone, where no list stands beside it. */
export function ConversationPane({ id, alone }: { id: string; alone?: boolean }): ReactNode {
  const cache = useQueryClient();
  const details = useRead(getConversation, { params: { id }, ...usePolling() });
  const thread = useThread(id);
  const refused = [details, thread].find(({ error }) => isWithheld(error));
  const conversation = refused ? undefined : latestCopy(cache, id, details.data);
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
  const { id, open, other, lastMessage, unread } = conversation;
  // The list's copy of the last message can be newer than the cached history, or all that the device has.
  const stored = useMemo(() => merge(thread.data ?? [], lastMessage ? [lastMessage] : []), [thread.data, lastMessage]);
  // Alone, that copy counts as read only when nothing unread comes before it.
  useMarkRead(conversation, thread.data?.length || (unread === 1 && lastMessage?.senderId === other?.id) ? stored : []);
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
