import * as z from 'zod';
import { citySummary } from './cities.ts';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem, saying } from './core/problem.ts';
import { amount, currency, date, id, instant, line, paragraphs } from './core/values.ts';
import { field } from './fields.ts';
import { applicationStatuses } from './rules/application-status.ts';
import { searchQuery } from './search.ts';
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

export const employmentKinds = ['permanent', 'fixed-term', 'cddu'] as const;
export type EmploymentKind = (typeof employmentKinds)[number];

export const payUnits = ['hour', 'day', 'performance', 'week', 'month', 'year', 'page', 'total'] as const;
export type PayUnit = (typeof payUnits)[number];

export const pay = z.discriminatedUnion('kind', [
  z
    .object({ kind: z.literal('amount'), min: amount, max: amount.nullish(), currency, unit: z.enum(payUnits) })
    .refine(({ min, max }) => !max || max >= min, {
      path: ['max'],
      ...saying({ en: 'This cannot be below the minimum.', fr: 'Ce montant ne peut pas être inférieur au minimum.' }),
    }),
  z.object({ kind: z.literal('agreement') }),
  z.object({ kind: z.literal('unpaid') }),
]);
export type Pay = z.infer<typeof pay>;

const entryFee = z.object({ amount, currency });
export type EntryFee = z.infer<typeof entryFee>;

/** `archived` is what a deleted opportunity becomes when people have applied: only they still see it. */
export const opportunityStatuses = ['draft', 'open', 'closed', 'archived'] as const;
export type OpportunityStatus = (typeof opportunityStatuses)[number];

export const opportunityCard = z.object({
  id: z.string(),
  /** That of an archived opportunity may no longer exist. */
  organisation: organisationSummary,
  title: z.string(),
  field,
  tradeId: z.string(),
  contractType: z.enum(contractTypes),
  employmentKind: z.enum(employmentKinds).nullable(),
  city: citySummary,
  deadline: z.string(),
  /** Midnight at the end of the deadline, in the city's time zone. */
  closesAt: instant,
  startsOn: z.string().nullable(),
  endsOn: z.string().nullable(),
  pay,
  entryFee: entryFee.nullable(),
  status: z.enum(opportunityStatuses),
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
  viewerIsAdmin: z.boolean(),
  /** For admins only. */
  applicantCount: z.number().nullable(),
});
export type Opportunity = z.infer<typeof opportunity>;

export const opportunityInput = z
  .object({
    title: line({ min: 2, max: 120 }),
    description: paragraphs({ min: 1, max: 8000 }),
    requirements: paragraphs({ max: 4000 }).default(''),
    projectId: id.nullable().default(null),
    field,
    tradeId,
    contractType: z.enum(contractTypes),
    employmentKind: z.enum(employmentKinds).nullable().default(null),
    cityId: id,
    deadline: date,
    startsOn: date.nullable().default(null),
    endsOn: date.nullable().default(null),
    pay,
    entryFee: entryFee.nullable().default(null),
    status: z.enum(['draft', 'open', 'closed']),
  })
  .refine(({ startsOn, endsOn }) => !startsOn || !endsOn || endsOn >= startsOn, {
    path: ['endsOn'],
    ...saying({
      en: 'The last day cannot be before the first.',
      fr: 'Le dernier jour ne peut pas précéder le premier.',
    }),
  });
export type OpportunityInput = z.infer<typeof opportunityInput>;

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
  summary: 'List open opportunities, newest first',
  audience: 'member',
  query: searchQuery.extend({
    contractType: z.enum(contractTypes).optional(),
    orgId: id.optional(),
    projectId: id.optional(),
  }),
  reply: pageOf(opportunityCard),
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
  body: opportunityInput.safeExtend({ orgId: id }),
  reply: opportunity,
});

export const replaceOpportunity = endpoint({
  method: 'PUT',
  path: '/opportunities/:id',
  summary: 'Rewrite an opportunity',
  audience: 'member',
  body: opportunityInput,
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
