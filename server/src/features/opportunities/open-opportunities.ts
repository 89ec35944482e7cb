import type { Query, Reply } from '@coulisses/contract/core/endpoint';
import type { listOpportunities } from '@coulisses/contract/opportunities';
import type { Reason } from '@coulisses/contract/search-query';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Reading, Tables } from '../../platform/db/database.ts';
import { preparedNewestFirst } from '../../platform/db/paging.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { type Cap, capOf, isInArea } from '../search-index/area.ts';
import { findEntries, type Search } from '../search-index/find.ts';
import { explain } from '../search-index/reasons.ts';
import { inOrder } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { cardColumns, cardsById, shapeCards } from './queries.ts';

type Filters = Query<typeof listOpportunities>;
/** The filters that a column must equal. */
type Columns = Omit<Filters, 'q' | 'cursor' | 'radiusKm'>;
type Listed = Reply<typeof listOpportunities>;

const nothingRead = { trade: null, place: null, ignored: [] };
const nothingSought = { words: [], tradeIds: [] };

export function stillOpen(
  { db, now }: Pick<Reading, 'db' | 'now'>,
  equal: Columns,
): SelectQueryBuilder<Tables, 'opportunities', object> {
  return db
    .selectFrom('opportunities')
    .where((eb) => eb.and({ ...equal, status: 'open' }))
    .where('closesAt', '>', now)
    .where(visibleTo(undefined, 'opportunities.id', 'opportunities.orgId'));
}

export function opportunitySearch(read: Reading, viewer: { id: string }, query: Filters): Search {
  const { q, cursor, cityId, radiusKm, ...equal } = query;
  const open = stillOpen(read, equal).select('id');
  const where = [sql<boolean>`exists ${open.where('id', '=', sql.ref<string>('matches.id'))}`];
  return { viewer, kind: 'opportunity', query, facets: { field: query.field, contract: query.contractType }, where };
}

const newestOpen = preparedNewestFirst(
  (db, { now, x, y, z, rim, ...equal }: Columns & Partial<Cap> & { now: number }) =>
    stillOpen({ db, now }, equal)
      .select(cardColumns)
      .$if(rim !== undefined, (open) => open.where(isInArea('opportunities.id', { x, y, z, rim } as Cap))),
  'publicationId',
);

export async function openOpportunities(read: Reading, viewerId: string, query: Filters): Promise<Listed> {
  const { q, cursor, cityId, radiusKm = 0, ...equal } = query;
  if (q.trim() !== '') return bestFirst(read, viewerId, query);
  const centre = cityId && radiusKm > 0 ? chosenCity(cityId) : undefined;
  const place = centre ? capOf({ ...centre, radiusKm }) : { cityId };
  const page = await newestOpen(read, { ...equal, ...place, now: read.now }, cursor);
  const around = { sought: nothingSought, centre };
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
