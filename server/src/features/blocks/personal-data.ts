import type { PersonalData } from '../../platform/feature.ts';

export const blocksData: PersonalData = {
  async erase({ db }, userId) {
    await db
      .deleteFrom('blocks')
      .where((eb) => eb('blockerId', '=', userId).or('blockedId', '=', userId))
      .execute();
  },

  export: ({ db }, userId) =>
    db.selectFrom('blocks').select('blockedId').where('blockerId', '=', userId).orderBy('id').execute(),
};
