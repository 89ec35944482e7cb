import { block } from '@coulisses/contract/blocks';
import { invalidInput, limitReached } from '@coulisses/contract/core/problem';
import { listNotifications } from '@coulisses/contract/notifications';
import { setOpportunityStatus } from '@coulisses/contract/opportunities';
import { updateProfile } from '@coulisses/contract/profiles';
import {
  deleteSavedSearch,
  listSavedSearches,
  maxSavedSearches,
  saveSearch,
  setSearchAlerts,
} from '@coulisses/contract/saved';
import { expect } from 'vitest';
import { refusal, times } from '../../../test/answers.ts';
import { cities, publishOpportunity } from '../../../test/cast.ts';
import { startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';
import { day, hour, minute } from '../../platform/clock.ts';

const boom = { tradeId: 'boom-operator', cityId: cities.marseille };

function save(world, person, kind, query) {
  world.travel(minute);
  return person.call(saveSearch, { body: { kind, query } });
}

/** The titles of a search's alerts, oldest first, once this much time has passed. */
async function alertsAfter(world, wait, person, search) {
  world.travel(wait);
  await world.runJobs();
  const { items } = await person.call(listNotifications);
  return items
    .filter(({ path }) => path === `/searches/${search.id}`)
    .map(({ title }) => title)
    .reverse();
}

test('a saved search tells of each new opportunity once, when it is published', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  await publishOpportunity(admin, boom);
  const draft = await publishOpportunity(admin, { ...boom, status: 'draft' });
  const search = await save(world, person, 'opportunities', { q: 'perchiste Marseille', contractType: 'employment' });
  const alerts = () => alertsAfter(world, hour, person, search);
  await publishOpportunity(admin, { ...boom, cityId: cities.paris });
  await publishOpportunity(admin, { ...boom, contractType: 'internship' });
  expect(await alerts()).toEqual([]);

  await times(2, () => publishOpportunity(admin, boom));
  expect(await alerts()).toEqual(['2 new opportunities']);
  await admin.call(setOpportunityStatus, { params: draft, body: { status: 'open' } });
  await alerts();
  expect(await alerts()).toEqual(['2 new opportunities', 'A new opportunity']);

  await person.call(deleteSavedSearch, { params: search });
  await publishOpportunity(admin, boom);
  expect(await alerts()).toEqual([]);
});

test('someone who joins or moves is news, and an edited bio, a blocked person or oneself is not', async ({ world }) => {
  const [seeker, known, mover] = await Promise.all([
    world.member({ language: 'fr' }),
    world.member(boom),
    world.member({ ...boom, cityId: cities.paris }),
  ]);
  const search = await save(world, seeker, 'people', { ...boom, radiusKm: 50 });
  const [blocked] = await times(2, () => world.member(boom));
  await seeker.call(block, { params: { id: blocked.id } });
  await known.call(updateProfile, { body: { bio: 'Back from a shoot.' } });
  for (const person of [mover, seeker]) await person.call(updateProfile, { body: boom });

  expect(search.label).toBe('Perchiste · Marseille + 50 km');
  expect(await alertsAfter(world, day, seeker, search)).toEqual(['2 nouveaux profils']);
});

test('organisations and projects are watched too, and nothing is told of the time when alerts were off', async ({
  world,
}) => {
  const person = await world.member();
  const organisations = await save(world, person, 'organisations', { q: 'passage' });
  const projects = await save(world, person, 'projects', { q: 'marée', tradeId: 'grip' });
  const setAlerts = (alerts) => person.call(setSearchAlerts, { params: projects, body: { alerts } });
  expect(await setAlerts(false)).toMatchObject({ alerts: false, label: 'marée' });
  const admin = await world.admin();
  await startProject(admin);
  expect(await alertsAfter(world, day, person, organisations)).toEqual(['A new organisation']);

  await setAlerts(true);
  await startProject(admin);
  expect(await alertsAfter(world, day, person, projects)).toEqual(['A new project']);
});

test('more searches than one batch are all checked', async ({ world }) => {
  const [admin, ...people] = await times(4, () => world.admin());
  const queries = Array.from({ length: maxSavedSearches }, (_, radiusKm) => ({ cityId: cities.marseille, radiusKm }));
  for (const person of people)
    for (const query of queries) await person.call(saveSearch, { body: { kind: 'opportunities', query } });
  await publishOpportunity(admin, { ...boom, field: 'cinema' });

  world.travel(hour);
  await world.runJobs();

  for (const person of people) expect((await person.call(listNotifications)).items).toHaveLength(maxSavedSearches);
});

test('a search is saved once, up to a limit, and must make sense', async ({ world }) => {
  const person = await world.member();
  const send = (query) => person.send(saveSearch, { body: { kind: 'people', query } });
  expect(await send({ freeFrom: '2027-03-15', freeTo: '2027-03-12' })).toMatchObject(refusal(invalidInput));
  expect((await send({ cityId: 'nowhere' })).status).toBe(400);
  await times(maxSavedSearches, (at) => send({ q: `search ${at}` }));

  expect((await send({ q: ' search 0 ' })).status).toBe(201);
  expect(await send({ q: 'another' })).toMatchObject(refusal(limitReached));
  expect((await person.call(listSavedSearches)).items).toHaveLength(maxSavedSearches);
});
