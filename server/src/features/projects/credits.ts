import { limitReached } from '@coulisses/contract/core/problem';
import { creditLimits } from '@coulisses/contract/credits';
import type { Transaction } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';
import { runsProject } from './access.ts';
import { indexCredits } from './index-credits.ts';
import type { CreditRow, ProjectRow } from './tables.ts';

// The steps that write credits and tell no one. Each expects the project to be locked.

type Terms = Pick<CreditRow, 'userId' | 'role' | 'status' | 'vouchedById'>;

/** A person holds a role on a project once, so this rewrites the credit that they may already have in it. */
export async function saveCredit(tx: Transaction, projectId: string, terms: Terms): Promise<CreditRow> {
  const credit = await tx.db
    .insertInto('credits')
    .values({ ...terms, id: newId(tx.now), projectId })
    .onConflict((conflict) => conflict.columns(['projectId', 'userId', 'role']).doUpdateSet(terms))
    .returningAll()
    .executeTakeFirstOrThrow();
  await checkLimits(tx, projectId, terms);
  await dropNotificationsAbout(tx, [credit.id]);
  await indexCredits(tx, [credit.userId]);
  return credit;
}

/** Records that both sides have agreed. It is confirmed unless its holder runs the project. */
export async function grantCredit(
  tx: Transaction,
  project: ProjectRow,
  { userId, role, vouchedById }: { userId: string; role: string; vouchedById: string },
): Promise<CreditRow> {
  const own = await runsProject(tx, { id: userId }, project);
  return saveCredit(tx, project.id, {
    userId,
    role,
    status: own ? 'listed' : 'confirmed',
    vouchedById: own ? null : vouchedById,
  });
}

export async function withdrawCredit(tx: Transaction, id: string): Promise<void> {
  const withdrawn = await tx.db.deleteFrom('credits').where('id', '=', id).returning('userId').execute();
  await indexCredits(
    tx,
    withdrawn.map(({ userId }) => userId),
  );
  await dropNotificationsAbout(tx, [id]);
}

/** Invitations do not count against a person, who could otherwise be filled up by strangers. */
async function checkLimits({ db }: Transaction, projectId: string, { userId, status }: Terms): Promise<void> {
  const crew = await db.selectFrom('credits').select('userId').where('projectId', '=', projectId).execute();
  const held = db.selectFrom('credits').select('id').where('userId', '=', userId).where('status', '!=', 'invited');
  const counts = [
    [crew.length, creditLimits.perProject],
    [crew.filter((credit) => credit.userId === userId).length, creditLimits.roles],
    [status === 'invited' ? 0 : (await held.execute()).length, creditLimits.perPerson],
  ] as const;
  for (const [count, limit] of counts) if (count > limit) throw new Refusal(limitReached, { values: { limit } });
}
