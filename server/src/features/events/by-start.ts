import { type Page, pageSize } from '@coulisses/contract/core/endpoint';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { badCursor } from '../../platform/db/paging.ts';

interface Paging {
  /** The column that breaks a tie between equal start times. */
  id: string;
  direction: 'asc' | 'desc';
  cursor: string | undefined;
}

/** One page of a query that joins `events`, by start time. */
export async function byStart<Db, Table extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, Table, Row>,
  { id, direction, cursor }: Paging,
): Promise<Page<Row>> {
  const [, afterStart, afterId] = cursor?.match(/^(\d{1,15})-(\w+)$/) ?? [];
  if (cursor && !afterId) throw badCursor();
  const [start, tie] = [sql.ref<number>('events.startsAt'), sql.ref<string>(id)];
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rows = (await query
    .select([start.as('pageStart'), tie.as('pageId')])
    .$if(Boolean(cursor), (rest) =>
      rest.where(sql<SqlBool>`(${start}, ${tie}) ${beyond} (${Number(afterStart)}, ${afterId})`),
    )
    .orderBy(start, direction)
    .orderBy(tie, direction)
    .limit(pageSize + 1)
    .execute()) as (Row & { pageStart: number; pageId: string })[];
  const last = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { items: rows.slice(0, pageSize), nextCursor: last ? `${last.pageStart}-${last.pageId}` : null };
}
