import { notAllowed } from '@coulisses/contract/core/problem';
import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { endFollowsBetween } from '../follows/set-follow.ts';

export async function addBlock(tx: Transaction, viewer: Viewer, blockedId: string): Promise<void> {
  const { db, now } = tx;
  if (blockedId === viewer.id) throw new Refusal(notAllowed);
  // Not `holdUser`: someone who blocked first, or is suspended, can be blocked too.
  found(await db.selectFrom('users').select('id').where('id', '=', blockedId).forKeyShare().executeTakeFirst());
  await db
    .insertInto('blocks')
    .values({ id: newId(now), blockerId: viewer.id, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await endFollowsBetween(tx, viewer.id, blockedId);
}

export async function removeBlock({ db }: Transaction, viewer: Viewer, blockedId: string): Promise<void> {
  await db.deleteFrom('blocks').where('blockerId', '=', viewer.id).where('blockedId', '=', blockedId).execute();
}
