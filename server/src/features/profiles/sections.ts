import { limitReached } from '@coulisses/contract/core/problem';
import { type careerEntryInput, profileLimits, type workInput } from '@coulisses/contract/profiles';
import type * as z from 'zod';
import type { Transaction } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { dropAttachments, setAttachments } from '../uploads/attachments.ts';
import { screenWords } from '../word-filter/filter.ts';
import { indexProfile } from './index-profile.ts';
import type { WorkRow } from './tables.ts';

// The lists on a profile. Each step expects the profile to be locked, and `id` to be new or the person's own.

export async function saveCareerEntry(
  tx: Transaction,
  userId: string,
  id: string,
  entry: z.infer<typeof careerEntryInput>,
): Promise<string> {
  await tx.db
    .insertInto('careerEntries')
    .values({ ...entry, id, userId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(entry))
    .execute();
  await checkLimit(tx, 'careerEntries', userId);
  await screenWords(tx, { kind: 'profile', id: userId }, entry);
  await indexProfile(tx, userId);
  return id;
}

export async function removeCareerEntry(tx: Transaction, userId: string, id: string): Promise<void> {
  await tx.db.deleteFrom('careerEntries').where('id', '=', id).execute();
  await indexProfile(tx, userId);
}

export async function saveWork(
  tx: Transaction,
  userId: string,
  id: string,
  input: z.infer<typeof workInput>,
): Promise<string> {
  const { imageIds, imageDescriptions, ...work } = input;
  await tx.db
    .insertInto('works')
    .values({ ...work, id, userId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(work))
    .execute();
  await checkLimit(tx, 'works', userId);
  await screenWords(tx, { kind: 'profile', id: userId }, input);
  await setAttachments(tx, {
    holderId: id,
    userId,
    kind: 'image',
    uploadIds: imageIds,
    descriptions: imageDescriptions,
    field: 'imageIds',
  });
  await indexProfile(tx, userId);
  return id;
}

export async function removeWork(tx: Transaction, userId: string, id: string): Promise<void> {
  await tx.db.deleteFrom('works').where('id', '=', id).execute();
  await dropAttachments(tx, [id]);
  await indexProfile(tx, userId);
}

/** Many at once, none of them with an image or a project. */
export async function addEntries(
  tx: Transaction,
  userId: string,
  career: z.infer<typeof careerEntryInput>[],
  works: Omit<WorkRow, 'id' | 'userId' | 'projectId'>[],
): Promise<void> {
  const owned = <Entry>(entry: Entry) => ({ ...entry, id: newId(tx.now), userId });
  if (career.length > 0) await tx.db.insertInto('careerEntries').values(career.map(owned)).execute();
  await screenWords(tx, { kind: 'profile', id: userId }, [career, works]);
  if (works.length > 0) await tx.db.insertInto('works').values(works.map(owned)).execute();
  await checkLimit(tx, 'careerEntries', userId);
  await checkLimit(tx, 'works', userId);
  await indexProfile(tx, userId);
}

async function checkLimit({ db }: Transaction, table: 'careerEntries' | 'works', userId: string): Promise<void> {
  const limit = profileLimits[table];
  const rows = await db.selectFrom(table).select('id').where('userId', '=', userId).execute();
  if (rows.length > limit) throw new Refusal(limitReached, { values: { limit } });
}
