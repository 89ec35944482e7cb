import { getApplicationDocument } from '@coulisses/contract/applications';
import { getCv, nameUnprintable, setPortfolio, storeCv } from '@coulisses/contract/portfolios';
import { addCareerEntry, addWork, updateProfile } from '@coulisses/contract/profiles';
import { importResume } from '@coulisses/contract/resumes';
import { expect } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { applyTo, publishOpportunity, uploadImage } from '../../../test/cast.ts';
import { careerInput, workInput } from '../../../test/inputs.ts';
import { creditOn, startProject } from '../../../test/teams.ts';
import { textsInPdf } from '../../../test/tickets.ts';
import { test } from '../../../test/world.ts';
import { spend } from '../../platform/limits.ts';
import { cvsPerAsker } from './cv.ts';

const pagesOf = async (pdf) => (await textsInPdf(await pdf)).map((page) => page.replace(/\s+/g, ' '));

test('the CV says what the profile says now, in the reader’s language, with a contact only if given', async ({
  world,
}) => {
  const [person, lead] = await Promise.all([world.member({ displayName: 'Łucja Ελένη Орлова' }), world.member()]);
  await person.call(updateProfile, { body: { skills: ['Eos'], photoId: (await uploadImage(person)).id } });
  await person.call(addWork, { body: { ...workInput, imageIds: [(await uploadImage(person)).id] } });
  await creditOn(lead, await startProject(lead), person);
  await person.call(setPortfolio, { params: person, body: { name: 'lucja' } });
  const [before] = await pagesOf(person.call(getCv));
  expect(before).toMatch(/^Łucja Ελένη Орлова.+The Seagull.+Marée basse.+Confirmed.+Eos/);
  expect(before).not.toContain('@');

  await person.call(addCareerEntry, { body: careerInput });
  await person.call(setPortfolio, {
    params: person,
    body: { name: 'lucja', isPublic: true, contactEmail: 'l@a.example' },
  });
  const [after] = await pagesOf(person.call(getCv));
  expect(after).toMatch(/l@a\.example.+\/@lucja.+Since 2019 Head of lighting Théâtre des Berges/);
  expect((await pagesOf(person.call(getCv, { headers: { 'accept-language': 'fr' } })))[0]).toContain('Depuis 2019');
});

test('a long career runs over numbered pages, and loses no line', async ({ world }) => {
  const person = await world.member();
  const career = Array.from({ length: 30 }, (_, n) => ({
    ...careerInput,
    title: `Post ${n}.`,
    description: n === 0 ? `${'Line\n'.repeat(100)}${'x'.repeat(900)} The end.` : 'Focus and rigging. '.repeat(10),
  }));
  await person.call(importResume, { body: { career } });
  const pages = await pagesOf(person.call(getCv));
  const text = pages.join(' ');

  expect(pages.length).toBeGreaterThan(3);
  expect(pages.at(-1)).toContain(`${pages.length} / ${pages.length}`);
  for (const { title } of career) expect(text).toContain(title);
  expect(text.match(/Line/g)).toHaveLength(100);
  expect(text).toContain('The end.');
  expect(text).not.toMatch(/shortened|left out/);
});

test('a profile at its limits gives a visitor a CV of bounded length, which says so', async ({ world }) => {
  const person = await world.member();
  const entries = (length, entry, description) =>
    Array.from({ length }, (_, n) => ({ ...entry, title: `Entry ${n}.`, description }));
  await person.call(importResume, { body: { career: entries(100, careerInput, 'a\n'.repeat(60)) } });
  await person.call(importResume, { body: { works: entries(200, workInput, 'Focus and rigging. '.repeat(20)) } });
  await person.call(setPortfolio, { params: person, body: { name: 'anouk', isPublic: true } });

  const pages = await pagesOf(Buffer.from(await (await fetch(`${world.url}/@anouk/cv.pdf`)).arrayBuffer()));

  expect(pages.length).toBeLessThan(16);
  expect(pages[0]).toContain('This CV is shortened');
  expect(pages.join().match(/Entry \d+/g)).toHaveLength(200);
});

test('a script that the CV cannot print is never dropped without a word', async ({ world }) => {
  const person = await world.member({ displayName: '李 伟' });
  for (const endpoint of [getCv, storeCv]) expect(await person.send(endpoint)).toMatchObject(refusal(nameUnprintable));

  await person.call(updateProfile, { body: { displayName: 'Li Wei 李伟' } });

  expect((await pagesOf(person.call(getCv)))[0]).toMatch(/^Li Wei.+cannot print are left out/);
});

test('an application keeps the CV as it was sent', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member({ displayName: 'Maëlle d’Été' })]);
  await person.call(updateProfile, { body: { bio: 'As sent.' } });
  const headers = { 'idempotency-key': 'one-tap' };
  const cv = await person.call(storeCv, { headers });
  expect(cv.name).toBe('CV Maëlle d’Été.pdf');
  expect(await person.call(storeCv, { headers })).toEqual(cv);

  const { id } = await applyTo(person, await publishOpportunity(admin), { documentId: cv.id });
  await person.call(updateProfile, { body: { bio: 'Changed since.' } });
  expect((await pagesOf(admin.call(getApplicationDocument, { params: { id } })))[0]).toContain('As sent.');
});

test('a network has only so many CVs set in an hour, and still gets those that are ready', async ({ world }) => {
  const person = await world.member({ displayName: 'Noor Limite' });
  await person.call(setPortfolio, { params: person, body: { name: 'noor', isPublic: true } });
  const download = async () => (await fetch(`${world.url}/@noor/cv.pdf`)).status;
  await world.services.database.write((tx) => spend(tx, cvsPerAsker, '127.0.0.1', cvsPerAsker.max - 1));
  expect([await download(), await download()]).toEqual([200, 200]);

  await person.call(updateProfile, { body: { bio: 'Changed since.' } });

  expect(await download()).toBe(429);
  expect((await person.send(getCv)).status).toBe(200);
});
