import { hour, minute, second } from '../clock.ts';
import type { Transaction } from '../db/database.ts';
import { fromJson, toJson } from '../db/json.ts';
import type { Services } from '../services.ts';
import { AwaitingOperator, type Job, type JobRow, jobsChannel, PermanentFailure } from './job.ts';

/** Each kind of job has slots of its own, so that a backlog or a slow service delays no other kind. */
const slotsPerKind = 8;
const leaseMs = 5 * minute;
const operatorWaitMs = 5 * minute;
/** With the backoff below, the last attempt comes about two days after the first. */
const maxAttempts = 18;

function backoffMs(attempts: number): number {
  return Math.min(10 * second * 2 ** (attempts - 1), 8 * hour);
}

export interface JobRunner {
  /** Runs jobs as they fall due, until stopped. */
  start(): void;
  /** Resolves once nothing is due or running. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

export async function createJobRunner(services: Services, jobs: Job[]): Promise<JobRunner> {
  const { database, log } = services;
  const byName = new Map(jobs.map((job) => [job.name, job]));
  const running = new Map<Promise<void>, JobRow>();
  let claiming: Promise<void> = Promise.resolve();
  let ended = 0;
  let wakePending = false;
  let stopping = false;
  let stopWaking: (() => void) | undefined;
  await database.write((tx) => scheduleRecurring(tx, jobs));

  async function execute(row: JobRow): Promise<void> {
    const job = byName.get(row.name) as Job;
    try {
      await job.run(services, fromJson(row.payload));
    } catch (error) {
      const final = await database.write((tx) => recordFailure(tx, job, row, error));
      const level = final || error instanceof AwaitingOperator ? 'error' : 'warn';
      const details = { err: error, job: row.name, jobId: row.id, attempts: row.attempts };
      return log[level](details, final ? 'job failed for good' : 'job failed and will be tried again');
    }
    await database.write((tx) => recordSuccess(tx, job, row));
  }

  async function freeSlots({ db, now }: Transaction): Promise<Map<string, number>> {
    const backup = await db.selectFrom('backups').select('id').where('expiresAt', '>', now).executeTakeFirst();
    const underWay = Map.groupBy(running.values(), ({ name }) => name);
    const free = jobs
      .filter(({ sweeps }) => !(sweeps && backup))
      .map(({ name, coalesced }): [string, number] => [
        name,
        (coalesced ? 1 : slotsPerKind) - (underWay.get(name)?.length ?? 0),
      ]);
    return new Map(free.filter(([, slots]) => slots > 0));
  }

  function launch(row: JobRow): void {
    const execution: Promise<void> = execute(row)
      .catch((error) => log.error({ err: error, jobId: row.id }, 'could not record the outcome of a job'))
      .finally(() => {
        running.delete(execution);
        ended += 1;
        wake();
      });
    running.set(execution, row);
  }

  function fillSlots(): Promise<void> {
    claiming = claiming
      .then(async () => {
        wakePending = false;
        for (let more = true; more; ) {
          const due = await database.write(async (tx) => lease(tx, await freeSlots(tx)));
          due.leased.forEach(launch);
          more = due.more && !stopping;
        }
      })
      .catch((error) => log.error({ err: error }, 'could not lease jobs'));
    return claiming;
  }

  function wake(): void {
    if (!stopWaking || wakePending) return;
    wakePending = true;
    void fillSlots();
  }

  return {
    start() {
      const timer = setInterval(wake, second);
      const unsubscribe = database.subscribe(jobsChannel, wake);
      stopWaking = () => {
        clearInterval(timer);
        unsubscribe();
      };
      wake();
    },
    async runDue() {
      for (let endedBefore = -1; endedBefore !== ended; ) {
        endedBefore = ended;
        await fillSlots();
        await Promise.all(running.keys());
      }
    },
    async stop() {
      stopping = true;
      stopWaking?.();
      stopWaking = undefined;
      await claiming;
      await Promise.all(running.keys());
    },
  };
}

async function scheduleRecurring({ db, now }: Transaction, jobs: Job[]): Promise<void> {
  for (const { name, everyMs } of jobs) {
    if (!everyMs) continue;
    await db
      .insertInto('jobs')
      .values({ id: name, name, payload: toJson<unknown>(null), runAt: now, attempts: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** If this process dies, the lease runs out and the job is simply due again. */
async function lease(
  { db, now }: Transaction,
  free: Map<string, number>,
): Promise<{ leased: JobRow[]; more: boolean }> {
  if (free.size === 0) return { leased: [], more: false };
  const due = await db
    .selectFrom('jobs')
    .select(['id', 'name'])
    .where('runAt', '<=', now)
    .where('name', 'in', [...free.keys()])
    .orderBy('runAt')
    .limit(slotsPerKind)
    .forUpdate()
    .skipLocked()
    .execute();
  if (due.length === 0) return { leased: [], more: false };
  const ids = [...Map.groupBy(due, ({ name }) => name)].flatMap(([name, rows]) =>
    rows.slice(0, free.get(name)).map(({ id }) => id),
  );
  const leased = await db
    .updateTable('jobs')
    .set((eb) => ({ runAt: now + leaseMs, attempts: eb('attempts', '+', 1) }))
    .where('id', 'in', ids)
    .returningAll()
    .execute();
  return { leased, more: due.length === slotsPerKind };
}

async function recordSuccess({ db, now }: Transaction, { everyMs }: Job, { id }: JobRow): Promise<void> {
  const change = everyMs
    ? db
        .updateTable('jobs')
        .set({ runAt: now + everyMs, attempts: 0, lastError: null })
        .where('id', '=', id)
    : db.deleteFrom('jobs').where('id', '=', id);
  await change.execute();
}

/** Says whether the failure was final. A recurring job never fails for good. */
async function recordFailure(tx: Transaction, job: Job, row: JobRow, error: unknown): Promise<boolean> {
  const waits = error instanceof AwaitingOperator;
  const final = !job.everyMs && !waits && (error instanceof PermanentFailure || row.attempts >= maxAttempts);
  const delay = Math.min(waits ? operatorWaitMs : backoffMs(row.attempts), job.everyMs ?? Number.POSITIVE_INFINITY);
  const recorded = await tx.db
    .updateTable('jobs')
    .set({
      runAt: final ? null : tx.now + delay,
      attempts: waits ? row.attempts - 1 : row.attempts,
      // Only the kind of error: its message may quote an address, and goes to the log.
      lastError: error instanceof Error ? error.constructor.name : 'unknown',
    })
    .where('id', '=', row.id)
    // Once the lease has passed to another runner, the outcome is that one's to record.
    .where('runAt', '=', row.runAt)
    .returning('id')
    .executeTakeFirst();
  if (!recorded) return false;
  if (final) await job.giveUp?.(tx, fromJson(row.payload));
  return final;
}
