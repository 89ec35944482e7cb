export const applicationPhrases = {
  apply: { en: 'Apply', fr: 'Postuler' },
  application: { en: 'Application', fr: 'Candidature' },
  note: { en: 'Cover note', fr: 'Message de candidature' },
  sentOn: { en: 'Sent on {date}', fr: 'Envoyée le {date}' },
};
