import type { Reading, Transaction } from '../../platform/db/database.ts';

export async function isModerator({ db }: Reading, userId: string): Promise<boolean> {
  return (await db.selectFrom('moderators').select('userId').where('userId', '=', userId).execute()).length > 0;
}

export async function addModerator({ db }: Transaction, userId: string): Promise<void> {
  await db
    .insertInto('moderators')
    .values({ userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeModerator({ db }: Transaction, userId: string): Promise<void> {
  await db.deleteFrom('moderators').where('userId', '=', userId).execute();
}
