import { toInstant } from '../../platform/clock.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { discardUnattached } from './stored-files.ts';

export const uploadsData: PersonalData = {
  // Higher features have dropped the person's own attachments. What is still attached is an organisation's.
  async erase(tx, userId) {
    const owned = await tx.db
      .updateTable('uploads')
      .set({ ownerId: null })
      .where('ownerId', '=', userId)
      .returning('id')
      .execute();
    await discardUnattached(
      tx,
      owned.map(({ id }) => id),
    );
  },

  async export({ db }, userId) {
    const rows = await db
      .selectFrom('uploads')
      .select(['id', 'kind', 'name', 'size', 'createdAt'])
      .where('ownerId', '=', userId)
      .execute();
    return rows.map((row) => ({ ...row, createdAt: toInstant(row.createdAt) }));
  },
};
