import type { AvailabilityState, OwnAvailability, SharedAvailability } from '@coulisses/contract/availability';
import { addDays, mergePeriods, type Period, withoutPeriods } from '@coulisses/contract/rules/periods';
import { wallTime } from '@coulisses/contract/rules/venue-time';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import type { UserRow } from '../profiles/tables.ts';

/** A person's days are those of their city. */
export function todayFor({ now }: Reading, { cityId }: Pick<UserRow, 'cityId'>): string {
  return wallTime(now, chosenCity(cityId).timeZone).slice(0, 10);
}

function during(column: string, { from, to }: Period): RawBuilder<SqlBool> {
  return sql`taken."userId" = ${sql.ref(column)} and taken."to" >= ${from} and taken."from" <= ${to}`;
}

function isBusy(column: string, period: Period): RawBuilder<SqlBool> {
  return sql`(exists (select 1 from "busyPeriods" taken where ${during(column, period)})
    or exists (select 1 from options taken where taken.status = 'confirmed' and ${during(column, period)}))`;
}

/** The person whose id is in this column can be found by date, and is neither busy nor booked on any of these days. */
export function freeBetween(column: string, period: Period): RawBuilder<SqlBool> {
  return sql`(exists (select 1 from "findablePeople" findable where findable."userId" = ${sql.ref(column)})
    and not ${isBusy(column, period)})`;
}

/** Each person's least free day in the period. Someone who has not opted in is missing from the map. */
export async function availabilityOf(
  { db, now }: Reading,
  userIds: string[],
  period: Period,
): Promise<Map<string, AvailabilityState>> {
  const person = 'findablePeople.userId';
  const state = sql<AvailabilityState>`case when ${isBusy(person, period)} then 'busy'
    when exists (select 1 from options taken
      where taken.status = 'accepted' and taken."expiresAt" > ${now} and ${during(person, period)}) then 'option'
    else 'free' end`;
  const rows = await db
    .selectFrom('findablePeople')
    .select(['userId', state.as('state')])
    .where('userId', 'in', userIds)
    .execute();
  return new Map(rows.map((row) => [row.userId, row.state]));
}

export function markedPeriods({ db }: Reading, userId: string): Promise<Period[]> {
  return db.selectFrom('busyPeriods').select(['from', 'to']).where('userId', '=', userId).orderBy('to').execute();
}

export async function isFindable({ db }: Reading, userId: string): Promise<boolean> {
  const row = await db.selectFrom('findablePeople').select('userId').where('userId', '=', userId).executeTakeFirst();
  return row !== undefined;
}

export async function ownAvailability(read: Reading, user: UserRow): Promise<OwnAvailability> {
  const options = await read.db
    .selectFrom('options')
    .select(['status', 'from', 'to', 'expiresAt'])
    .where('userId', '=', user.id)
    .where('status', 'in', ['accepted', 'confirmed'])
    .where('to', '>=', todayFor(read, user))
    .$narrowType<Period>()
    .execute();
  return {
    findable: await isFindable(read, user.id),
    busy: await markedPeriods(read, user.id),
    booked: mergePeriods(options.filter(({ status }) => status === 'confirmed')),
    option: mergePeriods(options.filter(({ status, expiresAt }) => status === 'accepted' && expiresAt > read.now)),
  };
}

/** Merged, so that not even the ends of a period tell a booking from a holiday. */
export async function sharedAvailability(read: Reading, user: UserRow): Promise<SharedAvailability> {
  const { findable, busy, booked, option } = await ownAvailability(read, user);
  if (!findable) return { calendar: null };
  const past = { from: '1900-01-01', to: addDays(todayFor(read, user), -1) };
  const taken = withoutPeriods([...busy, ...booked], [past]);
  return { calendar: { busy: taken, option: withoutPeriods(option, [past, ...taken]) } };
}
