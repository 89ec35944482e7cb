import * as z from 'zod';
import { endpoint, pageOf } from './core/endpoint.ts';
import { languages } from './core/language.ts';
import { problem, saying } from './core/problem.ts';
import { email, id, instant } from './core/values.ts';

export const wrongCode = problem(400, 'wrong_code', {
  en: 'That code is wrong or has expired.',
  fr: 'Ce code est incorrect ou a expiré.',
});
export const tooManyTries = problem(429, 'too_many_tries', {
  en: 'Too many wrong codes. Open the link in the e-mail instead.',
  fr: 'Trop de codes incorrects. Ouvrez plutôt le lien reçu par e-mail.',
});
export const tooManyCodes = problem(429, 'too_many_codes', {
  en: 'Too many codes were sent to this address. Open the link in the last e-mail, or try again in an hour.',
  fr: 'Trop de codes ont été envoyés à cette adresse. Ouvrez le lien du dernier e-mail, ou réessayez dans une heure.',
});
export const deadLink = problem(400, 'dead_link', {
  en: 'This link has expired or was already used.',
  fr: 'Ce lien a expiré ou a déjà été utilisé.',
});

/** A browser asks for its refresh token in an HttpOnly cookie, out of reach of scripts. */
const useCookie = z.boolean().optional();
const secret = z.string().max(200);

export const mailedCode = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .refine((code) => /^\d{6}$/.test(code), saying({ en: 'Enter the six digits.', fr: 'Saisissez les six chiffres.' }));

const tokens = z.object({ accountId: z.string(), accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.infer<typeof tokens>;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Mail a sign-in code and link; name the request to send another for it',
  audience: 'public',
  body: z.object({ email, requestId: id.optional() }),
  reply: z.object({ requestId: z.string() }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange a code for a session',
  audience: 'public',
  body: z.object({
    requestId: id,
    code: mailedCode,
    useCookie,
  }),
  reply: tokens,
});

export const verifyLink = endpoint({
  method: 'POST',
  path: '/auth/link',
  summary: 'Exchange the token of a mailed link for a session',
  audience: 'public',
  body: z.object({ token: secret, useCookie }),
  reply: tokens,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  audience: 'public',
  body: z.object({ refreshToken: secret.optional(), useCookie }),
  reply: tokens,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End the session that a refresh token belongs to',
  audience: 'public',
  body: z.object({ refreshToken: secret.optional(), useCookie }),
});

export const setLanguage = endpoint({
  method: 'PUT',
  path: '/me/language',
  summary: 'Choose the language of mail and notifications',
  audience: 'account',
  body: z.object({ language: z.enum(languages) }),
});

/** The phone app has no browser. */
const device = z.object({ browser: z.string().nullable(), system: z.string().nullable() });
export type Device = z.infer<typeof device>;

const session = device.extend({ id: z.string(), current: z.boolean(), createdAt: instant, lastUsedAt: instant });
export type SessionSummary = z.infer<typeof session>;

export const listSessions = endpoint({
  method: 'GET',
  path: '/me/sessions',
  summary: 'List on one page the hundred devices that last used your account, this one first',
  audience: 'account',
  reply: pageOf(session),
});

export const deleteSession = endpoint({
  method: 'DELETE',
  path: '/me/sessions/:id',
  summary: 'Sign one of your devices out',
  audience: 'account',
});

export const deleteOtherSessions = endpoint({
  method: 'DELETE',
  path: '/me/sessions',
  summary: 'Sign out every device but this one',
  audience: 'account',
});
