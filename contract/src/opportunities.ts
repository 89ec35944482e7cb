import * as z from 'zod';
import { lastDayBeforeFirst } from './availability.ts';
import { citySummary } from './cities.ts';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem, saying } from './core/problem.ts';
import { amount, currency, date, id, instant, line, paragraphs } from './core/values.ts';
import { field } from './fields.ts';
import { applicationStatuses } from './rules/application-status.ts';
import { explained, resultsOf, searchQuery } from './search-query.ts';
import { organisationSummary, projectSummary } from './summaries.ts';
import { tradeId } from './trades.ts';

export const contractTypes = [
  'employment',
  'freelance',
  'internship',
  'apprenticeship',
  'residency',
  'commission',
  'volunteer',
] as const;
export type ContractType = (typeof contractTypes)[number];

const employmentKinds = ['permanent', 'fixed-term', 'cddu'] as const;
export type EmploymentKind = (typeof employmentKinds)[number];

const payUnits = ['hour', 'day', 'performance', 'week', 'month', 'year', 'page', 'total'] as const;
export type PayUnit = (typeof payUnits)[number];

const payBy = <Unit extends z.ZodType<PayUnit | null>>(unit: Unit) =>
  z.discriminatedUnion('kind', [
    z
      .object({ kind: z.literal('amount'), min: amount, max: amount.nullish(), currency, unit })
      .refine(({ min, max }) => !max || max >= min, {
        path: ['max'],
        ...saying({ en: 'This cannot be below the minimum.', fr: 'Ce montant ne peut pas être inférieur au minimum.' }),
      }),
    z.object({ kind: z.literal('agreement') }),
    z.object({ kind: z.literal('unpaid') }),
  ]);

/** A source may give an amount without saying what it is for. */
export const pay = payBy(z.enum(payUnits).nullable());
export type Pay = z.infer<typeof pay>;

export const statedPay = payBy(z.enum(payUnits));
export type StatedPay = z.infer<typeof statedPay>;

const entryFee = z.object({ amount, currency });
export type EntryFee = z.infer<typeof entryFee>;

/** `archived` is what a deleted opportunity becomes when people have applied: only they still see it. */
const opportunityStatuses = ['draft', 'open', 'closed', 'archived'] as const;
export type OpportunityStatus = (typeof opportunityStatuses)[number];

/** Where a gathered listing comes from. */
const listingSource = z.object({
  /** The feed or the site. A file has none, since its name is not for the public. */
  name: z.string().nullable(),
  /** The original page. */
  url: z.string().nullable(),
  employer: z.string().nullable(),
});
export type ListingSource = z.infer<typeof listingSource>;

/** Only a gathered listing may lack an organisation, a trade, a contract type, a deadline or pay. */
export const opportunityCard = z.object({
  id: z.string(),
  /** That of an archived opportunity may no longer exist. */
  organisation: organisationSummary.nullable(),
  source: listingSource.nullable(),
  title: z.string(),
  field,
  tradeId: z.string().nullable(),
  contractType: z.enum(contractTypes).nullable(),
  employmentKind: z.enum(employmentKinds).nullable(),
  city: citySummary,
  deadline: z.string().nullable(),
  /** Midnight at the end of the deadline, in the city's time zone. Without one, 60 days after it was gathered. */
  closesAt: instant,
  startsOn: z.string().nullable(),
  endsOn: z.string().nullable(),
  /** When applicants will have had an answer. */
  replyBy: z.string().nullable(),
  /** The percentage of its applicants whom the organisation answers, once it has had enough of them. */
  answerRate: z.number().nullable(),
  pay: pay.nullable(),
  entryFee: entryFee.nullable(),
  status: z.enum(opportunityStatuses),
  /** Here or, without an organisation, on its original page. */
  acceptsApplications: z.boolean(),
  myApplication: z.object({ id: z.string(), status: z.enum(applicationStatuses), createdAt: instant }).nullable(),
});
export type OpportunityCard = z.infer<typeof opportunityCard>;

const managedOpportunity = opportunityCard.extend({ applicantCount: z.number() });
export type ManagedOpportunity = z.infer<typeof managedOpportunity>;

const opportunity = opportunityCard.extend({
  description: z.string(),
  requirements: z.string(),
  project: projectSummary.nullable(),
  publishedAt: instant.nullable(),
  /** Its page on the website, once its owner has switched that on. */
  publicUrl: z.string().nullable(),
  isPublic: z.boolean(),
  viewerIsAdmin: z.boolean(),
  /** For admins only. */
  applicantCount: z.number().nullable(),
});
export type Opportunity = z.infer<typeof opportunity>;

