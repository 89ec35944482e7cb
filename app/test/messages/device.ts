import { randomUUID } from 'node:crypto';
import { countUnreadMessages } from '@coulisses/contract/messages';
import { createSocketTicket } from '@coulisses/contract/sockets';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, vi } from 'vitest';
import { Chat } from '@/features/messages/chat';
import { LiveSocket } from '@/platform/socket/live-socket';
import { createNetwork } from './network.ts';

export const until = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

const briskPace = { heartbeatMs: 25_000, answerMs: 10_000, firstRetryMs: 4, longestRetryMs: 30 };

/** A phone running the app's real socket, queue and merge, without the screens. Only `disk` and `saved` survive a restart. */
export function createDevice(serverUrl, person, pace = briskPace) {
  const network = createNetwork(serverUrl, person);
  const disk = new Map();
  const saved = new Map();
  let app;

  function launch() {
    let killed = false;
    const unlessKilled =
      (act) =>
      async (...values) => {
        if (killed) throw new Error('The app is gone');
        return act(...values);
      };
    const call = unlessKilled(network.call);
    const storage = {
      values: async () => [...disk.values()].reverse(),
      set: unlessKilled((id, value) => void disk.set(id, value)),
      remove: unlessKilled((id) => void disk.delete(id)),
    };
    const accountStorage = {
      getItem: async (name) => saved.get(name) ?? null,
      setItem: unlessKilled((name, value) => void saved.set(name, value)),
      removeItem: unlessKilled((name) => void saved.delete(name)),
    };
    const cache = new QueryClient({ defaultOptions: { queries: { retry: false } } });
    const ticket = async () => (await call(createSocketTicket)).ticket;
    const socket = new LiveSocket({ ticket, connect: network.connect, pace });
    const isOnline = () => network.online;
    const chat = new Chat({
      accountId: person.id,
      accountStorage,
      cache,
      socket,
      call,
      storage,
      isOnline,
      newId: randomUUID,
      retryMs: 2,
    });
    const stops = [chat.start(), () => socket.stop()];
    function observe(query) {
      const observer = new QueryObserver(cache, query);
      stops.push(observer.subscribe(() => {}));
      return observer;
    }
    const badge = observe({ queryKey: [countUnreadMessages.path], queryFn: () => call(countUnreadMessages) });
    if (network.online) socket.start();
    function kill() {
      killed = true;
      for (const stop of stops) stop();
    }
    app = { cache, socket, chat, badge, stops, observe, kill, threads: new Map() };
  }
  launch();
  onTestFinished(() => app.kill());

  return {
    network,
    disk,
    saved,
    person,
    get chat() {
      return app.chat;
    },
    get socket() {
      return app.socket;
    },
    kill: () => app.kill(),
    /** It reopens on the Feed. */
    restart() {
      app.kill();
      launch();
    },
    open({ id }) {
      if (app.threads.has(id)) return;
      app.stops.push(app.chat.watch(id));
      app.threads.set(id, app.observe(app.chat.threadQuery(id)));
    },
    setOnline(online) {
      network.online = online;
      if (!online) return app.socket.stop();
      app.socket.start();
      app.chat.flush();
    },
    async settled() {
      await app.socket.ask({ type: 'ping' });
      await until(() => expect(app.cache.isFetching()).toBe(0));
    },
    /** What the screens' timers do. */
    poll: (filters) => app.cache.refetchQueries({ type: 'active', ...filters }),
    type: ({ id }, text) => app.chat.outbox.add(id, text),
    unsent: () => app.chat.outbox.unsent,
    thread: ({ id }) => app.threads.get(id)?.getCurrentResult().data ?? [],
    error: ({ id }) => app.threads.get(id).getCurrentResult().error,
    badge: () => app.badge.getCurrentResult().data?.count,
  };
}
