import { sql } from 'kysely';
import { hour } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Job } from '../../platform/jobs/job.ts';

const pagesPerStep = 200;

/** FTS5 looks each word up in every segment of its index, and writes add segments. This makes them one again. */
export const mergeIndex: Job = {
  name: 'merge-search-index',
  everyMs: hour,
  async run({ database }) {
    if (database.read().engine !== 'sqlite') return;
    // A negative size begins a merge of all segments, and a positive one carries it on.
    let size = -pagesPerStep;
    while (await database.write((tx) => merged(tx, size))) size = pagesPerStep;
  },
};

/** FTS5 tells that it found work only by the number of rows that it changed. */
async function merged({ db }: Transaction, size: number): Promise<boolean> {
  const changes = db.selectNoFrom(sql<number>`total_changes()`.as('count'));
  const before = await changes.executeTakeFirstOrThrow();
  await sql`insert into searchText (searchText, rank) values ('merge', ${sql.lit(size)})`.execute(db);
  return (await changes.executeTakeFirstOrThrow()).count - before.count > 1;
}
