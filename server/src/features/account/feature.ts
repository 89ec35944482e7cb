import type { Feature } from '../../platform/feature.ts';
import { purgeDatabaseLog } from './delete-account.ts';
import { routes } from './routes.ts';

export const account: Feature = { routes, jobs: [purgeDatabaseLog] };
