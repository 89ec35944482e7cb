import * as z from 'zod';
import { lastDayTooEarly } from './availability.ts';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem, required, saying } from './core/problem.ts';
import { date, id, instant, line, paragraphs, setOf } from './core/values.ts';
import { pay, statedPay } from './opportunities.ts';
import { optionMoves, optionSides, optionStatuses } from './rules/option-status.ts';
import { knownPerson, organisationSummary, projectSummary } from './summaries.ts';

const status = z.enum(optionStatuses);
const side = z.enum(optionSides);

/** Another of the person's options or bookings that shares a day. */
const clash = z.object({
  id: z.string(),
  hirerName: z.string(),
  from: z.string(),
  to: z.string(),
  booked: z.boolean(),
  /** The person said that they can do both. */
  fits: z.boolean(),
});
export type Clash = z.infer<typeof clash>;

/** An option, or with `applicationId` an offer. Once confirmed, either is a booking. */
const option = z.object({
  id: z.string(),
  status,
  /** The viewer's. */
  side,
  person: knownPerson,
  /** An organisation, or the owner of a project. */
  hirer: z.union([organisationSummary, knownPerson]),
  /** Whether a message would reach the other side. */
  canMessage: z.boolean(),
  project: projectSummary.nullable(),
  applicationId: z.string().nullable(),
  role: z.string(),
  pay: pay.nullable(),
  message: z.string(),
  /** Only an offer can be without dates. */
  from: z.string().nullable(),
  to: z.string().nullable(),
  expiresAt: instant,
  /** While it is accepted: 1 for a first option, and null while a booking has its days. */
  rank: z.number().nullable(),
  /** It is a booking, or was one until it was cancelled. */
  wasConfirmed: z.boolean(),
  /** Who refused or cancelled, and why. */
  endedBy: side.nullable(),
  reason: z.string(),
  /** For the person alone. */
  clashes: z.array(clash),
  /** For the person alone: they marked one of its days as busy. */
  onBusyDays: z.boolean(),
});
export type Option = z.infer<typeof option>;

const terms = z.object({
  role: line({ min: 1, max: 80 }),
  pay: statedPay.nullable().default(null),
  message: paragraphs({ max: 1000 }).default(''),
  expiresAt: z.iso.datetime({ offset: true }),
});

const chooseHirer = {
  en: 'Choose an organisation or a project that you run.',
  fr: 'Choisissez une structure ou un projet que vous dirigez.',
};

export const daysTaken = problem(409, 'days_taken', {
  en: 'Some of these days are already booked.',
  fr: 'Certains de ces jours sont déjà réservés.',
});
export const optionAhead = problem(409, 'option_ahead', {
  en: 'Another option comes first on these days. You will be told if yours moves up.',
  fr: 'Une autre option passe avant la vôtre sur ces jours. Nous vous préviendrons si elle remonte.',
});
export const optionMoved = problem(409, 'option_moved', {
  en: 'This has changed or lapsed in the meantime.',
  fr: 'Cette demande a changé ou expiré entre-temps.',
});
export const datePassed = problem(400, 'date_passed', {
  en: 'This date has passed. Choose today or later.',
  fr: 'Cette date est passée. Choisissez aujourd’hui ou plus tard.',
});
export const reasonNeeded = problem(400, 'reason_needed', {
  en: 'Say why you are cancelling.',
  fr: 'Indiquez le motif de l’annulation.',
});
export const ownDays = problem(403, 'own_days', {
  en: 'You cannot hire yourself. Mark the days as busy instead.',
  fr: 'Vous ne pouvez pas vous engager vous-même. Marquez plutôt ces jours comme pris.',
});

export const askOption = endpoint({
  method: 'POST',
  path: '/options',
  summary: 'Ask someone to hold dates, for an organisation or a project that you run',
  audience: 'member',
  creates: true,
  body: terms
    .extend({ orgId: id.nullish(), projectId: id.nullish(), userId: id, from: date, to: date })
    .refine(({ from, to }) => from <= to, lastDayTooEarly)
    .refine(({ orgId, projectId }) => orgId || projectId, { path: ['projectId'], ...saying(chooseHirer) }),
  reply: option,
});

export const makeOffer = endpoint({
  method: 'POST',
  path: '/applications/:id/offer',
  summary: 'Offer the work to an applicant, with or without dates',
  audience: 'member',
  creates: true,
  body: terms
    .extend({ from: date.nullable().default(null), to: date.nullable().default(null) })
    .refine(({ from, to }) => from || !to, { path: ['from'], ...saying(required) })
    .refine(({ from, to }) => to || !from, { path: ['to'], ...saying(required) })
    .refine(({ from, to }) => !from || !to || from <= to, lastDayTooEarly),
  reply: option,
});

export const getOption = endpoint({
  method: 'GET',
  path: '/options/:id',
  summary: 'Read an option, an offer or a booking, on either side',
  audience: 'member',
  reply: option,
});

export const setOptionStatus = endpoint({
  method: 'PATCH',
  path: '/options/:id',
  summary: 'Accept or refuse, as the person; confirm, as the hirer; cancel, as either. Accepting an offer confirms it',
  audience: 'member',
  body: z.object({
    status: z.enum(optionMoves),
    /** Required for cancelling a booking. */
    reason: paragraphs({ max: 500 }).default(''),
    /** With `accepted`, which can be repeated: the person's other options and bookings that can share its days. */
    fitsWith: setOf(id).max(100).default([]),
  }),
  reply: option,
});

export const listAgenda = endpoint({
  method: 'GET',
  path: '/agenda',
  summary: 'List your options and bookings, or those of what you run: current ones by date, past ones newest first',
  audience: 'member',
  query: pageQuery.extend({ side: side.default('person'), when: z.enum(['current', 'past']).default('current') }),
  reply: pageOf(option),
});

export const countAwaitedAnswers = endpoint({
  method: 'GET',
  path: '/agenda/awaited',
  summary: 'Count the options and offers that wait for your answer',
  audience: 'member',
  reply: z.object({ count: z.number() }),
});

const subscription = z.object({ url: z.string().nullable() });

export const getCalendarSubscription = endpoint({
  method: 'GET',
  path: '/me/calendar',
  summary: 'Read the private address of your agenda, if you have one',
  audience: 'member',
  reply: subscription,
});

export const startCalendarSubscription = endpoint({
  method: 'PUT',
  path: '/me/calendar',
  summary: 'Give your agenda a private address, for a calendar app to subscribe to',
  audience: 'member',
  reply: subscription,
});

export const revokeCalendarSubscription = endpoint({
  method: 'DELETE',
  path: '/me/calendar',
  summary: 'Revoke that address for good',
  audience: 'member',
});

export const readCalendar = endpoint({
  method: 'GET',
  path: '/agenda.ics',
  summary: 'Read an agenda through its private address',
  audience: 'public',
  query: z.object({ token: id }),
  reply: 'text/calendar',
});
