import {
  createOrder,
  exportGuests,
  getSales,
  getSeller,
  giveTickets,
  listGuests,
  listMyOrders,
  refundOrder,
  startSellerOnboarding,
} from '@coulisses/contract/orders';
import { publishEvent } from '../../events.ts';
import { invite, orderRequest } from '../../orders.ts';
import { everyone, members } from '../callers.ts';

const event =
  (body) =>
  async ({ admin }) => ({ params: { id: (await publishEvent(admin)).id }, body });

export const rows = [
  {
    endpoint: createOrder,
    gives: everyone(201),
    request: async ({ admin }) => orderRequest(await publishEvent(admin)),
  },
  { endpoint: listMyOrders, gives: members(200) },
  ...[getSales, listGuests, exportGuests].map((endpoint) => ({
    endpoint,
    gives: members(404, { admin: 200 }),
    request: event(),
  })),
  { endpoint: giveTickets, gives: members(403, { admin: 201 }), request: event({ name: 'Press', quantity: 1 }) },
  {
    endpoint: refundOrder,
    gives: members(404, { admin: 200 }),
    request: async ({ admin }) => ({ params: { id: (await invite(admin, await publishEvent(admin))).id } }),
  },
  ...[getSeller, startSellerOnboarding].map((endpoint) => ({
    endpoint,
    gives: members(404, { admin: 200 }),
    request: ({ admin }) => ({ params: { id: admin.orgId } }),
  })),
];
