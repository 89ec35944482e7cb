import { getMe } from '@coulisses/contract/account';
import { invalidInput, signedOut, tokenExpired, tooManyRequests } from '@coulisses/contract/core/problem';
import { searchPeople } from '@coulisses/contract/search';
import {
  deadLink,
  refreshSession,
  requestCode,
  setLanguage,
  signOut,
  tooManyCodes,
  tooManyTries,
  verifyCode,
  verifyLink,
  wrongCode,
} from '@coulisses/contract/sessions';
import { describe, expect } from 'vitest';
import { refusal, statusesOf, times } from '../../../test/answers.ts';
import { readTables } from '../../../test/personal-data/storage.ts';
import { askForCode } from '../../../test/sign-in.ts';
import { startWorld, test } from '../../../test/world.ts';
import { day, hour, minute } from '../../platform/clock.ts';
import { spend } from '../../platform/limits.ts';
import { sendsPerNetwork } from './send-code.ts';

const email = 'a.b@example.test';
const verify = (world, body) => world.visitor.send(verifyCode, { body });
const openLink = (world, body) => world.visitor.send(verifyLink, { body });
const guessWrong = (world, asked) => verify(world, { ...asked, code: asked.code === '000000' ? '000001' : '000000' });
const signIn = async (world) => (await verify(world, await askForCode(world, { email }))).body;
const refresh = (world, { refreshToken }) => world.visitor.send(refreshSession, { body: { refreshToken } });
const me = (world, { accessToken }) =>
  world.visitor.send(getMe, { headers: { authorization: `Bearer ${accessToken}` } });

