import { offerPending, statusMoved } from '@coulisses/contract/applications';
import { notAllowed } from '@coulisses/contract/core/problem';
import { canMove } from '@coulisses/contract/rules/application-status';
import type { Transaction } from '../../platform/db/database.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { SeenApplication } from './access.ts';
import { type Decision, decide } from './decide.ts';
import { liveOffers } from './offers.ts';

export async function moveApplication(
  tx: Transaction,
  { application, opportunity, side }: SeenApplication,
  status: Decision['status'] | 'withdrawn',
): Promise<void> {
  const { id } = application;
  // Every move of a side can start from `sent`, so this asks whether the move is theirs at all.
  if (!canMove(side, 'sent', status)) throw new Refusal(notAllowed);
  if (application.status === status) return;
  if (!canMove(side, application.status, status)) throw new Refusal(statusMoved);

  // Conditional on the status just read, so that a race has one winner.
  const locked = await tx.db
    .selectFrom('applications')
    .select('applicantId')
    .where('id', '=', id)
    .where('status', '=', application.status)
    .forNoKeyUpdate()
    .executeTakeFirst();
  // Someone who has deleted their account can no longer be shortlisted.
  if (!locked?.applicantId) throw new Refusal(statusMoved);

  if (status === 'withdrawn') {
    await tx.db.updateTable('applications').set({ status, updatedAt: tx.now }).where('id', '=', id).execute();
    return;
  }
  if ((await liveOffers(tx, [id])).has(id)) throw new Refusal(offerPending);
  await decide(tx, { ...opportunity, orgId: found(opportunity.orgId) }, [id], { status, message: '' });
}
