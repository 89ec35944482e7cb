import { join } from 'node:path';
import { ensureBuilt } from '../build/targets.ts';
import { ensureChromium } from '../lib/chromium.ts';
import { run } from '../lib/run.ts';
import { root, say } from '../lib/terminal.mjs';

await ensureBuilt();
await ensureChromium();
say('Testing the contract and the server');
await run('vitest', ['run', '--project', 'main'], { env: { TEST_DATABASE_URL: '' } });
say('Testing the app under the iOS preset');
await run('jest', [], { cwd: join(root, 'app') });
say('Testing in the browser');
await run('playwright', ['test', '--config', 'e2e']);
