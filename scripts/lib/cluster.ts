import { startPostgres } from './postgres.ts';
import { everyCore, run } from './run.ts';
import { startSeaweed } from './seaweed.ts';

/** Runs Vitest beside a throwaway PostgreSQL and S3 store, which the tests find in their environment. */
export async function testOnCluster(args: string[]): Promise<void> {
  await using started = new AsyncDisposableStack();
  // No test here cuts the power, and syncing hundreds of throwaway databases is slow.
  const postgres = await startPostgres({ fsync: 'off', deadlock_timeout: '100ms' });
  started.defer(postgres.stop);
  const seaweed = started.use(await startSeaweed());
  const env = { TEST_DATABASE_URL: postgres.url, TEST_S3: JSON.stringify(seaweed.settings) };
  await run('vitest', ['run', everyCore, ...args], { env });
}
