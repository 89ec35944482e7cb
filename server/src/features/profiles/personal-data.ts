import { toInstant } from '../../platform/clock.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { unindexEntries } from '../search-index/entries.ts';
import { dropAttachments } from '../uploads/attachments.ts';
import { loadProfile } from './queries.ts';

export const profileData: PersonalData = {
  async erase(tx, userId) {
    const { db } = tx;
    const works = await db.deleteFrom('works').where('userId', '=', userId).returning('id').execute();
    await db.deleteFrom('careerEntries').where('userId', '=', userId).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await dropAttachments(tx, [userId, ...works.map(({ id }) => id)]);
    await unindexEntries(tx, [userId]);
  },

  async export(read, userId) {
    const user = await read.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
    return user ? { ...(await loadProfile(read, user, user)), termsAcceptedAt: toInstant(user.termsAcceptedAt) } : null;
  },
};
