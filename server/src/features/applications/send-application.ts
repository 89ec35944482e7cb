import { alreadyApplied, applicationsClosed, type apply, ownOpportunity } from '@coulisses/contract/applications';
import type { Body } from '@coulisses/contract/core/endpoint';
import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { notify } from '../notifications/notify.ts';
import { holdOpportunity } from '../opportunities/access.ts';
import { acceptsApplications } from '../opportunities/deadline.ts';
import { reachableAdminIds } from '../organisations/queries.ts';
import { personById } from '../summaries/queries.ts';
import { setAttachments } from '../uploads/attachments.ts';
import { newApplicant } from './notices.ts';

export async function sendApplication(
  tx: Transaction,
  viewer: Viewer,
  { opportunityId, note, documentId }: Body<typeof apply>,
): Promise<string> {
  const { db, now } = tx;
  const opportunity = await holdOpportunity(tx, viewer, opportunityId);
  if (opportunity.viewerIsAdmin) throw new Refusal(ownOpportunity);
  if (!acceptsApplications(opportunity, now)) throw new Refusal(applicationsClosed);

  const id = newId(now);
  const inserted = await db
    .insertInto('applications')
    .values({
      id,
      opportunityId,
      orgId: opportunity.orgId,
      applicantId: viewer.id,
      note,
      status: 'sent',
      createdAt: now,
      updatedAt: now,
      answer: '',
      privateNote: '',
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw new Refusal(alreadyApplied);

  if (documentId) {
    await setAttachments(tx, {
      holderId: id,
      userId: viewer.id,
      kind: 'document',
      uploadIds: [documentId],
      field: 'documentId',
    });
  }
  const applicant = await personById(tx, viewer.id);
  await notify(tx, await reachableAdminIds(tx, viewer, opportunity.orgId), newApplicant(applicant, opportunity));
  return id;
}
