import { toInstant } from '../../platform/clock.ts';
import { inBatches } from '../../platform/db/paging.ts';
import { deleteInSlices } from '../../platform/db/slices.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { shapeNotification } from './queries.ts';
import { settingsOf } from './settings.ts';

export const notificationsData: PersonalData = {
  async erase(tx, userId) {
    const { db } = tx;
    await deleteInSlices(tx, 'notifications', (eb) => eb('userId', '=', userId).or('actorId', '=', userId), ['id']);
    for (const table of ['notificationSettings', 'reminders', 'devices'] as const) {
      await db.deleteFrom(table).where('userId', '=', userId).execute();
    }
    // A push that waited for their devices alone may say what happened to them.
    await db
      .deleteFrom('pushes')
      .where((eb) => {
        const recipients = eb.selectFrom('pushRecipients').select('pushId').whereRef('pushId', '=', 'pushes.id');
        return eb('actorId', '=', userId).or(eb.not(eb.exists(recipients)));
      })
      .execute();
  },

  async export(read, userId) {
    const { db, language } = read;
    const received = db.selectFrom('notifications').selectAll().where('userId', '=', userId);
    const devices = await db
      .selectFrom('devices')
      .select(['token', 'platform', 'updatedAt'])
      .where('userId', '=', userId)
      .execute();
    return {
      received: inBatches(received, 'id', (rows) => rows.map((row) => shapeNotification(row, language))),
      settings: await settingsOf(read, userId),
      devices: devices.map((device) => ({ ...device, updatedAt: toInstant(device.updatedAt) })),
    };
  },
};
