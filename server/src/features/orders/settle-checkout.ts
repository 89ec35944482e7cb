import { id } from '@coulisses/contract/core/values';
import type { Currency } from '@coulisses/contract/rules/money';
import type { Transaction } from '../../platform/db/database.ts';
import { queueMail } from '../../platform/mail/outbox.ts';
import type { Checkout } from '../../platform/payments/payments.ts';
import { hasRoomFor, statusOf } from '../events/places.ts';
import { type Booking, lockOrder, orderById } from './access.ts';
import { type RefundReason, refundNotice } from './mail/letters.ts';
import { confirmOrder, releaseOrder } from './order-status.ts';
import { startRefund } from './refunds.ts';
import type { PaymentRow } from './tables.ts';

/** The one action that takes in how a checkout ended, for the webhook, the return page and the sweeper alike. */
export async function settleCheckout(tx: Transaction, checkout: Checkout): Promise<void> {
  const orderId = id.safeParse(checkout.orderId).data;
  const known = orderId && checkout.status !== 'open' && (await orderById(tx, orderId));
  if (!known) return;
  const booking = await lockOrder(tx, known);
  const { order } = booking;
  // Any organiser can make a checkout on their own account that names someone else's order.
  if (checkout.accountId !== order.accountId) return;

  const boughtPlaces = checkout.status === 'paid' && (await takePayment(tx, booking, checkout));
  if (checkout.id !== order.checkoutId) return;
  await tx.db.updateTable('orders').set({ checkoutUrl: null }).where('id', '=', order.id).execute();
  if (order.status === 'held' && !boughtPlaces) await releaseOrder(tx, order);
}

/** Says whether this call confirmed the order. */
async function takePayment(tx: Transaction, booking: Booking, checkout: Checkout): Promise<boolean> {
  const reason = reasonToRefund(booking, checkout, tx.now);
  const payment: PaymentRow = {
    id: checkout.id,
    orderId: booking.order.id,
    accountId: checkout.accountId,
    chargeId: checkout.chargeId ?? checkout.id,
    amount: checkout.amount,
    currency: checkout.currency as Currency,
    boughtPlaces: reason ? 0 : 1,
    refund: null,
    failedRefunds: 0,
    createdAt: tx.now,
  };
  const isNew = await tx.db
    .insertInto('payments')
    .values(payment)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return false;
  if (!reason) {
    await confirmOrder(tx, booking.order);
    return true;
  }
  await startRefund(tx, payment.id);
  if (booking.order.email !== '') await queueMail(tx, refundNotice(booking, reason, payment));
  return false;
}

function reasonToRefund({ order, event }: Booking, checkout: Checkout, now: number): RefundReason | undefined {
  if (checkout.amount !== order.total || checkout.currency !== order.currency) return 'wrongAmount';
  if (event.cancelledAt !== null) return 'dateCancelled';
  if (order.status === 'held') return undefined;
  if (order.status !== 'lapsed') return 'paidTwice';
  const stillOnSale = event.run.boxOffice === 'website' && statusOf(event, now) === 'upcoming';
  return stillOnSale && hasRoomFor(event, order.places) && order.email !== '' ? undefined : 'tooLate';
}
