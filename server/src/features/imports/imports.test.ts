import { otherSpreadsheet, strayQuote, unpacksTooLarge } from '@coulisses/contract/core/unreadable';
import {
  confirmImport,
  correctImport,
  dateOrderNeeded,
  importTooLarge,
  noHeader,
  noJobPosting,
  previewAddress,
  previewFile,
  tooManyRows,
} from '@coulisses/contract/imports';
import { listNotifications } from '@coulisses/contract/notifications';
import {
  getOpportunity,
  listOpportunities,
  replaceOpportunity,
  setOpportunityStatus,
} from '@coulisses/contract/opportunities';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { applyTo, cities, opportunityInput, publishOpportunity } from '../../../test/cast.ts';
import { addressRequest, allow, confirm, fileRequest, preview, rss } from '../../../test/imports.ts';
import { workbook } from '../../../test/workbook.ts';
import { test } from '../../../test/world.ts';
import { day } from '../../platform/clock.ts';

const listed = async (viewer) => (await viewer.call(listOpportunities)).items;
const header = ['INTITULÉ DU POSTE', 'Ville', 'Contrat', 'Date limite', 'Rémunération'];
const row = ['Régisseur·se lumière (H/F)', 'Marseille (13)', 'CDDU', '15/03/2027', '1 200,50 € par mois'];

test('a spreadsheet reads the same however it was saved', async ({ world }) => {
  const admin = await world.admin();
  const csv = `Offres, saison 2027\r\n\r\n${header.join(';')}\r\n;;;;\r\n${row.join(';')}\r\n`;
  const files = {
    'UTF-8': csv,
    'Windows-1252': Buffer.from(csv.replace('€', '\x80'), 'latin1'),
    'UTF-16': Buffer.from(`\ufeff${csv.replaceAll(';', '\t')}`, 'utf16le'),
    English: `title,location,contract type,closing date,Monthly pay\n${row[0]},"Marseille, France",cddu,"March 15, 2027","€1,200.50"`,
    'a month in words': csv.replace('15/03/2027', 'lundi 15 mars 2027'),
    xlsx: workbook([
      ['Offres'],
      [],
      header.with(4, 'Salaire mensuel (€)'),
      row.with(3, new Date('2027-03-15')).with(4, 1200.5),
    ]),
  };
  for (const [name, content] of Object.entries(files)) {
    const { rows } = await preview(admin, content);
    expect.soft(rows, name).toMatchObject([
      {
        title: row[0],
        deadline: '2027-03-15',
        tradeId: 'lighting-technician',
        employmentKind: 'cddu',
        city: { id: cities.marseille },
        pay: { min: 120_050, currency: 'EUR', unit: 'month' },
      },
    ]);
    expect.soft(rows[0].problem, name).toBeUndefined();
  }
  expect(await listed(admin)).toEqual([]);
});

test('each row is published or named with its problem, followers are told once, and a repeat updates', async ({
  world,
}) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const table = (pay) =>
    `Titre;Lieu;Date limite;Salaire;Notes\nMachiniste;Lyon;;${pay};privé\nHabilleuse;Xyzzy;;;\nDanseur;Lyon;31/02/2027;;\n;Lyon;;200;\nComédienne;Lyon;2026-01-01;;\nCintrier;Lyon;;;`;
  const first = await preview(admin, table('selon profil'));
  expect(first.ignoredColumns).toEqual(['Notes']);
  expect(first.rows.map(({ problem }) => problem)).toEqual([
    undefined,
    ...[/Xyzzy/, /31\/02\/2027/, /title is missing/, /passed/].map((words) => expect.stringMatching(words)),
    undefined,
  ]);
  for (const change of [
    { index: 1, cityId: cities.paris },
    { index: 5, leftOut: true },
  ]) {
    await admin.call(correctImport, { params: { id: first.id }, body: { row: change } });
  }

  const outcomes = await Promise.all([confirm(admin, first), confirm(admin, first)]);
  await world.runJobs();

  expect(outcomes).toEqual(Array(2).fill({ published: 2, updated: 0, skipped: 4 }));
  expect((await person.call(listNotifications)).items.filter(({ type }) => type === 'opportunity')).toHaveLength(1);
  const params = { id: (await listed(person)).find(({ title }) => title === 'Machiniste').id };
  expect(await person.call(getOpportunity, { params })).toMatchObject({
    pay: null,
    deadline: null,
    description: 'Salaire · selon profil',
    isPublic: false,
  });
  await applyTo(person, params);

  await confirm(admin, await preview(admin, table('200 € par jour')));
  expect(await person.call(getOpportunity, { params })).toMatchObject({
    pay: { min: 20_000, unit: 'day' },
    myApplication: { status: 'sent' },
  });
  const undated = { ...opportunityInput, deadline: null, pay: null };
  expect((await admin.send(replaceOpportunity, { params, body: undated })).status).toBe(200);
  expect(
    (await admin.send(replaceOpportunity, { params: await publishOpportunity(admin), body: undated })).status,
  ).toBe(400);
  const { closesAt } = await person.call(getOpportunity, { params });
  expect(Math.floor((Date.parse(closesAt) - world.now()) / day)).toBe(60);
});

