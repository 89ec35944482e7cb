import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deleteAccount, getMe } from '@coulisses/contract/account';
import { createPost } from '@coulisses/contract/posts';
import { searchPeople } from '@coulisses/contract/search';
import { refreshSession, requestCode } from '@coulisses/contract/sessions';
import { imagePath } from '@coulisses/contract/uploads';
import { describe, expect } from 'vitest';
import { emptyBucket, withS3 } from '../../test/bucket.ts';
import { uploadImage } from '../../test/cast.ts';
import { command, operatorOf } from '../../test/operator.ts';
import { leaveTraces } from '../../test/personal-data/scene.ts';
import { emptyStorage, onPostgres } from '../../test/storage.ts';
import { startWorld, test } from '../../test/world.ts';
import { migrations } from '../migrations/all.ts';
import { hour } from '../platform/clock.ts';
import { readArchive, writeArchive } from './archive.ts';
import { backUp, copyToPostgres, restore } from './backup.ts';
import { readOut } from './read-out.ts';
import { openStore } from './store.ts';
import { storedTables } from './tables.ts';

const newFolder = async () => (await emptyStorage()).DATA_DIR;

async function backupOf(world) {
  const path = join(await newFolder(), 'backup.tar.gz');
  await backUp(operatorOf(world.settings, world.now), path);
  return path;
}

async function restored(world, path, settings) {
  const storage = { ...(await emptyStorage()), ...settings };
  const operator = operatorOf(storage, world.now);
  await restore(operator, path);
  return { ...(await startWorld(storage)), said: operator.said() };
}

