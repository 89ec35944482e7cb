import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { expect, onTestFinished, test } from 'vitest';
import { groupCommit } from './group-commit.ts';

async function ledger() {
  const folder = await mkdtemp(join(tmpdir(), 'coulisses-test-'));
  const writer = new DatabaseSync(join(folder, 'ledger.db'));
  writer.exec(`
    pragma journal_mode = wal;
    create table entries (name text primary key, bulk blob, after text references entries deferrable initially deferred)
  `);
  const reader = new DatabaseSync(join(folder, 'ledger.db'), { readOnly: true });
  onTestFinished(async () => {
    for (const connection of [reader, writer]) connection.close();
    await rm(folder, { recursive: true });
  });
  // The clock stands still, so that transactions queued together always make one batch.
  const queue = groupCommit(writer, () => 0);
  const insert = (name, bytes = 0, after = null) =>
    writer.prepare('insert into entries values (?, zeroblob(?), ?)').run(name, bytes, after);
  const namesIn = (connection) =>
    connection
      .prepare('select name from entries order by name')
      .all()
      .map(({ name }) => name);
  return {
    writer,
    insert,
    pending: () => namesIn(writer),
    committed: () => namesIn(reader),
    add: (work) => queue.add(async () => work()),
  };
}

const outcomes = async (writes) => (await Promise.allSettled(writes)).map(({ reason }) => reason?.message ?? 'done');

test('a transaction sees those before it in its batch, and none is answered before the commit', async () => {
  const { add, insert, pending, committed } = await ledger();
  const [onAnswer, within] = await Promise.all([
    add(() => insert('a')).then(committed),
    add(() => ({ pending: pending(), committed: committed() })),
    add(() => insert('b')),
  ]);
  expect(within).toEqual({ pending: ['a'], committed: [] });
  expect(onAnswer).toEqual(['a', 'b']);
});

test('a transaction that fails is undone, and the rest of its batch commits', async () => {
  const { add, insert, committed } = await ledger();
  const writes = [add(() => insert('a')), add(() => [insert('b'), insert('a')]), add(() => insert('c'))];
  expect(await outcomes(writes)).toEqual(['done', expect.stringContaining('UNIQUE'), 'done']);
  expect(committed()).toEqual(['a', 'c']);
});

test('a full disk fails every transaction that it lost, and later ones commit', async () => {
  const { writer, add, insert, committed } = await ledger();
  writer.exec('pragma max_page_count = 10');
  const writes = [add(() => insert('a')), add(() => insert('b', 1_000_000)), add(() => insert('c'))];
  const full = expect.stringContaining('full');
  expect(await outcomes(writes)).toEqual([full, full, 'done']);
  expect(committed()).toEqual(['c']);
});

test('a transaction that swallows the loss of its batch does not make it pass for committed', async () => {
  const { writer, add, insert, committed } = await ledger();
  writer.exec('pragma max_page_count = 10');
  const writes = [add(() => insert('a')), add(() => expect(() => insert('b', 1_000_000)).toThrow('full'))];
  expect(await outcomes(writes)).not.toContain('done');
  expect(committed()).toEqual([]);
});

test('a commit that fails acknowledges nothing', async () => {
  const { add, insert, committed } = await ledger();
  const writes = [add(() => insert('a')), add(() => insert('b', 0, 'missing'))];
  expect(await outcomes(writes)).toEqual(Array(2).fill(expect.stringContaining('FOREIGN KEY')));
  await add(() => insert('c'));
  expect(committed()).toEqual(['c']);
});

test('transactions that keep coming, turn after turn, share a commit', async () => {
  const { add, insert, committed } = await ledger();
  const first = [add(() => insert('a')).then(committed), add(() => insert('b'))];
  await new Promise(setImmediate);
  const [onAnswer] = await Promise.all([...first, add(() => insert('c'))]);
  expect(onAnswer).toEqual(['a', 'b', 'c']);
});
