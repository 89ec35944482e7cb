import { tooManyRequests } from '@coulisses/contract/core/problem';
import { tooManyCodes } from '@coulisses/contract/sessions';
import { hour } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { queueUrgentMail } from '../../platform/mail/outbox.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { type CodeWording, codeMail } from './code-mail.ts';
import { linkLifeMs, randomCode, storeCode, storeLink } from './codes.ts';

/** The window is a link's life: whoever uses up someone's sends leaves them a link that works. */
const sendsPerAddress: Limit = { name: 'codes-per-address', max: 10, windowMs: linkLifeMs };
/** Room for a class of 200 on one network, each asking several times. */
export const sendsPerNetwork: Limit = { name: 'codes-per-network', max: 2000, windowMs: hour };

const wording: CodeWording = {
  subject: { en: '{code} is your Coulisses code', fr: '{code} est votre code Coulisses' },
  heading: { en: 'Your sign-in code', fr: 'Votre code de connexion' },
  use: { en: 'Type it in Coulisses within ten minutes.', fr: 'Saisissez-le dans Coulisses d’ici dix minutes.' },
};

interface Asking {
  email: string;
  requestId?: string;
  network: string;
}

/** Mails a code and a link, and returns the id of their request. It never looks at whether the address is known. */
export async function sendCode(tx: Transaction, { keys, config }: Services, asking: Asking): Promise<string> {
  const { email, network } = asking;
  if ((await spend(tx, sendsPerNetwork, network)) < 0) throw new Refusal(tooManyRequests);
  if ((await spend(tx, sendsPerAddress, email)) < 0) throw new Refusal(tooManyCodes, { field: 'email' });
  const request = { ...asking, accountId: null };
  // A store's reviewer has no inbox, and is given the code beforehand.
  if (email === config.reviewer?.email) return storeCode(tx, keys, request, config.reviewer.code);

  const code = randomCode();
  const requestId = await storeCode(tx, keys, request, code);
  // In the fragment, the token stays out of proxies' logs.
  const signInUrl = `${config.publicUrl}/sign-in/link#${await storeLink(tx, keys, requestId)}`;
  await queueUrgentMail(tx, codeMail(wording, { to: email, language: tx.language, code, signInUrl }));
  return requestId;
}
