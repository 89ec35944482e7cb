import { setImmediate } from 'node:timers/promises';

/** Far more than an everyday transaction takes. */
const sliceMs = 10;

/** Called before each statement, which waits for what it gives. */
export type Pause = () => Promise<void> | undefined;

export interface GivingWay {
  pause: Pause;
  during<Result>(work: () => Promise<Result>): Promise<Result>;
}

/** SQLite's statements never leave the event loop, so a long transaction has to, or no one could even read meanwhile. */
export function givingWay(elapsedMs: () => number = () => performance.now()): GivingWay {
  let current: { sliceEndsAt: number } | undefined;

  async function giveWay(transaction: NonNullable<typeof current>): Promise<void> {
    await setImmediate();
    // One branch of a `Promise.all` failed while this one waited.
    if (current !== transaction) throw new Error('The transaction is over');
    transaction.sliceEndsAt = elapsedMs() + sliceMs;
  }

  return {
    pause: () => (current && elapsedMs() > current.sliceEndsAt ? giveWay(current) : undefined),
    async during(work) {
      current = { sliceEndsAt: elapsedMs() + sliceMs };
      try {
        return await work();
      } finally {
        current = undefined;
      }
    },
  };
}
