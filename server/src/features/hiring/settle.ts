import { openStatuses } from '@coulisses/contract/rules/option-status';
import { type SqlBool, sql } from 'kysely';
import { minute } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Job } from '../../platform/jobs/job.ts';
import type { News } from './news.ts';
import { kindOf, tell } from './notices.ts';
import { commitmentsOf, isDated, rankOf } from './ranks.ts';
import type { OptionRow } from './tables.ts';

/** Every change to a person's options takes this lock first, and reads them only after it. */
export async function lockCalendar({ db }: Transaction, userId: string): Promise<void> {
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

export function updateOption({ db, now }: Transaction, id: string, changes: Partial<OptionRow>): Promise<OptionRow> {
  return db
    .updateTable('options')
    .set({ ...changes, updatedAt: now })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function tellBoth(tx: Transaction, option: OptionRow, news: News): Promise<void> {
  await tell(tx, 'person', option, news);
  await tell(tx, 'hirer', option, news);
}

/** Ends every change to a locked calendar: lapses what has expired, ranks the rest, and tells of whatever moved. */
export async function settleCalendar(tx: Transaction, userId: string): Promise<void> {
  const open = await tx.db
    .selectFrom('options')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', 'in', openStatuses)
    .orderBy('from')
    .execute();
  for (const { id } of open.filter(({ expiresAt }) => expiresAt <= tx.now)) {
    const lapsed = await updateOption(tx, id, { status: 'lapsed', rank: null });
    await tellBoth(tx, lapsed, `${kindOf(lapsed)}Lapsed`);
  }

  const held = open.filter(isDated).filter(({ status, expiresAt }) => status === 'accepted' && expiresAt > tx.now);
  if (!held[0]) return;
  const commitments = await commitmentsOf(tx, userId, held[0].from);
  for (const option of held) {
    const rank = rankOf(commitments, option);
    if (rank !== option.rank) await tellBoth(tx, await updateOption(tx, option.id, { rank }), rank ? 'moved' : 'taken');
  }
}

export const lapseOptions: Job<null> = {
  name: 'lapse-options',
  everyMs: minute,
  async run({ database }) {
    for (;;) {
      const { db, now } = database.read();
      const due = await db
        .selectFrom('options')
        .select('userId')
        .where(sql<SqlBool>`status in (${sql.join(openStatuses.map(sql.lit))})`)
        .where('expiresAt', '<=', now)
        .limit(100)
        .execute();
      if (due.length === 0) return;
      for (const userId of new Set(due.map((option) => option.userId))) {
        await database.write(async (tx) => {
          await lockCalendar(tx, userId);
          await settleCalendar(tx, userId);
        });
      }
    }
  },
};
