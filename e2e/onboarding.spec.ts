import { getMe } from '@coulisses/contract/account';
import { expect } from '@playwright/test';
import { jpegFile } from '../server/test/files.ts';
import { chooseFiles, control, expectAccessible, field, fill, heading, pick, shown, tap } from './support/gestures.ts';
import { signInByTapping } from './support/sign-in.ts';
import { test } from './support/test.ts';

test('acceptance 1, first sign-in: onboarding leads to the empty feed and its Search suggestion', async ({
  world,
  open,
}) => {
  const page = await open();
  await expect(heading(page, 'Coulisses')).toBeVisible();
  await expectAccessible(page);
  await signInByTapping(page, world, 'maelle@example.test', 1);

  await fill(page, { 'Your name': 'Maëlle Le Goff' });
  await pick(page, 'Main trade', 'Boom operator', 'perchiste');
  await tap(page, 'Cinema');
  await pick(page, 'City', 'Brest', 'brest');
  await tap(page, 'I accept the terms of use');
  await expectAccessible(page);
  await tap(page, 'Enter Coulisses');

  await expect(heading(page, 'Feed')).toBeVisible();
  await expect(shown(page, 'You follow no one yet')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Go to Search');
  await expect(shown(page, 'Boom operator · Brest')).toBeVisible();
});

test('in French, with a photo and an organisation; faults show beside their fields and lose nothing', async ({
  world,
  open,
}) => {
  const person = await world.account();
  const page = await open(person, '/opportunities', { locale: 'fr-FR' });

  await fill(page, { 'Votre nom': 'C' });
  await tap(page, 'Créer une structure');
  await fill(page, { 'Nom de la structure': 'Chœur d’Été' });
  await tap(page, 'Entrer en coulisses');
  await expect(shown(page, 'Écrivez au moins 2 caractères.')).toBeVisible();
  await expect(shown(page, 'Acceptez les conditions pour continuer.')).toBeVisible();

  const [terms] = await Promise.all([page.context().waitForEvent('page'), tap(page, 'Conditions d’utilisation')]);
  await expect(heading(terms, 'Des offres honnêtes')).toBeVisible();
  await terms.close();
  await tap(page, 'Créer une structure');
  await tap(page, 'Créer une structure');
  await expect(field(page, 'Nom de la structure')).toHaveValue('Chœur d’Été');

  await chooseFiles(page, 'Choisir une photo', await jpegFile());
  await expect(control(page, 'Retirer')).toBeVisible();
  await fill(page, { 'Votre nom': 'Claire Aubin' });
  await pick(page, 'Métier principal', 'Régisseuse', 'regisseur lumiere');
  await tap(page, 'Régisseuse lumière');
  await tap(page, 'Musique');
  await pick(page, 'Ville', 'Saint-Étienne', 'saint etienne');
  await tap(page, 'J’accepte les conditions d’utilisation');
  await tap(page, 'Entrer en coulisses');

  await expect(heading(page, 'Offres')).toBeVisible();
  expect(await person.call(getMe)).toMatchObject({
    profile: { tradeForm: 'feminine', photoId: expect.any(String), city: { name: 'Saint-Étienne' } },
    organisations: [{ name: 'Chœur d’Été', role: 'admin' }],
  });
});
