import { onTestFinished } from 'vitest';
import { startPostgres } from '../../../../scripts/lib/postgres.ts';
import { startSeaweed } from '../../../../scripts/lib/seaweed.ts';
import { emptyBucket } from '../../bucket.ts';

export async function throwawayPostgres(settings) {
  const postgres = await startPostgres(settings);
  onTestFinished(postgres.stop);
  return postgres;
}

export async function throwawayBucket() {
  const seaweed = await startSeaweed();
  onTestFinished(seaweed[Symbol.asyncDispose]);
  return emptyBucket(seaweed.settings);
}
