import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { migrations } from '../src/migrations/all.ts';
import { readConfig } from '../src/platform/config.ts';
import { migrate } from '../src/platform/db/migrate.ts';
import { openDatabase, sqliteFile } from '../src/platform/db/open.ts';

const postgresUrl = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(postgresUrl);

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const uniqueName = () => `test_${randomUUID().replaceAll('-', '')}`;

async function storageFrom(postgresTemplate) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'coulisses-test-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true, force: true }));
  if (!onPostgres) return { DATA_DIR };
  const name = uniqueName();
  await administer(`create database ${name} template ${postgresTemplate}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  return { DATA_DIR, DATABASE_URL: new URL(name, postgresUrl).href };
}

/** Settings that name an empty data folder and database, removed when the test ends. */
export const emptyStorage = () => storageFrom('template1');

/** Gives the name of a migrated database on PostgreSQL, or the bytes of one on SQLite. */
async function makeTemplate() {
  const settings = await emptyStorage();
  const config = readConfig(settings, { local: true });
  const database = openDatabase(config, Date.now);
  await database.write((tx) => migrate(tx, migrations)).finally(database.close);
  if (!onPostgres) return readFile(sqliteFile(config));
  const name = uniqueName();
  await administer(`create database ${name} template ${new URL(settings.DATABASE_URL).pathname.slice(1)}`);
  return name;
}

let template;

/** Like `emptyStorage`, with the tables already made: copying them is ten times quicker than migrating. */
export async function migratedStorage() {
  template ??= makeTemplate();
  if (onPostgres) return storageFrom(await template);
  const settings = await emptyStorage();
  await writeFile(sqliteFile({ dataDir: settings.DATA_DIR }), await template);
  return settings;
}
