import { apply } from '@coulisses/contract/applications';
import { setOpportunityStatus } from '@coulisses/contract/opportunities';
import { addCareerEntry, addWork, deleteWork, getProfile } from '@coulisses/contract/profiles';
import { expect } from 'vitest';
import { statusesOf, times } from '../../../test/answers.ts';
import { publishOpportunity } from '../../../test/cast.ts';
import { careerInput, workInput } from '../../../test/inputs.ts';
import { test } from '../../../test/world.ts';
import { day } from '../clock.ts';

const headers = { 'idempotency-key': 'one' };
const add = (person, body = workInput) => person.send(addWork, { body, headers });
const worksOf = async (person) => (await person.call(getProfile, { params: { id: person.id } })).works;

test('copies of a request, at once or days later, make one thing and get one reply', async ({ world }) => {
  const person = await world.member();
  const answers = await times(6, () => add(person));
  world.travel(6 * day);
  await world.runJobs();
  answers.push(await add(person));

  expect(statusesOf(answers)).toEqual(Array(7).fill(201));
  expect(answers.map(({ body }) => body)).toEqual(Array(7).fill(answers[0].body));
  expect(await worksOf(person)).toHaveLength(1);
});

test('a key is scoped by caller, route and body, and without one every request creates', async ({ world }) => {
  const [person, other] = await times(2, () => world.member());
  const both = { ...workInput, ...careerInput };
  const answers = [
    await add(person, both),
    await add(other, both),
    await add(person, { ...both, title: 'The Cherry Orchard' }),
    await person.send(addCareerEntry, { body: both, headers }),
    ...(await times(2, () => person.send(addWork, { body: both }))),
  ];
  expect(statusesOf(answers)).toEqual(Array(6).fill(201));
  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(6);
});

test('a refusal is not remembered, and a success is not turned into one', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const { id } = await publishOpportunity(admin, { status: 'draft' });
  const send = async () => (await person.send(apply, { body: { opportunityId: id, note: '' }, headers })).status;
  const sendOnce = (status) => admin.call(setOpportunityStatus, { params: { id }, body: { status } }).then(send);

  expect([await send(), await sendOnce('open'), await sendOnce('closed')]).toEqual([404, 201, 201]);
});

test('a late copy does not bring back what was deleted since', async ({ world }) => {
  const person = await world.member();
  await person.call(deleteWork, { params: { id: (await add(person)).body.id } });
  expect((await add(person)).status).toBe(404);
  expect(await worksOf(person)).toEqual([]);
});

test('a key is forgotten after a week', async ({ world }) => {
  const person = await world.member();
  await add(person);
  world.travel(7 * day);
  await world.runJobs();
  await add(person);
  expect(await worksOf(person)).toHaveLength(2);
});
