import * as z from 'zod';
import { citySummary } from './cities.ts';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem, required, saying } from './core/problem.ts';
import { currency, id, instant, line, paragraphs, webAddress } from './core/values.ts';
import { field } from './fields.ts';
import { isPaidOnline, minimumCharge } from './rules/ticket-price.ts';
import { organisationSummary, projectSummary } from './summaries.ts';
import { image, imageDescription } from './uploads.ts';

// An event is one date. Its run holds what its dates share: the show, the venue and the prices.

export const maxDatesPerRun = 100;
export const maxTicketTypes = 12;

/** Where its tickets are sold. */
const boxOffices = ['none', 'website', 'outside'] as const;
export type BoxOffice = (typeof boxOffices)[number];

/** Sales end when a date has `started`. */
const eventStatuses = ['upcoming', 'started', 'over', 'cancelled'] as const;
export type EventStatus = (typeof eventStatuses)[number];

export const ticketType = z.object({
  id: z.string(),
  name: z.string(),
  price: z.number(),
  currency,
  payAtDoor: z.boolean(),
});
export type TicketType = z.infer<typeof ticketType>;

const eventDate = z.object({
  id: z.string(),
  startsAt: instant,
  endsAt: instant,
  status: z.enum(eventStatuses),
  capacity: z.number().nullable(),
  /** Null when there is no limit. */
  placesRemaining: z.number().nullable(),
});
export type EventDate = z.infer<typeof eventDate>;

/** In the feed and in lists a run has one card, which shows its next date with places. */
export const eventCard = eventDate.extend({
  runId: z.string(),
  organisation: organisationSummary,
  title: z.string(),
  field,
  imageId: z.string().nullable(),
  timeZone: z.string(),
  venueName: z.string(),
  address: z.string(),
  city: citySummary,
  ticketed: z.boolean(),
  boxOffice: z.enum(boxOffices),
  priceLabel: z.string().nullable(),
  /** Its public page: what a card's button opens, and what is shared. */
  url: z.string(),
  /** How many of the run's dates are still to come. */
  upcomingDates: z.number(),
  /** By a moderator. Only its admins, its door and its ticket holders still see it, and nothing is on sale. */
  removed: z.boolean(),
  createdAt: instant,
});
export type EventCard = z.infer<typeof eventCard>;

export const eventDetail = eventCard.extend({
  description: z.string(),
  image: image.nullable(),
  project: projectSummary.nullable(),
  /** What "Book my place" opens. Null unless it is ticketed. */
  bookingUrl: z.string().nullable(),
  /** A calendar file, which needs no token. */
  calendarUrl: z.string(),
  ticketTypes: z.array(ticketType),
  /** Every date of the run in order, this one included. */
  dates: z.array(eventDate),
  viewerIsAdmin: z.boolean(),
  /** True for its admins too. */
  viewerKeepsDoor: z.boolean(),
});
export type EventDetail = z.infer<typeof eventDetail>;

const managedEvent = eventCard.extend({ sold: z.number(), held: z.number() });
export type ManagedEvent = z.infer<typeof managedEvent>;

/** An instant, or without an offset the time at the venue: `2027-03-12T20:00`. */
const eventTime = z.iso
  .datetime({ offset: true, local: true })
  // Temporal reads nothing finer than a nanosecond.
  .refine((value) => value >= '2000' && value < '2101' && !/\.\d{10}/.test(value));

const dateInput = z.object({
  startsAt: eventTime,
  endsAt: eventTime,
  capacity: z.int().min(1).max(100_000).nullable().default(null),
});
export type DateInput = z.infer<typeof dateInput>;

const phrases = {
  price: { en: 'Enter a price, such as 18, 12.50 or 0.', fr: 'Saisissez un prix, comme 18, 12,50 ou 0.' },
  tooCheap: {
    en: 'This is too little to pay by card. Make it free, or payable at the door.',
    fr: 'Ce montant est trop faible pour un paiement par carte. Rendez ce tarif gratuit, ou payable sur place.',
  },
  oneCurrency: { en: 'Use one currency for all prices.', fr: 'Utilisez la même devise pour tous les tarifs.' },
  noTypes: {
    en: 'Add a ticket type, or give an outside booking page.',
    fr: 'Ajoutez un tarif, ou indiquez une billetterie externe.',
  },
  both: {
    en: 'Give either ticket types or an outside booking page.',
    fr: 'Indiquez soit des tarifs, soit une billetterie externe.',
  },
  https: { en: 'The address must begin with https.', fr: 'L’adresse doit commencer par https.' },
};

const ticketTypeInput = z
  .object({
    /** Of a type that the run already has. */
    id: id.optional(),
    name: line({ min: 1, max: 60 }),
    price: z
      .number()
      .refine((price) => Number.isInteger(price) && price >= 0 && price <= 1_000_000, saying(phrases.price)),
    currency,
    payAtDoor: z.boolean().default(false),
  })
  .refine((type) => !isPaidOnline(type) || type.price >= minimumCharge[type.currency], {
    path: ['price'],
    ...saying(phrases.tooCheap),
  });

