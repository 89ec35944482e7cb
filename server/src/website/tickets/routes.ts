import type { Phrase } from '@coulisses/contract/core/language';
import { email } from '@coulisses/contract/core/values';
import { cardsPaused, providerDown } from '@coulisses/contract/orders';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { bookedEvent } from '../../features/events/access.ts';
import { bookingPath } from '../../features/events/paths.ts';
import { loadCard } from '../../features/events/queries.ts';
import { orderPath, ownOrder } from '../../features/orders/access.ts';
import { abandonHold, lookForPayment, paymentPage } from '../../features/orders/checkout.ts';
import { mailOrderLinks } from '../../features/orders/find-tickets.ts';
import { confirmReservation } from '../../features/orders/hold-places.ts';
import { ticketFaces } from '../../features/orders/mail/ticket-face.ts';
import { isOnHold } from '../../features/orders/order-status.ts';
import { loadOrder } from '../../features/orders/queries.ts';
import type { OrderRow } from '../../features/orders/tables.ts';
import { parse } from '../../platform/http/mount.ts';
import { networkOf } from '../../platform/http/network.ts';
import { ProviderFailure } from '../../platform/payments/payments.ts';
import { found } from '../../platform/refusal.ts';
import { rememberOrder } from '../booking/last-order.ts';
import { problemOf } from '../parts/form.tsx';
import { get, type Page, post, type Visit } from '../visit.ts';
import { showFindTickets, showLinksSent } from './find-page.tsx';
import { showHold } from './hold-page.tsx';
import { showChecking, showEnded, showTickets } from './outcome-pages.tsx';
import { sellerPages } from './seller-pages.ts';

async function orderOf({ read, services, params }: Visit): Promise<OrderRow> {
  return found(await ownOrder(read, services.keys, params));
}

export function toOrderPage({ reply, services }: Visit, order: OrderRow): FastifyReply {
  return reply.redirect(orderPath(services.keys, order.id), 303);
}

async function showOrder(visit: Visit, order: OrderRow, trouble?: Phrase): Promise<FastifyReply> {
  const { read, origin, language, query, services } = visit;
  const view = { order, event: await loadCard(read, origin, order.eventId) };
  const dateStands = view.event.status !== 'cancelled';
  const onHold = isOnHold(order, read.now);
  const mayBePaid = order.checkoutUrl !== null && (order.status === 'held' || order.status === 'lapsed');
  const isBackFromPaying = 'paid' in query;
  const awaitsRelease = order.status === 'held' && !onHold;
  if (dateStands && mayBePaid && (isBackFromPaying || awaitsRelease)) return showChecking(visit, view);
  if (dateStands && onHold && !view.event.removed) return showHold(visit, view, trouble);
  const details = await loadOrder(read, order.id);
  if (!dateStands || order.status !== 'confirmed') return showEnded(visit, view, details);
  const options = { language, isTest: services.config.mode === 'local' };
  return showTickets(
    visit,
    view,
    details,
    await ticketFaces(read, await bookedEvent(read, order.eventId), details, options),
  );
}

function providerFailureIn({ request }: Visit, error: unknown): ProviderFailure {
  if (!(error instanceof ProviderFailure)) throw error;
  request.log.warn({ err: error }, 'the payment provider failed');
  return error;
}

/** The order's own page, saying what went wrong. The hold stands, with all that was typed. */
function showTrouble(visit: Visit, order: OrderRow, error: unknown): Promise<FastifyReply> {
  const { status, message } = providerFailureIn(visit, error).refused ? cardsPaused : providerDown;
  visit.reply.code(status);
  return showOrder(visit, order, message);
}

export async function goToPayment(visit: Visit, order: OrderRow): Promise<FastifyReply> {
  try {
    const url = await paymentPage(visit.services, order);
    return url ? visit.reply.redirect(url, 303) : toOrderPage(visit, order);
  } catch (error) {
    return showTrouble(visit, order, error);
  }
}

export const ticketPages: Page[] = [
  ...sellerPages,

  get('/tickets', async (visit) => showFindTickets(visit)),

  post('/tickets', async (visit) => {
    const { form, language, services, request, write } = visit;
    try {
      const asker = parse(z.object({ email }), form, language);
      await write((tx) => mailOrderLinks(tx, services, asker.email, networkOf(request)));
      return showLinksSent(visit, asker.email);
    } catch (error) {
      return showFindTickets(visit, problemOf(visit, error));
    }
  }),

  // Also the return page. All that opening it can do is take in what the provider already knows.
  get('/tickets/:id/:key', async (visit) => {
    await lookForPayment(visit.services, await orderOf(visit)).catch((error) => providerFailureIn(visit, error));
    return showOrder(visit, await orderOf(visit));
  }),

  post('/tickets/:id/:key/pay', async (visit) => goToPayment(visit, await orderOf(visit))),

  post('/tickets/:id/:key/release', async (visit) => {
    const order = await orderOf(visit);
    try {
      await abandonHold(visit.services, order);
    } catch (error) {
      return showTrouble(visit, order, error);
    }
    if ((await orderOf(visit)).status !== 'lapsed') return toOrderPage(visit, order);
    rememberOrder(visit, order);
    return visit.reply.redirect(bookingPath(order.eventId), 303);
  }),

  get('/tickets/:id/:key/confirm/:proof', async (visit) => showOrder(visit, await orderOf(visit))),

  post('/tickets/:id/:key/confirm/:proof', async (visit) => {
    const order = await orderOf(visit);
    await visit.write((tx) => confirmReservation(tx, order));
    return toOrderPage(visit, order);
  }),
];
