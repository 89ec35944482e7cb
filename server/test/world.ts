import { test as base, expect, onTestFailed, onTestFinished } from 'vitest';
import { startServer } from '../src/main.ts';
import { readConfig } from '../src/platform/config.ts';
import { createCast } from './cast.ts';
import { mailbox } from './mailbox.ts';
import { migratedStorage } from './storage.ts';

/** A real server on a real database, stopped when the test ends. Its clock stands still, and jobs run only when asked. */
export async function startWorld({ stripePort, ...settings } = {}) {
  const env = { PORT: '0', LOG_LEVEL: 'info', ...(settings.DATA_DIR ? {} : await migratedStorage()), ...settings };
  let time = Date.parse('2027-01-15T10:00:00Z');
  const now = () => time;
  const output = [];
  const server = await startServer(readConfig(env, { local: !env.PUBLIC_URL }), {
    clock: now,
    // A production world with Stripe's keys must never reach the real service.
    stripePort: stripePort ?? (() => expect.unreachable('Start a stand-in with `startSellingWorld`')),
    output: { write: (line) => output.push(line) },
  });
  onTestFinished(server.stop);
  onTestFailed(() => console.error(...output.filter((line) => /^{"level":[456]0/.test(line))));

  const savedMailTo = mailbox(env.DATA_DIR);
  async function mailTo(address) {
    await server.jobs.runDue();
    return savedMailTo(address);
  }
  const nthMailTo = async (address) => (await mailTo(address)).findLast(({ subject }) => /\b\d{6}\b/.test(subject));

  return {
    ...createCast({ url: server.url, nthMailTo, now }),
    url: server.url,
    metricsPort: server.metricsPort,
    settings: env,
    services: server.services,
    stripe: server.standIn,
    output,
    mailTo,
    now,
    stop: server.stop,
    runJobs: server.jobs.runDue,
    /** Moves the clock on by milliseconds, or to an instant. */
    travel(to) {
      time = typeof to === 'string' ? Date.parse(to) : time + to;
    },
  };
}

export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's needs from this pattern
  world: async ({}, use) => use(await startWorld()),
});
