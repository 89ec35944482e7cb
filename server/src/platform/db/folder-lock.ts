import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { type Config, SetupError } from '../config.ts';

const sqliteBusy = 5;

/**
 * Keeps a second server off a SQLite folder, where it would miss the first one's events. Returns the release.
 * The lock is SQLite's own, on an empty file, so the system drops it however the process ends.
 */
export function lockFolder({ dataDir, databaseUrl }: Config): () => void {
  if (databaseUrl) return () => undefined;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new DatabaseSync(join(dataDir, 'server.lock'));
  try {
    lock.exec('pragma journal_mode = off; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as { errcode?: number }).errcode !== sqliteBusy) throw error;
    throw new SetupError(`A server is running on ${dataDir}. Stop it first: only PostgreSQL can serve several.`);
  }
  return () => lock.close();
}
