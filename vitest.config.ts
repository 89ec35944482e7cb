import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const samples = 'server/test/samples/**/*.test.ts';
const faults = 'server/test/faults/**/*.test.ts';
/** What these test is the same on either engine, or is SQLite's alone. */
const leftToSqlite = '**/{demo,smtp,images,cv,facts,ticket-mail,store-pages,sqlite-scrub,group-commit}.test.ts';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Every test starts a server of its own, so files can share a worker's loaded modules.
    isolate: false,
    setupFiles: ['server/test/redirect-expo.ts'],
    projects: [
      {
        extends: true,
        test: { name: 'main', include: ['{contract,server,app}/**/*.test.ts'], exclude: [samples, faults] },
      },
      {
        extends: true,
        test: { name: 'cluster', include: ['server/**/*.test.ts'], exclude: [samples, faults, leftToSqlite] },
      },
      { extends: true, test: { name: 'samples', include: [samples] } },
      {
        extends: true,
        test: {
          name: 'faults',
          include: [faults],
          globalSetup: 'server/test/faults/rig/build.ts',
          testTimeout: 900_000,
        },
      },
    ],
  },
});
