import type { PersonalData } from '../../platform/feature.ts';
import { shapeNotification } from './queries.ts';

export const notificationsData: PersonalData = {
  async erase({ db }, userId) {
    await db
      .deleteFrom('notifications')
      .where((eb) => eb('userId', '=', userId).or('actorId', '=', userId))
      .execute();
  },

  async export({ db, language }, userId) {
    const rows = await db.selectFrom('notifications').selectAll().where('userId', '=', userId).orderBy('id').execute();
    return rows.map((row) => shapeNotification(row, language));
  },
};
