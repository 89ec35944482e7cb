import type { Feature } from '../../platform/feature.ts';
import { sweep } from '../../platform/jobs/sweep.ts';
import { routes } from './routes.ts';

export const sessions: Feature = { routes, jobs: [sweep('signInRequests'), sweep('sessions')] };
