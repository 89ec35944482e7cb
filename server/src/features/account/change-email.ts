import { emailTaken, sameEmail, tooManyEmailTries } from '@coulisses/contract/account';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import { tooManyTries } from '@coulisses/contract/sessions';
import { hour } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { queueMail, queueUrgentMail } from '../../platform/mail/outbox.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { moveOrders } from '../orders/move-orders.ts';
import { emailOf } from '../orders/queries.ts';
import { codeMail } from '../sessions/code-mail.ts';
import { type CodeRequest, randomCode, redeemCode, storeCode } from '../sessions/codes.ts';
import { lockAccount } from './access.ts';
import { addressChangedMail, newAddressWording } from './address-mails.ts';

// Apart from the caps on sign-in codes, which could otherwise be used up by mails that sign no one in.
const sendsPerAccount: Limit = { name: 'email-changes-per-account', max: 10, windowMs: hour };
const sendsPerAddress: Limit = { name: 'email-changes-per-address', max: 10, windowMs: hour };

/** Whether the address has an account is told only to someone who shows that it is theirs. */
export async function sendChangeCode(
  tx: Transaction,
  { keys }: Services,
  request: CodeRequest & { accountId: string },
): Promise<string> {
  const { email, accountId } = request;
  if (email === (await emailOf(tx, accountId))) throw new Refusal(sameEmail, { field: 'email' });
  const left = Math.min(await spend(tx, sendsPerAccount, accountId), await spend(tx, sendsPerAddress, email));
  if (left < 0) throw new Refusal(tooManyRequests);
  const code = randomCode();
  await queueUrgentMail(tx, codeMail(newAddressWording, { to: email, language: tx.language, code }));
  return storeCode(tx, keys, request, code);
}

/** A wrong code's refusal is returned and not thrown, because the count of failures must commit. */
export async function changeEmail(
  tx: Transaction,
  { keys, config }: Services,
  proof: { accountId: string; requestId: string; code: string },
): Promise<Refusal | undefined> {
  const { db } = tx;
  const account = await lockAccount(tx, proof.accountId);
  const email = await redeemCode(tx, keys, proof);
  if (email instanceof Refusal) {
    return email.problem === tooManyTries ? new Refusal(tooManyEmailTries, email.details) : email;
  }

  // A sign-in at the new address holds its request, so this waits for it, and the check below sees its account.
  await db
    .deleteFrom('signInRequests')
    .where((eb) => eb('email', 'in', [email, account.email]).or('accountId', '=', account.id))
    .execute();
  if (await db.selectFrom('accounts').select('id').where('email', '=', email).executeTakeFirst()) {
    throw new Refusal(emailTaken, { field: 'code' });
  }
  await db.updateTable('accounts').set({ email }).where('id', '=', account.id).execute();
  await moveOrders(tx, account.email, email);
  await queueMail(tx, addressChangedMail(account.email, account.language, email, `${config.publicUrl}/contact`));
  return undefined;
}
