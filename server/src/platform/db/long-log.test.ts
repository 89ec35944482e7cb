import { statSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { expect, onTestFinished, test } from 'vitest';
import { groupCommit } from './group-commit.ts';
import { longLogBytes, relieveCommit } from './long-log.ts';

async function afterLongTransaction(end) {
  const folder = await mkdtemp(join(tmpdir(), 'coulisses-test-'));
  const path = join(folder, 'bulk.db');
  const writer = new DatabaseSync(path);
  onTestFinished(() => rm(folder, { recursive: true }).finally(() => writer.close()));
  writer.exec(`
    pragma journal_mode = wal;
    create table entries (id integer primary key, bulk blob, after references entries deferrable initially deferred)
  `);
  let clock = 0;
  const queue = groupCommit(
    writer,
    () => clock,
    () => relieveCommit(path, writer),
  );
  const outcome = await queue
    .add(async () => {
      writer.exec(`insert into entries (bulk) values (zeroblob(${1.2 * longLogBytes})); ${end}`);
      clock += 1000;
    })
    .then(
      () => 'done',
      ({ message }) => message,
    );
  await queue.idle();
  return {
    outcome,
    logBytes: statSync(`${path}-wal`).size,
    ...writer.prepare('select count(*) as rows from entries').get(),
    ...writer.prepare('pragma wal_autocheckpoint').get(),
  };
}

test('a long log is emptied into the file after its commit, and later ones as usual', async () => {
  expect(await afterLongTransaction('')).toEqual({ outcome: 'done', logBytes: 0, rows: 1, wal_autocheckpoint: 1000 });
});

test('a long transaction whose commit fails leaves nothing, and later logs are emptied as usual', async () => {
  expect(await afterLongTransaction('insert into entries (after) values (99)')).toMatchObject({
    outcome: 'FOREIGN KEY constraint failed',
    rows: 0,
    wal_autocheckpoint: 1000,
  });
});
