import { deleteAccount, exportMyData, getMe } from '@coulisses/contract/account';
import { signedIn } from '../callers.ts';

export const rows = [
  { endpoint: getMe, gives: signedIn(200) },
  { endpoint: exportMyData, gives: signedIn(200) },
  {
    endpoint: deleteAccount,
    gives: signedIn(204, { admin: 409, otherAdmin: 409 }),
    request: () => ({ body: { confirm: 'DELETE' } }),
  },
];
