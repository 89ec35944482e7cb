import { DatabaseSync } from 'node:sqlite';
import pg from 'pg';
import type { Config } from '../platform/config.ts';
import { sqliteFile } from '../platform/db/open.ts';
import { numericTypes } from '../platform/db/postgres-pool.ts';

const rowsPerBatch = 2000;

/** The database as it was at one instant, on a connection of its own, while the server goes on writing. */
export interface Snapshot extends AsyncDisposable {
  batches<Row>(table: string, columns: string[]): AsyncIterable<Row[]>;
}

export async function takeSnapshot(config: Config): Promise<Snapshot> {
  return config.databaseUrl ? postgresSnapshot(config.databaseUrl) : sqliteSnapshot(sqliteFile(config));
}

const selectAll = (table: string, columns: string[]): string => `select "${columns.join('", "')}" from "${table}"`;

function sqliteSnapshot(path: string): Snapshot {
  const reader = new DatabaseSync(path, { readOnly: true, timeout: 5000 });
  // The view is fixed by the first read, not by `begin`.
  reader.exec('begin; select 1 from migrations');
  return {
    async *batches<Row>(table: string, columns: string[]) {
      let batch: Row[] = [];
      for (const row of reader.prepare(selectAll(table, columns)).iterate()) {
        if (batch.push(row as Row) < rowsPerBatch) continue;
        yield batch;
        batch = [];
      }
      if (batch.length > 0) yield batch;
    },
    [Symbol.asyncDispose]: async () => reader.close(),
  };
}

async function postgresSnapshot(connectionString: string): Promise<Snapshot> {
  // A lost connection fails the next query, which says so.
  const client = new pg.Client({ connectionString, types: numericTypes }).on('error', () => undefined);
  await client.connect();
  await client.query('begin isolation level repeatable read read only; select 1 from migrations');
  return {
    async *batches<Row>(table: string, columns: string[]) {
      await client.query(`declare reading no scroll cursor for ${selectAll(table, columns)}`);
      const next = async (): Promise<Row[]> => (await client.query(`fetch ${rowsPerBatch} from reading`)).rows;
      for (let batch = await next(); batch.length > 0; batch = await next()) yield batch;
      await client.query('close reading');
    },
    [Symbol.asyncDispose]: () => client.end(),
  };
}
