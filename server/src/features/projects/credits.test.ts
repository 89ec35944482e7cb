import { block } from '@coulisses/contract/blocks';
import { limitReached, notFound } from '@coulisses/contract/core/problem';
import {
  agreeToCredit,
  alreadyCredited,
  changeCreditRole,
  deleteCredit,
  getCredit,
  listCollaborators,
  listPersonCredits,
  listProjectCredits,
  proposeCredit,
  roleChanged,
} from '@coulisses/contract/credits';
import { removeMember, setMemberRole } from '@coulisses/contract/memberships';
import { listNotifications } from '@coulisses/contract/notifications';
import { getRequests } from '@coulisses/contract/requests';
import { expect } from 'vitest';
import { idsOf, pagesOf, refusal, times } from '../../../test/answers.ts';
import { agree, creditOn, propose, recruit, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

async function scene(world) {
  const [lead, person, reader] = await Promise.all([
    world.member({ displayName: 'Inès Belkacem' }),
    world.member(),
    world.member(),
  ]);
  return { lead, person, reader, project: await startProject(lead) };
}

const listed = async (reader, endpoint, { id }) => (await reader.call(endpoint, { params: { id } })).items;
const waiting = async (person) => idsOf((await person.call(getRequests)).credits);
const news = async (person) => (await person.call(listNotifications)).items;
const rename = (person, { id }, role) => person.call(changeCreditRole, { params: { id }, body: { role } });

test('an invited person appears only once they accept, and the credit names who confirmed it', async ({ world }) => {
  const { lead, person, reader, project } = await scene(world);

  const credit = await propose(lead, project, person);

  expect(await listed(reader, listProjectCredits, project)).toEqual([]);
  expect(await listed(reader, listPersonCredits, person)).toEqual([]);
  expect([await waiting(person), await waiting(lead)]).toEqual([[credit.id], []]);
  expect(await news(person)).toMatchObject([
    { body: 'Inès Belkacem would like to credit you on “Marée basse”: Lighting design.', path: '/requests' },
  ]);

  await agree(person, credit);

  const confirmed = [{ id: credit.id, status: 'confirmed', confirmedBy: { id: lead.id }, viewerIsParty: false }];
  expect(await listed(reader, listProjectCredits, project)).toMatchObject(confirmed);
  expect(await listed(reader, listPersonCredits, person)).toMatchObject(confirmed);
  expect([await waiting(person), await news(person)]).toEqual([[], []]);
  expect(await news(lead)).toMatchObject([{ title: 'Credit agreed', path: `/projects/${project.id}` }]);
});

test('a claim waits for any admin of the project’s organisation, and not for its members', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const colleague = await recruit(admin, await world.member({ language: 'fr' }), 'admin');
  const member = await recruit(admin, await world.member());
  const project = await startProject(admin, { orgId: admin.orgId });

  const credit = await propose(person, project, person);

  expect([await waiting(admin), await waiting(colleague), await waiting(member)]).toEqual([
    [credit.id],
    [credit.id],
    [],
  ]);
  expect(await news(colleague)).toMatchObject([{ title: 'Crédit à confirmer' }]);
  expect(await listed(member, listProjectCredits, project)).toEqual([]);
  expect(await listed(person, listPersonCredits, person)).toMatchObject([{ status: 'claimed' }]);

  expect(await agree(colleague, credit)).toMatchObject({ status: 'confirmed', confirmedBy: { id: colleague.id } });
  expect(await agree(admin, credit)).toMatchObject({ confirmedBy: { id: colleague.id } });
  expect(await news(person)).toHaveLength(1);
});

test('an invitation and a claim for one role meet, even at the same instant', async ({ world }) => {
  const { lead, person, reader, project } = await scene(world);

  await Promise.all([propose(lead, project, person), propose(person, project, person)]);

  expect(await listed(reader, listProjectCredits, project)).toMatchObject([{ status: 'confirmed' }]);
  const again = { params: { id: project.id }, body: { userId: person.id, role: 'Lighting design' } };
  expect(await lead.send(proposeCredit, again)).toMatchObject(refusal(alreadyCredited, 'role'));
});

