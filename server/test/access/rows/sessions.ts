import {
  refreshSession,
  requestCode,
  setLanguage,
  signOut,
  verifyCode,
  verifyLink,
} from '@coulisses/contract/sessions';
import { askForCode } from '../../sign-in.ts';
import { everyone, signedIn } from '../callers.ts';

const withSession = async ({ world }) => ({ body: await (await world.account()).tokens() });
const withMail = async ({ world }) => ({ body: await askForCode(world) });

export const rows = [
  { endpoint: requestCode, gives: everyone(200), request: () => ({ body: { email: 'someone@example.test' } }) },
  { endpoint: verifyCode, gives: everyone(200), request: withMail },
  { endpoint: verifyLink, gives: everyone(200), request: withMail },
  { endpoint: refreshSession, gives: everyone(200), request: withSession },
  { endpoint: refreshSession, about: 'with no refresh token', gives: everyone(401) },
  { endpoint: signOut, gives: everyone(204), request: withSession },
  { endpoint: setLanguage, gives: signedIn(204), request: () => ({ body: { language: 'fr' } }) },
];
