import { existsSync } from 'node:fs';
import { announceMove } from '../features/orders/change-event.ts';
import { writeTicketMail } from '../features/orders/mail/ticket-mail.ts';
import { type Clock, toInstant } from '../platform/clock.ts';
import { type Config, SetupError } from '../platform/config.ts';
import type { Transaction } from '../platform/db/database.ts';
import { lockFolder } from '../platform/db/folder-lock.ts';
import { filesFolder } from '../platform/files/open.ts';
import { mailJobs } from '../platform/mail/outbox.ts';
import { readArchive, writeArchive } from './archive.ts';
import { load } from './load.ts';
import { type Print, withProgress } from './progress.ts';
import { readOut } from './read-out.ts';
import { openExistingStore, openStore } from './store.ts';

export interface Operator {
  config: Config;
  clock: Clock;
  print: Print;
}

const warnOfMissing = (print: Print) => (key: string) => print(`Warning: the file ${key} is missing from storage.`);

export async function backUp({ config, clock, print }: Operator, path: string): Promise<void> {
  await using store = await openExistingStore(config, clock);
  const entries = readOut(store, { withFiles: true, onMissingFile: warnOfMissing(print) });
  await writeArchive(path, withProgress(entries, print));
  print(`Saved ${path}. It holds everyone’s data and the server’s key: keep it private.`);
}

export async function restore({ config, clock, print }: Operator, path: string): Promise<void> {
  await using held = new AsyncDisposableStack();
  held.defer(lockFolder(config));
  const store = held.use(await openStore(config, clock));
  const { takenAt, unsent } = await store.database.write(async (tx) => ({
    ...(await load(tx, store, withProgress(readArchive(path), print))),
    unsent: await forgetWhatWasUnderWay(tx),
  }));
  print(`Restored to ${takenAt}. Whatever happened from then until ${toInstant(clock())} is lost.`);
  print('Accounts deleted in that period are back, and its card payments are known only to Stripe.');
  print(`Everyone must sign in again. Mails that were waiting, and will not be sent again: ${unsent}.`);
}

/** Ending every session also makes each app drop its cache, which is ahead of this data. Returns the mails dropped. */
async function forgetWhatWasUnderWay({ db }: Transaction): Promise<number> {
  for (const table of ['sessions', 'signInRequests', 'outbox', 'reminders'] as const)
    await db.deleteFrom(table).execute();
  const mailing = [...mailJobs, writeTicketMail, announceMove].map(({ name }) => name);
  const dropped = db.deleteFrom('jobs').where('name', 'in', mailing).where('runAt', 'is not', null);
  return Number((await dropped.executeTakeFirst()).numDeletedRows);
}

/** From the data folder to the database, and the bucket, that the settings now name. Nothing is lost or ended. */
export async function copyToPostgres({ config, clock, print }: Operator): Promise<void> {
  if (!config.databaseUrl) throw new SetupError('Set DATABASE_URL to the empty PostgreSQL database to copy to.');
  const folder = { ...config, databaseUrl: undefined, bucket: undefined };
  await using held = new AsyncDisposableStack();
  const source = held.use(await openExistingStore(folder, clock));
  held.defer(lockFolder(folder));
  const target = held.use(await openStore(config, clock));
  const withFiles = config.bucket !== undefined && existsSync(filesFolder(config));
  const entries = readOut(source, { withFiles, onMissingFile: warnOfMissing(print) });
  await target.database.write((tx) => load(tx, target, withProgress(entries, print)));
  print(
    `Copied. Start the server with these settings. The files are in ${config.bucket?.name ?? filesFolder(config)}.`,
  );
  print(
    `Once it runs, delete coulisses.db${withFiles ? ' and files' : ''} from ${config.dataDir}: deletions no longer reach there.`,
  );
}
