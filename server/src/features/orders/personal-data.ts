import { futureSales, openRefunds } from '@coulisses/contract/orders';
import { toInstant } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { Refusal } from '../../platform/refusal.ts';
import { lockEventsOf } from '../events/access.ts';
import { lockOrder } from './access.ts';
import { dropOrders } from './change-event.ts';
import { endOrder } from './checkout.ts';
import { emailOf, shapeOrders } from './queries.ts';
import type { OrderRow } from './tables.ts';

export const ordersData: PersonalData = {
  async erase(tx, userId) {
    const email = await emailOf(tx, userId);
    const orders = tx.db.selectFrom('orders').select(['id', 'eventId']).where('email', '=', email).orderBy('eventId');
    for (const order of await orders.execute()) await disown(tx, order);
    await tx.db.deleteFrom('waitingList').where('email', '=', email).execute();
  },

  async export(read, userId) {
    const email = await emailOf(read, userId);
    const orders = await read.db
      .selectFrom('orders')
      .innerJoin('events', 'events.id', 'orders.eventId')
      .innerJoin('runs', 'runs.id', 'events.runId')
      .selectAll('orders')
      .select(['title', 'startsAt'])
      .where('email', '=', email)
      .where('disowned', '=', 0)
      .orderBy('orders.id')
      .execute();
    const events = new Map(
      orders.map(({ eventId, title, startsAt }) => [eventId, { title, startsAt: toInstant(startsAt) }]),
    );
    return {
      orders: (await shapeOrders(read, orders)).map((order) => ({ ...order, event: events.get(order.eventId) })),
      waitingFor: await read.db.selectFrom('waitingList').select('eventId').where('email', '=', email).execute(),
    };
  },

  async eraseOrganisation(tx, orgId) {
    const { eventIds } = await lockEventsOf(tx, orgId);
    await checkNothingOwed(tx, eventIds);
    await dropOrders(tx, eventIds);
  },
};

/** A paid order stays whole. Any other gives back its places and keeps only its serial numbers. */
async function disown(tx: Transaction, known: Pick<OrderRow, 'id' | 'eventId'>): Promise<void> {
  const { order, event } = await lockOrder(tx, known);
  const paid = await tx.db.selectFrom('payments').select('id').where('orderId', '=', order.id).executeTakeFirst();
  if (order.status === 'held' || (!paid && event.startsAt > tx.now)) await endOrder(tx, order);
  const nameless = paid ? {} : { name: '', email: '', searchKey: '' };
  await tx.db
    .updateTable('orders')
    .set({ ...nameless, disowned: 1 })
    .where('id', '=', order.id)
    .execute();
}

async function checkNothingOwed({ db, now }: Transaction, eventIds: string[]): Promise<void> {
  const orders = db
    .selectFrom('orders')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .innerJoin('runs', 'runs.id', 'events.runId')
    .leftJoin('payments', 'payments.orderId', 'orders.id')
    .select(['title', 'cancelledAt'])
    .where('eventId', 'in', eventIds)
    .limit(1);
  const booked = await orders
    .where('status', 'in', ['held', 'confirmed'])
    .where((eb) => eb('endsAt', '>', now).or('cancelledAt', 'is not', null))
    .executeTakeFirst();
  if (booked)
    throw new Refusal(booked.cancelledAt === null ? futureSales : openRefunds, { values: { title: booked.title } });
  const unsettled = await orders
    .where((eb) => eb('refund', 'in', ['pending', 'failed']).or('checkoutUrl', 'is not', null))
    .executeTakeFirst();
  if (unsettled) throw new Refusal(openRefunds, { values: { title: unsettled.title } });
}
