import {
  alreadyApplied,
  applicationsClosed,
  apply,
  createDocumentLink,
  getApplication,
  getApplicationDocument,
  listApplicants,
  listMyApplications,
  setApplicationStatus,
  statusMoved,
} from '@coulisses/contract/applications';
import { listNotifications } from '@coulisses/contract/notifications';
import { deleteOpportunity, getOpportunity, setOpportunityStatus } from '@coulisses/contract/opportunities';
import { signOut } from '@coulisses/contract/sessions';
import { unknownUpload } from '@coulisses/contract/uploads';
import { expect } from 'vitest';
import { idsOf, pagesOf, refusal, statusesOf, times } from '../../../test/answers.ts';
import { applyTo, publishOpportunity, uploadDocument, uploadImage } from '../../../test/cast.ts';
import { join, leave } from '../../../test/memberships.ts';
import { test } from '../../../test/world.ts';
import { minute } from '../../platform/clock.ts';

async function applied(world, applicantOptions) {
  const [admin, applicant] = await Promise.all([world.admin(), world.member(applicantOptions)]);
  const opportunity = await publishOpportunity(admin);
  const { id } = await applyTo(applicant, opportunity, { documentId: (await uploadDocument(applicant)).id });
  return { admin, applicant, opportunity, params: { id } };
}

const tryApplying = (person, { id }, changes) =>
  person.send(apply, { body: { opportunityId: id, note: '', ...changes } });
const move = (person, params, status) => person.send(setApplicationStatus, { params, body: { status } });
const close = (admin, params) => admin.call(setOpportunityStatus, { params, body: { status: 'closed' } });
const titlesFor = async (person) => (await person.call(listNotifications)).items.map(({ title }) => title);

test('an application reaches the admins, and its opportunity says that it was sent', async ({ world }) => {
  const { admin, applicant, opportunity, params } = await applied(world);

  const { items } = await admin.call(listApplicants, { params: opportunity });

  expect(items).toMatchObject([
    { applicant: { id: applicant.id }, note: 'I am free all spring.', document: { name: 'cv.pdf', size: 2000 } },
  ]);
  expect(JSON.stringify(items)).not.toContain(applicant.email);
  expect((await admin.call(getOpportunity, { params: opportunity })).applicantCount).toBe(1);
  expect((await applicant.call(getOpportunity, { params: opportunity })).myApplication).toEqual({
    ...params,
    status: 'sent',
    createdAt: '2027-01-15T10:00:00.000Z',
  });
});

test('a shortlisted applicant sees the status and is notified once, in their language', async ({ world }) => {
  const { admin, applicant, params } = await applied(world, { language: 'fr' });

  await move(admin, params, 'shortlisted');
  expect((await move(admin, params, 'shortlisted')).status).toBe(200);

  expect((await applicant.call(listMyApplications)).items).toMatchObject([{ ...params, status: 'shortlisted' }]);
  expect(await titlesFor(applicant)).toEqual(['Candidature présélectionnée']);
});

test('an admin moves between declined and shortlisted, and the applicant can withdraw from neither', async ({
  world,
}) => {
  const { admin, applicant, params } = await applied(world);
  for (const status of ['declined', 'shortlisted', 'declined']) {
    expect((await move(admin, params, status)).body.status).toBe(status);
    expect(await move(applicant, params, 'withdrawn')).toMatchObject(refusal(statusMoved));
  }
  expect((await move(admin, params, 'sent')).status).toBe(400);
});

test('withdrawal is final, and takes the note and the document back', async ({ world }) => {
  const { admin, applicant, opportunity, params } = await applied(world);

  await move(applicant, params, 'withdrawn');

  expect(await admin.call(getApplication, { params })).toMatchObject({ status: 'withdrawn', note: '', document: null });
  expect((await applicant.call(getApplication, { params })).note).toBe('I am free all spring.');
  expect(await move(admin, params, 'shortlisted')).toMatchObject(refusal(statusMoved));
  expect(await tryApplying(applicant, opportunity)).toMatchObject(refusal(alreadyApplied));
});

test('closing blocks new applications and keeps the others', async ({ world }) => {
  const { admin, opportunity, params } = await applied(world);
  await close(admin, opportunity);
  expect(await tryApplying(await world.member(), opportunity)).toMatchObject(refusal(applicationsClosed));
  expect((await move(admin, params, 'shortlisted')).status).toBe(200);
});

