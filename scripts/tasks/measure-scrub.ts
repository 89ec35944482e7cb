import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { connectSqlite } from '../../server/src/platform/db/sqlite.ts';

// What removing deleted text from a SQLite file of a gigabyte costs the requests around it.

const rows = 1_500_000;
const clients = 10;
const folder = await mkdtemp(join(tmpdir(), 'coulisses-scrub-'));
const path = join(folder, 'large.db');

const setUp = new DatabaseSync(path);
setUp.exec(`
  pragma secure_delete = on; pragma cache_size = -300000;
  create table notes (id integer primary key, author text, text text);
  create index byAuthor on notes (author);
  with recursive ids(id) as (select 1 union all select id + 1 from ids where id < ${rows})
  insert into notes select id, hex(randomblob(13)), hex(randomblob(100 + id % 300)) from ids;
  update notes set text = text || text where id % 10 = 0;
`);
const connection = connectSqlite(path);
const anyId = (): number => Math.ceil(Math.random() * rows);
const read = (): Promise<unknown> => sql`select * from notes where id = ${anyId()}`.execute(connection.reader);
const write = (): Promise<unknown> =>
  connection.transact((db) => sql`update notes set author = hex(randomblob(13)) where id = ${anyId()}`.execute(db));

/** Each wait counts from when the request was due, so that a blocked event loop shows. */
async function waitsOf(request: () => Promise<unknown>, isOver: () => boolean): Promise<string> {
  const waits: number[] = [];
  async function client(): Promise<void> {
    while (!isOver()) {
      const due = performance.now() + 20;
      await setTimeout(20).then(request);
      waits.push(performance.now() - due);
    }
  }
  await Promise.all(Array.from({ length: clients }, client));
  waits.sort((a, b) => a - b);
  return [0.5, 0.99, 1].map((rank) => waits[Math.ceil(rank * waits.length) - 1]?.toFixed(0)).join(' / ');
}

async function measure(name: string, work: () => Promise<unknown>): Promise<void> {
  let seconds = 0;
  const waits = Promise.all([read, write].map((request) => waitsOf(request, () => seconds > 0)));
  const start = performance.now();
  await work();
  seconds = (performance.now() - start) / 1000;
  const [reads, writes] = await waits;
  console.log(`${name}: ${seconds.toFixed(1)} s; median / p99 / worst in ms: reads ${reads}, writes ${writes}`);
}

try {
  console.log(`${((await stat(path)).size / 1e9).toFixed(2)} GB`);
  await measure('At rest', () => setTimeout(5000));
  await measure('First scrub', connection.scrub);
  await measure('Later scrub', connection.scrub);
  console.log('Integrity:', setUp.prepare('pragma integrity_check').get()?.integrity_check);
  await measure('VACUUM', async () => setUp.exec('vacuum; pragma wal_checkpoint(truncate)'));
} finally {
  setUp.close();
  await connection.close();
  await rm(folder, { recursive: true });
}
