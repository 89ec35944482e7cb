import type { Feature } from '../../platform/feature.ts';
import { scrubDatabase } from '../../platform/jobs/scrub.ts';
import { routes } from './routes.ts';

export const account: Feature = { routes, jobs: [scrubDatabase] };
