import { type RawBuilder, sql } from 'kysely';
import { hour } from '../../platform/clock.ts';
import type { Db, Transaction } from '../../platform/db/database.ts';
import type { Job } from '../../platform/jobs/job.ts';

const pagesPerStep = 200;

/**
 * FTS5 looks each word up in every segment of its index, and a write adds one, in which old words are only marked as
 * deleted. This makes the segments one again, without those words.
 */
export const mergeIndex: Job = {
  name: 'merge-search-index',
  everyMs: hour,
  async run({ database }) {
    if (database.read().engine !== 'sqlite') return;
    let unfinished = await database.write(beginMerge);
    while (unfinished) unfinished = await database.write(({ db }) => merge(db, pagesPerStep));
  },
};

const command = (name: 'merge' | 'automerge', size: number): RawBuilder<unknown> =>
  sql`insert into searchText (searchText, rank) values (${sql.lit(name)}, ${sql.lit(size)})`;

/**
 * A negative size begins a merge of all segments. It is sure to drop the deleted words only if they were not all on
 * one level, so this starts them on their way up, and puts an empty entry below them.
 */
async function beginMerge({ db }: Transaction): Promise<boolean> {
  await command('automerge', 0).execute(db);
  await command('merge', -1).execute(db);
  await sql`insert into searchText (rowid, tokens) values (0, '_')`.execute(db);
  await sql`insert into searchText (searchText, rowid, tokens) values ('delete', 0, '_')`.execute(db);
  const unfinished = await merge(db, -pagesPerStep);
  await command('automerge', 2).execute(db);
  return unfinished;
}

/** Says whether work may be left, which FTS5 tells only by the number of rows that it changed. */
async function merge(db: Db, pages: number): Promise<boolean> {
  const changes = db.selectNoFrom(sql<number>`total_changes()`.as('count'));
  const before = await changes.executeTakeFirstOrThrow();
  await command('merge', pages).execute(db);
  return (await changes.executeTakeFirstOrThrow()).count - before.count >= Math.abs(pages);
}
