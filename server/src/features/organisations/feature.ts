import type { Feature } from '../../platform/feature.ts';
import { diplomaRoutes } from './diploma-routes.ts';
import { routes } from './routes.ts';
import { teamRoutes } from './team-routes.ts';

export const organisations: Feature = { routes: [...routes, ...teamRoutes, ...diplomaRoutes] };
