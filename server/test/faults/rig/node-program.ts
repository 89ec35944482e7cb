// What `coulisses serve` runs, with a clock that the test can move, Stripe on loopback, and a disk that it can fill.
import files from 'node:fs/promises';
import { flushCompileCache, syncBuiltinESMExports } from 'node:module';
import { sql } from 'kysely';
import { serve } from '../../../src/commands/serve.ts';
import { readConfig } from '../../../src/platform/config.ts';

let aheadMs = 0;
const server = await serve(readConfig(process.env, {}), {
  clock: () => Date.now() + aheadMs,
  output: process.stdout,
  stripePort: () => Number(process.argv[2]),
});
const { writeFile } = files;

async function writeHalf(path, bytes, options) {
  await writeFile(path, bytes.subarray(0, bytes.length / 2), options);
  throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
}

const orders = {
  setClock(ms) {
    aheadMs = ms;
  },
  finishJobs: () => server.jobs.runDue(),
  // SQLite raises a lower limit to the pages that it has. The limit holds even if this write's batch fails.
  setDatabaseFull: (full) =>
    server.services.database
      .write(({ db }) => sql.raw(`pragma max_page_count = ${full ? 1 : 1e9}`).execute(db))
      .catch(() => undefined),
  setFilesFull(full) {
    files.writeFile = full ? writeHalf : writeFile;
    syncBuiltinESMExports();
  },
  peakMegabytes: () => Math.round(process.resourceUsage().maxRSS / 1024),
};

process.on('message', async ([order, value]) => process.send({ answer: await orders[order](value) }));
process.on('disconnect', () => process.exit(1));
process.channel.unref();
// A killed process would never save it.
flushCompileCache();
process.send({ url: server.url });
