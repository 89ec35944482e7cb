import { once } from 'node:events';
import { extname } from 'node:path';
import { parentPort, Worker } from 'node:worker_threads';
import { type Problem, tooManyRequests } from '@coulisses/contract/core/problem';
import pLimit from 'p-limit';
import { minute } from './clock.ts';
import { Refusal } from './refusal.ts';

type Outcome<Output> = { output: Output } | { problem: Problem; details: Refusal['details'] };

interface Limits {
  timeMs?: number;
  heapMegabytes?: number;
  /** How many calls may wait for their turn. */
  waiting?: number;
}

/** A thread holds 50 to 100 MB, so only the last one to finish is kept. */
let idle: { program: URL; worker: Worker; dismissal: NodeJS.Timeout } | undefined;

function takeIdle(): Worker | undefined {
  const taken = idle;
  idle = undefined;
  clearTimeout(taken?.dismissal);
  return taken?.worker;
}

async function hire(program: URL, maxOldGenerationSizeMb: number | undefined): Promise<Worker> {
  const isSuited = idle?.program === program;
  const worker = takeIdle();
  if (worker && isSuited) return worker;
  await worker?.terminate();
  return new Worker(program, { execArgv: [], resourceLimits: { maxOldGenerationSizeMb } });
}

function release(program: URL, worker: Worker): void {
  const dismiss = (): void => void takeIdle()?.terminate();
  dismiss();
  worker.unref();
  idle = { program, worker, dismissal: setTimeout(dismiss, minute).unref() };
}

/**
 * Runs heavy work on a thread, one call at a time, so that requests do not wait for it. The thread ends after an idle
 * minute, or sooner if another is needed. `name` is a file called `…-thread` beside `beside`, the caller's
 * `import.meta.url`, that calls `serveCalls`.
 */
export function onThread<Input, Output>(
  name: string,
  beside: string,
  { timeMs = minute, heapMegabytes, waiting = Number.POSITIVE_INFINITY }: Limits = {},
): (input: Input) => Promise<Output> {
  const program = new URL(`./${name}${extname(beside)}`, beside);
  const oneAtATime = pLimit(1);

  async function call(input: Input): Promise<Output> {
    const worker = await hire(program, heapMegabytes);
    worker.postMessage(input);
    const [outcome] = (await once(worker, 'message', { signal: AbortSignal.timeout(timeMs) }).catch((error) => {
      void worker.terminate();
      throw error;
    })) as [Outcome<Output>];
    release(program, worker);
    if ('problem' in outcome) throw new Refusal(outcome.problem, outcome.details);
    return outcome.output;
  }

  return async (input) => {
    if (oneAtATime.pendingCount >= waiting) throw new Refusal(tooManyRequests);
    return oneAtATime(call, input);
  };
}

/** The thread's side. A `Refusal` reaches the caller as one. */
export function serveCalls<Input, Output>(work: (input: Input) => Output | Promise<Output>): void {
  parentPort?.on('message', async (input: Input) => {
    try {
      parentPort?.postMessage({ output: await work(input) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      parentPort?.postMessage({ problem: error.problem, details: error.details });
    }
  });
}
