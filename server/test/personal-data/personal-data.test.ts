import { deleteAccount, exportMyData } from '@coulisses/contract/account';
import { expect } from 'vitest';
import { takeDown } from '../feed.ts';
import { archiveOf } from '../own-data.ts';
import { test } from '../world.ts';
import { leaveTraces, traces } from './scene.ts';
import { findings, readFiles, readTables } from './storage.ts';

const stays = traces.flatMap((trace) => trace.stays ?? []);
const impersonal = Object.assign({}, ...traces.map((trace) => trace.impersonal));

const labelsOf = (found) => [...new Set(found.map(({ label }) => label))].sort();
const outlives = ({ label }) => stays.some((stay) => stay.label === label);
const mayStay = ({ label, place }) => stays.some((stay) => stay.label === label && stay.tables.includes(place));

test('every table holds a trace of the person, or is declared to hold nothing personal', async ({ world }) => {
  const { written } = await leaveTraces(world);

  const tables = await readTables(world);
  const found = findings(tables, written);

  const untouched = Object.keys(tables).filter((table) => !found.some(({ place }) => place === table));
  expect(untouched.filter((table) => !impersonal[table])).toEqual([]);
  expect(labelsOf(found)).toEqual(Object.keys(written).sort());
});

test('the archive holds every marker and every upload, and a suspension takes nothing from it', async ({ world }) => {
  const { person, written, uploadIds } = await leaveTraces(world);

  const archive = await archiveOf(person);

  const data = JSON.parse(archive['data.json']);
  expect(data).toEqual(await person.call(exportMyData));
  expect(data.uploads.filter(({ path }) => !(archive[path]?.length > 0))).toEqual([]);
  const found = findings({ export: JSON.stringify(data) }, { ...written, ...uploadIds });

  const missing = Object.keys({ ...written, ...uploadIds }).filter((label) => !labelsOf(found).includes(label));
  const organisationsOwn = stays.filter(({ exported }) => exported === false).map(({ label }) => label);
  expect(missing.sort()).toEqual(organisationsOwn.sort());

  await takeDown(world, person);
  expect(await person.call(exportMyData)).toEqual(data);
});

test('after deletion, no table and no file holds anything of the person but what the rules let stay', async ({
  world,
}) => {
  const { person, written, fileContents, uploadIds } = await leaveTraces(world);
  const inFiles = { ...written, ...fileContents };
  const storedUploads = async () => findings({ names: Object.keys(await readFiles(world)).join() }, uploadIds);
  expect(labelsOf(findings(await readFiles(world), fileContents))).toEqual(Object.keys(fileContents).sort());
  expect(labelsOf(await storedUploads())).toEqual(Object.keys(uploadIds).sort());

  await person.call(deleteAccount, { body: { confirm: 'DELETE' } });

  // The pages of SQLite's search index wait for the job, like the rest of its file.
  const { searchText_data, searchText_idx, ...tables } = await readTables(world);
  const inTables = findings(tables, written);
  expect(inTables.filter((finding) => !mayStay(finding))).toEqual([]);
  expect(stays.filter(({ label }) => label in written && !labelsOf(inTables).includes(label))).toEqual([]);

  await world.runJobs();
  expect(findings(await readFiles(world), inFiles).filter((finding) => !outlives(finding))).toEqual([]);
  expect((await storedUploads()).filter((finding) => !outlives(finding))).toEqual([]);
});
