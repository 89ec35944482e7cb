import { type Expression, type SqlBool, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { visibleTo } from '../visibility/visible-to.ts';

/** Whether an organisation has a member or an open opportunity in a trade. Read live, so it is never stale. */
export function worksInTrade({ db, now }: Reading, column: string, tradeIds: string[]): Expression<SqlBool> {
  // From the memberships, which are far fewer than the people of a common trade.
  const practises = db
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql.ref<string>('memberships.userId'))
    .where((eb) =>
      eb.or([
        eb('tradeId', 'in', tradeIds),
        ...tradeIds.map((id) => sql<SqlBool>`"furtherTradeIds" like ${`%"${id}"%`}`),
      ]),
    );
  const byMember = db
    .selectFrom('memberships')
    .select('orgId')
    .where((eb) => eb.exists(practises))
    .where(visibleTo(undefined, 'memberships.userId'));
  const byOpportunity = db
    .selectFrom('opportunities')
    .select((eb) => eb.ref('orgId').$notNull().as('orgId'))
    .where('orgId', 'is not', null)
    .where('tradeId', 'in', tradeIds)
    .where('status', '=', 'open')
    .where('closesAt', '>', now)
    .where(visibleTo(undefined, 'opportunities.id'));
  return sql`${sql.ref(column)} in ${byMember.union(byOpportunity)}`;
}
