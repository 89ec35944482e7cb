import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';
import { refreshSeller } from './sellers.ts';

export const events: Feature = { routes, jobs: [refreshSeller] };
