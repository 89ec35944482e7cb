import { waitingStatuses } from '@coulisses/contract/rules/application-status';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { day, hour } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Job } from '../../platform/jobs/job.ts';
import { notify } from '../notifications/notify.ts';
import type { OwnedOpportunity } from '../opportunities/tables.ts';
import { adminIdsOf, organisationName } from '../organisations/queries.ts';
import { updateAnswerRate } from './answer-rate.ts';
import { answersDue, noAnswer, noDecision } from './notices.ts';
import { applicationsTo } from './queries.ts';
import type { ApplicationRow } from './tables.ts';

const reminderLead = 3 * day;
/** So that someone shortlisted late is not told the next day to give up. */
const shortlistGrace = 7 * day;

/** Still without a final answer or an offer, should the reply-by date have passed by this instant. */
function owedBy(instant: number): RawBuilder<SqlBool> {
  return sql`(applications.status = 'sent' or (applications.status = 'shortlisted'
    and applications."updatedAt" <= ${instant - shortlistGrace}
    and not exists (select 1 from options where "applicationId" = applications.id and options.status = 'requested')))`;
}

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
      .where('applications.status', 'in', waitingStatuses)
      .where('overdueAt', 'is', null)
      .where(owedBy(now + reminderLead))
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
  if (row.replyDueAt <= tx.now + reminderLead) await remindAdmins(tx, opportunity);
}

function markUnanswered(
  { db, now }: Transaction,
  opportunityId: string,
  mark: 'remindedAt' | 'overdueAt',
  dueBy: number,
): Promise<Pick<ApplicationRow, 'applicantId' | 'status'>[]> {
  return db
    .updateTable('applications')
    .set(mark, now)
    .where('opportunityId', '=', opportunityId)
    .where(owedBy(dueBy))
    .where('overdueAt', 'is', null)
    .where(mark, 'is', null)
    .returning(['applicantId', 'status'])
    .execute();
}

async function remindAdmins(tx: Transaction, opportunity: OwnedOpportunity): Promise<void> {
  const dueBy = tx.now + reminderLead;
  if ((await markUnanswered(tx, opportunity.id, 'remindedAt', dueBy)).length === 0) return;
  for (const id of await adminIdsOf(tx, opportunity.orgId)) {
    // Each admin's own count, which a block can lower.
    const seen = applicationsTo(tx, { id }, opportunity.id).where(owedBy(dueBy)).where('overdueAt', 'is', null);
    const { length } = await seen.clearSelect().select('id').execute();
    if (length > 0) await notify(tx, [id], answersDue(opportunity, length));
  }
}

async function tellUnanswered(tx: Transaction, opportunity: OwnedOpportunity): Promise<void> {
  const overdue = await markUnanswered(tx, opportunity.id, 'overdueAt', tx.now);
  if (overdue.length === 0) return;
  const who = (wanted: ApplicationRow['status']): string[] =>
    overdue.flatMap(({ applicantId, status }) => (status === wanted && applicantId) || []);
  const name = await organisationName(tx, opportunity.orgId);
  await updateAnswerRate(tx, opportunity.orgId);
  await notify(tx, who('sent'), noAnswer(opportunity, name));
  await notify(tx, who('shortlisted'), noDecision(opportunity, name));
}
