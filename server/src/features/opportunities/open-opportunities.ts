import type { Page, Query } from '@coulisses/contract/core/endpoint';
import type { listOpportunities, OpportunityCard } from '@coulisses/contract/opportunities';
import { sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { hasWords } from '../search-index/find.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { cardColumns, shapeCards } from './queries.ts';

export async function openOpportunities(
  read: Reading,
  viewerId: string,
  { q, cursor, ...filters }: Query<typeof listOpportunities>,
): Promise<Page<OpportunityCard>> {
  let open = read.db
    .selectFrom('opportunities')
    .select(cardColumns)
    .where((eb) => eb.and({ ...filters, status: 'open' }))
    .where('closesAt', '>', read.now)
    .where(visibleTo(undefined, 'opportunities.id', 'opportunities.orgId'));
  if (q.trim() !== '') {
    const [id, orgId] = [sql.ref<string>('opportunities.id'), sql.ref<string>('opportunities.orgId')];
    open = open.where(hasWords(read, q, { kind: 'opportunity', id }, { kind: 'organisation', id: orgId }));
  }
  return mapPage(await newestFirst(open, 'publicationId', cursor), (rows) => shapeCards(read, viewerId, rows));
}
