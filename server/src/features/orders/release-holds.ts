import { sql } from 'kysely';
import { day, hour, second } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Job } from '../../platform/jobs/job.ts';
import { lockBookedEvent } from '../events/access.ts';
import { releaseOrder } from './order-status.ts';

const batchSize = 100;
const lapsedKeptMs = 7 * day;

export const releaseHolds: Job<null> = {
  name: 'release-holds',
  everyMs: 30 * second,
  async run({ database }) {
    const { db, now } = database.read();
    // Not `distinct`, for which SQLite would read every order by its event.
    const overdue = await db.selectFrom('orders').select('eventId').where('releaseAt', '<=', now).execute();
    for (const eventId of new Set(overdue.map((order) => order.eventId))) {
      while ((await database.write((tx) => releaseBatch(tx, eventId))) === batchSize);
    }
  },
};

async function releaseBatch(tx: Transaction, eventId: string): Promise<number> {
  await lockBookedEvent(tx, eventId);
  const overdue = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where('releaseAt', '<=', tx.now)
    .where('eventId', '=', eventId)
    .limit(batchSize)
    .execute();
  for (const order of overdue) await releaseOrder(tx, order);
  return overdue.length;
}

/** Someone who booked nothing leaves no name behind, once no late payment can come. */
export const forgetLapsedOrders: Job<null> = {
  name: 'forget-lapsed-orders',
  everyMs: hour,
  async run({ database }) {
    async function forgetBatch({ db, now }: Transaction): Promise<number> {
      const batch = db
        .selectFrom('orders')
        .select('id')
        // A literal, since the index on lapsed orders cannot serve a parameter.
        .where('status', '=', sql.lit('lapsed' as const))
        .where('createdAt', '<', now - lapsedKeptMs)
        .where('checkoutUrl', 'is', null)
        .where(({ not, exists }) =>
          not(exists(db.selectFrom('payments').select('id').where('orderId', '=', sql.ref<string>('orders.id')))),
        )
        .limit(batchSize);
      return Number((await db.deleteFrom('orders').where('id', 'in', batch).executeTakeFirst()).numDeletedRows);
    }
    while ((await database.write(forgetBatch)) === batchSize);
  },
};
