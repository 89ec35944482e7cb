import { notFound } from '@coulisses/contract/core/problem';
import {
  claimDiploma,
  confirmDiploma,
  deleteDiploma,
  listAlumni,
  notEducation,
  notSchool,
  ownSchool,
} from '@coulisses/contract/diplomas';
import { listNotifications } from '@coulisses/contract/notifications';
import { addCareerEntry, deleteCareerEntry, getProfile, replaceCareerEntry } from '@coulisses/contract/profiles';
import { getRequests } from '@coulisses/contract/requests';
import { expect } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { askSchool, courseInput, recruit, school } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

async function scene(world) {
  const [head, person, reader] = await Promise.all([
    world.admin({ organisation: school }),
    world.member(),
    world.member(),
  ]);
  const { id, entryId } = await askSchool(person, head.orgId);
  return {
    head,
    person,
    reader,
    diploma: { params: { id } },
    entry: { params: { id: entryId } },
    shown: async (viewer = reader) => (await viewer.call(getProfile, { params: { id: person.id } })).career[0].diploma,
    alumni: async () => (await reader.call(listAlumni, { params: { id: head.orgId } })).items,
  };
}

const news = async (person) => (await person.call(listNotifications)).items.map(({ body }) => body);

test('a school confirms an education entry, which then names it and joins its alumni', async ({ world }) => {
  const { head, person, diploma, shown, alumni } = await scene(world);
  expect([await shown(), await alumni()]).toEqual([null, []]);
  expect((await shown(person)).status).toBe('claimed');
  expect((await head.call(getRequests)).diplomas).toMatchObject([{ title: 'Diploma in lighting', endYear: 2019 }]);
  expect(await news(head)).toEqual(['Anouk Verdier asks École des Cintres to confirm “Diploma in lighting”.']);

  await head.call(confirmDiploma, diploma);

  expect(await shown()).toMatchObject({ status: 'confirmed', school, confirmedBy: { id: head.id } });
  expect(await alumni()).toMatchObject([{ person: { id: person.id }, title: 'Diploma in lighting' }]);
  expect([await news(head), await news(person)]).toEqual([[], ['École des Cintres confirmed “Diploma in lighting”.']]);
});

test('a changed entry is asked again, and cannot be confirmed from the earlier request', async ({ world }) => {
  const { head, person, diploma, entry, shown } = await scene(world);
  await head.call(confirmDiploma, diploma);
  expect((await person.call(replaceCareerEntry, { ...entry, body: courseInput })).diploma.status).toBe('confirmed');

  await person.call(replaceCareerEntry, { ...entry, body: { ...courseInput, title: 'Doctorate' } });

  expect(await shown()).toBeNull();
  expect(await head.send(confirmDiploma, diploma)).toMatchObject(refusal(notFound));
  expect((await head.call(getRequests)).diplomas).toMatchObject([{ title: 'Doctorate' }]);
});

const endings = {
  'the school takes it back': ({ head, diploma }) => head.call(deleteDiploma, diploma),
  'its holder takes it back': ({ person, diploma }) => person.call(deleteDiploma, diploma),
  'its entry is deleted': ({ person, entry }) => person.call(deleteCareerEntry, entry),
  'its entry becomes a job': ({ person, entry }) =>
    person.call(replaceCareerEntry, { ...entry, body: { ...courseInput, kind: 'work' } }),
  'its holder comes to run the school': ({ head, person }) => recruit(head, person, 'admin'),
};

for (const [name, end] of Object.entries(endings)) {
  test(`a confirmation ends when ${name}`, async ({ world }) => {
    const made = await scene(world);
    await made.head.call(confirmDiploma, made.diploma);

    await end(made);

    expect([await made.alumni(), (await made.head.call(getRequests)).diplomas]).toEqual([[], []]);
  });
}

test('only a school that one does not run confirms, and only education', async ({ world }) => {
  const { head, person, diploma } = await scene(world);
  const company = await world.admin();
  async function claim(by, schoolId, kind = 'education') {
    const { id } = await by.call(addCareerEntry, { body: { ...courseInput, kind } });
    return by.send(claimDiploma, { body: { careerEntryId: id, schoolId } });
  }

  expect(await claim(person, head.orgId, 'work')).toMatchObject(refusal(notEducation));
  expect(await claim(person, company.orgId)).toMatchObject(refusal(notSchool, 'schoolId'));
  expect(await claim(head, head.orgId)).toMatchObject(refusal(ownSchool, 'schoolId'));
  await recruit(head, person, 'admin');
  expect(await head.send(confirmDiploma, diploma)).toMatchObject(refusal(ownSchool));
});
