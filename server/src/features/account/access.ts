import { signedOut } from '@coulisses/contract/core/problem';
import type { Tables, Transaction } from '../../platform/db/database.ts';
import { Refusal } from '../../platform/refusal.ts';

/**
 * Waits for the person's writes under way, and holds back later ones. It must be the transaction's first lock, so its
 * routes do not use `write`: two that each held the account and then asked for it whole would deadlock.
 */
export async function lockAccount({ db }: Transaction, id: string): Promise<Tables['accounts']> {
  const account = await db.selectFrom('accounts').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
  if (!account) throw new Refusal(signedOut);
  return account;
}
