import type { DatabaseSync } from 'node:sqlite';
import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

/** A batch blocks the event loop, so it stops taking work after this long. */
const batchBudgetMs = 10;
const gatheringMs = 3;
/** A batch this far over its budget may have written a great deal. */
const longOverrunMs = 200;

type Step = () => Promise<void>;

interface Waiting {
  /** Does the work, and returns the function that acknowledges it. */
  run(): Promise<() => void>;
  fail(error: unknown): void;
}

export interface CommitQueue {
  add<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs a step while no transaction is open, ahead of those that wait. */
  betweenBatches(step: () => void): Promise<void>;
  idle(): Promise<void>;
}

/** Runs waiting transactions as savepoints of one commit, so that they share its sync to disk. */
export function groupCommit(
  writer: DatabaseSync,
  elapsedMs: () => number = () => performance.now(),
  /** It may give a step to take before the next batch. */
  beforeLongCommit?: () => Promise<Step | undefined>,
): CommitQueue {
  const waiting: Waiting[] = [];
  const alone = pLimit(1);
  let draining: Promise<void> | undefined;
  let afterwards: Step | undefined;

  async function runInSavepoint(transaction: Waiting): Promise<() => void> {
    writer.exec('savepoint work');
    try {
      const acknowledge = await transaction.run();
      writer.exec('release work');
      return acknowledge;
    } catch (error) {
      // Some errors, such as a full disk, lose the whole batch with the savepoint.
      if (!writer.isTransaction) throw error;
      writer.exec('rollback to work; release work');
      return () => transaction.fail(error);
    }
  }

  async function commitBatch(): Promise<void> {
    const answers: (() => void)[] = [];
    const deadline = elapsedMs() + batchBudgetMs;
    let taken = 0;
    try {
      writer.exec('begin immediate');
      for (const transaction of waiting) {
        taken += 1;
        answers.push(await runInSavepoint(transaction));
        if (elapsedMs() > deadline) break;
      }
      if (elapsedMs() > deadline + longOverrunMs) afterwards = await beforeLongCommit?.();
      writer.exec('commit');
    } catch (error) {
      if (writer.isTransaction) writer.exec('rollback');
      for (const transaction of waiting.splice(0, Math.max(taken, 1))) transaction.fail(error);
      return;
    }
    waiting.splice(0, taken);
    for (const answer of answers) answer();
  }

  /** Waits while each turn of the event loop brings more work to share the sync. A lone write waits for one turn. */
  async function gather(): Promise<void> {
    const deadline = elapsedMs() + gatheringMs;
    let seen: number;
    do {
      seen = waiting.length;
      await setImmediate();
    } while (waiting.length > seen && elapsedMs() < deadline);
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      await gather();
      await alone(() => commitBatch().then(() => afterwards?.()));
      afterwards = undefined;
    }
    draining = undefined;
  }

  return {
    add: (work) =>
      new Promise((resolve, fail) => {
        waiting.push({ run: () => work().then((result) => () => resolve(result)), fail });
        draining ??= drain();
      }),
    betweenBatches: alone,
    async idle() {
      while (draining) await draining;
    },
  };
}
