import { searchOrganisations, searchPeople, searchProjects } from '@coulisses/contract/search';
import { type Route, route } from '../../platform/http/route.ts';
import { findOrganisations } from './organisations.ts';
import { findPeople } from './people.ts';
import { findProjects } from './projects.ts';

export const routes: Route[] = [
  route(searchPeople, ({ query, viewer, read }) => findPeople(read, viewer, query)),
  route(searchOrganisations, ({ query, viewer, read }) => findOrganisations(read, viewer, query)),
  route(searchProjects, ({ query, viewer, read }) => findProjects(read, viewer, query)),
];
