import { pageSize, type Reply } from '@coulisses/contract/core/endpoint';
import { type listForYou, nearbyKm } from '@coulisses/contract/saved';
import { sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { badCursor } from '../../platform/db/paging.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { stillOpen } from '../opportunities/open-opportunities.ts';
import { cardColumns, shapeCards } from '../opportunities/queries.ts';
import type { UserRow } from '../profiles/tables.ts';
import { capOf, isInArea } from '../search-index/area.ts';
import { explain } from '../search-index/reasons.ts';

export async function forYou(read: Reading, user: UserRow, cursor: string = ''): Promise<Reply<typeof listForYou>> {
  if (!/^((near|far)_\w+)?$/.test(cursor)) throw badCursor();
  const [startZone, before] = cursor.split('_');
  const tradeIds = [user.tradeId, ...fromJson(user.furtherTradeIds)];
  const centre = chosenCity(user.cityId);
  const near = isInArea('opportunities.id', capOf({ ...centre, radiusKm: nearbyKm }));
  const managed = read.db
    .selectFrom('memberships')
    .select('role')
    .where('userId', '=', user.id)
    .where('role', '=', 'admin');
  const openToThem = stillOpen(read, {})
    .select([...cardColumns, 'publicationId'])
    .where((eb) => eb.not(eb.exists(managed.where('orgId', '=', sql.ref<string>('opportunities.orgId')))))
    .orderBy('publicationId', 'desc');

  const rows = [];
  for (const zone of startZone === 'far' ? ['far'] : ['near', 'far']) {
    if (rows.length > pageSize) break;
    const inZone = openToThem
      .where((eb) => (zone === 'near' ? near : eb.not(near)))
      .$if(zone === startZone, (rest) => rest.where('publicationId', '<', before ?? ''))
      .limit(pageSize + 1);
    // An index gives one trade's in order, where several trades' would all be read and sorted.
    const byTrade = await Promise.all([...new Set(tradeIds)].map((id) => inZone.where('tradeId', '=', id).execute()));
    const placed = byTrade.flat().map((row) => ({ ...row, position: `${zone}_${row.publicationId}` }));
    rows.push(...placed.sort((a, b) => (a.position < b.position ? 1 : -1)));
  }

  const cards = await shapeCards(read, user.id, rows.slice(0, pageSize));
  const sought = { words: [], tradeIds };
  return {
    items: cards.map((card) => ({
      ...card,
      ...explain({ sought, centre }, card.city.id, [{ kind: 'trade', text: card.tradeId ?? '' }]),
    })),
    nextCursor: rows.length > pageSize ? (rows[pageSize - 1]?.position ?? null) : null,
  };
}
