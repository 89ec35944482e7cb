import { fromJson } from '../../platform/db/json.ts';
import type { PersonalData } from '../../platform/feature.ts';

/** A preview is its author's. Sources and what they publish are the organisation's, and do not record who added them. */
export const importsData: PersonalData = {
  async erase({ db }, userId) {
    await db.deleteFrom('imports').where('userId', '=', userId).execute();
  },

  async export({ db }, userId) {
    const previews = await db.selectFrom('imports').selectAll().where('userId', '=', userId).orderBy('id').execute();
    return previews.map(({ id, orgId, url, document }) => {
      const { name, rows } = fromJson(document);
      return { id, orgId, name, url, rows: rows.map(({ content, dates }) => ({ ...content, dates })) };
    });
  },

  async eraseOrganisation({ db }, orgId) {
    await db.deleteFrom('imports').where('orgId', '=', orgId).execute();
    await db.deleteFrom('sources').where('orgId', '=', orgId).execute();
    await db.deleteFrom('gatheredItems').where('ownerId', '=', orgId).execute();
  },
};
