import { DatabaseSync } from 'node:sqlite';
import { expect, test } from 'vitest';
import { deleteInSlices, inSlices } from './slices.ts';
import { kyselyOver } from './sqlite-dialect.ts';

const numbers = (count) => Array.from({ length: count }, (_, n) => n);

test.each([0, 199, 200, 401])('each of %i items is in one slice', async (count) => {
  expect((await inSlices(numbers(count), async (slice) => slice)).flat()).toEqual(numbers(count));
});

test.each([0, 199, 200, 401])('all of %i rows are deleted, and no other', async (count) => {
  const file = new DatabaseSync(':memory:');
  file.exec('create table follows (followerId, targetId, primary key (followerId, targetId))');
  const insert = file.prepare(`insert into follows values (:n, 'leaver'), (:n, 'other')`);
  for (const n of numbers(count)) insert.run({ n });

  const tx = { db: kyselyOver(file), engine: 'sqlite' };
  await deleteInSlices(tx, 'follows', (eb) => eb('targetId', '=', 'leaver'), ['followerId', 'targetId']);
  expect(file.prepare('select targetId from follows').all()).toEqual(numbers(count).map(() => ({ targetId: 'other' })));
});
