import { day } from '../clock.ts';
import type { Transaction } from '../db/database.ts';
import { sweep } from '../jobs/sweep.ts';

declare module '../db/database.ts' {
  interface Tables {
    /** Only the id of what was made is kept: the reply is read afresh, so it cannot outlive a deletion. */
    answeredRequests: { id: string; accountId: string | null; createdId: string; expiresAt: number };
  }
}

const rememberedMs = 7 * day;

export async function createOnce(
  tx: Transaction,
  fingerprint: string,
  accountId: string | undefined,
  work: (tx: Transaction) => Promise<string>,
): Promise<string> {
  // The upsert waits for a simultaneous copy of the request, then returns what that one stored.
  const earlier = await tx.db
    .insertInto('answeredRequests')
    .values({ id: fingerprint, accountId, createdId: '', expiresAt: tx.now + rememberedMs })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ expiresAt: tx.now + rememberedMs }))
    .returning('createdId')
    .executeTakeFirstOrThrow();
  if (earlier.createdId) return earlier.createdId;
  const createdId = await work(tx);
  await tx.db.updateTable('answeredRequests').set({ createdId }).where('id', '=', fingerprint).execute();
  return createdId;
}

export async function forgetAnsweredRequests({ db }: Transaction, accountId: string): Promise<void> {
  await db.deleteFrom('answeredRequests').where('accountId', '=', accountId).execute();
}

export const sweepAnsweredRequests = sweep('answeredRequests');
