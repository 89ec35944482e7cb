import { minute } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { newId } from '../../platform/ids.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';
import { ProviderFailure } from '../../platform/payments/payments.ts';
import type { Services } from '../../platform/services.ts';
import { bookedEvent, isRemoved } from '../events/access.ts';
import { ensureSeller, providerOf } from '../events/sellers.ts';
import { wordEvent } from '../events/wording.ts';
import { lockOrder, orderById, orderPath } from './access.ts';
import { holdEndsAt, isOnHold, releaseOrder } from './order-status.ts';
import { settleCheckout } from './settle-checkout.ts';
import type { OrderRow } from './tables.ts';

// The provider is never called under a lock, so what calls it opens its own transaction afterwards.

/** Stripe's shortest session, and a margin for clocks that disagree. */
const sessionMs = 32 * minute;
const graceMs = 10 * minute;

/** The provider's page on which a held order is paid, or nothing if it can no longer be. */
export async function paymentPage(services: Services, order: OrderRow): Promise<string | null> {
  const { database, config, keys } = services;
  const read = database.read();
  if (!isOnHold(order, read.now) || order.total === 0) return null;
  const event = await bookedEvent(read, order.eventId);
  if (await isRemoved(read, event)) return null;
  if (order.checkoutId) return order.checkoutUrl;
  if (!services.payments) throw new ProviderFailure('STRIPE_SECRET_KEY is not set', true);

  const { title, shortDay } = wordEvent(event, order.language);
  const { accountId } = await ensureSeller(services, event.run.orgId);
  const expiresAt = read.now + sessionMs;
  const url = config.publicUrl + orderPath(keys, order.id);
  // A new key for each try: a session whose address never reached us cannot be paid, and an old key would replay a 500.
  const checkout = await services.payments.openCheckout(newId(read.now), accountId, {
    orderId: order.id,
    email: order.email,
    language: order.language,
    currency: order.currency,
    lines: fromJson(order.lines)
      .filter(({ payAtDoor }) => !payAtDoor)
      .map((line) => ({ ...line, name: `${title}, ${shortDay} · ${line.category}` })),
    expiresAt,
    paidUrl: `${url}?paid`,
    backUrl: url,
  });

  return database.write(async (tx) => {
    const { order: current } = await lockOrder(tx, order);
    if (current.status !== 'held') return null;
    if (current.checkoutId) return current.checkoutUrl;
    await tx.db
      .updateTable('orders')
      .set({ accountId, checkoutId: checkout.id, checkoutUrl: checkout.url, releaseAt: expiresAt + graceMs })
      .where('id', '=', order.id)
      .execute();
    await enqueue(tx, closeCheckout, order.id, holdEndsAt(order));
    return checkout.url;
  });
}

async function askProvider(
  services: Services,
  { accountId, checkoutId, checkoutUrl }: OrderRow,
  question: 'readCheckout' | 'closeCheckout',
): Promise<void> {
  if (!accountId || !checkoutId || !checkoutUrl) return;
  const checkout = await providerOf(services)[question](accountId, checkoutId);
  if (checkout.status !== 'open') await services.database.write((tx) => settleCheckout(tx, checkout));
  else if (question === 'closeCheckout') throw new ProviderFailure('The session is still open', false);
}

/** For the return page, which may be ahead of the webhook. */
export function lookForPayment(services: Services, order: OrderRow): Promise<void> {
  return askProvider(services, order, 'readCheckout');
}

/** The buyer gives up their hold. If they turn out to have paid, they get their tickets instead. */
export async function abandonHold(services: Services, order: OrderRow): Promise<void> {
  await askProvider(services, order, 'closeCheckout');
  await services.database.write(async (tx) => {
    const { order: current } = await lockOrder(tx, order);
    if (current.status === 'held') await endOrder(tx, current);
  });
}

/** Releases an order without waiting for the provider, and has its payment page closed. */
export async function endOrder(tx: Transaction, order: OrderRow): Promise<void> {
  await releaseOrder(tx, order);
  if (order.checkoutUrl) await enqueue(tx, closeCheckout, order.id);
}

/** Due at the end of a hold. It goes on asking after the places are released, in case a payment was missed. */
export const closeCheckout: Job<string> = {
  name: 'close-checkout',
  async run(services, orderId) {
    const order = await orderById(services.database.read(), orderId);
    if (order) await askProvider(services, order, 'closeCheckout');
  },
  async giveUp({ db }, orderId) {
    await db.updateTable('orders').set({ checkoutUrl: null }).where('id', '=', orderId).execute();
  },
};
