import { onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useContext, useEffect, useState } from 'react';
import { call } from '@/platform/api/client';
import { newId } from '@/platform/new-id';
import { accountStorage, unsentStorage } from '@/platform/session/account-storage';
import { currentSession } from '@/platform/session/session';
import type { LiveSocket } from '@/platform/socket/live-socket';
import { useSocket } from '@/platform/socket/SocketProvider';
import { Chat } from './chat';

const ChatContext = createContext<Chat | undefined>(undefined);

function createChat(cache: QueryClient, socket: LiveSocket): Chat {
  const session = currentSession();
  return new Chat({
    accountId: session.accountId,
    accountStorage: accountStorage(session),
    cache,
    socket,
    call,
    newId,
    storage: unsentStorage(session, 'messages'),
    // Once the session has ended, nothing may go out as whoever signs in next.
    isOnline: () => onlineManager.isOnline() && !session.ended,
  });
}

/** Above every screen, so that waiting messages leave wherever the app opens. */
export function ChatProvider({ children }: PropsWithChildren): ReactNode {
  const cache = useQueryClient();
  const socket = useSocket();
  const [chat] = useState(() => createChat(cache, socket));
  useEffect(() => chat.start(), [chat]);
  useEffect(() => onlineManager.subscribe(() => chat.flush()), [chat]);
  return <ChatContext value={chat}>{children}</ChatContext>;
}

export function useChat(): Chat {
  return useContext(ChatContext) as Chat;
}
