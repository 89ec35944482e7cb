import type { Page, Query } from '@coulisses/contract/core/endpoint';
import type { EventCard, listEvents } from '@coulisses/contract/events';
import { type SqlBool, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { mapPage } from '../../platform/db/paging.ts';
import { inOrder } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { standingDate, standingRun } from './access.ts';
import { byStart } from './by-start.ts';
import { cardsByRun } from './cards.ts';

type Filters = Omit<Query<typeof listEvents>, 'cursor'>;

/** Up to this many runs are read whole and sorted. Among more, reading dates in order soon fills a page. */
export const fewRuns = 200;

const stillOn = (now: number) =>
  sql<SqlBool>`events."runId" = runs.id and events."endsAt" > ${now} and events."cancelledAt" is null
    and ${standingDate} and ${standingRun}`;

async function hasFewRuns({ db }: Reading, filters: Filters): Promise<boolean> {
  const narrowest = (['projectId', 'orgId', 'cityId'] as const).find((name) => filters[name]);
  if (!narrowest) return false;
  const runs = db.selectFrom('runs').where(narrowest, '=', filters[narrowest] ?? '');
  return !(await runs.select(sql.lit(1).as('found')).limit(1).offset(fewRuns).executeTakeFirst());
}

/** SQLite reads a cross join's tables in the order given. */
async function datesAmong(read: Reading, filters: Filters) {
  const { db, now } = read;
  if (await hasFewRuns(read, filters)) return db.selectFrom('runs').crossJoin('events');
  // The sum keeps the planners from looking for it among all past dates, in order.
  const earliest = sql<number>`(select min("startsAt" + 0) from events where "endsAt" > ${now})`;
  return db.selectFrom('events').crossJoin('runs').where('events.startsAt', '>=', earliest);
}

/** Each run once, in the order of its first date that is not over. */
export async function whatsOn(
  read: Reading,
  origin: string,
  { cursor, ...filters }: Query<typeof listEvents>,
): Promise<Page<EventCard>> {
  const firstDates = (await datesAmong(read, filters))
    .select('runId')
    .where((eb) => eb.and(filters))
    .where(stillOn(read.now))
    .where('events.id', '=', (eb) =>
      eb
        .selectFrom('events as first')
        .select('first.id')
        .whereRef('first.runId', '=', 'runs.id')
        .where('first.endsAt', '>', read.now)
        .where('first.cancelledAt', 'is', null)
        .where(visibleTo(undefined, 'first.id'))
        .orderBy('first.startsAt')
        .orderBy('first.id')
        .limit(1),
    );
  return mapPage(await byStart(firstDates, { id: 'events.id', direction: 'asc', cursor }), async (rows) => {
    const runIds = rows.map(({ runId }) => runId);
    return inOrder(runIds, await cardsByRun(read, origin, runIds));
  });
}

/** It steps from city to city in the index, and looks at each one's newest runs first. */
export async function citiesWithEvents({ db, now }: Reading): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive cities (id) as (
      select min("cityId") from runs
      union all
      select (select min("cityId") from runs where "cityId" > cities.id) from cities where id is not null
    )
    select id from cities where (
      select runs.id from runs cross join events where "cityId" = cities.id and ${stillOn(now)}
      order by runs.id desc limit 1
    ) is not null`.execute(db);
  return rows.map(({ id }) => id);
}
