import type { ProblemReply } from '@coulisses/contract/core/problem';
import { email } from '@coulisses/contract/core/values';
import type { EventDetail } from '@coulisses/contract/events';
import { orderInput } from '@coulisses/contract/orders';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { visibleEvent } from '../../features/events/access.ts';
import { eventPath } from '../../features/events/paths.ts';
import { loadEvent } from '../../features/events/queries.ts';
import { orderById } from '../../features/orders/access.ts';
import { holdPlaces } from '../../features/orders/hold-places.ts';
import { isOnHold } from '../../features/orders/order-status.ts';
import type { OrderRow } from '../../features/orders/tables.ts';
import { joinWaitingList } from '../../features/orders/waiting-list.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { createOnce } from '../../platform/http/idempotency.ts';
import { parse } from '../../platform/http/mount.ts';
import { networkOf } from '../../platform/http/network.ts';
import { found } from '../../platform/refusal.ts';
import { problemOf } from '../parts/form.tsx';
import { goToPayment, toOrderPage } from '../tickets/routes.ts';
import { get, type Page, post, type Visit } from '../visit.ts';
import { quantityField, showBookingPage, showOnWaitingList } from './booking-page.tsx';
import { lastOrder, rememberOrder } from './last-order.ts';

async function eventOf({ read, origin, params }: Visit): Promise<EventDetail> {
  return loadEvent(read, origin, undefined, await visibleEvent(read, params.id));
}

async function offerBooking(visit: Visit, problem?: ProblemReply): Promise<FastifyReply> {
  const event = await eventOf(visit);
  if (event.boxOffice !== 'website') return visit.reply.redirect(eventPath(event.id), 303);
  const earlier = await lastOrder(visit);
  const typed = { name: earlier?.name, email: earlier?.email, ...visit.form };
  const held = earlier && isOnHold(earlier, visit.read.now) ? earlier : undefined;
  return showBookingPage(visit, { event, typed, problem, held });
}

/** Sending one form twice, as a double tap does, makes one order. */
async function placeOrder(visit: Visit): Promise<OrderRow> {
  const { form, params, services, request, language, read, write } = visit;
  const tickets = Object.entries(form)
    .filter(([name]) => name.startsWith(quantityField))
    .map(([name, quantity]) => ({ typeId: name.slice(quantityField.length), quantity: Number(quantity) }));
  const input = parse(orderInput, { ...form, tickets }, language);
  const hold = async (tx: Transaction): Promise<string> =>
    (await holdPlaces(tx, services, { ...input, eventId: params.id, network: networkOf(request) })).id;
  const fingerprint = services.keys.hash('form', JSON.stringify([params.id, form.once, input]));
  return found(
    await orderById(read, await write((tx) => (form.once ? createOnce(tx, fingerprint, undefined, hold) : hold(tx)))),
  );
}

export const bookingPages: Page[] = [
  get('/e/:id/book', (visit) => offerBooking(visit)),

  post('/e/:id/book', async (visit) => {
    const earlier = await lastOrder(visit);
    if (earlier && isOnHold(earlier, visit.read.now)) return toOrderPage(visit, earlier);
    let order: OrderRow;
    try {
      order = await placeOrder(visit);
    } catch (error) {
      return offerBooking(visit, problemOf(visit, error));
    }
    rememberOrder(visit, order);
    return goToPayment(visit, order);
  }),

  post('/e/:id/waiting-list', async (visit) => {
    const { form, params, request, language, write } = visit;
    try {
      const joiner = parse(z.object({ email }), form, language);
      await write((tx) => joinWaitingList(tx, params.id, joiner.email, networkOf(request)));
      return showOnWaitingList(visit, await eventOf(visit), joiner.email);
    } catch (error) {
      return offerBooking(visit, problemOf(visit, error));
    }
  }),
];