const eventInput = dateInput
  .extend({
    title: line({ min: 2, max: 120 }),
    description: paragraphs({ max: 8000 }).default(''),
    /** The organisation's first field unless given. */
    field: field.nullable().default(null),
    imageId: id.nullable().default(null),
    imageDescription: imageDescription.default(''),
    projectId: id.nullable().default(null),
    cityId: id,
    venueName: line({ min: 1, max: 120 }),
    address: line({ min: 1, max: 200 }),
    ticketed: z.boolean(),
    ticketTypes: z.array(ticketTypeInput).max(maxTicketTypes).default([]),
    /** Of an outside box office, with its `priceLabel`. */
    bookingUrl: webAddress
      .refine((url) => /^https:/i.test(url), saying(phrases.https))
      .nullable()
      .default(null),
    priceLabel: line({ max: 40 }).nullable().default(null),
    /** The run's other dates. One with an `id` is changed, one without is added, and one left out stays as it is. */
    moreDates: z
      .array(dateInput.extend({ id: id.optional() }))
      .max(maxDatesPerRun - 1)
      .default([]),
  })
  .refine(({ ticketed, ticketTypes, bookingUrl }) => !ticketed || ticketTypes.length > 0 || bookingUrl !== null, {
    path: ['ticketTypes'],
    ...saying(phrases.noTypes),
  })
  .refine(({ ticketed, ticketTypes, bookingUrl }) => !ticketed || ticketTypes.length === 0 || bookingUrl === null, {
    path: ['bookingUrl'],
    ...saying(phrases.both),
  })
  .refine(({ ticketed, bookingUrl, priceLabel }) => !ticketed || bookingUrl === null || Boolean(priceLabel), {
    path: ['priceLabel'],
    ...saying(required),
  })
  .refine(({ ticketTypes }) => new Set(ticketTypes.map((type) => type.currency)).size <= 1, {
    path: ['ticketTypes'],
    ...saying(phrases.oneCurrency),
  });
export type EventInput = z.infer<typeof eventInput>;

export const timeSkipped = problem(400, 'time_skipped', {
  en: 'This time does not exist there: the clocks go forward that night.',
  fr: 'Cette heure n’existe pas sur place : on passe à l’heure d’été cette nuit-là.',
});
export const timePassed = problem(400, 'time_passed', {
  en: 'This time has passed. Choose a later one.',
  fr: 'Cette date est passée. Choisissez-en une à venir.',
});
export const endsBeforeStart = problem(400, 'ends_before_start', {
  en: 'The end must come after the start.',
  fr: 'La fin doit suivre le début.',
});
export const capacityTooLow = problem(409, 'capacity_too_low', {
  en: '{taken, plural, one {# place is} other {# places are}} already sold or held.',
  fr: '{taken, plural, one {# place est déjà vendue ou retenue} other {# places sont déjà vendues ou retenues}}.',
});
export const salesUnderWay = problem(409, 'sales_under_way', {
  en: 'Places have been booked here, so the box office and the currency cannot change.',
  fr: 'Des places ont été réservées ici : la billetterie et la devise ne peuvent plus changer.',
});
export const eventHasOrders = problem(409, 'event_has_orders', {
  en: 'People have booked this date. Cancel it instead: they will be refunded and told.',
  fr: 'Des places sont réservées pour cette date. Annulez-la plutôt : le public sera remboursé et prévenu.',
});
export const eventCancelled = problem(409, 'event_cancelled', {
  en: 'This date is cancelled.',
  fr: 'Cette date est annulée.',
});
export const eventRemoved = problem(409, 'event_removed', {
  en: 'A moderator has removed this event, and nothing is on sale. Its tickets stay valid unless the date is cancelled.',
  fr: 'La modération a retiré cet événement, et la vente est arrêtée. Ses billets restent valables tant que la date n’est pas annulée.',
});
export const eventOver = problem(409, 'event_over', { en: 'This date is over.', fr: 'Cette date est passée.' });
export const cardsUnavailable = problem(409, 'cards_unavailable', {
  en: 'This server does not take card payments. Offer free or pay-at-the-door tickets, or an outside booking page.',
  fr: 'Ce serveur n’accepte pas le paiement par carte. Proposez des places gratuites ou payables sur place, ou une billetterie externe.',
});
export const sellerNotReady = problem(409, 'seller_not_ready', {
  en: 'Set up card payments for your organisation first, or make these tickets payable at the door.',
  fr: 'Activez d’abord le paiement par carte pour votre structure, ou rendez ces tarifs payables sur place.',
});

export const listEvents = endpoint({
  method: 'GET',
  path: '/events',
  summary: 'List what is on, soonest first, each run once',
  audience: 'member',
  query: pageQuery.extend({
    cityId: id.optional(),
    field: field.optional(),
    orgId: id.optional(),
    projectId: id.optional(),
  }),
  reply: pageOf(eventCard),
});

export const listManagedEvents = endpoint({
  method: 'GET',
  path: '/organisations/:id/events',
  summary: 'List each date of an organisation that you run: those to come soonest first, or past ones latest first',
  audience: 'member',
  query: pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') }),
  reply: pageOf(managedEvent),
});

export const getEvent = endpoint({
  method: 'GET',
  path: '/events/:id',
  summary: 'Read an event',
  audience: 'member',
  reply: eventDetail,
});

export const createEvent = endpoint({
  method: 'POST',
  path: '/events',
  summary: 'Publish an event, or a run of dates, for an organisation that you run',
  audience: 'member',
  creates: true,
  perDay: 300,
  body: eventInput.safeExtend({ orgId: id }),
  reply: eventDetail,
});

export const replaceEvent = endpoint({
  method: 'PUT',
  path: '/events/:id',
  summary: 'Rewrite an event and its run; ticket holders are mailed a new time or venue',
  audience: 'member',
  body: eventInput,
  reply: eventDetail,
});

export const cancelEvent = endpoint({
  method: 'PUT',
  path: '/events/:id/cancellation',
  summary: 'Cancel one date for good; ticket holders are refunded and told',
  audience: 'member',
  reply: eventDetail,
});

export const deleteEvent = endpoint({
  method: 'DELETE',
  path: '/events/:id',
  summary: 'Delete one date that nobody has booked',
  audience: 'member',
});
