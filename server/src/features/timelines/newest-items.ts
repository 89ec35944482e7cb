import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';

/** Sorts after every id. */
const endOfTime = '~';

export type NewestItems = (read: Reading, readerId: string, before?: string) => Promise<string[]>;

/** A query with a column `id`. */
type Sources = Expression<{ id: string }>;
type Entries = (sources: Sources, before: string, count: number) => RawBuilder<{ itemId: string }>;

/** Reads the `count` newest items before an id, each once, over the timelines of a reader's sources. */
export function newestItems(sourcesOf: (readerId: string) => Sources, count: number): NewestItems {
  const prepare = (entries: Entries) =>
    prepared((db, { readerId, before }: Record<'readerId' | 'before', string>) => ({
      compile: () => entries(sourcesOf(readerId), before, count).compile(db),
    }));
  const newest = { sqlite: prepare(leavingEachSourceEarly), postgres: prepare(fromNewestHeads) };

  return async (read, readerId, before = endOfTime) => {
    const ids: string[] = [];
    while (ids.length < count) {
      const rows = await newest[read.engine](read, { readerId, before: ids.at(-1) ?? before });
      ids.push(...new Set(rows.map(({ itemId }) => itemId)));
      if (rows.length < count) break;
    }
    return ids.slice(0, count);
  };
}

/**
 * SQLite reads each source backwards, and leaves it at the first entry that is too old for the result. It does not
 * under `distinct`, so an item comes once for each of its sources.
 */
const leavingEachSourceEarly: Entries = (sources, before, count) => sql`
  select "itemId" from "timelineEntries" not indexed
  where "sourceId" in ${sources} and "itemId" < ${before}
  order by "itemId" desc limit ${sql.lit(count)}`;

/**
 * PostgreSQL would read either all that the sources ever carried, or everyone's items until enough are theirs.
 * This looks up each source's newest item, its head. No wanted item is older than the `count`th newest head,
 * so only the sources down to that one are read, and no further back than it or than their own `count`th item.
 */
const fromNewestHeads: Entries = (sources, before, count) => sql`
  with heads as materialized (
    select id, (select max("itemId") from "timelineEntries" where "sourceId" = sources.id and "itemId" < ${before}) as head
    from ${sources} as sources
  ), horizon as materialized (
    select coalesce(
      (select distinct head from heads where head is not null order by head desc limit 1 offset ${sql.lit(count - 1)}), ''
    ) as oldest
  )
  select distinct "itemId" from horizon cross join heads cross join lateral (
    select "itemId" from "timelineEntries"
    where "sourceId" = heads.id and "itemId" between oldest and head
    order by "itemId" desc limit ${sql.lit(count)}
  ) as recent
  where head >= oldest
  order by "itemId" desc limit ${sql.lit(count)}`;
