import type { Feature } from '../../platform/feature.ts';
import { sweep } from '../../platform/jobs/sweep.ts';
import { checkSource, scheduleChecks } from './refresh.ts';
import { routes } from './routes.ts';

export const imports: Feature = { routes, jobs: [scheduleChecks, checkSource, sweep('imports')] };
