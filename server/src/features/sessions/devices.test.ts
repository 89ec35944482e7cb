import { getMe } from '@coulisses/contract/account';
import { signedOut } from '@coulisses/contract/core/problem';
import {
  deleteOtherSessions,
  deleteSession,
  listSessions,
  refreshSession,
  verifyCode,
} from '@coulisses/contract/sessions';
import { expect } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { sessionIdOf } from '../../../test/own-data.ts';
import { askForCode } from '../../../test/sign-in.ts';
import { test } from '../../../test/world.ts';

const agents = [
  ['Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0', 'Firefox', 'Windows'],
  ['Coulisses/1 CFNetwork/3826.500.111 Darwin/24.4.0', null, 'iOS'],
  ['okhttp/4.12.0', null, 'Android'],
  ['Call 0600000000 to stay signed in/1.0 (x)', null, null],
];

test('a person sees their devices by kind, this one first and then by last use', async ({ world }) => {
  const person = await world.account();
  const tokens = [];
  for (const [agent] of agents) {
    world.travel(1000);
    const request = { body: await askForCode(world, person), headers: { 'user-agent': agent } };
    tokens.push(await world.visitor.call(verifyCode, request));
  }
  world.travel('2027-01-15T10:05:00Z');
  await world.visitor.call(refreshSession, { body: tokens[0] });

  const [current, ...others] = (await person.call(listSessions)).items;

  expect(current).toMatchObject({ current: true, createdAt: '2027-01-15T10:00:00.000Z' });
  expect(others.map(({ browser, system }) => [browser, system])).toEqual([0, 3, 2, 1].map((at) => agents[at].slice(1)));
  expect(others[0]).toMatchObject({ current: false, lastUsedAt: '2027-01-15T10:05:00.000Z' });
});

test('ending one session, or all the others, acts at once and on no one else', async ({ world }) => {
  const [here, stranger] = await Promise.all([world.account(), world.account()]);
  const [lost, laptop] = [await world.account(here), await world.account(here)];

  await here.call(deleteSession, { params: { id: await sessionIdOf(lost) } });
  expect(await lost.send(getMe)).toMatchObject(refusal(signedOut));
  expect(await world.visitor.send(refreshSession, { body: await lost.tokens() })).toMatchObject(refusal(signedOut));
  expect((await laptop.send(getMe)).status).toBe(200);

  await here.call(deleteOtherSessions);
  expect(await laptop.send(getMe)).toMatchObject(refusal(signedOut));
  expect((await here.call(listSessions)).items).toMatchObject([{ current: true }]);
  expect((await stranger.send(getMe)).status).toBe(200);
});
