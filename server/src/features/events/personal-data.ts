import type { PersonalData } from '../../platform/feature.ts';
import { lockEventsOf } from './access.ts';
import { removeRuns } from './save-run.ts';

/** An event is its organisation's, and does not record who wrote it. */
export const eventsData: PersonalData = {
  async erase() {},
  async export() {},

  async eraseOrganisation(tx, orgId) {
    await removeRuns(tx, (await lockEventsOf(tx, orgId)).runIds);
    await tx.db.deleteFrom('sellers').where('id', '=', orgId).execute();
  },

  async eraseProject({ db }, projectId) {
    await db.updateTable('runs').set({ projectId: null }).where('projectId', '=', projectId).execute();
  },
};
