import { deleteAccount, listSoleCharges } from '@coulisses/contract/account';
import { cancelEvent } from '@coulisses/contract/events';
import { transferRights } from '@coulisses/contract/memberships';
import { futureSales } from '@coulisses/contract/orders';
import { createOrganisation, deleteOrganisation } from '@coulisses/contract/organisations';
import { expect } from 'vitest';
import { refusal, times } from '../../../test/answers.ts';
import { publishEvent } from '../../../test/events.ts';
import { takeDown } from '../../../test/feed.ts';
import { join } from '../../../test/memberships.ts';
import { buy } from '../../../test/orders.ts';
import { archiveOf } from '../../../test/own-data.ts';
import { organisationInput } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const chargesOf = async (person) => (await person.call(listSoleCharges)).items;
const leave = async (person) => (await person.send(deleteAccount, { body: { confirm: 'DELETE' } })).status;

test('a last admin is shown the organisations that they alone run, and who can take over', async ({ world }) => {
  const [admin, partner, employer] = await times(3, () => world.admin());
  const member = await world.member();
  await join(world, admin.orgId, member, 'member');
  await join(world, partner.orgId, admin, 'admin');
  await join(world, employer.orgId, admin, 'member');

  expect(await chargesOf(admin)).toMatchObject([
    { organisation: { id: admin.orgId }, successors: [{ id: member.id }], obstacle: null },
  ]);

  await admin.call(transferRights, { params: { id: admin.orgId }, body: { userId: member.id } });
  expect(await chargesOf(admin)).toEqual([]);
  expect(await leave(admin)).toBe(204);
});

test('a suspended last admin can still hand over or delete, export and leave, and is no one’s successor', async ({
  world,
}) => {
  const [admin, other] = await times(2, () => world.admin());
  const second = await admin.call(createOrganisation, { body: organisationInput });
  await join(world, admin.orgId, other, 'member');
  await join(world, other.orgId, admin, 'member');
  await takeDown(world, admin);
  expect(await chargesOf(other)).toMatchObject([{ successors: [] }]);

  await admin.call(transferRights, { params: { id: admin.orgId }, body: { userId: other.id } });
  await admin.call(deleteOrganisation, { params: second });

  expect(Object.keys(await archiveOf(admin))).toContain('resume.json');
  expect(await leave(admin)).toBe(204);
});

test('sold places, then open refunds, stand in the way of deleting one, and say the way out', async ({ world }) => {
  const admin = await world.admin();
  const event = await publishEvent(admin);
  await buy(world, event);
  const remove = () => admin.send(deleteOrganisation, { params: { id: admin.orgId } });
  const obstacle = async () => (await chargesOf(admin))[0].obstacle;

  expect(await obstacle()).toContain('Cancel its coming dates first');
  expect(await remove()).toMatchObject(refusal(futureSales));
  await admin.call(cancelEvent, { params: { id: event.id }, body: {} });
  expect(await obstacle()).toContain('are not settled');
  await world.runJobs();

  expect(await obstacle()).toBeNull();
  expect((await remove()).status).toBe(204);
  expect(await leave(admin)).toBe(204);
});
