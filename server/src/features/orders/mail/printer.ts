import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { minute } from '../../../platform/clock.ts';
import type { TicketFace } from './ticket-face.ts';

// Beside this file in the source, and beside the bundle once built.
const program = new URL(`./printer-thread${extname(import.meta.url)}`, import.meta.url);

const oneAtATime = pLimit(1);
let thread: Worker | undefined;
let dismissal: NodeJS.Timeout | undefined;

/** Makes a PDF on a thread of its own, so that requests do not wait for it. The thread ends after an idle minute. */
export function printTickets(faces: TicketFace[]): Promise<Uint8Array> {
  return oneAtATime(async () => {
    clearTimeout(dismissal);
    const worker = thread ?? new Worker(program, { execArgv: [] });
    // If it throws, it is over, and the next call starts another.
    thread = undefined;
    worker.postMessage(faces);
    const [pdf] = await once(worker, 'message');
    worker.unref();
    thread = worker;
    dismissal = setTimeout(() => {
      thread = undefined;
      void worker.terminate();
    }, minute).unref();
    return pdf;
  });
}
