import { readFile } from 'node:fs/promises';
import { getApplicationDocument, listMyApplications } from '@coulisses/contract/applications';
import { addWork } from '@coulisses/contract/profiles';
import { expect } from '@playwright/test';
import { publishOpportunity, uploadImage } from '../server/test/cast.ts';
import { workInput } from '../server/test/inputs.ts';
import { linkedInFiles, zipOf } from '../server/test/resumes.ts';
import { chooseFiles, control, expectAccessible, fill, heading, shown, tap } from './support/gestures.ts';
import { test } from './support/test.ts';

test('a LinkedIn export becomes a profile, a CV sent with an application, and a public page', async ({
  world,
  open,
}) => {
  const [person, admin] = await Promise.all([world.member({ displayName: 'Maëlle Roux' }), world.admin()]);
  await person.call(addWork, { body: { ...workInput, imageIds: [(await uploadImage(person)).id] } });
  const opportunity = await publishOpportunity(admin);
  const archive = new File([zipOf(linkedInFiles)], 'export.zip', { type: 'application/zip' });
  const page = await open(person, '/profile');

  await page.getByRole('link', { name: 'Import your career' }).click();
  await chooseFiles(page, 'Choose a file', archive);
  await expect(shown(page, 'It has no date.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Lycée du Port' }).click();
  await expectAccessible(page);
  await tap(page, 'Add to my profile');
  await expect(shown(page, 'Festival des Îles · until 2020')).toBeVisible();
  await expect(shown(page, 'Lycée du Port', false)).toHaveCount(0);

  await tap(page, 'Import');
  await chooseFiles(page, 'Choose a file', new File([linkedInFiles['Positions.csv']], 'Positions.csv'));
  await expect(shown(page, 'Nothing new in this file.')).toBeVisible();
  await tap(page, 'Back');

  const download = page.waitForEvent('download');
  await tap(page, 'My CV');
  const cv = await readFile(await (await download).path());
  expect(String(cv)).toMatch(/^%PDF-/);

  const applying = await open(person, `/opportunities/${opportunity.id}/apply`);
  await applying.getByRole('textbox').fill('I have toured with this desk for five years, and am free then.');
  await tap(applying, 'Attach my Coulisses CV');
  await expect(shown(applying, 'CV Maëlle Roux.pdf')).toBeVisible();
  await tap(applying, 'Send my application');
  await expect(applying).toHaveURL(new RegExp(`${opportunity.id}$`));
  const [{ id }] = (await person.call(listMyApplications)).items;
  expect((await admin.call(getApplicationDocument, { params: { id } })).equals(cv)).toBe(true);

  await tap(page, 'Public page');
  await expect(shown(page, 'The page is off')).toBeVisible();
  await tap(page, 'Visible to anyone');
  await fill(page, { 'Contact e-mail': 'atelier@example.test' });
  await tap(page, 'Save');
  await expect(control(page, 'Open')).toHaveAttribute('href', /\/@maelle-roux$/);
  await expectAccessible(page);

  const gallery = await open(undefined, '/@maelle-roux');
  await expect(heading(gallery, 'Régisseuse lumière')).toBeVisible();
  await expectAccessible(gallery);
  await tap(gallery, 'The Seagull');
  await expect(gallery).toHaveTitle(/^The Seagull · Maëlle Roux/);
  await expectAccessible(gallery);
});
