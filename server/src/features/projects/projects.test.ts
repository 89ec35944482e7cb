import { deleteAccount } from '@coulisses/contract/account';
import { block } from '@coulisses/contract/blocks';
import { notAllowed, notFound } from '@coulisses/contract/core/problem';
import { deleteCredit, listPersonCredits, proposeCredit } from '@coulisses/contract/credits';
import { getOpportunity, listOpportunities } from '@coulisses/contract/opportunities';
import { createProjectOrganisation } from '@coulisses/contract/organisations';
import { addWork, getWork, replaceWork } from '@coulisses/contract/profiles';
import {
  createProject,
  deleteProject,
  getProject,
  listMyProjects,
  listProjects,
  notInTeam,
  replaceProject,
} from '@coulisses/contract/projects';
import { searchProjects } from '@coulisses/contract/search';
import { imagePath } from '@coulisses/contract/uploads';
import { expect } from 'vitest';
import { idsOf, pagesOf, refusal, times } from '../../../test/answers.ts';
import { publishOpportunity, uploadImage } from '../../../test/cast.ts';
import { workInput } from '../../../test/inputs.ts';
import { creditOn, projectInput, propose, recruit, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const found = async (person, query) => idsOf((await person.call(searchProjects, { query })).items);
const creditsOf = async (person) => (await person.call(listPersonCredits, { params: { id: person.id } })).items;

test('a project keeps its dates, cover and gallery, and a second admin can edit around them', async ({ world }) => {
  const admin = await world.admin();
  const colleague = await recruit(admin, await world.member(), 'admin');
  const [cover, kept, dropped] = idsOf(await times(3, () => uploadImage(admin)));
  const input = { ...projectInput, startsOn: '2025-11-03', endsOn: '2026-02-01', coverId: cover };
  const { id } = await startProject(admin, { ...input, orgId: admin.orgId, imageIds: [dropped, kept] });

  const body = { ...input, status: 'done', imageIds: [kept], imageDescriptions: { [cover]: 'Two beams.' } };
  expect(await colleague.call(replaceProject, { params: { id }, body })).toMatchObject({
    owner: { type: 'org', organisation: { id: admin.orgId } },
    status: 'done',
    year: 2026,
    cover: { id: cover, description: 'Two beams.' },
    gallery: [{ id: kept }],
  });
  await world.runJobs();
  expect((await fetch(world.url + imagePath(dropped, 'small'))).status).toBe(404);
});

test('an end before the start is refused beside its field', async ({ world }) => {
  const body = { ...projectInput, startsOn: '2027-03-02', endsOn: '2027-03-01' };
  expect(await (await world.member()).send(createProject, { body })).toMatchObject({
    status: 400,
    body: { fields: { endsOn: expect.any(String) } },
  });
});

test('projects are found by title, summary and field, and an edit or a deletion shows at once', async ({ world }) => {
  const [lead, reader] = await times(2, () => world.member());
  const dance = await startProject(lead, { summary: 'Un sol de sel.' });
  const film = await startProject(lead, { title: 'Solstice', field: 'cinema' });

  expect(await found(reader, { q: 'maree' })).toEqual([dance.id]);
  expect(await found(reader, { q: 'sol' })).toEqual([film.id, dance.id]);
  expect(await found(reader, { field: 'cinema' })).toEqual([film.id]);

  await lead.call(replaceProject, { params: { id: dance.id }, body: { ...projectInput, title: 'Estran' } });
  await lead.call(deleteProject, { params: { id: film.id } });
  expect(await found(reader, { q: 'sol' })).toEqual([]);
  expect(await found(reader, { q: 'estran' })).toEqual([dance.id]);
});

test('a blocked person’s projects are gone from pages and search, without shortening a page', async ({ world }) => {
  const [lead, other, reader] = await times(3, () => world.member());
  const shown = await startProject(other);
  const [hidden] = await times(21, () => startProject(lead));
  expect((await pagesOf(reader, listProjects, { query: { ownerId: lead.id } })).map((page) => page.length)).toEqual([
    20, 1,
  ]);

  await lead.call(block, { params: { id: reader.id } });

  expect(await pagesOf(reader, searchProjects, { query: { q: 'maree' } })).toEqual([[shown.id]]);
  expect(await pagesOf(reader, listProjects, { query: { ownerId: lead.id } })).toEqual([[]]);
  expect(await reader.send(getProject, { params: { id: hidden.id } })).toMatchObject(refusal(notFound));
});

test('one’s projects are those that one runs or is credited on, and not those merely claimed', async ({ world }) => {
  const [person, lead] = await Promise.all([world.admin(), world.member()]);
  const own = await startProject(person);
  const companys = await startProject(person, { orgId: person.orgId });
  const [credited, claimed] = [await startProject(lead), await startProject(lead)];
  await creditOn(lead, credited, person);
  await propose(person, claimed, person);

  expect(await pagesOf(person, listMyProjects)).toEqual([[credited.id, companys.id, own.id]]);
  expect(await pagesOf(person, listMyProjects, { query: { only: 'run' } })).toEqual([[companys.id, own.id]]);
});

test('a work links to a project once its author is in the team, and can be edited after they leave', async ({
  world,
}) => {
  const [lead, person] = await times(2, () => world.member());
  const project = await startProject(lead);
  const body = { ...workInput, projectId: project.id };
  await propose(person, project, person, 'Sound');
  expect(await person.send(addWork, { body })).toMatchObject(refusal(notInTeam, 'projectId'));

  const credit = await creditOn(lead, project, person);
  const { id } = await person.call(addWork, { body });
  await person.call(deleteCredit, { params: { id: credit.id } });

  expect((await person.call(replaceWork, { params: { id }, body })).project).toMatchObject({ title: 'Marée basse' });
});

test('a lead recruits for their project through an organisation made from it in one step', async ({ world }) => {
  const [lead, crew] = await times(2, () => world.member());
  const project = await startProject(lead, { title: 'Solstice', field: 'cinema', summary: 'A last summer.' });
  await creditOn(lead, project, crew);
  const request = { params: { id: project.id }, headers: { 'idempotency-key': 'once' } };

  const organisation = await lead.call(createProjectOrganisation, request);

  expect(organisation).toMatchObject({
    name: 'Solstice',
    type: 'production',
    fields: ['cinema'],
    city: { name: 'Lyon' },
    viewerRole: 'admin',
  });
  expect((await lead.call(createProjectOrganisation, request)).id).toBe(organisation.id);
  expect(await lead.send(createProjectOrganisation, { params: request.params })).toMatchObject(refusal(notAllowed));
  expect(await creditsOf(crew)).toMatchObject([
    { status: 'confirmed', project: { owner: { organisation: { id: organisation.id } } } },
  ]);

  await publishOpportunity(lead, { orgId: organisation.id });
  const offer = await publishOpportunity(lead, { orgId: organisation.id, projectId: project.id });
  expect(offer.project).toMatchObject({ title: 'Solstice' });
  expect(await pagesOf(crew, listOpportunities, { query: { projectId: project.id } })).toEqual([[offer.id]]);
});

test('deleting a project leaves agreed credits as plain text, and works and opportunities unlinked', async ({
  world,
}) => {
  const [admin, crew, invited] = await Promise.all([world.admin(), world.member(), world.member()]);
  const coverId = (await uploadImage(admin)).id;
  const project = await startProject(admin, { orgId: admin.orgId, endsOn: '2024-06-30', coverId });
  await creditOn(admin, project, crew);
  await propose(invited, project, invited);
  const work = await crew.call(addWork, { body: { ...workInput, projectId: project.id } });
  const offer = await publishOpportunity(admin, { projectId: project.id });

  await admin.call(deleteProject, { params: { id: project.id } });
  await world.runJobs();

  expect(await creditsOf(crew)).toMatchObject([
    { title: 'Marée basse', year: 2024, role: 'Lighting design', status: 'listed', project: null, confirmedBy: null },
  ]);
  expect(await creditsOf(invited)).toEqual([]);
  expect((await crew.call(getWork, { params: { id: work.id } })).project).toBeNull();
  expect(await crew.call(getOpportunity, { params: { id: offer.id } })).toMatchObject({
    status: 'open',
    project: null,
  });
  expect((await fetch(world.url + imagePath(coverId, 'small'))).status).toBe(404);
});

test('a person’s project goes with their account; an organisation’s stays, with the credits they confirmed', async ({
  world,
}) => {
  const [founder, crew] = await Promise.all([world.admin(), world.member()]);
  const leaver = await recruit(founder, await world.member(), 'admin');
  await creditOn(leaver, await startProject(leaver, { title: 'Own', endsOn: '2026-01-01' }), crew);
  await creditOn(leaver, await startProject(leaver, { title: 'Shared', orgId: founder.orgId }), crew);

  await leaver.call(deleteAccount, { body: { confirm: 'DELETE' } });

  expect(await creditsOf(crew)).toMatchObject([
    { title: 'Shared', status: 'confirmed', confirmedBy: null, project: { title: 'Shared' } },
    { title: 'Own', status: 'listed', project: null },
  ]);
});

test('claims and links that race a deletion either come first or find nothing', async ({ world }) => {
  const [lead, person] = await times(2, () => world.member());
  for (let round = 0; round < 8; round += 1) {
    const project = await startProject(lead);
    await creditOn(lead, project, person);
    const params = { id: project.id };
    const [deletion, ...others] = await Promise.all([
      lead.send(deleteProject, { params }),
      person.send(proposeCredit, { params, body: { userId: person.id, role: 'Sound' } }),
      person.send(addWork, { body: { ...workInput, projectId: project.id } }),
    ]);
    expect(deletion.status).toBe(204);
    for (const { status } of others) expect([201, 404]).toContain(status);
  }
  expect((await creditsOf(person)).map(({ status }) => status)).toEqual(Array(8).fill('listed'));
});
