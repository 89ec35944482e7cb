import { sql } from 'kysely';
import { migrations } from '../migrations/all.ts';
import { SetupError } from '../platform/config.ts';
import type { Transaction } from '../platform/db/database.ts';
import { appliedMigrations, migrate, pickMigrations } from '../platform/db/migrate.ts';
import { claimInstallation, keepSecret } from '../platform/installation.ts';
import { type Entry, type Manifest, manifest, manifestName } from './entries.ts';
import type { Store } from './store.ts';
import { insertRows, loadingInAnyOrder, storedTables } from './tables.ts';

/**
 * Fills an empty database, and brings it up to this release. It is all or nothing, so unlike a server's transactions
 * this one waits on files: no one else is writing.
 */
export async function load(
  tx: Transaction,
  { config, files }: Store,
  entries: AsyncGenerator<Entry>,
): Promise<Manifest> {
  await using source = entries;
  if ((await appliedMigrations(tx)).length > 0) {
    throw new SetupError('This database is in use. Give an empty one: a new DATA_DIR, or a new DATABASE_URL.');
  }
  const found = readManifest((await source.next()).value);
  const asTaken = pickMigrations(migrations, found.migrations);
  await migrate(tx, asTaken);
  const tables = await storedTables(tx, asTaken);

  await loadingInAnyOrder(tx, async () => {
    // A migration can give a table its first rows. The archive has them as they have since become.
    for (const table of tables.keys()) await sql`delete from ${sql.id(table)}`.execute(tx.db);
    for await (const { name, bytes } of source) {
      const key = /^files\/([\w-]+\.\w+)$/.exec(name)?.[1];
      const table = /^tables\/(\w+)\//.exec(name)?.[1] ?? '';
      const columns = tables.get(table);
      if (key) await files.put(key, bytes);
      else if (columns) await insertRows(tx, table, columns, bytes.toString());
      else throw new SetupError(`The archive holds ${JSON.stringify(name)}, which no backup does.`);
    }
  });
  await migrate(tx, migrations);
  if (found.secretKey && !config.secretKey) await keepSecret(tx, found.secretKey);
  await claimInstallation(tx, config);
  return found;
}

function readManifest(first: Entry | undefined): Manifest {
  const found = first?.name === manifestName ? manifest.safeParse(JSON.parse(first.bytes.toString())).data : undefined;
  if (!found) throw new SetupError('This is not a backup that this release of Coulisses can read.');
  return found;
}
