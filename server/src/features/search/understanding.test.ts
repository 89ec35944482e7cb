import { listOpportunities } from '@coulisses/contract/opportunities';
import { replaceOrganisation } from '@coulisses/contract/organisations';
import { addWork, updateProfile } from '@coulisses/contract/profiles';
import { searchOrganisations, searchPeople, searchProjects } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { idsOf, times } from '../../../test/answers.ts';
import { cities, publishOpportunity } from '../../../test/cast.ts';
import { workInput } from '../../../test/inputs.ts';
import { creditOn, organisationInput, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const search = (viewer, q, filters = {}, endpoint = searchPeople) =>
  viewer.call(endpoint, { query: { q, ...filters } });
const found = async (...request) => idsOf((await search(...request)).items);

test('a trade finds the same people in either language, either gender, slang and any order', async ({ world }) => {
  const [her, him] = await Promise.all(['feminine', 'masculine'].map((tradeForm) => world.member({ tradeForm })));
  const viewer = await world.member({ tradeId: 'sound-technician' });
  const ways = ['régisseuse lumière', 'regisseur lumiere', 'lighting technician', 'lumière régisseur·se', 'lampie'];
  for (const q of [
    ...ways,
    'lighting technicians',
    'regisseur lum',
    'ligthing technician',
    'cherche un régiseur lumière',
  ])
    expect.soft((await found(viewer, q)).sort(), q).toEqual(idsOf([her, him]).sort());
});

test('a name is found as one types, in any order, run together, and through one slip', async ({ world }) => {
  const [wanted, viewer] = await Promise.all([world.member({ displayName: 'Gwenaëlle Le Goff' }), world.member()]);
  const slips = ['gwenalle', 'gwenaellle le goff', 'gwenaelle le gofe', 'gwneaelle goff'];
  for (const q of ['g', 'gw', 'gwenaelle l', 'goff gwen', 'legoff', ...slips])
    expect.soft(await found(viewer, q), q).toEqual([wanted.id]);
  expect(await found(viewer, 'gwinaille')).toEqual([]);
});

test('an exact name comes first, even when its words are a trade and a city', async ({ world }) => {
  const named = await world.member({ displayName: 'Paris Painter' });
  const painters = await times(21, () => world.member({ tradeId: 'painter', cityId: cities.paris }));
  const lead = await world.member();
  await creditOn(lead, await startProject(lead), painters[0]);

  expect((await found(lead, 'painter paris')).slice(0, 2)).toEqual([named.id, painters[0].id]);
});

test('a trade and a place in the text become filters, each with the text that removes it', async ({ world }) => {
  const [there, elsewhere, neighbour] = await Promise.all([
    world.member({ tradeId: 'boom-operator', cityId: cities.marseille }),
    world.member({ tradeId: 'boom-operator' }),
    world.member({ cityId: cities.marseille }),
  ]);
  const { items, understood } = await search(there, 'Perchiste à Marseile');

  expect(idsOf(items)).toEqual([there.id]);
  expect(understood).toMatchObject({
    trade: { tradeIds: ['boom-operator'] },
    place: { city: { id: cities.marseille }, radiusKm: 25, without: 'Perchiste' },
  });
  expect((await found(there, understood.place.without)).sort()).toEqual(idsOf([there, elsewhere]).sort());
  expect((await found(there, understood.trade.without)).sort()).toEqual(idsOf([there, neighbour]).sort());
  expect(await found(there, 'perchiste provence')).toEqual([there.id]);
  expect((await search(there, 'perchiste marseille zzzzz')).understood.ignored).toEqual(['zzzzz']);
});

test('a trade is read with a space too few or too many', async ({ world }) => {
  const [operator, blower] = await Promise.all(
    ['director-of-photography', 'glassblower'].map((tradeId) => world.member({ tradeId })),
  );
  expect([await found(blower, 'chefop'), await found(operator, 'glass blower')]).toEqual([[operator.id], [blower.id]]);
});

test('a slip is forgiven in a trade’s short word too', async ({ world }) => {
  const person = await world.member({ tradeId: 'sound-editor' });
  expect(await found(person, 'monteuse sob')).toEqual([person.id]);
});

test('with no one near a typed place, the radius widens and says so, unless one was given', async ({ world }) => {
  const person = await world.member({ cityId: cities.lyon });
  expect(await search(person, 'lampie Grenoble')).toMatchObject({
    items: [{ id: person.id }],
    understood: { place: { radiusKm: 100 } },
  });
  expect([
    await found(person, 'lampie Grenoble 30 km'),
    await found(person, 'lampie Grenoble', { radiusKm: 25 }),
  ]).toEqual([[], []]);
});

test('a city takes a radius, for people, organisations and opportunities, with the distance', async ({ world }) => {
  const places = [cities.vienne, cities.villeurbanne, cities.lyon, cities.paris];
  for (const cityId of places) await publishOpportunity(await world.admin({ cityId }), { cityId });
  const viewer = await world.member({ cityId: cities.montreal });

  for (const endpoint of [searchPeople, searchOrganisations, listOpportunities]) {
    const within = async (radiusKm) => (await search(viewer, '', { cityId: cities.lyon, radiusKm }, endpoint)).items;
    const [alone, close, wide] = await Promise.all([undefined, 10, 250].map(within));
    expect
      .soft(
        [alone, close, wide].map(({ length }) => length),
        endpoint.path,
      )
      .toEqual([1, 2, 3]);
    expect
      .soft(
        wide.map(({ distanceKm }) => distanceKm),
        endpoint.path,
      )
      .toEqual([0, 3, 25]);
  }
});

test('a result says where it holds what was sought', async ({ world }) => {
  const [person, lead] = await Promise.all([world.member({ displayName: 'Malo Perrin' }), world.admin()]);
  const bio =
    'Ten years on the road with dance companies, and now mostly opera, from first rehearsal to last night of the tour.';
  await person.call(updateProfile, { body: { bio, skills: ['grandMA3'], furtherTradeIds: ['rigger'] } });
  await person.call(addWork, { body: workInput });
  await creditOn(lead, await startProject(lead), person, 'Poursuite');
  const reasons = async (q, endpoint) => (await search(lead, q, {}, endpoint)).items[0]?.reasons;

  expect(await reasons('malo grandma')).toEqual([
    { kind: 'name', text: 'Malo Perrin' },
    { kind: 'skill', text: 'grandMA3' },
  ]);
  expect(await reasons('accrocheur')).toEqual([{ kind: 'trade', text: 'rigger' }]);
  expect(await reasons('maree basse')).toEqual([{ kind: 'credit', text: 'Marée basse, Poursuite' }]);
  expect(await reasons('seagull')).toMatchObject([{ kind: 'work' }]);
  expect(await reasons('opera')).toEqual([
    { kind: 'bio', text: '…companies, and now mostly opera, from first rehearsal to last night of…' },
  ]);
  expect(await reasons('administratrice', searchOrganisations)).toMatchObject([{ kind: 'team' }]);
  expect(await reasons('mare bases', searchProjects)).toEqual([{ kind: 'name', text: 'Marée basse' }]);
});

test('opportunities are found by slang, place, a slip and their organisation’s current name', async ({ world }) => {
  const admin = await world.admin();
  const boom = { title: 'Long métrage', tradeId: 'boom-operator', cityId: cities.marseille };
  const [wanted, other] = [await publishOpportunity(admin, boom), await publishOpportunity(admin)];
  await publishOpportunity(admin, { ...boom, status: 'draft' });
  const listed = (q) => found(admin, q, {}, listOpportunities);

  for (const q of ['perchman marseille', 'metrgae', 'passage long'])
    expect.soft(await listed(q), q).toEqual([wanted.id]);
  await admin.call(replaceOrganisation, { params: { id: admin.orgId }, body: organisationInput });
  expect([await listed('passage'), await listed('quai')]).toEqual([[], [other.id, wanted.id]]);
});
