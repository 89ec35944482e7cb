import { day } from '../../platform/clock.ts';
import type { Job } from '../../platform/jobs/job.ts';
import { sweep } from '../../platform/jobs/sweep.ts';

/** The expiry of a case that is open or in force. */
export const never: number = Number.MAX_SAFE_INTEGER;

/** How long a dismissed or restored case is kept, with its evidence. */
export const settledLifeMs: number = 365 * day;

export const sweepCases: Job<null> = sweep('cases');
