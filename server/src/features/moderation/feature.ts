import type { Feature } from '../../platform/feature.ts';
import { reportFilteredWords } from './report.ts';
import { sweepCases } from './retention.ts';
import { routes } from './routes.ts';

export const moderation: Feature = { routes, jobs: [reportFilteredWords, sweepCases] };
