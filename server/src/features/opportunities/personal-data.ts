import { toJson } from '../../platform/db/json.ts';
import type { PersonalData } from '../../platform/feature.ts';

/** An opportunity is its organisation's, and holds nothing of the person who wrote it. */
export const opportunitiesData: PersonalData = {
  async erase() {},
  async export() {},

  async eraseProject({ db }, projectId) {
    await db.updateTable('opportunities').set({ projectId: null }).where('projectId', '=', projectId).execute();
  },

  // The applications feature has retired them all. Those that remain are archives, which keep a byline.
  async eraseOrganisation({ db }, orgId) {
    const byline = db.selectFrom('organisations').select(['name', 'type', 'cityId']).where('id', '=', orgId);
    const formerOrganisation = toJson(await byline.executeTakeFirstOrThrow());
    await db.updateTable('opportunities').set({ formerOrganisation }).where('orgId', '=', orgId).execute();
  },
};
