import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables, Transaction } from '../../platform/db/database.ts';
import { deleteInSlices } from '../../platform/db/slices.ts';
import { newId } from '../../platform/ids.ts';

// Every change to follows goes through here, so that a follower count always equals its rows.

/** Says whether it is new. */
export async function insertFollow({ db, now }: Transaction, followerId: string, targetId: string): Promise<boolean> {
  const inserted = await db
    .insertInto('follows')
    .values({ id: newId(now), followerId, targetId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return false;
  await db
    .insertInto('followerCounts')
    .values({ id: targetId, count: 1 })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ count: eb('followerCounts.count', '+', 1) })),
    )
    .execute();
  return true;
}

/** Ends those of a person's follows that meet a condition, or all of them. */
export async function deleteFollowsBy(
  { db }: Transaction,
  followerId: string,
  condition: ExpressionOrFactory<Tables, 'follows', SqlBool> = (eb) => eb.lit(true),
): Promise<void> {
  const ended = await db
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where(condition)
    .returning('targetId')
    .execute();
  const targetIds = ended.map(({ targetId }) => targetId);
  await db
    .updateTable('followerCounts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('id', 'in', targetIds)
    .execute();
}

export async function deleteFollowsOf(tx: Transaction, targetId: string): Promise<void> {
  await deleteInSlices(tx, 'follows', (eb) => eb('targetId', '=', targetId), ['followerId', 'targetId']);
  await tx.db.deleteFrom('followerCounts').where('id', '=', targetId).execute();
}
