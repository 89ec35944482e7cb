import { statusMoved } from '@coulisses/contract/applications';
import { notAllowed } from '@coulisses/contract/core/problem';
import { type ApplicationStatus, canMove } from '@coulisses/contract/rules/application-status';
import type { Transaction } from '../../platform/db/database.ts';
import { Refusal } from '../../platform/refusal.ts';
import { notify } from '../notifications/notify.ts';
import { visibleOrganisation } from '../organisations/access.ts';
import type { SeenApplication } from './access.ts';
import { decision } from './notices.ts';

export async function moveApplication(
  tx: Transaction,
  { application, opportunity, side }: SeenApplication,
  status: Exclude<ApplicationStatus, 'sent'>,
): Promise<void> {
  if (!canMove(side, 'sent', status)) throw new Refusal(notAllowed);
  if (application.status === status) return;
  if (!canMove(side, application.status, status)) throw new Refusal(statusMoved);

  // Conditional on the status just read, so that a race has one winner.
  const moved = await tx.db
    .updateTable('applications')
    .set({ status, updatedAt: tx.now })
    .where('id', '=', application.id)
    .where('status', '=', application.status)
    .returning('applicantId')
    .executeTakeFirst();
  // Someone who has deleted their account can no longer be shortlisted.
  if (!moved?.applicantId) throw new Refusal(statusMoved);

  if (status === 'withdrawn' || !opportunity.orgId) return;
  const { name } = await visibleOrganisation(tx, opportunity.orgId);
  await notify(tx, [moved.applicantId], decision(application.id, status, name, opportunity.title));
}
