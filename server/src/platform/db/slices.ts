// On SQLite, reads are served only between a transaction's statements, so none may take on too many rows.
import { type Expression, type ExpressionBuilder, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Tables, Transaction } from './database.ts';

const rowsPerSlice = 200;

/** Takes a step for a few of these at a time. */
export async function inSlices<Item, Outcome>(
  items: Item[],
  step: (slice: Item[]) => Promise<Outcome>,
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (let start = 0; start < items.length; start += rowsPerSlice)
    outcomes.push(await step(items.slice(start, start + rowsPerSlice)));
  return outcomes;
}

/** Deletes rows that may be many. */
export async function deleteInSlices<Table extends keyof Tables>(
  { db, engine }: Transaction,
  table: Table,
  condition: (eb: ExpressionBuilder<Tables, Table>) => Expression<SqlBool>,
  primaryKey: (keyof Tables[Table] & string)[],
): Promise<void> {
  const test = condition(expressionBuilder<Tables, Table>());
  const rows = sql`from ${sql.table(table)} where`;
  if (engine === 'postgres') return void (await sql`delete ${rows} ${test}`.execute(db));
  const key = sql.join(primaryKey.map((column) => sql.ref(column)));
  const slice = sql`delete ${rows} (${key}) in (select ${key} ${rows} ${test} limit ${sql.lit(rowsPerSlice)})`;
  let deleted = rowsPerSlice;
  while (deleted === rowsPerSlice) deleted = Number((await slice.execute(db)).numAffectedRows);
}