test('a school’s list keeps each employer, and one employer’s listing never replaces another’s', async ({ world }) => {
  const admin = await world.admin();
  const table = (employer) =>
    `Intitulé du stage;Structure d’accueil;Lieu du stage;Date de fin du stage;Date de fin des candidatures\nAssistant caméra;${employer};Paris;30/06/2027;15/03/2027`;

  for (const employer of ['Les Films du Quai', 'Studio Nord', 'STUDIO NORD']) {
    await confirm(admin, await preview(admin, table(employer)));
  }

  const details = await Promise.all((await listed(admin)).map((params) => admin.call(getOpportunity, { params })));
  const facts = { title: 'Assistant caméra', city: { id: cities.paris }, deadline: '2027-03-15', endsOn: '2027-06-30' };
  expect(details).toMatchObject([
    { ...facts, description: 'Structure d’accueil · STUDIO NORD' },
    { ...facts, description: 'Structure d’accueil · Les Films du Quai' },
  ]);
});

test('a deadline is found under the headings that people give it, and no other limit is taken for one', async ({
  world,
}) => {
  const admin = await world.admin();
  const cases = {
    'Date limite de dépôt des candidatures': '2027-03-15',
    'Date limite d’envoi': '2027-03-15',
    'Date de clôture de l’appel': '2027-03-15',
    'Deadline for applications': '2027-03-15',
    'Limite d’âge': null,
    'Date de l’offre': null,
  };
  for (const [heading, deadline] of Object.entries(cases)) {
    expect
      .soft((await preview(admin, `Titre;${heading}\nDanseur;15/03/2027`)).rows, heading)
      .toMatchObject([{ deadline }]);
  }
});

test('accents that an encoding has spoilt are named as such, and not published', async ({ world }) => {
  const { rows } = await preview(
    await world.admin(),
    Buffer.from('Titre\rR\x8egisseur\rLumi\x8fre\rDanse \xe0 \x8ei\x9ekov', 'latin1'),
  );
  const spoilt = { problem: expect.stringContaining('UTF-8') };
  expect(rows).toMatchObject([spoilt, spoilt, { title: 'Danse à Žižkov' }]);
  expect(rows[2].problem).toBeUndefined();
});

test('an ambiguous date gets a question, unless another date settles it', async ({ world }) => {
  const admin = await world.admin();
  const table = 'Titre;Date limite\nMachiniste;03/04/2027';
  const { id, rows, dateQuestion } = await preview(admin, table);
  expect(rows).toMatchObject([{ deadline: null, problem: expect.stringContaining('03/04/2027') }]);
  expect(dateQuestion.readings).toEqual({ 'day-first': '2027-04-03', 'month-first': '2027-03-04' });
  expect(await admin.send(confirmImport, { params: { id }, body: {} })).toMatchObject(refusal(dateOrderNeeded));

  const answered = await admin.call(correctImport, { params: { id }, body: { dateOrder: 'month-first' } });

  expect(answered.rows[0].deadline).toBe('2027-03-04');
  expect((await preview(admin, `${table}\nDanseur;15/03/2027`)).rows[0].deadline).toBe('2027-04-03');
});

