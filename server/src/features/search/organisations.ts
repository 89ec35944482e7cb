import type { Query, Reply } from '@coulisses/contract/core/endpoint';
import type { searchOrganisations } from '@coulisses/contract/search';
import type { Reading } from '../../platform/db/database.ts';
import { findEntries, type Search } from '../search-index/find.ts';
import { explain } from '../search-index/reasons.ts';
import { inOrder, organisationsById } from '../summaries/queries.ts';
import { worksInTrade } from './works-in-trade.ts';

type OrganisationQuery = Query<typeof searchOrganisations>;

export function organisationSearch(read: Reading, viewer: { id: string }, query: OrganisationQuery): Search {
  return {
    viewer,
    kind: 'organisation',
    query,
    facets: { field: query.field, type: query.type },
    worksIn: (tradeIds) => worksInTrade(read, 'matches.id', tradeIds),
  };
}

export async function findOrganisations(
  read: Reading,
  viewer: { id: string },
  query: OrganisationQuery,
): Promise<Reply<typeof searchOrganisations>> {
  const found = await findEntries(read, organisationSearch(read, viewer, query));
  const [organisations, texts] = await Promise.all([
    organisationsById(read, found.items),
    read.db.selectFrom('organisations').select(['id', 'description']).where('id', 'in', found.items).execute(),
  ]);
  const [tradeId] = found.sought.tradeIds;
  const items = inOrder(found.items, organisations).map((organisation) => {
    const { reasons, distanceKm } = explain(found, organisation.city.id, [
      { kind: 'name', text: organisation.name },
      { kind: 'text', text: texts.find(({ id }) => id === organisation.id)?.description ?? '' },
    ]);
    // What holds none of a trade's words was found through its team or its opportunities.
    const byTrade = tradeId && reasons.every(({ kind }) => kind === 'city');
    return {
      ...organisation,
      distanceKm,
      reasons: byTrade ? [{ kind: 'team' as const, text: '' }, ...reasons] : reasons,
    };
  });
  return { ...found, items };
}
