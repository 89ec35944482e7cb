import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { ensureCities } from '../build/targets.ts';
import { run } from '../lib/run.ts';
import { fail } from '../lib/terminal.mjs';

const folder = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? fail('Usage: npm run test:samples -- FOLDER'));
if (!existsSync(folder)) fail(`There is no folder ${folder}.`);
await ensureCities();
await run('vitest', ['run', '--project', 'samples'], { env: { SAMPLES_DIR: folder, TEST_DATABASE_URL: '' } });
