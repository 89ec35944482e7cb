import { deleteAccount, getMe, lastAdmin } from '@coulisses/contract/account';
import { block } from '@coulisses/contract/blocks';
import { notFound } from '@coulisses/contract/core/problem';
import {
  acceptInvitation,
  alreadyMember,
  deleteInvitation,
  inviteMember,
  listInvitations,
  listMembers,
  removeMember,
  setMemberRole,
  transferRights,
} from '@coulisses/contract/memberships';
import { listNotifications } from '@coulisses/contract/notifications';
import { getOrganisation } from '@coulisses/contract/organisations';
import { getRequests } from '@coulisses/contract/requests';
import { expect } from 'vitest';
import { refusal, statusesOf, times } from '../../../test/answers.ts';
import { invite, recruit } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const teamOf = async (reader, id) =>
  (await reader.call(listMembers, { params: { id } })).items.map((member) => [member.id, member.role]);
const contactOf = async (person) => (await person.call(getOrganisation, { params: { id: person.orgId } })).contactId;
const news = async (person) => (await person.call(listNotifications)).items.map(({ body }) => body);
const accept = (person, { id }) => person.send(acceptInvitation, { params: { id } });
const remove = (by, person) => by.send(removeMember, { params: { id: by.orgId, userId: person.id } });
const setRole = (by, person, role) =>
  by.send(setMemberRole, { params: { id: by.orgId, userId: person.id }, body: { role } });

test('an invitation gives nothing until it is accepted', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);

  const invitation = await invite(admin, person, 'admin');

  expect(await teamOf(person, admin.orgId)).toEqual([[admin.id, 'admin']]);
  expect((await person.call(getMe)).organisations).toEqual([]);
  expect((await person.call(getRequests)).invitations).toMatchObject([
    { id: invitation.id, invitedBy: { id: admin.id } },
  ]);
  expect(await news(person)).toEqual(['Claire Aubin invites you to help run Compagnie du Passage.']);

  expect(statusesOf(await times(2, () => accept(person, invitation)))).toEqual([204, 404]);

  expect((await person.call(getMe)).organisations).toMatchObject([{ id: admin.orgId, role: 'admin' }]);
  expect([await news(person), await news(admin)]).toEqual([[], ['Anouk Verdier joined Compagnie du Passage.']]);
  const again = { params: { id: admin.orgId }, body: { userId: person.id, role: 'member' } };
  expect(await admin.send(inviteMember, again)).toMatchObject(refusal(alreadyMember, 'userId'));
});

test('a repeated invitation is the same one, and one in another role replaces it', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const first = await invite(admin, person);
  expect((await invite(admin, person)).id).toBe(first.id);

  const second = await invite(admin, person, 'admin');

  expect(await accept(person, first)).toMatchObject(refusal(notFound));
  expect(await news(person)).toHaveLength(1);
  await person.call(deleteInvitation, { params: { id: second.id } });
  expect((await admin.call(listInvitations, { params: { id: admin.orgId } })).items).toEqual([]);
});

test('an admin’s invitations lapse with their rights', async ({ world }) => {
  const [admin, friend] = await Promise.all([world.admin(), world.member()]);
  const former = await recruit(admin, await world.member(), 'admin');
  const invitation = await invite(former, friend, 'admin');

  await setRole(admin, former, 'member');

  expect(await accept(friend, invitation)).toMatchObject(refusal(notFound));
  expect([await news(friend), await news(former)]).toEqual([
    [],
    ['You are no longer an admin of Compagnie du Passage.'],
  ]);
});

test('a block stops invitations, and does not shield a member from removal', async ({ world }) => {
  const [admin, invited, reader] = await Promise.all([world.admin(), world.member(), world.member()]);
  const member = await recruit(admin, await world.member());
  const invitation = await invite(admin, invited);
  for (const [by, { id }] of [
    [invited, admin],
    [member, admin],
    [member, reader],
  ])
    await by.call(block, { params: { id } });

  const again = { params: { id: admin.orgId }, body: { userId: invited.id, role: 'admin' } };
  expect(await admin.send(inviteMember, again)).toMatchObject(refusal(notFound));
  expect((await invited.call(getRequests)).invitations).toEqual([]);
  expect(await accept(invited, invitation)).toMatchObject(refusal(notFound));
  expect(await teamOf(reader, admin.orgId)).toEqual([[admin.id, 'admin']]);
  expect(await teamOf(admin, admin.orgId)).toHaveLength(2);
  expect((await remove(admin, member)).status).toBe(204);
});

test('a colleague’s invitation reaches someone who blocked the admin who asked first', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const colleague = await recruit(admin, await world.member(), 'admin');
  await invite(admin, person);
  await person.call(block, { params: { id: admin.id } });

  const invitation = await invite(colleague, person);

  expect((await person.call(getRequests)).invitations).toMatchObject([{ invitedBy: { id: colleague.id } }]);
  expect((await accept(person, invitation)).status).toBe(204);
});

test('the last admin can neither leave nor step down, until they transfer their rights', async ({ world }) => {
  const [admin, outsider] = await Promise.all([world.admin(), world.member()]);
  const heir = await recruit(admin, await world.member());
  await invite(admin, outsider, 'admin');
  const transfer = ({ id }) => admin.send(transferRights, { params: { id: admin.orgId }, body: { userId: id } });

  expect(await remove(admin, admin)).toMatchObject(refusal(lastAdmin));
  expect(await setRole(admin, admin, 'member')).toMatchObject(refusal(lastAdmin));
  expect(await transfer(outsider)).toMatchObject(refusal(notFound));

  expect((await transfer(heir)).status).toBe(204);
  expect(await teamOf(outsider, admin.orgId)).toEqual([
    [heir.id, 'admin'],
    [admin.id, 'member'],
  ]);
  expect(await contactOf(heir)).toBe(heir.id);
  expect((await remove(admin, admin)).status).toBe(204);
});

const departures = {
  leaves: (person) => remove(person, person),
  'steps down': (person) => setRole(person, person, 'member'),
  'deletes their account': (person) => person.send(deleteAccount, { body: { confirm: 'DELETE' } }),
  'removes the other': (person, other) => remove(person, other),
};

for (const [name, depart] of Object.entries(departures)) {
  test(`when each of the two last admins ${name} at the same instant, one remains and is the contact`, async ({
    world,
  }) => {
    const reader = await world.member();
    for (let round = 0; round < 5; round += 1) {
      const first = await world.admin();
      const second = await recruit(first, await world.member(), 'admin');

      const statuses = statusesOf(await Promise.all([depart(first, second), depart(second, first)]));

      expect(statuses).toEqual([204, name === 'removes the other' ? 403 : 409]);
      const admins = (await teamOf(reader, first.orgId)).filter(([, role]) => role === 'admin');
      expect(admins).toEqual([[await contactOf({ ...reader, orgId: first.orgId }), 'admin']]);
    }
  });
}
