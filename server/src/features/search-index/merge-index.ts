import { setTimeout } from 'node:timers/promises';
import { type RawBuilder, sql } from 'kysely';
import { hour } from '../../platform/clock.ts';
import type { Database, Db } from '../../platform/db/database.ts';
import type { Job } from '../../platform/jobs/job.ts';

const pagesPerStep = 50;
/** Leaves most of the thread to requests. */
const pauseMs = 10;

/** FTS5 looks each word up in every segment of its index, and writes add segments. This makes them one again. */
export const mergeIndex: Job = {
  name: 'merge-search-index',
  everyMs: hour,
  run: ({ database }) => mergeFrom(database, (db) => merge(db, -pagesPerStep)),
};

/** A write only marks an entry's old words as deleted. This leaves none of them in the index. */
export function purgeIndex(database: Database): Promise<void> {
  return mergeFrom(database, beginPurge);
}

async function mergeFrom(database: Database, begin: (db: Db) => Promise<boolean>): Promise<void> {
  if (database.read().engine !== 'sqlite') return;
  let unfinished = await database.write(async ({ db }) => {
    // Or someone's edit would carry this merge on, hundreds of pages at a time.
    await command('automerge', 0).execute(db);
    return begin(db);
  });
  while (unfinished) {
    await setTimeout(pauseMs);
    unfinished = await database.write(({ db }) => merge(db, pagesPerStep));
  }
  await database.write(({ db }) => command('automerge', 2).execute(db));
}

const command = (name: 'merge' | 'automerge', size: number): RawBuilder<unknown> =>
  sql`insert into searchText (searchText, rank) values (${sql.lit(name)}, ${sql.lit(size)})`;

/**
 * A merge of all segments is sure to drop the deleted words only if they were not all on one level,
 * so this starts them on their way up, and puts an empty entry below them.
 */
async function beginPurge(db: Db): Promise<boolean> {
  await command('merge', -1).execute(db);
  await sql`insert into searchText (rowid, tokens) values (0, '_')`.execute(db);
  await sql`insert into searchText (searchText, rowid, tokens) values ('delete', 0, '_')`.execute(db);
  return merge(db, -pagesPerStep);
}

/**
 * A negative size begins a merge of all segments, and a positive one carries it on.
 * Says whether work may be left, which FTS5 tells only by the number of rows that it changed.
 */
async function merge(db: Db, pages: number): Promise<boolean> {
  const changes = db.selectNoFrom(sql<number>`total_changes()`.as('count'));
  const before = await changes.executeTakeFirstOrThrow();
  await command('merge', pages).execute(db);
  return (await changes.executeTakeFirstOrThrow()).count - before.count >= Math.abs(pages);
}
