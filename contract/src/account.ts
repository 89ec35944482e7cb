import * as z from 'zod';
import { endpoint, pageOf } from './core/endpoint.ts';
import { languages } from './core/language.ts';
import { problem, saying } from './core/problem.ts';
import { email, id } from './core/values.ts';
import { field } from './fields.ts';
import { roles } from './organisations.ts';
import { mailedCode } from './sessions.ts';
import { organisationSummary, personSummary } from './summaries.ts';

const me = z.object({
  id: z.string(),
  email: z.string(),
  language: z.enum(languages),
  /** Null until onboarding is complete. */
  profile: personSummary.extend({ fields: z.array(field), countryCode: z.string() }).nullable(),
  organisations: z.array(organisationSummary.extend({ role: z.enum(roles) })),
  suspended: z.boolean(),
  isModerator: z.boolean(),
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
  reply: 'application/json',
});

export const createArchiveLink = endpoint({
  method: 'POST',
  path: '/me/archive/link',
  summary: 'Get a path that downloads your archive for 60 seconds',
  audience: 'account',
  reply: z.object({ path: z.string() }),
});

export const followArchiveLink = endpoint({
  method: 'GET',
  path: '/archive',
  summary: 'Download a zip of your data, your files and your profile as JSON Resume',
  audience: 'public',
  query: z.object({ token: z.string().max(1000) }),
  reply: 'application/zip',
});

export const sameEmail = problem(409, 'same_email', {
  en: 'This is already your address.',
  fr: 'C’est déjà votre adresse.',
});
export const emailTaken = problem(409, 'email_taken', {
  en: 'Another account uses this address. Sign in to it, and change its address or delete it first.',
  fr: 'Un autre compte utilise cette adresse. Connectez-vous-y pour en changer l’adresse ou le supprimer.',
});
export const tooManyEmailTries = problem(429, 'too_many_email_tries', {
  en: 'Too many wrong codes. Start again, or try tomorrow.',
  fr: 'Trop de codes incorrects. Recommencez, ou réessayez demain.',
});

export const requestEmailChange = endpoint({
  method: 'POST',
  path: '/me/email/code',
  summary: 'Mail a code to the address that you want; name the request to send another for it',
  audience: 'account',
  body: z.object({ email, requestId: id.optional() }),
  reply: z.object({ requestId: z.string() }),
});

export const confirmEmailChange = endpoint({
  method: 'PUT',
  path: '/me/email',
  summary: 'Take the address that received this code; the old one is told',
  audience: 'account',
  body: z.object({ requestId: id, code: mailedCode }),
});

const soleCharge = z.object({
  organisation: organisationSummary,
  /** The rest of its team, any of whom can take over. */
  successors: z.array(personSummary),
  /** Why it cannot be deleted yet, and the way out. */
  obstacle: z.string().nullable(),
});
export type SoleCharge = z.infer<typeof soleCharge>;

export const listSoleCharges = endpoint({
  method: 'GET',
  path: '/me/sole-charges',
  summary: 'List on one page the organisations that you alone run, which keep your account from being deleted',
  audience: 'account',
  reply: pageOf(soleCharge),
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
