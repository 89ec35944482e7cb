import { randomBytes } from 'node:crypto';
import {
  holdMinutes,
  type OrderChannel,
  placesGone,
  type TicketChoice,
  unknownTicketType,
} from '@coulisses/contract/orders';
import { fold } from '@coulisses/contract/rules/fold';
import { minute } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { addToCounts, addToHeld, hasRoomFor, placesRemaining } from '../events/places.ts';
import type { EventWithRun, RunRow } from '../events/tables.ts';
import { mailTickets } from './mail/ticket-mail.ts';
import type { OrderLine, OrderRow } from './tables.ts';

// Only these steps change an order's status, and with it the counts of its date. The caller has locked that date.

export function holdEndsAt({ createdAt }: Pick<OrderRow, 'createdAt'>): number {
  return createdAt + holdMinutes * minute;
}

export function isOnHold(order: OrderRow, now: number): boolean {
  return order.status === 'held' && now < holdEndsAt(order);
}

export function chosenLines(run: RunRow, choice: TicketChoice): OrderLine[] {
  const types = fromJson(run.ticketTypes);
  return choice
    .filter(({ quantity }) => quantity > 0)
    .map(({ typeId, quantity }) => {
      const type = types.find(({ id }) => id === typeId);
      if (!type) throw new Refusal(unknownTicketType, { field: 'tickets' });
      return { category: type.name, price: type.price, payAtDoor: type.payAtDoor, quantity };
    });
}

export function searchKeyOf({ name, email }: Pick<OrderRow, 'name' | 'email'>): string {
  return fold(`${name} ${email}`);
}

interface NewOrder {
  channel: OrderChannel;
  name: string;
  email: string;
  lines: OrderLine[];
  network?: string;
}

const insertOrder = prepared((db, order: OrderRow) => db.insertInto('orders').values(order));

/** Every order starts as a hold. This is the one place where places are taken from those left. */
export async function openOrder(
  tx: Transaction,
  event: EventWithRun,
  { channel, name, email, lines, network }: NewOrder,
): Promise<OrderRow> {
  const sum = (of: (line: OrderLine) => number): number =>
    lines.reduce((all, line) => all + of(line) * line.quantity, 0);
  const places = sum(() => 1);
  if (!hasRoomFor(event, places)) {
    throw new Refusal(placesGone, { field: 'tickets', values: { left: placesRemaining(event) ?? 0 } });
  }
  const order: OrderRow = {
    id: newId(tx.now),
    eventId: event.id,
    channel,
    name,
    email,
    status: 'held',
    searchKey: searchKeyOf({ name, email }),
    language: tx.language,
    lines: toJson(lines),
    places,
    total: sum(({ price, payAtDoor }) => (payAtDoor ? 0 : price)),
    dueAtDoor: sum(({ price, payAtDoor }) => (payAtDoor ? price : 0)),
    currency: fromJson(event.run.ticketTypes)[0]?.currency ?? 'EUR',
    network: network ?? null,
    releaseAt: holdEndsAt({ createdAt: tx.now }),
    accountId: null,
    checkoutId: null,
    checkoutUrl: null,
    disowned: 0,
    createdAt: tx.now,
  };
  await insertOrder(tx, order);
  await addToHeld(tx, event.id, places);
  return order;
}

/** For an order that is held, or that has lapsed and for which there is room again. */
export async function confirmOrder(tx: Transaction, order: OrderRow): Promise<void> {
  const { id: orderId, eventId, places, email } = order;
  const held = order.status === 'held' ? -places : 0;
  const { lastSerial } = await addToCounts(tx, eventId, { sold: places, held, lastSerial: places });
  await setStatus(tx, order, 'confirmed');
  const tickets = fromJson(order.lines)
    .flatMap((line) => Array.from({ length: line.quantity }, () => line))
    .map(({ category, price, payAtDoor }, at) => ({
      id: newId(tx.now),
      orderId,
      eventId,
      category,
      price,
      payAtDoor: payAtDoor ? (1 as const) : (0 as const),
      serial: lastSerial - places + 1 + at,
      code: randomBytes(10).toString('hex').toUpperCase(),
    }));
  await tx.db.insertInto('tickets').values(tickets).execute();
  if (email === '') return;
  await tx.db.deleteFrom('waitingList').where('email', '=', email).where('eventId', '=', eventId).execute();
  await mailTickets(tx, orderId, 'booked');
}

/** Gives back the places of a held or confirmed order. A cancelled order keeps its tickets, which no longer admit. */
export async function releaseOrder(tx: Transaction, order: OrderRow): Promise<void> {
  if (order.status !== 'held' && order.status !== 'confirmed') return;
  const wasHeld = order.status === 'held';
  await addToCounts(tx, order.eventId, wasHeld ? { held: -order.places } : { sold: -order.places });
  await setStatus(tx, order, wasHeld ? 'lapsed' : 'cancelled');
}

async function setStatus({ db }: Transaction, { id }: OrderRow, status: OrderRow['status']): Promise<void> {
  await db.updateTable('orders').set({ status, network: null, releaseAt: null }).where('id', '=', id).execute();
}
