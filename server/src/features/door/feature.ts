import type { Feature } from '../../platform/feature.ts';
import { sweepDoorKeepers } from './keepers.ts';
import { routes } from './routes.ts';

export const door: Feature = { routes, jobs: [sweepDoorKeepers] };
