import { getOrganisation } from '@coulisses/contract/organisations';
import { type Route, route } from '../../platform/http/route.ts';
import { visibleOrganisation } from './access.ts';
import { loadOrganisation } from './queries.ts';

export const routes: Route[] = [
  route(getOrganisation, async ({ params, viewer, read }) =>
    loadOrganisation(read, viewer, await visibleOrganisation(read, params.id)),
  ),
];
