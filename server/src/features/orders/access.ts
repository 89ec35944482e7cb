import { notFound } from '@coulisses/contract/core/problem';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { Keys } from '../../platform/keys.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { lockBookedEvent } from '../events/access.ts';
import type { EventWithRun } from '../events/tables.ts';
import { isAdmin } from '../organisations/access.ts';
import type { OrderRow } from './tables.ts';

export interface Booking {
  order: OrderRow;
  event: EventWithRun;
}

const selectOrder = prepared((db, { id }: { id: string }) => db.selectFrom('orders').selectAll().where('id', '=', id));

export async function orderById(read: Reading, id: string): Promise<OrderRow | undefined> {
  return (await selectOrder(read, { id }))[0];
}

/** A buyer has no account: knowing this address is the permission. */
export function orderPath(keys: Keys, id: string): string {
  return `/tickets/${id}/${keys.hash('order', id)}`;
}

/** Only the mail holds this one, so following it proves the address. */
export function confirmationPath(keys: Keys, id: string): string {
  return `${orderPath(keys, id)}/confirm/${keys.hash('confirmation', id)}`;
}

/** The parameters of those addresses. */
interface OrderAddress {
  id: string;
  key: string;
  proof?: string;
}

export async function ownOrder(
  read: Reading,
  keys: Keys,
  { id, key, proof }: OrderAddress,
): Promise<OrderRow | undefined> {
  const isRight = keys.matches('order', id, key) && (proof === undefined || keys.matches('confirmation', id, proof));
  return isRight ? orderById(read, id) : undefined;
}

/** An order changes only under the lock of its date. */
export async function lockOrder(tx: Transaction, { id, eventId }: Pick<OrderRow, 'id' | 'eventId'>): Promise<Booking> {
  const event = await lockBookedEvent(tx, eventId);
  return { event, order: found(await orderById(tx, id)) };
}

export async function lockManagedOrder(tx: Transaction, viewer: Viewer, id: string): Promise<Booking> {
  const booking = await lockOrder(tx, found(await orderById(tx, id)));
  if (!(await isAdmin(tx, viewer, booking.event.run.orgId))) throw new Refusal(notFound);
  return booking;
}
