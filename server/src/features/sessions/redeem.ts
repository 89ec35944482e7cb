import { deadLink, tooManyTries, wrongCode } from '@coulisses/contract/sessions';
import { day } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Keys } from '../../platform/keys.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { Refusal } from '../../platform/refusal.ts';
import { openSession } from './session.ts';
import type { SessionRow } from './tables.ts';

const triesPerRequest = 5;
const failuresPerAddress: Limit = { name: 'code-failures', max: 20, windowMs: day };

/** A refusal is returned and not thrown, because the count of failures must commit. */
export async function redeemCode(
  tx: Transaction,
  keys: Keys,
  { requestId, code }: { requestId: string; code: string },
): Promise<SessionRow | Refusal> {
  const { db } = tx;
  const request = await db
    .selectFrom('signInRequests')
    .selectAll()
    .where('id', '=', requestId)
    .forUpdate()
    .executeTakeFirst();
  if (!request) return new Refusal(wrongCode, { field: 'code' });
  if (request.tries >= triesPerRequest || (await spend(tx, failuresPerAddress, request.email, 0)) <= 0) {
    return new Refusal(tooManyTries, { field: 'code' });
  }
  const session = await redeem(tx, keys.hash('code', `${requestId}:${code}`));
  if (session) return session;

  await db
    .updateTable('signInRequests')
    .set({ tries: request.tries + 1 })
    .where('id', '=', requestId)
    .execute();
  await spend(tx, failuresPerAddress, request.email);
  return new Refusal(wrongCode, { field: 'code' });
}

/** A link is too long to guess, so no cap applies: a stranger's wrong codes cannot lock someone out. */
export async function redeemLink(tx: Transaction, keys: Keys, token: string): Promise<SessionRow | Refusal> {
  return (await redeem(tx, keys.hash('link', token))) ?? new Refusal(deadLink);
}

/** Deleting the request spends all of its codes and links at once. */
async function redeem(tx: Transaction, hash: string): Promise<SessionRow | undefined> {
  const live = tx.db
    .selectFrom('signInSecrets')
    .select('requestId')
    .where('hash', '=', hash)
    .where('expiresAt', '>', tx.now);
  const request = await tx.db
    .deleteFrom('signInRequests')
    .where('id', 'in', live)
    .returning('email')
    .executeTakeFirst();
  return request && openSession(tx, request.email);
}
