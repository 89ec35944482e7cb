import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { getFeed } from '@coulisses/contract/feed';
import { expect, test } from 'vitest';
import { fileKeys } from '../../src/features/uploads/stored-files.ts';
import { startLoad } from './rig/load.ts';
import { startSite } from './rig/site.ts';

test('20 hard kills on SQLite', async () => {
  const site = await startSite();
  const load = await startLoad(site);
  const [node] = site.nodes;
  const acts = ['post', 'order', 'message', 'upload', 'application', 'signIn', 'bravo'];
  for (let kill = 0; kill < 20; kill += 1) {
    await load.progress(1 + (kill % 3), [acts[kill % acts.length]]);
    await node.kill();
    await node.start();
  }
  await load.check({ meanwhile: ['unreachable'] });
});

test('short: 3 hard kills on SQLite, then a full disk', async () => {
  const site = await startSite();
  const load = await startLoad(site);
  const [node] = site.nodes;
  for (const act of ['order', 'upload', 'message']) {
    await load.progress(1, [act]);
    await node.kill();
    await node.start();
  }
  await node.order('setDatabaseFull', true);
  await load.meet('unavailable', 10);
  await node.order('setDatabaseFull', false);
  await load.check({ meanwhile: ['unreachable', 'unavailable'] });
});

test('the database cannot grow', async () => {
  const site = await startSite();
  const [load, person] = [await startLoad(site), await site.member()];

  await site.nodes[0].order('setDatabaseFull', true);
  await load.meet('unavailable', 100);
  expect((await person.send(getFeed)).status).toBe(200);
  await site.nodes[0].order('setDatabaseFull', false);

  await load.check({ meanwhile: ['unavailable'] });
  expect(site.log.map(({ err }) => err?.message).join()).toContain('database or disk is full');
});

test('files cannot be written', async () => {
  const site = await startSite();
  const load = await startLoad(site);

  await site.nodes[0].order('setFilesFull', true);
  await load.meet('unavailable', 10);
  await load.progress(2, ['post', 'message', 'order']);
  await site.nodes[0].order('setFilesFull', false);

  await load.check({ meanwhile: ['unavailable'], troubled: ['upload'] });
  const left = await readdir(join(site.settings.DATA_DIR, 'files'), { recursive: true, withFileTypes: true });
  const whole = load.ledger.uploads.flatMap(({ id, kind }) => fileKeys(id, kind));
  // One image may have been half way through its copies at each change.
  expect(left.filter((entry) => entry.isFile() && !whole.includes(entry.name)).length).toBeLessThanOrEqual(4);
});
