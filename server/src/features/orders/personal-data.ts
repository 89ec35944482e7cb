import { toInstant } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { inBatches } from '../../platform/db/paging.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { lockEventsOf } from '../events/access.ts';
import { lockOrder } from './access.ts';
import { archiveOrders } from './archive.ts';
import { dropOrders } from './change-event.ts';
import { endOrder } from './checkout.ts';
import { whatIsOwed } from './owed.ts';
import { emailOf, shapeOrders } from './queries.ts';
import type { OrderRow } from './tables.ts';

export const ordersData: PersonalData = {
  async erase(tx, userId) {
    const email = await emailOf(tx, userId);
    const orders = tx.db.selectFrom('orders').select(['id', 'eventId']).where('email', '=', email).orderBy('eventId');
    for (const order of await orders.execute()) await disown(tx, order);
    await tx.db.updateTable('archivedOrders').set({ disowned: 1 }).where('email', '=', email).execute();
    await tx.db.deleteFrom('waitingList').where('email', '=', email).execute();
  },

  async export(read, userId) {
    const email = await emailOf(read, userId);
    const orders = read.db
      .selectFrom('orders')
      .innerJoin('events', 'events.id', 'orders.eventId')
      .innerJoin('runs', 'runs.id', 'events.runId')
      .selectAll('orders')
      .select(['title', 'startsAt'])
      .where('email', '=', email)
      .where('disowned', '=', 0);
    const archived = await read.db
      .selectFrom('archivedOrders')
      .select(['seller', 'title', 'startsAt', 'name', 'lines', 'currency', 'paidByCard', 'refunded'])
      .where('email', '=', email)
      .where('disowned', '=', 0)
      .execute();
    return {
      orders: inBatches(read.db.selectFrom(orders.as('own')).selectAll(), 'id', async (rows) => {
        const events = new Map(
          rows.map(({ eventId, title, startsAt }) => [eventId, { title, startsAt: toInstant(startsAt) }]),
        );
        return (await shapeOrders(read, rows)).map((order) => ({ ...order, event: events.get(order.eventId) }));
      }),
      fromDeletedOrganisations: archived.map((order) => ({
        ...order,
        startsAt: toInstant(order.startsAt),
        lines: fromJson(order.lines),
      })),
      waitingFor: await read.db.selectFrom('waitingList').select('eventId').where('email', '=', email).execute(),
    };
  },

  async eraseOrganisation(tx, orgId) {
    const { eventIds } = await lockEventsOf(tx, orgId);
    const owed = await whatIsOwed(tx, orgId);
    if (owed) throw owed;
    await archiveOrders(tx, orgId);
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
