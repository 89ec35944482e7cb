import { Temporal } from 'temporal-polyfill';
import { day } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { inBatches } from '../../platform/db/paging.ts';
import type { Job } from '../../platform/jobs/job.ts';
import { enqueue } from '../../platform/jobs/job.ts';
import { scrubDatabase } from '../../platform/jobs/scrub.ts';
import { dropAttachments } from '../uploads/attachments.ts';

const keptFor = { years: 2 };

/** Empties the applications to opportunities that closed two years ago. Their status and dates stay, as history. */
export const eraseOldNotes: Job<null> = {
  name: 'erase-old-notes',
  everyMs: day,
  sweeps: true,
  async run({ database }) {
    const { db, now } = database.read();
    const cutoff = Temporal.Instant.fromEpochMilliseconds(now)
      .toZonedDateTimeISO('UTC')
      .subtract(keptFor).epochMilliseconds;
    const whole = db.selectFrom('applications').select(['id', 'createdAt']).where('erasedAt', 'is', null);
    // Oldest first, and none was sent after its opportunity closed, so the first recent one ends the walk.
    for await (const batch of inBatches(whole, 'id', (rows) => rows)) {
      const old = batch.filter(({ createdAt }) => createdAt <= cutoff).map(({ id }) => id);
      if (old.length === 0) return;
      await database.write((tx) => eraseThoseClosed(tx, old, cutoff));
    }
  },
};

async function eraseThoseClosed(tx: Transaction, ids: string[], cutoff: number): Promise<void> {
  const erased = await tx.db
    .updateTable('applications')
    .set({ note: '', privateNote: '', erasedAt: tx.now })
    .where('id', 'in', ids)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('opportunities')
          .select('opportunities.id')
          .whereRef('opportunities.id', '=', 'applications.opportunityId')
          .where((eb) => eb('closesAt', '<=', cutoff).or('closedAt', '<=', cutoff)),
      ),
    )
    .returning('id')
    .execute();
  if (erased.length === 0) return;
  await dropAttachments(
    tx,
    erased.map(({ id }) => id),
  );
  await enqueue(tx, scrubDatabase, null);
}
