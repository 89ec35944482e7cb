import { futureSales, openRefunds } from '@coulisses/contract/orders';
import type { Reading } from '../../platform/db/database.ts';
import { Refusal } from '../../platform/refusal.ts';

/** Why an organisation cannot be deleted yet, if it still owes its buyers a show or money. */
export async function whatIsOwed({ db, now }: Reading, orgId: string): Promise<Refusal | undefined> {
  const orders = db
    .selectFrom('orders')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .innerJoin('runs', 'runs.id', 'events.runId')
    .leftJoin('payments', 'payments.orderId', 'orders.id')
    .select(['title', 'cancelledAt'])
    .where('orgId', '=', orgId)
    .limit(1);
  const booked = await orders
    .where('status', 'in', ['held', 'confirmed'])
    .where((eb) => eb('endsAt', '>', now).or('cancelledAt', 'is not', null))
    .executeTakeFirst();
  if (booked) {
    return new Refusal(booked.cancelledAt === null ? futureSales : openRefunds, { values: { title: booked.title } });
  }
  const unsettled = await orders
    .where((eb) => eb('refund', 'in', ['pending', 'failed']).or('checkoutUrl', 'is not', null))
    .executeTakeFirst();
  return unsettled && new Refusal(openRefunds, { values: { title: unsettled.title } });
}
