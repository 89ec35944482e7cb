import type { RefundStatus } from '@coulisses/contract/orders';
import { hour } from '../../platform/clock.ts';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';
import { queueMail } from '../../platform/mail/outbox.ts';
import { type Payments, ProviderFailure, type Refund } from '../../platform/payments/payments.ts';
import { found } from '../../platform/refusal.ts';
import { providerOf } from '../events/sellers.ts';
import { type Booking, lockOrder, orderById } from './access.ts';
import { type RefundReason, refundFailure, refundNotice } from './mail/letters.ts';
import { releaseOrder } from './order-status.ts';
import type { PaymentRow } from './tables.ts';

const paymentsOf = ({ db }: Reading, orderId: string): Promise<PaymentRow[]> =>
  db.selectFrom('payments').selectAll().where('orderId', '=', orderId).execute();

/** A retry cancels nothing: the refund that failed may be of a second payment, for tickets that stay valid. */
export async function retryRefundsOrCancel(tx: Transaction, booking: Booking): Promise<void> {
  const unrefunded = (await paymentsOf(tx, booking.order.id)).filter(({ refund }) => refund === 'failed');
  if (unrefunded.length === 0) return cancelOrder(tx, booking, 'orderCancelled');
  for (const { id } of unrefunded) await startRefund(tx, id);
}

/** Cancels a confirmed order, refunds it and tells its buyer. */
export async function cancelOrder(tx: Transaction, booking: Booking, reason: RefundReason): Promise<void> {
  const { order } = booking;
  if (order.status !== 'confirmed') return;
  const payments = await paymentsOf(tx, order.id);
  for (const { id, refund } of payments) if (refund === null || refund === 'failed') await startRefund(tx, id);
  await releaseOrder(tx, order);
  const paid = payments.find(({ boughtPlaces }) => boughtPlaces);
  if (order.email !== '') await queueMail(tx, refundNotice(booking, reason, paid));
}

export async function startRefund(tx: Transaction, paymentId: string): Promise<void> {
  await tx.db.updateTable('payments').set({ refund: 'pending' }).where('id', '=', paymentId).execute();
  await enqueue(tx, followRefund, paymentId);
}

const paymentById = ({ db }: Reading, id: string): Promise<PaymentRow | undefined> =>
  db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst();

interface RefundState {
  refund: RefundStatus | null;
  failedRefunds: number;
}

/** Brings a payment and the provider into agreement: makes the refund that is due, or learns how one went. */
export const followRefund: Job<string> = {
  name: 'follow-refund',
  async run(services, paymentId) {
    const read = services.database.read();
    const payment = await paymentById(read, paymentId);
    if (!payment) return;
    const state = await stateAtProvider(providerOf(services), payment, read.now).catch((error) => {
      if (!(error instanceof ProviderFailure && error.refused)) throw error;
      services.log.warn({ err: error, paymentId }, 'refund refused');
      return failed(payment);
    });
    await services.database.write((tx) => recordState(tx, payment, state));
  },
  async giveUp(tx, paymentId) {
    const payment = await paymentById(tx, paymentId);
    if (payment) await recordState(tx, payment, failed(payment));
  },
};

function failed({ refund, failedRefunds }: PaymentRow): RefundState {
  return { refund: refund === 'pending' ? 'failed' : refund, failedRefunds };
}

async function stateAtProvider(provider: Payments, payment: PaymentRow, now: number): Promise<RefundState> {
  const { accountId, chargeId } = payment;
  const known = stateOf(payment, await provider.refundsOf(accountId, chargeId));
  if (known) return known;
  // A charge cannot be refunded beyond its amount, so a new key each hour is safe, and outlives a replayed 500.
  const key = `refund-${payment.id}-${payment.failedRefunds}-${Math.floor(now / hour)}`;
  let refusal: unknown;
  await provider.refund(key, accountId, chargeId).catch((error) => {
    refusal = error;
  });
  const made = stateOf(payment, await provider.refundsOf(accountId, chargeId));
  if (made) return made;
  throw refusal ?? new ProviderFailure('The refund is not listed yet', false);
}

/** Nothing when a refund is due and has yet to be made. */
function stateOf(payment: PaymentRow, refunds: Refund[]): RefundState | undefined {
  const sum = (status: RefundStatus): number =>
    refunds.reduce((all, refund) => all + (refund.status === status ? refund.amount : 0), 0);
  const failedRefunds = refunds.filter(({ status }) => status === 'failed').length;
  if (sum('done') >= payment.amount) return { refund: 'done', failedRefunds };
  if (sum('done') + sum('pending') >= payment.amount) return { refund: 'pending', failedRefunds };
  // A part refunded from the organiser's own dashboard leaves the tickets valid.
  if (payment.refund === null) return { refund: null, failedRefunds };
  const isDue = payment.refund === 'pending' && failedRefunds === payment.failedRefunds;
  return isDue ? undefined : { refund: 'failed', failedRefunds };
}

async function recordState(tx: Transaction, seen: PaymentRow, state: RefundState): Promise<void> {
  const booking = await lockOrder(tx, found(await orderById(tx, seen.orderId)));
  const payment = found(await paymentById(tx, seen.id));
  if (payment.refund !== seen.refund || payment.failedRefunds !== seen.failedRefunds) {
    // It changed while the provider was being asked, so this answer may be stale.
    return enqueue(tx, followRefund, payment.id);
  }
  await tx.db.updateTable('payments').set(state).where('id', '=', payment.id).execute();
  // In case its webhook is lost.
  if (state.refund === 'pending') await enqueue(tx, followRefund, payment.id, tx.now + 6 * hour);
  if (state.refund === 'failed' && payment.refund !== 'failed') await warnAdmins(tx, booking, payment);
  const fromDashboard = payment.refund === null && state.refund !== null;
  if (fromDashboard && payment.boughtPlaces) await cancelOrder(tx, booking, 'orderCancelled');
}

async function warnAdmins(tx: Transaction, booking: Booking, payment: PaymentRow): Promise<void> {
  const admins = await tx.db
    .selectFrom('memberships')
    .innerJoin('accounts', 'accounts.id', 'memberships.userId')
    .select(['email', 'language'])
    .where('orgId', '=', booking.event.run.orgId)
    .where('role', '=', 'admin')
    .execute();
  for (const admin of admins) await queueMail(tx, refundFailure(booking, payment, admin));
}
