import { deleteAccount, getMe } from '@coulisses/contract/account';
import { apply, listMyApplications } from '@coulisses/contract/applications';
import { notFound } from '@coulisses/contract/core/problem';
import { listPersonCredits } from '@coulisses/contract/credits';
import { confirmDiploma } from '@coulisses/contract/diplomas';
import { listNotifications } from '@coulisses/contract/notifications';
import {
  createOpportunity,
  deleteOpportunity,
  getOpportunity,
  listOpportunities,
} from '@coulisses/contract/opportunities';
import { deleteOrganisation, getOrganisation } from '@coulisses/contract/organisations';
import { getProfile } from '@coulisses/contract/profiles';
import { createProject } from '@coulisses/contract/projects';
import { getRequests } from '@coulisses/contract/requests';
import { searchOrganisations, searchProjects } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { refusal, times } from '../../../test/answers.ts';
import { applyTo, opportunityInput, publishOpportunity } from '../../../test/cast.ts';
import { findings, readTables } from '../../../test/personal-data/storage.ts';
import { askSchool, creditOn, invite, projectInput, recruit, school, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const news = async (person) => (await person.call(listNotifications)).items.map(({ body }) => body);

test('applicants keep their history when an organisation is deleted, and are told once', async ({ world }) => {
  const [admin, applicant, reader] = await Promise.all([world.admin(), world.member(), world.member()]);
  const archived = await publishOpportunity(admin, { title: 'Earlier' });
  const open = await publishOpportunity(admin, { title: 'Later' });
  await publishOpportunity(admin, { status: 'draft' });
  for (const opportunity of [archived, open]) await applyTo(applicant, opportunity);
  await admin.call(deleteOpportunity, { params: { id: archived.id } });

  await admin.call(deleteOrganisation, { params: { id: admin.orgId } });

  const kept = { status: 'archived', organisation: { name: 'Compagnie du Passage', city: { name: 'Lyon' } } };
  expect((await applicant.call(listMyApplications)).items).toMatchObject([
    { opportunity: kept },
    { opportunity: kept },
  ]);
  expect(await applicant.call(getOpportunity, { params: { id: open.id } })).toMatchObject(kept);
  expect(await news(applicant)).toEqual([
    'Compagnie du Passage removed “Later”.',
    'Compagnie du Passage removed “Earlier”.',
  ]);
  expect((await reader.call(listOpportunities)).items).toEqual([]);
  expect(await admin.send(getOpportunity, { params: { id: open.id } })).toMatchObject(refusal(notFound));
  expect((await admin.send(deleteAccount, { body: { confirm: 'DELETE' } })).status).toBe(204);
});

test('a deleted organisation leaves plain credits and career entries, and nothing else', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin({ organisation: school }), world.member()]);
  const member = await recruit(admin, await world.member());
  const project = await startProject(admin, { orgId: admin.orgId });
  await creditOn(admin, project, person);
  await invite(admin, person);
  await admin.call(confirmDiploma, { params: { id: (await askSchool(person, admin.orgId)).id } });
  await publishOpportunity(admin, { projectId: project.id });

  await admin.call(deleteOrganisation, { params: { id: admin.orgId } });
  await world.runJobs();

  const params = { id: person.id };
  expect((await person.call(listPersonCredits, { params })).items).toMatchObject([
    { title: 'Marée basse', project: null },
  ]);
  expect((await person.call(getProfile, { params })).career).toMatchObject([{ diploma: null }]);
  expect([(await person.call(getRequests)).invitations, await news(person)]).toEqual([[], []]);
  expect([(await member.call(getMe)).organisations, await news(member)]).toEqual([
    [],
    ['École des Cintres has been deleted.'],
  ]);
  expect(await person.send(getOrganisation, { params: { id: admin.orgId } })).toMatchObject(refusal(notFound));
  for (const search of [searchOrganisations, searchProjects]) expect((await person.call(search)).items).toEqual([]);
  expect(findings(await readTables(world), { organisation: admin.orgId, project: project.id })).toEqual([
    { label: 'organisation', place: 'notifications' },
  ]);
});

test('what is sent to an organisation as it is deleted goes with it, or is refused', async ({ world }) => {
  const applicant = await world.member();
  for (const admin of await times(6, () => world.admin())) {
    const { orgId } = admin;
    const { id } = await publishOpportunity(admin);

    const answers = await Promise.all([
      admin.send(createProject, { body: { ...projectInput, orgId } }),
      admin.send(deleteOrganisation, { params: { id: orgId } }),
      admin.send(createOpportunity, { body: { ...opportunityInput, orgId } }),
      applicant.send(apply, { body: { opportunityId: id, note: '' } }),
    ]);

    expect(answers[1].status).toBe(204);
    for (const { status } of answers) expect([201, 204, 404]).toContain(status);
  }
  const { db } = world.services.database.read();
  expect(await db.selectFrom('projects').select('id').execute()).toEqual([]);
  expect(await db.selectFrom('opportunities').select('id').where('formerOrganisation', 'is', null).execute()).toEqual(
    [],
  );
});
