import { type Expression, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';

/** Sorts after every id. */
const endOfTime = '~';

export type NewestItems = (read: Reading, readerId: string, before?: string) => Promise<string[]>;

/**
 * Reads the `count` newest items before an id, each once, over the timelines of a reader's sources
 * (a query with a column `id`).
 *
 * A join would have to read either all that the sources ever carried, or everyone's items until enough are theirs.
 * This looks up each source's newest item, its head. No wanted item is older than the `count`th newest head,
 * so only the sources down to that one are read, and no further back than it or than their own `count`th item.
 */
export function newestItems(sourcesOf: (readerId: string) => Expression<{ id: string }>, count: number): NewestItems {
  const newest = prepared((db, { readerId, before }: Record<'readerId' | 'before', string>) => {
    const query = sql<{ itemId: string }>`
      with heads as materialized (
        select id, (select max("itemId") from "timelineEntries" where "sourceId" = sources.id and "itemId" < ${before}) as head
        from ${sourcesOf(readerId)} as sources
      ), horizon as materialized (
        select coalesce(
          (select distinct head from heads where head is not null order by head desc limit 1 offset ${sql.lit(count - 1)}), ''
        ) as oldest
      )
      select distinct "itemId" from horizon cross join heads cross join "timelineEntries"
      where head >= oldest and "sourceId" = heads.id and "itemId" between coalesce((
        select "itemId" from "timelineEntries"
        where "sourceId" = heads.id and "itemId" between oldest and head
        order by "itemId" desc limit 1 offset ${sql.lit(count - 1)}
      ), oldest) and head
      order by "itemId" desc limit ${sql.lit(count)}`;
    return { compile: () => query.compile(db) };
  });

  return async (read, readerId, before = endOfTime) =>
    (await newest(read, { readerId, before })).map(({ itemId }) => itemId);
}
