import type { Sales } from '@coulisses/contract/orders';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { placesRemaining } from '../events/places.ts';
import type { EventWithRun } from '../events/tables.ts';
import { ticketsWithAdmission } from './queries.ts';

function sum<Row>(rows: Row[], of: (row: Row) => number): number {
  return rows.reduce((all, row) => all + of(row), 0);
}

export async function salesOf(read: Reading, event: EventWithRun): Promise<Sales> {
  const { db } = read;
  const [groups, refunds, { waiting }] = await Promise.all([
    ticketsWithAdmission(read)
      .innerJoin('orders', 'orders.id', 'tickets.orderId')
      .select(['category', 'price', 'payAtDoor'])
      .select(({ fn }) => [fn.countAll<number>().as('sold'), fn.count<number>('at').as('admitted')])
      .where('tickets.eventId', '=', event.id)
      .where('status', '=', 'confirmed')
      .groupBy(['category', 'price', 'payAtDoor'])
      .orderBy('price', 'desc')
      .orderBy('category')
      .execute(),
    db
      .selectFrom('orders')
      .innerJoin('payments', 'payments.orderId', 'orders.id')
      .select(({ fn }) => ['refund', fn.countAll<number>().as('count'), fn.sum<number>('amount').as('amount')])
      .where('eventId', '=', event.id)
      .where('refund', 'is not', null)
      .groupBy('refund')
      .execute(),
    db
      .selectFrom('waitingList')
      .select(({ fn }) => fn.countAll<number>().as('waiting'))
      .where('eventId', '=', event.id)
      .where('calledAt', 'is', null)
      .executeTakeFirstOrThrow(),
  ]);
  const atDoor = groups.filter(({ payAtDoor }) => payAtDoor);
  const categories = Map.groupBy(groups, ({ category, price }) => `${price} ${category}`);
  return {
    capacity: event.capacity,
    placesRemaining: placesRemaining(event),
    sold: event.sold,
    held: event.held,
    admitted: sum(groups, ({ admitted }) => admitted),
    waiting,
    currency: fromJson(event.run.ticketTypes)[0]?.currency ?? 'EUR',
    paidOnline: sum(groups, ({ payAtDoor, price, sold }) => (payAtDoor ? 0 : price * sold)),
    takenAtDoor: sum(atDoor, ({ price, admitted }) => price * admitted),
    dueAtDoor: sum(atDoor, ({ price, sold, admitted }) => price * (sold - admitted)),
    refunded: sum(refunds, ({ refund, amount }) => (refund === 'done' ? amount : 0)),
    openRefunds: sum(refunds, ({ refund, count }) => (refund === 'done' ? 0 : count)),
    byCategory: [...categories.values()].flatMap((same) =>
      same[0] ? { ...same[0], sold: sum(same, ({ sold }) => sold) } : [],
    ),
  };
}
