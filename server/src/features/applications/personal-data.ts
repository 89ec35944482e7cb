import { waitingStatuses } from '@coulisses/contract/rules/application-status';
import { inBatches } from '../../platform/db/paging.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { dropAttachments } from '../uploads/attachments.ts';
import { applicationsOf, shapeApplications } from './queries.ts';
import { retireOpportunity } from './retire-opportunity.ts';

export const applicationsData: PersonalData = {
  // The organisation keeps a nameless, empty row, so that its list does not change without a trace.
  async erase(tx, userId) {
    const own = tx.db.updateTable('applications').where('applicantId', '=', userId);
    await own.set({ status: 'withdrawn', updatedAt: tx.now }).where('status', 'in', waitingStatuses).execute();
    const emptied = await own
      .set({ applicantId: null, note: '', answer: '', privateNote: '' })
      .returning('id')
      .execute();
    await dropAttachments(
      tx,
      emptied.map(({ id }) => id),
    );
  },

  async eraseOrganisation(tx, orgId) {
    const standing = await tx.db
      .selectFrom('opportunities')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('status', '!=', 'archived')
      .orderBy('id')
      .forUpdate()
      .execute();
    for (const opportunity of standing) await retireOpportunity(tx, { ...opportunity, orgId });
    await tx.db.deleteFrom('answerRates').where('id', '=', orgId).execute();
    const opportunityIds = tx.db.selectFrom('opportunities').select('id').where('orgId', '=', orgId);
    await tx.db
      .updateTable('applications')
      .set({ privateNote: '' })
      .where('opportunityId', 'in', opportunityIds)
      .execute();
  },

  async export(read, userId) {
    return inBatches(applicationsOf(read, userId), 'id', (rows) => shapeApplications(read, userId, rows));
  },
};
