import { randomInt } from 'node:crypto';
import { type Language, translate } from '@coulisses/contract/core/language';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import { tooManyCodes } from '@coulisses/contract/sessions';
import { hour, minute } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { unguessableId } from '../../platform/ids.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { letter } from '../../platform/mail/letter.tsx';
import type { Mail } from '../../platform/mail/mailer.ts';
import { queueUrgentMail } from '../../platform/mail/outbox.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';

const codeLifeMs = 10 * minute;
const sendsPerAddress: Limit = { name: 'codes-per-address', max: 10, windowMs: hour };
/** Room for a class of 200 on one network, each asking several times. */
export const sendsPerNetwork: Limit = { name: 'codes-per-network', max: 2000, windowMs: hour };
/** As long as the cap's window: whoever uses up someone's sends leaves them a link that works. */
const linkLifeMs = sendsPerAddress.windowMs;

interface Asking {
  email: string;
  requestId?: string;
  network: string;
}

/** Mails a code and a link, and returns the id of their request. It never looks at whether the address is known. */
export async function sendCode(tx: Transaction, { keys, config }: Services, asking: Asking): Promise<string> {
  const { email } = asking;
  if ((await spend(tx, sendsPerNetwork, asking.network)) < 0) throw new Refusal(tooManyRequests);
  if ((await spend(tx, sendsPerAddress, email)) < 0) throw new Refusal(tooManyCodes, { field: 'email' });

  const requestId = (await prolongRequest(tx, asking)) ?? (await openRequest(tx, email));
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const token = unguessableId() + unguessableId();
  await tx.db
    .insertInto('signInSecrets')
    .values([
      { requestId, hash: keys.hash('code', `${requestId}:${code}`), expiresAt: tx.now + codeLifeMs },
      { requestId, hash: keys.hash('link', token), expiresAt: tx.now + linkLifeMs },
    ])
    .onConflict((conflict) => conflict.column('hash').doUpdateSet({ expiresAt: tx.now + codeLifeMs }))
    .execute();
  // In the fragment, the token stays out of proxies' logs.
  await queueUrgentMail(tx, codeMail(email, tx.language, code, `${config.publicUrl}/sign-in/link#${token}`));
  return requestId;
}

async function prolongRequest({ db, now }: Transaction, { email, requestId }: Asking): Promise<string | undefined> {
  if (!requestId) return undefined;
  const request = await db
    .updateTable('signInRequests')
    .set({ expiresAt: now + linkLifeMs })
    .where('id', '=', requestId)
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  return request?.id;
}

async function openRequest({ db, now }: Transaction, email: string): Promise<string> {
  const id = unguessableId();
  await db
    .insertInto('signInRequests')
    .values({ id, email, tries: 0, expiresAt: now + linkLifeMs })
    .execute();
  return id;
}

const phrases = {
  subject: { en: '{code} is your Coulisses code', fr: '{code} est votre code Coulisses' },
  heading: { en: 'Your sign-in code', fr: 'Votre code de connexion' },
  use: { en: 'Type it in Coulisses within ten minutes.', fr: 'Saisissez-le dans Coulisses d’ici dix minutes.' },
  link: { en: 'Or sign in with this link', fr: 'Ou connectez-vous avec ce lien' },
  ignore: {
    en: 'If you did not ask for it, ignore this e-mail, and give the code to no one.',
    fr: 'Si vous n’avez rien demandé, ignorez cet e-mail et ne communiquez ce code à personne.',
  },
};

function codeMail(to: string, language: Language, code: string, url: string): Mail {
  return letter({
    to,
    language,
    subject: translate(phrases.subject, language, { code }),
    heading: translate(phrases.heading, language),
    blocks: [
      { figure: code },
      { text: translate(phrases.use, language) },
      { label: translate(phrases.link, language), url },
      { note: translate(phrases.ignore, language) },
    ],
  });
}
