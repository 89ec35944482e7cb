// What docs/sizing.md rests on: bytes per row and processor time per request, on PostgreSQL. It reads Linux's /proc.
import { globSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import pg from 'pg';
import { createRandom } from '../../bench/data/random.ts';
import { type Case, loadFeatures } from '../../bench/feature.ts';
import { type BenchServer, startBenchServer } from '../../bench/lib/server.ts';
import { ensureCities, ensureServer } from '../build/targets.ts';
import { startPostgres } from '../lib/postgres.ts';

const requests = 300;
const msPerTick = 10;
const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);
const random = createRandom(1);
const [only = '^GET /(feed|search/people|opportunities|conversations)$|^POST /posts$|^PUT .*bravo$|^POST .*messages$'] =
  process.argv.slice(2);

/** The processor time so far of the server and of PostgreSQL, which this program started, and of their children. */
async function spent(): Promise<[node: number, database: number]> {
  const stats = await Promise.all(globSync('/proc/[0-9]*/stat').map((path) => readFile(path, 'utf8').catch(() => '')));
  const processes = stats.map((stat) => {
    const [, pid, name, rest = ''] = /^(\d+) \((.*)\) (.*)/.exec(stat) ?? [];
    const fields = rest.split(' ').map(Number);
    return { pid: Number(pid), name, parent: fields[1], ticks: sum(fields.slice(11, 15)) };
  });
  const childrenOf = (pid: number): typeof processes => processes.filter(({ parent }) => parent === pid);
  const ours = childrenOf(process.pid).flatMap((child) => [child, ...childrenOf(child.pid)]);
  const msOf = (isDatabase: boolean): number =>
    msPerTick * sum(ours.filter(({ name }) => (name === 'postgres') === isDatabase).map(({ ticks }) => ticks));
  return [msOf(false), msOf(true)];
}

async function costOf({ route, prepare }: Case, server: BenchServer): Promise<number[]> {
  const prepared = [];
  while (prepared.length < requests) prepared.push(await prepare({ ...server, ...server.population, random }));
  const before = await spent();
  await pLimit(8).map(prepared, async (send) => {
    const { status } = await send();
    if (status >= 400) throw new Error(`${route} gave ${status}`);
  });
  return (await spent()).map((ms, at) => Number(((ms - (before[at] ?? 0)) / requests).toFixed(1)));
}

await Promise.all([ensureCities(), ensureServer()]);
await using started = new AsyncDisposableStack();
const postgres = await startPostgres({
  shared_buffers: '1GB',
  max_wal_size: '8GB',
  jit: 'off',
  random_page_cost: '1.1',
});
started.defer(postgres.stop);
const server = await startBenchServer('small', postgres.url);
started.defer(server.stop);

const client = new pg.Client(server.storage.DATABASE_URL);
await client.connect();
await client.query('vacuum analyze');
const { rows } = await client.query(`
  select relname as table, reltuples::int as rows, (pg_total_relation_size(oid) / reltuples)::int as "bytes a row"
  from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace and reltuples >= 1000
  order by pg_total_relation_size(oid) desc`);
await client.end();
console.table(rows);

const costs = [];
for (const each of (await loadFeatures()).flatMap(({ cases }) => cases)) {
  const route = each.route.replace('/api', '');
  if (!new RegExp(only).test(route)) continue;
  // The first round warms the code and the caches.
  await costOf(each, server);
  const [node, database] = await costOf(each, server);
  costs.push({ route, about: each.about ?? '', 'node ms': node, 'database ms': database });
}
console.table(costs);
