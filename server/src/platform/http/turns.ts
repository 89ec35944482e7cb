import type { FastifyInstance } from 'fastify';

const readsPerTurn = 8;

/**
 * Starts waiting requests a few at a time, oldest first, and lets the event loop turn in between.
 *
 * Requests that start together pass through each step together, while the processor still has that step's code and
 * data at hand, which makes each much cheaper. And left to itself, Node serves all that it has read before it reads
 * again, so a request that just misses a round waits for two. Writes all start at once, to share a commit.
 */
export function takeTurns(server: FastifyInstance): void {
  const reads: (() => void)[] = [];
  const writes: (() => void)[] = [];
  let turning = false;

  function turn(): void {
    const starting = [...writes.splice(0), ...reads.splice(0, readsPerTurn)];
    turning = starting.length > 0;
    // Booked before the commit of these writes is, so that those read meanwhile are in time to join it.
    if (turning) setImmediate(turn);
    for (const start of starting) start();
  }

  server.addHook('onRequest', ({ method }, _reply, start) => {
    if (!turning) setImmediate(turn);
    turning = true;
    (method === 'GET' ? reads : writes).push(start);
  });
}
