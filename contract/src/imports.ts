import * as z from 'zod';
import { citySummary } from './cities.ts';
import { endpoint, pageOf } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { instant, webAddress } from './core/values.ts';
import { listingContent, opportunityCard } from './opportunities.ts';

export const maxImportBytes = 5 * 1024 * 1024;
export const maxImportRows = 1000;
export const maxSources = 10;

export const dateOrders = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** What an admin may set on a row in place of what was read or guessed. */
const correction = listingContent
  .pick({ field: true, tradeId: true, contractType: true, cityId: true })
  .extend({ leftOut: z.boolean() })
  .partial();
export type Correction = z.infer<typeof correction>;

export const guessables = ['field', 'tradeId', 'contractType', 'cityId'] as const;
export type Guessable = (typeof guessables)[number];

const importRow = opportunityCard
  .pick({
    title: true,
    field: true,
    tradeId: true,
    contractType: true,
    employmentKind: true,
    deadline: true,
    startsOn: true,
    endsOn: true,
    pay: true,
    entryFee: true,
  })
  .extend({
    /** From 0, in this list. */
    index: z.number(),
    /** Where it stands in the file, such as "Row 5". */
    label: z.string(),
    description: z.string(),
    requirements: z.string(),
    city: citySummary.nullable(),
    closesAt: instant.nullable(),
    /** Why it will not be published. */
    problem: z.string().optional(),
    guessed: z.array(z.enum(guessables)),
    leftOut: z.boolean(),
    /** It updates an open listing from an earlier import. */
    updates: z.boolean(),
  });
export type ImportRow = z.infer<typeof importRow>;

const importOutcome = z.object({ published: z.number(), updated: z.number(), skipped: z.number() });
export type ImportOutcome = z.infer<typeof importOutcome>;

const importPreview = z.object({
  id: z.string(),
  orgId: z.string(),
  /** Of the file, the feed or the site. */
  name: z.string(),
  url: z.string().nullable(),
  rows: z.array(importRow),
  ignoredColumns: z.array(z.string()),
  ignoredSheets: z.array(z.string()),
  /** A date that reads both ways, when no other date of the file settles it. */
  dateQuestion: z.object({ written: z.string(), readings: z.record(z.enum(dateOrders), z.string()) }).nullable(),
  dateOrder: z.enum(dateOrders).nullable(),
  /** Once confirmed. */
  outcome: importOutcome.nullable(),
});
export type ImportPreview = z.infer<typeof importPreview>;

const source = z.object({
  id: z.string(),
  name: z.string(),
  url: z.string(),
  openCount: z.number(),
  checkedAt: instant,
  nextCheckAt: instant,
  /** Why the last check changed nothing. */
  lastError: z.string().nullable(),
  skipped: z.array(z.object({ label: z.string(), title: z.string(), problem: z.string() })),
});
export type Source = z.infer<typeof source>;

export const importTooLarge = problem(413, 'import_too_large', {
  en: 'This is over 5 MB. Split it, or remove its pictures.',
  fr: 'Ce document dépasse 5 Mo. Scindez-le, ou retirez-en les images.',
});
export const tooManyRows = problem(413, 'too_many_rows', {
  en: 'This holds over {limit, number} listings. Split it.',
  fr: 'Ce document contient plus de {limit, number} offres. Scindez-le.',
});
export const noHeader = problem(422, 'no_header', {
  en: 'This is not a feed, a web page or a spreadsheet with a “Title” column. Name the column of job titles “Title”.',
  fr: 'Ce n’est ni un flux, ni une page web, ni un tableur avec une colonne « Titre ». Nommez « Titre » la colonne des intitulés.',
});
export const noJobPosting = problem(422, 'no_job_posting', {
  en: 'This page has no JobPosting data. Try the page of one job, or the site’s RSS feed.',
  fr: 'Cette page ne contient pas de données JobPosting. Essayez la page d’une offre, ou le flux RSS du site.',
});
export const noListings = problem(422, 'no_listings', {
  en: 'There are no listings in this.',
  fr: 'Ce document ne contient aucune offre.',
});
export const dateOrderNeeded = problem(409, 'date_order_needed', {
  en: 'Say first whether dates such as {written} begin with the day or the month.',
  fr: 'Précisez d’abord si les dates comme {written} commencent par le jour ou par le mois.',
});
export const alreadyConfirmed = problem(409, 'already_confirmed', {
  en: 'This import is already published.',
  fr: 'Cet import est déjà publié.',
});
export const onlyAddressesKept = problem(400, 'only_addresses_kept', {
  en: 'Only an address can be kept as a source.',
  fr: 'Seule une adresse peut être gardée comme source.',
});
export const sourceExists = problem(409, 'source_exists', {
  en: 'This address is already a source.',
  fr: 'Cette adresse fait déjà partie des sources.',
});

