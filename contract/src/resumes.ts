import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { bio, careerEntryInput, careerKinds, linkInput, profileLimits, skill, workInput } from './profiles.ts';

export const maxResumeBytes = 20 * 1024 * 1024;
export const maxResumeEntries = 1000;

export const resumeSections = ['career', 'works', 'skills', 'links'] as const;
export type ResumeSection = (typeof resumeSections)[number];

export const sectionLimits: Record<ResumeSection, number> = { ...profileLimits, career: profileLimits.careerEntries };

export const resumeEntries = {
  career: careerEntryInput,
  works: workInput.pick({ title: true, year: true, role: true, description: true, link: true }),
  skills: z.object({ name: skill }),
  links: linkInput,
};
export type ResumeEntries = { [Section in ResumeSection]: z.infer<(typeof resumeEntries)[Section]>[] };

/** `known` is what the profile has already. */
const found = <Shape extends z.ZodRawShape>(shape: Shape) => z.array(z.object({ ...shape, known: z.boolean() }));

const resumePreview = z.object({
  career: found({
    kind: z.enum(careerKinds),
    title: z.string(),
    employer: z.string(),
    description: z.string(),
    startYear: z.number(),
    endYear: z.number().optional(),
  }),
  works: found({
    title: z.string(),
    year: z.number(),
    role: z.string(),
    description: z.string(),
    link: z.string().nullable(),
  }),
  skills: found({ name: z.string() }),
  links: found({ label: z.string(), url: z.string() }),
  /** Whole, so it may need shortening. Empty when the profile has a bio. */
  bio: z.string(),
  /** How many more entries each section of the profile takes. */
  room: z.record(z.enum(resumeSections), z.number()),
  leftOut: z.array(z.object({ what: z.string(), why: z.string() })),
});
export type ResumePreview = z.infer<typeof resumePreview>;

export const resumeTooLarge = problem(413, 'resume_too_large', {
  en: 'This file is over 20 MB. Unzip it, and choose Positions.csv, then Education.csv.',
  fr: 'Ce fichier dépasse 20 Mo. Décompressez-le, puis choisissez Positions.csv, et ensuite Education.csv.',
});
export const resumeTooLong = problem(413, 'resume_too_long', {
  en: 'This file has over {limit, number} entries, far more than a profile holds.',
  fr: 'Ce fichier compte plus de {limit, number} lignes, bien plus qu’un profil n’en contient.',
});
export const notResume = problem(415, 'not_resume', {
  en: 'No career was found in this file. Choose LinkedIn’s zip, one of its files such as Positions.csv with its own columns, or a JSON Resume.',
  fr: 'Aucun parcours dans ce fichier. Choisissez le zip de LinkedIn, l’un de ses fichiers comme Positions.csv avec ses colonnes d’origine, ou un JSON Resume.',
});
export const missingColumn = problem(415, 'missing_column', {
  en: 'This table lacks LinkedIn’s “{column}” column.',
  fr: 'Il manque à ce tableau la colonne « {column} » de LinkedIn.',
});
export const brokenJson = problem(415, 'broken_json', {
  en: 'This is not valid JSON: {reason}',
  fr: 'Ce fichier n’est pas du JSON valide : {reason}',
});

export const previewResume = endpoint({
  method: 'POST',
  path: '/me/imports',
  summary: 'Read a LinkedIn export, one of its CSV files or a JSON Resume; nothing is stored',
  audience: 'member',
  takesFile: true,
  reply: resumePreview,
});

const chosen = <Section extends ResumeSection>(section: Section) =>
  z.array(resumeEntries[section]).max(sectionLimits[section]).optional();

export const importResume = endpoint({
  method: 'POST',
  path: '/me/imports/entries',
  summary: 'Add entries of a preview to your profile, except those that it has; a bio only fills an empty one',
  audience: 'member',
  body: z.object({
    career: chosen('career'),
    works: chosen('works'),
    skills: chosen('skills'),
    links: chosen('links'),
    bio: bio.optional(),
  }),
  reply: z.object({ added: z.number() }),
});
