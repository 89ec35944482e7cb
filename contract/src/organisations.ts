import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { id, line, paragraphs } from './core/values.ts';
import { field, fieldChoice } from './fields.ts';
import { organisationSummary, organisationTypes } from './summaries.ts';

export const organisationLimits = { team: 300, perPerson: 50 };

export const roles = ['admin', 'member'] as const;
export type Role = (typeof roles)[number];

export const organisationBasics = z.object({
  name: line({ min: 2, max: 100 }),
  type: z.enum(organisationTypes),
  description: paragraphs({ max: 2000 }).default(''),
});

const organisationInput = organisationBasics.extend({
  cityId: id,
  fields: fieldChoice,
  logoId: id.nullable().default(null),
});
export type OrganisationInput = z.infer<typeof organisationInput>;

const organisation = organisationSummary.extend({
  description: z.string(),
  fields: z.array(field),
  /** The admin who receives its messages. */
  contactId: z.string(),
  /** False while each admin is suspended, or across a block from the viewer. */
  canMessage: z.boolean(),
  /** The percentage of its applicants whom it answers, once it has had enough of them. */
  answerRate: z.number().nullable(),
  viewerRole: z.enum(roles).nullable(),
});
export type Organisation = z.infer<typeof organisation>;

export const contactNotAdmin = problem(409, 'contact_not_admin', {
  en: 'The contact must be one of the admins.',
  fr: 'Le contact doit être l’une des personnes qui administrent la structure.',
});
export const tooManyOrganisations = problem(409, 'too_many_organisations', {
  en: 'You can belong to at most {limit, number} organisations.',
  fr: 'Vous ne pouvez pas faire partie de plus de {limit, number} structures.',
});

export const createOrganisation = endpoint({
  method: 'POST',
  path: '/organisations',
  summary: 'Create an organisation, as its first admin',
  audience: 'member',
  creates: true,
  perDay: 100,
  body: organisationInput,
  reply: organisation,
});

export const createProjectOrganisation = endpoint({
  method: 'POST',
  path: '/projects/:id/organisation',
  summary: 'Create an organisation named after your own project, and hand the project to it',
  audience: 'member',
  creates: true,
  reply: organisation,
});

export const getOrganisation = endpoint({
  method: 'GET',
  path: '/organisations/:id',
  summary: 'Read an organisation’s page',
  audience: 'member',
  reply: organisation,
});

export const replaceOrganisation = endpoint({
  method: 'PUT',
  path: '/organisations/:id',
  summary: 'Rewrite the page of an organisation that you run',
  audience: 'member',
  body: organisationInput.extend({ contactId: id.optional() }),
  reply: organisation,
});

export const deleteOrganisation = endpoint({
  method: 'DELETE',
  path: '/organisations/:id',
  summary: 'Delete an organisation that you run; applicants and crews keep their history',
  // A suspended last admin must be able to leave.
  audience: 'account',
});
