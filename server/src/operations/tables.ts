import { sql } from 'kysely';
import type { Reading, Transaction } from '../platform/db/database.ts';
import type { Migrations } from '../platform/db/migrate.ts';
import { Schema } from '../platform/db/schema.ts';

/** Each table with the columns that hold data, which leaves out generated ones and SQLite's text index. */
export async function storedTables({ db, engine }: Reading, migrations: Migrations): Promise<Map<string, string[]>> {
  const schema = new Schema(engine);
  for (const migration of Object.values(migrations)) migration(schema);
  const tables = new Map<string, string[]>();
  for (const statement of schema.statements) {
    const table = /^create table "?(\w+)/.exec(statement)?.[1];
    if (!table) continue;
    const columns =
      engine === 'sqlite'
        ? sql<{ name: string }>`select name from pragma_table_xinfo(${table}) where hidden = 0`
        : sql<{ name: string }>`select column_name as name from information_schema.columns
            where table_schema = current_schema() and table_name = ${table} and is_generated = 'NEVER'`;
    const { rows } = await columns.execute(db);
    if (rows.length > 0)
      tables.set(
        table,
        rows.map(({ name }) => name),
      );
  }
  return tables;
}

/** The database parses the rows itself, several times faster than binding their values. */
export async function insertRows(
  { db, engine }: Transaction,
  table: string,
  columns: string[],
  json: string,
): Promise<void> {
  const names = sql.join(columns.map((column) => sql.id(column)));
  const rows =
    engine === 'sqlite'
      ? sql`select ${sql.join(columns.map((column) => sql`value ->> ${sql.lit(column)}`))} from json_each(${json})`
      : sql`select ${names} from json_populate_recordset(null::${sql.id(table)}, ${json})`;
  await sql`insert into ${sql.id(table)} (${names}) ${rows}`.execute(db);
}

/** Runs a load during which a row may name one that comes later. */
export async function loadingInAnyOrder({ db, engine }: Transaction, load: () => Promise<void>): Promise<void> {
  await (engine === 'sqlite' ? sql`pragma defer_foreign_keys = on` : sql`set constraints all deferred`).execute(db);
  await load();
  if (engine === 'sqlite') return;
  await sql`set constraints all immediate`.execute(db);
  const counted = await sql<{ table: string; column: string }>`select table_name as table, column_name as column
    from information_schema.columns where table_schema = current_schema() and is_identity = 'YES'`.execute(db);
  for (const { table, column } of counted.rows) {
    const sequence = sql`pg_get_serial_sequence(quote_ident(${table}), ${column})`;
    await sql`select setval(${sequence}, max(${sql.id(column)})) from ${sql.id(table)}`.execute(db);
  }
  await sql`analyze`.execute(db);
}
