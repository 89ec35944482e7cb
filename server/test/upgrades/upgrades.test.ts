import { readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { buffer } from 'node:stream/consumers';
import { deleteAccount, exportMyData } from '@coulisses/contract/account';
import { searchPeople } from '@coulisses/contract/search';
import { refreshSession } from '@coulisses/contract/sessions';
import { expect } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { apiClient } from '../../src/api-client.ts';
import { migrations } from '../../src/migrations/all.ts';
import { readArchive } from '../../src/operations/archive.ts';
import { copyToPostgres } from '../../src/operations/backup.ts';
import { storedTables } from '../../src/operations/tables.ts';
import { pickMigrations } from '../../src/platform/db/migrate.ts';
import { kyselyOver } from '../../src/platform/db/sqlite-dialect.ts';
import { operatorOf } from '../operator.ts';
import { emptyStorage, onPostgres } from '../storage.ts';
import { startWorld, test } from '../world.ts';

const folder = join(import.meta.dirname, 'fixtures');
const fixtures = readdirSync(folder);

async function unpack(fixture, dataDir) {
  const files = new Map();
  for await (const { name, bytes } of readArchive(join(folder, fixture))) {
    await mkdir(dirname(join(dataDir, name)), { recursive: true });
    await writeFile(join(dataDir, name), bytes);
    if (name.startsWith('files/')) files.set(name.split('/').at(-1), bytes);
  }
  return { files, ...JSON.parse(await readFile(join(dataDir, 'record.json'))) };
}

async function rowsOf(db, tables) {
  const rows = [];
  for (const [table, columns] of tables) {
    const stored = await db.selectFrom(table).select(columns).execute();
    rows.push(...stored.map((row) => `${table} ${JSON.stringify(row)}`));
  }
  return new Set(rows);
}

async function asWritten(dataDir) {
  using file = new DatabaseSync(join(dataDir, 'coulisses.db'));
  const db = kyselyOver(file);
  const applied = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  const tables = await storedTables({ db, engine: 'sqlite' }, pickMigrations(migrations, applied));
  return { tables, rows: await rowsOf(db, tables) };
}

test('this version has a fixture', () => {
  expect(fixtures).toContain(`${manifest.version}.tar.gz`);
});

// A migration that moves or rewrites rows on purpose must say here what they become.
test.for(fixtures)('the data folder of %s opens whole', async (fixture) => {
  const storage = await emptyStorage();
  const { files, now, refreshToken, name, exported } = await unpack(fixture, storage.DATA_DIR);
  const { tables, rows } = await asWritten(storage.DATA_DIR);
  if (onPostgres) await copyToPostgres(operatorOf(storage, () => now));

  const world = await startWorld(storage);
  world.travel(now - world.now());

  expect(rows.difference(await rowsOf(world.services.database.read().db, tables))).toEqual(new Set());
  expect(files.size).toBeGreaterThan(0);
  for (const [key, bytes] of files) {
    expect(bytes.equals(await buffer((await world.services.files.open(key)).stream)), key).toBe(true);
  }

  const { accessToken } = await world.visitor.call(refreshSession, { body: { refreshToken } });
  const person = apiClient(world.url, async () => ({ authorization: `Bearer ${accessToken}` }));
  const data = JSON.stringify(await person.call(exportMyData)).toLowerCase();
  expect(exported.filter((marker) => !data.includes(marker.toLowerCase()))).toEqual([]);
  const { items } = await (await world.member()).call(searchPeople, { query: { q: name } });
  expect(items.map(({ displayName }) => displayName)).toEqual([name]);

  await person.call(deleteAccount, { body: { confirm: 'DELETE' } });
  await world.runJobs();
  expect(world.output.filter((line) => /^{"level":[456]0/.test(line))).toEqual([]);
  const waiting = world.services.database.read().db.selectFrom('jobs').select('name');
  expect(await waiting.where('runAt', '<=', world.now()).execute()).toEqual([]);
});
