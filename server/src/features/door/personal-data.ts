import type { PersonalData } from '../../platform/feature.ts';
import { lockEventsOf } from '../events/access.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';

/** An admission does not record who scanned it, and goes with its ticket. */
export const doorData: PersonalData = {
  async erase({ db }, userId) {
    await db.deleteFrom('doorKeepers').where('userId', '=', userId).execute();
  },

  export: ({ db }, userId) => db.selectFrom('doorKeepers').select('eventId').where('userId', '=', userId).execute(),

  async eraseOrganisation(tx, orgId) {
    const { eventIds } = await lockEventsOf(tx, orgId);
    await tx.db.deleteFrom('doorKeepers').where('eventId', 'in', eventIds).execute();
    await dropNotificationsAbout(tx, eventIds);
  },
};
