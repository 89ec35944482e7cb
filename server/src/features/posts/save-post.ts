import type { Body } from '@coulisses/contract/core/endpoint';
import type { createPost, replacePost } from '@coulisses/contract/posts';
import type { Transaction } from '../../platform/db/database.ts';
import { deleteInSlices, inSlices } from '../../platform/db/slices.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';
import { representedOrganisation } from '../organisations/access.ts';
import { linkableProject } from '../projects/access.ts';
import { placeInTimelines, removeFromTimelines } from '../timelines/entries.ts';
import { dropAttachments, setAttachments } from '../uploads/attachments.ts';
import { screenWords } from '../word-filter/filter.ts';
import type { PostRow } from './tables.ts';

type Contents = Body<typeof replacePost>;

export async function publishPost(tx: Transaction, viewer: Viewer, body: Body<typeof createPost>): Promise<string> {
  const { orgId, projectId, text } = body;
  if (orgId) await representedOrganisation(tx, viewer, orgId);
  if (projectId) await linkableProject(tx, viewer, projectId);
  const post: PostRow = {
    id: newId(tx.now),
    authorId: orgId ?? viewer.id,
    authorType: orgId ? 'org' : 'user',
    writerId: viewer.id,
    projectId,
    bravoCount: 0,
    createdAt: tx.now,
    editedAt: null,
    text,
  };
  await tx.db.insertInto('posts').values(post).execute();
  await attachAndPlace(tx, viewer, post, body);
  return post.id;
}

export async function rewritePost(tx: Transaction, viewer: Viewer, post: PostRow, contents: Contents): Promise<void> {
  const { projectId, text } = contents;
  if (projectId && projectId !== post.projectId) await linkableProject(tx, viewer, projectId);
  await tx.db.updateTable('posts').set({ text, projectId, editedAt: tx.now }).where('id', '=', post.id).execute();
  await attachAndPlace(tx, viewer, post, contents);
}

async function attachAndPlace(tx: Transaction, viewer: Viewer, post: PostRow, contents: Contents): Promise<void> {
  await setAttachments(tx, {
    holderId: post.id,
    userId: viewer.id,
    kind: 'image',
    uploadIds: contents.imageIds,
    descriptions: contents.imageDescriptions,
    field: 'imageIds',
  });
  await placeInTimelines(tx, post.id, [post.authorId, contents.projectId]);
  await screenWords(tx, { kind: 'post', id: post.id }, contents);
}

export async function removePosts(tx: Transaction, filter: { id: string } | { authorId: string }): Promise<void> {
  const locked = tx.db
    .selectFrom('posts')
    .select('id')
    .where((eb) => eb.and(filter))
    .orderBy('id')
    .forUpdate();
  const allIds = (await locked.execute()).map(({ id }) => id);
  await inSlices(allIds, async (ids) => {
    await deleteInSlices(tx, 'bravos', (eb) => eb('postId', 'in', ids), ['userId', 'postId']);
    await tx.db.deleteFrom('posts').where('id', 'in', ids).execute();
    await removeFromTimelines(tx, ids);
    await dropNotificationsAbout(tx, ids);
    await dropAttachments(tx, ids);
  });
}
