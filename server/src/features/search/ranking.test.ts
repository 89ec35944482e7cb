import { deleteAccount } from '@coulisses/contract/account';
import { block } from '@coulisses/contract/blocks';
import { deleteCredit } from '@coulisses/contract/credits';
import { updateProfile } from '@coulisses/contract/profiles';
import { searchPeople } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { idsOf, pagesOf, times } from '../../../test/answers.ts';
import { cities } from '../../../test/cast.ts';
import { startFollowing } from '../../../test/feed.ts';
import { creditOn, propose, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const tradeId = 'boom-operator';
const results = async (viewer, q = 'perchiste') => (await viewer.call(searchPeople, { query: { q } })).items;

async function shoot(lead, ...crew) {
  const project = await startProject(lead);
  return Promise.all(crew.map((person) => creditOn(lead, project, person, 'Son')));
}

test('shared collaborators, then confirmed credits, rank a person higher, and followers do not', async ({ world }) => {
  const [viewer, colleague, lead] = await times(3, () => world.member());
  // Joined in this order, so that without credits the list would run backwards.
  const operators = [];
  for (let count = 0; count < 5; count += 1) operators.push(await world.member({ tradeId }));
  const [connected, twice, once, followed, selfMade] = operators;
  await shoot(lead, viewer, colleague);
  await shoot(lead, colleague, connected);
  const [credit] = await shoot(lead, twice);
  await shoot(lead, twice, once);
  await propose(selfMade, await startProject(selfMade), selfMade, 'Son');
  await Promise.all([viewer, colleague, lead].map((fan) => startFollowing(fan, followed)));

  expect(await results(viewer)).toMatchObject([
    { id: connected.id, confirmedCredits: 1, sharedCollaborators: 1, workedWithViewer: false },
    { id: twice.id, confirmedCredits: 2, sharedCollaborators: 0 },
    { id: once.id },
    { id: selfMade.id, confirmedCredits: 0 },
    { id: followed.id },
  ]);

  await twice.call(deleteCredit, { params: credit });
  await viewer.call(block, { params: { id: colleague.id } });
  expect(idsOf(await results(viewer)).slice(0, 3)).toEqual(idsOf([once, twice, connected]));
});

test('paging reaches every match once, across the circle, the city, its surroundings and mentions', async ({
  world,
}) => {
  const [viewer, lead] = await times(2, () => world.member());
  const places = [cities.lyon, cities.villeurbanne, cities.paris];
  const people = await times(66, (at) => world.member({ tradeId: at < 54 ? tradeId : 'grip', cityId: places[at % 3] }));
  await Promise.all(people.slice(54).map((person) => person.call(updateProfile, { body: { skills: ['Perchiste'] } })));
  await shoot(lead, viewer, ...people.filter((_, at) => at % 7 === 0));

  const pages = await pagesOf(viewer, searchPeople, { query: { q: 'boom operator lyon' } });

  expect(pages.map(({ length }) => length)).toEqual([20, 20, 4]);
  expect(pages.flat().sort()).toEqual(idsOf(people.filter((_, at) => at % 3 !== 2)).sort());

  // Now the circle alone runs over a page.
  await shoot(lead, viewer, ...people.slice(0, 30));
  const everywhere = await pagesOf(viewer, searchPeople, { query: { q: 'boom operator' } });
  expect(everywhere.flat().sort()).toEqual(idsOf(people).sort());
});

test('a new name and a deletion show at once, to a misspelt query too', async ({ world }) => {
  const [viewer, person] = await Promise.all([world.member(), world.member({ displayName: 'Ysolde Kervella' })]);
  const found = async () => [idsOf(await results(viewer, 'kervela')), idsOf(await results(viewer, 'tremblai'))];
  expect(await found()).toEqual([[person.id], []]);

  await person.call(updateProfile, { body: { displayName: 'Ysolde Tremblay' } });
  expect(await found()).toEqual([[], [person.id]]);

  await person.call(deleteAccount, { body: { confirm: 'DELETE' } });
  expect(await found()).toEqual([[], []]);
});
