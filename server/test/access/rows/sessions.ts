import {
  deleteOtherSessions,
  deleteSession,
  listSessions,
  refreshSession,
  requestCode,
  setLanguage,
  signOut,
  verifyCode,
  verifyLink,
} from '@coulisses/contract/sessions';
import { sessionIdOf } from '../../own-data.ts';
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
  { endpoint: listSessions, gives: signedIn(200) },
  {
    endpoint: deleteSession,
    gives: signedIn(404, { owner: 204 }),
    request: async ({ world, owner }) => ({ params: { id: await sessionIdOf(await world.account(owner)) } }),
  },
  { endpoint: deleteOtherSessions, gives: signedIn(204) },
  { endpoint: setLanguage, gives: signedIn(204), request: () => ({ body: { language: 'fr' } }) },
];
