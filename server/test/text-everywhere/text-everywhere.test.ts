import { glob, readFile as readBytes } from 'node:fs/promises';
import { join } from 'node:path';
import { setPortfolio } from '@coulisses/contract/portfolios';
import { updateProfile } from '@coulisses/contract/profiles';
import PostalMime from 'postal-mime';
import { expect } from 'vitest';
import { day } from '../../src/platform/clock.ts';
import { pages } from '../../src/website/website.ts';
import { makeCallers } from '../access/callers.ts';
import { applyTo, publishOpportunity, uploadImage } from '../cast.ts';
import { endpoints } from '../endpoints.ts';
import { publishEvent, soldOutside } from '../events.ts';
import { buy, submit, visit } from '../orders.ts';
import { test } from '../world.ts';
import { awkward, typeAwkwardly, writers } from './awkward-text.ts';
import { readFile, readMail } from './readers.ts';

const rows = Object.values(import.meta.glob('../access/rows/*.ts', { eager: true, import: 'rows' })).flat();
const downloads = endpoints.filter(({ reply }) => /^text\//.test(typeof reply === 'string' && reply));

/** The access table knows how to make each request succeed. One cast plays all that it can, so that its pages fill up. */
async function playEveryWriter(world, cast) {
  const played = new Set([...writers.map(({ endpoint }) => endpoint), ...downloads]);
  for (const { endpoint, gives, request } of rows.filter((row) => played.has(row.endpoint))) {
    const name = ['owner', 'admin', ...Object.keys(gives)].find((caller) => gives[caller] < 400);
    const play = async (callers) =>
      callers[name].send(endpoint, await request?.({ world, caller: callers[name], ...callers }));
    if (name && (await play(cast)).status >= 400) await play(await makeCallers(world));
  }
}

/** What no single row does: things made public, with a picture, buyers and applicants. */
async function openToThePublic(world, { admin, owner }) {
  await owner.call(updateProfile, { body: { photoId: (await uploadImage(owner)).id } });
  await owner.call(setPortfolio, { params: owner, body: { name: 'anouk', isPublic: true } });
  await admin.call(setPortfolio, { params: { id: admin.orgId }, body: { name: 'passage', isPublic: true } });
  await applyTo(owner, await publishOpportunity(admin, { isPublic: true }));
  await publishEvent(admin, soldOutside);
  const event = await publishEvent(admin, { imageId: (await uploadImage(admin)).id });
  await buy(world, event);
  await submit(world, `/e/${event.id}/book`, { name: awkward, email: awkward });
}

async function downloadEverything({ admin }, ids) {
  for (const endpoint of downloads.filter(({ path }) => path.includes(':id'))) {
    await Promise.all(ids.map((id) => admin.send(endpoint, { params: { id } })));
  }
}

/** Opens each page of the website for each thing, and follows every link in a reply, a mail or a page. */
async function crawl(world, ids, sources) {
  const linksIn = (text) =>
    [...text.matchAll(/(?:href="|http:\/\/localhost:\d+)(\/[^\s"<\\?#]*)/g)].map(([, path]) => path);
  const starts = pages
    .filter(({ method }) => method === 'GET')
    .flatMap(({ path }) => ids.map((id) => path.replace(':id', id)))
    .filter((path) => !path.includes(':'));
  const paths = new Set([...starts, ...sources.flatMap(linksIn)]);
  for (const path of paths) {
    if (/\.(jpg|woff2)$|^\/test-payments/.test(path)) continue;
    for (const link of linksIn(await (await visit(world, path)).text())) paths.add(link);
  }
}

async function everyMail({ settings, runJobs }) {
  await runJobs();
  const files = await Array.fromAsync(glob(join(settings.DATA_DIR, 'mail/*.eml')));
  return Promise.all(files.map(async (file) => PostalMime.parse(await readBytes(file))));
}

const oneLine = (text) => text.replace(/\s+/g, ' ');
const count = (text, part) => oneLine(text).split(oneLine(part)).length - 1;

test('markup, quotes, line breaks and formulas in every text field stay text wherever they are shown', {
  timeout: 180_000,
}, async ({ world }) => {
  const { accepted, answers } = typeAwkwardly(world);
  const cast = await makeCallers(world);
  await openToThePublic(world, cast);
  await playEveryWriter(world, cast);
  const ids = answers.filter(({ status }) => status === 201).flatMap(({ text }) => JSON.parse(text).id ?? []);
  await downloadEverything(cast, ids);
  await crawl(
    world,
    ids,
    [...answers, ...(await everyMail(world))].map(({ text }) => text),
  );
  // Unread news is mailed after a while.
  world.travel(day);

  const readings = [
    ...answers.flatMap(({ path, type, text }) => readFile(type, text).map((reading) => ({ ...reading, place: path }))),
    ...(await everyMail(world)).flatMap((mail) =>
      readMail(mail).map((reading) => ({ ...reading, place: mail.subject })),
    ),
  ];

  expect(writers.flatMap(({ fields }) => fields).filter((field) => !accepted.has(field))).toEqual([]);
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect(readings.filter(({ fault }) => fault)).toEqual([]);
  const showing = readings.filter(({ text }) => text?.includes('XQ:'));
  // Wherever its last word shows, all of it does: nothing was dropped, run, or escaped twice.
  expect(showing.filter(({ text }) => count(text, awkward) !== count(text, 'XQ:'))).toEqual([]);
  for (const page of ['/e/', '/tickets/', '/jobs/', '/@'])
    expect(showing.map(({ place }) => place).join(' ')).toContain(` ${page}`);
  expect(new Set(showing.map(({ kind }) => kind))).toEqual(
    new Set(['page', 'structured data', 'feed', 'mail header', 'mail text', 'mail HTML', 'calendar', 'CSV']),
  );
});
