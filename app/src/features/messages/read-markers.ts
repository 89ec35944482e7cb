import * as z from 'zod';
import type { AccountStorage } from '@/platform/session/account-storage';
import { isPermanent } from './outbox';

const storedAs = 'readMarkers';
const stored = z.record(z.string(), z.number());

interface Options {
  storage: AccountStorage;
  report(conversationId: string, seq: number): Promise<unknown>;
  isOnline(): boolean;
  retryMs?: number;
}

/** How far each conversation was read on this device, kept across restarts until the server has been told. */
export class ReadMarkers {
  private readonly options: Options;
  private readonly owed = new Map<string, number>();
  private readonly reporting = new Set<string>();
  private restored: Promise<unknown> = Promise.resolve();
  private running = false;

  constructor(options: Options) {
    this.options = options;
  }

  start(): void {
    this.running = true;
    this.restored = this.restore().catch(() => undefined);
  }

  stop(): void {
    this.running = false;
  }

  /** Resolves once it is saved, if the device can save it. */
  async raise(conversationId: string, seq: number): Promise<void> {
    this.owe(conversationId, seq);
    this.flush();
    await this.save();
  }

  flush(): void {
    for (const id of this.owed.keys()) if (!this.reporting.has(id)) void this.report(id);
  }

  private owe(id: string, seq: number): void {
    if (seq > (this.owed.get(id) ?? 0)) this.owed.set(id, seq);
  }

  private async restore(): Promise<void> {
    const saved = stored.parse(JSON.parse((await this.options.storage.getItem(storedAs)) ?? '{}'));
    for (const [id, seq] of Object.entries(saved)) this.owe(id, seq);
    this.flush();
  }

  private async report(id: string): Promise<void> {
    const { report, isOnline, retryMs = 5000 } = this.options;
    this.reporting.add(id);
    for (let seq = this.owed.get(id); seq && this.running && isOnline(); seq = this.owed.get(id)) {
      const answered = await report(id, seq).then(() => true, isPermanent);
      if (!answered) await new Promise((resume) => setTimeout(resume, retryMs));
      else if (this.owed.get(id) === seq) this.owed.delete(id);
    }
    this.reporting.delete(id);
    await this.save();
  }

  private async save(): Promise<void> {
    const { storage } = this.options;
    await this.restored;
    const markers = JSON.stringify(Object.fromEntries(this.owed));
    await (this.owed.size > 0 ? storage.setItem(storedAs, markers) : storage.removeItem(storedAs)).catch(
      () => undefined,
    );
  }
}
