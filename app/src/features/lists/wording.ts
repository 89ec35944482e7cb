export const listPhrases = {
  lists: { en: 'Private lists', fr: 'Listes privées' },
  create: { en: 'New list', fr: 'Nouvelle liste' },
  rename: { en: 'Rename the list', fr: 'Renommer la liste' },
  size: {
    en: '{count, plural, =0 {No one yet} one {# person} other {# people}}',
    fr: '{count, plural, =0 {Personne pour l’instant} one {# personne} other {# personnes}}',
  },
  privacy: {
    en: 'Only the organisation’s admins see a list and its notes. No one is told that they are on it.',
    fr: 'Une liste et ses notes ne sont visibles que des admins de la structure. Les personnes qui y figurent n’en savent rien.',
  },
};
