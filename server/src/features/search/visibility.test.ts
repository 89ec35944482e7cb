import {
  getApplication,
  getApplicationDocument,
  listApplicants,
  listMyApplications,
  setApplicationStatus,
} from '@coulisses/contract/applications';
import { block, unblock } from '@coulisses/contract/blocks';
import { listNotifications } from '@coulisses/contract/notifications';
import { getOpportunity, listOpportunities } from '@coulisses/contract/opportunities';
import { deleteOrganisation, getOrganisation } from '@coulisses/contract/organisations';
import { addWork, getProfile, getWork } from '@coulisses/contract/profiles';
import { getProject } from '@coulisses/contract/projects';
import { searchOrganisations, searchPeople, searchProjects } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { idsOf, pagesOf, times } from '../../../test/answers.ts';
import { applyTo, publishOpportunity, uploadDocument } from '../../../test/cast.ts';
import { takeDown } from '../../../test/feed.ts';
import { workInput } from '../../../test/inputs.ts';
import { creditOn, recruit, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const statusOf = async (person, endpoint, id, body) => (await person.send(endpoint, { params: { id }, body })).status;

test('a block hides profiles, works and search results both ways, until it is undone', async ({ world }) => {
  const [first, second] = await times(2, () => world.member());
  async function seen(viewer, person) {
    const work = await person.call(addWork, { body: workInput });
    const results = (await pagesOf(viewer, searchPeople, { query: { q: 'anouk' } })).flat();
    return [
      await statusOf(viewer, getProfile, person.id),
      await statusOf(viewer, getWork, work.id),
      results.includes(person.id),
    ];
  }

  await first.call(block, { params: { id: second.id } });
  expect(await seen(first, second)).toEqual([404, 404, false]);
  expect(await seen(second, first)).toEqual([404, 404, false]);

  await first.call(unblock, { params: { id: second.id } });
  expect(await seen(second, first)).toEqual([200, 200, true]);
});

test('a blocked admin neither sees an application nor hears of it, and the other admins do', async ({ world }) => {
  const [blocked, applicant] = await Promise.all([world.admin(), world.member()]);
  const colleague = await recruit(blocked, await world.member(), 'admin');
  const opportunity = await publishOpportunity(blocked);
  await applicant.call(block, { params: { id: blocked.id } });
  const { id } = await applyTo(applicant, opportunity, { documentId: (await uploadDocument(applicant)).id });
  const params = { id: opportunity.id };
  const seen = async (admin) => [
    idsOf((await admin.call(listApplicants, { params })).items),
    (await admin.call(getOpportunity, { params })).applicantCount,
    (await admin.call(listNotifications)).items.some(({ type }) => type === 'application'),
    await statusOf(admin, getApplication, id),
    await statusOf(admin, getApplicationDocument, id),
    await statusOf(admin, setApplicationStatus, id, { status: 'declined' }),
  ];

  expect(await seen(blocked)).toEqual([[], 0, false, 404, 404, 404]);
  expect(await seen(colleague)).toEqual([[id], 1, true, 200, 200, 200]);
});

test('a removed organisation is hidden with all that it shows, yet can be withdrawn from and deleted', async ({
  world,
}) => {
  const [admin, applicant] = await Promise.all([world.admin(), world.member()]);
  const project = await startProject(admin, { orgId: admin.orgId });
  const opportunity = await publishOpportunity(admin);
  const application = await applyTo(applicant, opportunity);

  await takeDown(world, { id: admin.orgId });

  for (const list of [listOpportunities, searchOrganisations, searchProjects])
    expect((await applicant.call(list)).items).toEqual([]);
  for (const [page, id] of [
    [getOrganisation, admin.orgId],
    [getProject, project.id],
    [getOpportunity, opportunity.id],
  ]) {
    expect(await statusOf(applicant, page, id)).toBe(404);
  }
  expect((await applicant.call(getProfile, { params: { id: admin.id } })).organisations).toEqual([]);
  expect(idsOf((await applicant.call(listMyApplications)).items)).toEqual([application.id]);
  expect(await statusOf(applicant, setApplicationStatus, application.id, { status: 'withdrawn' })).toBe(200);
  expect(await statusOf(admin, deleteOrganisation, admin.orgId)).toBe(204);
});

test('a credit is neither counted nor quoted when its project is removed or its owner blocked', async ({ world }) => {
  const [reader, person, lead] = await times(3, () => world.member());
  const project = await startProject(lead);
  await creditOn(lead, project, person, 'Poursuite');
  const shownTo = async (viewer) => (await viewer.call(searchPeople, { query: { q: 'poursuite' } })).items;
  const hidden = [{ id: person.id, confirmedCredits: 0, reasons: [] }];
  expect(await shownTo(reader)).toMatchObject([{ confirmedCredits: 1, reasons: [{ kind: 'credit' }] }]);

  await reader.call(block, { params: { id: lead.id } });
  expect(await shownTo(reader)).toMatchObject(hidden);

  await reader.call(unblock, { params: { id: lead.id } });
  await takeDown(world, project);
  expect(await shownTo(reader)).toMatchObject(hidden);
});
