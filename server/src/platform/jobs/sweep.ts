import type { Kysely } from 'kysely';
import { hour } from '../clock.ts';
import type { Tables } from '../db/database.ts';
import type { Job } from './job.ts';

interface Expiring {
  id: string;
  expiresAt: number;
}
type ExpiringTable = { [Name in keyof Tables]: Tables[Name] extends Expiring ? Name : never }[keyof Tables];

const batchSize = 500;

/** An hourly job that deletes a table's expired rows, a batch at a time. */
export function sweep(table: ExpiringTable): Job<null> {
  return {
    name: `sweep-${table}`,
    everyMs: hour,
    sweeps: true,
    async run({ database }) {
      for (let deleted = batchSize; deleted === batchSize; ) {
        deleted = await database.write(async (tx) => {
          const db = tx.db as unknown as Kysely<Record<string, Expiring>>;
          const name: string = table;
          const batch = db.selectFrom(name).select('id').where('expiresAt', '<=', tx.now).limit(batchSize);
          const result = await db
            .deleteFrom(name)
            .where('id', 'in', batch)
            .where('expiresAt', '<=', tx.now)
            .executeTakeFirst();
          return Number(result.numDeletedRows);
        });
      }
    },
  };
}
