import { notAllowed } from '@coulisses/contract/core/problem';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import type { Db, Reading, Tables, Transaction } from '../../platform/db/database.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { PostRow } from './tables.ts';

export interface SeenPost extends PostRow {
  viewerIsAuthor: SqlBool;
  viewerGaveBravo: SqlBool;
}

type PostQuery = SelectQueryBuilder<Tables, 'posts', SeenPost>;

/** Every post, with what it is to the viewer. */
export function allPosts(db: Db, viewer: { id: string }): PostQuery {
  return db
    .selectFrom('posts')
    .selectAll()
    .select([
      sql<SqlBool>`("authorId" = ${viewer.id} or "authorId" in (
        select "orgId" from memberships where "userId" = ${viewer.id} and role = 'admin'
      ))`.as('viewerIsAuthor'),
      // Not `exists`, for which PostgreSQL may read every Bravo that the viewer ever gave.
      sql<SqlBool>`(select 1 from bravos where "userId" = ${viewer.id} and "postId" = posts.id) is not null`.as(
        'viewerGaveBravo',
      ),
    ]);
}

export function visiblePosts(db: Db, viewer: { id: string }): PostQuery {
  return allPosts(db, viewer).where(visibleTo(undefined, 'posts.id')).where(visibleTo(viewer, 'posts.authorId'));
}

export async function visiblePost(read: Reading, viewer: { id: string }, id: string): Promise<SeenPost> {
  return found(await visiblePosts(read.db, viewer).where('id', '=', id).executeTakeFirst());
}

/** Every change to a post or to its Bravos takes this lock first. */
export async function lockPost(tx: Transaction, viewer: { id: string }, id: string): Promise<SeenPost> {
  await tx.db.selectFrom('posts').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return visiblePost(tx, viewer, id);
}

export async function lockOwnPost(tx: Transaction, viewer: { id: string }, id: string): Promise<SeenPost> {
  const post = await lockPost(tx, viewer, id);
  if (!post.viewerIsAuthor) throw new Refusal(notAllowed);
  return post;
}
