export const savedPhrases = {
  searches: { en: 'Saved searches', fr: 'Recherches enregistrées' },
  saveSearch: { en: 'Save this search', fr: 'Enregistrer cette recherche' },
};
