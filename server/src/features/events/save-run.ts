import { limitReached } from '@coulisses/contract/core/problem';
import {
  capacityTooLow,
  type DateInput,
  type EventInput,
  maxDatesPerRun,
  type TicketType,
} from '@coulisses/contract/events';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import type { OrganisationRow } from '../organisations/tables.ts';
import { linkableProject } from '../projects/access.ts';
import { placeInTimelines, removeFromTimelines } from '../timelines/entries.ts';
import { dropAttachments, setAttachments } from '../uploads/attachments.ts';
import { screenWords } from '../word-filter/filter.ts';
import type { LockedRun } from './access.ts';
import { scheduleDate } from './schedule.ts';
import type { EventRow, RunRow } from './tables.ts';

type Content = Omit<RunRow, 'id' | 'orgId' | 'field' | 'reportKeyVersion' | 'createdAt'>;

/** Returns the id of the date that the input leads with. */
export async function addRun(
  tx: Transaction,
  viewer: Viewer,
  organisation: OrganisationRow,
  input: EventInput,
): Promise<string> {
  if (input.projectId) await linkableProject(tx, viewer, input.projectId);
  const run: RunRow = {
    ...contentOf(tx, input, []),
    id: newId(tx.now),
    orgId: organisation.id,
    field: input.field ?? fromJson(organisation.fields)[0] ?? 'performing-arts',
    reportKeyVersion: 0,
    createdAt: tx.now,
  };
  await tx.db.insertInto('runs').values(run).execute();
  const id = await addDate(tx, run, input, '');
  for (const [at, date] of input.moreDates.entries()) await addDate(tx, run, date, `moreDates.${at}.`);
  await attachImage(tx, viewer, run, input);
  await syncTimelines(tx, run);
  await screenWords(tx, { kind: 'event', id: run.id }, input);
  return id;
}

/** Returns the ids of the dates that have a new time or venue. */
export async function rewriteRun(
  tx: Transaction,
  viewer: Viewer,
  { run: before, event, dates }: LockedRun,
  input: EventInput,
): Promise<string[]> {
  if (input.projectId && input.projectId !== before.projectId) await linkableProject(tx, viewer, input.projectId);
  const content = { ...contentOf(tx, input, fromJson(before.ticketTypes)), field: input.field ?? before.field };
  const run = { ...before, ...content };
  await tx.db.updateTable('runs').set(content).where('id', '=', run.id).execute();

  if (dates.length + input.moreDates.filter(({ id }) => !id).length > maxDatesPerRun) {
    throw new Refusal(limitReached, { field: 'moreDates', values: { limit: maxDatesPerRun } });
  }
  const newVenue = (['cityId', 'venueName', 'address'] as const).some((name) => run[name] !== before[name]);
  const moved = new Set(newVenue ? dates.map(({ id }) => id) : []);
  for (const [at, date] of input.moreDates.entries()) {
    const prefix = `moreDates.${at}.`;
    if (!date.id) await addDate(tx, run, date, prefix);
    else if (await changeDate(tx, run, found(dates.find(({ id }) => id === date.id)), date, prefix)) moved.add(date.id);
  }
  if (await changeDate(tx, run, event, input, '')) moved.add(event.id);
  await raiseRevisions(tx, [...moved]);
  await attachImage(tx, viewer, run, input);
  await syncTimelines(tx, run);
  await screenWords(tx, { kind: 'event', id: run.id }, input);
  return [...moved];
}

export async function cancelDate(tx: Transaction, { run, event }: LockedRun): Promise<void> {
  await tx.db.updateTable('events').set({ cancelledAt: tx.now }).where('id', '=', event.id).execute();
  await raiseRevisions(tx, [event.id]);
  await syncTimelines(tx, run);
}

/** The run goes with its last date. */
export async function removeDate(tx: Transaction, { run, event, dates }: LockedRun): Promise<void> {
  if (dates.length === 1) return removeRuns(tx, [run.id]);
  await tx.db.deleteFrom('events').where('id', '=', event.id).execute();
  await syncTimelines(tx, run);
}

export async function removeRuns(tx: Transaction, runIds: string[]): Promise<void> {
  await tx.db.deleteFrom('events').where('runId', 'in', runIds).execute();
  await tx.db.deleteFrom('runs').where('id', 'in', runIds).execute();
  await removeFromTimelines(tx, runIds);
  await dropAttachments(tx, runIds);
}

function contentOf({ now }: Transaction, input: EventInput, earlierTypes: TicketType[]): Content {
  const { title, description, imageId, projectId, cityId, venueName, address } = input;
  const boxOffice = input.ticketed ? (input.bookingUrl ? 'outside' : 'website') : 'none';
  const unclaimed = new Set(earlierTypes.map(({ id }) => id));
  const ticketTypes = input.ticketTypes.map(({ id, ...type }) => ({
    ...type,
    id: id && unclaimed.delete(id) ? id : newId(now),
    payAtDoor: type.payAtDoor && type.price > 0,
  }));
  return {
    title,
    description,
    imageId,
    projectId,
    cityId,
    venueName,
    address,
    boxOffice,
    timeZone: chosenCity(cityId).timeZone,
    ticketTypes: toJson(boxOffice === 'website' ? ticketTypes : []),
    outsideUrl: boxOffice === 'outside' ? input.bookingUrl : null,
    outsidePrice: boxOffice === 'outside' ? input.priceLabel : null,
  };
}

async function addDate({ db, now }: Transaction, run: RunRow, input: DateInput, prefix: string): Promise<string> {
  const times = scheduleDate(input, { timeZone: run.timeZone, now, prefix });
  const id = newId(now);
  await db
    .insertInto('events')
    .values({ id, runId: run.id, ...times, capacity: input.capacity, sold: 0, held: 0, lastSerial: 0, revision: 0 })
    .execute();
  return id;
}

/** Says whether its times changed. A cancelled date stays as it was. */
async function changeDate(
  { db, now }: Transaction,
  run: RunRow,
  before: EventRow,
  input: DateInput,
  prefix: string,
): Promise<boolean> {
  if (before.cancelledAt !== null) return false;
  const times = scheduleDate(input, { timeZone: run.timeZone, now, prefix, before });
  const { capacity } = input;
  const taken = before.sold + before.held;
  if (capacity !== null && capacity !== before.capacity && capacity < taken) {
    throw new Refusal(capacityTooLow, { field: `${prefix}capacity`, values: { taken } });
  }
  await db
    .updateTable('events')
    .set({ ...times, capacity })
    .where('id', '=', before.id)
    .execute();
  return times.startsAt !== before.startsAt || times.endsAt !== before.endsAt;
}

async function raiseRevisions({ db }: Transaction, ids: string[]): Promise<void> {
  await db
    .updateTable('events')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', 'in', ids)
    .execute();
}

function attachImage(tx: Transaction, viewer: Viewer, run: RunRow, input: EventInput): Promise<void> {
  const { imageId, imageDescription } = input;
  return setAttachments(tx, {
    holderId: run.id,
    userId: viewer.id,
    kind: 'image',
    uploadIds: imageId ? [imageId] : [],
    descriptions: imageId ? { [imageId]: imageDescription } : {},
    field: 'imageId',
  });
}

/** A run is in the feed while it has a date that is not cancelled. */
async function syncTimelines(tx: Transaction, run: RunRow): Promise<void> {
  const scheduled = tx.db
    .selectFrom('events')
    .select('id')
    .where('runId', '=', run.id)
    .where('cancelledAt', 'is', null);
  await placeInTimelines(tx, run.id, (await scheduled.limit(1).executeTakeFirst()) ? [run.orgId, run.projectId] : []);
}
