import { type Conversation, countUnreadMessages } from '@coulisses/contract/messages';
import { focusManager, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isWithheld } from '@/platform/api/api-error';
import { useRead } from '@/platform/api/hooks';
import { useSocketIsOpen } from '@/platform/socket/SocketProvider';
import { useChat } from './ChatProvider';
import { gapFreeSeq, type Thread } from './thread';
import type { Unsent } from './unsent';

/** Even with the socket open a slow poll remains, for an event that died with its server. */
const pollMs = { withSocket: 60_000, summaries: 10_000, thread: 3000 };

export function usePolling(): { refetchInterval: number } {
  return { refetchInterval: useSocketIsOpen() ? pollMs.withSocket : pollMs.summaries };
}

export function useUnreadMessages(): number | undefined {
  return useRead(countUnreadMessages, usePolling()).data?.count;
}

/** Of one conversation, or of all. */
export function useUnsent(conversationId?: string): Unsent[] {
  return useStore(
    useChat().outbox.state,
    useShallow(({ unsent }) => unsent.filter((one) => !conversationId || one.conversationId === conversationId)),
  );
}

/** The conversations, beyond those listed, in which a message is waiting. */
export function useUnlisted(listed: Set<string>): string[] {
  return useStore(
    useChat().outbox.state,
    useShallow(({ unsent }) => [...new Set(unsent.map((one) => one.conversationId))].filter((id) => !listed.has(id))),
  );
}

export function useThread(id: string): UseQueryResult<Thread> {
  const chat = useChat();
  const onTop = useIsFocused();
  useEffect(() => (onTop ? chat.watch(id) : undefined), [chat, id, onTop]);
  const live = useSocketIsOpen();
  return useQuery({
    ...chat.threadQuery(id),
    subscribed: onTop,
    refetchInterval: ({ state: { error } }) =>
      !isWithheld(error) && (live && !error ? pollMs.withSocket : pollMs.thread),
  });
}

/** Only while someone can be looking. */
export function useMarkRead({ id, readSeq }: Conversation, shown: Thread): void {
  const chat = useChat();
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const looking = useIsFocused() && inFront;
  const seq = gapFreeSeq(shown);
  useEffect(() => {
    if (looking && seq > readSeq) void chat.markRead(id, seq);
  }, [chat, id, looking, seq, readSeq]);
}
