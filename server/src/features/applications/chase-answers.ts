import { day, hour } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Job } from '../../platform/jobs/job.ts';
import { notify } from '../notifications/notify.ts';
import type { OwnedOpportunity } from '../opportunities/tables.ts';
import { adminIdsOf } from '../organisations/queries.ts';
import { updateAnswerRate } from './answer-rate.ts';
import { answersDue, noAnswer } from './notices.ts';
import { applicationsTo } from './queries.ts';

const reminderLead = 3 * day;

/** Reminds the admins before the reply-by date, and tells those left unanswered after it. Each happens once. */
export const chaseAnswers: Job<null> = {
  name: 'chase-answers',
  everyMs: hour,
  async run({ database }) {
    const { db, now } = database.read();
    const due = await db
      .selectFrom('applications')
      .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
      .select('opportunityId')
      .distinct()
      .where('applications.status', '=', 'sent')
      .where('overdueAt', 'is', null)
      .where('opportunities.status', '!=', 'archived')
      .where('replyDueAt', '<=', now + reminderLead)
      .where((eb) => eb('remindedAt', 'is', null).or('replyDueAt', '<=', now))
      .execute();
    for (const { opportunityId } of due) await database.write((tx) => chase(tx, opportunityId));
  },
};

async function chase(tx: Transaction, id: string): Promise<void> {
  const row = await tx.db.selectFrom('opportunities').selectAll().where('id', '=', id).forKeyShare().executeTakeFirst();
  // It may have been removed, or given a later date, since it was listed.
  if (!row?.orgId || row.replyDueAt === null || row.status === 'archived') return;
  const opportunity = { ...row, orgId: row.orgId };
  if (row.replyDueAt <= tx.now) await tellUnanswered(tx, opportunity);
  else if (row.replyDueAt <= tx.now + reminderLead) await remindAdmins(tx, opportunity);
}

async function markUnanswered(
  { db, now }: Transaction,
  opportunityId: string,
  mark: 'remindedAt' | 'overdueAt',
): Promise<string[]> {
  const marked = await db
    .updateTable('applications')
    .set(mark, now)
    .where((eb) => eb.and({ opportunityId, status: 'sent' }))
    .where(mark, 'is', null)
    .returning('applicantId')
    .execute();
  return marked.flatMap(({ applicantId }) => applicantId ?? []);
}

async function remindAdmins(tx: Transaction, opportunity: OwnedOpportunity): Promise<void> {
  if ((await markUnanswered(tx, opportunity.id, 'remindedAt')).length === 0) return;
  for (const id of await adminIdsOf(tx, opportunity.orgId)) {
    // Each admin's own count, which a block can lower.
    const seen = applicationsTo(tx, { id }, opportunity.id).where('status', '=', 'sent');
    const { length } = await seen.clearSelect().select('id').execute();
    if (length > 0) await notify(tx, [id], answersDue(opportunity, length));
  }
}

async function tellUnanswered(tx: Transaction, opportunity: OwnedOpportunity): Promise<void> {
  const applicantIds = await markUnanswered(tx, opportunity.id, 'overdueAt');
  const { name } = await tx.db
    .selectFrom('organisations')
    .select('name')
    .where('id', '=', opportunity.orgId)
    .executeTakeFirstOrThrow();
  await updateAnswerRate(tx, opportunity.orgId);
  await notify(tx, applicantIds, noAnswer(opportunity, name));
}
