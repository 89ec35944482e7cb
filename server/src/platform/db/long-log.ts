import { open } from 'node:fs/promises';
import type { DatabaseSync } from 'node:sqlite';
import { hour } from '../clock.ts';
import { onThread } from '../thread.ts';

/** Eight times the size at which SQLite copies its log into the file. */
export const longLogBytes = 32 * 1024 ** 2;

const checkpoint = onThread<string, void>('checkpoint-thread', import.meta.url, { timeMs: hour });

/**
 * A commit syncs the log and then copies it into the file, which for a long one would stop every request for seconds.
 * This syncs it beforehand, off the main thread, and gives the step that copies it once the transaction is over.
 */
export async function relieveCommit(path: string, writer: DatabaseSync): Promise<(() => Promise<void>) | undefined> {
  await using log = await open(`${path}-wal`, 'r+');
  if ((await log.stat()).size < longLogBytes) return undefined;
  await log.datasync();
  const usual = writer.prepare('pragma wal_autocheckpoint').get()?.wal_autocheckpoint;
  writer.exec('pragma wal_autocheckpoint = 0');
  return async () => {
    // The log is safe as it is, and the next commit tries again.
    await checkpoint(path).catch(() => undefined);
    writer.exec(`pragma wal_autocheckpoint = ${usual}`);
  };
}
