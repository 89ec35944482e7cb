import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connectSqlite } from './sqlite.ts';

const ids = Array.from({ length: 2000 }, (_, at) => (at * 769) % 2000);

/** A table and an index whose rows grow and shrink, so that they move between pages. Some overflow a page. */
async function churnedDatabase(seed, prepare = '') {
  const folder = await mkdtemp(join(tmpdir(), 'coulisses-test-'));
  const path = join(folder, 'notes.db');
  const setUp = new DatabaseSync(path);
  setUp.exec(`${prepare}; create table notes (id integer primary key, text text); create index byText on notes (text)`);
  setUp.close();
  const connection = connectSqlite(path);
  onTestFinished(() => connection.close().then(() => rm(folder, { recursive: true })));

  const repeats = await fc.sample(fc.noBias(fc.nat(120)), { seed, numRuns: 6007 });
  let turn = 0;
  const expected = new Map();

  const rewrite = (rows) =>
    connection.transact(async (db) => {
      for (const id of rows) {
        const text = `<note${id}>`.repeat(1 + repeats[turn++ % repeats.length]);
        expected.set(id, text);
        await sql`insert into notes values (${id}, ${text}) on conflict do update set text = ${text}`.execute(db);
      }
    });
  for (let round = 0; round < 3; round += 1) await rewrite(ids);

  const kept = ids.filter((id) => id % 3 === 0);
  await connection.transact(async (db) => {
    for (const id of ids.filter((id) => id % 3 !== 0)) {
      expected.delete(id);
      await sql`delete from notes where id = ${id}`.execute(db);
    }
  });

  return {
    path,
    connection,
    kept,
    rewrite,
    /** The deleted rows that can still be read in the files. */
    remains() {
      const bytes = readFileSync(path, 'latin1') + readFileSync(`${path}-wal`, 'latin1');
      const found = new Set(bytes.matchAll(/<note(\d+)>/g).map(([, id]) => Number(id)));
      return [...found].filter((id) => !expected.has(id));
    },
    expectWhole() {
      using fresh = new DatabaseSync(path, { readOnly: true });
      expect(fresh.prepare('pragma integrity_check').all()).toEqual([{ integrity_check: 'ok' }]);
      const rows = fresh.prepare('select id, text from notes').all();
      expect(new Map(rows.map(({ id, text }) => [id, text]))).toEqual(expected);
    },
  };
}

test('secure deletion and a checkpoint leave copies of deleted rows, and scrubbing removes them', async () => {
  const { path, connection, remains, expectWhole } = await churnedDatabase(1);
  using other = new DatabaseSync(path);
  other.exec('pragma wal_checkpoint(truncate)');
  expect(remains()).not.toEqual([]);

  await connection.scrub();

  expect(remains()).toEqual([]);
  expectWhole();
});

test.for([2, 3])('writes go on during a scrub, lose nothing and bring nothing back (seed %i)', async (seed) => {
  const { connection, kept, rewrite, remains, expectWhole } = await churnedDatabase(seed);

  let scrubbing = true;
  const scrub = connection.scrub().finally(() => {
    scrubbing = false;
  });
  let commits = 0;
  for (; scrubbing; commits += 1) await rewrite([...kept.filter((id) => id % 5 === commits % 5), 2000 + commits]);
  await scrub;

  expect(commits).toBeGreaterThan(1);
  expect(remains()).toEqual([]);
  await rewrite(kept);
  expect(remains()).toEqual([]);
  expectWhole();
});

test('while another program reads, the scrub fails and can be run again', async () => {
  const { path, connection, remains, expectWhole } = await churnedDatabase(5);
  using backup = new DatabaseSync(path, { readOnly: true });
  backup.exec('begin; select count(*) from notes');

  await expect(connection.scrub()).rejects.toThrow('Another program');
  backup.exec('commit');
  await connection.scrub();

  expect(remains()).toEqual([]);
  expectWhole();
});

test('a file with pages that could be taken for rows is left as it is', async () => {
  const { connection, expectWhole } = await churnedDatabase(6, 'pragma auto_vacuum = incremental');
  await expect(connection.scrub()).rejects.toThrow('auto_vacuum');
  expectWhole();
});
