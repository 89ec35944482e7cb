import { addCareerEntry } from '@coulisses/contract/profiles';
import { expect } from '@playwright/test';
import { jpegFile } from '../server/test/files.ts';
import { courseInput, school } from '../server/test/teams.ts';
import {
  chooseFiles,
  control,
  expectAccessible,
  fill,
  goToTab,
  heading,
  pick,
  shown,
  tap,
  tapInSheet,
} from './support/gestures.ts';
import { test } from './support/test.ts';

const row = (page, name) => page.getByRole('link', { name });

/** Takes an item of the “…” menu, and goes ahead when asked. */
async function choose(page, item, menu = page) {
  await tap(menu, /^(More actions|Plus d’actions)$/);
  await tapInSheet(page, item);
  await tapInSheet(page, item);
}

test('an organisation is created, changes hands by invitation and transfer, is left, edited and deleted', async ({
  world,
  open,
}) => {
  const [claire, anouk] = await Promise.all([world.member({ displayName: 'Claire Aubin' }), world.member()]);
  const founder = await open(claire, '/profile');
  await tap(founder, 'Add, Organisations');
  await fill(founder, { 'Organisation name': 'Le Passage' });
  await chooseFiles(founder, 'Choose a photo', await jpegFile());
  await expect(control(founder, 'Remove')).toBeVisible();
  await tap(founder, 'Save');
  await expect(heading(founder, 'Le Passage')).toBeVisible();

  await choose(founder, 'Leave');
  await expect(shown(founder, /You are the last admin of Le Passage/)).toBeVisible();
  await tap(founder, 'Close');
  await tap(founder, 'Manage, Team');
  await tap(founder, 'Invite someone');
  await pick(founder, 'Person', 'Anouk Verdier', 'anouk');
  await tap(founder, 'Send the invitation');
  await expect(control(founder, 'Cancel the invitation to Anouk Verdier')).toBeVisible();
  await expectAccessible(founder);

  const heir = await open(anouk, '/profile', { locale: 'fr-FR' });
  await tap(heir, 'Demandes, 1 en attente');
  await tap(heir, 'Accepter');
  await expect(shown(heir, 'Rien n’attend votre réponse')).toBeVisible();

  await founder.reload();
  await choose(founder, 'Transfer my rights', founder.getByRole('group', { name: 'Anouk Verdier' }));
  await expect(row(founder, 'Anouk Verdier')).toContainText('Admin · Contact');
  await expect(control(founder, 'Invite someone')).toBeHidden();
  await row(founder, 'Le Passage').click();
  await choose(founder, 'Leave');
  await expect(row(founder, 'Claire Aubin')).toBeHidden();

  await heir.goto('/profile');
  await row(heir, 'Le Passage').click();
  await tap(heir, 'Plus d’actions');
  await tapInSheet(heir, 'Modifier la page');
  await expect(control(heir, 'Contact, Anouk Verdier')).toBeVisible();
  await pick(heir, 'Ville', 'Marseille', 'marseille');
  await tap(heir, 'Enregistrer');
  await expect(shown(heir, 'Compagnie · Marseille')).toBeVisible();
  await choose(heir, 'Supprimer');
  await expect(heading(heir, 'Profil')).toBeVisible();
  await expect(row(heir, 'Le Passage')).toBeHidden();
});

test('a school confirms an education entry, and lists its holder among its alumni', async ({ world, open }) => {
  const [head, pupil] = await Promise.all([world.admin({ organisation: school }), world.member()]);
  await pupil.call(addCareerEntry, { body: courseInput });
  const profile = await open(pupil, '/profile');
  await tap(profile, 'Ask the school to confirm, Diploma in lighting');
  await tapInSheet(profile, /École des Cintres/);
  await expect(shown(profile, 'Awaiting École des Cintres')).toBeVisible();

  const page = await open(head, '/profile');
  await tap(page, 'Requests, 1 waiting');
  await expect(
    shown(page, 'Anouk Verdier asks École des Cintres to confirm “Diploma in lighting” (2016–2019).'),
  ).toBeVisible();
  await tap(page, 'Confirm');
  await expect(shown(page, 'Nothing waits for your answer')).toBeVisible();
  await goToTab(page, 'Profile');
  await row(page, 'École des Cintres').click();
  await expect(heading(page, 'Alumni')).toBeVisible();
  await row(page, 'Diploma in lighting · 2016–2019').click();
  await expect(shown(page, 'Confirmed by École des Cintres (Claire Aubin)')).toBeVisible();
  await expectAccessible(page);
});
