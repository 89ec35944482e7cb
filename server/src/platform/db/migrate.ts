import { sql } from 'kysely';
import { SetupError } from '../config.ts';
import type { Database } from './database.ts';
import { Schema } from './schema.ts';

export type Migration = (schema: Schema) => void;

declare module './database.ts' {
  interface Tables {
    migrations: { name: string };
  }
}

/** Any number, the same on every node. */
const migrationLock = 7_150_214;

/** Applies the missing migrations in order, all or none. */
export function migrate(database: Database, migrations: Record<string, Migration>): Promise<void> {
  return database.write(async ({ db, engine }) => {
    if (engine === 'postgres') await sql`select pg_advisory_xact_lock(${migrationLock})`.execute(db);
    await sql`create table if not exists migrations (name text primary key)`.execute(db);
    const applied = new Set((await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name));
    if ([...applied].some((name) => !(name in migrations))) {
      throw new SetupError('This database was written by a newer release of Coulisses. Upgrade the server.');
    }
    for (const [name, migration] of Object.entries(migrations)) {
      if (applied.has(name)) continue;
      const schema = new Schema(engine);
      migration(schema);
      for (const statement of schema.statements) await sql.raw(statement).execute(db);
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
