import { getApplication, getApplicationDocument, setPrivateNote } from '@coulisses/contract/applications';
import { deleteOpportunity, setOpportunityStatus } from '@coulisses/contract/opportunities';
import { expect } from 'vitest';
import { applyTo, publishOpportunity, uploadDocument } from '../../../test/cast.ts';
import { findings, readFiles, readTables } from '../../../test/personal-data/storage.ts';
import { askForCode } from '../../../test/sign-in.ts';
import { test } from '../../../test/world.ts';

async function runJobsAt(world, instant) {
  world.travel(instant);
  await world.runJobs();
}

const setStatus =
  (status) =>
  (admin, { id }) =>
    admin.call(setOpportunityStatus, { params: { id }, body: { status } });

test.for([
  ['passes its deadline', () => {}, '2029-03-15T22:59:00Z', '2029-03-17T00:00:00Z'],
  ['is closed early', setStatus('closed'), '2029-01-15T09:59:00Z', '2029-01-16T10:00:00Z'],
  [
    'is deleted',
    (admin, { id }) => admin.call(deleteOpportunity, { params: { id } }),
    '2029-01-15T09:59:00Z',
    '2029-01-16T10:00:00Z',
  ],
])('two years after an opportunity %s, notes and documents are erased', async ([, close, before, after], { world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const opportunity = await publishOpportunity(admin, { deadline: '2027-03-15' });
  const needles = { note: 'oldnotemarker', name: 'oldnamemarker', text: 'oldtextmarker' };
  const documentId = (await uploadDocument(person, { name: `${needles.name}.pdf`, text: needles.text })).id;
  const params = { id: (await applyTo(person, opportunity, { note: needles.note, documentId })).id };
  await close(admin, opportunity);

  await runJobsAt(world, before);
  const later = await world.account(person);
  expect(await later.call(getApplication, { params })).toMatchObject({ note: needles.note, document: {} });

  await runJobsAt(world, after);
  expect(await later.call(getApplication, { params })).toMatchObject({ status: 'sent', note: '', document: null });
  expect(findings({ ...(await readTables(world)), ...(await readFiles(world)) }, needles)).toEqual([]);
});

test('an opportunity that opened again keeps its applications, and a document that they share', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const [closed, reopened] = [await publishOpportunity(admin), await publishOpportunity(admin)];
  const documentId = (await uploadDocument(person)).id;
  const [old, kept] = [await applyTo(person, closed, { documentId }), await applyTo(person, reopened, { documentId })];
  for (const opportunity of [closed, reopened]) await setStatus('closed')(admin, opportunity);
  await setStatus('open')(admin, reopened);

  await runJobsAt(world, '2030-01-01T00:00:00Z');

  const later = await world.account(person);
  expect((await later.send(getApplicationDocument, { params: old })).status).toBe(404);
  expect((await later.send(getApplicationDocument, { params: kept })).status).toBe(200);
  expect((await later.call(getApplication, { params: kept })).note).toBe(kept.note);
});

test('a private note written after the two years is erased too', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const params = await applyTo(person, await publishOpportunity(admin, { deadline: '2027-03-15' }));
  await runJobsAt(world, '2030-01-01T00:00:00Z');
  const later = await world.account(admin);
  await later.call(setPrivateNote, { params, body: { text: 'Try again this spring.' } });

  await runJobsAt(world, '2030-01-03T00:00:00Z');

  expect((await later.call(getApplication, { params })).privateNote).toBe('');
});

test('expired codes, sessions, counts and finished jobs leave no row', async ({ world }) => {
  await uploadDocument(await world.member());
  await askForCode(world);

  await runJobsAt(world, '2027-08-01T00:00:00Z');

  const tables = await readTables(world);
  expect(tables).toMatchObject({ signInRequests: '', signInSecrets: '', sessions: '', limitCounts: '', outbox: '' });
  // A recurring job's id is its name.
  const jobs = world.services.database.read().db.selectFrom('jobs').select('name');
  expect(await jobs.whereRef('id', '!=', 'name').execute()).toEqual([]);
});
