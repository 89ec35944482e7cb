export const publicPage = { en: 'Public page', fr: 'Page publique' };
