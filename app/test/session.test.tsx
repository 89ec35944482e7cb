import { exportGuests } from '@coulisses/contract/orders';
import { getCv } from '@coulisses/contract/portfolios';
import { isPdf } from '@coulisses/contract/uploads';
import './support/network';
import { getMe } from '@coulisses/contract/account';
import { signOut as endSession } from '@coulisses/contract/sessions';
import * as SecureStore from 'expo-secure-store';
import { call } from '@/platform/api/client';
import { accountStorage } from '@/platform/session/account-storage';
import { currentSession, restoreSession } from '@/platform/session/session';
import { answer, lostReply, sent, spoilNext, timeout } from './support/network';
import { signInAs } from './support/sign-in';

let person;

beforeEach(async () => {
  person = await world.member();
  await signInAs(person, { accessToken: 'expired' });
  sent.length = 0;
});

test('six requests refused together cause one refresh and six replays', async () => {
  const replies = await Promise.all(Array.from({ length: 6 }, () => call(getMe)));

  expect(replies.map(({ id }) => id)).toEqual(Array(6).fill(person.id));
  expect(sent.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  expect(sent.filter((path) => path === '/me')).toHaveLength(12);
});

test('a download renews an expired token, and says why it is refused', async () => {
  const asBytes = { responseType: 'arraybuffer' };

  expect(isPdf(new Uint8Array(await call(getCv, asBytes)))).toBe(true);
  await expect(call(exportGuests, { ...asBytes, params: { id: 'none' } })).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test.each([
  ['a lost reply', () => spoilNext('/auth/refresh', lostReply)],
  ['a timeout', () => spoilNext('/auth/refresh', timeout)],
  ['a 503', () => spoilNext('/auth/refresh', answer(503, ''))],
  ['a 429', () => spoilNext('/auth/refresh', answer(429, { code: 'too_many_requests', message: 'Slow down.' }))],
  ['a captive portal', () => spoilNext('/auth/refresh', answer(200, '<html>Hotel Wi-Fi</html>'))],
  ['a proxy’s own 401', () => spoilNext('/auth/refresh', answer(401, '<html>Log in</html>'))],
  ['a locked keychain', () => SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'))],
])('a refresh that meets %s keeps the session and what it stored', async (_, spoil) => {
  const storage = accountStorage(currentSession());
  await storage.setItem('draft', 'unsent');
  spoil();

  await expect(call(getMe)).rejects.toThrow();

  expect((await call(getMe)).id).toBe(person.id);
  expect(await storage.getItem('draft')).toBe('unsent');
});

test('a keychain that fails to save a new token does not cost the session at the next start', async () => {
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('locked'));
  await call(getMe);

  await restoreSession();

  expect((await call(getMe)).id).toBe(person.id);
});

test('the server’s own refusal of a refresh signs out', async () => {
  await world.visitor.call(endSession, { body: { refreshToken: await SecureStore.getItemAsync('refreshToken') } });

  await expect(call(getMe)).rejects.toThrow();

  expect(currentSession).toThrow('No one is signed in');
});
