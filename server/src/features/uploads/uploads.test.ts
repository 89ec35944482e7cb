import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { getApplicationDocument } from '@coulisses/contract/applications';
import { dailyLimitReached, unavailable } from '@coulisses/contract/core/problem';
import { updateProfile } from '@coulisses/contract/profiles';
import { createUpload, documentTooLarge, imagePath, missingFile, notPdf } from '@coulisses/contract/uploads';
import { parse as parseDisposition } from 'content-disposition';
import { expect, onTestFinished } from 'vitest';
import { refusal, times } from '../../../test/answers.ts';
import { applyTo, publishOpportunity, uploadDocument, uploadImage } from '../../../test/cast.ts';
import { jpegFile, pdfFile } from '../../../test/files.ts';
import { readFiles } from '../../../test/personal-data/storage.ts';
import { test } from '../../../test/world.ts';
import { day } from '../../platform/clock.ts';
import { spend } from '../../platform/limits.ts';
import { Outage } from '../../platform/outage.ts';
import { uploadsPerAccount } from './store-upload.ts';

const send = (person, file, { name, headers } = {}) =>
  person.send(createUpload, { query: { kind: 'document', name }, file, headers });
const storedFiles = async (world) => Object.keys(await readFiles(world)).filter((path) => path.startsWith('files/'));

/** Begins a multipart upload by hand, and leaves it open. */
async function beginUpload(world, person) {
  const upload = httpRequest(`${world.url}/api/uploads?kind=document`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await person.accessToken()}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  });
  onTestFinished(() => void upload.on('error', () => {}).destroy());
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="cv.pdf"\r\n\r\n%PDF-1.7');
  return upload;
}

test('a PDF comes back with the same name and bytes, whatever type it was declared as', async ({ world }) => {
  const [admin, applicant] = await Promise.all([world.admin(), world.member()]);
  const name = 'CV Maëlle d’Été, 2027.PDF';
  const file = pdfFile({ name, type: 'application/octet-stream', bytes: 2_000_000 });
  const documentId = (await send(applicant, file)).body.id;
  const params = await applyTo(applicant, await publishOpportunity(admin), { documentId });

  const { body, headers } = await admin.send(getApplicationDocument, { params });

  expect(body.equals(await file.bytes())).toBe(true);
  expect(parseDisposition(headers.get('content-disposition'))).toMatchObject({
    type: 'attachment',
    parameters: { filename: name },
  });
  expect(Object.fromEntries(headers)).toMatchObject({ 'content-type': 'application/pdf', 'cache-control': 'no-store' });
});

test('a document’s name holds no path or hidden character, and ends in .pdf', async ({ world }) => {
  const person = await world.account();
  const nameFor = async (name) => (await send(person, pdfFile(), { name })).body.name;
  expect(await nameFor('a/b\\c\r\n\0.pdf')).toBe('abc.pdf');
  expect(await nameFor('cv\u202efdp.exe')).toBe('cvfdp.exe.pdf');
  expect(await nameFor(' ')).toBe('document.pdf');
});

test('a JPEG named cv.pdf, an empty file and no file at all are refused', async ({ world }) => {
  const person = await world.account();
  expect(await send(person, await jpegFile({ name: 'cv.pdf' }))).toMatchObject(refusal(notPdf, 'file'));
  expect(await send(person, new File([], 'cv.pdf'))).toMatchObject(refusal(notPdf, 'file'));
  expect(await send(person)).toMatchObject(refusal(missingFile, 'file'));
  expect(await storedFiles(world)).toEqual([]);
});

test('a document of 10,485,760 bytes is accepted, and one byte more is not', async ({ world }) => {
  const person = await world.account();
  expect((await send(person, pdfFile({ bytes: 10_485_760 }))).body.size).toBe(10_485_760);
  for (const bytes of [10_485_761, 12_000_000]) {
    expect(await send(person, pdfFile({ bytes }))).toMatchObject(refusal(documentTooLarge, 'file'));
  }
  expect(await storedFiles(world)).toHaveLength(1);
});

test('an oversized document is refused before its end has been sent', async ({ world }) => {
  const upload = await beginUpload(world, await world.account());
  upload.write(Buffer.alloc(10_500_000));
  expect((await once(upload, 'response'))[0].statusCode).toBe(413);
});

test('an upload that stops short is refused, and nothing is kept', async ({ world }) => {
  const upload = await beginUpload(world, await world.account());
  expect((await once(upload.end(), 'response'))[0].statusCode).toBe(400);
  expect(await storedFiles(world)).toEqual([]);
});

test('a document is not served at an image’s address', async ({ world }) => {
  const { id } = await uploadDocument(await world.account());
  expect((await fetch(world.url + imagePath(id, 'full'))).status).toBe(404);
});

test('an upload repeated under its key is stored once, and other bytes are another upload', async ({ world }) => {
  const person = await world.account();
  const headers = { 'idempotency-key': 'one' };

  const [first, repeat] = await times(2, () => send(person, pdfFile(), { headers }));
  const other = await send(person, pdfFile({ text: 'other' }), { headers });

  expect(repeat.body).toEqual(first.body);
  expect(other.body.id).not.toBe(first.body.id);
  expect(await storedFiles(world)).toHaveLength(2);
});

test('an upload keeps its file when the database commits it and then fails to say so', async ({ world }) => {
  const person = await world.account();
  const headers = { 'idempotency-key': 'one' };
  const { database } = world.services;
  const { write } = database;
  database.write = async (work) => {
    const result = await write(work);
    if (!(await database.read().db.selectFrom('uploads').select('id').executeTakeFirst())) return result;
    database.write = write;
    throw new Outage('The database', new Error('Connection terminated'));
  };

  expect(await send(person, pdfFile(), { headers })).toMatchObject(refusal(unavailable));
  const { body } = await send(person, pdfFile(), { headers });

  expect(await storedFiles(world)).toEqual([expect.stringContaining(body.id)]);
});

test('after a week, unattached uploads are swept and attached ones stay', async ({ world }) => {
  const person = await world.member();
  const [attached, loose] = await times(2, () => uploadImage(person));
  await uploadDocument(person);
  await person.call(updateProfile, { body: { photoId: attached.id } });

  world.travel(7 * day);
  await world.runJobs();

  expect((await fetch(loose.url)).status).toBe(404);
  expect(await storedFiles(world)).toEqual(Array(3).fill(expect.stringContaining(attached.id)));
});

test('an account’s uploads are capped for a day, and its neighbour’s are not', async ({ world }) => {
  const [person, neighbour] = await times(2, () => world.account());
  await world.services.database.write((tx) => spend(tx, uploadsPerAccount, person.id, uploadsPerAccount.max - 1));

  expect((await send(person, pdfFile())).status).toBe(201);
  expect(await send(person, pdfFile())).toMatchObject(refusal(dailyLimitReached));
  expect((await send(neighbour, pdfFile())).status).toBe(201);
  world.travel(day);
  expect((await send(person, pdfFile())).status).toBe(201);
});
