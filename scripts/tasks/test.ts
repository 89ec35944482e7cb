import { join } from 'node:path';
import { ensureBuilt } from '../build/targets.ts';
import { ensureChromium } from '../lib/chromium.ts';
import { everyCore, run } from '../lib/run.ts';
import { root, say } from '../lib/terminal.mjs';

await Promise.all([ensureBuilt(), ensureChromium()]);
say('Testing the contract and the server');
await run('vitest', ['run', '--project', 'main', everyCore], { env: { TEST_DATABASE_URL: '' } });
say('Testing the app as iOS runs it');
await run('jest', [everyCore], { cwd: join(root, 'app') });
say('Testing the app in Chromium');
await run('playwright', ['test']);
