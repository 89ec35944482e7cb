import { searchOrganisations, searchPeople } from '@coulisses/contract/search';
import { mapPage } from '../../platform/db/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { findEntries } from '../search-index/find.ts';
import { inOrder, organisationsById, peopleById } from '../summaries/queries.ts';
import { worksInTrade } from './works-in-trade.ts';

export const routes: Route[] = [
  route(searchPeople, async ({ query: { q, cursor, tradeId, field, cityId }, read }) => {
    const page = await findEntries(read, {
      kind: 'person',
      q,
      cursor,
      facets: { trade: tradeId, field, city: cityId },
    });
    return mapPage(page, async (ids) => inOrder(ids, await peopleById(read, ids)));
  }),

  route(searchOrganisations, async ({ query: { q, cursor, tradeId, field, cityId }, read }) => {
    const where = tradeId ? worksInTrade(read, tradeId) : undefined;
    const page = await findEntries(read, { kind: 'organisation', q, cursor, facets: { field, city: cityId }, where });
    return mapPage(page, async (ids) => inOrder(ids, await organisationsById(read, ids)));
  }),
];
