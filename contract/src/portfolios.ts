import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import { problem, saying } from './core/problem.ts';
import { email } from './core/values.ts';
import { documentSummary } from './uploads.ts';

export const maxPortfolioName = 40;

export const portfolioPath = (name: string): string => `/@${name}`;

export const cvFileName = (displayName: string): string => `CV ${displayName.replace(/[\\/:*?"<>|]/g, ' ').trim()}.pdf`;

export const portfolioName = z
  .string()
  .overwrite((typed) => typed.trim().toLowerCase().replace(/^@/, ''))
  .refine(
    (name) => name.length >= 3 && name.length <= maxPortfolioName && /^[a-z\d]+(-[a-z\d]+)*$/.test(name),
    saying(
      {
        en: 'Use 3 to {max} digits or unaccented letters, with hyphens between words.',
        fr: 'Utilisez de 3 à {max} chiffres ou lettres sans accent, avec des tirets entre les mots.',
      },
      { max: maxPortfolioName },
    ),
  );

const portfolio = z.object({
  /** A free one is suggested until one is saved. */
  name: z.string(),
  isPublic: z.boolean(),
  contactEmail: z.string().nullable(),
  url: z.string(),
});
export type Portfolio = z.infer<typeof portfolio>;

export const nameTaken = problem(409, 'name_taken', {
  en: 'This address is taken. Try adding your trade or your city.',
  fr: 'Cette adresse est déjà prise. Ajoutez-y votre métier ou votre ville.',
});

export const nameUnprintable = problem(422, 'name_unprintable', {
  en: 'The CV cannot print the script of this name. It needs a Latin spelling beside it, in the profile.',
  fr: 'Le CV ne sait pas imprimer l’écriture de ce nom. Il faut y joindre, dans le profil, sa transcription en alphabet latin.',
});

export const getPortfolio = endpoint({
  method: 'GET',
  path: '/portfolios/:id',
  summary: 'Read the settings of the public page of yourself, or of an organisation that you run',
  audience: 'member',
  reply: portfolio,
});

export const setPortfolio = endpoint({
  method: 'PUT',
  path: '/portfolios/:id',
  summary: 'Choose a public page’s address and contact, and switch it on or off',
  audience: 'member',
  body: z.object({
    name: portfolioName,
    isPublic: z.boolean().default(false),
    contactEmail: email.nullable().default(null),
  }),
  reply: portfolio,
});

export const getCv = endpoint({
  method: 'GET',
  path: '/me/cv',
  summary: 'Download your profile as a CV',
  audience: 'member',
  reply: 'application/pdf',
});

export const storeCv = endpoint({
  method: 'POST',
  path: '/me/cv',
  summary: 'Store your CV as it stands, as a document to attach to an application',
  audience: 'member',
  creates: true,
  reply: documentSummary.extend({ id: z.string() }),
});
