import type { Transaction } from '../../platform/db/database.ts';

const fewestToJudge = 10;
const mostToJudge = 200;

/**
 * Counts again among the organisation's latest applications that were answered or are overdue. One that is still
 * within its time says nothing yet.
 */
export async function updateAnswerRate({ db }: Transaction, orgId: string): Promise<void> {
  // The write locks the row, so that of two answers at once the later count sees both.
  await db
    .insertInto('answerRates')
    .values({ id: orgId, percent: null })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ percent: null }))
    .execute();
  const judged = await db
    .selectFrom('applications')
    .select('overdueAt')
    .where('orgId', '=', orgId)
    .where((eb) => eb.fn.coalesce('answeredAt', 'overdueAt'), 'is not', null)
    .orderBy('id', 'desc')
    .limit(mostToJudge)
    .execute();
  if (judged.length < fewestToJudge) return;
  // Rounded down, so that 100% means everyone.
  const percent = Math.floor((100 * judged.filter(({ overdueAt }) => overdueAt === null).length) / judged.length);
  await db.updateTable('answerRates').set({ percent }).where('id', '=', orgId).execute();
}
