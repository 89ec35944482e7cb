import { signedOut } from '@coulisses/contract/core/problem';
import type { Device, Tokens } from '@coulisses/contract/sessions';
import { day, minute } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import type { Keys } from '../../platform/keys.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { SessionRow } from './tables.ts';

const accessLifeMs = 15 * minute;
/** A session ends after this long without a refresh. */
export const sessionIdleMs = 180 * day;

/** Makes the account on a first sign-in. */
export async function openSession(
  { db, now, language }: Transaction,
  email: string,
  device: Device,
): Promise<SessionRow> {
  const account = await db
    .insertInto('accounts')
    .values({ id: newId(now), email, language, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ language }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const session = {
    ...device,
    id: newId(now),
    accountId: account.id,
    generation: 0,
    createdAt: now,
    expiresAt: now + sessionIdleMs,
  };
  await db.insertInto('sessions').values(session).execute();
  return session;
}

/** A refresh token is its session and generation, signed, so none needs storing. */
export function issueTokens(keys: Keys, session: SessionRow, now: number): Required<Tokens> {
  const name = `${session.id}.${session.generation}`;
  return {
    accountId: session.accountId,
    accessToken: keys.signToken('access', { sub: session.accountId, sid: session.id }, now + accessLifeMs),
    refreshToken: `${name}.${keys.hash('refresh', name)}`,
  };
}

function readRefreshToken(keys: Keys, token: string): { id: string; generation: number } | undefined {
  const [id = '', generation = '', signature = ''] = token.split('.');
  return keys.matches('refresh', `${id}.${generation}`, signature) ? { id, generation: Number(generation) } : undefined;
}

/** A refusal is returned and not thrown, because ending a session whose token was stolen must commit. */
export async function rotateSession(tx: Transaction, keys: Keys, token: string): Promise<SessionRow | Refusal> {
  const presented = readRefreshToken(keys, token);
  const session =
    presented &&
    (await tx.db
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', presented.id)
      .where('expiresAt', '>', tx.now)
      .forNoKeyUpdate()
      .executeTakeFirst());
  if (!presented || !session) return new Refusal(signedOut);

  // The previous token still works, since the reply that carried its successor may have been lost.
  const generation = presented.generation + 1;
  if (generation < session.generation) {
    await endSession(tx, keys, token);
    return new Refusal(signedOut);
  }
  const renewal = { generation, expiresAt: tx.now + sessionIdleMs };
  await tx.db.updateTable('sessions').set(renewal).where('id', '=', session.id).execute();
  return { ...session, ...renewal };
}

export async function endSession({ db }: Transaction, keys: Keys, refreshToken: string): Promise<void> {
  const presented = readRefreshToken(keys, refreshToken);
  if (presented) await db.deleteFrom('sessions').where('id', '=', presented.id).execute();
}
