import { deleteAccount, exportMyData, getMe, lastAdmin } from '@coulisses/contract/account';
import {
  getApplicationDocument,
  listApplicants,
  setApplicationStatus,
  statusMoved,
} from '@coulisses/contract/applications';
import { invalidInput, signedOut } from '@coulisses/contract/core/problem';
import { listNotifications } from '@coulisses/contract/notifications';
import { addWork, getProfile, updateProfile } from '@coulisses/contract/profiles';
import { searchPeople } from '@coulisses/contract/search';
import { refreshSession } from '@coulisses/contract/sessions';
import { createUpload } from '@coulisses/contract/uploads';
import { expect } from 'vitest';
import { idsOf, refusal, statusesOf, times } from '../../../test/answers.ts';
import { applyTo, publishOpportunity, uploadDocument, uploadImage } from '../../../test/cast.ts';
import { pdfFile } from '../../../test/files.ts';
import { workInput } from '../../../test/inputs.ts';
import { join } from '../../../test/memberships.ts';
import { findings, readFiles, readTables } from '../../../test/personal-data/storage.ts';
import { startWorld, test } from '../../../test/world.ts';

const leave = (person, confirm = 'DELETE') => person.send(deleteAccount, { body: { confirm } });

test('DELETE is the word in every language', async ({ world }) => {
  const person = await world.member({ language: 'fr' });
  for (const word of ['SUPPRIMER', 'delete', '']) {
    expect(await leave(person, word)).toMatchObject(refusal(invalidInput, 'confirm'));
  }
  expect((await leave(person)).status).toBe(204);
});

test('a deleted person is at once signed out, out of search, and their photo is gone', async ({ world }) => {
  const [person, other] = await Promise.all([world.member({ displayName: 'Élodie Marchal' }), world.member()]);
  const photo = await uploadImage(person);
  await person.call(updateProfile, { body: { photoId: photo.id } });

  await leave(person);

  expect(await person.send(getMe)).toMatchObject(refusal(signedOut));
  expect(await world.visitor.send(refreshSession, { body: await person.tokens() })).toMatchObject(refusal(signedOut));
  expect((await other.call(searchPeople, { query: { q: 'elodie' } })).items).toEqual([]);
  expect((await other.send(getProfile, { params: { id: person.id } })).status).toBe(404);
  expect((await fetch(photo.url)).status).toBe(404);
});

test('the last admin is refused, told which organisation, and loses nothing', async ({ world }) => {
  const [admin, member, other] = await Promise.all([world.admin(), world.member(), world.admin()]);
  await join(world, admin.orgId, member, 'member');
  await applyTo(admin, await publishOpportunity(other));
  const before = await admin.call(exportMyData);

  const answer = await leave(admin);

  expect(answer).toMatchObject(refusal(lastAdmin));
  expect(answer.body.message).toContain('Compagnie du Passage');
  expect(await admin.call(exportMyData)).toEqual(before);
  expect(before.organisations).toMatchObject([{ id: admin.orgId, role: 'admin' }]);
});

test('of two admins who leave at once, one stays', async ({ world }) => {
  const outcomes = await times(5, async () => {
    const [founder, partner] = await Promise.all([world.admin(), world.member()]);
    await join(world, founder.orgId, partner);
    return statusesOf(await Promise.all([leave(founder), leave(partner)]));
  });
  expect(outcomes).toEqual(Array(5).fill([204, 409]));
});

test.for([
  ['sent', 'withdrawn'],
  ['shortlisted', 'withdrawn'],
  ['declined', 'declined'],
])('a %s application is left %s, nameless and empty', async ([before, after], { world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const opportunity = await publishOpportunity(admin);
  const params = { id: (await applyTo(person, opportunity, { documentId: (await uploadDocument(person)).id })).id };
  if (before !== 'sent') await admin.call(setApplicationStatus, { params, body: { status: before } });

  await leave(person);

  expect((await admin.call(listApplicants, { params: { id: opportunity.id } })).items).toMatchObject([
    { status: after, applicant: null, note: '', document: null },
  ]);
  expect((await admin.send(getApplicationDocument, { params })).status).toBe(404);
  expect((await admin.call(listNotifications)).items).toEqual([]);
  expect(await admin.send(setApplicationStatus, { params, body: { status: 'shortlisted' } })).toMatchObject(
    refusal(statusMoved),
  );
});

test('signing up again with the same address starts from nothing', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  await applyTo(person, await publishOpportunity(admin), { documentId: (await uploadDocument(person)).id });
  await leave(person);

  const again = await world.account({ email: person.email });

  expect(again.id).not.toBe(person.id);
  expect(await again.call(exportMyData)).toMatchObject({ profile: null, applications: [], uploads: [] });
});

test('the counts that outlive an account cannot be matched to its address without the server’s key', async ({
  world,
}) => {
  async function countsLeftOn(server) {
    await leave(await server.account({ email: 'anouk@example.test' }));
    return idsOf(await server.services.database.read().db.selectFrom('limitCounts').select('id').execute());
  }
  const [here, elsewhere] = [await countsLeftOn(world), await countsLeftOn(await startWorld())];

  expect(here).not.toEqual([]);
  expect(here.filter((id) => elsewhere.includes(id))).toEqual([]);
});

test('writes that race a deletion fail cleanly or go with it', async ({ world }) => {
  const admin = await world.admin();
  const opportunity = await publishOpportunity(admin);
  const people = await times(8, () => world.member());
  const applications = await Promise.all(people.map((person) => applyTo(person, opportunity)));
  const text = 'racingmarker';

  const answers = await Promise.all(
    people.flatMap((person, at) => [
      person.send(createUpload, { query: { kind: 'document' }, file: pdfFile({ text }) }),
      person.send(addWork, { body: { ...workInput, title: text }, headers: { 'idempotency-key': 'one' } }),
      leave(person),
      admin.send(setApplicationStatus, { params: { id: applications[at].id }, body: { status: 'shortlisted' } }),
      person.send(updateProfile, { body: { bio: text } }),
      person.send(exportMyData),
      leave(person),
    ]),
  );
  await world.runJobs();

  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  const needles = { text, ...people.map(({ id }) => id) };
  expect(findings(await readTables(world), needles)).toEqual([]);
  expect(findings(await readFiles(world), needles)).toEqual([]);
});

test('among many people, no file keeps a word of those who leave', async ({ world }) => {
  const markerOf = (at) => `gone${at}marker`;
  const people = await times(120, (at) => world.member({ displayName: markerOf(at) }));
  const writeBio = (length) => (person, at) =>
    person.call(updateProfile, { body: { bio: `${markerOf(at)} `.repeat(1 + ((at * length) % 30)) } });
  for (const length of [7, 11]) await Promise.all(people.map(writeBio(length)));

  const leaving = [...people.keys()].filter((at) => at % 4 !== 0);
  await Promise.all(leaving.map((at) => leave(people[at])));
  await world.runJobs();

  const needles = leaving.flatMap((at) => [markerOf(at), people[at].email, people[at].id]);
  expect(findings(await readFiles(world), Object.fromEntries(needles.map((text) => [text, text])))).toEqual([]);
});
