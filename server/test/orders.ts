import { createOrder, giveTickets } from '@coulisses/contract/orders';
import { linkIn } from './mailbox.ts';

// Nothing of Vitest here: the browser tests use these too.

export const buyer = { name: 'Maëlle Roux', email: 'maelle@example.test' };

export const orderRequest = (event, { quantity = 1, type = 0, headers, ...changes } = {}) => ({
  params: { id: event.id },
  body: { ...buyer, tickets: [{ typeId: event.ticketTypes[type].id, quantity }], ...changes },
  headers,
});

export const hold = (world, event, options) => world.visitor.call(createOrder, orderRequest(event, options));

/** Links carry the public address, which for a production world is not where it listens. */
export const local = (world, url) =>
  url.includes('/test-payments/') ? url : world.url + url.replace(/^https?:\/\/[^/]+/, '');

export const visit = (world, url, headers) => fetch(local(world, url), { headers, redirect: 'manual' });

export const submit = (world, url, fields = {}, headers = {}) =>
  fetch(local(world, url), { method: 'POST', body: new URLSearchParams(fields), headers, redirect: 'manual' });

/** Presses "Pay" on the order's page, and gives the address of the stand-in's checkout. */
export const startPayment = async (world, order) => (await submit(world, `${order.url}/pay`)).headers.get('location');

/** `webhook` is once, thrice, late or never. The return page is not opened. */
export const payAt = (world, checkoutUrl, webhook = 'once') => submit(world, checkoutUrl, { webhook });

/** Holds places and pays for them. */
export async function buy(world, event, options) {
  const order = await hold(world, event, options);
  await payAt(world, await startPayment(world, order));
  return order;
}

/** Holds free or pay-at-the-door places, and confirms them from the mail. */
export async function reserve(world, event, options = {}) {
  const order = await hold(world, event, options);
  const mails = await world.mailTo(options.email ?? buyer.email);
  await submit(world, linkIn(mails.findLast(({ text }) => text.includes(`${order.url}/confirm/`))));
  return order;
}

/** The quickest way to tickets: the reply lists their codes. */
export const invite = (admin, event, body = {}) =>
  admin.call(giveTickets, { params: { id: event.id }, body: { name: buyer.name, quantity: 1, ...body } });
