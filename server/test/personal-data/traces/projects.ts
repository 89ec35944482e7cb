export const impersonal = Object.fromEntries(
  ['projects', 'credits', 'invitations', 'diplomas'].map((table) => [table, 'Its trace arrives with its routes.']),
);
