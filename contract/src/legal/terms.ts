import type { Phrase } from '../core/language.ts';

export interface LegalPage {
  title: Phrase;
  sections: { heading: Phrase; text: Phrase }[];
}

export const terms: LegalPage = {
  title: { en: 'Terms of use', fr: 'Conditions d’utilisation' },
  sections: [
    {
      heading: { en: 'Be who you say you are', fr: 'Dites vrai' },
      text: {
        en: 'Use the name that you work under, claim only work that you did, and speak only for organisations that let you.',
        fr: 'Utilisez le nom sous lequel vous travaillez, ne revendiquez que ce que vous avez fait et ne parlez qu’au nom des structures qui vous y autorisent.',
      },
    },
    {
      heading: { en: 'Your work stays yours', fr: 'Votre travail reste le vôtre' },
      text: {
        en: 'You keep every right in what you publish. You allow Coulisses to store it and show it to other members until you remove it. Publish only what you have the right to show.',
        fr: 'Vous conservez tous vos droits sur ce que vous publiez. Vous autorisez Coulisses à le conserver et à le montrer aux autres membres jusqu’à ce que vous le retiriez. Ne publiez que ce que vous avez le droit de montrer.',
      },
    },
    {
      heading: { en: 'Honest opportunities', fr: 'Des offres honnêtes' },
      text: {
        en: 'An opportunity describes real work, says what it pays or that it is unpaid, and shows any entry fee. What applicants send is for that recruitment alone.',
        fr: 'Une offre décrit un travail réel, indique sa rémunération ou son absence, et affiche tous les frais de dossier. Les candidatures reçues ne servent qu’à ce recrutement.',
      },
    },
    {
      heading: { en: 'No abuse', fr: 'Aucun abus' },
      text: {
        en: 'Harassment, hatred, scams and unlawful content are not tolerated. Such content is removed, and its author can be suspended.',
        fr: 'Le harcèlement, la haine, les arnaques et les contenus illicites ne sont pas tolérés. Ils sont retirés, et le compte qui les publie peut être suspendu.',
      },
    },
    {
      heading: { en: 'Leaving', fr: 'Partir' },
      text: {
        en: 'You can delete your account at any time from Settings, which says what is erased and what stays.',
        fr: 'Vous pouvez supprimer votre compte à tout moment depuis les réglages, qui précisent ce qui est effacé et ce qui reste.',
      },
    },
  ],
};