test('Atom, JSON-LD and microdata give their facts and no markup', async ({ world }) => {
  const admin = await world.admin();
  const posting = {
    '@type': 'JobPosting',
    title: 'Son & lumière',
    description: '&lt;p&gt;Tournée&lt;/p&gt;',
    validThrough: '2027-03-15T23:59',
    jobLocation: [{ address: { addressLocality: 'Paris', addressCountry: 'FR' } }],
  };
  for (const file of [
    '<feed xmlns="http://www.w3.org/2005/Atom"><title>A</title><entry><id>1</id><title>Son &amp; lumière</title><content type="html">&lt;p&gt;Tournée&lt;/p&gt;&lt;p&gt;Lieu : Paris 11e&lt;br&gt;Date limite : 15 mars 2027&lt;/p&gt;</content></entry></feed>',
    `<html><script type="application/ld+json">${JSON.stringify({ '@graph': [posting] })}</script></html>`,
    '<div itemscope itemtype="https://schema.org/JobPosting"><h1 itemprop="title">Son &amp; lumière</h1><p itemprop="description">Tournée</p><meta itemprop="validThrough" content="2027-03-15"><span itemprop="jobLocation">Paris</span></div>',
  ]) {
    expect.soft((await preview(admin, file)).rows, file).toMatchObject([
      {
        title: 'Son & lumière',
        description: expect.stringMatching(/^Tournée[^<]*$/),
        deadline: '2027-03-15',
        city: { id: cities.paris },
      },
    ]);
  }
});

test('a file that cannot be read, or is past a limit, is refused with its cause', async ({ world }) => {
  const admin = await world.admin();
  for (const [problem, content] of [
    [noHeader, 'a;b\n1;2'],
    [strayQuote, 'Titre;Ville\n"Machiniste;Lyon\nDanseur;Paris'],
    [noJobPosting, '<html><p>Jobs</p></html>'],
    [otherSpreadsheet, Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    [unpacksTooLarge, zipSync({ 'xl/workbook.xml': new Uint8Array(41 * 1024 ** 2) }, { level: 1 })],
    [tooManyRows, `Titre\n${'Danseur\n'.repeat(1001)}`],
    [importTooLarge, new Uint8Array(5 * 1024 ** 2 + 1)],
  ]) {
    expect.soft(await admin.send(previewFile, fileRequest(admin, content))).toMatchObject(refusal(problem));
  }
});

test('a file cut or damaged anywhere is read or refused, never a server error', async ({ world }) => {
  const admin = await world.admin();
  const files = [workbook([header, row]), rss({ title: 'Machiniste' }), '{"@type":"JobPosting","title":["Son"]}'];
  const damage = fc.tuple(fc.constantFrom(...files), fc.nat(), fc.uint8Array({ maxLength: 3 }), fc.boolean());
  const isAnswered = fc.asyncProperty(damage, async ([file, place, noise, isCut]) => {
    const bytes = Buffer.from(file);
    const at = place % bytes.length;
    const damaged = Buffer.concat([
      bytes.subarray(0, at),
      noise,
      bytes.subarray(isCut ? bytes.length : at + noise.length),
    ]);
    expect([201, 413, 415, 422]).toContain((await admin.send(previewFile, fileRequest(admin, damaged))).status);
  });
  await fc.assert(isAnswered, { seed: 7, numRuns: 30 });
});

test('only what its owner switches on is public, and our feed and pages are read back unchanged', async ({ world }) => {
  const [admin, other] = await Promise.all([world.admin(), world.admin()]);
  const details = {
    title: 'Son </script> & <b>lumière</b> ]]>',
    description: 'Lieu : ailleurs\n\n\n  a < b &amp; c',
    requirements: 'Permis B',
    contractType: 'residency',
    startsOn: '2099-04-01',
    endsOn: '2099-04-09',
    pay: { kind: 'amount', min: 12_050, max: 15_000, currency: 'CHF', unit: 'performance' },
    entryFee: { amount: 500, currency: 'EUR' },
  };
  const [shown, hidden] = [
    await publishOpportunity(admin, { ...details, isPublic: true }),
    await publishOpportunity(admin),
  ];
  const page = async (path) => (await fetch(world.url + path)).text();
  allow(world, world.url);

  for (const path of ['/jobs.rss', `/jobs/${shown.id}`]) {
    const { rows } = await other.call(previewAddress, addressRequest(other, world.url + path));
    const { field, tradeId, deadline, cityId } = opportunityInput;
    expect
      .soft(rows, path)
      .toMatchObject([{ ...details, field, tradeId, deadline, city: { id: cityId }, guessed: [] }]);
  }
  expect(await page(`/jobs/${shown.id}`)).not.toContain('<b>lumière');
  expect((await fetch(`${world.url}/jobs/${hidden.id}`)).status).toBe(404);
  for (const path of ['/jobs', '/sitemap.xml'])
    expect((await page(path)).match(/(?<=\/jobs\/)\w+/g)).toEqual([shown.id]);

  await admin.call(setOpportunityStatus, { params: { id: shown.id }, body: { status: 'closed' } });
  expect(await page(`/jobs/${shown.id}`)).not.toContain('JobPosting');
  expect(await page('/jobs.rss')).not.toContain(shown.id);
});
