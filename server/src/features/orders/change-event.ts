import { type EventInput, eventHasOrders, eventOver, salesUnderWay } from '@coulisses/contract/events';
import { isPaidOnline } from '@coulisses/contract/rules/ticket-price';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { checkNotRemoved, type LockedRun, lockBookedEvent } from '../events/access.ts';
import { statusOf } from '../events/places.ts';
import { cancelDate, removeDate, rewriteRun } from '../events/save-run.ts';
import { checkCanCharge } from '../events/sellers.ts';
import { endOrder } from './checkout.ts';
import { mailTickets } from './mail/ticket-mail.ts';
import { cancelOrder } from './refunds.ts';

const batchSize = 50;

/** Whether any order of these dates has places, had them, or may involve money. */
async function areBooked({ db }: Transaction, dates: { id: string }[]): Promise<boolean> {
  const ids = dates.map(({ id }) => id);
  const order = await db
    .selectFrom('orders')
    .leftJoin('payments', 'payments.orderId', 'orders.id')
    .select('orders.id')
    .where('eventId', 'in', ids)
    .where((eb) =>
      eb.or([eb('status', '!=', 'lapsed'), eb('checkoutUrl', 'is not', null), eb('payments.id', 'is not', null)]),
    )
    .limit(1)
    .executeTakeFirst();
  return order !== undefined;
}

export async function reviseEvent(
  tx: Transaction,
  services: Services,
  viewer: Viewer,
  locked: LockedRun,
  input: EventInput,
): Promise<void> {
  await checkNotRemoved(tx, locked.event);
  const types = fromJson(locked.run.ticketTypes);
  const sellsAsBefore = input.ticketed && input.ticketTypes[0]?.currency === types[0]?.currency;
  if (!sellsAsBefore && (await areBooked(tx, locked.dates))) throw new Refusal(salesUnderWay, { field: 'ticketTypes' });
  if (!types.some(isPaidOnline)) await checkCanCharge(tx, services, locked.run.orgId, input);
  for (const eventId of await rewriteRun(tx, viewer, locked, input)) {
    await enqueue(tx, announceMove, { eventId, after: '' });
  }
}

/** A batch a run, each queuing the next. */
export const announceMove: Job<{ eventId: string; after: string }> = {
  name: 'announce-move',
  run: ({ database }, { eventId, after }) =>
    database.write(async (tx) => {
      const orders = await tx.db
        .selectFrom('orders')
        .innerJoin('events', 'events.id', 'orders.eventId')
        .select('orders.id')
        .where('eventId', '=', eventId)
        .where('orders.id', '>', after)
        .where('status', '=', 'confirmed')
        .where('endsAt', '>', tx.now)
        .orderBy('orders.id')
        .limit(batchSize)
        .execute();
      for (const { id } of orders) await mailTickets(tx, id, 'moved');
      const last = orders[batchSize - 1];
      if (last) await enqueue(tx, announceMove, { eventId, after: last.id });
    }),
};

export async function callOff(tx: Transaction, locked: LockedRun): Promise<void> {
  const status = statusOf(locked.event, tx.now);
  if (status === 'cancelled') return;
  if (status === 'over') throw new Refusal(eventOver);
  await cancelDate(tx, locked);
  await enqueue(tx, cancelOrders, locked.event.id);
}

export const cancelOrders: Job<string> = {
  name: 'cancel-orders',
  run: ({ database }, eventId) =>
    database.write(async (tx) => {
      const withPlaces = tx.db
        .selectFrom('orders')
        .where('eventId', '=', eventId)
        .where('status', 'in', ['held', 'confirmed']);
      if (!(await withPlaces.select('id').limit(1).executeTakeFirst())) return;
      const event = await lockBookedEvent(tx, eventId);
      for (const order of await withPlaces.selectAll().limit(batchSize).execute()) {
        if (order.status === 'held') await endOrder(tx, order);
        else await cancelOrder(tx, { order, event }, 'dateCancelled');
      }
      await enqueue(tx, cancelOrders, eventId);
    }),
};

export async function dropEvent(tx: Transaction, locked: LockedRun): Promise<void> {
  if (await areBooked(tx, [locked.event])) throw new Refusal(eventHasOrders);
  await dropOrders(tx, [locked.event.id]);
  await removeDate(tx, locked);
}

export async function dropOrders({ db }: Transaction, eventIds: string[]): Promise<void> {
  await db.deleteFrom('orders').where('eventId', 'in', eventIds).execute();
  await db.deleteFrom('waitingList').where('eventId', 'in', eventIds).execute();
}
