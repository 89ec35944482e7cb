import {
  createPost,
  deletePost,
  getPost,
  giveBravo,
  listBravos,
  listPosts,
  type Post,
  replacePost,
  withdrawBravo,
} from '@coulisses/contract/posts';
import type { Reading } from '../../platform/db/database.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { visibleSource } from '../follows/access.ts';
import { lockOwnPost, lockPost, visiblePost } from './access.ts';
import { addBravo, removeBravos } from './bravos.ts';
import { giversOfBravos, postsOf, postsWithIds } from './queries.ts';
import { publishPost, removePosts, rewritePost } from './save-post.ts';

async function show(read: Reading, viewer: Viewer, id: string): Promise<Post> {
  return found((await postsWithIds(read, viewer, [id]))[0]);
}

export const routes: Route[] = [
  route(createPost, async ({ body, viewer, read, create }) =>
    show(read, viewer, await create((tx) => publishPost(tx, viewer, body))),
  ),

  route(listPosts, async ({ query, viewer, read }) =>
    postsOf(read, viewer, await visibleSource(read, viewer, query.sourceId), query.cursor),
  ),

  route(getPost, ({ params, viewer, read }) => show(read, viewer, params.id)),

  route(replacePost, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => rewritePost(tx, viewer, await lockOwnPost(tx, viewer, params.id), body));
    return show(read, viewer, params.id);
  }),

  route(deletePost, ({ params, viewer, write }) =>
    write(async (tx) => removePosts(tx, { id: (await lockOwnPost(tx, viewer, params.id)).id })),
  ),

  route(giveBravo, ({ params, viewer, write }) =>
    write(async (tx) => addBravo(tx, viewer, await lockPost(tx, viewer, params.id))),
  ),

  route(withdrawBravo, ({ params, viewer, write }) =>
    write(async (tx) => {
      const post = await lockPost(tx, viewer, params.id);
      const removed = await removeBravos(tx, { userId: viewer.id, postId: post.id });
      return { viewerGaveBravo: false, bravoCount: post.bravoCount - removed };
    }),
  ),

  route(listBravos, async ({ params, query, viewer, read }) =>
    giversOfBravos(read, viewer, (await visiblePost(read, viewer, params.id)).id, query.cursor),
  ),
];
