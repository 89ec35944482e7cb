import { notAllowed, notFound } from '@coulisses/contract/core/problem';
import { eventRemoved } from '@coulisses/contract/events';
import { day } from '../../platform/clock.ts';
import type { Db, Reading, Transaction } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { isAdmin } from '../organisations/access.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { EventRow, EventWithRun, RunRow } from './tables.ts';

// Events are public and blocks are between people, so only a removal hides one.
export const standingDate = visibleTo(undefined, 'events.id');
export const standingRun = visibleTo(undefined, 'runs.id', 'runs.orgId');

type ById = { id: string };

const dateById = (db: Db, { id }: ById) => db.selectFrom('events').selectAll().where('id', '=', id);
const runById = (db: Db, { id }: ById) => db.selectFrom('runs').selectAll().where('id', '=', id);

const visibleDate = prepared((db, by: ById) => dateById(db, by).where(standingDate));
const lockVisibleDate = prepared((db, by: ById) => dateById(db, by).where(standingDate).forNoKeyUpdate());
const visibleRun = prepared((db, by: ById) => runById(db, by).where(standingRun));
const anyDate = prepared(dateById);
const lockAnyDate = prepared((db, by: ById) => dateById(db, by).forNoKeyUpdate());
const anyRun = prepared(runById);

/** In two queries: after waiting for a lock, a join would still show the run as it was before the wait. */
async function withRun(read: Reading, [date]: EventRow[], loadRun: typeof anyRun): Promise<EventWithRun> {
  const event = found(date);
  return { ...event, run: found((await loadRun(read, { id: event.runId }))[0]) };
}

export async function visibleEvent(read: Reading, id: string): Promise<EventWithRun> {
  return withRun(read, await visibleDate(read, { id }), visibleRun);
}

/** For taking places. Until the transaction ends, nothing else can change this date, its run or its orders. */
export async function lockVisibleEvent(tx: Transaction, id: string): Promise<EventWithRun> {
  return withRun(tx, await lockVisibleDate(tx, { id }), visibleRun);
}

export async function isRemoved(read: Reading, { id, runId }: Pick<EventRow, 'id' | 'runId'>): Promise<boolean> {
  return (await visibleDate(read, { id })).length === 0 || (await visibleRun(read, { id: runId })).length === 0;
}

/** For what would promote a removed event or sell it, as opposed to honouring or undoing its sales. */
export async function checkNotRemoved(read: Reading, event: EventRow): Promise<void> {
  if (await isRemoved(read, event)) throw new Refusal(eventRemoved);
}

/** A removal takes a date neither from its buyers nor from those who answer to them. */
export async function bookedEvent(read: Reading, id: string): Promise<EventWithRun> {
  return withRun(read, await anyDate(read, { id }), anyRun);
}

export async function lockBookedEvent(tx: Transaction, id: string): Promise<EventWithRun> {
  return withRun(tx, await lockAnyDate(tx, { id }), anyRun);
}

/** For its page in the app. */
export async function reachableEvent(read: Reading, viewer: Viewer, id: string): Promise<EventWithRun> {
  const event = await bookedEvent(read, id);
  if ((await isRemoved(read, event)) && !(await isStaff(read, viewer, event)) && !(await hasBooked(read, viewer, id))) {
    throw new Refusal(notFound);
  }
  return event;
}

async function hasBooked({ db }: Reading, viewer: Viewer, eventId: string): Promise<boolean> {
  const order = await db
    .selectFrom('orders')
    .innerJoin('accounts', 'accounts.email', 'orders.email')
    .select('orders.id')
    .where('accounts.id', '=', viewer.id)
    .where('eventId', '=', eventId)
    .where('status', 'in', ['confirmed', 'cancelled'])
    .where('disowned', '=', 0)
    .executeTakeFirst();
  return order !== undefined;
}

async function checkAdmin(read: Reading, viewer: Viewer, event: EventWithRun): Promise<EventWithRun> {
  if (await isAdmin(read, viewer, event.run.orgId)) return event;
  throw new Refusal((await isRemoved(read, event)) ? notFound : notAllowed);
}

/** For reading what only its admins may see. */
export async function managedEvent(read: Reading, viewer: Viewer, id: string): Promise<EventWithRun> {
  const event = await bookedEvent(read, id);
  if (!(await isAdmin(read, viewer, event.run.orgId))) throw new Refusal(notFound);
  return event;
}

export async function lockManagedEvent(tx: Transaction, viewer: Viewer, id: string): Promise<EventWithRun> {
  return checkAdmin(tx, viewer, await lockBookedEvent(tx, id));
}

/** Long enough after the end for a door that was offline to report. */
export const doorStaysOpenMs = day;

/** Whether the viewer is a volunteer at this date's door. */
export async function keepsDoor({ db, now }: Reading, viewer: Viewer, event: EventRow): Promise<boolean> {
  if (now >= event.endsAt + doorStaysOpenMs) return false;
  const keeper = db.selectFrom('doorKeepers').select('userId').where('eventId', '=', event.id);
  return (await keeper.where('userId', '=', viewer.id).executeTakeFirst()) !== undefined;
}

export async function isStaff(read: Reading, viewer: Viewer, event: EventWithRun): Promise<boolean> {
  return (await isAdmin(read, viewer, event.run.orgId)) || keepsDoor(read, viewer, event);
}

export interface LockedRun {
  run: RunRow;
  /** The date that the request named. */
  event: EventRow;
  dates: EventRow[];
}

/** For changing what the dates share, or which dates there are. */
export async function lockManagedRun(tx: Transaction, viewer: Viewer, eventId: string): Promise<LockedRun> {
  const { run: seen } = await checkAdmin(tx, viewer, await bookedEvent(tx, eventId));
  const run = found(
    await tx.db.selectFrom('runs').selectAll().where('id', '=', seen.id).forUpdate().executeTakeFirst(),
  );
  const dates = await lockDatesOf(tx, [run.id]);
  return { run, dates, event: found(dates.find(({ id }) => id === eventId)) };
}

function lockDatesOf({ db }: Transaction, runIds: string[]): Promise<EventRow[]> {
  return db.selectFrom('events').selectAll().where('runId', 'in', runIds).orderBy('id').forUpdate().execute();
}

/** For deleting an organisation. */
export async function lockEventsOf(tx: Transaction, orgId: string): Promise<{ runIds: string[]; eventIds: string[] }> {
  const runs = await tx.db
    .selectFrom('runs')
    .select('id')
    .where('orgId', '=', orgId)
    .orderBy('id')
    .forUpdate()
    .execute();
  const runIds = runs.map(({ id }) => id);
  return { runIds, eventIds: (await lockDatesOf(tx, runIds)).map(({ id }) => id) };
}
