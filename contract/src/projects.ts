import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { endsBeforeStart, problem, saying } from './core/problem.ts';
import { date, id, line, paragraphs, setOf } from './core/values.ts';
import { field } from './fields.ts';
import { organisationSummary, personSummary, projectStatuses, projectSummary } from './summaries.ts';
import { image, imageDescriptions } from './uploads.ts';

export const projectLimits = { gallery: 12, perOwner: 500 };

const owner = z.discriminatedUnion('type', [
  z.object({ type: z.literal('user'), person: personSummary }),
  z.object({ type: z.literal('org'), organisation: organisationSummary }),
]);

export const projectCard = projectSummary.extend({ owner });
export type ProjectCard = z.infer<typeof projectCard>;

const project = projectCard.extend({
  summary: z.string(),
  startsOn: z.string().nullable(),
  endsOn: z.string().nullable(),
  cover: image.nullable(),
  gallery: z.array(image),
  /** Its owner, or an admin of the organisation that owns it. */
  viewerRuns: z.boolean(),
  /** Those who run it and those credited on it. */
  viewerInTeam: z.boolean(),
});
export type Project = z.infer<typeof project>;

const projectInput = z
  .object({
    title: line({ min: 2, max: 100 }),
    summary: paragraphs({ max: 2000 }).default(''),
    status: z.enum(projectStatuses),
    field,
    startsOn: date.nullable().default(null),
    endsOn: date.nullable().default(null),
    coverId: id.nullable().default(null),
    imageIds: setOf(id).max(projectLimits.gallery).default([]),
    imageDescriptions: imageDescriptions.default({}),
  })
  .refine(({ startsOn, endsOn }) => !startsOn || !endsOn || endsOn >= startsOn, {
    path: ['endsOn'],
    ...saying(endsBeforeStart),
  });
export type ProjectInput = z.infer<typeof projectInput>;

export const notInTeam = problem(403, 'not_in_team', {
  en: 'Only a project’s team can link to it.',
  fr: 'Seule l’équipe d’un projet peut y associer un contenu.',
});

export const createProject = endpoint({
  method: 'POST',
  path: '/projects',
  summary: 'Create a project, your own or that of an organisation that you run',
  audience: 'member',
  creates: true,
  body: projectInput.safeExtend({ orgId: id.nullish() }),
  reply: project,
});

export const getProject = endpoint({
  method: 'GET',
  path: '/projects/:id',
  summary: 'Read a project',
  audience: 'member',
  reply: project,
});

export const replaceProject = endpoint({
  method: 'PUT',
  path: '/projects/:id',
  summary: 'Rewrite a project that you run',
  audience: 'member',
  body: projectInput,
  reply: project,
});

export const deleteProject = endpoint({
  method: 'DELETE',
  path: '/projects/:id',
  summary: 'Delete a project that you run; its crew keep their credits as plain text',
  audience: 'member',
});

export const listProjects = endpoint({
  method: 'GET',
  path: '/projects',
  summary: 'List the projects of a person or an organisation, newest first',
  audience: 'member',
  query: pageQuery.extend({ ownerId: id }),
  reply: pageOf(projectCard),
});

export const listMyProjects = endpoint({
  method: 'GET',
  path: '/me/projects',
  summary: 'List the projects whose team you are in, and so can link to, newest first',
  audience: 'member',
  /** `only=run` leaves out those on which you are merely credited. */
  query: pageQuery.extend({ only: z.literal('run').optional() }),
  reply: pageOf(projectCard),
});
