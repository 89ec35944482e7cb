import { getMe } from '@coulisses/contract/account';
import { describe, expect } from 'vitest';
import { productionSettings } from '../../test/production.ts';
import { emptyStorage, onPostgres } from '../../test/storage.ts';
import { startWorld, test } from '../../test/world.ts';
import { migrations } from '../migrations/all.ts';
import { readConfig, SetupError } from './config.ts';
import { migrate } from './db/migrate.ts';
import { primaryId } from './db/schema.ts';

const production = { ...productionSettings, SMTP_URL: 'smtp://127.0.0.1:1' };
const refusedFor = (message) =>
  expect.objectContaining({ constructor: SetupError, message: expect.stringMatching(message) });

describe('settings', () => {
  test('a local server listens on loopback whatever HOST says, and a blank setting is no setting', () => {
    expect(readConfig({ HOST: '0.0.0.0', PORT: '', DATABASE_URL: '', PUBLIC_URL: '' }, { local: true })).toMatchObject({
      mode: 'local',
      host: '127.0.0.1',
      publicUrl: 'http://localhost:3000',
      databaseUrl: undefined,
    });
  });

  test('the mode is never guessed', () => {
    expect(() => readConfig({}, {})).toThrow(/--local.*PUBLIC_URL/);
    expect(() => readConfig(production, { local: true })).toThrow(/--local.*PUBLIC_URL/);
  });

  test('production names at once all that it lacks', () => {
    const lacking = () => readConfig({ PUBLIC_URL: production.PUBLIC_URL }, {});
    expect(lacking).toThrow(/DATA_DIR.*TRUSTED_PROXIES.*SMTP_URL.*MAIL_FROM/s);
  });

  test('production keeps the origin of its address, and its list of proxies', () => {
    const settings = { DATA_DIR: 'data', PUBLIC_URL: 'https://Arts.example.test/', TRUSTED_PROXIES: '::1, 10.0.0.0/8' };
    expect(readConfig({ ...production, ...settings }, {})).toMatchObject({
      mode: 'production',
      publicUrl: 'https://arts.example.test',
      trustedProxies: ['::1', '10.0.0.0/8'],
    });
  });

  test.for([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'arts.example.test'],
    ['PUBLIC_URL', 'https://example.test/arts'],
    ['DATABASE_URL', 'mysql://user:hunter2@localhost/arts'],
    ['SMTP_URL', 'https://user:hunter2@localhost'],
    ['TRUSTED_PROXIES', 'true'],
    ['SECRET_KEY', 'hunter2'],
  ])('%s=%s is refused by its name, without its value', ([name, value]) => {
    const read = () => readConfig({ ...production, DATA_DIR: 'data', [name]: value }, {});
    expect(read).toThrow(new RegExp(`^${name}: (?!.*hunter2)`));
  });
});

describe('a database', () => {
  test('keeps its people signed in across a restart', async ({ world }) => {
    const person = await world.account();
    const headers = { authorization: `Bearer ${await person.accessToken()}` };
    await world.stop();
    const { visitor } = await startWorld(world.settings);
    expect(await visitor.call(getMe, { headers })).toMatchObject({ email: person.email });
  });

  test('has a key of its own', async ({ world }) => {
    const other = await startWorld();
    expect(other.services.keys.hash('code', '042917')).not.toBe(world.services.keys.hash('code', '042917'));
  });

  test.for([
    ['local', {}, production],
    ['production', production, {}],
  ])('made by a %s server refuses the other mode, and is none the worse', async ([mode, first, other]) => {
    const storage = await emptyStorage();
    await (await startWorld({ ...storage, ...first })).stop();
    await expect(startWorld({ ...storage, ...other })).rejects.toEqual(refusedFor(`belongs to a ${mode} server`));
    await startWorld({ ...storage, ...first });
  });

  test('refuses a changed or forgotten SECRET_KEY, which would sign everyone out', async () => {
    const storage = await emptyStorage();
    const keyed = { ...storage, SECRET_KEY: 'a'.repeat(32) };
    await (await startWorld(keyed)).stop();
    await expect(startWorld({ ...storage, SECRET_KEY: 'b'.repeat(32) })).rejects.toEqual(refusedFor('SECRET_KEY'));
    await expect(startWorld(storage)).rejects.toEqual(refusedFor('SECRET_KEY'));
    await startWorld(keyed);
  });

  test('written by a newer release is refused', async ({ world }) => {
    await world.services.database.write((tx) => migrate(tx, { ...migrations, future: () => {} }));
    await world.stop();
    await expect(startWorld(world.settings)).rejects.toEqual(refusedFor('newer release'));
  });

  test('takes all of an upgrade or none of it', async ({ world }) => {
    const { database } = world.services;
    const upgrade = (to) => database.write((tx) => migrate(tx, to));
    const sound = { ...migrations, first: (schema) => schema.table('added', { id: primaryId }) };
    await expect(upgrade({ ...sound, second: (schema) => schema.raw('nonsense') })).rejects.toThrow('syntax');
    await expect(database.read().db.selectFrom('added').selectAll().execute()).rejects.toThrow('added');

    await upgrade(sound);
    expect(await database.read().db.selectFrom('added').selectAll().execute()).toEqual([]);
  });

  test.runIf(onPostgres)('is set up once by nodes that start together, which then share its key', async () => {
    const storage = await emptyStorage();
    const nodes = await Promise.all([1, 2, 3].map(() => startWorld(storage)));
    const headers = { authorization: `Bearer ${await (await nodes[0].account()).accessToken()}` };
    for (const { visitor } of nodes) expect((await visitor.send(getMe, { headers })).status).toBe(200);
  });
});

test('a port in use is refused by its number', async ({ world }) => {
  const { port } = new URL(world.url);
  await expect(startWorld({ PORT: port })).rejects.toEqual(refusedFor(`Port ${port} is in use`));
});

test.runIf(!onPostgres)('a second server on one SQLite folder is refused until the first stops', async ({ world }) => {
  await expect(startWorld(world.settings)).rejects.toEqual(refusedFor('A server is running on'));
  expect((await fetch(`${world.url}/health`)).status).toBe(200);
  await world.stop();
  await startWorld(world.settings);
});
