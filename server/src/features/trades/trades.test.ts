import { listTrades } from '@coulisses/contract/trades';
import { expect } from 'vitest';
import { test } from '../../../test/world.ts';

test('a trade is found by a word from the set, with its three labels', async ({ world }) => {
  expect((await world.visitor.call(listTrades, { query: { q: 'chef-op' } })).items[0]).toMatchObject({
    id: 'director-of-photography',
    english: 'Director of photography',
    feminine: 'Directrice de la photographie',
    masculine: 'Directeur de la photographie',
  });
});
