import { limitReached } from '@coulisses/contract/core/problem';
import { maxListsPerOrganisation, maxPeoplePerList } from '@coulisses/contract/talent-lists';
import type { Transaction } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';

/** The caller holds the organisation's lock. */
export async function addList({ db, now }: Transaction, orgId: string, name: string): Promise<string> {
  const kept = await db.selectFrom('talentLists').select('id').where('orgId', '=', orgId).execute();
  if (kept.length >= maxListsPerOrganisation)
    throw new Refusal(limitReached, { values: { limit: maxListsPerOrganisation } });
  const id = newId(now);
  await db.insertInto('talentLists').values({ id, orgId, name }).execute();
  return id;
}

/** The caller holds the list's lock. */
export async function putEntry({ db, now }: Transaction, listId: string, userId: string, note?: string): Promise<void> {
  await db
    .insertInto('talentListEntries')
    .values({ id: newId(now), listId, userId, note: note ?? '' })
    .onConflict((conflict) =>
      note === undefined ? conflict.doNothing() : conflict.columns(['userId', 'listId']).doUpdateSet({ note }),
    )
    .execute();
  const entries = db.selectFrom('talentListEntries').select('id').where('listId', '=', listId);
  if (await entries.limit(1).offset(maxPeoplePerList).executeTakeFirst())
    throw new Refusal(limitReached, { values: { limit: maxPeoplePerList } });
}
