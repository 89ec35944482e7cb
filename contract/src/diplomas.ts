import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { id } from './core/values.ts';
import { organisationSummary, personSummary } from './summaries.ts';

/** A school's word on an education entry. Its id changes with the entry, so a school confirms only what it read. */
export const diplomaSummary = z.object({
  id: z.string(),
  school: organisationSummary,
  status: z.enum(['claimed', 'confirmed']),
  /** Null too when that person has left, or is hidden from the viewer. */
  confirmedBy: personSummary.nullable(),
});
export type DiplomaSummary = z.infer<typeof diplomaSummary>;

export const diploma = diplomaSummary.extend({
  person: personSummary,
  title: z.string(),
  startYear: z.number(),
  endYear: z.number().nullable(),
});
export type Diploma = z.infer<typeof diploma>;

export const notEducation = problem(400, 'not_education', {
  en: 'Only an education entry can be confirmed by a school.',
  fr: 'Seule une formation peut être confirmée par une école.',
});
export const notSchool = problem(400, 'not_school', {
  en: 'This organisation is not a school.',
  fr: 'Cette structure n’est pas une école.',
});
export const ownSchool = problem(403, 'own_school', {
  en: 'A school cannot confirm the education of someone who runs it.',
  fr: 'Une école ne peut pas confirmer la formation d’une personne qui l’administre.',
});

export const claimDiploma = endpoint({
  method: 'POST',
  path: '/diplomas',
  summary: 'Ask a school to confirm one of your education entries',
  audience: 'member',
  creates: true,
  perDay: 100,
  body: z.object({ careerEntryId: id, schoolId: id }),
  reply: diploma,
});

export const confirmDiploma = endpoint({
  method: 'PUT',
  path: '/diplomas/:id/confirmation',
  summary: 'Confirm an education entry, for a school that you run',
  audience: 'member',
  reply: diploma,
});

export const deleteDiploma = endpoint({
  method: 'DELETE',
  path: '/diplomas/:id',
  summary: 'Take back or decline a confirmation, from either side; the entry itself stays',
  audience: 'member',
});

export const listAlumni = endpoint({
  method: 'GET',
  path: '/organisations/:id/alumni',
  summary: 'List the education entries that a school has confirmed, newest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(diploma),
});
