import { ensureCities, ensureServer } from '../build/targets.ts';
import { startPostgres } from '../lib/postgres.ts';
import { run } from '../lib/run.ts';

await ensureCities();
await ensureServer();
// No test here cuts the power, and syncing hundreds of throwaway databases is slow.
const postgres = await startPostgres({ fsync: 'off', deadlock_timeout: '100ms' });
try {
  const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/'];
  await run('vitest', ['run', '--project', 'main', ...filters], { env: { TEST_DATABASE_URL: postgres.url } });
} finally {
  await postgres.stop();
}
