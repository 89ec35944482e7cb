import type { Language } from '@coulisses/contract/core/language';
import type { Kysely } from 'kysely';
import type { Keys } from '../keys.ts';
import type { Bus, Receive } from './bus.ts';

/**
 * Each feature adds its tables from its own `tables.ts`.
 * Instants are epoch milliseconds and flags are 0 or 1: SQLite has no other way to hold them.
 */
// biome-ignore lint/suspicious/noEmptyInterface: filled by declaration merging
export interface Tables {}

export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

/** What a query needs: somewhere to read, the time, and the language of whoever will read the result. */
export interface Reading {
  db: Db;
  engine: Engine;
  now: number;
  language: Language;
}

/** What a step needs. It awaits nothing but `db`, and may be run again after a deadlock. */
export interface Transaction extends Reading {
  /** Tells a channel's subscribers in every process, once this transaction has committed. The message is JSON. */
  publish(channel: string, message?: unknown): void;
  /** A keyed hash, for a row that outlives its subject: without the server's key, no guess can be checked against it. */
  pseudonym(subject: string): string;
}

export interface Database {
  /** Once, at start. The key may itself be stored in the database. */
  keyWith(keys: Keys): void;
  /** From now on, a query that waits too long is an `Outage`. Migrations and the operator's commands take their time. */
  limitWaits(): void;
  read(language?: Language): Reading;
  /** Resolves once the work is durable. */
  write<Result>(work: (tx: Transaction) => Promise<Result>, language?: Language): Promise<Result>;
  /** Returns the function that unsubscribes. A listener must not throw: what it hears of is already committed. */
  subscribe(channel: string, listener: (message: unknown) => void): () => void;
  /** Leaves nothing of deleted rows in SQLite's file or log. It reads the whole file, while other work goes on. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

/** All that differs between engines. */
export interface Connection {
  engine: Engine;
  reader: Db;
  transact<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Only an engine that several processes can share has one. */
  openBus?(receive: Receive): Bus;
  limitWaits?(): void;
  scrub(): Promise<void>;
  close(): Promise<void>;
}
