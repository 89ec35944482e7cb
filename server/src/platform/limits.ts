import { dailyLimitReached } from '@coulisses/contract/core/problem';
import { sql } from 'kysely';
import { day } from './clock.ts';
import type { Transaction } from './db/database.ts';
import { sweep } from './jobs/sweep.ts';
import { Refusal } from './refusal.ts';

declare module './db/database.ts' {
  interface Tables {
    limitCounts: { id: string; count: number; expiresAt: number };
  }
}

/** At most `max` uses by one subject in a window, which opens at the first use. */
export interface Limit {
  name: string;
  max: number;
  windowMs: number;
}

/**
 * Adds to a subject's uses and says how many are left, negative once over the limit.
 * It locks the subject's count, so adding zero is a check that simultaneous requests cannot slip past.
 */
export async function spend(
  { db, now, pseudonym }: Transaction,
  limit: Limit,
  subject: string,
  uses: number = 1,
): Promise<number> {
  const expiresAt = now + limit.windowMs;
  const lapsed = sql`${sql.ref('limitCounts.expiresAt')} <= ${now} or ${sql.ref('limitCounts.count')} = 0`;
  const { count } = await db
    .insertInto('limitCounts')
    .values({ id: pseudonym(`${limit.name}:${subject}`), count: uses, expiresAt })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        count: sql`case when ${lapsed} then 0 else ${sql.ref('limitCounts.count')} end + ${uses}`,
        expiresAt: sql`case when ${lapsed} then ${expiresAt} else ${sql.ref('limitCounts.expiresAt')} end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return limit.max - count;
}

export async function spendDaily(tx: Transaction, limit: Omit<Limit, 'windowMs'>, accountId: string): Promise<void> {
  const left = await spend(tx, { ...limit, windowMs: day }, accountId);
  if (left < 0) throw new Refusal(dailyLimitReached, { values: { limit: limit.max } });
}

export const sweepLimitCounts = sweep('limitCounts');
