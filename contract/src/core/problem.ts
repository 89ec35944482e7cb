import * as z from 'zod';
import { type Language, type Phrase, type PhraseValues, translate } from './language.ts';

/** A reason for refusing a request. */
export interface Problem {
  status: number;
  code: string;
  message: Phrase;
}

export function problem(status: number, code: string, message: Phrase): Problem {
  return { status, code, message };
}

export const problemReply = z.object({
  code: z.string(),
  message: z.string(),
  /** Messages by dotted field path, for showing beside each field. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ProblemReply = z.infer<typeof problemReply>;

export const invalidInput = problem(400, 'invalid_input', {
  en: 'Some of this could not be accepted.',
  fr: 'Certaines informations n’ont pas pu être acceptées.',
});
export const signedOut = problem(401, 'signed_out', {
  en: 'Please sign in again.',
  fr: 'Veuillez vous reconnecter.',
});
export const tokenExpired = problem(401, 'token_expired', {
  en: 'Your access has expired.',
  fr: 'Votre accès a expiré.',
});
export const profileIncomplete = problem(403, 'profile_incomplete', {
  en: 'Complete your profile first.',
  fr: 'Complétez d’abord votre profil.',
});
export const suspended = problem(403, 'suspended', {
  en: 'Your account is suspended.',
  fr: 'Votre compte est suspendu.',
});
export const notAllowed = problem(403, 'not_allowed', {
  en: 'You do not have the right to do this.',
  fr: 'Vous n’avez pas les droits nécessaires.',
});
export const notFound = problem(404, 'not_found', {
  en: 'This no longer exists, or is not open to you.',
  fr: 'Ce contenu n’existe plus, ou ne vous est pas accessible.',
});
export const limitReached = problem(409, 'limit_reached', {
  en: 'You can have at most {limit, number} of these.',
  fr: 'Vous ne pouvez pas en avoir plus de {limit, number}.',
});
export const requestTooLarge = problem(413, 'too_large', {
  en: 'This is too large to send.',
  fr: 'Cet envoi est trop volumineux.',
});
export const tooManyRequests = problem(429, 'too_many_requests', {
  en: 'Too many attempts. Try again later.',
  fr: 'Trop de tentatives. Réessayez plus tard.',
});
export const dailyLimitReached = problem(429, 'daily_limit_reached', {
  en: 'You can do this {limit, number} times a day. Try again tomorrow.',
  fr: 'Vous pouvez le faire {limit, number} fois par jour. Réessayez demain.',
});
export const serverError = problem(500, 'server_error', {
  en: 'Something went wrong. Try again.',
  fr: 'Une erreur est survenue. Réessayez.',
});

export const unavailable = problem(503, 'unavailable', serverError.message);

/** Options for a zod refinement whose message exists in every language. */
export function saying(phrase: Phrase, values?: PhraseValues): { params: { phrase: Phrase; values?: PhraseValues } } {
  return { params: { phrase, values } };
}

export const required: Phrase = { en: 'This is required.', fr: 'Ce champ est obligatoire.' };
export const endsBeforeStart: Phrase = {
  en: 'The end cannot be before the start.',
  fr: 'La fin ne peut pas précéder le début.',
};

const issuePhrases = {
  invalid: { en: 'This is not valid.', fr: 'Cette valeur n’est pas valide.' },
  tooFew: { en: 'Choose at least {limit, number}.', fr: 'Choisissez-en au moins {limit, number}.' },
  tooMany: { en: 'Choose at most {limit, number}.', fr: 'Choisissez-en au plus {limit, number}.' },
  tooLow: { en: 'Enter {limit} or more.', fr: 'Saisissez {limit} ou plus.' },
  tooHigh: { en: 'Enter {limit} or less.', fr: 'Saisissez {limit} ou moins.' },
} satisfies Record<string, Phrase>;

/** Words zod's issues in a language. Pass it as the `error` option of `safeParse`. */
export function issueMessages(language: Language): z.core.$ZodErrorMap {
  return (issue) => {
    if (issue.code === 'custom' && issue.params?.phrase) {
      return translate(issue.params.phrase, language, issue.params.values);
    }
    if (issue.input === undefined || issue.input === null || issue.input === '') return translate(required, language);
    if (issue.code === 'too_small' && issue.origin !== 'string') {
      const phrase = issue.origin === 'array' ? issuePhrases.tooFew : issuePhrases.tooLow;
      return translate(phrase, language, { limit: Number(issue.minimum) });
    }
    if (issue.code === 'too_big' && issue.origin !== 'string') {
      const phrase = issue.origin === 'array' ? issuePhrases.tooMany : issuePhrases.tooHigh;
      return translate(phrase, language, { limit: Number(issue.maximum) });
    }
    return translate(issuePhrases.invalid, language);
  };
}

/** The first message for each field, by dotted path. */
export function messagesByField(error: z.ZodError): Record<string, string> {
  return Object.fromEntries([...error.issues].reverse().map((issue) => [issue.path.join('.'), issue.message]));
}
