import type { Page } from '@coulisses/contract/core/endpoint';
import { limitReached } from '@coulisses/contract/core/problem';
import type { OpportunityCard } from '@coulisses/contract/opportunities';
import { maxSavedOpportunities } from '@coulisses/contract/saved';
import type { SelectQueryBuilder } from 'kysely';
import type { Reading, Tables, Transaction } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { cardsById } from '../opportunities/queries.ts';
import { inOrder } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';

function stillShown(
  { db }: Reading,
  userId: string,
): SelectQueryBuilder<Tables, 'savedOpportunities' | 'opportunities', { opportunityId: string }> {
  return db
    .selectFrom('savedOpportunities')
    .innerJoin('opportunities', 'opportunities.id', 'opportunityId')
    .select('opportunityId')
    .where('userId', '=', userId)
    .where('status', '!=', 'archived')
    .where(visibleTo(undefined, 'opportunities.id', 'opportunities.orgId'));
}

export async function savedCards(
  read: Reading,
  userId: string,
  cursor: string | undefined,
): Promise<Page<OpportunityCard>> {
  return mapPage(await newestFirst(stillShown(read, userId), 'savedOpportunities.id', cursor), async (rows) => {
    const ids = rows.map(({ opportunityId }) => opportunityId);
    return inOrder(ids, await cardsById(read, userId, ids));
  });
}

export async function isSaved(read: Reading, userId: string, id: string): Promise<boolean> {
  return (await stillShown(read, userId).where('opportunityId', '=', id).executeTakeFirst()) !== undefined;
}

/** The caller holds the person's profile. */
export async function addSaved(tx: Transaction, userId: string, opportunityId: string): Promise<void> {
  await tx.db
    .insertInto('savedOpportunities')
    .values({ id: newId(tx.now), userId, opportunityId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const oneTooMany = await stillShown(tx, userId).limit(1).offset(maxSavedOpportunities).executeTakeFirst();
  if (oneTooMany) throw new Refusal(limitReached, { values: { limit: maxSavedOpportunities } });
}

export async function removeSaved({ db }: Transaction, userId: string, id: string): Promise<void> {
  await db.deleteFrom('savedOpportunities').where('userId', '=', userId).where('opportunityId', '=', id).execute();
}
