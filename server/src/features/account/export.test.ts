import { once } from 'node:events';
import { get } from 'node:http';
import { createArchiveLink, exportMyData, followArchiveLink, getMe } from '@coulisses/contract/account';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import { addCareerEntry } from '@coulisses/contract/profiles';
import { previewResume } from '@coulisses/contract/resumes';
import { signOut } from '@coulisses/contract/sessions';
import { createUpload } from '@coulisses/contract/uploads';
import { expect, vi } from 'vitest';
import { refusal, times } from '../../../test/answers.ts';
import { uploadDocument, uploadImage } from '../../../test/cast.ts';
import { converse, say } from '../../../test/chat.ts';
import { publishPost } from '../../../test/feed.ts';
import { pdfFile } from '../../../test/files.ts';
import { archiveOf, archiveToken } from '../../../test/own-data.ts';
import { courseInput } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const follow = (world, token) => world.visitor.send(followArchiveLink, { query: { token } });

test('the archive holds the person’s data and files, byte for byte, and no one else’s', async ({ world }) => {
  const [person, other] = await Promise.all([world.member({ language: 'fr' }), world.member()]);
  const file = pdfFile({ name: 'CV Maëlle: 2027?.pdf' });
  const document = await person.call(createUpload, { query: { kind: 'document' }, file });
  const [image] = await Promise.all([uploadImage(person), uploadImage(other), publishPost(other)]);

  const archive = await archiveOf(person);

  const [imagePath, documentPath] = [`images/${image.id}.jpg`, `documents/${document.id}.pdf`];
  expect(Object.keys(archive).sort()).toEqual(['README.txt', 'data.json', documentPath, imagePath, 'resume.json']);
  expect(JSON.parse(archive['resume.json']).basics.name).toBe(person.displayName);
  expect(archive[documentPath].equals(await file.bytes())).toBe(true);
  expect(archive[imagePath].equals(await (await fetch(image.url)).bytes())).toBe(true);
  expect(String(archive['README.txt'])).toContain('Vos données Coulisses, au 2027-01-15');
  const data = JSON.parse(archive['data.json']);
  expect(data.uploads).toContainEqual(expect.objectContaining({ name: file.name, path: documentPath }));
  expect(data.posts.written).toEqual([]);
});

test('a new account takes its career back from the archive', async ({ world }) => {
  const [person, newcomer] = await times(2, () => world.member());
  await person.call(addCareerEntry, { body: { ...courseInput, kind: 'work', title: 'Head electrician' } });
  const file = new File([(await follow(world, await archiveToken(person))).body], 'coulisses.zip');

  expect((await newcomer.call(previewResume, { file })).career).toMatchObject([{ title: 'Head electrician' }]);
});

test('a list longer than a batch comes whole and in order', async ({ world }) => {
  const [person, other] = await times(2, () => world.member());
  const conversation = await converse(person, other);
  const first = await say(person, conversation);
  await world.services.database.write(async ({ db }) => {
    const row = await db.selectFrom('messages').selectAll().where('id', '=', first.id).executeTakeFirst();
    const more = Array.from({ length: 399 }, (_, at) => ({ ...row, id: `copy${at}`, seq: at + 2 }));
    await db.insertInto('messages').values(more).execute();
  });

  const [{ messages }] = (await person.call(exportMyData)).messages;

  expect(messages.map(({ seq }) => seq)).toEqual(Array.from({ length: 400 }, (_, at) => at + 1));
});

test('a download that stalls holds back the files, and one that is dropped closes them', async ({ world }) => {
  const person = await world.member();
  await times(6, () => uploadDocument(person, { bytes: 8 * 1024 * 1024 }));
  const open = vi.spyOn(world.services.files, 'open');
  const opened = () => open.mock.settledResults.flatMap(({ value }) => value?.stream ?? []);

  const [response] = await once(get(world.url + (await person.call(createArchiveLink)).path), 'response');
  await vi.waitUntil(() => opened().some((stream) => stream.isPaused() && stream.bytesRead > 0), 10_000);
  await times(20, () => person.call(getMe));
  expect(opened().length).toBeLessThan(3);

  response.destroy();
  await vi.waitUntil(() => opened().every(({ closed }) => closed), 10_000);
  expect(opened().length).toBeLessThan(3);
});

test('a storage failure breaks the download, and never passes for a whole archive', async ({ world }) => {
  const person = await world.member();
  await uploadDocument(person);
  vi.spyOn(world.services.files, 'open').mockRejectedValue(new Error('The disk failed'));
  await expect(follow(world, await archiveToken(person))).rejects.toThrow();
});

test('a link lasts a minute, and no longer than its session', async ({ world }) => {
  const person = await world.account();
  const stale = await archiveToken(person);
  world.travel(60_000);
  expect((await follow(world, stale)).status).toBe(404);

  const token = await archiveToken(person);
  expect((await follow(world, token)).headers.get('content-disposition')).toMatch(/coulisses-2027-01-15\.zip/);
  await world.visitor.call(signOut, { body: await person.tokens() });
  expect((await follow(world, token)).status).toBe(404);
});

test('an account exports twenty times an hour', async ({ world }) => {
  const person = await world.account();
  await times(20, () => archiveToken(person));
  expect(await person.send(createArchiveLink)).toMatchObject(refusal(tooManyRequests));
  expect(await person.send(exportMyData)).toMatchObject(refusal(tooManyRequests));
});
