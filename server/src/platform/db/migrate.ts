import { sql } from 'kysely';
import { SetupError } from '../config.ts';
import type { Reading, Transaction } from './database.ts';
import { Schema } from './schema.ts';

export type Migration = (schema: Schema) => void;
export type Migrations = Record<string, Migration>;

declare module './database.ts' {
  interface Tables {
    migrations: { name: string };
  }
}

/** Any number, the same on every node. */
const migrationLock = 7_150_214;

/** Applies the missing migrations in order. */
export async function migrate(tx: Transaction, migrations: Migrations): Promise<void> {
  const { db, engine } = tx;
  if (engine === 'postgres') await sql`select pg_advisory_xact_lock(${migrationLock})`.execute(db);
  await sql`create table if not exists migrations (name text primary key)`.execute(db);
  const applied = pickMigrations(migrations, await appliedMigrations(tx));
  for (const [name, migration] of Object.entries(migrations)) {
    if (name in applied) continue;
    const schema = new Schema(engine);
    migration(schema);
    for (const statement of schema.statements) await sql.raw(statement).execute(db);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

/** None, in a database that no server has opened. */
export async function appliedMigrations({ db, engine }: Reading): Promise<string[]> {
  const table =
    engine === 'postgres'
      ? sql`select 1 where to_regclass('migrations') is not null`
      : sql`select 1 from sqlite_schema where name = 'migrations'`;
  if ((await table.execute(db)).rows.length === 0) return [];
  return (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
}

/** Those of the given names, in order. An unknown name can only come from a newer release. */
export function pickMigrations(migrations: Migrations, names: string[]): Migrations {
  if (names.some((name) => !Object.hasOwn(migrations, name))) {
    throw new SetupError('This data was written by a newer release of Coulisses. Upgrade the server.');
  }
  return Object.fromEntries(Object.entries(migrations).filter(([name]) => names.includes(name)));
}
