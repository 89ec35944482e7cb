import { readFile } from 'node:fs/promises';
import { getMe } from '@coulisses/contract/account';
import { createOrganisation } from '@coulisses/contract/organisations';
import { expect } from '@playwright/test';
import { uploadImage } from '../server/test/cast.ts';
import { publishPost, startFollowing, wholeFeedOf } from '../server/test/feed.ts';
import { codeIn } from '../server/test/mailbox.ts';
import { unzip } from '../server/test/own-data.ts';
import { organisationInput, recruit } from '../server/test/teams.ts';
import { control, expectAccessible, fill, goToTab, heading, shown, tap, tapInSheet } from './support/gestures.ts';
import { test } from './support/test.ts';

async function deleteByTapping(page, word) {
  await fill(page, { 'Type DELETE to confirm': word });
  await tap(page, 'Delete my account');
}

test('acceptance 11, deletion: the app returns to Welcome, and the person and their posts are gone', async ({
  world,
  open,
}) => {
  const leaver = await world.member({ displayName: 'Yanis Kerbrat' });
  const reader = await world.member();
  await startFollowing(reader, leaver);
  await publishPost(leaver, { text: 'The granite arrived this morning.' });
  const other = await open(reader);
  await expect(shown(other, 'The granite arrived this morning.')).toBeVisible();
  await goToTab(other, 'Search');
  await expect(shown(other, 'Yanis Kerbrat')).toBeVisible();

  const page = await open(leaver, '/profile');
  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  await deleteByTapping(page, 'delete');
  await expect(shown(page, 'Type DELETE, in capitals.')).toBeVisible();
  await deleteByTapping(page, 'DELETE');
  await expect(control(page, 'Continue with e-mail')).toBeVisible();

  await other.getByRole('searchbox').fill('Yanis');
  await expect(shown(other, 'Nothing matches this search')).toBeVisible();
  expect(await wholeFeedOf(reader)).toEqual([]);
});

test('a last admin hands over one organisation, deletes the other, and leaves', async ({ world, open }) => {
  const [admin, heir] = await Promise.all([world.admin(), world.member({ displayName: 'Yanis Kerbrat' })]);
  await recruit(admin, heir, 'member');
  await admin.call(createOrganisation, { body: { ...organisationInput, name: 'Atelier Nord' } });
  const page = await open(admin, '/settings/delete');
  const [company, workshop] = ['Compagnie du Passage', 'Atelier Nord'].map((name) => page.getByRole('group', { name }));

  await deleteByTapping(page, 'DELETE');
  await expect(shown(page, /You are the last admin of Compagnie du Passage, Atelier Nord/)).toBeVisible();
  await expectAccessible(page);

  await tap(company, 'Transfer my rights');
  await page.getByRole('dialog').getByText('Yanis Kerbrat').click();
  await tapInSheet(page, 'Transfer my rights');
  await expect(company).toBeHidden();
  await tap(workshop, 'Delete it');
  await tapInSheet(page, 'Delete');
  await expect(heading(page, 'Before you leave')).toBeHidden();

  await tap(page, 'Delete my account');
  await expect(control(page, 'Continue with e-mail')).toBeVisible();
  expect((await heir.call(getMe)).organisations).toMatchObject([{ name: 'Compagnie du Passage', role: 'admin' }]);
});

test('a person changes address, signs a device out, downloads their archive and reads the privacy page', async ({
  world,
  open,
}) => {
  const person = await world.member();
  const photo = await uploadImage(person);
  await publishPost(person, { text: 'Focus finished at midnight.', imageIds: [photo.id] });
  const page = await open(person, '/settings');

  await shown(page, person.email).click();
  await fill(page, { 'New e-mail address': 'anouk@example.test' });
  await tap(page, 'Send me a code');
  await fill(page, { 'Six-digit code': codeIn(await world.nthMailTo('anouk@example.test')) });
  await tap(page, 'Use this address');
  await expect(shown(page, 'anouk@example.test')).toBeVisible();

  await tap(page, 'Devices');
  await expect(shown(page, 'This device')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Sign out, Unknown device');
  await tapInSheet(page, 'Sign out');
  await expect(control(page, 'Sign out all other devices')).toBeHidden();
  expect((await person.send(getMe)).status).toBe(401);

  await tap(page, 'Back');
  await tap(page, 'Your data');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Download my archive')]);
  const archive = unzip(await readFile(await download.path()));
  expect(download.suggestedFilename()).toMatch(/^coulisses-.+\.zip$/);
  expect(Object.keys(archive)).toContain(`images/${photo.id}.jpg`);
  expect(JSON.parse(archive['resume.json']).basics.name).toBe('Anouk Verdier');
  expect(JSON.parse(archive['data.json'])).toMatchObject({
    account: { email: 'anouk@example.test' },
    posts: { written: [{ text: 'Focus finished at midnight.' }] },
  });

  await tap(page, 'Back');
  const [privacy] = await Promise.all([page.context().waitForEvent('page'), tap(page, 'Privacy')]);
  await expect(heading(privacy, 'Your rights')).toBeVisible();
  await expectAccessible(privacy);
});

test('the chosen language holds after a restart, and reaches the account', async ({ world, open }) => {
  const person = await world.member();
  const page = await open(person, '/settings');
  await tap(page, 'Français');
  await expect(heading(page, 'Réglages')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(async () => (await person.call(getMe)).language).toBe('fr');

  await page.reload();
  await goToTab(page, 'Offres');
  await expect(shown(page, 'Aucune offre ne correspond à ces filtres')).toBeVisible();
});
