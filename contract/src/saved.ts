import * as z from 'zod';
import { lastDayTooEarly } from './availability.ts';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { line } from './core/values.ts';
import { contractTypes, opportunityCard } from './opportunities.ts';
import { datesInOrder, freeDates, searchKinds } from './search.ts';
import { explained, searchQuery } from './search-query.ts';

export const maxSavedOpportunities = 500;
export const maxSavedSearches = 20;
/** How far from one's city "For you" looks first. */
export const nearbyKm = 50;

export const listForYou = endpoint({
  method: 'GET',
  path: '/me/for-you',
  summary: 'List the open opportunities in your trades: those near your city, then the others, each newest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(opportunityCard.extend(explained)),
});

const savedState = z.object({ saved: z.boolean() });
export type SavedState = z.infer<typeof savedState>;

export const listSavedOpportunities = endpoint({
  method: 'GET',
  path: '/saved/opportunities',
  summary: 'List the opportunities that you saved, closed ones included, last saved first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(opportunityCard),
});

export const getSavedState = endpoint({
  method: 'GET',
  path: '/saved/opportunities/:id',
  summary: 'Read whether you saved an opportunity',
  audience: 'member',
  reply: savedState,
});

export const saveOpportunity = endpoint({
  method: 'PUT',
  path: '/saved/opportunities/:id',
  summary: 'Save an opportunity',
  audience: 'member',
  reply: savedState,
});

export const unsaveOpportunity = endpoint({
  method: 'DELETE',
  path: '/saved/opportunities/:id',
  summary: 'Take an opportunity off your saved ones',
  audience: 'member',
  reply: savedState,
});

/** A kind of search ignores the filters that it does not take. */
const criteria = searchQuery
  .omit({ cursor: true })
  .extend({ q: line({ max: 200 }).max(200).default(''), contractType: z.enum(contractTypes).optional(), ...freeDates });
export type Criteria = z.infer<typeof criteria>;

const savedSearch = z.object({
  id: z.string(),
  kind: z.enum(searchKinds),
  query: criteria,
  /** Its text and filters, in words. */
  label: z.string(),
  alerts: z.boolean(),
});
export type SavedSearch = z.infer<typeof savedSearch>;

export const saveSearch = endpoint({
  method: 'POST',
  path: '/saved/searches',
  summary: 'Save a search, to be told of its new matches; saving it again gives the same one',
  audience: 'member',
  creates: true,
  body: z.object({
    kind: z.enum(searchKinds),
    query: criteria.refine(datesInOrder, { ...lastDayTooEarly, path: ['freeTo'] }),
  }),
  reply: savedSearch,
});

export const listSavedSearches = endpoint({
  method: 'GET',
  path: '/saved/searches',
  summary: 'List your saved searches, newest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(savedSearch),
});

export const getSavedSearch = endpoint({
  method: 'GET',
  path: '/saved/searches/:id',
  summary: 'Read one of your saved searches',
  audience: 'member',
  reply: savedSearch,
});

export const setSearchAlerts = endpoint({
  method: 'PATCH',
  path: '/saved/searches/:id',
  summary: 'Start or stop the alerts of a saved search',
  audience: 'member',
  body: z.object({ alerts: z.boolean() }),
  reply: savedSearch,
});

export const deleteSavedSearch = endpoint({
  method: 'DELETE',
  path: '/saved/searches/:id',
  summary: 'Delete a saved search',
  audience: 'member',
});
