import type { LegalSection } from './legal-page.tsx';

export const contact: LegalSection[] = [
  {
    heading: { en: 'Help, abuse and your data', fr: 'Aide, abus et données personnelles' },
    text: {
      en: 'Write to {email}. In the app, the quickest way to report something is its own menu.',
      fr: 'Écrivez à {email}. Dans l’application, le plus rapide pour signaler un contenu est de passer par son menu.',
    },
  },
  {
    heading: { en: 'A ticket', fr: 'Un billet' },
    text: {
      en: 'The organiser named on the ticket handles changes and refunds. “My tickets”, above, sends lost tickets again.',
      fr: 'La structure indiquée sur le billet se charge des changements et des remboursements. « Mes billets », ci-dessus, renvoie les billets égarés.',
    },
  },
  {
    heading: { en: 'Deleting your account', fr: 'Supprimer votre compte' },
    text: {
      en: 'Sign in, in the app or on this site, and choose Profile, Settings, then Delete account.',
      fr: 'Connectez-vous, dans l’application ou sur ce site, puis choisissez Profil, Réglages et Supprimer le compte.',
    },
  },
  {
    heading: { en: 'Credits', fr: 'Crédits' },
    text: {
      en: 'The list of places is adapted from GeoNames (geonames.org), under the licence CC BY 4.0 (creativecommons.org/licenses/by/4.0).',
      fr: 'La liste des lieux est adaptée de GeoNames (geonames.org), sous licence CC BY 4.0 (creativecommons.org/licenses/by/4.0).',
    },
  },
];
