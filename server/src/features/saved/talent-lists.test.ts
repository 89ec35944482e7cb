import { exportMyData } from '@coulisses/contract/account';
import { block } from '@coulisses/contract/blocks';
import { listNotifications } from '@coulisses/contract/notifications';
import { deleteOrganisation } from '@coulisses/contract/organisations';
import {
  createTalentList,
  exportTalentList,
  getTalentList,
  listListedPeople,
  listTalentLists,
  putOnList,
  takeOffList,
} from '@coulisses/contract/talent-lists';
import { expect } from 'vitest';
import { idsOf, times } from '../../../test/answers.ts';
import { join, leave } from '../../../test/memberships.ts';
import { test } from '../../../test/world.ts';

const start = (admin, userId) =>
  admin.call(createTalentList, { body: { orgId: admin.orgId, name: 'Spring tour', userId } });
const on = ({ id }, person) => ({ params: { id, userId: person.id } });
const peopleOn = async (viewer, params) => (await viewer.call(listListedPeople, { params })).items;

test('admins share a list and its notes, and the people on it hear nothing', async ({ world }) => {
  const [admin, colleague, first, second] = await Promise.all([world.admin(), ...[1, 2, 3].map(() => world.member())]);
  await join(world, admin.orgId, colleague);
  const [list, other] = [await start(admin, first.id), await start(admin)];
  await admin.call(putOnList, { ...on(list, second), body: { note: 'Has a van.' } });
  await colleague.call(putOnList, { ...on(list, second), body: {} });

  expect(await peopleOn(colleague, list)).toMatchObject([
    { id: second.id, note: 'Has a van.' },
    { id: first.id, note: '' },
  ]);
  await colleague.call(takeOffList, on(list, first));
  expect((await colleague.call(listTalentLists, { query: { userId: second.id } })).items).toMatchObject([
    { id: other.id, size: 0, holds: false },
    { id: list.id, size: 1, holds: true },
  ]);
  expect((await second.call(listNotifications)).items).toEqual([]);
});

test('a plain member, a former admin and another organisation see nothing of it', async ({ world }) => {
  const [admin, member, former, outsider] = await times(4, () => world.admin());
  await Promise.all([join(world, admin.orgId, member, 'member'), join(world, admin.orgId, former)]);
  const params = await former.call(createTalentList, { body: { orgId: admin.orgId, name: 'Casting' } });
  await leave(world, admin.orgId, former);

  for (const person of [member, former, outsider]) {
    expect((await person.call(listTalentLists)).items).toEqual([]);
    expect((await person.send(getTalentList, { params })).status).toBe(404);
  }
});

test('a block hides a person from that admin alone, and the lists go with the organisation', async ({ world }) => {
  const [admin, colleague, person] = await times(3, () => world.admin());
  await join(world, admin.orgId, colleague);
  const list = await start(admin, person.id);
  await person.call(block, { params: { id: admin.id } });

  expect([await peopleOn(admin, list), (await admin.call(getTalentList, { params: list })).size]).toEqual([[], 0]);
  expect((await admin.send(putOnList, { ...on(list, person), body: { note: 'x' } })).status).toBe(404);
  expect(idsOf(await peopleOn(colleague, list))).toEqual([person.id]);

  await admin.call(deleteOrganisation, { params: { id: admin.orgId } });
  expect(await world.services.database.read().db.selectFrom('talentListEntries').selectAll().execute()).toEqual([]);
});

test('admins download a whole list with its notes, which are in no one’s own export', async ({ world }) => {
  const [admin, people] = await Promise.all([world.admin(), times(23, () => world.member())]);
  const list = await start(admin);
  for (const person of people) await admin.call(putOnList, { ...on(list, person), body: { note: '=Has a van.' } });
  await people[0].call(block, { params: { id: admin.id } });

  const lines = (await admin.send(exportTalentList, { params: list })).body.toString().trim().split('\r\n');

  expect(lines).toHaveLength(1 + 22);
  expect(lines.at(-1)).toMatch(new RegExp(`^Anouk Verdier,.+,Lyon,"'=Has a van.",http.+/${people[1].id}$`));
  for (const person of [admin, people[1]]) {
    const { body } = await person.send(exportMyData);
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    expect(text).toContain(person.id);
    expect(text).not.toMatch(/Has a van|Spring tour/);
  }
});
