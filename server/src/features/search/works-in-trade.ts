import { type Expression, type SqlBool, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { matching } from '../search-index/matching.ts';
import { facetTokens } from '../search-index/tokens.ts';
import { visibleTo } from '../visibility/visible-to.ts';

/** Whether an organisation has a member or an open opportunity in a trade. Read live, so it is never stale. */
export function worksInTrade({ db, engine, now }: Reading, column: string, tradeIds: string[]): Expression<SqlBool> {
  const terms = { all: [...facetTokens({ kind: 'person' }), { any: facetTokens({ trade: tradeIds }) }] };
  const byMember = db
    .selectFrom('memberships')
    .select('orgId')
    .where('userId', 'in', db.selectFrom(matching(engine, terms)).select('id'))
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
