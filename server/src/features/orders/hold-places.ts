import { eventCancelled } from '@coulisses/contract/events';
import {
  cardsPaused,
  maxPlacesPerOrder,
  notSoldHere,
  type OrderInput,
  salesEnded,
  salesPaused,
  tooManyHolds,
} from '@coulisses/contract/orders';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { queueMail } from '../../platform/mail/outbox.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { lockVisibleEvent } from '../events/access.ts';
import { statusOf } from '../events/places.ts';
import { sellerStatus, takesCards } from '../events/sellers.ts';
import type { EventWithRun } from '../events/tables.ts';
import { isReachable } from '../organisations/queries.ts';
import { confirmationPath, lockOrder } from './access.ts';
import { confirmationRequest } from './mail/letters.ts';
import { spendMail } from './mail/spend-mail.ts';
import { chosenLines, confirmOrder, isOnHold, openOrder } from './order-status.ts';
import type { OrderRow } from './tables.ts';

const heldPerAddress = 2 * maxPlacesPerOrder;

/** Half of what is not sold, so that the other half stays open to everyone else. */
const fairShare = ({ capacity, sold }: EventWithRun): number => (capacity === null ? 400 : (capacity - sold) / 2);

export function checkOnSale(event: EventWithRun, now: number): void {
  if (event.run.boxOffice !== 'website') throw new Refusal(notSoldHere);
  const status = statusOf(event, now);
  if (status !== 'upcoming') throw new Refusal(status === 'cancelled' ? eventCancelled : salesEnded);
}

interface Holding extends OrderInput {
  eventId: string;
  network: string;
}

/** Lock, count, write. The provider is first called later, when the buyer goes to pay. */
export async function holdPlaces(tx: Transaction, services: Services, holding: Holding): Promise<OrderRow> {
  const { keys, config } = services;
  const { name, email } = holding;
  const event = await lockVisibleEvent(tx, holding.eventId);
  checkOnSale(event, tx.now);
  const lines = chosenLines(event.run, holding.tickets);
  const network = keys.hash('network', holding.network);
  const order = await openOrder(tx, event, { channel: 'website', name, email, lines, network });
  // With every admin suspended, nobody could refund this order or keep its door.
  if (!(await isReachable(tx, undefined, event.run.orgId))) throw new Refusal(salesPaused);
  // A local server's trial payments all come from one machine, and take no place from anyone.
  await checkHoldCaps(
    tx,
    order,
    config.mode === 'local' && order.total > 0 ? Number.POSITIVE_INFINITY : fairShare(event),
  );
  if (order.total === 0) {
    await spendMail(tx, email, holding.network);
    await queueMail(tx, confirmationRequest({ order, event }, config.publicUrl + confirmationPath(keys, order.id)));
  } else if (!takesCards(await sellerStatus(tx, services, event.run.orgId))) {
    throw new Refusal(cardsPaused, { field: 'tickets' });
  }
  return order;
}

const heldAlongside = prepared((db, { eventId, email, network }: OrderRow) => {
  const places = db.selectFrom('orders').select(sql<number>`sum(places)`.as('sum')).where('eventId', '=', eventId);
  return db.selectNoFrom([
    places.where('email', '=', email).where('status', '=', 'held').as('byAddress'),
    places.where('network', '=', network).as('byNetwork'),
  ]);
});

/** One order is always allowed, or the last places could never be sold together. */
async function checkHoldCaps(tx: Transaction, order: OrderRow, share: number): Promise<void> {
  const [held] = await heldAlongside(tx, order);
  const most = Math.max(share, order.places);
  if (Number(held?.byAddress) > Math.min(most, heldPerAddress) || Number(held?.byNetwork) > most) {
    throw new Refusal(tooManyHolds);
  }
}

/** For a reservation with nothing to pay online. It does nothing once the hold has run out. */
export async function confirmReservation(tx: Transaction, reservation: OrderRow): Promise<void> {
  const { order, event } = await lockOrder(tx, reservation);
  if (order.total === 0 && isOnHold(order, tx.now) && event.cancelledAt === null) await confirmOrder(tx, order);
}
