import { ensureCities, ensureServer } from '../build/targets.ts';
import { testOnCluster } from '../lib/cluster.ts';

await ensureCities();
await ensureServer();
await testOnCluster(['--project', 'cluster', ...process.argv.slice(2)]);
