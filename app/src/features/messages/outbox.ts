import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refused } from '@/platform/api/api-error';
import type { UnsentStorage } from '@/platform/session/account-storage';
import { readUnsent, type Unsent } from './unsent';

const maxFailures = 3;

export interface OutboxOptions {
  storage: UnsentStorage;
  /** Resolves once the server has stored it. */
  deliver(unsent: Unsent): Promise<unknown>;
  isOnline(): boolean;
  newId(): string;
  /** The pause after a first failure. It is four times as long after the second. */
  retryMs?: number;
}

/** An expired token or a rate limit passes; any other refusal would only be repeated. */
export function isPermanent(error: unknown): error is Refused {
  return error instanceof Refused && ![401, 408, 429].includes(error.status);
}

/** Messages that the server has not acknowledged. They outlive the app, and leave one at a time per conversation. */
export class Outbox {
  readonly state: StoreApi<{ unsent: Unsent[] }> = createStore(() => ({ unsent: [] as Unsent[] }));
  private readonly options: OutboxOptions;
  private readonly sending = new Set<string>();
  private storageTurn: Promise<unknown> = Promise.resolve();
  private running = false;

  constructor(options: OutboxOptions) {
    this.options = options;
  }

  get unsent(): Unsent[] {
    return this.state.getState().unsent;
  }

  /** Picks up what an earlier run left. */
  async start(): Promise<void> {
    this.running = true;
    await this.inTurn(async () => this.state.setState({ unsent: await readUnsent(this.options.storage) }));
    this.flush();
  }

  stop(): void {
    this.running = false;
  }

  /** Resolves once the message is saved on the device, and rejects if it cannot be. */
  async add(conversationId: string, text: string): Promise<void> {
    await this.inTurn(async () => {
      const typedAt = Math.max(Date.now(), (this.unsent.at(-1)?.typedAt ?? 0) + 1);
      const id = this.options.newId();
      const added: Unsent = { version: 1, id, conversationId, text, typedAt, state: 'pending', failures: 0 };
      await this.options.storage.set(id, JSON.stringify(added));
      this.state.setState({ unsent: [...this.unsent, added] });
    });
    this.flush();
  }

  /** All of a conversation's failed messages go again together, which keeps their order. */
  retry(conversationId: string): void {
    const failed = this.unsent.filter((one) => one.conversationId === conversationId && one.state === 'failed');
    this.update(failed, { state: 'pending', failures: 0, refusal: undefined });
    this.flush();
  }

  /** Forgets messages that the server has stored, or that the person gives up on. */
  remove(ids: string[]): void {
    const gone = this.unsent.filter(({ id }) => ids.includes(id));
    if (gone.length === 0) return;
    this.state.setState({ unsent: this.unsent.filter((one) => !gone.includes(one)) });
    for (const { id } of gone) this.inBackground(() => this.options.storage.remove(id));
  }

  flush(): void {
    for (const { conversationId } of this.unsent) if (!this.sending.has(conversationId)) void this.send(conversationId);
  }

  private pendingIn(conversationId: string): Unsent[] {
    return this.unsent.filter((one) => one.conversationId === conversationId && one.state === 'pending');
  }

  private get canSend(): boolean {
    return this.running && this.options.isOnline();
  }

  private async send(conversationId: string): Promise<void> {
    this.sending.add(conversationId);
    for (;;) {
      const [next] = this.pendingIn(conversationId);
      if (!next || !this.canSend) break;
      try {
        await this.options.deliver(next);
        this.remove([next.id]);
      } catch (error) {
        await this.recordFailure(next, error);
      }
    }
    this.sending.delete(conversationId);
  }

  private async recordFailure(tried: Unsent, error: unknown): Promise<void> {
    // Losing the network is no failure, and the message may have been seen stored meanwhile.
    if (!this.canSend || !this.unsent.some(({ id }) => id === tried.id)) return;
    if (isPermanent(error)) return this.update([tried], { state: 'failed', refusal: error.message });
    const failures = tried.failures + 1;
    if (failures >= maxFailures) {
      // Those behind it stop too, or they would overtake it; the last is saved first, in case the app dies midway.
      return this.update(this.pendingIn(tried.conversationId).reverse(), { state: 'failed' });
    }
    this.update([tried], { failures });
    await new Promise((resume) => setTimeout(resume, (this.options.retryMs ?? 1000) * failures ** 2));
  }

  private update(messages: Unsent[], change: Partial<Unsent>): void {
    const changed = new Map(messages.map((one) => [one.id, { ...one, ...change }]));
    this.state.setState({ unsent: this.unsent.map((one) => changed.get(one.id) ?? one) });
    for (const [id, one] of changed) this.inBackground(() => this.options.storage.set(id, JSON.stringify(one)));
  }

  /** If such a write fails, the worst outcome is a repeat, which the server recognises. */
  private inBackground(write: () => Promise<void>): void {
    this.inTurn(write).catch(() => undefined);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.storageTurn.then(work);
    this.storageTurn = done.catch(() => undefined);
    return done;
  }
}
