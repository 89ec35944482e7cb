import { listCities } from '@coulisses/contract/cities';
import { updateProfile } from '@coulisses/contract/profiles';
import { searchPeople } from '@coulisses/contract/search';
import { findTrades, tradesById } from '@coulisses/contract/trades/catalogue';
import { expect } from 'vitest';
import { test } from '../world.ts';
import people from './people.json';
import queries from './queries.json';

// Invented people and model-labelled queries. docs/search.md says how they were made.

/** The others take the first trade that the picker offers for their words. */
const nearestTrades = {
  'props master': 'props-manager',
  'comic book artist': 'comics-artist',
  'bronze founder': 'art-founder',
};

async function cityIdOf(world, { city, country }) {
  const { items } = await world.visitor.call(listCities, { query: { q: city, country } });
  return items.find(({ countryCode }) => countryCode === country).id;
}

async function enrol(world, { name, trade, skills, bio, ...place }) {
  const { id: tradeId, fields } = tradesById.get(nearestTrades[trade]) ?? findTrades(trade)[0];
  const person = await world.member({ displayName: name, tradeId, fields, cityId: await cityIdOf(world, place) });
  await person.call(updateProfile, { body: { skills, bio } });
  return person.id;
}

test('a wanted person is in the first three for 95% of the queries', { timeout: 180_000 }, async ({ world }) => {
  const keys = new Map();
  for (const person of people) keys.set(await enrol(world, person), person.key);
  const cityId = await cityIdOf(world, { city: 'Brest', country: 'FR' });
  const viewer = await world.member({ displayName: 'Xz', tradeId: 'taxidermist', cityId });

  const misses = [];
  for (const { kind, q, wanted } of queries) {
    const { items } = await viewer.call(searchPeople, { query: { q } });
    const first = items.slice(0, 3).map(({ id }) => keys.get(id));
    if (!first.some((key) => wanted.includes(key))) misses.push({ kind, q, wanted, first });
  }

  const scores = [...Map.groupBy(queries, ({ kind }) => kind)].map(
    ([kind, { length }]) => `${kind} ${length - misses.filter((miss) => miss.kind === kind).length}/${length}`,
  );
  console.info(scores.join(', '), ...misses.map((miss) => `\n${JSON.stringify(miss)}`));
  expect(1 - misses.length / queries.length).toBeGreaterThanOrEqual(0.95);
});
