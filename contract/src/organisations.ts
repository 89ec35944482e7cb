import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import { line, paragraphs } from './core/values.ts';
import { field } from './fields.ts';
import { organisationSummary, organisationTypes } from './summaries.ts';

export const roles = ['admin', 'member'] as const;
export type Role = (typeof roles)[number];

export const organisationBasics = z.object({
  name: line({ min: 2, max: 100 }),
  type: z.enum(organisationTypes),
  description: paragraphs({ max: 2000 }).default(''),
});

const organisation = organisationSummary.extend({
  description: z.string(),
  fields: z.array(field),
  viewerRole: z.enum(roles).nullable(),
});
export type Organisation = z.infer<typeof organisation>;

export const getOrganisation = endpoint({
  method: 'GET',
  path: '/organisations/:id',
  summary: 'Read an organisation’s page',
  audience: 'member',
  reply: organisation,
});
