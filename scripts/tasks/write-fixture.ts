// Saves a data folder of this version, in which one person has used every feature, for later releases to open.
import { startVitest } from 'vitest/node';
import { ensureCities } from '../build/targets.ts';
import { root } from '../lib/terminal.mjs';

await ensureCities();
await startVitest([], {
  root,
  config: false,
  watch: false,
  include: ['server/test/upgrades/write-fixture.ts'],
  setupFiles: ['server/test/redirect-expo.ts'],
  env: { TEST_DATABASE_URL: '' },
  testTimeout: 300_000,
});