async function rowsOf(world, except = []) {
  const read = world.services.database.read();
  const rows = {};
  for (const [table, columns] of await storedTables(read, migrations)) {
    if (except.includes(table)) continue;
    const stored = await read.db.selectFrom(table).select(columns.toSorted()).execute();
    rows[table] = stored.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}

const imageFrom = async ({ url }, id) => (await fetch(url + imagePath(id, 'full'))).bytes();
const namesFound = async (person, q) =>
  (await person.call(searchPeople, { query: { q } })).items.map(({ displayName }) => displayName);

test('a backup taken while serving restores every row, the files and the key', async ({ world }) => {
  await world.member({ displayName: 'Maëlle Chœur' });
  const { person } = await leaveTraces(world);
  const image = await uploadImage(person);
  const ended = ['sessions', 'signInRequests', 'signInSecrets', 'devices', 'pushRecipients', 'pushReceipts'];
  const changing = [...ended, 'outbox', 'reminders', 'jobs'];
  const before = await rowsOf(world, changing);

  const path = await backupOf(world);
  const copy = await restored(world, path);

  expect((await stat(path)).mode & 0o777).toBe(0o600);
  expect(await rowsOf(copy, changing)).toEqual(before);
  expect(await imageFrom(copy, image.id)).toEqual(await imageFrom(world, image.id));
  expect(copy.services.keys.hash('ticket', 'a')).toBe(world.services.keys.hash('ticket', 'a'));
  expect(await namesFound(await copy.member(), 'maelle choeur')).toEqual(['Maëlle Chœur']);
});

test('a restore ends sessions, resends no mail, and says what period is lost', async ({ world }) => {
  const person = await world.member();
  await world.visitor.call(requestCode, { body: { email: 'waiting@example.test' } });
  const path = await backupOf(world);
  const { accessToken, refreshToken } = await person.tokens();
  world.travel(5 * hour);

  const copy = await restored(world, path);

  expect((await copy.visitor.send(getMe, { headers: { authorization: `Bearer ${accessToken}` } })).status).toBe(401);
  // The refusal on which the app signs out and drops its cache.
  await expect(copy.visitor.call(refreshSession, { body: { refreshToken } })).rejects.toThrow('signed_out');
  expect(await copy.mailTo('waiting@example.test')).toEqual([]);
  expect(copy.said).toMatch(/Restored to 2027-01-15T10:00.* until 2027-01-15T15:00.* is lost.*sent again: 1\./s);
});

test('what is deleted during a backup is in it whole, and is swept only afterwards', async ({ world }) => {
  const person = await world.member();
  const image = await uploadImage(person);
  await person.call(createPost, { body: { text: 'Générale', imageIds: [image.id] } });
  const picture = await imageFrom(world, image.id);
  const stored = () => world.services.files.open(`${image.id}-full.jpg`).then((file) => file?.stream.destroy());
  await using store = await openStore(operatorOf(world.settings).config, world.now);
  async function* interrupted() {
    const entries = readOut(store, { withFiles: true, onMissingFile: expect.unreachable });
    yield (await entries.next()).value;
    await person.call(deleteAccount, { body: { confirm: 'DELETE' } });
    await world.runJobs();
    yield* entries;
  }

  const path = join(await newFolder(), 'backup.tar.gz');
  await writeArchive(path, interrupted());
  expect(await stored()).toBeDefined();
  await world.runJobs();

  expect(await stored()).toBeUndefined();
  expect(await imageFrom(await restored(world, path), image.id)).toEqual(picture);
});

test('a key given as a setting travels with the backup, and another is refused', async () => {
  const world = await startWorld({ SECRET_KEY: 'a'.repeat(32) });
  const path = await backupOf(world);
  await expect(restored(world, path, { SECRET_KEY: 'b'.repeat(32) })).rejects.toThrow('SECRET_KEY');
  expect((await restored(world, path)).services.keys.hash('a', 'b')).toBe(world.services.keys.hash('a', 'b'));
});

describe('a restore that cannot be whole changes nothing', () => {
  const rewritten = (change) => async (path, spoiled) => {
    const entries = await Array.fromAsync(readArchive(path));
    await writeArchive(spoiled, change(entries).values());
  };
  const withBytes = (change) => async (path, spoiled) => writeFile(spoiled, change(await readFile(path)));
  const newer = ({ name, bytes }) => ({
    name,
    bytes: Buffer.from(`${bytes}`.replace('"migrations":[', '$&"future",')),
  });

  test.for([
    ['cut short', withBytes((bytes) => bytes.subarray(0, -4)), 'cannot be read as a backup'],
    [
      'with a wrong checksum',
      withBytes((bytes) => bytes.fill(0, bytes.length - 8, bytes.length - 4)),
      'cannot be read',
    ],
    ['of another kind', withBytes(() => '%PDF-1.4'), 'cannot be read as a backup'],
    ['that is not there', async () => undefined, 'no such file'],
    ['from a newer release', rewritten(([first, ...rest]) => [newer(first), ...rest]), 'newer release'],
    ['with a stray path', rewritten((all) => [...all, { ...all[0], name: 'files/../a.pdf' }]), 'which no backup does'],
  ])('an archive %s', async ([, spoil, message], { world }) => {
    const path = await backupOf(world);
    await spoil(path, `${path}.spoiled`);
    const operator = operatorOf(await emptyStorage(), world.now);

    await expect(restore(operator, `${path}.spoiled`)).rejects.toThrow(message);
    await restore(operator, path);
  });

  test('a database that is in use', async ({ world }) => {
    const path = await backupOf(world);
    await world.stop();
    await expect(restore(operatorOf(world.settings, world.now), path)).rejects.toThrow('Give an empty one');
  });
});

test('the command backs up no folder that has no data, overwrites nothing, and names a lost file', async ({
  world,
}) => {
  const folder = await newFolder();
  const path = join(folder, 'backup.tar.gz');
  const { id } = await uploadImage(await world.member());
  await rm(join(world.settings.DATA_DIR, 'files', id.slice(0, 2), `${id}-full.jpg`));
  const failure = (message) => ({ code: 1, output: expect.stringContaining(message) });

  expect(await command({ DATA_DIR: folder }, 'backup', path)).toEqual(failure('There is no data in'));
  expect(await command(world.settings, 'backup', path)).toEqual({ code: 0, output: expect.stringContaining(id) });
  expect(await command(world.settings, 'backup', path)).toEqual(failure('already exists'));
  expect(await readdir(folder)).toEqual(['backup.tar.gz']);
});

test.runIf(onPostgres && withS3)('a SQLite folder is copied to PostgreSQL and S3, with its sessions', async () => {
  const old = await startWorld({ DATA_DIR: await newFolder() });
  await old.member({ displayName: 'Maëlle Chœur' });
  const { person } = await leaveTraces(old);
  const image = await uploadImage(person);
  const headers = { authorization: `Bearer ${await person.accessToken()}` };
  const [before, picture] = [await rowsOf(old), await imageFrom(old, image.id)];
  const cluster = { ...(await emptyStorage()), ...(await emptyBucket()) };
  const operator = operatorOf({ ...cluster, DATA_DIR: old.settings.DATA_DIR }, old.now);

  await expect(copyToPostgres(operator)).rejects.toThrow('A server is running');
  await old.stop();
  await copyToPostgres(operator);

  const moved = await startWorld(cluster);
  expect(await rowsOf(moved)).toEqual(before);
  expect(await imageFrom(moved, image.id)).toEqual(picture);
  expect(await moved.visitor.call(getMe, { headers })).toMatchObject({ email: person.email });
  expect(await namesFound(await moved.member(), 'maelle choeur')).toEqual(['Maëlle Chœur']);

  const back = await restored(moved, await backupOf(moved), { DATABASE_URL: '' });
  expect(await imageFrom(back, image.id)).toEqual(picture);
});
