import { type BravoState, ownPost } from '@coulisses/contract/posts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { notifyOnce } from '../notifications/notify-once.ts';
import { adminIdsOf } from '../organisations/queries.ts';
import { personById } from '../summaries/queries.ts';
import type { SeenPost } from './access.ts';
import { bravoReceived } from './notices.ts';

/** The post must be locked. */
export async function addBravo(tx: Transaction, viewer: Viewer, post: SeenPost): Promise<BravoState> {
  if (post.viewerIsAuthor) throw new Refusal(ownPost);
  if (post.viewerGaveBravo) return { viewerGaveBravo: true, bravoCount: post.bravoCount };
  await tx.db
    .insertInto('bravos')
    .values({ id: newId(tx.now), postId: post.id, userId: viewer.id })
    .execute();
  await moveCounts(tx, [post.id], 1);

  const giver = await personById(tx, viewer.id);
  const authorIds = post.authorType === 'org' ? await adminIdsOf(tx, post.authorId) : [post.authorId];
  await notifyOnce(tx, authorIds, bravoReceived(giver, post));
  return { viewerGaveBravo: true, bravoCount: post.bravoCount + 1 };
}

/** Takes back a person's Bravo on one post, or all of theirs, and says how many went. */
export async function removeBravos(tx: Transaction, filter: { userId: string; postId?: string }): Promise<number> {
  const removed = await tx.db
    .deleteFrom('bravos')
    .where((eb) => eb.and(filter))
    .returning('postId')
    .execute();
  const postIds = removed.map(({ postId }) => postId);
  await moveCounts(tx, postIds, -1);
  return removed.length;
}

async function moveCounts({ db }: Transaction, postIds: string[], by: 1 | -1): Promise<void> {
  await db
    .updateTable('posts')
    .set((eb) => ({ bravoCount: eb('bravoCount', '+', by) }))
    .where('id', 'in', postIds)
    .execute();
}
