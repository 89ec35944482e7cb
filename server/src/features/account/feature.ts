import type { Feature } from '../../platform/feature.ts';
import { scrubDatabase } from '../../platform/jobs/scrub.ts';
import { routes } from './routes.ts';
import { scrubAccount } from './scrub-account.ts';

export const account: Feature = { routes, jobs: [scrubDatabase, scrubAccount] };
