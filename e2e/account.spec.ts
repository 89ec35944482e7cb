import { getMe } from '@coulisses/contract/account';
import { expect } from '@playwright/test';
import { control, expectAccessible, fill, goToTab, heading, shown, tap } from './support/gestures.ts';
import { test } from './support/test.ts';

async function deleteByTapping(page, word) {
  await fill(page, { 'Type DELETE to confirm': word });
  await tap(page, 'Delete my account');
}

test('acceptance 11, deletion: the app returns to Welcome, and the person is no longer in Search', async ({
  world,
  open,
}) => {
  const leaver = await world.member({ displayName: 'Yanis Kerbrat' });
  const other = await open(await world.member(), '/search');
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
});

test('the last admin of an organisation is told why the account stays', async ({ world, open }) => {
  const page = await open(await world.admin(), '/settings/delete');
  await deleteByTapping(page, 'DELETE');
  await expect(shown(page, /You are the last admin of Compagnie du Passage/)).toBeVisible();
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
