import type { Job } from '../../platform/jobs/job.ts';
import { scrubDatabase } from '../../platform/jobs/scrub.ts';
import { mergeIndex } from '../search-index/merge-index.ts';

/** The search index keeps deleted words, those of earlier edits too, until it is merged. */
export const scrubAccount: Job<null> = {
  ...scrubDatabase,
  name: 'scrub-account',
  async run(services) {
    await mergeIndex.run(services, null);
    await scrubDatabase.run(services, null);
  },
};
