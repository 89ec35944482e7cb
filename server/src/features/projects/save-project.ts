import { limitReached } from '@coulisses/contract/core/problem';
import { type ProjectInput, projectLimits } from '@coulisses/contract/projects';
import type { Transaction } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { indexEntry } from '../search-index/entries.ts';
import { setAttachments } from '../uploads/attachments.ts';
import { screenWords } from '../word-filter/filter.ts';
import { indexCredits } from './index-credits.ts';
import type { ProjectRow } from './tables.ts';

type Owner = Pick<ProjectRow, 'ownerId' | 'ownerType'>;

export async function addProject(tx: Transaction, userId: string, owner: Owner, input: ProjectInput): Promise<string> {
  const limit = projectLimits.perOwner;
  if ((await projectIdsOf(tx, owner.ownerId)).length >= limit) throw new Refusal(limitReached, { values: { limit } });
  const { title, summary, status, field } = input;
  const id = newId(tx.now);
  await tx.db
    .insertInto('projects')
    .values({ ...owner, id, title, summary, status, field, createdAt: tx.now })
    .execute();
  await rewriteProject(tx, userId, id, input);
  return id;
}

export async function rewriteProject(tx: Transaction, userId: string, id: string, input: ProjectInput): Promise<void> {
  await screenWords(tx, { kind: 'project', id }, input);
  const { imageIds, imageDescriptions, ...content } = input;
  const { title, summary, field, coverId } = content;
  await tx.db.updateTable('projects').set(content).where('id', '=', id).execute();
  await setAttachments(tx, {
    holderId: id,
    userId,
    kind: 'image',
    uploadIds: [...new Set(coverId ? [coverId, ...imageIds] : imageIds)],
    descriptions: imageDescriptions,
    field: 'imageIds',
  });
  await indexEntry(tx, { id, kind: 'project', name: title, texts: [summary], facets: { field } });
  const crew = await tx.db.selectFrom('credits').select('userId').where('projectId', '=', id).execute();
  await indexCredits(
    tx,
    crew.map(({ userId }) => userId),
  );
}

export async function projectIdsOf({ db }: Transaction, ownerId: string): Promise<string[]> {
  const rows = await db.selectFrom('projects').select('id').where('ownerId', '=', ownerId).orderBy('id').execute();
  return rows.map(({ id }) => id);
}
