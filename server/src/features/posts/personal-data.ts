import { inBatches } from '../../platform/db/paging.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { allPosts } from './access.ts';
import { removeBravos } from './bravos.ts';
import { shapePosts } from './queries.ts';
import { removePosts } from './save-post.ts';

export const postsData: PersonalData = {
  async erase(tx, userId) {
    await removeBravos(tx, { userId });
    await removePosts(tx, { authorId: userId });
    // What they wrote for an organisation is the organisation's.
    await tx.db.updateTable('posts').set({ writerId: null }).where('writerId', '=', userId).execute();
  },

  eraseOrganisation: (tx, orgId) => removePosts(tx, { authorId: orgId }),

  async eraseProject({ db }, projectId) {
    await db.updateTable('posts').set({ projectId: null }).where('projectId', '=', projectId).execute();
  },

  async export(read, userId) {
    const person = { id: userId };
    const written = allPosts(read.db, person).where('writerId', '=', userId);
    const bravos = read.db.selectFrom('bravos').select('postId').where('userId', '=', userId);
    return {
      written: inBatches(written, 'id', (rows) => shapePosts(read, person, rows)),
      bravoPostIds: inBatches(bravos, 'postId', (rows) => rows.map(({ postId }) => postId)),
    };
  },
};
