import { day, minute } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { inSlices } from '../../platform/db/slices.ts';

/** How long news stays unread before it is mailed. */
export const reminderWaitMs = 30 * minute;
const quietAfterMailMs = day;

/** Has `alerts` look later at what these people left unread. A reminder that already waits covers this news too. */
export async function startReminders({ db, now }: Transaction, userIds: string[]): Promise<void> {
  const waiting = { since: now, dueAt: now + reminderWaitMs };
  await inSlices(userIds, (slice) =>
    db
      .insertInto('reminders')
      .values(slice.map((userId) => ({ ...waiting, userId, quietUntil: 0 })))
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(waiting).where('reminders.dueAt', 'is', null))
      .execute(),
  );
}

export async function postponeReminder({ db }: Transaction, userId: string, dueAt: number): Promise<void> {
  await db.updateTable('reminders').set({ dueAt }).where('userId', '=', userId).execute();
}

export async function endReminder({ db, now }: Transaction, userId: string, how: 'mailed' | 'needless'): Promise<void> {
  await db
    .updateTable('reminders')
    .set({ dueAt: null, quietUntil: how === 'mailed' ? now + quietAfterMailMs : undefined })
    .where('userId', '=', userId)
    .execute();
}
