import type { Feature } from '../../platform/feature.ts';
import { sweep } from '../../platform/jobs/sweep.ts';
import { continueAnnouncement } from './announce.ts';
import { routes } from './routes.ts';

export const notifications: Feature = { routes, jobs: [continueAnnouncement, sweep('pushes'), sweep('pushReceipts')] };
