import type { Feature } from '../../platform/feature.ts';
import { sweep } from '../../platform/jobs/sweep.ts';
import { continueAnnouncement } from './announce.ts';
import { routes } from './routes.ts';
import { sweepNotifications } from './sweep.ts';

export const notifications: Feature = {
  routes,
  jobs: [continueAnnouncement, sweepNotifications, sweep('pushes'), sweep('pushReceipts')],
};
