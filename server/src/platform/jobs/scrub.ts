import type { Job } from './job.ts';

/** Queued by whatever erases personal text. */
export const scrubDatabase: Job<null> = {
  name: 'scrub-database',
  coalesced: true,
  sweeps: true,
  run: ({ database }) => database.scrub(),
};
