import type { Phrase } from './core/language.ts';

/** The website's pages at `/terms`, `/privacy` and `/contact`, which the app opens too. */
export const legalTitles = {
  terms: { en: 'Terms of use', fr: 'Conditions d’utilisation' },
  privacy: { en: 'Privacy', fr: 'Confidentialité' },
  contact: { en: 'Contact', fr: 'Contact' },
} satisfies Record<string, Phrase>;

export type LegalPageName = keyof typeof legalTitles;
