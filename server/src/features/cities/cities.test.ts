import { getCity, listCities } from '@coulisses/contract/cities';
import { expect } from 'vitest';
import { cities } from '../../../test/cast.ts';
import { test } from '../../../test/world.ts';

const find = async (world, query, language = 'fr') =>
  (await world.visitor.call(listCities, { query, headers: { 'accept-language': language } })).items;

test('a city has a region, a country, coordinates and a time zone', async ({ world }) => {
  expect(await world.visitor.call(getCity, { params: { id: cities.lyon } })).toMatchObject({
    name: 'Lyon',
    region: expect.stringContaining('Auvergne'),
    country: 'France',
    latitude: expect.closeTo(45.75, 1),
    longitude: expect.closeTo(4.85, 1),
    timeZone: 'Europe/Paris',
  });
});

test('a city is found first however its name is typed', async ({ world }) => {
  for (const q of ['saint etienne', 'St-Étienne', 'SAINT-ETIE']) {
    expect.soft((await find(world, { q }))[0]?.name, q).toBe('Saint-Étienne');
  }
  expect((await find(world, { q: 'saint' })).map(({ name }) => name)).toContain('Saint-Étienne');
  expect((await find(world, { q: 'villeneuve d’ascq' }))[0].name).toMatch(/^Villeneuve-d.Ascq$/);
});

test('a city is found by its name in either language, and named in the reader’s', async ({ world }) => {
  expect((await find(world, { q: 'Londres' }, 'en'))[0]).toMatchObject({ name: 'London', country: 'United Kingdom' });
  expect((await find(world, { q: 'Brussels' }))[0]).toMatchObject({ name: 'Bruxelles', country: 'Belgique' });
});

test('of cities with one name, the caller’s country comes first', async ({ world }) => {
  const countryOf = async (query) => (await find(world, query))[0].countryCode;
  expect(await countryOf({ q: 'Vienne' })).toBe('FR');
  expect(await countryOf({ q: 'Vienne', country: 'AT' })).toBe('AT');
  expect(await countryOf({ q: 'Saint-Denis' })).toBe('FR');
  expect(await countryOf({ q: 'Saint-Denis', country: 'RE' })).toBe('RE');
});

test('punctuation finds no city', async ({ world }) => {
  for (const q of ['%', '%%', "'", '__']) expect(await find(world, { q })).toEqual([]);
});
