import type { Job } from '../../platform/jobs/job.ts';
import { scrubDatabase } from '../../platform/jobs/scrub.ts';
import { purgeIndex } from '../search-index/merge-index.ts';

/** The search index keeps deleted words, those of earlier edits too, until it is merged. */
export const scrubAccount: Job<null> = {
  ...scrubDatabase,
  name: 'scrub-account',
  async run(services) {
    await purgeIndex(services.database);
    await scrubDatabase.run(services, null);
  },
};
