import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { id, line } from './core/values.ts';
import { projectCard } from './projects.ts';
import { creditStatuses } from './rules/credit-status.ts';
import { personSummary } from './summaries.ts';

export const creditLimits = { perProject: 500, perPerson: 500, roles: 5 };

const role = line({ min: 1, max: 80 });

export const credit = z.object({
  id: z.string(),
  person: personSummary,
  role: z.string(),
  status: z.enum(creditStatuses),
  /** Null when it is deleted, or hidden from the viewer. Its title and year remain, as plain text. */
  project: projectCard.nullable(),
  title: z.string(),
  year: z.number(),
  /** Null too when that person has left, or is hidden from the viewer. */
  confirmedBy: personSummary.nullable(),
  viewerCanAgree: z.boolean(),
  /** Its holder, or someone who runs the project. */
  viewerIsParty: z.boolean(),
});
export type Credit = z.infer<typeof credit>;

const collaborator = personSummary.extend({
  sharedProjects: z.number(),
  /** The viewer shares a confirmed credit with this person too. */
  workedWithViewer: z.boolean(),
});
export type Collaborator = z.infer<typeof collaborator>;

export const alreadyCredited = problem(409, 'already_credited', {
  en: 'This person already has this role on the project.',
  fr: 'Cette personne a déjà ce rôle sur le projet.',
});
export const roleChanged = problem(409, 'role_changed', {
  en: 'The role has changed to “{role}”. Check it before you agree.',
  fr: 'Le rôle est devenu « {role} ». Vérifiez-le avant d’accepter.',
});

export const proposeCredit = endpoint({
  method: 'POST',
  path: '/projects/:id/credits',
  summary: 'Invite a person in a role, on a project that you run, or claim a role for yourself',
  audience: 'member',
  creates: true,
  perDay: 500,
  body: z.object({ userId: id, role }),
  reply: credit,
});

export const listProjectCredits = endpoint({
  method: 'GET',
  path: '/projects/:id/credits',
  summary: 'List a project’s credits on one page; those not yet agreed show to their two sides only',
  audience: 'member',
  reply: pageOf(credit),
});

export const listPersonCredits = endpoint({
  method: 'GET',
  path: '/users/:id/credits',
  summary: 'List a person’s credits on one page, latest first; they alone see those not yet agreed',
  audience: 'member',
  reply: pageOf(credit),
});

export const getCredit = endpoint({
  method: 'GET',
  path: '/credits/:id',
  summary: 'Read a credit, as one of its two sides',
  audience: 'member',
  reply: credit,
});

export const agreeToCredit = endpoint({
  method: 'PUT',
  path: '/credits/:id/agreement',
  summary: 'Agree to a credit, in the role that you read',
  audience: 'member',
  body: z.object({ role }),
  reply: credit,
});

export const changeCreditRole = endpoint({
  method: 'PATCH',
  path: '/credits/:id',
  summary: 'Change a credit’s role, which the other side must agree to again',
  audience: 'member',
  body: z.object({ role }),
  reply: credit,
});

export const deleteCredit = endpoint({
  method: 'DELETE',
  path: '/credits/:id',
  summary: 'Take back or decline a credit, from either side',
  audience: 'member',
});

export const listCollaborators = endpoint({
  method: 'GET',
  path: '/users/:id/collaborators',
  summary: 'List the people that someone shares confirmed credits with; those you have worked with too come first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(collaborator),
});
