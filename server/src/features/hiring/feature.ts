import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';
import { lapseOptions } from './settle.ts';

export const hiring: Feature = { routes, jobs: [lapseOptions] };
