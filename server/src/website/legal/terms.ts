import type { LegalSection } from './legal-page.tsx';

export const terms: LegalSection[] = [
  {
    heading: { en: 'Who you deal with', fr: 'Votre interlocuteur' },
    text: {
      en: 'This Coulisses is run by {operator}. Using it means accepting these terms. You must be at least 15, or have the agreement of a parent or guardian.',
      fr: 'Ce service Coulisses est édité par {operator}. L’utiliser, c’est accepter ces conditions. Il faut avoir au moins 15 ans, ou l’accord d’un parent ou d’un tuteur.',
    },
  },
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
    heading: { en: 'Reporting and contesting', fr: 'Signaler et contester' },
    text: {
      en: 'You can block anyone, and report a profile, a page, a post, an opportunity, an event or a message from its menu. A moderator decides. If something of yours is removed, you are told why and can contest it in the app.',
      fr: 'Vous pouvez bloquer n’importe qui, et signaler un profil, une page, une publication, une offre, un événement ou un message depuis son menu. La modération décide. Si l’un de vos contenus est retiré, vous en connaissez le motif et pouvez le contester dans l’application.',
    },
  },
  {
    heading: { en: 'Tickets and hiring', fr: 'Billets et embauches' },
    text: {
      en: 'The organiser of an event sells its tickets and answers for it, refunds included. A job is agreed between the people concerned: {operator} is neither their employer nor their agent.',
      fr: 'La structure qui organise un événement en vend les billets et en répond, remboursements compris. Une embauche se conclut entre les personnes concernées : {operator} n’est ni leur employeur ni leur agent.',
    },
  },
  {
    heading: { en: 'Leaving', fr: 'Partir' },
    text: {
      en: 'You can delete your account at any time from Settings, which says what is erased and what stays.',
      fr: 'Vous pouvez supprimer votre compte à tout moment depuis les réglages, qui précisent ce qui est effacé et ce qui reste.',
    },
  },
];
