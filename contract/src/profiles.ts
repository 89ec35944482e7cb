import * as z from 'zod';
import { citySummary } from './cities.ts';
import { endpoint } from './core/endpoint.ts';
import { endsBeforeStart, saying } from './core/problem.ts';
import { id, line, paragraphs, setOf, webAddress, year } from './core/values.ts';
import { diplomaSummary } from './diplomas.ts';
import { field, fieldChoice } from './fields.ts';
import { organisationSummary, projectSummary } from './summaries.ts';
import { tradeForm, tradeId } from './trades.ts';
import { image, imageDescriptions } from './uploads.ts';

export const profileLimits = { furtherTrades: 5, skills: 30, links: 8, careerEntries: 100, works: 200, workImages: 8 };

export const careerKinds = ['work', 'education'] as const;
export type CareerKind = (typeof careerKinds)[number];

const careerEntry = z.object({
  id: z.string(),
  kind: z.enum(careerKinds),
  title: z.string(),
  employer: z.string(),
  description: z.string(),
  startYear: z.number(),
  endYear: z.number().nullable(),
  /** Until its school has confirmed it, only its holder sees this. */
  diploma: diplomaSummary.nullable(),
});
export type CareerEntry = z.infer<typeof careerEntry>;

const work = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string(),
  year: z.number(),
  role: z.string(),
  description: z.string(),
  link: z.string().nullable(),
  images: z.array(image),
  project: projectSummary.nullable(),
});
export type Work = z.infer<typeof work>;

const link = z.object({ label: z.string(), url: z.string() });
export type ProfileLink = z.infer<typeof link>;

const profile = z.object({
  id: z.string(),
  displayName: z.string(),
  photoId: z.string().nullable(),
  tradeId: z.string(),
  tradeForm,
  furtherTradeIds: z.array(z.string()),
  fields: z.array(field),
  city: citySummary,
  bio: z.string(),
  skills: z.array(z.string()),
  links: z.array(link),
  career: z.array(careerEntry),
  works: z.array(work),
  organisations: z.array(organisationSummary),
});
export type Profile = z.infer<typeof profile>;

/** What a profile needs to be complete. */
export const identityInput = z.object({
  displayName: line({ min: 2, max: 60 }),
  tradeId,
  tradeForm: tradeForm.optional(),
  fields: fieldChoice,
  cityId: id,
  photoId: id.nullish(),
});

export const skill = line({ min: 1, max: 50 });

export const linkInput = z.object({ label: line({ max: 40 }).default(''), url: webAddress });

export const bio = paragraphs({ max: 500 });

export const getProfile = endpoint({
  method: 'GET',
  path: '/users/:id',
  summary: 'Read a person’s profile',
  audience: 'member',
  reply: profile,
});

export const updateProfile = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the given parts of your profile',
  audience: 'member',
  body: identityInput
    .extend({
      bio,
      furtherTradeIds: setOf(tradeId).max(profileLimits.furtherTrades),
      skills: setOf(skill).max(profileLimits.skills),
      links: z.array(linkInput).max(profileLimits.links),
    })
    .partial(),
  reply: profile,
});

export const careerEntryInput = z
  .object({
    kind: z.enum(careerKinds).default('work'),
    title: line({ min: 1, max: 120 }),
    employer: line({ min: 1, max: 120 }),
    description: paragraphs({ max: 2000 }).default(''),
    startYear: year,
    endYear: year.nullable().default(null),
  })
  .refine(({ startYear, endYear }) => endYear === null || endYear >= startYear, {
    path: ['endYear'],
    ...saying(endsBeforeStart),
  });

export const addCareerEntry = endpoint({
  method: 'POST',
  path: '/me/career',
  summary: 'Add a job or a course to your career',
  audience: 'member',
  creates: true,
  body: careerEntryInput,
  reply: careerEntry,
});

export const replaceCareerEntry = endpoint({
  method: 'PUT',
  path: '/me/career/:id',
  summary: 'Rewrite a career entry; a school that confirmed it is asked again',
  audience: 'member',
  body: careerEntryInput,
  reply: careerEntry,
});

export const deleteCareerEntry = endpoint({
  method: 'DELETE',
  path: '/me/career/:id',
  summary: 'Delete a career entry',
  audience: 'member',
});

export const workInput = z.object({
  title: line({ min: 1, max: 120 }),
  year,
  role: line({ min: 1, max: 80 }),
  description: paragraphs({ max: 1000 }).default(''),
  link: webAddress.nullable().default(null),
  projectId: id.nullable().default(null),
  imageIds: setOf(id).max(profileLimits.workImages).default([]),
  imageDescriptions: imageDescriptions.default({}),
});

export const addWork = endpoint({
  method: 'POST',
  path: '/works',
  summary: 'Add a work to your profile',
  audience: 'member',
  creates: true,
  body: workInput,
  reply: work,
});

export const getWork = endpoint({
  method: 'GET',
  path: '/works/:id',
  summary: 'Read a work',
  audience: 'member',
  reply: work,
});

export const replaceWork = endpoint({
  method: 'PUT',
  path: '/works/:id',
  summary: 'Rewrite one of your works',
  audience: 'member',
  body: workInput,
  reply: work,
});

export const deleteWork = endpoint({
  method: 'DELETE',
  path: '/works/:id',
  summary: 'Delete one of your works',
  audience: 'member',
});