test('proposing twice is not agreeing', async ({ world }) => {
  const { lead, person, project } = await scene(world);

  for (const [by, role, status] of [
    [lead, 'Light', 'invited'],
    [person, 'Sound', 'claimed'],
  ]) {
    const { id } = await propose(by, project, person, role);
    expect(await propose(by, project, person, role)).toMatchObject({ id, status });
  }
  expect(await news(person)).toHaveLength(1);
});

test('a change of role, from either side, needs the other’s agreement again', async ({ world }) => {
  const { lead, person, reader, project } = await scene(world);
  const credit = await creditOn(lead, project, person);
  expect((await rename(person, credit, credit.role)).status).toBe('confirmed');

  for (const [by, other, role, status] of [
    [person, lead, 'Direction', 'claimed'],
    [lead, person, 'Followspot', 'invited'],
  ]) {
    expect(await rename(by, credit, role)).toMatchObject({ status, confirmedBy: null, viewerCanAgree: false });
    expect(await listed(reader, listProjectCredits, project)).toEqual([]);
    expect(await agree(other, { id: credit.id, role })).toMatchObject({ role, status: 'confirmed' });
  }
});

test('no one agrees to a role that changed after they read it', async ({ world }) => {
  const { lead, person, project } = await scene(world);
  const credit = await propose(person, project, person, 'Runner');
  await rename(person, credit, 'Director');

  const answer = await lead.send(agreeToCredit, { params: { id: credit.id }, body: { role: 'Runner' } });

  expect(answer).toMatchObject(refusal(roleChanged));
  expect(await news(lead)).toMatchObject([{ body: expect.stringContaining('Director') }]);
});

test('either side takes a credit back, and the other is told', async ({ world }) => {
  const { lead, person, reader, project } = await scene(world);

  for (const [by, other] of [
    [person, lead],
    [lead, person],
  ]) {
    await by.call(deleteCredit, { params: { id: (await creditOn(lead, project, person)).id } });
    expect(await listed(reader, listProjectCredits, project)).toEqual([]);
    expect((await news(other))[0].title).toBe('Credit taken back');
  }
});

test('a cancelled invitation leaves nothing, and a declined one tells its sender', async ({ world }) => {
  const { lead, person, project } = await scene(world);

  await lead.call(deleteCredit, { params: { id: (await propose(lead, project, person)).id } });
  await person.call(deleteCredit, { params: { id: (await propose(lead, project, person)).id } });

  expect([await waiting(person), await news(person)]).toEqual([[], []]);
  expect(await news(lead)).toMatchObject([{ title: 'Credit declined' }]);
});

test('a credit on one’s own project is listed and never confirmed, even by another admin', async ({ world }) => {
  const admin = await world.admin();
  const colleague = await recruit(admin, await world.member(), 'admin');
  const [own, companys] = [await startProject(admin), await startProject(admin, { orgId: admin.orgId })];
  const plain = { status: 'listed', confirmedBy: null, viewerCanAgree: false };

  expect(await agree(admin, await propose(admin, own, admin))).toMatchObject(plain);
  const credit = await creditOn(admin, companys, colleague);
  expect(await agree(admin, credit)).toMatchObject(plain);

  await colleague.call(removeMember, { params: { id: admin.orgId, userId: colleague.id } });
  expect(await admin.call(getCredit, { params: { id: credit.id } })).toMatchObject({ ...plain, viewerCanAgree: true });
  expect((await agree(admin, credit)).status).toBe('confirmed');
});

test('a confirmed credit loses its mark for as long as its holder runs the project', async ({ world }) => {
  const [admin, other] = await Promise.all([world.admin(), world.member()]);
  const person = await recruit(admin, await world.member());
  const project = await startProject(admin, { orgId: admin.orgId });
  await Promise.all([creditOn(admin, project, person), creditOn(admin, project, other)]);

  for (const [role, status, collaborators] of [
    ['admin', 'listed', []],
    ['member', 'confirmed', [person.id]],
  ]) {
    await admin.call(setMemberRole, { params: { id: admin.orgId, userId: person.id }, body: { role } });
    expect(await listed(other, listPersonCredits, person)).toMatchObject([{ status }]);
    expect(idsOf(await listed(other, listCollaborators, other))).toEqual(collaborators);
  }
});

