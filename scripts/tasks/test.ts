import { ensureBuilt } from '../build/targets.ts';
import { run } from '../lib/run.ts';
import { say } from '../lib/terminal.mjs';

await ensureBuilt();
say('Testing the contract and the server');
await run('vitest', ['run', '--project', 'main'], { env: { TEST_DATABASE_URL: '' } });
