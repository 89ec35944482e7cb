export const postPhrases = {
  post: { en: 'Post', fr: 'Publication' },
  write: { en: 'Write a post', fr: 'Écrire une publication' },
};
