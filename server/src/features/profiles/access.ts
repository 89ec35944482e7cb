import { notAllowed } from '@coulisses/contract/core/problem';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { CareerEntryRow, UserRow, WorkRow } from './tables.ts';

export async function visibleUser({ db }: Reading, viewer: Viewer, id: string): Promise<UserRow> {
  const user = db.selectFrom('users').selectAll().where('id', '=', id);
  return found(await user.where(visibleTo(viewer, 'users.id')).executeTakeFirst());
}

/** For addressing someone: their account cannot be deleted until the transaction ends. */
export async function holdUser(tx: Transaction, viewer: Viewer, id: string): Promise<UserRow> {
  await tx.db.selectFrom('users').select('id').where('id', '=', id).forKeyShare().execute();
  return visibleUser(tx, viewer, id);
}

/** Every change to a profile takes this lock first, which keeps its limits and its search entry true. */
export async function lockOwnProfile({ db }: Transaction, viewer: Viewer): Promise<UserRow> {
  return found(
    await db.selectFrom('users').selectAll().where('id', '=', viewer.id).forNoKeyUpdate().executeTakeFirst(),
  );
}

export async function visibleWork({ db }: Reading, viewer: Viewer, id: string): Promise<WorkRow> {
  const work = db.selectFrom('works').selectAll().where('id', '=', id);
  return found(await work.where(visibleTo(viewer, 'works.userId')).executeTakeFirst());
}

export async function lockOwnWork(tx: Transaction, viewer: Viewer, id: string): Promise<WorkRow> {
  await lockOwnProfile(tx, viewer);
  const work = await visibleWork(tx, viewer, id);
  if (work.userId !== viewer.id) throw new Refusal(notAllowed);
  return work;
}

export async function ownCareerEntry({ db }: Reading, viewer: Viewer, id: string): Promise<CareerEntryRow> {
  return found(
    await db
      .selectFrom('careerEntries')
      .selectAll()
      .where('id', '=', id)
      .where('userId', '=', viewer.id)
      .executeTakeFirst(),
  );
}

export async function lockOwnCareerEntry(tx: Transaction, viewer: Viewer, id: string): Promise<CareerEntryRow> {
  await lockOwnProfile(tx, viewer);
  return ownCareerEntry(tx, viewer, id);
}
