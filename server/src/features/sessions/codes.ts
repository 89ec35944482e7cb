import { randomInt } from 'node:crypto';
import { deadLink, tooManyTries, wrongCode } from '@coulisses/contract/sessions';
import { day, hour, minute } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { unguessableId } from '../../platform/ids.ts';
import type { Keys } from '../../platform/keys.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { Refusal } from '../../platform/refusal.ts';

const codeLifeMs = 10 * minute;
export const linkLifeMs = hour;
const triesPerRequest = 5;
const failuresPerAddress: Limit = { name: 'code-failures', max: 20, windowMs: day };

/** Whoever types a code that was mailed to an address has shown that it is theirs. */
export interface CodeRequest {
  email: string;
  /** Names the request of an earlier code, for a resend. */
  requestId?: string;
  /** The account that wants the address. Null for a sign-in. */
  accountId: string | null;
}

export function randomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Returns the id of the code's request. */
export async function storeCode(tx: Transaction, keys: Keys, request: CodeRequest, code: string): Promise<string> {
  const requestId = (await prolongRequest(tx, request)) ?? (await openRequest(tx, request));
  await storeSecret(tx, requestId, keys.hash('code', `${requestId}:${code}`), codeLifeMs);
  return requestId;
}

/** Returns the link's token. */
export async function storeLink(tx: Transaction, keys: Keys, requestId: string): Promise<string> {
  const token = unguessableId() + unguessableId();
  await storeSecret(tx, requestId, keys.hash('link', token), linkLifeMs);
  return token;
}

/** Returns the proven address. A refusal is returned and not thrown, because the count of failures must commit. */
export async function redeemCode(
  tx: Transaction,
  keys: Keys,
  { requestId, code, accountId }: { requestId: string; code: string; accountId: string | null },
): Promise<string | Refusal> {
  const { db } = tx;
  const request = await db
    .selectFrom('signInRequests')
    .selectAll()
    .where('id', '=', requestId)
    .forUpdate()
    .executeTakeFirst();
  if (request?.accountId !== accountId) return new Refusal(wrongCode, { field: 'code' });
  if (request.tries >= triesPerRequest || (await spend(tx, failuresPerAddress, request.email, 0)) <= 0) {
    return new Refusal(tooManyTries, { field: 'code' });
  }
  const email = await redeem(tx, keys.hash('code', `${requestId}:${code}`));
  if (email) return email;

  await db
    .updateTable('signInRequests')
    .set({ tries: request.tries + 1 })
    .where('id', '=', requestId)
    .execute();
  await spend(tx, failuresPerAddress, request.email);
  return new Refusal(wrongCode, { field: 'code' });
}

/** A link is too long to guess, so no cap applies: a stranger's wrong codes cannot lock someone out. */
export async function redeemLink(tx: Transaction, keys: Keys, token: string): Promise<string | Refusal> {
  return (await redeem(tx, keys.hash('link', token))) ?? new Refusal(deadLink);
}

/** Deleting the request spends all of its codes and links at once. */
async function redeem({ db, now }: Transaction, hash: string): Promise<string | undefined> {
  const live = db.selectFrom('signInSecrets').select('requestId').where('hash', '=', hash).where('expiresAt', '>', now);
  const request = await db.deleteFrom('signInRequests').where('id', 'in', live).returning('email').executeTakeFirst();
  return request?.email;
}

async function prolongRequest({ db, now }: Transaction, request: CodeRequest): Promise<string | undefined> {
  const { email, requestId, accountId } = request;
  if (!requestId) return undefined;
  const prolonged = await db
    .updateTable('signInRequests')
    .set({ expiresAt: now + linkLifeMs })
    .where((eb) => eb.and({ id: requestId, email, accountId }))
    .returning('id')
    .executeTakeFirst();
  return prolonged?.id;
}

async function openRequest({ db, now }: Transaction, { email, accountId }: CodeRequest): Promise<string> {
  const id = unguessableId();
  await db
    .insertInto('signInRequests')
    .values({ id, email, accountId, tries: 0, expiresAt: now + linkLifeMs })
    .execute();
  return id;
}

async function storeSecret({ db, now }: Transaction, requestId: string, hash: string, lifeMs: number): Promise<void> {
  const expiresAt = now + lifeMs;
  await db
    .insertInto('signInSecrets')
    .values({ requestId, hash, expiresAt })
    .onConflict((conflict) => conflict.column('hash').doUpdateSet({ expiresAt }))
    .execute();
}