describe('codes', () => {
  test('after a resend the first code signs in, however it and the address were typed, and spends both', async ({
    world,
  }) => {
    const first = await askForCode(world, { email: ' A.B@Example.test ' });
    const second = await askForCode(world, first);

    const { body } = await verify(world, { ...first, code: `${first.code.slice(0, 3)} ${first.code.slice(3)}` });

    expect(second.requestId).toBe(first.requestId);
    expect((await me(world, body)).body).toMatchObject({ email, profile: null });
    for (const asked of [first, second]) expect(await verify(world, asked)).toMatchObject(refusal(wrongCode, 'code'));
    expect(await openLink(world, second)).toMatchObject(refusal(deadLink));
  });

  test('a code lasts ten minutes', async ({ world }) => {
    const [early, late] = await times(2, () => askForCode(world));
    world.travel(10 * minute - 1);
    expect((await verify(world, early)).status).toBe(200);
    world.travel(1);
    expect(await verify(world, late)).toMatchObject(refusal(wrongCode));
  });

  test('a code typed twice at once opens one session', async ({ world }) => {
    const asked = await askForCode(world);
    expect(statusesOf(await times(2, () => verify(world, asked)))).toEqual([200, 400]);
  });

  test('a code belongs to its request', async ({ world }) => {
    const [one, other] = [await askForCode(world, { email }), await askForCode(world, { email })];
    expect(await verify(world, { requestId: other.requestId, code: one.code })).toMatchObject(refusal(wrongCode));
  });

  test('a resend cannot send the code of someone else’s request to another address', async ({ world }) => {
    const { requestId } = await askForCode(world, { email });
    const other = await askForCode(world, { email: 'other@example.test', requestId });
    expect(await verify(world, { requestId, code: other.code })).toMatchObject(refusal(wrongCode));
  });

  test('a request takes five tries, even made at once, and a resend gives no more', async ({ world }) => {
    const asked = await askForCode(world);
    expect(statusesOf(await times(7, () => guessWrong(world, asked)))).toEqual([400, 400, 400, 400, 400, 429, 429]);
    expect(await verify(world, await askForCode(world, asked))).toMatchObject(refusal(tooManyTries, 'code'));
  });

  test('twenty failures stop an address’s codes for a day, and leave its link working', async ({ world }) => {
    for (let request = 0; request < 4; request += 1) {
      const asked = await askForCode(world, { email });
      expect(statusesOf(await times(5, () => guessWrong(world, asked)))).toEqual(Array(5).fill(400));
    }
    const asked = await askForCode(world, { email });
    expect(await verify(world, asked)).toMatchObject(refusal(tooManyTries));
    expect((await openLink(world, asked)).status).toBe(200);

    world.travel(day);
    expect(await signIn(world)).toHaveProperty('accessToken');
  });

  test('sends to an address are capped, and the last link works until the cap lifts', async ({ world }) => {
    await times(9, () => world.visitor.call(requestCode, { body: { email } }));
    const last = await askForCode(world, { email });
    world.travel(hour - 1);

    expect(await world.visitor.send(requestCode, { body: { email } })).toMatchObject(refusal(tooManyCodes, 'email'));
    expect((await openLink(world, last)).status).toBe(200);
    world.travel(1);
    expect((await world.visitor.send(requestCode, { body: { email } })).status).toBe(200);
  });

  test('a link works once, and fetching its address does not spend it', async ({ world }) => {
    const asked = await askForCode(world);
    await (await fetch(`${world.url}/sign-in/link#${asked.token}`)).arrayBuffer();
    expect((await openLink(world, asked)).status).toBe(200);
    expect(await openLink(world, asked)).toMatchObject(refusal(deadLink));
  });

  test('known and unknown addresses get the same reply', async ({ world }) => {
    for (const address of [(await world.member()).email, email]) {
      const { status, body } = await world.visitor.send(requestCode, { body: { email: address } });
      expect([status, body]).toEqual([200, { requestId: expect.stringMatching(/^[\da-f]{32}$/) }]);
    }
  });

  test('once the mail has left, no table holds its code or link', async ({ world }) => {
    const { code, token } = await askForCode(world);
    const stored = Object.values(await readTables(world)).join('\n');
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|${token}`));
  });

  test('two addresses, or one with a header after it, are refused beside the field', async ({ world }) => {
    for (const typed of ['a@example.test,b@example.test', 'a@example.test\r\nBcc: b@example.test', 'a@example']) {
      expect(await world.visitor.send(requestCode, { body: { email: typed } })).toMatchObject(
        refusal(invalidInput, 'email'),
      );
    }
  });

  test('the mail and the account take the caller’s language, which can then be changed', async ({ world }) => {
    const person = await world.account({ language: 'fr-CA,fr;q=0.9,en;q=0.8' });
    expect((await world.mailTo(person.email))[0].subject).toMatch(/^\d{6} est votre code/);
    expect((await person.call(getMe)).language).toBe('fr');
    await person.call(setLanguage, { body: { language: 'en' } });
    expect((await person.call(getMe)).language).toBe('en');
  });
});

describe('networks', () => {
  test('a class of 200 on one network signs in and searches together', async ({ world }) => {
    const emails = Array.from({ length: 200 }, (_, pupil) => `pupil${pupil}@example.test`);
    await Promise.all(emails.map((email) => world.visitor.call(requestCode, { body: { email } })));
    await world.mailTo(emails[0]);

    const pupils = await Promise.all(emails.map((email) => world.member({ email })));

    expect(statusesOf(await Promise.all(pupils.map((pupil) => pupil.send(searchPeople))))).toEqual(
      Array(200).fill(200),
    );
  });

  const exhaust = (world, network) =>
    world.services.database.write((tx) => spend(tx, sendsPerNetwork, network, sendsPerNetwork.max));
  const askFrom = (world, forwardedFor) =>
    world.visitor.send(requestCode, { body: { email }, headers: { 'x-forwarded-for': forwardedFor } });

  test('with no trusted proxy, a forwarded address does not lift a network’s cap', async ({ world }) => {
    await exhaust(world, '127.0.0.1');
    expect(await askFrom(world, '192.0.2.7')).toMatchObject(refusal(tooManyRequests));
  });

  test('behind a trusted proxy, the cap follows the address that the proxy added', async () => {
    const world = await startWorld({ TRUSTED_PROXIES: '127.0.0.1' });
    await exhaust(world, '192.0.2.7');
    expect((await askFrom(world, '192.0.2.8, 192.0.2.7')).status).toBe(429);
    expect((await askFrom(world, '192.0.2.7, 192.0.2.8')).status).toBe(200);
  });
});

describe('sessions', () => {
  test('an access token expires in a quarter of an hour, and a refresh gives another', async ({ world }) => {
    const tokens = await signIn(world);
    world.travel(15 * minute);
    expect(await me(world, tokens)).toMatchObject(refusal(tokenExpired));
    expect((await me(world, (await refresh(world, tokens)).body)).status).toBe(200);
  });

  test('six refreshes at once, then a lost reply retried after an hour, keep the session', async ({ world }) => {
    const tokens = await signIn(world);
    const answers = await times(6, () => refresh(world, tokens));
    await refresh(world, answers[0].body);
    world.travel(hour);

    const retried = await refresh(world, answers[0].body);

    expect(statusesOf(answers)).toEqual(Array(6).fill(200));
    expect((await me(world, retried.body)).status).toBe(200);
  });

  test('reusing a token whose successor was used ends the session', async ({ world }) => {
    const first = await signIn(world);
    const third = (await refresh(world, (await refresh(world, first)).body)).body;

    expect(await refresh(world, first)).toMatchObject(refusal(signedOut));
    expect(await refresh(world, third)).toMatchObject(refusal(signedOut));
    expect(await me(world, third)).toMatchObject(refusal(signedOut));
  });

  test('an altered token is refused, and does not end the session', async ({ world }) => {
    const tokens = await signIn(world);
    const refreshToken = tokens.refreshToken.replace('.0.', '.1.');

    expect(await refresh(world, { refreshToken })).toMatchObject(refusal(signedOut));
    expect(await me(world, { accessToken: tokens.accessToken.slice(0, -2) })).toMatchObject(refusal(signedOut));
    expect((await refresh(world, tokens)).status).toBe(200);
  });

  test('signing out acts at once, on that device alone', async ({ world }) => {
    const [phone, laptop] = [await signIn(world), await signIn(world)];

    await world.visitor.call(signOut, { body: phone });

    expect(await me(world, phone)).toMatchObject(refusal(signedOut));
    expect(await refresh(world, phone)).toMatchObject(refusal(signedOut));
    expect((await me(world, laptop)).body.id).toBe(phone.accountId);
  });

  test('a session ends after 180 idle days, and is swept with old requests', async ({ world }) => {
    const tokens = await signIn(world);
    await askForCode(world);
    world.travel(180 * day);

    expect(await refresh(world, tokens)).toMatchObject(refusal(signedOut));
    await world.runJobs();
    expect(await readTables(world)).toMatchObject({ sessions: '', signInRequests: '', limitCounts: '' });
  });

  test('a browser’s refresh token travels only in an HttpOnly cookie, until sign-out clears it', async ({ world }) => {
    const signedIn = await verify(world, { ...(await askForCode(world)), useCookie: true });
    const [cookie, ...attributes] = signedIn.headers.get('set-cookie').split('; ');
    const request = { body: { useCookie: true }, headers: { cookie } };

    const refreshed = await world.visitor.send(refreshSession, request);
    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/api/auth']));
    for (const { body } of [signedIn, refreshed]) expect(Object.keys(body)).toEqual(['accountId', 'accessToken']);
    expect(refreshed.headers.get('set-cookie')).not.toContain(cookie);
    expect(await world.visitor.send(refreshSession, { ...request, body: {} })).toMatchObject(refusal(signedOut));

    expect((await world.visitor.send(signOut, request)).headers.get('set-cookie')).toMatch(/^coulisses_refresh=;/);
    expect(await world.visitor.send(refreshSession, request)).toMatchObject(refusal(signedOut));
  });
});
