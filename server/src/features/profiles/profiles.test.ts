import { invalidInput, limitReached } from '@coulisses/contract/core/problem';
import {
  addCareerEntry,
  addWork,
  deleteCareerEntry,
  deleteWork,
  getProfile,
  profileLimits,
  replaceCareerEntry,
  replaceWork,
  updateProfile,
} from '@coulisses/contract/profiles';
import { unknownUpload } from '@coulisses/contract/uploads';
import { expect } from 'vitest';
import { idsOf, refusal, times } from '../../../test/answers.ts';
import { uploadDocument, uploadImage } from '../../../test/cast.ts';
import { careerInput, workInput } from '../../../test/inputs.ts';
import { startWorld, test } from '../../../test/world.ts';
import { apiClient } from '../../api-client.ts';

const change = (person, body) => person.send(updateProfile, { body });
const profileOf = (person) => person.call(getProfile, { params: { id: person.id } });
const statusOf = async ({ url }) => (await fetch(url, { method: 'HEAD' })).status;

test('a work is still on the profile after a restart', async ({ world }) => {
  const person = await world.member();
  await person.call(addWork, { body: workInput });
  const authorization = `Bearer ${await person.accessToken()}`;
  await world.stop();

  const client = apiClient((await startWorld(world.settings)).url, async () => ({ authorization }));

  expect((await profileOf({ ...client, id: person.id })).works).toMatchObject([workInput]);
});

test('a change touches only the parts given, and ignores what is not for changing', async ({ world }) => {
  const person = await world.member();
  const photoId = (await uploadImage(person)).id;
  await change(person, { photoId, skills: ['grandMA3', ' grandMA3 '], links: [{ url: 'vimeo.com/anouk' }] });

  const { body } = await change(person, { bio: ' Tours\r\nand festivals ', tradeForm: 'feminine', id: 'other' });

  expect(body).toMatchObject({
    id: person.id,
    displayName: 'Anouk Verdier',
    photoId,
    bio: 'Tours\nand festivals',
    tradeForm: 'feminine',
    skills: ['grandMA3'],
    links: [{ label: '', url: 'https://vimeo.com/anouk' }],
  });
});

test('a profile shows no e-mail address', async ({ world }) => {
  const [person, other] = await times(2, () => world.member());
  expect(JSON.stringify(await other.call(getProfile, { params: { id: person.id } }))).not.toContain('@');
});

test('a bio of 499 letters and 👩‍🎨 is kept whole, and one more letter is refused', async ({ world }) => {
  const person = await world.member({ language: 'fr' });
  const bio = `${'a'.repeat(499)}👩‍🎨`;

  await change(person, { bio });

  expect((await change(person, { bio: `a${bio}` })).body.fields).toEqual({ bio: 'Écrivez au plus 500 caractères.' });
  expect((await profileOf(person)).bio).toBe(bio);
});

test('a link that is not a web address is refused beside that link', async ({ world }) => {
  const links = [{ url: 'vimeo.com/anouk' }, { url: 'javascript:alert(1)' }];
  expect(await change(await world.member(), { links })).toMatchObject(refusal(invalidInput, 'links.1.url'));
});

test('the main trade is not repeated among the further ones', async ({ world }) => {
  const person = await world.member();
  await change(person, { furtherTradeIds: ['grip', 'lighting-technician', 'stagehand'] });
  expect((await change(person, { tradeId: 'grip' })).body.furtherTradeIds).toEqual(['stagehand']);
});

test('a career lists what is going on first, and its entries can be rewritten and deleted', async ({ world }) => {
  const person = await world.member();
  const add = (entry) => person.call(addCareerEntry, { body: { ...careerInput, ...entry } });
  const [school, current, past] = [
    await add({ kind: 'education', startYear: 2010, endYear: 2013 }),
    await add({ startYear: 2015 }),
    await add({ startYear: 2020, endYear: 2022 }),
  ];
  expect(idsOf((await profileOf(person)).career)).toEqual(idsOf([current, past, school]));

  await person.call(replaceCareerEntry, { params: past, body: { ...past, endYear: null } });
  await person.call(deleteCareerEntry, { params: school });

  expect(idsOf((await profileOf(person)).career)).toEqual(idsOf([past, current]));
  expect(await person.send(addCareerEntry, { body: { ...careerInput, endYear: 2018 } })).toMatchObject(
    refusal(invalidInput, 'endYear'),
  );
});

test('a career’s limit holds against simultaneous additions', async ({ world }) => {
  const person = await world.member();
  const answers = await times(profileLimits.careerEntries + 1, () =>
    person.send(addCareerEntry, { body: careerInput }),
  );
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject([refusal(limitReached)]);
});

test('a work keeps its images in order, and one that it drops gives 404', async ({ world }) => {
  const person = await world.member();
  const [first, second, third] = await times(3, () => uploadImage(person));
  const work = await person.call(addWork, { body: { ...workInput, imageIds: idsOf([first, second]) } });

  const body = { ...workInput, imageIds: idsOf([third, second]), imageDescriptions: { [third.id]: 'Act two' } };
  const { images } = await person.call(replaceWork, { params: work, body });

  expect(images).toEqual([
    { id: third.id, width: 600, height: 400, description: 'Act two' },
    { id: second.id, width: 600, height: 400, description: '' },
  ]);
  expect(await Promise.all([first, second, third].map(statusOf))).toEqual([404, 200, 200]);
});

test('an image used twice lasts until its last use ends', async ({ world }) => {
  const person = await world.member();
  const image = await uploadImage(person);
  const work = await person.call(addWork, { body: { ...workInput, imageIds: [image.id] } });
  await change(person, { photoId: image.id });

  await person.call(deleteWork, { params: work });
  expect(await statusOf(image)).toBe(200);
  await change(person, { photoId: null });
  expect(await statusOf(image)).toBe(404);
});

test('a document cannot be a photo, and the refusal changes nothing', async ({ world }) => {
  const person = await world.member();
  const [photo, document] = await Promise.all([uploadImage(person), uploadDocument(person)]);
  await change(person, { photoId: photo.id });

  expect(await change(person, { photoId: document.id, bio: 'New' })).toMatchObject(refusal(unknownUpload, 'photoId'));
  expect(await profileOf(person)).toMatchObject({ photoId: photo.id, bio: '' });
});
