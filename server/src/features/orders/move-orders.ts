import type { Transaction } from '../../platform/db/database.ts';
import { lockOrder } from './access.ts';
import { searchKeyOf } from './order-status.ts';

/** Orders belong to an account by their address, so they follow it. Those of an earlier account there stay behind. */
export async function moveOrders(tx: Transaction, from: string, to: string): Promise<void> {
  const { db } = tx;
  const orders = db.selectFrom('orders').select(['id', 'eventId']).where('email', '=', from).where('disowned', '=', 0);
  for (const known of await orders.orderBy('eventId').execute()) {
    const { id, name } = (await lockOrder(tx, known)).order;
    await db
      .updateTable('orders')
      .set({ email: to, searchKey: searchKeyOf({ name, email: to }) })
      .where('id', '=', id)
      .execute();
  }
  await db
    .updateTable('archivedOrders')
    .set({ email: to })
    .where('email', '=', from)
    .where('disowned', '=', 0)
    .execute();

  const joined = db.selectFrom('waitingList').select('eventId').where('email', '=', from);
  await db.deleteFrom('waitingList').where('email', '=', to).where('eventId', 'in', joined).execute();
  await db.updateTable('waitingList').set({ email: to }).where('email', '=', from).execute();
}
