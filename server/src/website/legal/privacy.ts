import type { LegalSection } from './legal-page.tsx';

export const privacy: LegalSection[] = [
  {
    heading: { en: 'Who answers for your data', fr: 'Qui répond de vos données' },
    text: {
      en: '{operator} is the controller, and can be reached at {email}. Coulisses shows no advertising, follows no one to other sites and sells no data.',
      fr: '{operator} est responsable du traitement et répond à l’adresse {email}. Coulisses n’affiche aucune publicité, ne suit personne sur d’autres sites et ne vend aucune donnée.',
    },
  },
  {
    heading: { en: 'What is kept, and why', fr: 'Ce qui est conservé, et pourquoi' },
    text: {
      en: 'To give you the service that you asked for: your e-mail address, your profile, what you publish, send and upload, your applications, dates and bookings, and the kind of device that you sign in on. To keep it safe, which is our legitimate interest: reports, blocks, and short-lived counts of requests by account and by network. A ticket buyer gives only a name and an e-mail address.',
      fr: 'Pour vous rendre le service demandé : votre adresse e-mail, votre profil, ce que vous publiez, envoyez et déposez, vos candidatures, dates et réservations, et le type d’appareil sur lequel vous vous connectez. Pour sa sécurité, qui est notre intérêt légitime : les signalements, les blocages et de brefs décomptes de requêtes par compte et par réseau. Pour un billet, seuls un nom et une adresse e-mail sont demandés.',
    },
  },
  {
    heading: { en: 'Who sees it', fr: 'Qui y a accès' },
    text: {
      en: 'Members see your profile and posts; visitors do only if you switch your public page on. An application is seen by the admins of the organisation. A conversation is seen by its two people, and a moderator sees only a message that is reported. Your e-mail address is shown to no one but an organiser from whom you book.',
      fr: 'Les membres voient votre profil et vos publications ; le public, seulement si vous activez votre page publique. Une candidature est vue par les admins de la structure. Une conversation n’est vue que de ses deux personnes, et la modération ne voit que le message signalé. Votre adresse e-mail n’est montrée qu’à la structure auprès de laquelle vous réservez.',
    },
  },
  {
    heading: { en: 'Who helps to run it', fr: 'Nos prestataires' },
    text: {
      en: 'Our host stores the data and our mail provider carries e-mail. Notifications reach a phone through Expo, then Apple or Google. Stripe takes card payments, and we never see a card. These last four may handle data in the United States.',
      fr: 'Notre hébergeur conserve les données et notre service de messagerie achemine les e-mails. Les notifications parviennent au téléphone par Expo, puis Apple ou Google. Stripe encaisse les paiements par carte, dont nous ne voyons jamais les numéros. Ces quatre derniers peuvent traiter des données aux États-Unis.',
    },
  },
  {
    heading: { en: 'For how long', fr: 'Pendant combien de temps' },
    text: {
      en: 'Until you remove it or delete your account. Cover notes and their documents are erased two years after the opportunity closes. Most notifications go after 180 days. A device is signed out after 180 days without use. After a deletion, what stays is the text of the messages that you sent, without your name; posts made for an organisation; and paid orders, which accounting needs.',
      fr: 'Jusqu’à ce que vous les retiriez ou supprimiez votre compte. Les lettres de motivation et leurs documents sont effacés deux ans après la clôture de l’offre. La plupart des notifications disparaissent après 180 jours. Un appareil est déconnecté après 180 jours sans usage. Après une suppression, il ne reste que le texte de vos messages, sans votre nom ; vos publications au nom d’une structure ; et les commandes payées, nécessaires à la comptabilité.',
    },
  },
  {
    heading: { en: 'Cookies', fr: 'Cookies' },
    text: {
      en: 'They serve only to keep you signed in, and to remember your language and a booking under way.',
      fr: 'Ils ne servent qu’à maintenir votre connexion et à retenir votre langue et une réservation en cours.',
    },
  },
  {
    heading: { en: 'Your rights', fr: 'Vos droits' },
    text: {
      en: 'In Settings you can download all your data, change your address and delete your account. To object to a use or have it restricted, or if you have no account, write to {email}. You can also complain to your data protection authority, which in France is the CNIL.',
      fr: 'Dans les réglages, vous pouvez télécharger toutes vos données, changer d’adresse et supprimer votre compte. Pour vous opposer à un traitement ou le faire limiter, ou si vous n’avez pas de compte, écrivez à {email}. Vous pouvez aussi saisir votre autorité de protection des données, la CNIL en France.',
    },
  },
];
