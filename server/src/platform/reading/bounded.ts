import { once } from 'node:events';
import { extname } from 'node:path';
import { parentPort, Worker } from 'node:worker_threads';
import { type Problem, tooManyRequests } from '@coulisses/contract/core/problem';
import { tooHardToRead } from '@coulisses/contract/core/unreadable';
import pLimit from 'p-limit';
import { minute, second } from '../clock.ts';
import { Refusal } from '../refusal.ts';

type Outcome<Output> = { output: Output } | { problem: Problem; details: Refusal['details'] };

const limits = { timeMs: 20 * second, heapMegabytes: 192, waiting: 20 };

/**
 * Reads people's files on a thread, one at a time and within limits of time and memory, so that no file can stall
 * requests. `name` is a file called `…-thread` beside `beside`, the caller's `import.meta.url`, that calls `serveReads`.
 */
export function boundedReader<Input, Output>(name: string, beside: string): (input: Input) => Promise<Output> {
  const program = new URL(`./${name}${extname(beside)}`, beside);
  const oneAtATime = pLimit(1);
  let idle: { worker: Worker; dismissal: NodeJS.Timeout } | undefined;

  function hire(): Worker {
    clearTimeout(idle?.dismissal);
    const resourceLimits = { maxOldGenerationSizeMb: limits.heapMegabytes };
    const worker = idle?.worker ?? new Worker(program, { execArgv: [], resourceLimits });
    idle = undefined;
    return worker;
  }

  function release(worker: Worker): void {
    worker.unref();
    const dismissal = setTimeout(() => {
      idle = undefined;
      void worker.terminate();
    }, minute).unref();
    idle = { worker, dismissal };
  }

  async function read(input: Input): Promise<Output> {
    const worker = hire();
    worker.postMessage(input);
    const [outcome] = (await once(worker, 'message', { signal: AbortSignal.timeout(limits.timeMs) }).catch((error) => {
      void worker.terminate();
      // Deep nesting overflows the stack, which is a `RangeError`.
      const overLimit = ['AbortError', 'RangeError'].includes(error.name) || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw overLimit ? new Refusal(tooHardToRead) : error;
    })) as [Outcome<Output>];
    release(worker);
    if ('problem' in outcome) throw new Refusal(outcome.problem, outcome.details);
    return outcome.output;
  }

  return async (input) => {
    if (oneAtATime.pendingCount >= limits.waiting) throw new Refusal(tooManyRequests);
    return oneAtATime(read, input);
  };
}

/** The thread's side. A `Refusal` reaches the caller as one. */
export function serveReads<Input, Output>(read: (input: Input) => Output | Promise<Output>): void {
  parentPort?.on('message', async (input: Input) => {
    try {
      parentPort?.postMessage({ output: await read(input) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      parentPort?.postMessage({ problem: error.problem, details: error.details });
    }
  });
}
