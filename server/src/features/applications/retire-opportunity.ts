import type { Transaction } from '../../platform/db/database.ts';
import { dropNotificationsAbout, notify } from '../notifications/notify.ts';
import { removeOpportunity } from '../opportunities/save-opportunity.ts';
import type { OwnedOpportunity } from '../opportunities/tables.ts';
import { organisationName } from '../organisations/queries.ts';
import { opportunityRemoved } from './notices.ts';

/** Deletes a locked opportunity, and tells its applicants. */
export async function retireOpportunity(tx: Transaction, opportunity: OwnedOpportunity): Promise<void> {
  const applications = await tx.db
    .selectFrom('applications')
    .select(['applicantId', 'status'])
    .where('opportunityId', '=', opportunity.id)
    .execute();
  await removeOpportunity(tx, opportunity.id, applications.length > 0);
  await dropNotificationsAbout(tx, [opportunity.id]);

  const concerned = applications.flatMap(({ applicantId, status }) => (status !== 'withdrawn' && applicantId) || []);
  const name = await organisationName(tx, opportunity.orgId);
  await notify(tx, concerned, opportunityRemoved(opportunity, name));
}
