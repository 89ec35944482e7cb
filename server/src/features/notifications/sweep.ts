import type { NotificationType } from '@coulisses/contract/notifications';
import { day } from '../../platform/clock.ts';
import { inBatches } from '../../platform/db/paging.ts';
import type { Job } from '../../platform/jobs/job.ts';

const keptForMs = 180 * day;

/** `notifyOnce` reads these as its record of who has been told. */
const keptTypes: NotificationType[] = ['bravo', 'follower'];

export const sweepNotifications: Job<null> = {
  name: 'sweep-notifications',
  everyMs: day,
  sweeps: true,
  async run({ database }) {
    const { db, now } = database.read();
    const all = db.selectFrom('notifications').select(['id', 'type', 'createdAt']);
    // Oldest first, so the first recent batch ends the walk.
    for await (const batch of inBatches(all, 'id', (rows) => rows)) {
      const old = batch.filter(({ createdAt }) => createdAt <= now - keptForMs);
      if (old.length === 0) return;
      const ids = old.filter(({ type }) => !keptTypes.includes(type)).map(({ id }) => id);
      if (ids.length > 0)
        await database.write((tx) => tx.db.deleteFrom('notifications').where('id', 'in', ids).execute());
    }
  },
};
