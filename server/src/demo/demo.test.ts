import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { exportMyData, getMe, listSoleCharges } from '@coulisses/contract/account';
import { getApplicationDocument, listApplicants, listMyApplications } from '@coulisses/contract/applications';
import { contractTypes, listManagedOpportunities, listOpportunities } from '@coulisses/contract/opportunities';
import { getProfile } from '@coulisses/contract/profiles';
import { applicationStatuses } from '@coulisses/contract/rules/application-status';
import { searchOrganisations, searchPeople } from '@coulisses/contract/search';
import { imagePath } from '@coulisses/contract/uploads';
import { expect, onTestFinished, test } from 'vitest';
import { startWorld } from '../../test/world.ts';

// The built program, in a process of its own: seeding lets sharp read SVG, which other tests must not inherit.
const program = fileURLToPath(new URL('../../../dist/server/seed-demo.js', import.meta.url));
const operatorSettings = {
  DATABASE_URL: 'not a database',
  SMTP_URL: 'not a mail server',
  PUBLIC_URL: 'not an address',
};
const seed = (dataDir) => promisify(execFile)(process.execPath, [program, dataDir], { env: operatorSettings });

async function everyItem(person, endpoint) {
  const items = [];
  let cursor;
  do {
    const page = await person.call(endpoint, { query: { cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

const distinct = (items, name) => new Set(items.map((item) => item[name]));

test('the printed addresses sign in to the seeded scene', { timeout: 180_000 }, async () => {
  const parent = await mkdtemp(join(tmpdir(), 'coulisses-demo-'));
  onTestFinished(() => rm(parent, { recursive: true, force: true }));
  const DATA_DIR = join(parent, 'demo');

  const { stdout } = await seed(DATA_DIR);
  const addresses = stdout.match(/\S+@example\.test/g);
  expect(addresses).toEqual(['anouk', 'claire', 'yanis', 'rowan'].map((name) => `${name}@example.test`));
  expect((await seed(DATA_DIR)).stdout).toBe(stdout);
  expect(await readdir(parent)).toEqual(['demo']);

  const world = await startWorld({ DATA_DIR });
  world.travel(new Date().toISOString());
  for (const address of addresses) expect(await world.mailTo(address)).toEqual([]);
  const signedIn = [];
  for (const email of addresses) signedIn.push(await world.account({ email }));
  for (const person of signedIn) expect((await person.call(getMe)).profile).not.toBeNull();
  const [anouk, claire, yanis] = signedIn;

  const { works } = await anouk.call(getProfile, { params: { id: anouk.id } });
  expect(works.map(({ title }) => title)).toEqual(['Marée basse', 'Solstice', 'Les Seuils']);
  const [picture] = works[0].images;
  expect(picture.description).toContain('deux faisceaux');
  expect((await fetch(world.url + imagePath(picture.id, 'small'))).status).toBe(200);

  const open = await everyItem(anouk, listOpportunities);
  expect(distinct(open, 'contractType')).toEqual(new Set(contractTypes));
  expect(distinct(await everyItem(anouk, listMyApplications), 'status')).toEqual(new Set(applicationStatuses));

  const [company] = (await claire.call(getMe)).organisations;
  const managed = await claire.call(listManagedOpportunities, { params: { id: company.id } });
  expect(distinct(managed.items, 'status')).toEqual(new Set(['draft', 'open', 'closed']));
  const applicants = await claire.call(listApplicants, { params: { id: open[0].id } });
  const { id } = applicants.items.find(({ document }) => document);
  expect(String(await claire.call(getApplicationDocument, { params: { id } }))).toMatch(/^%PDF-/);

  expect(await everyItem(anouk, searchPeople)).toHaveLength(60);
  expect(await everyItem(anouk, searchOrganisations)).toHaveLength(11);

  expect((await yanis.call(listSoleCharges)).items).toMatchObject([{ successors: [{}], obstacle: null }]);
  expect(JSON.stringify(await anouk.call(exportMyData))).toContain('Marée basse');
});
