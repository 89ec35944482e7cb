import { sql } from 'kysely';
import type { Transaction } from '../../platform/db/database.ts';
import { inSlices } from '../../platform/db/slices.ts';
import { notify } from '../notifications/notify.ts';
import { holdOrganisation } from '../organisations/access.ts';
import { updateAnswerRate } from './answer-rate.ts';
import { decision } from './notices.ts';

export interface Decision {
  status: 'shortlisted' | 'declined';
  message: string;
}

export interface Vacancy {
  id: string;
  orgId: string;
  title: string;
}

/** Expects the applications to be locked. Gives their authors' ids, and tells no one. */
export async function recordDecision(
  tx: Transaction,
  orgId: string,
  ids: string[],
  { status, message }: Decision,
): Promise<string[]> {
  const answering = tx.db
    .updateTable('applications')
    .set({ status, answer: message, answeredAt: sql`coalesce("answeredAt", ${tx.now})`, updatedAt: tx.now })
    .set({ remindedAt: null, overdueAt: null })
    .returning('applicantId');
  const answered = await inSlices(ids, (slice) => answering.where('id', 'in', slice).execute());
  await updateAnswerRate(tx, orgId);
  return answered.flat().flatMap(({ applicantId }) => applicantId ?? []);
}

export async function decide(tx: Transaction, vacancy: Vacancy, ids: string[], made: Decision): Promise<void> {
  const [first, ...others] = ids;
  if (!first) return;
  const { name } = await holdOrganisation(tx, vacancy.orgId);
  const applicantIds = await recordDecision(tx, vacancy.orgId, ids, made);
  await notify(tx, applicantIds, decision(others.length > 0 ? vacancy.id : first, made.status, name, vacancy.title));
}
