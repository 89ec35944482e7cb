import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { id, searchText } from './core/values.ts';
import { field } from './fields.ts';
import { projectCard } from './projects.ts';
import { organisationSummary, organisationTypes, personSummary } from './summaries.ts';
import { tradeId } from './trades.ts';

export const searchQuery = pageQuery.extend({
  q: searchText.default(''),
  tradeId: tradeId.optional(),
  field: field.optional(),
  cityId: id.optional(),
});

export const searchPeople = endpoint({
  method: 'GET',
  path: '/search/people',
  summary: 'Find people by name, trade, skills, works and bio',
  audience: 'member',
  query: searchQuery,
  reply: pageOf(personSummary),
});

export const searchOrganisations = endpoint({
  method: 'GET',
  path: '/search/organisations',
  summary: 'Find organisations; a trade finds those with a member or an open opportunity in it',
  audience: 'member',
  query: searchQuery.extend({ type: z.enum(organisationTypes).optional() }),
  reply: pageOf(organisationSummary),
});

export const searchProjects = endpoint({
  method: 'GET',
  path: '/search/projects',
  summary: 'Find projects by title and summary',
  audience: 'member',
  query: searchQuery.omit({ tradeId: true, cityId: true }),
  reply: pageOf(projectCard),
});
