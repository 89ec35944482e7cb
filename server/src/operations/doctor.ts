import { statfs } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { migrations } from '../migrations/all.ts';
import { SetupError } from '../platform/config.ts';
import { appliedMigrations, pickMigrations } from '../platform/db/migrate.ts';
import { openFiles } from '../platform/files/open.ts';
import { unguessableId } from '../platform/ids.ts';
import { claimInstallation } from '../platform/installation.ts';
import { countJobs } from '../platform/jobs/queue-state.ts';
import { createMailer } from '../platform/mail/mailer.ts';
import type { Operator } from './backup.ts';
import { openStore } from './store.ts';

const leastFreeBytes = 500e6;

/** Each says what it found, or throws what is wrong. */
const checks: Record<string, (operator: Operator) => Promise<string>> = {
  async Settings({ config }) {
    const payments = config.mode === 'local' ? 'test payments' : config.stripe ? 'Stripe' : 'no card payments';
    return `${config.mode} at ${config.publicUrl}, with ${payments}`;
  },

  async Database({ config, clock }) {
    await using store = await openStore(config, clock);
    const read = store.database.read();
    const applied = Object.keys(pickMigrations(migrations, await appliedMigrations(read)));
    if (applied.length === 0) return `${read.engine}, empty until the first start`;
    await store.database.write((tx) => claimInstallation(tx, config));
    if (read.engine === 'sqlite') {
      const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(read.db);
      if (rows[0]?.quick_check !== 'ok') throw new Error(`It is damaged: ${rows[0]?.quick_check}`);
    }
    const failed = (await countJobs(read)).reduce((sum, count) => sum + count.failed + count.retrying, 0);
    const pending = Object.keys(migrations).length - applied.length;
    return `${read.engine}, ${pending} migrations to run at the next start, ${failed} failed jobs`;
  },

  async Mail({ config, print }) {
    await createMailer(config, print).check();
    return config.smtpUrl
      ? `${new URL(config.smtpUrl).host} accepts our connection`
      : 'printed, and saved in the data folder';
  },

  async Storage({ config }) {
    const files = await openFiles(config);
    const key = `${unguessableId()}.probe`;
    await files.put(key, Buffer.from(key));
    const file = await files.open(key);
    const readBack = file && (await text(file.stream));
    await files.remove(key);
    if (readBack !== key) throw new Error('A file did not come back as it was written.');
    const { bavail, bsize } = await statfs(config.dataDir);
    const free = `${((bavail * bsize) / 1e9).toFixed(1)} GB free in ${config.dataDir}`;
    if (bavail * bsize < leastFreeBytes) throw new Error(`Only ${free}.`);
    return `files are written and read in ${config.bucket?.name ?? 'the data folder'}; ${free}`;
  },
};

export async function examine(operator: Operator): Promise<void> {
  const faults: string[] = [];
  for (const [name, check] of Object.entries(checks)) {
    const finding = await check(operator).then(
      (found) => `ok     ${found}`,
      (error: Error & { code?: string }) => {
        faults.push(name.toLowerCase());
        return `FAULT  ${error.message || error.code}`;
      },
    );
    operator.print(name.padEnd(10) + finding);
  }
  if (faults.length > 0) throw new SetupError(`To mend: ${faults.join(', ')}.`);
}
