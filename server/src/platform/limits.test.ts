import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { apply } from '@coulisses/contract/applications';
import { dailyLimitReached } from '@coulisses/contract/core/problem';
import { proposeCredit } from '@coulisses/contract/credits';
import { inviteMember } from '@coulisses/contract/memberships';
import { createPost } from '@coulisses/contract/posts';
import { createUpload, maxStoredBytes, storageFull, tooManyFilesAtOnce } from '@coulisses/contract/uploads';
import { expect } from 'vitest';
import { refusal, statusesOf, times } from '../../test/answers.ts';
import { publishOpportunity, uploadDocument } from '../../test/cast.ts';
import { pdfFile } from '../../test/files.ts';
import { startProject } from '../../test/teams.ts';
import { test } from '../../test/world.ts';
import { day } from './clock.ts';
import { maxFilesAtOnce } from './http/files-at-once.ts';
import { spend } from './limits.ts';

const leaveOneUse = (world, person, { path, perDay }) =>
  world.services.database.write((tx) => spend(tx, { name: path, max: perDay, windowMs: day }, person.id, perDay - 1));

const requests = {
  posts: [createPost, () => ({ body: { text: 'Tonight.' } })],
  applications: [
    apply,
    async (world) => ({ body: { opportunityId: (await publishOpportunity(await world.admin())).id, note: '' } }),
  ],
  'invitations to a team': [
    inviteMember,
    async (world, admin) => ({
      params: { id: admin.orgId },
      body: { userId: (await world.member()).id, role: 'member' },
    }),
  ],
  'invitations to a project': [
    proposeCredit,
    async (world, admin) => ({
      params: { id: (await startProject(admin)).id },
      body: { userId: (await world.member()).id, role: 'Sound' },
    }),
  ],
};

test.for(Object.entries(requests))(
  '%s stop at their daily limit, and start again the next day',
  async ([, [endpoint, make]], { world }) => {
    const admin = await world.admin();
    await leaveOneUse(world, admin, endpoint);
    const [late, ...together] = await times(3, () => make(world, admin));

    const answers = await Promise.all(together.map((request) => admin.send(endpoint, request)));
    expect(statusesOf(answers)).toEqual([201, 429]);
    expect(await admin.send(endpoint, late)).toMatchObject(refusal(dailyLimitReached));
    world.travel(day);
    expect((await admin.send(endpoint, late)).status).toBe(201);
  },
);

test('neither a refusal nor a repeat counts, and the limit is each account’s own', async ({ world }) => {
  const [person, other] = await Promise.all([world.member(), world.admin()]);
  await leaveOneUse(world, person, createPost);
  const request = { body: { text: 'Tonight.' }, headers: { 'idempotency-key': 'once' } };

  expect((await person.send(createPost, { body: { ...request.body, orgId: other.orgId } })).status).toBe(403);
  expect(statusesOf(await times(2, () => person.send(createPost, request)))).toEqual([201, 201]);
  expect((await other.send(createPost, request)).status).toBe(201);
});

const sendDocument = (person) => person.send(createUpload, { query: { kind: 'document' }, file: pdfFile() });

test('of two files sent for the last of an account’s room, one is stored', async ({ world }) => {
  const person = await world.member();
  const { id, size } = await uploadDocument(person);
  await world.services.database.write(({ db }) =>
    db
      .updateTable('uploads')
      .set({ size: maxStoredBytes - size })
      .where('id', '=', id)
      .execute(),
  );
  const answers = await times(2, () => sendDocument(person));
  expect(statusesOf(answers)).toEqual([201, 409]);
  expect(answers.find(({ status }) => status === 409)).toMatchObject(refusal(storageFull, 'file'));
});

test('an account has only so many files under way, and an abandoned one frees its place', async ({ world }) => {
  const [person, other] = await times(2, () => world.member());
  const headers = {
    authorization: `Bearer ${await person.accessToken()}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const stalled = Array.from({ length: maxFilesAtOnce + 1 }, () =>
    httpRequest(`${world.url}/api/uploads?kind=document`, { method: 'POST', headers }).on('error', () => {}),
  );
  const refused = Promise.any(stalled.map((upload) => once(upload, 'response')));
  for (const upload of stalled) {
    upload.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="cv.pdf"\r\n\r\n%PDF-1.4');
  }

  expect((await refused)[0].statusCode).toBe(429);
  expect(await sendDocument(person)).toMatchObject(refusal(tooManyFilesAtOnce));
  expect((await sendDocument(other)).status).toBe(201);

  for (const upload of stalled) upload.destroy();
  await expect.poll(async () => (await sendDocument(person)).status).toBe(201);
});
