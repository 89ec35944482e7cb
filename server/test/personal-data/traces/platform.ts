export const impersonal = {
  migrations: 'It names changes of the schema.',
  installation: 'It holds the server’s mode and secret.',
  backups: 'It marks a backup under way.',
  jobs: 'A payload holds ids of things, never a person’s id or text.',
  limitCounts: 'A count is kept under a keyed hash for a day at most. Deleting an account must not reset a cap.',
};