test('an invitation from someone who has lost their rights confirms nothing', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const former = await recruit(admin, await world.member(), 'admin');
  const credit = await propose(former, await startProject(admin, { orgId: admin.orgId }), person);
  await admin.call(removeMember, { params: { id: admin.orgId, userId: former.id } });

  expect((await agree(person, credit)).status).toBe('claimed');
  expect(await waiting(admin)).toEqual([credit.id]);
});

test('a block stops invitations and agreement, while a standing credit stays and can be taken back', async ({
  world,
}) => {
  const [admin, person, reader] = await Promise.all([world.admin(), world.member(), world.member()]);
  const project = await startProject(admin, { orgId: admin.orgId });
  const standing = await creditOn(admin, project, person);
  const pending = await propose(admin, project, person, 'Sound');

  await person.call(block, { params: { id: admin.id } });

  const invitation = { params: { id: project.id }, body: { userId: person.id, role: 'Video' } };
  expect(await admin.send(proposeCredit, invitation)).toMatchObject(refusal(notFound));
  expect(await admin.send(changeCreditRole, { params: { id: standing.id }, body: { role: 'Insult' } })).toMatchObject(
    refusal(notFound),
  );
  expect(await person.send(agreeToCredit, { params: { id: pending.id }, body: { role: 'Sound' } })).toMatchObject(
    refusal(notFound),
  );
  expect(await waiting(person)).toEqual([]);
  expect(await listed(person, listPersonCredits, person)).toMatchObject([{ status: 'confirmed', confirmedBy: null }]);
  expect(await listed(reader, listPersonCredits, person)).toMatchObject([{ confirmedBy: { id: admin.id } }]);

  await admin.call(deleteCredit, { params: { id: standing.id } });
  expect((await news(person)).map(({ title }) => title)).not.toContain('Credit taken back');
});

test('a claim does not meet an invitation from across a block, and goes to the other admins', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const colleague = await recruit(admin, await world.member(), 'admin');
  const project = await startProject(admin, { orgId: admin.orgId });
  const { id } = await propose(admin, project, person);
  await admin.call(block, { params: { id: person.id } });

  expect(await propose(person, project, person)).toMatchObject({ id, status: 'claimed' });

  expect([await waiting(admin), await waiting(colleague)]).toEqual([[], [id]]);
  expect((await news(colleague)).map(({ title }) => title)).toContain('Credit to confirm');
  expect((await news(admin)).map(({ title }) => title)).not.toContain('Credit to confirm');
});

test('a person holds at most five roles on a project', async ({ world }) => {
  const { person, project } = await scene(world);
  const claim = (role) =>
    person.send(proposeCredit, { params: { id: project.id }, body: { userId: person.id, role: `Role ${role}` } });

  const answers = await times(6, claim);

  expect(answers.filter(({ status }) => status !== 201)).toMatchObject([refusal(limitReached)]);
});

test('“worked with” counts shared confirmed credits, and puts the viewer’s own colleagues first', async ({ world }) => {
  const [lead, person, viewer, often, mutual, claimant, blocker] = await times(7, () => world.member());
  const [first, second, viewers] = await times(3, () => startProject(lead));
  const crews = [
    [first, [person, often, mutual, blocker]],
    [second, [person, often]],
    [viewers, [viewer, mutual]],
  ];
  for (const [project, crew] of crews) for (const member of crew) await creditOn(lead, project, member);
  await creditOn(lead, first, often, 'Second role');
  await propose(claimant, first, claimant);
  await propose(lead, first, lead);
  await blocker.call(block, { params: { id: viewer.id } });

  expect(await listed(viewer, listCollaborators, person)).toMatchObject([
    { id: mutual.id, sharedProjects: 1, workedWithViewer: true },
    { id: often.id, sharedProjects: 2, workedWithViewer: false },
  ]);
  expect(await listed(viewer, listCollaborators, claimant)).toEqual([]);
});

test('every collaborator is reached by paging', async ({ world }) => {
  const { lead, person, project } = await scene(world);
  const crew = await times(22, () => world.member());
  await Promise.all([person, ...crew].map((member) => creditOn(lead, project, member)));

  const pages = await pagesOf(lead, listCollaborators, { params: { id: person.id } });

  expect(pages.map((page) => page.length)).toEqual([20, 2]);
  expect(pages.flat().sort()).toEqual(idsOf(crew).sort());
});
