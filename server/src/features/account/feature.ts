import type { Feature } from '../../platform/feature.ts';
import { scrubDatabase } from './delete-account.ts';
import { routes } from './routes.ts';

export const account: Feature = { routes, jobs: [scrubDatabase] };
