import { ensureBuilt } from '../build/targets.ts';

await ensureBuilt();
