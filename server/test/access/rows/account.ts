import { randomUUID } from 'node:crypto';
import {
  confirmEmailChange,
  createArchiveLink,
  deleteAccount,
  exportMyData,
  followArchiveLink,
  getMe,
  listSoleCharges,
  requestEmailChange,
} from '@coulisses/contract/account';
import { archiveToken, askForNewEmail } from '../../own-data.ts';
import { everyone, signedIn } from '../callers.ts';

export const rows = [
  { endpoint: getMe, gives: signedIn(200) },
  { endpoint: exportMyData, gives: signedIn(200) },
  { endpoint: createArchiveLink, gives: signedIn(200) },
  {
    endpoint: followArchiveLink,
    gives: everyone(200),
    request: async ({ owner }) => ({ query: { token: await archiveToken(owner) } }),
  },
  {
    endpoint: followArchiveLink,
    about: 'with another kind of token',
    gives: everyone(404),
    request: async ({ owner }) => ({ query: { token: await owner.accessToken() } }),
  },
  {
    endpoint: requestEmailChange,
    gives: signedIn(200),
    request: () => ({ body: { email: `${randomUUID()}@example.test` } }),
  },
  {
    endpoint: confirmEmailChange,
    gives: signedIn(400, { owner: 204 }),
    request: async ({ world, owner }) => ({ body: await askForNewEmail(world, owner) }),
  },
  { endpoint: listSoleCharges, gives: signedIn(200) },
  {
    endpoint: deleteAccount,
    gives: signedIn(204, { admin: 409, otherAdmin: 409 }),
    request: () => ({ body: { confirm: 'DELETE' } }),
  },
];
