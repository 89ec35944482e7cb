import { notFound } from '@coulisses/contract/core/problem';
import { cancelEvent, cardsUnavailable, deleteEvent, replaceEvent } from '@coulisses/contract/events';
import {
  createOrder,
  exportGuests,
  getSales,
  getSeller,
  giveTickets,
  listGuests,
  listMyOrders,
  providerDown,
  refundOrder,
  startSellerOnboarding,
} from '@coulisses/contract/orders';
import { toInstant } from '../../platform/clock.ts';
import { networkOf } from '../../platform/http/network.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { ProviderFailure } from '../../platform/payments/payments.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { lockManagedEvent, lockManagedRun, managedEvent } from '../events/access.ts';
import { showEvent } from '../events/routes.ts';
import { onboardingLink, refreshSeller, sellerOf, sellerStatus } from '../events/sellers.ts';
import { isAdmin, managedOrganisation } from '../organisations/access.ts';
import { lockManagedOrder, orderById, orderPath } from './access.ts';
import { callOff, dropEvent, reviseEvent } from './change-event.ts';
import { guestListFile } from './guest-list.ts';
import { holdPlaces } from './hold-places.ts';
import { issueComplimentary } from './issue-tickets.ts';
import { holdEndsAt } from './order-status.ts';
import { guestOrders, loadOrder, myOrders } from './queries.ts';
import { retryRefundsOrCancel } from './refunds.ts';
import { salesOf } from './sales.ts';
import type { OrderRow } from './tables.ts';

export const routes: Route[] = [
  route(replaceEvent, async (call) => {
    const { params, body, viewer, write, services } = call;
    await write(async (tx) => reviseEvent(tx, services, viewer, await lockManagedRun(tx, viewer, params.id), body));
    return showEvent(call, params.id);
  }),

  route(cancelEvent, async (call) => {
    const { params, viewer, write } = call;
    await write(async (tx) => callOff(tx, await lockManagedRun(tx, viewer, params.id)));
    return showEvent(call, params.id);
  }),

  route(deleteEvent, ({ params, viewer, write }) =>
    write(async (tx) => dropEvent(tx, await lockManagedRun(tx, viewer, params.id))),
  ),

  route(createOrder, async ({ params, body, read, create, services, request }) => {
    const holding = { ...body, eventId: params.id, network: networkOf(request) };
    let made: OrderRow | undefined;
    const id = await create(async (tx) => {
      made = await holdPlaces(tx, services, holding);
      return made.id;
    });
    const order = made?.id === id ? made : found(await orderById(read, id));
    return {
      ...order,
      createdAt: toInstant(order.createdAt),
      expiresAt: order.status === 'held' ? toInstant(holdEndsAt(order)) : null,
      url: services.config.publicUrl + orderPath(services.keys, id),
    };
  }),

  route(listMyOrders, ({ query, viewer, read, services }) => myOrders(read, services, viewer.id, query)),

  route(getSales, async ({ params, viewer, read }) => salesOf(read, await managedEvent(read, viewer, params.id))),

  route(listGuests, async ({ params, query, viewer, read }) =>
    guestOrders(read, (await managedEvent(read, viewer, params.id)).id, query),
  ),

  route(exportGuests, async ({ params, viewer, read }) =>
    guestListFile(read, await managedEvent(read, viewer, params.id)),
  ),

  route(giveTickets, async ({ params, body, viewer, read, create }) => {
    const id = await create(async (tx) =>
      issueComplimentary(tx, viewer, await lockManagedEvent(tx, viewer, params.id), body),
    );
    return loadOrder(read, id);
  }),

  route(refundOrder, async ({ params, viewer, read, write }) => {
    await write(async (tx) => retryRefundsOrCancel(tx, await lockManagedOrder(tx, viewer, params.id)));
    return loadOrder(read, params.id);
  }),

  route(getSeller, async ({ params, viewer, read, services }) => {
    const { id } = params;
    // Its list of events shows this, also once a moderator has removed the organisation.
    if (!(await isAdmin(read, viewer, id))) throw new Refusal(notFound);
    const seller = services.payments && (await sellerOf(read, id));
    // The organiser may be back before the webhook. If the provider is down, what we last knew will do.
    if (seller)
      await refreshSeller
        .run(services, seller.accountId)
        .catch((err) => services.log.warn({ err }, 'seller not refreshed'));
    return { status: await sellerStatus(read, services, id) };
  }),

  route(startSellerOnboarding, async ({ params, viewer, read, services }) => {
    const { id } = await managedOrganisation(read, viewer, params.id);
    if (!services.payments) throw new Refusal(cardsUnavailable);
    try {
      return { url: await onboardingLink(services, id) };
    } catch (err) {
      if (!(err instanceof ProviderFailure)) throw err;
      services.log.error({ err }, 'onboarding could not start');
      throw new Refusal(providerDown);
    }
  }),
];
