import { expect, onTestFinished, test } from 'vitest';
import { throwawayBucket, throwawayPostgres } from './rig/cluster.ts';
import { startLoad } from './rig/load.ts';
import { startSite } from './rig/site.ts';

async function startCluster(postgres) {
  const site = await startSite({ nodeCount: 3, DATABASE_URL: postgres.url, ...(await throwawayBucket()) });
  return { site, load: await startLoad(site) };
}

const readiness = ({ nodes }) => Promise.all(nodes.map(async ({ url }) => (await fetch(`${url}/health`)).status));

test('one of three nodes is killed', async () => {
  const { site, load } = await startCluster(await throwawayPostgres());
  for (const node of site.nodes) {
    await node.kill();
    await load.progress(3);
    if (node !== site.nodes.at(-1)) await node.start();
  }
  await load.check({ meanwhile: ['unreachable'] });
});

test('three nodes are restarted in turn', async () => {
  const { site, load } = await startCluster(await throwawayPostgres());
  for (const node of site.nodes) {
    expect(await node.stop()).toBe(0);
    await node.start();
    await load.progress();
  }
  await load.check({ meanwhile: ['unreachable'] });
  expect(site.log).toEqual([]);
});

test('PostgreSQL is restarted', async () => {
  const postgres = await throwawayPostgres();
  const { site, load } = await startCluster(postgres);
  for (let restart = 0; restart < 3; restart += 1) {
    await postgres.restart(async () => {
      await load.meet('unavailable', 10);
      expect(await readiness(site)).toEqual([503, 503, 503]);
    });
    await load.progress();
  }
  expect(await readiness(site)).toEqual([200, 200, 200]);
  await load.check({ meanwhile: ['unavailable'] });
});

test('PostgreSQL stops answering', async () => {
  const { site, load } = await startCluster(await throwawayPostgres());
  site.relays.database.silence();
  const [statuses] = await Promise.all([readiness(site), load.meet('unavailable', 7)]);
  expect(statuses).toEqual([503, 503, 503]);
  site.relays.database.mend();
  await load.check({ meanwhile: ['unavailable'] });
});

async function failOver(settings) {
  const primary = await throwawayPostgres({ synchronous_standby_names: '*' });
  const standby = await primary.startStandby();
  onTestFinished(standby.stop);
  const site = await startSite({ ...settings, DATABASE_URL: primary.url });
  const load = await startLoad(site);
  await load.progress(5);

  await primary.kill();
  // The address moves before the promotion, so that the nodes also meet a database that cannot be written.
  site.relays.database.pointAt(standby.url);
  await load.meet('unavailable', 20);
  await standby.promote();

  await load.check({ meanwhile: ['unavailable'] });
}

test('the primary is killed and its synchronous standby promoted', async () =>
  failOver({ nodeCount: 3, ...(await throwawayBucket()) }));

test('short: a standby is promoted under two nodes', () => failOver({ nodeCount: 2 }));
