import { notFound } from '@coulisses/contract/core/problem';
import { day, minute, second } from '../../platform/clock.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import { SiteRefusal, type Validators } from '../../platform/fetcher.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { ListingsDocument } from './document.ts';
import { worded } from './formats/entry.ts';
import { announceNew, dropOthers, lockOwner, type Tally, takeRows, type Write } from './gather.ts';
import { readDocument } from './read-document.ts';
import { checkEveryMs } from './sources.ts';
import type { SourceRow } from './tables.ts';

export interface Refreshed extends Tally {
  closed: number;
}

/** Sources that fall due together are spread out, since people's own imports share their reader. */
const checksPerMinute = 4;

export const scheduleChecks: Job<null> = {
  name: 'schedule-source-checks',
  everyMs: minute,
  run: ({ database }) =>
    database.write(async (tx) => {
      const due = await tx.db
        .selectFrom('sources')
        .select('id')
        .where('nextCheckAt', '<=', tx.now)
        .where(visibleTo(undefined, 'sources.orgId'))
        .orderBy('nextCheckAt')
        .limit(checksPerMinute)
        .forUpdate()
        .skipLocked()
        .execute();
      for (const { id } of due) {
        await tx.db
          .updateTable('sources')
          .set({ nextCheckAt: tx.now + checkEveryMs })
          .where('id', '=', id)
          .execute();
        await enqueue(tx, checkSource, id);
      }
    }),
};

export const checkSource: Job<string> = {
  name: 'check-source',
  async run(services, id) {
    const source = await services.database
      .read()
      .db.selectFrom('sources')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (source) await refresh(services, source);
  },
};

/** Transactions under the owner's lock, which stop once the source is removed. */
export function writerFor({ database }: Services, { id, orgId }: SourceRow): Write {
  return (work) =>
    database.write(async (tx) => {
      await lockOwner(tx, orgId);
      found(await tx.db.selectFrom('sources').select('id').where('id', '=', id).executeTakeFirst());
      return work(tx);
    });
}

/** Gives nothing when the source has not changed, or cannot be read. Then no listing changes, and the source says why. */
export async function refresh(services: Services, source: SourceRow): Promise<Refreshed | undefined> {
  try {
    const fetched = await services.fetcher(source.url, fromJson(source.validators));
    if (!fetched) return void (await recordCheck(services, source));
    const document = await readDocument({ ...fetched, orgId: source.orgId, defaults: fromJson(source.defaults) });
    return await takeDocument(services, source, document, fetched.validators);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.problem !== notFound) await recordCheck(services, source, error);
    return undefined;
  }
}

export async function takeDocument(
  services: Services,
  source: SourceRow,
  { rows, evidentOrder }: ListingsDocument,
  validators: Validators,
): Promise<Refreshed> {
  const write = writerFor(services, source);
  const origin = {
    ...source,
    isKept: true,
    isPublic: Boolean(source.isPublic),
    dateOrder: evidentOrder ?? source.dateOrder,
  };
  const tally = await takeRows(write, origin, rows);
  // A document of which no row can be read is as good as empty.
  const closed = rows.every(({ fault }) => fault)
    ? 0
    : await dropOthers(services.database.read(), write, source.id, rows);
  await write(async (tx) => {
    await announceNew(tx, source.id);
    const learnt = { dateOrder: origin.dateOrder, validators: toJson(validators), skipped: toJson(tally.skipped) };
    await tx.db.updateTable('sources').set(learnt).where('id', '=', source.id).execute();
  });
  await recordCheck(services, source);
  return { ...tally, closed };
}

async function recordCheck({ database }: Services, source: SourceRow, refusal?: Refusal): Promise<void> {
  const failures = refusal ? source.failures + 1 : 0;
  const lastError = refusal ? toJson(worded(refusal.problem.message, refusal.details.values)) : null;
  await database.write(async ({ db, now }) => {
    const backOff = Math.min(checkEveryMs * 2 ** Math.max(0, failures - 1), 2 * day);
    const nextCheckAt = now + Math.max(backOff, Math.min(askedWait(refusal, now), 7 * day));
    await db
      .updateTable('sources')
      .set({ checkedAt: now, nextCheckAt, failures, lastError })
      .where('id', '=', source.id)
      .execute();
  });
}

function askedWait(refusal: Refusal | undefined, now: number): number {
  const asked = (refusal instanceof SiteRefusal && refusal.retryAfter) || '0';
  return (/^\d+$/.test(asked) ? Number(asked) * second : Date.parse(asked) - now) || 0;
}
