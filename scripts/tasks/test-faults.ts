import { ensureBuilt } from '../build/targets.ts';
import { run } from '../lib/run.ts';

await ensureBuilt();
const filter = process.argv.slice(2);
await run('vitest', ['run', '--project', 'faults', ...filter]);
if (filter.length === 0)
  await run('vitest', ['run', '--project', 'main', 'bad-input'], { env: { BAD_INPUT_ALL: '1' } });
