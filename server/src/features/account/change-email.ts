import { emailTaken, sameEmail, tooManyEmailTries } from '@coulisses/contract/account';
import { type Language, translate } from '@coulisses/contract/core/language';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import { tooManyTries } from '@coulisses/contract/sessions';
import { hour } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { letter } from '../../platform/mail/letter.tsx';
import type { Mail } from '../../platform/mail/mailer.ts';
import { queueMail, queueUrgentMail } from '../../platform/mail/outbox.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { moveOrders } from '../orders/move-orders.ts';
import { emailOf } from '../orders/queries.ts';
import { type CodeRequest, randomCode, redeemCode, storeCode } from '../sessions/codes.ts';
import { lockAccount } from './access.ts';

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
  await queueUrgentMail(tx, codeMail(email, tx.language, code));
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
  await queueMail(tx, announcement(account.email, account.language, email, `${config.publicUrl}/contact`));
  return undefined;
}

const phrases = {
  codeSubject: { en: '{code} confirms your new address', fr: '{code} confirme votre nouvelle adresse' },
  codeHeading: { en: 'Confirm your new address', fr: 'Confirmez votre nouvelle adresse' },
  use: {
    en: 'Type this code in Coulisses within ten minutes, and your account will use this address.',
    fr: 'Saisissez ce code dans Coulisses d’ici dix minutes, et votre compte utilisera cette adresse.',
  },
  ignore: {
    en: 'If you did not ask for this, ignore it, and give the code to no one.',
    fr: 'Si vous n’avez rien demandé, ignorez ce message et ne communiquez ce code à personne.',
  },
  changed: { en: 'Your Coulisses address has changed', fr: 'Votre adresse Coulisses a changé' },
  now: {
    en: 'Your account now signs in with {email}, and its mail and tickets go there.',
    fr: 'Votre compte se connecte désormais avec {email}, qui reçoit aussi ses e-mails et ses billets.',
  },
  notYou: {
    en: 'Was it not you? On a device that is still signed in, open Settings, sign the other devices out and change the address back. Otherwise write to us from this address.',
    fr: 'Ce n’était pas vous ? Sur un appareil encore connecté, ouvrez les réglages, déconnectez les autres appareils et rétablissez votre adresse. Sinon, écrivez-nous depuis celle-ci.',
  },
  contact: { en: 'Contact us', fr: 'Nous contacter' },
};

function codeMail(to: string, language: Language, code: string): Mail {
  return letter({
    to,
    language,
    subject: translate(phrases.codeSubject, language, { code }),
    heading: translate(phrases.codeHeading, language),
    blocks: [
      { figure: code },
      { text: translate(phrases.use, language) },
      { note: translate(phrases.ignore, language) },
    ],
  });
}

function announcement(to: string, language: Language, email: string, url: string): Mail {
  const subject = translate(phrases.changed, language);
  return letter({
    to,
    language,
    subject,
    heading: subject,
    blocks: [
      { text: translate(phrases.now, language, { email }) },
      { text: translate(phrases.notYou, language) },
      { label: translate(phrases.contact, language), url },
    ],
  });
}
