import { gzipSync } from 'node:zlib';
import { apply } from '@coulisses/contract/applications';
import {
  importTooLarge,
  listSources,
  previewAddress,
  privateAddress,
  refreshSource,
  siteRefused,
  siteTooSlow,
  tooManyRedirects,
} from '@coulisses/contract/imports';
import {
  applyElsewhere,
  deleteOpportunity,
  listOpportunities,
  setOpportunityStatus,
} from '@coulisses/contract/opportunities';
import { Command } from 'commander';
import { expect, onTestFinished, vi } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { addressRequest, allow, keepSource, rss, siteFor, startSite } from '../../../test/imports.ts';
import { test } from '../../../test/world.ts';
import { addSourcesCommand } from '../../commands/sources.ts';
import { hour } from '../../platform/clock.ts';

const listed = async (viewer) => (await viewer.call(listOpportunities)).items;
const titles = async (viewer) => (await listed(viewer)).map(({ title }) => title).sort();

test('a source updates, closes and reopens its listings, but undoes nothing that an admin did', async ({ world }) => {
  const admin = await world.admin();
  const [a, b, closed, deleted] = ['A1', 'B1', 'C1', 'D1'].map((title) => ({ title }));
  const site = await siteFor(world, { '/feed': rss(a, b, closed, deleted) });
  const params = await keepSource(admin, `${site.url}/feed`, { isPublic: true });
  const ids = Object.fromEntries((await listed(admin)).map(({ id, title }) => [title, id]));
  await admin.call(setOpportunityStatus, { params: { id: ids.C1 }, body: { status: 'closed' } });
  await admin.call(deleteOpportunity, { params: { id: ids.D1 } });
  function serve(page) {
    site.pages['/feed'] = page;
    return admin.call(refreshSource, { params });
  }

  await serve(rss({ id: 'A1', title: 'A2' }, closed, deleted));
  expect(await listed(admin)).toMatchObject([{ id: ids.A1, title: 'A2', source: { name: 'Scènes' } }]);
  expect(await (await fetch(`${world.url}/jobs/${ids.A1}`)).text()).toMatch(/(Gathered from|Source\s:) Scènes/);
  for (const broken of [undefined, rss(), '', rss(b).replace('</channel></rss>', '')]) {
    expect(await serve(broken)).toMatchObject({ openCount: 1, lastError: expect.any(String) });
  }
  expect(await serve(rss({ ...a, text: 'Date limite : 2 janvier 2027' }, b))).toMatchObject({ lastError: null });
  expect(await listed(admin)).toMatchObject([{ id: ids.B1 }]);
});

test('a source is asked every six hours whether it changed, and left alone as long as it says', async ({ world }) => {
  const admin = await world.admin();
  const site = await siteFor(world, { '/feed': rss({ title: 'Machiniste' }) });
  await keepSource(admin, `${site.url}/feed`);
  async function after(hours) {
    world.travel(hours * hour);
    await world.runJobs();
    return [...site.answered];
  }

  expect([await after(5), await after(1)]).toEqual([[200], [200, 304]]);
  site.pages['/feed'] = (response) => response.writeHead(429, { 'retry-after': '86400' }).end();
  expect([await after(6), await after(23)]).toEqual(Array(2).fill([200, 304, 429]));
  expect((await admin.call(listSources, { params: { id: admin.orgId } })).items).toMatchObject([
    { openCount: 1, lastError: expect.stringContaining('429') },
  ]);
});

test('a job in two of the operator’s sources shows once, and apart from an organisation’s', async ({ world }) => {
  const admin = await world.admin();
  const job = { title: 'Machiniste', link: 'https://example.test/1' };
  const site = await siteFor(world, {
    '/a': rss(job),
    '/b': rss({ title: 'Machiniste H/F', link: `${job.link}?utm_source=b` }, { title: 'Danseur', text: 'Sans lieu' }),
  });
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  async function sources(...words) {
    const program = new Command();
    addSourcesCommand(program, (work) => work(world.services));
    log.mockClear();
    await program.parseAsync(['sources', ...words], { from: 'user' });
    return log.mock.calls.join('\n');
  }
  const add = async (path) =>
    /Added (\w+)/.exec(await sources('add', site.url + path, '--field', 'performing-arts'))[1];
  const [a, b] = [await add('/a'), await add('/b')];

  const [gathered, ...others] = await listed(admin);
  expect([gathered, others]).toMatchObject([
    { organisation: null, replyBy: null, source: { name: 'Scènes', url: job.link } },
    [],
  ]);
  expect(await admin.send(apply, { body: { opportunityId: gathered.id, note: 'Hello' } })).toMatchObject(
    refusal(applyElsewhere),
  );
  expect((await admin.send(refreshSource, { params: { id: a } })).status).toBe(404);
  expect(await sources('list')).toContain('“Danseur”: The city is missing.');

  await keepSource(admin, `${site.url}/a`);
  expect(await titles(admin)).toEqual(['Machiniste', 'Machiniste']);
  expect([await sources('remove', a), await sources('remove', b)]).toEqual(['0 closed.', '1 closed.']);
  expect(await listed(admin)).toMatchObject([{ organisation: { id: admin.orgId } }]);
});

test('the fetcher refuses private addresses, after a redirect too, and what passes its limits', async ({ world }) => {
  const admin = await world.admin();
  // macOS has only one IPv4 loopback address, and containers often have no IPv6.
  const otherLoopback = process.platform === 'darwin' ? '::1' : '127.0.0.2';
  const forbidden = await startSite({ '/': rss({ title: 'Secret' }) }, otherLoopback);
  const site = await startSite({
    '/away': (response) => response.writeHead(302, { location: forbidden.url }).end(),
    '/loop': (response) => response.writeHead(302, { location: '/loop' }).end(),
    '/packed': (response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(6 * 1024 ** 2))),
    '/stalled': (response) => response.write('<rss>'),
  });
  const fetchOf = (url) => admin.send(previewAddress, addressRequest(admin, url));

  expect(await fetchOf(`${site.url}/away`)).toMatchObject(refusal(privateAddress));
  expect(site.answered).toEqual([]);

  allow(world, site.url);
  for (const [path, problem] of Object.entries({
    away: privateAddress,
    loop: tooManyRedirects,
    packed: importTooLarge,
    gone: siteRefused,
  })) {
    expect.soft(await fetchOf(`${site.url}/${path}`), path).toMatchObject(refusal(problem));
  }
  allow(world, site.url, { timeoutMs: 100 });
  expect(await fetchOf(`${site.url}/stalled`)).toMatchObject(refusal(siteTooSlow));
  expect(forbidden.answered).toEqual([]);
});
