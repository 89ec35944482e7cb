import type { DoorList, DoorTicket } from '@coulisses/contract/door';
import type { EventCard } from '@coulisses/contract/events';
import { findByName } from '@coulisses/contract/rules/door';
import { toInstant } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { doorStaysOpenMs } from '../events/access.ts';
import { cardsByDate } from '../events/cards.ts';
import { loadCard } from '../events/queries.ts';
import type { EventWithRun } from '../events/tables.ts';
import { inOrder } from '../summaries/queries.ts';

const maxDoorsListed = 100;

/** The tickets of a date, or those among them with this code or of this order. */
export async function doorTickets(
  { db }: Reading,
  event: EventWithRun,
  only: { code?: string; orderId?: string } = {},
): Promise<DoorTicket[]> {
  const tickets = db
    .selectFrom('tickets')
    .where('tickets.eventId', '=', event.id)
    .where((eb) => eb.and(only));
  const [rows, admissions] = await Promise.all([
    tickets
      .innerJoin('orders', 'orders.id', 'tickets.orderId')
      .selectAll('tickets')
      .select(['name', 'currency', 'status'])
      .orderBy('searchKey')
      .orderBy('serial')
      .execute(),
    tickets
      .innerJoin('admissions', 'admissions.ticketId', 'tickets.id')
      .selectAll('admissions')
      .orderBy('at')
      .execute(),
  ]);
  const entriesByTicket = Map.groupBy(admissions, ({ ticketId }) => ticketId);
  return rows.map(({ status, payAtDoor, ...ticket }) => {
    const entries = entriesByTicket.get(ticket.id) ?? [];
    const admission = entries.find(({ outcome }) => outcome === 'admitted');
    return {
      ...ticket,
      payAtDoor: payAtDoor === 1,
      cancelled: status !== 'confirmed' || event.cancelledAt !== null,
      admittedAt: admission ? toInstant(admission.at) : null,
      extraEntries: entries.filter((entry) => entry !== admission).map(({ at }) => toInstant(at)),
    };
  });
}

export async function doorList(read: Reading, origin: string, event: EventWithRun, q: string): Promise<DoorList> {
  return {
    event: await loadCard(read, origin, event.id),
    ticketTypes: fromJson(event.run.ticketTypes),
    tickets: findByName(await doorTickets(read, event), q),
    savedAt: toInstant(read.now),
  };
}

export async function doorsOf(read: Reading, origin: string, userId: string): Promise<EventCard[]> {
  const dates = await read.db
    .selectFrom('doorKeepers')
    .innerJoin('events', 'events.id', 'doorKeepers.eventId')
    .select('events.id')
    .where('userId', '=', userId)
    .where('endsAt', '>', read.now - doorStaysOpenMs)
    .orderBy('startsAt')
    .limit(maxDoorsListed)
    .execute();
  const ids = dates.map(({ id }) => id);
  return inOrder(ids, await cardsByDate(read, origin, ids));
}
