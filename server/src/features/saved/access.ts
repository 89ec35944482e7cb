import { notFound } from '@coulisses/contract/core/problem';
import type { SelectQueryBuilder } from 'kysely';
import type { Reading, Tables, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { visibleOpportunity } from '../opportunities/access.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { SavedSearchRow, TalentListRow } from './tables.ts';

/** It cannot be deleted until the transaction ends. */
export async function holdPublishedOpportunity(tx: Transaction, viewer: Viewer, id: string): Promise<void> {
  await tx.db.selectFrom('opportunities').select('id').where('id', '=', id).forKeyShare().execute();
  const { status } = await visibleOpportunity(tx, viewer, id);
  if (status !== 'open' && status !== 'closed') throw new Refusal(notFound);
}

export async function ownSearch({ db }: Reading, viewer: Viewer, id: string): Promise<SavedSearchRow> {
  const own = db.selectFrom('savedSearches').selectAll().where('userId', '=', viewer.id);
  return found(await own.where('id', '=', id).executeTakeFirst());
}

/** A list is for its organisation's admins. For anyone else, those on it included, it does not exist. */
export function listsKeptBy({ db }: Reading, viewer: Viewer): SelectQueryBuilder<Tables, 'talentLists', TalentListRow> {
  const managed = db
    .selectFrom('memberships')
    .select('orgId')
    .where('userId', '=', viewer.id)
    .where('role', '=', 'admin');
  return db
    .selectFrom('talentLists')
    .selectAll()
    .where('orgId', 'in', managed)
    .where(visibleTo(undefined, 'talentLists.orgId'));
}

export async function keptList(read: Reading, viewer: Viewer, id: string): Promise<TalentListRow> {
  return found(await listsKeptBy(read, viewer).where('id', '=', id).executeTakeFirst());
}

/** Every change to a list or to its people takes this lock first. */
export async function lockKeptList(tx: Transaction, viewer: Viewer, id: string): Promise<TalentListRow> {
  await tx.db.selectFrom('talentLists').select('id').where('id', '=', id).forUpdate().execute();
  return keptList(tx, viewer, id);
}
