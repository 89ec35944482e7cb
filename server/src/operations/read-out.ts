import { buffer } from 'node:stream/consumers';
import { fileKeys } from '../features/uploads/stored-files.ts';
import type { UploadRow } from '../features/uploads/tables.ts';
import { migrations } from '../migrations/all.ts';
import { minute, toInstant } from '../platform/clock.ts';
import type { Database } from '../platform/db/database.ts';
import { appliedMigrations, pickMigrations } from '../platform/db/migrate.ts';
import { unguessableId } from '../platform/ids.ts';
import { type Entry, jsonEntry, type Manifest, manifestName } from './entries.ts';
import { takeSnapshot } from './snapshot.ts';
import type { Store } from './store.ts';
import { storedTables } from './tables.ts';

const pauseMs = 10 * minute;

interface Options {
  withFiles: boolean;
  onMissingFile(key: string): void;
}

/** Everything stored at one instant. Until the last entry is read, no server sweeps. */
export async function* readOut({ config, database, files }: Store, options: Options): AsyncGenerator<Entry> {
  const applied = await appliedMigrations(database.read());
  const tables = await storedTables(database.read(), pickMigrations(migrations, applied));
  tables.delete('backups');
  await using _pause = await pauseSweeps(database);
  const takenAt = toInstant(database.read().now);
  await using snapshot = await takeSnapshot(config);

  yield jsonEntry(manifestName, {
    format: 1,
    takenAt,
    migrations: applied,
    secretKey: config.secretKey,
  } satisfies Manifest);
  for (const [table, columns] of tables) {
    let part = 0;
    for await (const rows of snapshot.batches(table, columns)) yield jsonEntry(`tables/${table}/${part++}.json`, rows);
  }
  if (!options.withFiles) return;
  for await (const uploads of snapshot.batches<UploadRow>('uploads', ['id', 'kind'])) {
    for (const key of uploads.flatMap(({ id, kind }) => fileKeys(id, kind))) {
      const file = await files.open(key);
      if (file) yield { name: `files/${key}`, bytes: await buffer(file.stream) };
      else options.onMissingFile(key);
    }
  }
}

/** The pause lapses by itself if this process dies. */
async function pauseSweeps(database: Database): Promise<AsyncDisposable> {
  const id = unguessableId();
  const renew = (): Promise<unknown> =>
    database.write(({ db, now }) =>
      db
        .insertInto('backups')
        .values({ id, expiresAt: now + pauseMs })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ expiresAt: now + pauseMs }))
        .execute(),
    );
  await renew();
  // Nine more tries come before it lapses.
  const timer = setInterval(() => renew().catch(() => undefined), minute);
  return {
    async [Symbol.asyncDispose]() {
      clearInterval(timer);
      await database.write(({ db }) => db.deleteFrom('backups').where('id', '=', id).execute());
    },
  };
}
