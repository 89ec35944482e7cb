import type { EventCard, EventDate } from '@coulisses/contract/events';
import { priceRange } from '@coulisses/contract/rules/ticket-price';
import type { SqlBool } from 'kysely';
import { toInstant } from '../../platform/clock.ts';
import type { Db, Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { citySummary } from '../cities/gazetteer.ts';
import { organisationsById } from '../summaries/queries.ts';
import { standingDate, standingRun } from './access.ts';
import { eventPath } from './paths.ts';
import { hasRoomFor, placesRemaining, statusOf } from './places.ts';
import type { EventRow, RunRow } from './tables.ts';

// `origin` is the server's public address, throughout.

const cardColumns = [
  'id',
  'orgId',
  'title',
  'field',
  'imageId',
  'cityId',
  'timeZone',
  'venueName',
  'address',
  'boxOffice',
  'ticketTypes',
  'outsidePrice',
  'createdAt',
] as const;
type Standing = { standing: SqlBool };
type CardRun = Pick<RunRow, (typeof cardColumns)[number]> & Standing;
type CardDate = EventRow & Standing;

const cardRuns = (db: Db) => db.selectFrom('runs').select(cardColumns).select(standingRun.as('standing'));

const standingRuns = prepared((db, { runIds }: { runIds: string[] }) =>
  cardRuns(db).where('id', 'in', runIds).where(standingRun),
);

/** One card for each run, by the run's id. Ids of other things, and runs with every date cancelled, are left out. */
export async function cardsByRun(read: Reading, origin: string, runIds: string[]): Promise<Map<string, EventCard>> {
  const runs = await standingRuns(read, { runIds });
  const cards = await shapeCards(read, origin, runs, (dates) => leadingDate(dates, read.now));
  return new Map(cards.map((card) => [card.runId, card]));
}

/** One card for each of these dates, by the date's id. The caller has checked that they may be shown. */
export async function cardsByDate(read: Reading, origin: string, ids: string[]): Promise<Map<string, EventCard>> {
  const runIds = read.db.selectFrom('events').select('runId').where('id', 'in', ids);
  const runs = await cardRuns(read.db).where('id', 'in', runIds).execute();
  const cards = await shapeCards(read, origin, runs, (dates) => dates.filter(({ id }) => ids.includes(id)), ids);
  return new Map(cards.map((card) => [card.id, card]));
}

const datesOfRuns = prepared((db, { runIds, kept }: Record<'runIds' | 'kept', string[]>) =>
  db
    .selectFrom('events')
    .selectAll()
    .select(standingDate.as('standing'))
    .where('runId', 'in', runIds)
    .where((eb) => eb.or([standingDate, eb('id', 'in', kept)]))
    .orderBy('startsAt')
    .orderBy('id'),
);

/** In order. A removed date is left out, unless it is among `kept`. */
export function datesOf(read: Reading, runIds: string[], kept: string[] = []): Promise<CardDate[]> {
  return datesOfRuns(read, { runIds, kept });
}

/** The next date with places; or else the next, one under way, or the last. */
function leadingDate(dates: CardDate[], now: number): CardDate[] {
  const scheduled = dates.filter(({ cancelledAt }) => cancelledAt === null);
  const upcoming = scheduled.filter(({ startsAt }) => startsAt > now);
  const date =
    upcoming.find((candidate) => hasRoomFor(candidate, 1)) ??
    upcoming[0] ??
    scheduled.findLast(({ endsAt }) => endsAt > now) ??
    scheduled.at(-1);
  return date ? [date] : [];
}

async function shapeCards(
  read: Reading,
  origin: string,
  runs: CardRun[],
  choose: (dates: CardDate[]) => CardDate[],
  kept: string[] = [],
): Promise<EventCard[]> {
  if (runs.length === 0) return [];
  const [dates, organisations] = await Promise.all([
    datesOf(
      read,
      runs.map(({ id }) => id),
      kept,
    ),
    organisationsById(
      read,
      runs.map(({ orgId }) => orgId),
    ),
  ]);
  const datesByRun = Map.groupBy(dates, ({ runId }) => runId);
  return runs.flatMap((run) => {
    const organisation = organisations.get(run.orgId);
    if (!organisation) return [];
    const own = datesByRun.get(run.id) ?? [];
    return choose(own).map((date) =>
      Object.assign(shapeDate(date, run, read.now), {
        runId: run.id,
        title: run.title,
        field: run.field,
        imageId: run.imageId,
        organisation,
        city: citySummary(run.cityId, read.language),
        timeZone: run.timeZone,
        venueName: run.venueName,
        address: run.address,
        boxOffice: run.boxOffice,
        ticketed: run.boxOffice !== 'none',
        priceLabel: run.outsidePrice ?? priceRange(fromJson(run.ticketTypes), read.language),
        url: origin + eventPath(date.id),
        upcomingDates: own.filter((other) => statusOf(other, read.now) === 'upcoming').length,
        removed: !(run.standing && date.standing),
        createdAt: toInstant(run.createdAt),
      }),
    );
  });
}

export function shapeDate(date: EventRow, { boxOffice }: Pick<RunRow, 'boxOffice'>, now: number): EventDate {
  return {
    id: date.id,
    startsAt: toInstant(date.startsAt),
    endsAt: toInstant(date.endsAt),
    status: statusOf(date, now),
    capacity: date.capacity,
    placesRemaining: boxOffice === 'none' ? null : placesRemaining(date),
  };
}