export const privateAddress = problem(422, 'private_address', {
  en: 'This address is not on the public web.',
  fr: 'Cette adresse n’est pas sur le web public.',
});
export const siteUnreachable = problem(422, 'site_unreachable', {
  en: 'The site could not be reached. Check the address.',
  fr: 'Le site est injoignable. Vérifiez l’adresse.',
});
export const siteTooSlow = problem(422, 'site_too_slow', {
  en: 'The site took too long to answer.',
  fr: 'Le site a mis trop de temps à répondre.',
});
export const siteRefused = problem(422, 'site_refused', {
  en: 'The site answered with error {status}.',
  fr: 'Le site a répondu par l’erreur {status}.',
});
export const tooManyRedirects = problem(422, 'too_many_redirects', {
  en: 'This address redirects too many times.',
  fr: 'Cette adresse enchaîne trop de redirections.',
});

export const previewFile = endpoint({
  method: 'POST',
  path: '/organisations/:id/imports',
  summary: 'Preview the listings of a file (CSV, xlsx, RSS, Atom, a page with JobPosting data); nothing is published',
  audience: 'member',
  query: z.object({ name: z.string().max(1000).optional() }),
  takesFile: true,
  creates: true,
  reply: importPreview,
});

export const previewAddress = endpoint({
  method: 'POST',
  path: '/organisations/:id/imports/address',
  summary: 'Preview the listings at an address; nothing is published',
  audience: 'member',
  creates: true,
  body: z.object({ url: webAddress }),
  reply: importPreview,
});

export const getImport = endpoint({
  method: 'GET',
  path: '/imports/:id',
  summary: 'Read a preview of yours, for a day',
  audience: 'member',
  reply: importPreview,
});

export const correctImport = endpoint({
  method: 'PATCH',
  path: '/imports/:id',
  summary: 'Answer a preview’s question on dates, correct one of its rows, or leave one out',
  audience: 'member',
  body: z.object({
    dateOrder: z.enum(dateOrders).optional(),
    row: correction.extend({ index: z.int().min(0) }).optional(),
  }),
  reply: importPreview,
});

export const confirmImport = endpoint({
  method: 'POST',
  path: '/imports/:id/confirmation',
  summary: 'Publish the rows that have no problem, and with `keep` follow the address; a repeat changes nothing',
  audience: 'member',
  body: z.object({ keep: z.boolean().default(false), isPublic: z.boolean().default(false) }),
  reply: importOutcome,
});

export const listSources = endpoint({
  method: 'GET',
  path: '/organisations/:id/sources',
  summary: 'List the addresses that an organisation of yours keeps as sources',
  audience: 'member',
  reply: pageOf(source),
});

export const refreshSource = endpoint({
  method: 'POST',
  path: '/sources/:id/refresh',
  summary: 'Check a source now',
  audience: 'member',
  reply: source,
});

export const deleteSource = endpoint({
  method: 'DELETE',
  path: '/sources/:id',
  summary: 'Stop following a source; its listings stay',
  audience: 'member',
});
