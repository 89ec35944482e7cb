import { expect } from '@playwright/test';
import { cities, publishOpportunity } from '../server/test/cast.ts';
import { control, expectAccessible, heading, pick, shown, tap } from './support/gestures.ts';
import { test } from './support/test.ts';

const result = (page, name) => page.getByRole('link', { name });

test('people are found by text, trade, field and city, and a result opens the profile', async ({ world, open }) => {
  await world.member({
    displayName: 'Élodie Marin',
    tradeId: 'boom-operator',
    fields: ['cinema'],
    cityId: cities.marseille,
  });
  const page = await open(await world.member(), '/search');

  for (const [filter, option, typed] of [
    ['Trade', 'Boom operator', 'perchiste'],
    ['Field', 'Cinema'],
    ['City', 'Marseille', 'marseille'],
  ]) {
    await expect(result(page, 'Anouk Verdier')).toBeVisible();
    await pick(page, filter, option, typed);
    await expect(result(page, 'Anouk Verdier')).toBeHidden();
    await expect(result(page, 'Élodie Marin')).toBeVisible();
    await tap(page, `Remove ${option}`);
  }
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('perchman à Marseille');
  await expect(result(page, 'Élodie Marin')).toContainText('Trade · Place');
  await pick(page, '\\+ 25 km', 'Within 50 km');
  await expect(control(page, '+ 50 km')).toBeVisible();
  await tap(page, 'Remove Boom operator');
  await expect(page.getByRole('searchbox')).toHaveValue('à Marseille');

  await page.getByRole('searchbox').fill('%');
  await expect(shown(page, 'Nothing matches this search')).toBeVisible();
  await page.getByRole('searchbox').fill('elodie');
  await result(page, 'Élodie Marin').click();
  await expect(heading(page, 'Élodie Marin')).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByRole('searchbox')).toHaveValue('elodie');
});

test('an organisation is found, and its page shows its open opportunities', async ({ world, open }) => {
  await publishOpportunity(await world.admin({ organisation: { name: 'Chœur d’Été' } }));
  const page = await open(await world.member(), '/search');
  await page.getByRole('searchbox').fill("choeur d'ete");
  await tap(page, 'Organisations');
  await result(page, 'Chœur d’Été').click();

  await expect(shown(page, 'Dance, on tour.')).toBeVisible();
  await expect(result(page, 'Lighting technician, spring tour')).toBeVisible();
  await expectAccessible(page);
});
