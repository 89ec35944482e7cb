import type { PersonalData } from '../../platform/feature.ts';
import { lockEventsOf } from '../events/access.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';

/** An admission does not record who scanned it. */
export const doorData: PersonalData = {
  async erase({ db }, userId) {
    await db.deleteFrom('doorKeepers').where('userId', '=', userId).execute();
  },

  export: ({ db }, userId) => db.selectFrom('doorKeepers').select('eventId').where('userId', '=', userId).execute(),

  async eraseOrganisation(tx, orgId) {
    const { db } = tx;
    const { eventIds } = await lockEventsOf(tx, orgId);
    const tickets = db.selectFrom('tickets').select('id').where('eventId', 'in', eventIds);
    await db.deleteFrom('admissions').where('ticketId', 'in', tickets).execute();
    await db.deleteFrom('doorKeepers').where('eventId', 'in', eventIds).execute();
    await dropNotificationsAbout(tx, eventIds);
  },
};
