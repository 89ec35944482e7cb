import type { Transaction } from '../db/database.ts';
import { type Json, toJson } from '../db/json.ts';
import { newId } from '../ids.ts';
import type { Services } from '../services.ts';

export interface JobRow {
  id: string;
  name: string;
  payload: Json<unknown>;
  /** While the job runs, the end of its lease. Null once it has failed for good. */
  runAt: number | null;
  attempts: number;
  lastError: string | null;
}

declare module '../db/database.ts' {
  interface Tables {
    jobs: JobRow;
    /** A backup under way, which renews its row until it ends. */
    backups: { id: string; expiresAt: number };
  }
}

/** Work that outlives a request. It runs at least once, so running it twice must do no harm. */
export interface Job<Payload = unknown> {
  name: string;
  /** A payload holds ids and never people's text, which deletion would not find there. */
  run(services: Services, payload: Payload): Promise<void>;
  /** Runs with no payload at this interval, from the first start. */
  everyMs?: number;
  /** One run answers every request made before it began, so a node runs one at a time and at most one waits. */
  coalesced?: true;
  /** It removes stored things, so it waits while a backup is being taken. */
  sweeps?: true;
  /** Called in the transaction that records the final failure. */
  giveUp?(tx: Transaction, payload: Payload): Promise<void>;
}

/** Enough of a job to queue it, so that a feature can queue work that a higher one runs. */
export type JobName<Payload> = Pick<Job<Payload>, 'name' | 'coalesced'> & Partial<Pick<Job<Payload>, 'run'>>;

/** Thrown by a job that no retry can help. */
export class PermanentFailure extends Error {}

/** Thrown by a job that cannot run until the operator mends something. It waits without using up its attempts. */
export class AwaitingOperator extends Error {}

export const jobsChannel = 'jobs';

export async function enqueue<Payload>(
  tx: Transaction,
  job: JobName<Payload>,
  payload: Payload,
  runAt: number = tx.now,
): Promise<void> {
  if (job.coalesced && (await holdWaitingRun(tx, job.name, runAt))) return;
  await tx.db
    .insertInto('jobs')
    .values({ id: newId(tx.now), name: job.name, payload: toJson<unknown>(payload), runAt, attempts: 0 })
    .execute();
  if (runAt <= tx.now) tx.publish(jobsChannel);
}

/** The lock keeps that run from starting before this transaction commits. */
async function holdWaitingRun({ db }: Transaction, name: string, runAt: number): Promise<boolean> {
  const waiting = db.selectFrom('jobs').select('id').where('runAt', '<=', runAt).where('name', '=', name);
  return (await waiting.where('attempts', '=', 0).limit(1).forShare().executeTakeFirst()) !== undefined;
}
