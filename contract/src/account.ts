import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import { languages } from './core/language.ts';
import { problem, saying } from './core/problem.ts';
import { field } from './fields.ts';
import { roles } from './organisations.ts';
import { organisationSummary, personSummary } from './summaries.ts';

const me = z.object({
  id: z.string(),
  email: z.string(),
  language: z.enum(languages),
  /** Null until onboarding is complete. */
  profile: personSummary.extend({ fields: z.array(field), countryCode: z.string() }).nullable(),
  organisations: z.array(organisationSummary.extend({ role: z.enum(roles) })),
});
export type Me = z.infer<typeof me>;

export const lastAdmin = problem(409, 'last_admin', {
  en: 'You are the last admin of {names}. Transfer your rights or delete the organisation first.',
  fr: 'Vous êtes la seule personne à administrer {names}. Transférez vos droits ou supprimez d’abord la structure.',
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'Read your account',
  audience: 'account',
  reply: me,
});

export const exportMyData = endpoint({
  method: 'GET',
  path: '/me/data',
  summary: 'Read everything stored about you, by feature',
  audience: 'account',
  reply: z.record(z.string(), z.unknown()),
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete your account',
  audience: 'account',
  body: z.object({
    confirm: z
      .string()
      .trim()
      .refine(
        (word): boolean => word === 'DELETE',
        saying({ en: 'Type DELETE, in capitals.', fr: 'Saisissez DELETE, en majuscules.' }),
      ),
  }),
});
