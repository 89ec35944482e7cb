import { notAllowed } from '@coulisses/contract/core/problem';
import type { CareerEntry } from '@coulisses/contract/profiles';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { UserRow, WorkRow } from './tables.ts';

export async function visibleUser({ db }: Reading, id: string): Promise<UserRow> {
  return found(await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst());
}

/** Every change to a profile takes this lock first, which keeps its limits and its search entry true. */
export async function lockOwnProfile({ db }: Transaction, viewer: Viewer): Promise<UserRow> {
  return found(
    await db.selectFrom('users').selectAll().where('id', '=', viewer.id).forNoKeyUpdate().executeTakeFirst(),
  );
}

export async function visibleWork({ db }: Reading, id: string): Promise<WorkRow> {
  return found(await db.selectFrom('works').selectAll().where('id', '=', id).executeTakeFirst());
}

export async function lockOwnWork(tx: Transaction, viewer: Viewer, id: string): Promise<WorkRow> {
  await lockOwnProfile(tx, viewer);
  const work = await visibleWork(tx, id);
  if (work.userId !== viewer.id) throw new Refusal(notAllowed);
  return work;
}

export async function ownCareerEntry({ db }: Reading, viewer: Viewer, id: string): Promise<CareerEntry> {
  return found(
    await db
      .selectFrom('careerEntries')
      .selectAll()
      .where('id', '=', id)
      .where('userId', '=', viewer.id)
      .executeTakeFirst(),
  );
}
