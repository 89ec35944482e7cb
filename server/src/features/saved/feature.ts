import type { Feature } from '../../platform/feature.ts';
import { checkSearches, watchSearches } from './alert-searches.ts';
import { listRoutes } from './list-routes.ts';
import { routes } from './routes.ts';

export const saved: Feature = { routes: [...routes, ...listRoutes], jobs: [watchSearches, checkSearches] };