test('an application with an image for a document is refused whole, and can be sent again', async ({ world }) => {
  const [admin, applicant] = await Promise.all([world.admin(), world.member()]);
  const opportunity = await publishOpportunity(admin);
  const documentId = (await uploadImage(applicant)).id;

  expect(await tryApplying(applicant, opportunity, { documentId })).toMatchObject(refusal(unknownUpload, 'documentId'));
  expect(await titlesFor(admin)).toEqual([]);
  expect((await tryApplying(applicant, opportunity)).status).toBe(201);
});

test('when an opportunity is deleted, applicants keep their history and are told', async ({ world }) => {
  const { admin, applicant, opportunity, params } = await applied(world);
  await move(admin, params, 'shortlisted');

  await admin.call(deleteOpportunity, { params: opportunity });

  expect((await applicant.call(listMyApplications)).items).toMatchObject([
    { status: 'shortlisted', opportunity: { title: opportunity.title, status: 'archived' } },
  ]);
  expect(await titlesFor(applicant)).toEqual(['Opportunity removed', 'You are shortlisted']);
  expect((await admin.send(getApplicationDocument, { params })).status).toBe(404);
  expect(await titlesFor(admin)).toEqual([]);
});

test('applicants come in pages with no repeat or gap, and can be filtered by status', async ({ world }) => {
  const admin = await world.admin();
  const params = await publishOpportunity(admin);
  const applyOnce = async () => applyTo(await world.member(), params);
  const applications = await times(25, applyOnce);
  await move(admin, applications[3], 'shortlisted');

  const pages = await pagesOf(admin, listApplicants, { params }, applyOnce);

  expect(pages.flat()).toEqual(idsOf(applications).sort().reverse());
  expect(await pagesOf(admin, listApplicants, { params, query: { status: 'shortlisted' } })).toEqual([
    [applications[3].id],
  ]);
});

test.for([
  ['after 60 seconds', ({ world }) => world.travel(minute)],
  ['on withdrawal', ({ applicant, params }) => move(applicant, params, 'withdrawn')],
  ['with the admin’s rights', ({ world, admin, reader }) => leave(world, admin.orgId, reader)],
  ['on sign-out', async ({ world, reader }) => world.visitor.call(signOut, { body: await reader.tokens() })],
])('a link to a document ends %s', async ([, happen], { world }) => {
  const [scene, reader] = await Promise.all([applied(world), world.member()]);
  await join(world, scene.admin.orgId, reader);
  const { path } = await reader.call(createDocumentLink, { params: scene.params });
  expect(await (await fetch(world.url + path)).text()).toMatch(/^%PDF/);

  await happen({ ...scene, world, reader });

  expect((await fetch(world.url + path)).status).toBe(404);
});

test('of two simultaneous applications by one person, one is kept', async ({ world }) => {
  const [admin, applicant] = await Promise.all([world.admin(), world.member()]);
  const opportunity = await publishOpportunity(admin);
  expect(statusesOf(await times(2, () => tryApplying(applicant, opportunity)))).toEqual([201, 409]);
});

test('no application lands after the closing that it races', async ({ world }) => {
  const [admin, applicants] = await Promise.all([world.admin(), times(4, () => world.member())]);
  for (const opportunity of await times(8, () => publishOpportunity(admin))) {
    const applying = Promise.all(applicants.map((applicant) => tryApplying(applicant, opportunity)));
    const { applicantCount } = await close(admin, opportunity);
    const refused = (await applying).filter(({ status }) => status !== 201);

    expect(refused).toMatchObject(Array(applicants.length - applicantCount).fill(refusal(applicationsClosed)));
  }
});

test('an application that races a deletion is refused, or kept and told', async ({ world }) => {
  const [admin, applicant] = await Promise.all([world.admin(), world.member()]);
  const statuses = [];
  for (const params of await times(10, () => publishOpportunity(admin))) {
    const [answer] = await Promise.all([tryApplying(applicant, params), admin.call(deleteOpportunity, { params })]);
    statuses.push(answer.status);
  }

  const kept = statuses.filter((status) => status !== 404);
  expect(kept).toEqual(kept.map(() => 201));
  expect(await titlesFor(applicant)).toEqual(kept.map(() => 'Opportunity removed'));
});

test('withdrawal against shortlisting has one winner', async ({ world }) => {
  for (const { admin, applicant, params } of await times(8, () => applied(world))) {
    const answers = await Promise.all([move(applicant, params, 'withdrawn'), move(admin, params, 'shortlisted')]);
    const { status } = await applicant.call(getApplication, { params });

    expect(answers.map((answer) => answer.status)).toEqual(status === 'withdrawn' ? [200, 409] : [409, 200]);
    expect(await titlesFor(applicant)).toEqual(status === 'withdrawn' ? [] : ['You are shortlisted']);
  }
});
