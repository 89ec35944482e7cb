import type { Feature } from '../../platform/feature.ts';
import { creditRoutes } from './credit-routes.ts';
import { routes } from './routes.ts';
import { workRoutes } from './work-routes.ts';

export const projects: Feature = { routes: [...routes, ...creditRoutes, ...workRoutes] };
