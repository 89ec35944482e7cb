import * as z from 'zod';
import { citySummary } from './cities.ts';
import type { Phrase } from './core/language.ts';
import { field } from './fields.ts';
import { tradeForm } from './trades.ts';

/** A person as every list and byline shows them. */
export const personSummary = z.object({
  id: z.string(),
  displayName: z.string(),
  photoId: z.string().nullable(),
  tradeId: z.string(),
  tradeForm,
  city: citySummary,
});
export type PersonSummary = z.infer<typeof personSummary>;

/** All that is shown of someone across a block: not where they live now, nor how they look. */
export const namedPerson = personSummary.pick({ id: true, displayName: true }).extend({ photoId: z.null() });
export type NamedPerson = z.infer<typeof namedPerson>;

/** Someone in a history that outlasts a block. */
export const knownPerson = z.union([personSummary, namedPerson]);
export type KnownPerson = z.infer<typeof knownPerson>;

export const organisationTypes = ['company', 'production', 'school', 'other'] as const;
export type OrganisationType = (typeof organisationTypes)[number];

export const organisationTypeLabels: Record<OrganisationType, Phrase> = {
  company: { en: 'Company or troupe', fr: 'Compagnie' },
  production: { en: 'Production company', fr: 'Société de production' },
  school: { en: 'School', fr: 'École' },
  other: { en: 'Other organisation', fr: 'Autre structure' },
};

/** An organisation as every list and byline shows it. */
export const organisationSummary = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(organisationTypes),
  logoId: z.string().nullable(),
  city: citySummary,
});
export type OrganisationSummary = z.infer<typeof organisationSummary>;

export const projectStatuses = ['planned', 'active', 'done'] as const;
export type ProjectStatus = (typeof projectStatuses)[number];

/** A project as every link to it shows it. */
export const projectSummary = z.object({
  id: z.string(),
  title: z.string(),
  status: z.enum(projectStatuses),
  field,
  coverId: z.string().nullable(),
  /** Of its end, or else its start, or else its creation here. */
  year: z.number(),
});
export type ProjectSummary = z.infer<typeof projectSummary>;

export function nameOf(party: KnownPerson | OrganisationSummary): string {
  return 'displayName' in party ? party.displayName : party.name;
}
