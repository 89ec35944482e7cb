import {
  countUnreadMessages,
  getConversation,
  listConversations,
  listMessages,
  type Message,
  markConversationRead,
  messagesPerPage,
  sendMessage,
} from '@coulisses/contract/messages';
import { type EventFrame, roomOf } from '@coulisses/contract/sockets';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { call } from '@/platform/api/client';
import type { AccountStorage } from '@/platform/session/account-storage';
import type { LiveSocket } from '@/platform/socket/live-socket';
import { isPermanent, Outbox, type OutboxOptions } from './outbox';
import { ReadMarkers } from './read-markers';
import { showAsRead } from './summaries';
import { gapFreeSeq, hasGap, hasOlder, merge, type Thread } from './thread';
import type { Unsent } from './unsent';

interface Options extends Omit<OutboxOptions, 'deliver'> {
  accountId: string;
  accountStorage: AccountStorage;
  cache: QueryClient;
  socket: LiveSocket;
  call: typeof call;
}

/** How much of a history stays once its screen is left, so that it fits in the saved cache. */
const messagesKept = 4 * messagesPerPage;

const threadKey = (id: string): QueryKey => [listMessages.path, { id }, 'thread'];

/** Keeps one account's cached conversations in step with the server. It knows nothing of screens or of the device. */
export class Chat {
  readonly outbox: Outbox;
  private readonly options: Options;
  private readonly markers: ReadMarkers;
  /** One entry for each screen that shows a conversation. */
  private readonly watchers = new Set<{ id: string }>();

  constructor(options: Options) {
    this.options = options;
    this.outbox = new Outbox({ ...options, deliver: (unsent) => this.deliver(unsent) });
    this.markers = new ReadMarkers({
      ...options,
      storage: options.accountStorage,
      report: (id, seq) => this.reportRead(id, seq),
    });
  }

  /** Returns the function that stops it. */
  start(): () => void {
    const stopListening = this.options.socket.onFrame((frame) => this.hear(frame));
    void this.outbox.start();
    this.markers.start();
    return () => {
      stopListening();
      this.outbox.stop();
      this.markers.stop();
    };
  }

  /** Sends what waits. Call it when the device comes back online. */
  flush(): void {
    this.outbox.flush();
    this.markers.flush();
  }

  /** Each fetch of this query, a poll included, asks only for what follows the last gap-free message. */
  threadQuery(id: string): { queryKey: QueryKey; queryFn(): Promise<Thread>; staleTime: number } {
    return { queryKey: threadKey(id), queryFn: () => this.catchUp(id), staleTime: 0 };
  }

  /** Stays in the conversation's room, across reconnections, until the returned function is called. */
  watch(id: string): () => void {
    const { socket, cache } = this.options;
    const watcher = { id };
    this.watchers.add(watcher);
    if (socket.isOpen) void this.join(id);
    return () => {
      this.watchers.delete(watcher);
      if ([...this.watchers].some((other) => other.id === id)) return;
      cache.setQueryData<Thread>(threadKey(id), (thread) => thread?.slice(-messagesKept));
      socket.ask({ type: 'leave', room: roomOf(id) }).catch(() => undefined);
    };
  }

  async loadOlder(id: string): Promise<void> {
    const thread = this.threadOf(id);
    if (hasOlder(thread)) await this.fetchPage(id, { cursor: String(thread[0]?.seq) });
  }

  markRead(id: string, seq: number): Promise<void> {
    if (!this.options.isOnline()) showAsRead(this.options.cache, id, seq);
    return this.markers.raise(id, seq);
  }

  private async reportRead(id: string, seq: number): Promise<void> {
    await this.options.call(markConversationRead, { params: { id }, body: { seq } });
    // An open socket is told, as every other device is.
    if (!this.options.socket.isOpen) this.refreshSummaries(id);
  }

  private threadOf(id: string): Thread {
    return this.options.cache.getQueryData<Thread>(threadKey(id)) ?? [];
  }

  private absorb(id: string, arrived: Message[]): void {
    const { cache, accountId } = this.options;
    if (arrived.length === 0) return;
    const known = this.threadOf(id);
    const merged = merge(known, arrived);
    cache.setQueryData(threadKey(id), merged);
    if (merged.at(-1) !== known.at(-1)) this.refreshSummaries(id);
    this.outbox.remove(arrived.filter(({ senderId }) => senderId === accountId).map((own) => own.id));
  }

  /** Says whether more follows. */
  private async fetchPage(id: string, query: { cursor?: string; after?: number }): Promise<boolean> {
    const { items, nextCursor } = await this.options.call(listMessages, { params: { id }, query });
    this.absorb(id, items);
    return nextCursor !== null;
  }

  private async catchUp(id: string): Promise<Thread> {
    if (this.threadOf(id).length === 0) await this.fetchPage(id, {});
    else while (await this.fetchPage(id, { after: gapFreeSeq(this.threadOf(id)) }));
    if (this.threadOf(id).length < messagesPerPage) await this.loadOlder(id);
    return this.threadOf(id);
  }

  private async deliver({ conversationId, id, text }: Unsent): Promise<void> {
    const { socket, call, isOnline } = this.options;
    const message = await socket.ask({ type: 'send', room: roomOf(conversationId), id, text }).catch((error) => {
      if (isPermanent(error) || !isOnline()) throw error;
      return call(sendMessage, { params: { id: conversationId }, body: { id, text } });
    });
    if (message) this.arrive(message);
  }

  private arrive(message: Message): void {
    const id = message.conversationId;
    // Absorbing clears a failed fetch's error, though what that fetch was after may still be missing.
    const owed = this.options.cache.getQueryState(threadKey(id))?.error;
    this.absorb(id, [message]);
    if (owed || hasGap(this.threadOf(id))) void this.refresh(threadKey(id));
  }

  private hear(frame: EventFrame): void {
    if (frame.type === 'message') this.arrive(frame.message);
    if (frame.type === 'conversation') {
      void this.refresh(threadKey(frame.conversationId));
      this.refreshSummaries(frame.conversationId);
    }
    if (frame.type === 'ready') {
      for (const { id } of this.watchers) void this.join(id);
      this.refreshSummaries();
      this.flush();
    }
  }

  /** Subscribes first and fetches second, so that nothing falls between the two. The fetch also shows a refusal. */
  private async join(id: string): Promise<void> {
    await this.options.socket.ask({ type: 'join', room: roomOf(id) }).catch(() => undefined);
    await this.refresh(threadKey(id));
  }

  private refreshSummaries(id?: string): void {
    void this.refresh([listConversations.path]);
    void this.refresh([countUnreadMessages.path]);
    void this.refresh([getConversation.path, id ? { id } : {}]);
  }

  /** A fetch under way may predate the news, so it is let finish, and one more follows for all who asked meanwhile. */
  private async refresh(queryKey: QueryKey): Promise<void> {
    const { cache } = this.options;
    await cache.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
    await cache.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}
