import type { Body } from '@coulisses/contract/core/endpoint';
import { limitReached } from '@coulisses/contract/core/problem';
import { type Criteria, maxSavedSearches, type saveSearch } from '@coulisses/contract/saved';
import type { Transaction } from '../../platform/db/database.ts';
import { toJson } from '../../platform/db/json.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';
import { kinds } from './kinds.ts';
import type { SavedSearchRow } from './tables.ts';

/** The caller holds the person's profile. */
export async function addSearch(
  tx: Transaction,
  userId: string,
  { kind, query: given }: Body<typeof saveSearch>,
): Promise<string> {
  if (given.cityId) chosenCity(given.cityId, 'query.cityId');
  const query = toJson(kinds[kind].endpoint.query.parse(given) as Criteria);
  const kept = await tx.db.selectFrom('savedSearches').selectAll().where('userId', '=', userId).execute();
  const same = kept.find((search) => search.kind === kind && search.query === query);
  if (same) {
    await switchAlerts(tx, same, true);
    return same.id;
  }
  if (kept.length >= maxSavedSearches) throw new Refusal(limitReached, { values: { limit: maxSavedSearches } });
  const id = newId(tx.now);
  await tx.db
    .insertInto('savedSearches')
    .values({ id, userId, kind, query, ...fromNowOn(tx) })
    .execute();
  return id;
}

function fromNowOn({ now }: Transaction): Pick<SavedSearchRow, 'checkedUpTo' | 'dueAt'> {
  return { checkedUpTo: now, dueAt: now };
}

/** What came while they were off is not told afterwards. */
export async function switchAlerts(tx: Transaction, { id, dueAt }: SavedSearchRow, on: boolean): Promise<void> {
  if (on === (dueAt !== null)) return;
  await tx.db
    .updateTable('savedSearches')
    .set(on ? fromNowOn(tx) : { dueAt: null })
    .where('id', '=', id)
    .execute();
}

export async function removeSearch(tx: Transaction, id: string): Promise<void> {
  await tx.db.deleteFrom('savedSearches').where('id', '=', id).execute();
  await dropNotificationsAbout(tx, [id]);
}
