import type { Body } from '@coulisses/contract/core/endpoint';
import { signedOut } from '@coulisses/contract/core/problem';
import type { registerDevice } from '@coulisses/contract/notifications';
import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';

/** A session has one token and a token one session, so a phone hears only of whoever signed in on it last. */
export async function saveDevice(
  { db, now }: Transaction,
  { id: userId, sessionId }: Viewer,
  { token, platform }: Body<typeof registerDevice>,
): Promise<void> {
  const session = await db.selectFrom('sessions').select('id').where('id', '=', sessionId).forNoKeyUpdate().execute();
  if (session.length === 0) throw new Refusal(signedOut);
  await db.deleteFrom('devices').where('token', '=', token).where('sessionId', '!=', sessionId).execute();
  await db.deleteFrom('devices').where('sessionId', '=', sessionId).where('token', '!=', token).execute();
  await db
    .insertInto('devices')
    .values({ id: newId(now), sessionId, userId, token, platform, updatedAt: now })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ updatedAt: now }))
    .execute();
}
