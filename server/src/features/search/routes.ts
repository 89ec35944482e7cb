import { searchOrganisations, searchPeople, searchProjects } from '@coulisses/contract/search';
import { sql } from 'kysely';
import { mapPage } from '../../platform/db/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { projectCardsById } from '../projects/queries.ts';
import { findEntries } from '../search-index/find.ts';
import { inOrder, organisationsById, peopleById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { worksInTrade } from './works-in-trade.ts';

export const routes: Route[] = [
  route(searchPeople, async ({ query: { q, cursor, tradeId, field, cityId }, viewer, read }) => {
    const page = await findEntries(read, {
      viewer,
      kind: 'person',
      q,
      cursor,
      facets: { trade: tradeId, field, city: cityId },
    });
    return mapPage(page, async (ids) => inOrder(ids, await peopleById(read, ids)));
  }),

  route(searchOrganisations, async ({ query: { q, cursor, tradeId, field, cityId, type }, viewer, read }) => {
    const where = tradeId ? worksInTrade(read, tradeId) : undefined;
    const page = await findEntries(read, {
      viewer,
      kind: 'organisation',
      q,
      cursor,
      facets: { field, city: cityId, type },
      where,
    });
    return mapPage(page, async (ids) => inOrder(ids, await organisationsById(read, ids)));
  }),

  route(searchProjects, async ({ query: { q, cursor, field }, viewer, read }) => {
    const page = await findEntries(read, {
      viewer,
      kind: 'project',
      q,
      cursor,
      facets: { field },
      where: (id) =>
        sql`exists (select 1 from projects where projects.id = ${id} and ${visibleTo(viewer, 'projects.ownerId')})`,
    });
    return mapPage(page, async (ids) => inOrder(ids, await projectCardsById(read, viewer, ids)));
  }),
];
