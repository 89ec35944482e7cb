import type { Page, Query } from '@coulisses/contract/core/endpoint';
import type { GuestOrder, listGuests, listMyOrders, MyOrder } from '@coulisses/contract/orders';
import { foldWords } from '@coulisses/contract/rules/fold';
import { sql } from 'kysely';
import { toInstant } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { found } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { byStart } from '../events/by-start.ts';
import { cardsByDate } from '../events/cards.ts';
import { orderById, orderPath } from './access.ts';
import type { OrderRow, PaymentRow } from './tables.ts';

/** Tickets, each with the time that it was used. */
export const ticketsWithAdmission = ({ db }: Reading) =>
  db
    .selectFrom('tickets')
    .leftJoin('admissions', (join) =>
      join.onRef('admissions.ticketId', '=', 'tickets.id').on('admissions.outcome', '=', sql.lit('admitted' as const)),
    );

function leastSettledRefund(payments: Pick<PaymentRow, 'refund'>[]): PaymentRow['refund'] {
  const statuses = payments.map(({ refund }) => refund);
  return (['failed', 'pending', 'done'] as const).find((status) => statuses.includes(status)) ?? null;
}

export async function shapeOrders(read: Reading, orders: OrderRow[]): Promise<GuestOrder[]> {
  const ids = orders.map(({ id }) => id);
  const [tickets, payments] = await Promise.all([
    ticketsWithAdmission(read)
      .selectAll('tickets')
      .select('at')
      .where('orderId', 'in', ids)
      .orderBy('serial')
      .execute(),
    read.db.selectFrom('payments').select(['orderId', 'refund']).where('orderId', 'in', ids).execute(),
  ]);
  const ticketsByOrder = Map.groupBy(tickets, ({ orderId }) => orderId);
  const paymentsByOrder = Map.groupBy(payments, ({ orderId }) => orderId);
  return orders.map(({ id, eventId, status, channel, name, email, places, total, dueAtDoor, currency, createdAt }) => ({
    id,
    eventId,
    status,
    channel,
    name,
    email,
    places,
    total,
    dueAtDoor,
    currency,
    createdAt: toInstant(createdAt),
    refund: leastSettledRefund(paymentsByOrder.get(id) ?? []),
    tickets: (ticketsByOrder.get(id) ?? []).map(({ at, payAtDoor, ...ticket }) => ({
      ...ticket,
      currency,
      payAtDoor: payAtDoor === 1,
      admittedAt: at === null ? null : toInstant(at),
    })),
  }));
}

export async function loadOrder(read: Reading, id: string): Promise<GuestOrder> {
  return found((await shapeOrders(read, [found(await orderById(read, id))]))[0]);
}

/** An order that lapsed is listed only if money came for it, since its refund may need attention. */
export async function guestOrders(
  read: Reading,
  eventId: string,
  { q, cursor }: Query<typeof listGuests>,
): Promise<Page<GuestOrder>> {
  const words = foldWords(q);
  if (words.length === 0 && q.trim() !== '') return { items: [], nextCursor: null };
  const orders = read.db
    .selectFrom('orders')
    .selectAll()
    .where('eventId', '=', eventId)
    .where((eb) =>
      eb.or([
        eb('status', 'in', ['confirmed', 'cancelled']),
        eb.exists(eb.selectFrom('payments').select('payments.id').whereRef('orderId', '=', 'orders.id')),
      ]),
    )
    // A folded word holds no wildcard.
    .where((eb) => eb.and(words.slice(0, 8).map((word) => eb('searchKey', 'like', `%${word}%`))));
  return mapPage(await newestFirst(orders, 'id', cursor), (rows) => shapeOrders(read, rows));
}

export async function emailOf({ db }: Reading, userId: string): Promise<string> {
  return found(await db.selectFrom('accounts').select('email').where('id', '=', userId).executeTakeFirst()).email;
}

export async function myOrders(
  read: Reading,
  { config, keys }: Services,
  userId: string,
  { when, cursor }: Query<typeof listMyOrders>,
): Promise<Page<MyOrder>> {
  const own = read.db
    .selectFrom('orders')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .selectAll('orders')
    .where('email', '=', await emailOf(read, userId))
    .where('disowned', '=', 0)
    .where('status', 'in', ['confirmed', 'cancelled'])
    .where('endsAt', when === 'past' ? '<=' : '>', read.now);
  const page = await byStart(own, { id: 'orders.id', direction: when === 'past' ? 'desc' : 'asc', cursor });
  return mapPage(page, async (rows) => {
    const eventIds = rows.map(({ eventId }) => eventId);
    const [orders, cards] = await Promise.all([shapeOrders(read, rows), cardsByDate(read, config.publicUrl, eventIds)]);
    return orders.map((order) => ({
      ...order,
      event: found(cards.get(order.eventId)),
      url: config.publicUrl + orderPath(keys, order.id),
    }));
  });
}
