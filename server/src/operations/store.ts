import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import type { Clock } from '../platform/clock.ts';
import { type Config, SetupError } from '../platform/config.ts';
import type { Database } from '../platform/db/database.ts';
import { appliedMigrations } from '../platform/db/migrate.ts';
import { openDatabase, sqliteFile } from '../platform/db/open.ts';
import type { FileStore } from '../platform/files/file-store.ts';
import { openFiles } from '../platform/files/open.ts';

/** An installation's data as it stands. Unlike the server's services, opening it upgrades nothing. */
export interface Store extends AsyncDisposable {
  config: Config;
  database: Database;
  files: FileStore;
}

export async function openStore(config: Config, clock: Clock): Promise<Store> {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const files = await openFiles(config);
  const database = openDatabase(config, clock);
  return { config, database, files, [Symbol.asyncDispose]: database.close };
}

/** A command run without the server's settings must not go on to work on an empty database of its own. */
export async function openExistingStore(config: Config, clock: Clock): Promise<Store> {
  if (config.databaseUrl || existsSync(sqliteFile(config))) {
    await using opening = new AsyncDisposableStack();
    const store = opening.use(await openStore(config, clock));
    if ((await appliedMigrations(store.database.read())).length > 0) {
      opening.move();
      return store;
    }
  }
  const place = config.databaseUrl ? 'at DATABASE_URL' : `in ${config.dataDir}`;
  throw new SetupError(`There is no data ${place}. Give this command the server’s settings, or start the server once.`);
}
