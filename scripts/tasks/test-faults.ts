import { ensureBuilt } from '../build/targets.ts';
import { run } from '../lib/run.ts';

await ensureBuilt();
await run('vitest', ['run', '--project', 'faults', ...process.argv.slice(2)]);
