import { tooHardToRead } from '@coulisses/contract/core/unreadable';
import { second } from '../clock.ts';
import { Refusal } from '../refusal.ts';
import { onThread } from '../thread.ts';

const limits = { timeMs: 20 * second, heapMegabytes: 192, waiting: 20 };

/** Reads people's files `onThread`, within limits of time and memory, so that no file can stall requests. */
export function boundedReader<Input, Output>(name: string, beside: string): (input: Input) => Promise<Output> {
  const read = onThread<Input, Output>(name, beside, limits);
  return (input) =>
    read(input).catch((error) => {
      // Deep nesting overflows the stack, which is a `RangeError`.
      const overLimit = ['AbortError', 'RangeError'].includes(error.name) || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw overLimit ? new Refusal(tooHardToRead) : error;
    });
}
