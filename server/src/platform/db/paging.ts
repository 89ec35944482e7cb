import { setImmediate } from 'node:timers/promises';
import { type Page, pageSize } from '@coulisses/contract/core/endpoint';
import { invalidInput } from '@coulisses/contract/core/problem';
import { type ReferenceExpression, type SelectQueryBuilder, sql } from 'kysely';
import { Refusal } from '../refusal.ts';
import type { Reading, Tables } from './database.ts';
import { prepared } from './prepared.ts';

export function badCursor(): Refusal {
  return new Refusal(invalidInput, { field: 'cursor' });
}

/** For a cursor that is the id of the last row read. */
export function checkIdCursor(cursor: string | undefined): void {
  if (cursor && !/^\w+$/.test(cursor)) throw badCursor();
}

type Direction = 'asc' | 'desc';
type Keyed<Row> = Row & { pageKey: string };
type Key<Db, Table extends keyof Db> = Extract<ReferenceExpression<Db, Table>, string>;

/**
 * One page of a query. `key` is a column holding an id from `newId`, which sorts by time and never
 * changes, so that rows added or removed between pages cause no repeat and no gap.
 */
type Pager = <Db, Table extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, Table, Row>,
  key: Key<Db, Table>,
  cursor: string | undefined,
) => Promise<Page<Row>>;

export const newestFirst: Pager = byId('desc');
export const oldestFirst: Pager = byId('asc');

function byId(direction: Direction): Pager {
  return async (query, key, cursor) => {
    checkIdCursor(cursor);
    return asPage(await limitToPage(query, key, direction, cursor).execute());
  };
}

/** `newestFirst`, for a query that is `prepared`. */
export function preparedNewestFirst<Values extends object, Table extends keyof Tables, Row>(
  build: (db: Reading['db'], values: Values) => SelectQueryBuilder<Tables, Table, Row>,
  key: Key<Tables, NoInfer<Table>>,
): (read: Reading, values: Values, cursor: string | undefined) => Promise<Page<Row>> {
  const rows = prepared((db, { cursor, ...values }: Values & { cursor?: string }) =>
    limitToPage(build(db, values as Values), key, 'desc', cursor),
  );
  return async (read, values, cursor) => {
    checkIdCursor(cursor);
    return asPage(await rows(read, { ...values, cursor: cursor || undefined }));
  };
}

function limitToPage<Db, Table extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, Table, Row>,
  key: Key<Db, Table>,
  direction: Direction,
  cursor: string | undefined,
): SelectQueryBuilder<Db, Table, Keyed<Row>> {
  return query
    .select((eb) => eb.ref(key).as('pageKey'))
    .$if(Boolean(cursor), (rest) =>
      rest.where((eb) => eb(eb.ref(key), direction === 'desc' ? '<' : '>', cursor as never)),
    )
    .orderBy((eb) => eb.ref(key), direction)
    .limit(sql.lit(pageSize + 1))
    .$castTo<Keyed<Row>>();
}

function asPage<Row>(rows: Keyed<Row>[]): Page<Row> {
  const items = rows.slice(0, pageSize);
  return { items, nextCursor: rows.length > pageSize ? (items.at(-1)?.pageKey ?? null) : null };
}

export async function mapPage<Row, Item>(
  page: Page<Row>,
  shape: (rows: Row[]) => Promise<Item[]> | Item[],
): Promise<Page<Item>> {
  return { items: await shape(page.items), nextCursor: page.nextCursor };
}

const batchSize = 200;

/** All the rows of a query in the order of a unique column, a batch at a time, with other requests served in between. */
export async function* inBatches<Db, Table extends keyof Db, Row, Item>(
  query: SelectQueryBuilder<Db, Table, Row>,
  key: keyof Row & string,
  shape: (rows: Row[]) => Promise<Item[]> | Item[],
): AsyncGenerator<Item[]> {
  const ordered = query.orderBy(sql.ref(key)).limit(batchSize);
  let rest = ordered;
  for (;;) {
    const rows = (await rest.execute()) as Row[];
    yield await shape(rows);
    const last = rows[batchSize - 1];
    if (!last) return;
    rest = ordered.where(sql.ref(key), '>', last[key]);
    await setImmediate();
  }
}
