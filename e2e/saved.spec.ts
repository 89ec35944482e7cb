import { expect } from '@playwright/test';
import { publishOpportunity } from '../server/test/cast.ts';
import { control, expectAccessible, fill, goToTab, heading, shown, tap, tapInSheet } from './support/gestures.ts';
import { test } from './support/test.ts';

const link = (page, name) => page.getByRole('link', { name });

test('an admin saves an opportunity and a search, and keeps a private list with a note', async ({ world, open }) => {
  const [publisher, admin] = await Promise.all([
    world.admin({ organisation: { name: 'Les Films du Quai' } }),
    world.admin({ tradeId: 'lighting-technician' }),
    world.member({ displayName: 'Élodie Marin', tradeId: 'boom-operator' }),
  ]);
  const { title } = await publishOpportunity(publisher);
  await publishOpportunity(publisher, { title: 'Grip, feature film', tradeId: 'grip' });
  const page = await open(admin, '/opportunities');

  await expect(link(page, 'Grip, feature film')).toBeVisible();
  await tap(page, 'For you');
  await expect(link(page, 'Grip, feature film')).toBeHidden();
  await link(page, title).click();
  await tap(page, 'Save for later');
  await expect(control(page, 'Remove from saved')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Saved');
  await expect(link(page, title)).toBeVisible();

  await goToTab(page, 'Search');
  await page.getByRole('searchbox', { name: 'Name, trade' }).fill('perchiste');
  await tap(page, 'Save this search');
  await link(page, 'You will be told of new matches').click();
  await link(page, 'perchiste').click();
  await expect(control(page, 'Tell me of new matches')).toBeChecked();
  await link(page, 'Élodie Marin').click();

  await tap(page, 'Add to a private list');
  await tapInSheet(page, 'New list');
  await fill(page, { 'Name of the list': 'Sound crew' });
  await tap(page, 'Save');
  await expect(heading(page, 'Sound crew')).toBeVisible();
  await expect(link(page, 'Élodie Marin')).toBeVisible();
  await control(page, 'More actions').last().click();
  await tapInSheet(page, 'Add a note');
  await fill(page, { Note: 'Has a van.' });
  await tap(page, 'Save');
  await expect(shown(page, 'Has a van.')).toBeVisible();
  await expectAccessible(page);
});
