import { ensureCities, ensureServer } from '../build/targets.ts';
import { testOnCluster } from '../lib/cluster.ts';

await ensureCities();
await ensureServer();
await testOnCluster(['--project', 'main', ...(process.argv.length > 2 ? process.argv.slice(2) : ['server/'])]);
