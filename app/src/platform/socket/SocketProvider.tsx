import { createSocketTicket, type EventFrame, socketPath } from '@coulisses/contract/sockets';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { call } from '../api/client';
import { onForeground, useIsOnline } from '../connectivity';
import { useLanguage } from '../language';
import { serverOrigin } from '../native/server-origin';
import { LiveSocket } from './live-socket';

const SocketContext = createContext<LiveSocket | undefined>(undefined);

function createSocket(): LiveSocket {
  return new LiveSocket({
    ticket: async () => (await call(createSocketTicket)).ticket,
    connect: () => new WebSocket(serverOrigin.replace(/^http/, 'ws') + socketPath),
  });
}

/** Keeps a member's socket open while the device is online. */
export function SocketProvider({ children }: PropsWithChildren): ReactNode {
  const [socket] = useState(createSocket);
  const online = useIsOnline();
  const language = useLanguage();
  // A change of language reconnects too, since the ticket sets the language of refusals.
  useEffect(() => {
    if (!online) return;
    socket.start();
    const stopWatchingFocus = onForeground(() => socket.start());
    return () => {
      stopWatchingFocus();
      socket.stop();
    };
  }, [socket, online, language]);
  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useSocket(): LiveSocket {
  return useContext(SocketContext) as LiveSocket;
}

export function useSocketIsOpen(): boolean {
  return useStore(useSocket().state, ({ open }) => open);
}

export function useFrames(listener: (frame: EventFrame) => void): void {
  const socket = useSocket();
  const hear = useEffectEvent(listener);
  useEffect(() => socket.onFrame((frame) => hear(frame)), [socket]);
}
