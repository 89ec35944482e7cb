import { DatabaseSync } from 'node:sqlite';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { givingWay } from './give-way.ts';
import { kyselyOver } from './sqlite-dialect.ts';

function writer() {
  const clock = { ms: 0 };
  const { pause, during } = givingWay(() => clock.ms);
  const file = new DatabaseSync(':memory:');
  file.exec('create table entries (name text)');
  const db = kyselyOver(file, pause);
  return {
    clock,
    during,
    insert: (name) => sql`insert into entries values (${name})`.execute(db),
    names: () =>
      file
        .prepare('select name from entries')
        .all()
        .map(({ name }) => name),
  };
}

test('other work runs in the middle of a transaction only once that has been long', async () => {
  const { clock, during, insert, names } = writer();
  const seen = new Promise((resolve) => setImmediate(() => resolve(names())));
  await during(async () => {
    await insert('a');
    await insert('b');
    clock.ms += 11;
    await insert('c');
  });
  expect(await seen).toEqual(['a', 'b']);
  expect(names()).toEqual(['a', 'b', 'c']);
});

test('a statement that was waiting when its transaction failed never runs', async () => {
  const { clock, during, insert, names } = writer();
  const turn = new Promise(setImmediate);
  let straggler: Promise<unknown> | undefined;
  const failing = during(async () => {
    clock.ms += 11;
    straggler = insert('a').catch(({ message }) => message);
    await turn;
    throw new Error('Refused');
  });
  await expect(failing).rejects.toThrow('Refused');
  expect(await straggler).toBe('The transaction is over');
  expect(names()).toEqual([]);
});
