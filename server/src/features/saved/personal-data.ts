import type { PersonalData } from '../../platform/feature.ts';
import { shapeSearch } from './describe-search.ts';

/** A private list is its organisation's: it is in no one's export, and loses a person and their note when they leave. */
export const savedData: PersonalData = {
  async erase({ db }, userId) {
    for (const table of ['savedOpportunities', 'savedSearches', 'talentListEntries'] as const)
      await db.deleteFrom(table).where('userId', '=', userId).execute();
  },

  async eraseOrganisation({ db }, orgId) {
    await db.deleteFrom('talentLists').where('orgId', '=', orgId).execute();
  },

  async export({ db, language }, userId) {
    const opportunities = await db
      .selectFrom('savedOpportunities')
      .innerJoin('opportunities', 'opportunities.id', 'opportunityId')
      .select(['opportunities.id', 'title'])
      .where('userId', '=', userId)
      .orderBy('savedOpportunities.id')
      .execute();
    const searches = await db
      .selectFrom('savedSearches')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('id')
      .execute();
    return { opportunities, searches: searches.map((row) => shapeSearch(row, language)) };
  },
};
