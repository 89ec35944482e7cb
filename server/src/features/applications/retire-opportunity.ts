import type { Transaction } from '../../platform/db/database.ts';
import { dropNotificationsAbout, notify } from '../notifications/notify.ts';
import { removeOpportunity } from '../opportunities/save-opportunity.ts';
import type { OpportunityRow } from '../opportunities/tables.ts';
import { opportunityRemoved } from './notices.ts';

/** Deletes a locked opportunity, and tells its applicants. */
export async function retireOpportunity(tx: Transaction, opportunity: OpportunityRow): Promise<void> {
  const applications = await tx.db
    .selectFrom('applications')
    .select(['applicantId', 'status'])
    .where('opportunityId', '=', opportunity.id)
    .execute();
  await removeOpportunity(tx, opportunity.id, applications.length > 0);
  await dropNotificationsAbout(tx, [opportunity.id]);

  const concerned = applications.flatMap(({ applicantId, status }) => (status !== 'withdrawn' && applicantId) || []);
  const { name } = await tx.db
    .selectFrom('organisations')
    .select('name')
    .where('id', '=', opportunity.orgId)
    .executeTakeFirstOrThrow();
  await notify(tx, concerned, opportunityRemoved(opportunity, name));
}
