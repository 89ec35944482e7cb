import {
  confirmEmailChange,
  emailTaken,
  getMe,
  requestEmailChange,
  sameEmail,
  tooManyEmailTries,
} from '@coulisses/contract/account';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import { listMyOrders } from '@coulisses/contract/orders';
import { verifyCode, verifyLink, wrongCode } from '@coulisses/contract/sessions';
import { expect } from 'vitest';
import { refusal, statusesOf, times } from '../../../test/answers.ts';
import { freeEntry, publishEvent } from '../../../test/events.ts';
import { reserve } from '../../../test/orders.ts';
import { askForNewEmail } from '../../../test/own-data.ts';
import { findings, readTables } from '../../../test/personal-data/storage.ts';
import { askForCode } from '../../../test/sign-in.ts';
import { test } from '../../../test/world.ts';

const confirm = (person, body) => person.send(confirmEmailChange, { body });
const emailOf = async (person) => (await person.call(getMe)).email;
const signInAt = async (world, email) => world.visitor.call(verifyCode, { body: await askForCode(world, { email }) });

test('an address is confirmed at the new one and announced at the old, in the account’s language', async ({
  world,
}) => {
  const person = await world.member({ language: 'fr' });
  const first = await askForNewEmail(world, person, { email: ' Anouk@Example.test ' });
  await askForNewEmail(world, person, first);
  expect(await emailOf(person)).toBe(person.email);
  expect(await world.mailTo(person.email)).toHaveLength(1);

  expect((await confirm(person, first)).status).toBe(204);

  expect(await emailOf(person)).toBe('anouk@example.test');
  expect((await world.mailTo(person.email)).at(-1)).toMatchObject({
    subject: 'Votre adresse Coulisses a changé',
    text: expect.stringContaining('anouk@example.test'),
  });
  expect(await confirm(person, first)).toMatchObject(refusal(wrongCode, 'code'));
  expect((await signInAt(world, 'anouk@example.test')).accountId).toBe(person.id);
  expect((await signInAt(world, person.email)).accountId).not.toBe(person.id);
});

test('tickets follow the account, and nothing stays under the old address', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  await reserve(world, await publishEvent(admin, { ticketTypes: [freeEntry] }), { email: person.email });
  await askForCode(world, person);

  await confirm(person, await askForNewEmail(world, person));

  expect((await person.call(listMyOrders)).items).toHaveLength(1);
  await world.runJobs();
  expect(findings(await readTables(world), { old: person.email })).toEqual([]);
});

test('a code serves only its own account and purpose, for ten minutes', async ({ world }) => {
  const [person, other] = await times(2, () => world.member());
  const change = await askForNewEmail(world, person);

  expect(await confirm(other, change)).toMatchObject(refusal(wrongCode));
  expect(await world.visitor.send(verifyCode, { body: change })).toMatchObject(refusal(wrongCode));
  expect(await confirm(person, await askForCode(world))).toMatchObject(refusal(wrongCode));
  world.travel(10 * 60_000);
  expect(await confirm(person, change)).toMatchObject(refusal(wrongCode));
});

test('five wrong codes end a request, and an account sends ten an hour', async ({ world }) => {
  const person = await world.member();
  const change = await askForNewEmail(world, person);
  await times(5, () => confirm(person, { ...change, code: change.code === '000000' ? '000001' : '000000' }));
  expect(await confirm(person, change)).toMatchObject(refusal(tooManyEmailTries, 'code'));

  const ask = (n) => person.send(requestEmailChange, { body: { email: `${n}@example.test` } });
  expect(statusesOf(await times(9, ask))).toEqual(Array(9).fill(200));
  expect(await ask(10)).toMatchObject(refusal(tooManyRequests));
});

test('only someone who reads an address’s mail learns that it has an account', async ({ world }) => {
  const [person, other] = await times(2, () => world.member());
  expect(await person.send(requestEmailChange, { body: person })).toMatchObject(refusal(sameEmail, 'email'));

  const change = await askForNewEmail(world, person, other);

  expect(await confirm(person, change)).toMatchObject(refusal(emailTaken, 'code'));
  expect([await emailOf(person), await emailOf(other)]).toEqual([person.email, other.email]);
});

test('when two changes and a first sign-in race for an address, it ends with one account', async ({ world }) => {
  await times(5, async (n) => {
    const email = `wanted${n}@example.test`;
    const people = await times(2, () => world.account());
    const changes = [
      await askForNewEmail(world, people[0], { email }),
      await askForNewEmail(world, people[1], { email }),
    ];
    const signIn = await askForCode(world, { email });

    const answers = await Promise.all([
      ...people.map((person, at) => confirm(person, changes[at])),
      world.visitor.send(verifyLink, { body: signIn }),
    ]);

    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    expect(answers.filter(({ status }) => status < 400)).toHaveLength(1);
  });
});
