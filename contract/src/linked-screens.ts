/** The first segment of each address that the phone app opens in place of a browser. The website's pages stay there. */
export const linkedScreens: string[] = [
  'applications',
  'events',
  'messages',
  'opportunities',
  'organisations',
  'people',
  'posts',
  'projects',
  'sign-in',
  'works',
];
