import { tradeNames } from '@coulisses/contract/trades/catalogue';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { indexEntry } from '../search-index/entries.ts';

export async function indexProfile(tx: Transaction, userId: string): Promise<void> {
  const { db } = tx;
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const works = await db.selectFrom('works').select(['title', 'role']).where('userId', '=', userId).execute();
  const career = await db
    .selectFrom('careerEntries')
    .select(['title', 'employer'])
    .where('userId', '=', userId)
    .execute();
  const findable = await db
    .selectFrom('findablePeople')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const tradeIds = [user.tradeId, ...fromJson(user.furtherTradeIds)];
  await indexEntry(tx, {
    id: userId,
    kind: 'person',
    name: user.displayName,
    texts: [
      user.bio,
      ...tradeIds.flatMap(tradeNames),
      ...fromJson(user.skills),
      ...[...works, ...career].flatMap(Object.values),
    ],
    facets: { trade: tradeIds, field: fromJson(user.fields), city: user.cityId, findable: findable && 'yes' },
  });
}
