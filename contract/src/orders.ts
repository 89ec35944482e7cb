import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem, saying } from './core/problem.ts';
import { currency, email, id, instant, line, searchText } from './core/values.ts';
import { eventCard, maxTicketTypes } from './events.ts';

export const maxPlacesPerOrder = 10;
export const holdMinutes = 15;

/** A `held` order becomes `confirmed` by payment or from its mail, or else has `lapsed`. */
const orderStatuses = ['held', 'confirmed', 'lapsed', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

const orderChannels = ['website', 'complimentary', 'door'] as const;
export type OrderChannel = (typeof orderChannels)[number];

const refundStatuses = ['pending', 'done', 'failed'] as const;
export type RefundStatus = (typeof refundStatuses)[number];

export const ticket = z.object({
  id: z.string(),
  /** The whole text of its QR code. */
  code: z.string(),
  /** From 1 for each date, with no gap. */
  serial: z.number(),
  category: z.string(),
  price: z.number(),
  currency,
  payAtDoor: z.boolean(),
  admittedAt: instant.nullable(),
});
export type Ticket = z.infer<typeof ticket>;

const orderSummary = z.object({
  id: z.string(),
  eventId: z.string(),
  status: z.enum(orderStatuses),
  name: z.string(),
  places: z.number(),
  /** What is paid by card. */
  total: z.number(),
  dueAtDoor: z.number(),
  currency,
  createdAt: instant,
});

const heldOrder = orderSummary.extend({
  expiresAt: instant.nullable(),
  /** The buyer's private page, to pay and then to see the tickets. */
  url: z.string(),
});

const guestOrder = orderSummary.extend({
  /** Empty for a sale at the door. With the name, also once a guest who paid nothing has deleted their account. */
  email: z.string(),
  channel: z.enum(orderChannels),
  refund: z.enum(refundStatuses).nullable(),
  tickets: z.array(ticket),
});
export type GuestOrder = z.infer<typeof guestOrder>;

const myOrder = guestOrder.extend({ event: eventCard, url: z.string() });
export type MyOrder = z.infer<typeof myOrder>;

const sales = z.object({
  capacity: z.number().nullable(),
  placesRemaining: z.number().nullable(),
  sold: z.number(),
  held: z.number(),
  admitted: z.number(),
  waiting: z.number(),
  currency,
  /** Of orders that stand, before Stripe's fees. */
  paidOnline: z.number(),
  /** Sold on the spot, and pay-at-the-door tickets that came in. */
  takenAtDoor: z.number(),
  dueAtDoor: z.number(),
  refunded: z.number(),
  /** Pending or failed. */
  openRefunds: z.number(),
  byCategory: z.array(z.object({ category: z.string(), price: z.number(), sold: z.number() })),
});
export type Sales = z.infer<typeof sales>;

/** `test`: a local server, where every organisation sells at once. `unavailable`: the server has no Stripe keys. */
const sellerStatuses = ['test', 'unavailable', 'none', 'incomplete', 'ready'] as const;
export type SellerStatus = (typeof sellerStatuses)[number];

const buyerName = line({ min: 1, max: 100 });

const placesIn = (tickets: { quantity: number }[]): number => tickets.reduce((sum, { quantity }) => sum + quantity, 0);

export const ticketChoice = z
  .array(z.object({ typeId: id, quantity: z.int().min(0) }))
  .max(maxTicketTypes)
  .refine(
    (tickets) => placesIn(tickets) > 0,
    saying({ en: 'Choose at least one place.', fr: 'Choisissez au moins une place.' }),
  )
  .refine(
    (tickets) => placesIn(tickets) <= maxPlacesPerOrder,
    saying(
      { en: 'An order takes at most {max} places.', fr: 'Une commande compte au plus {max} places.' },
      { max: maxPlacesPerOrder },
    ),
  );
export type TicketChoice = z.infer<typeof ticketChoice>;

export const orderInput = z.object({ name: buyerName, email, tickets: ticketChoice });
export type OrderInput = z.infer<typeof orderInput>;

export const placesGone = problem(409, 'places_gone', {
  en: '{left, plural, =0 {This date is sold out.} one {Only # place is left.} other {Only # places are left.}}',
  fr: '{left, plural, =0 {Cette date est complète.} one {Il ne reste qu’une place.} other {Il ne reste que # places.}}',
});
export const salesEnded = problem(409, 'sales_ended', {
  en: 'Booking has closed for this date.',
  fr: 'Les réservations sont closes pour cette date.',
});
export const salesPaused = problem(409, 'sales_paused', {
  en: 'The organiser cannot take bookings at the moment.',
  fr: 'La structure organisatrice ne peut pas prendre de réservation pour le moment.',
});
export const notSoldHere = problem(409, 'not_sold_here', {
  en: 'Tickets for this event are not sold here.',
  fr: 'Les billets de cet événement ne sont pas vendus ici.',
});
export const unknownTicketType = problem(400, 'unknown_ticket_type', {
  en: 'The prices have changed. Choose your tickets again.',
  fr: 'Les tarifs ont changé. Choisissez de nouveau vos billets.',
});
export const cardsPaused = problem(409, 'cards_paused', {
  en: 'The organiser cannot take card payments at the moment.',
  fr: 'La structure organisatrice ne peut pas accepter de paiement par carte pour le moment.',
});
export const tooManyHolds = problem(429, 'too_many_holds', {
  en: 'Too many places are waiting to be confirmed from this address or network. Confirm them, or try again in 15 minutes.',
  fr: 'Trop de places attendent une confirmation depuis cette adresse ou ce réseau. Confirmez-les, ou réessayez dans 15 minutes.',
});
export const providerDown = problem(503, 'provider_down', {
  en: 'The payment service is not answering. Try again in a moment.',
  fr: 'Le service de paiement ne répond pas. Réessayez dans un instant.',
});
export const futureSales = problem(409, 'future_sales', {
  en: 'People have booked “{title}”. Cancel its coming dates first, so that they are refunded and told.',
  fr: 'Des places sont réservées pour « {title} ». Annulez d’abord ses prochaines dates, pour que le public soit remboursé et prévenu.',
});
export const openRefunds = problem(409, 'open_refunds', {
  en: 'Payments or refunds for “{title}” are not settled. Wait for them, and retry any failed refund from its guest list.',
  fr: 'Des paiements ou remboursements de « {title} » sont en cours. Attendez leur issue, et relancez tout remboursement échoué depuis la liste du public.',
});

export const createOrder = endpoint({
  method: 'POST',
  path: '/events/:id/orders',
  summary: 'Hold places for 15 minutes, to pay for them at `url` or confirm them from the mail',
  audience: 'public',
  creates: true,
  body: orderInput,
  reply: heldOrder,
});

export const listMyOrders = endpoint({
  method: 'GET',
  path: '/me/orders',
  summary: 'List the tickets booked with your address: dates to come soonest first, or past ones latest first',
  audience: 'member',
  query: pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') }),
  reply: pageOf(myOrder),
});

export const getSales = endpoint({
  method: 'GET',
  path: '/events/:id/sales',
  summary: 'Read the sales of a date that you run',
  audience: 'member',
  reply: sales,
});

export const listGuests = endpoint({
  method: 'GET',
  path: '/events/:id/orders',
  summary: 'List its confirmed and cancelled orders, newest first, or search them by name or address',
  audience: 'member',
  query: pageQuery.extend({ q: searchText.default('') }),
  reply: pageOf(guestOrder),
});

export const exportGuests = endpoint({
  method: 'GET',
  path: '/events/:id/guest-list',
  summary: 'Download its guest list, a row for each ticket',
  audience: 'member',
  reply: 'text/csv',
});

export const giveTickets = endpoint({
  method: 'POST',
  path: '/events/:id/complimentary-tickets',
  summary: 'Give complimentary tickets; they are mailed if there is an address',
  audience: 'member',
  creates: true,
  body: z.object({
    name: buyerName,
    email: email.nullable().default(null),
    quantity: z.int().min(1).max(maxPlacesPerOrder),
  }),
  reply: guestOrder,
});

export const refundOrder = endpoint({
  method: 'PUT',
  path: '/orders/:id/refund',
  summary: 'Cancel an order, free its places and refund what was paid by card; again, to retry a failed refund',
  audience: 'member',
  reply: guestOrder,
});

export const getSeller = endpoint({
  method: 'GET',
  path: '/organisations/:id/seller',
  summary: 'Learn whether an organisation that you run can take card payments',
  audience: 'member',
  reply: z.object({ status: z.enum(sellerStatuses) }),
});

export const startSellerOnboarding = endpoint({
  method: 'POST',
  path: '/organisations/:id/seller/onboarding',
  summary: 'Get a single-use link to Stripe’s pages, where it sets up card payments',
  audience: 'member',
  reply: z.object({ url: z.string() }),
});
