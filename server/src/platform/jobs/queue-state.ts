import { sql } from 'kysely';
import type { Reading, Transaction } from '../db/database.ts';
import { type JobRow, jobsChannel } from './job.ts';

export interface JobCounts {
  name: string;
  due: number;
  /** Put off after a failure. */
  retrying: number;
  failed: number;
  oldestDueAt: number | null;
}

export function countJobs({ db, now }: Reading): Promise<JobCounts[]> {
  return db
    .selectFrom('jobs')
    .select(({ fn }) => [
      'name',
      fn.countAll<number>().filterWhere('runAt', '<=', now).as('due'),
      fn.countAll<number>().filterWhere('runAt', '>', now).filterWhere('lastError', 'is not', null).as('retrying'),
      fn.countAll<number>().filterWhere('runAt', 'is', null).as('failed'),
      fn.min<number | null>('runAt').filterWhere('runAt', '<=', now).as('oldestDueAt'),
    ])
    .groupBy('name')
    .execute();
}

/** Those whose last run failed, for good or not. */
export function failedJobs({ db }: Reading, limit: number): Promise<JobRow[]> {
  return db.selectFrom('jobs').selectAll().where('lastError', 'is not', null).orderBy('id').limit(limit).execute();
}

/** Makes failed jobs due now, with all their attempts again. Returns how many. */
export async function retryJobs(tx: Transaction, ids: string[] | 'all'): Promise<number> {
  const { numUpdatedRows } = await tx.db
    .updateTable('jobs')
    .set({ runAt: tx.now, attempts: 0, lastError: null })
    .where('lastError', 'is not', null)
    .where((eb) => (ids === 'all' ? sql<boolean>`true` : eb('id', 'in', ids)))
    .executeTakeFirst();
  tx.publish(jobsChannel);
  return Number(numUpdatedRows);
}
