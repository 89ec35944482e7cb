import { invalidInput } from '@coulisses/contract/core/problem';
import { setOpportunityStatus } from '@coulisses/contract/opportunities';
import { addCareerEntry, addWork, deleteWork, updateProfile } from '@coulisses/contract/profiles';
import { searchOrganisations, searchPeople } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { idsOf, pagesOf, refusal, times } from '../../../test/answers.ts';
import { cities, publishOpportunity } from '../../../test/cast.ts';
import { careerInput, workInput } from '../../../test/inputs.ts';
import { test } from '../../../test/world.ts';
import { day } from '../../platform/clock.ts';

const saintEtienne = '2980291';
const people = async (viewer, query) => idsOf((await viewer.call(searchPeople, { query })).items);
const organisations = async (viewer, query) => idsOf((await viewer.call(searchOrganisations, { query })).items);

test('case, accents, ligatures, apostrophes and hyphens make no difference, on either side', async ({ world }) => {
  const pairs = [
    ['Élodie', 'elodie'],
    ['Noémie'.normalize('NFD'), 'NOÉMIE'],
    ['Helene', 'Hélène'.normalize('NFD')],
    ['Lætitia Søren', 'laetitia soren'],
    ['Lukasz Strauss', 'Łukasz Strauß'],
    ['Jean-Loup N’Diaye', "jean loup n'diaye"],
    ['Дарья 王', 'дарья 王'],
  ];
  const named = await Promise.all(pairs.map(([displayName]) => world.member({ displayName })));
  for (const [at, [, q]] of pairs.entries()) expect.soft(await people(named[0], { q }), q).toEqual([named[at].id]);
});

test('“choeur d’ete”, “saint etienne” and “chef-op” find an organisation, a city and a trade', async ({ world }) => {
  const [choir, local, cinematographer] = await Promise.all([
    world.admin({ organisation: { name: 'Chœur d’Été' } }),
    world.member({ cityId: saintEtienne }),
    world.member({ tradeId: 'director-of-photography' }),
  ]);
  expect(await organisations(local, { q: "choeur d'ete" })).toEqual([choir.orgId]);
  expect(await people(local, { q: 'saint etienne' })).toEqual([local.id]);
  expect(await people(local, { q: 'chef-op' })).toEqual([cinematographer.id]);
});

test('query text is never query syntax', async ({ world }) => {
  const admin = await world.admin();
  const wildcards = ['%', '_', '*', "'", '"', '\\', '(', ':*', '\0'];
  for (const q of [...wildcards, 'claire OR zzz', 'zzz | claire', '!zzz', 'NOT zzz', '=kind=person', 'tokens:claire']) {
    expect.soft([await people(admin, { q }), await organisations(admin, { q })], q).toEqual([[], []]);
  }
  expect(await people(admin, { q: '"claire' })).toEqual([admin.id]);
});

test('people are found by what they can do, for as long as it is on their profile', async ({ world }) => {
  const [person, other] = await times(2, () => world.member());
  await person.call(updateProfile, {
    body: { skills: ['grandMA3'], bio: 'Opéra', furtherTradeIds: ['boom-operator'] },
  });
  await person.call(addCareerEntry, { body: careerInput });
  const work = await person.call(addWork, { body: workInput });
  for (const q of ['grandma', 'opera berges', 'perchiste', 'seagull']) {
    expect.soft(await people(other, { q }), q).toEqual([person.id]);
  }

  await person.call(deleteWork, { params: work });
  await person.call(updateProfile, { body: { skills: [] } });

  for (const q of ['grandma', 'seagull']) expect.soft(await people(other, { q }), q).toEqual([]);
});

test('trade, field, city and text narrow a search together', async ({ world }) => {
  const wanted = { tradeId: 'grip', fields: ['cinema'], cityId: cities.paris, displayName: 'Malo Perrin' };
  const differences = [
    {},
    { tradeId: 'key-grip' },
    { fields: ['music'] },
    { cityId: cities.lyon },
    { displayName: 'Inès' },
  ];
  const [match] = await Promise.all(differences.map((difference) => world.member({ ...wanted, ...difference })));

  expect(await people(match, { q: 'malo', tradeId: 'grip', field: 'cinema', cityId: cities.paris })).toEqual([
    match.id,
  ]);
  expect(await people(match, { q: '', tradeId: '', field: '', cityId: '' })).toHaveLength(5);
});

test('the whole name comes first, then part of a name, then a mention', async ({ world }) => {
  const whole = await world.member({ displayName: 'Marie Lenoir' });
  const part = await world.member({ displayName: 'Anne-Marie Lenoir' });
  const mention = await world.member();
  await mention.call(updateProfile, { body: { bio: 'Assistant to Marie Lenoir' } });

  expect(await people(whole, { q: 'marie lenoir' })).toEqual(idsOf([whole, part, mention]));
});

test('pages run across ranks with no repeat or gap, while someone joins', async ({ world }) => {
  const names = ['Camille', 'Camille Roy', 'Sacha'];
  const matches = await times(45, (at) => world.member({ displayName: names[at % 3] }));
  await Promise.all(matches.map((person) => person.call(updateProfile, { body: { bio: 'With Camille' } })));

  const pages = await pagesOf(matches[0], searchPeople, { query: { q: 'camille' } }, () =>
    world.member({ displayName: 'Camille' }),
  );

  expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
  expect(pages.flat().sort()).toEqual(idsOf(matches).sort());
  expect(await matches[0].send(searchPeople, { query: { cursor: 'x' } })).toMatchObject(refusal(invalidInput));
});

test('a trade finds the organisations with a member or an open opportunity in it', async ({ world }) => {
  const tradeId = 'grip';
  const staffed = await world.admin({ tradeId });
  const [hiring, drafting, closed] = await times(3, () => world.admin());
  await publishOpportunity(hiring, { tradeId, deadline: '2027-01-15' });
  await publishOpportunity(drafting, { tradeId, status: 'draft' });
  const params = await publishOpportunity(closed, { tradeId });
  await closed.call(setOpportunityStatus, { params, body: { status: 'closed' } });

  expect(await organisations(staffed, { tradeId })).toEqual([hiring.orgId, staffed.orgId]);
  world.travel(day);
  expect(await organisations(staffed, { tradeId })).toEqual([staffed.orgId]);
});

test('organisations are filtered by field and city', async ({ world }) => {
  const [label, troupe] = await Promise.all([
    world.admin({ fields: ['music'] }),
    world.admin({ cityId: cities.paris }),
  ]);
  expect(await organisations(label, { field: 'music' })).toEqual([label.orgId]);
  expect(await organisations(label, { cityId: cities.paris })).toEqual([troupe.orgId]);
});