const statedFacts = {
  description: paragraphs({ min: 1, max: 8000 }),
  tradeId,
  contractType: z.enum(contractTypes),
  deadline: date,
  pay: statedPay,
};

/** What a listing says. A gathered one may leave out `statedFacts`. */
export const listingContent = z.object({
  title: line({ min: 2, max: 120 }),
  description: paragraphs({ max: 8000 }),
  requirements: paragraphs({ max: 4000 }).default(''),
  field,
  tradeId: tradeId.nullable(),
  contractType: z.enum(contractTypes).nullable(),
  employmentKind: z.enum(employmentKinds).nullable().default(null),
  cityId: id,
  deadline: date.nullable(),
  startsOn: date.nullable().default(null),
  endsOn: date.nullable().default(null),
  pay: pay.nullable(),
  entryFee: entryFee.nullable().default(null),
});
export type ListingContent = z.infer<typeof listingContent>;

const anyOpportunityInput = listingContent
  .extend({
    projectId: id.nullable().default(null),
    /** Three weeks after the deadline unless given. */
    replyBy: date.nullable().default(null),
    isPublic: z.boolean().default(false),
    status: z.enum(['draft', 'open', 'closed']),
  })
  .refine(({ startsOn, endsOn }) => !startsOn || !endsOn || endsOn >= startsOn, {
    path: ['endsOn'],
    ...saying(lastDayBeforeFirst),
  })
  .refine(({ deadline, replyBy }) => !deadline || !replyBy || replyBy >= deadline, {
    path: ['replyBy'],
    ...saying({ en: 'This cannot be before the deadline.', fr: 'Cette date ne peut pas précéder la date limite.' }),
  });
export type OpportunityInput = z.infer<typeof anyOpportunityInput>;

/** For an opportunity written here. */
export const opportunityInput = anyOpportunityInput.safeExtend(statedFacts);

export const applyElsewhere = problem(409, 'apply_elsewhere', {
  en: 'Apply for this one on its original page.',
  fr: 'Pour cette offre, postulez sur sa page d’origine.',
});
export const deadlinePassed = problem(400, 'deadline_passed', {
  en: 'This date has passed. Choose today or later.',
  fr: 'Cette date est passée. Choisissez aujourd’hui ou plus tard.',
});
export const alreadyPublished = problem(409, 'already_published', {
  en: 'A published opportunity cannot become a draft again. Close it instead.',
  fr: 'Une offre publiée ne peut pas redevenir un brouillon. Clôturez-la plutôt.',
});
export const neverPublished = problem(409, 'never_published', {
  en: 'Only a published opportunity can be closed.',
  fr: 'Seule une offre publiée peut être clôturée.',
});

export const listOpportunities = endpoint({
  method: 'GET',
  path: '/opportunities',
  summary: 'List open opportunities: newest first or, with a text, best first',
  audience: 'member',
  query: searchQuery.extend({
    contractType: z.enum(contractTypes).optional(),
    orgId: id.optional(),
    projectId: id.optional(),
  }),
  reply: resultsOf(opportunityCard.extend(explained)),
});

export const listManagedOpportunities = endpoint({
  method: 'GET',
  path: '/organisations/:id/opportunities',
  summary: 'List the opportunities of an organisation that you run, drafts and closed ones included',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(managedOpportunity),
});

export const getOpportunity = endpoint({
  method: 'GET',
  path: '/opportunities/:id',
  summary: 'Read an opportunity',
  audience: 'member',
  reply: opportunity,
});

export const createOpportunity = endpoint({
  method: 'POST',
  path: '/opportunities',
  summary: 'Create an opportunity for an organisation that you run',
  audience: 'member',
  creates: true,
  perDay: 300,
  body: opportunityInput.safeExtend({ orgId: id }),
  reply: opportunity,
});

export const replaceOpportunity = endpoint({
  method: 'PUT',
  path: '/opportunities/:id',
  summary: 'Rewrite an opportunity; only a gathered one may have no description, trade, contract, deadline or pay',
  audience: 'member',
  body: anyOpportunityInput,
  reply: opportunity,
});

export const setOpportunityStatus = endpoint({
  method: 'PATCH',
  path: '/opportunities/:id',
  summary: 'Open or close an opportunity',
  audience: 'member',
  body: z.object({ status: z.enum(['open', 'closed']) }),
  reply: opportunity,
});

export const deleteOpportunity = endpoint({
  method: 'DELETE',
  path: '/opportunities/:id',
  summary: 'Delete an opportunity; applicants keep their history and are told',
  audience: 'member',
});
