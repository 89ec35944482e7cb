export const applicationPhrases = {
  apply: { en: 'Apply', fr: 'Postuler' },
  application: { en: 'Application', fr: 'Candidature' },
  note: { en: 'Cover note', fr: 'Message de candidature' },
  shortlist: { en: 'Shortlist', fr: 'Présélectionner' },
  answerLeft: { en: 'Answer everyone left', fr: 'Répondre aux candidatures restantes' },
  sentOn: { en: 'Sent on {date}', fr: 'Envoyée le {date}' },
};
