import * as z from 'zod';
import { availabilityState, lastDayTooEarly } from './availability.ts';
import { endpoint } from './core/endpoint.ts';
import { date } from './core/values.ts';
import { projectCard } from './projects.ts';
import { explained, resultsOf, searchQuery } from './search-query.ts';
import { organisationSummary, organisationTypes, personSummary } from './summaries.ts';

const foundPerson = personSummary.extend({
  ...explained,
  confirmedCredits: z.number(),
  workedWithViewer: z.boolean(),
  sharedCollaborators: z.number(),
  /** Only in a search with dates. */
  availability: availabilityState.nullable(),
});
export type FoundPerson = z.infer<typeof foundPerson>;

export const searchKinds = ['people', 'organisations', 'projects', 'opportunities'] as const;
export type SearchKind = (typeof searchKinds)[number];

/** One date alone is a single day. */
export const freeDates = { freeFrom: date.optional(), freeTo: date.optional() };

export function datesInOrder({ freeFrom, freeTo }: { freeFrom?: string; freeTo?: string }): boolean {
  return !freeFrom || !freeTo || freeFrom <= freeTo;
}

export const searchPeople = endpoint({
  method: 'GET',
  path: '/search/people',
  summary:
    'Find people by name, trade, skills, credits, works and bio; with dates, those who are findable and not busy',
  audience: 'member',
  query: searchQuery.extend(freeDates).refine(datesInOrder, { ...lastDayTooEarly, path: ['freeTo'] }),
  reply: resultsOf(foundPerson),
});

export const searchOrganisations = endpoint({
  method: 'GET',
  path: '/search/organisations',
  summary: 'Find organisations; a trade finds those with a member or an open opportunity in it',
  audience: 'member',
  query: searchQuery.extend({ type: z.enum(organisationTypes).optional() }),
  reply: resultsOf(organisationSummary.extend(explained)),
});

export const searchProjects = endpoint({
  method: 'GET',
  path: '/search/projects',
  summary: 'Find projects by title and summary',
  audience: 'member',
  query: searchQuery.pick({ q: true, field: true, cursor: true }),
  reply: resultsOf(projectCard.extend(explained)),
});
