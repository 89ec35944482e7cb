import { expect } from '@playwright/test';
import { workbook } from '../server/test/workbook.ts';
import { chooseFiles, control, expectAccessible, fill, heading, shown, tap, tapInSheet } from './support/gestures.ts';
import { addSectorFeed, previewFeed } from './support/sector-feed.ts';
import { test } from './support/test.ts';

const season = workbook([
  ['Recrutements de la saison'],
  [],
  ['INTITULÉ DU POSTE', 'Ville', 'Type de contrat', 'Date limite', 'Rémunération'],
  ['Régisseur·se lumière', 'Lyon', 'CDDU', new Date('2099-03-15'), '1 200,50 € par semaine'],
  ['Habilleuse', 'Nantes', 'CDD', '03/04/2099'],
  ['Machiniste', 'Lyon', 'CDD', '31 février 2099'],
]);

test('an admin imports a French Excel file, and another user applies to one of its rows', async ({ world, open }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member({ fields: ['music'] })]);
  const desk = await open(admin, `/organisations/${admin.orgId}/opportunities`);
  await tap(desk, 'Import opportunities');
  await chooseFiles(desk, 'Choose a file', new File([season], 'Saison.xlsx', { type: 'application/octet-stream' }));
  await expect(heading(desk, '1 of 3 rows ready')).toBeVisible();
  await expect(shown(desk, 'There is no such date', false)).toBeVisible();
  await expectAccessible(desk);
  await desk.getByRole('radio', { name: '3 April 2099' }).click();
  await desk.getByRole('switch', { name: 'Also show on the public website' }).click();
  await tap(desk, 'Publish 2 opportunities');
  await expect(shown(desk, '2 published, 0 updated, 1 skipped.')).toBeVisible();

  const visitor = await open(undefined, '/jobs');
  await visitor.getByRole('link', { name: 'Habilleuse' }).click();
  await expect(shown(visitor, 'Pay not stated')).toBeVisible();
  await expectAccessible(visitor);

  const page = await open(person, '/opportunities');
  await expect(page.getByRole('link', { name: 'Habilleuse' })).toContainText('Pay not stated');
  await page.getByRole('link', { name: /Régisseur·se lumière.*€1,200\.50 a week/ }).click();
  await tap(page, 'Apply');
  await fill(page, { 'Cover note': 'Free all spring.' });
  await tap(page, 'Send my application');
  await expect(shown(page, 'Applied')).toBeVisible();
});

test('a sector feed’s listing names its source, invents nothing and leads to its own page', async ({ world, open }) => {
  const link = 'https://scenes.example.test/1';
  const item = `<item><title>Machiniste</title><link>${link}</link><description>Lieu : Nantes</description></item>`;
  await addSectorFeed(world, `<rss version="2.0"><channel><title>Scènes</title>${item}</channel></rss>`);
  const page = await open(await world.member(), '/opportunities');
  await page.getByRole('link', { name: /Machiniste.*Pay not stated.*Deadline not stated.*Via Scènes/ }).click();
  await expect(shown(page, 'Gathered from Scènes')).toBeVisible();
  await expect(control(page, 'Apply')).toHaveCount(0);
  await page.context().route(link, (route) => route.fulfill({ body: 'Machiniste' }));
  const [original] = await Promise.all([page.context().waitForEvent('page'), tap(page, 'See the listing')]);
  await expect(original).toHaveURL(link);
});

test('an admin keeps a previewed address as a source, sees its error, and stops following it', async ({
  world,
  open,
}) => {
  const admin = await world.admin();
  const item = (title, place) => `<item><title>${title}</title><description>Lieu : ${place}</description></item>`;
  const feed = `<rss version="2.0"><channel><title>Scènes</title>${item('Machiniste', 'Nantes')}${item('Habilleuse', 'Xyzzy')}</channel></rss>`;
  const page = await open(admin, `/imports/${await previewFeed(world, admin, feed)}`);
  await page.getByRole('switch', { name: 'Keep this address as a source' }).click();
  await tap(page, 'Publish 1 opportunity');
  await tap(page, 'Import opportunities');
  await expect(shown(page, '1 open', false)).toBeVisible();
  await expect(control(page, '1 row skipped')).toBeVisible();

  await tap(page, 'More actions');
  await tapInSheet(page, 'Check now');
  await expect(shown(page, 'This address is not on the public web.').first()).toBeVisible();
  await expect(shown(page, '1 open', false)).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'More actions');
  await tapInSheet(page, 'Stop following');
  await tapInSheet(page, 'Stop following');
  await expect(shown(page, 'Read an address and keep it as a source', false)).toBeVisible();
});
