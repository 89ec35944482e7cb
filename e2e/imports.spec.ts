import { expect } from '@playwright/test';
import { workbook } from '../server/test/workbook.ts';
import { chooseFiles, expectAccessible, fill, heading, shown, tap } from './support/gestures.ts';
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
  await tap(desk, 'Publish 2 opportunities');
  await expect(shown(desk, '2 published, 0 updated, 1 skipped.')).toBeVisible();

  const page = await open(person, '/opportunities');
  await expect(page.getByRole('link', { name: 'Habilleuse' })).toContainText('Pay not stated');
  await page.getByRole('link', { name: /Régisseur·se lumière.*€1,200\.50 a week/ }).click();
  await tap(page, 'Apply');
  await fill(page, { 'Cover note': 'Free all spring.' });
  await tap(page, 'Send my application');
  await expect(shown(page, 'Applied')).toBeVisible();
});
