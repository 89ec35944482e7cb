import { offerPending, statusMoved } from '@coulisses/contract/applications';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { Refusal } from '../../platform/refusal.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { recordDecision } from './decide.ts';

// What offers, which the hiring feature runs, do to an application.

/** A block hides a request from its recipient. It leaves what they accepted, so that they can release it. */
export function reaches(person: { id: string }): RawBuilder<SqlBool> {
  return sql`(options.turn is not null or ${visibleTo(person, 'options.hirerId', 'options.authorId')})`;
}

/** For each application that has one, the offer that waits for an answer or that hired the applicant. */
export async function liveOffers(
  { db, now }: Reading,
  applicationIds: string[],
  viewer?: { id: string },
): Promise<Map<string, string>> {
  const offers = await db
    .selectFrom('options')
    .select(['id', 'applicationId', 'status', 'expiresAt'])
    .where('applicationId', 'in', applicationIds)
    .where((eb) => (viewer ? eb('userId', '!=', viewer.id).or(reaches(viewer)) : eb.and([])))
    .$narrowType<{ applicationId: string }>()
    .execute();
  const live = offers.filter(
    ({ status, expiresAt }) => status === 'confirmed' || (status === 'requested' && expiresAt > now),
  );
  return new Map(live.map(({ id, applicationId }) => [applicationId, id]));
}

/** An offer is an answer, and shortlists. Until it ends, nothing else moves the application. */
export async function prepareOffer(tx: Transaction, id: string, orgId: string): Promise<void> {
  const { status, overdueAt } = await tx.db
    .selectFrom('applications')
    .select(['status', 'overdueAt'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (status === 'withdrawn' || status === 'hired') throw new Refusal(statusMoved);
  if ((await liveOffers(tx, [id])).has(id)) throw new Refusal(offerPending);
  if (status !== 'shortlisted' || overdueAt !== null)
    await recordDecision(tx, orgId, [id], { status: 'shortlisted', message: '' });
}

/** What an application becomes when one side gives up the hire. */
export const givenUpBy = { person: 'withdrawn', hirer: 'declined' } as const;

export async function concludeOffer(
  { db, now }: Transaction,
  id: string,
  status: 'hired' | 'withdrawn' | 'declined',
): Promise<void> {
  await db.updateTable('applications').set({ status, answer: '', updatedAt: now }).where('id', '=', id).execute();
}
