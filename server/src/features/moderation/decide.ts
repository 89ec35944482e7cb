import type { Body } from '@coulisses/contract/core/endpoint';
import { type CaseStatus, caseMoved, type Decision, type decideCase, takesDown } from '@coulisses/contract/moderation';
import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { setMessageRemoved } from '../messages/remove-message.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';
import { setRemoved } from '../visibility/removals.ts';
import { callModerators, tellAuthors, thankReporters } from './notices.ts';
import { never, settledLifeMs } from './retention.ts';
import { messageAt } from './subjects.ts';
import type { CaseRow, StepRow } from './tables.ts';

// Each step expects the case to be locked.

const possible: Record<CaseStatus, Decision[]> = {
  open: ['dismiss', 'remove', 'suspend'],
  dismissed: ['remove', 'suspend'],
  restored: ['remove', 'suspend'],
  removed: ['uphold', 'restore', 'suspend'],
  suspended: ['uphold', 'restore'],
};

const outcomes = { dismiss: 'dismissed', remove: 'removed', suspend: 'suspended', restore: 'restored' } as const;

export const isInForce = (status: CaseStatus): boolean => status === 'removed' || status === 'suspended';

export function decisionsFor({ kind, status, appeal, ownerId }: CaseRow): Decision[] {
  // A profile goes only with its account, and suspending an organisation is removing it.
  const applies = {
    dismiss: true,
    restore: true,
    uphold: appeal === 'pending',
    remove: kind !== 'profile',
    suspend: kind !== 'organisation' && ownerId !== null,
  };
  return possible[status].filter((decision) => applies[decision]);
}

export async function decide(
  tx: Transaction,
  origin: string,
  moderator: Viewer,
  before: CaseRow,
  { decision, reason, note }: Body<typeof decideCase>,
): Promise<string> {
  if (!decisionsFor(before).includes(decision)) throw new Refusal(caseMoved);
  const status = decision === 'uphold' ? before.status : outcomes[decision];
  const change = {
    status,
    appeal: decision === 'uphold' ? ('rejected' as const) : null,
    queueId: null,
    expiresAt: isInForce(status) ? never : tx.now + settledLifeMs,
  };
  await tx.db.updateTable('cases').set(change).where('id', '=', before.id).execute();
  const said = { action: decision, reason: takesDown(decision) ? reason : null, note };
  const stepId = await logStep(tx, before, moderator, said);

  await dropNotificationsAbout(tx, [before.id]);
  if (decision !== 'dismiss') {
    await enforce(tx, before);
    await tellAuthors(tx, origin, before, { ...said, action: decision });
  }
  if (before.status === 'open') await thankReporters(tx, before.id, decision);
  return stepId;
}

export const canAppeal = ({ status, appeal }: CaseRow): boolean => isInForce(status) && appeal === null;

export async function appealCase(tx: Transaction, author: Viewer, sanction: CaseRow, note: string): Promise<string> {
  if (!canAppeal(sanction)) throw new Refusal(caseMoved);
  const stepId = await logStep(tx, sanction, author, { action: 'appeal', reason: null, note });
  await tx.db.updateTable('cases').set({ appeal: 'pending', queueId: stepId }).where('id', '=', sanction.id).execute();
  await callModerators(tx, sanction.id, 'appeal');
  return stepId;
}

async function logStep(
  { db, now }: Transaction,
  { id: caseId }: CaseRow,
  by: Viewer,
  said: Pick<StepRow, 'action' | 'reason' | 'note'>,
): Promise<string> {
  const id = newId(now);
  await db
    .insertInto('caseSteps')
    .values({ ...said, id, caseId, byId: by.id, createdAt: now })
    .execute();
  return id;
}

/** Something is down while some case holds it down, so restoring one case does not undo another. */
async function enforce(tx: Transaction, { kind, subjectId, ownerId }: CaseRow): Promise<void> {
  if (kind === 'message') await setMessageRemoved(tx, messageAt(subjectId), await isHeldDown(tx, subjectId));
  else await setRemoved(tx, subjectId, await isHeldDown(tx, subjectId));
  if (ownerId) await setRemoved(tx, ownerId, await isHeldDown(tx, ownerId));
}

async function isHeldDown({ db }: Transaction, id: string): Promise<boolean> {
  const holding = await db
    .selectFrom('cases')
    .select('id')
    .where((eb) =>
      eb.or([
        eb('subjectId', '=', id).and('status', 'in', ['removed', 'suspended']),
        eb('ownerId', '=', id).and('status', '=', 'suspended'),
      ]),
    )
    .limit(1)
    .execute();
  return holding.length > 0;
}
