import type { Body } from '@coulisses/contract/core/endpoint';
import { type startConversation, tooManyConversations, writingToOneself } from '@coulisses/contract/messages';
import { day } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { managedOpportunity } from '../opportunities/access.ts';
import { visibleOrganisation } from '../organisations/access.ts';
import { reachableAdminIds } from '../organisations/queries.ts';
import { holdUser } from '../profiles/access.ts';
import type { ConversationRow } from './tables.ts';

/** Enough to write to every shortlisted applicant of a large casting. */
export const newConversations: Limit = { name: 'new-conversations', max: 200, windowMs: day };

type Request = Body<typeof startConversation>;

interface Addressee {
  userId: string;
  subject?: Pick<ConversationRow, 'orgId' | 'opportunityId'>;
}

async function addresseeOf(
  tx: Transaction,
  viewer: Viewer,
  { userId, orgId, applicationId }: Request,
): Promise<Addressee> {
  if (orgId) {
    const { contactId } = await visibleOrganisation(tx, orgId);
    // Another admin stands in for a contact who is suspended or across a block.
    const adminIds = await reachableAdminIds(tx, viewer, orgId);
    return {
      userId: adminIds.includes(contactId) ? contactId : found(adminIds[0]),
      subject: { orgId, opportunityId: null },
    };
  }
  if (applicationId) {
    const application = tx.db.selectFrom('applications').select(['applicantId', 'opportunityId']);
    const { applicantId, opportunityId } = found(await application.where('id', '=', applicationId).executeTakeFirst());
    const opportunity = await managedOpportunity(tx, viewer, opportunityId);
    return { userId: found(applicantId), subject: { orgId: opportunity.orgId, opportunityId } };
  }
  return { userId: found(userId) };
}

/** Two people have one conversation, which remembers the last organisation or application it was begun from. */
export async function findOrStartConversation(tx: Transaction, viewer: Viewer, request: Request): Promise<string> {
  const { userId, subject } = await addresseeOf(tx, viewer, request);
  if (userId === viewer.id) throw new Refusal(writingToOneself);
  await holdUser(tx, viewer, userId);

  const [firstId, secondId] = [viewer.id, userId].sort();
  const freshId = newId(tx.now);
  const { id } = await tx.db
    .insertInto('conversations')
    .values({ id: freshId, firstId, secondId, firstReadSeq: 0, secondReadSeq: 0, lastSeq: 0, ...subject })
    .onConflict((conflict) => conflict.columns(['firstId', 'secondId']).doUpdateSet({ firstId, ...subject }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (id === freshId && (await spend(tx, newConversations, viewer.id)) < 0) {
    throw new Refusal(tooManyConversations, { values: { limit: newConversations.max } });
  }
  return id;
}
