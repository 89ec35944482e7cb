import type { Query, Reply } from '@coulisses/contract/core/endpoint';
import type { listOpportunities } from '@coulisses/contract/opportunities';
import type { Reason } from '@coulisses/contract/search-query';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Reading, Tables } from '../../platform/db/database.ts';
import { newestFirst } from '../../platform/db/paging.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { isInArea } from '../search-index/area.ts';
import { findEntries, type Search } from '../search-index/find.ts';
import { explain } from '../search-index/reasons.ts';
import { inOrder } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { cardColumns, cardsById, shapeCards } from './queries.ts';

type Filters = Query<typeof listOpportunities>;
type Listed = Reply<typeof listOpportunities>;

const nothingRead = { trade: null, place: null, ignored: [] };
const nothingSought = { words: [], tradeIds: [] };

export function stillOpen(
  { db, now }: Reading,
  { q, cursor, cityId, radiusKm, ...equal }: Filters,
): SelectQueryBuilder<Tables, 'opportunities', object> {
  const open = db
    .selectFrom('opportunities')
    .where((eb) => eb.and({ ...equal, status: 'open' }))
    .where('closesAt', '>', now)
    .where(visibleTo(undefined, 'opportunities.id', 'opportunities.orgId'));
  if (!cityId) return open;
  return radiusKm
    ? open.where(isInArea('opportunities.id', { ...chosenCity(cityId), radiusKm }))
    : open.where('cityId', '=', cityId);
}

export function opportunitySearch(read: Reading, viewer: { id: string }, query: Filters): Search {
  const open = stillOpen(read, { ...query, cityId: undefined }).select('id');
  const where = [sql<boolean>`exists ${open.where('id', '=', sql.ref<string>('matches.id'))}`];
  return { viewer, kind: 'opportunity', query, facets: { field: query.field, contract: query.contractType }, where };
}

export async function openOpportunities(read: Reading, viewerId: string, query: Filters): Promise<Listed> {
  if (query.q.trim() !== '') return bestFirst(read, viewerId, query);
  const page = await newestFirst(stillOpen(read, query).select(cardColumns), 'publicationId', query.cursor);
  const around = {
    sought: nothingSought,
    centre: query.cityId && query.radiusKm ? chosenCity(query.cityId) : undefined,
  };
  const cards = await shapeCards(read, viewerId, page.items);
  const items = cards.map((card) => Object.assign(card, explain(around, card.city.id, [])));
  return { items, nextCursor: page.nextCursor, understood: nothingRead };
}

async function bestFirst(read: Reading, viewerId: string, query: Filters): Promise<Listed> {
  const found = await findEntries(read, opportunitySearch(read, { id: viewerId }, query));
  const [cards, texts] = await Promise.all([
    cardsById(read, viewerId, found.items),
    read.db
      .selectFrom('opportunities')
      .select(['id', 'description', 'requirements'])
      .where('id', 'in', found.items)
      .execute(),
  ]);
  const items = inOrder(found.items, cards).map((card) => {
    const { description = '', requirements = '' } = texts.find(({ id }) => id === card.id) ?? {};
    const passages: Reason[] = [
      { kind: 'name', text: card.title },
      { kind: 'trade', text: card.tradeId ?? '' },
      { kind: 'owner', text: card.organisation?.name ?? card.source?.employer ?? '' },
      { kind: 'text', text: description },
      { kind: 'text', text: requirements },
    ];
    return { ...card, ...explain(found, card.city.id, passages) };
  });
  return { ...found, items };
}
