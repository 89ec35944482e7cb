import { expect } from '@playwright/test';
import { jpegFile } from '../server/test/files.ts';
import { creditOn, startProject } from '../server/test/teams.ts';
import {
  chooseFiles,
  control,
  expectAccessible,
  fill,
  goToTab,
  heading,
  pick,
  pickDayNextMonth,
  shown,
  tap,
  tapInSheet,
} from './support/gestures.ts';
import { test } from './support/test.ts';

const row = (page, hasText) => page.getByRole('link').filter({ hasText });

test('a two-person credit flow: invited, accepted, changed, confirmed again and taken back', async ({
  world,
  open,
}) => {
  const [ines, anouk] = await Promise.all([world.member({ displayName: 'Inès Belkacem' }), world.member()]);
  const lead = await open(ines, '/profile');
  await tap(lead, 'Add, Projects');
  await fill(lead, { Title: 'Marée basse', Summary: 'A solo on a floor of salt.' });
  await chooseFiles(lead, 'Choose a cover', await jpegFile());
  await fill(lead, { 'What the cover shows': 'Two beams of light' });
  await expectAccessible(lead);
  await tap(lead, 'Save');
  await expect(control(lead, 'Two beams of light')).toBeVisible();
  await tap(lead, 'Credit someone, Team');
  await pick(lead, 'Person', 'Anouk Verdier', 'anouk');
  await fill(lead, { Role: 'Lighting' });
  await tap(lead, 'Send the invitation');
  await expect(row(lead, 'Anouk Verdier')).toContainText('Not yet accepted');

  const crew = await open(anouk, '/notifications', { locale: 'fr-FR' });
  await row(crew, 'Crédit à accepter').click();
  await expect(control(crew, 'Accepter')).toBeVisible();
  await expectAccessible(crew);
  await tap(crew, 'Accepter');
  await expect(shown(crew, 'Rien n’attend votre réponse')).toBeVisible();
  await goToTab(crew, 'Profil');
  await expect(row(crew, 'Marée basse')).toContainText('Confirmé par Inès Belkacem');

  await tap(crew, 'Modifier, Marée basse, Lighting');
  await fill(crew, { Rôle: 'Création lumière' });
  await tap(crew, 'Enregistrer');
  await expect(row(crew, 'Marée basse')).toContainText('En attente de confirmation');

  await lead.reload();
  await expect(shown(lead, 'Anouk Verdier claims a credit on “Marée basse”: Création lumière.')).toBeVisible();
  await tap(lead, 'Confirm');
  await expect(row(lead, 'Confirmed by Inès Belkacem')).toContainText('Création lumière');
  await expectAccessible(lead);

  await tap(lead, 'Edit, Anouk Verdier, Création lumière');
  await tap(lead, 'Take back this credit');
  await tapInSheet(lead, 'Remove');
  await expect(shown(lead, 'No one is credited yet.')).toBeVisible();
});

test('a project is found, its crew show who they worked with, and a credit is claimed and a work linked', async ({
  world,
  open,
}) => {
  const names = ['Inès Belkacem', 'Théo Roux', 'Linh Tran', 'Yanis Kerbrat'];
  const [lead, theo, linh, viewer] = await Promise.all(names.map((displayName) => world.member({ displayName })));
  const [dance, film] = [await startProject(lead), await startProject(lead, { title: 'Solstice' })];
  for (const [project, person] of [
    [dance, theo],
    [dance, linh],
    [film, linh],
    [film, viewer],
  ])
    await creditOn(lead, project, person);

  const page = await open(viewer, '/search');
  await tap(page, 'Projects');
  await page.getByRole('searchbox').fill('maree');
  await expect(row(page, 'Solstice')).toBeHidden();
  await row(page, 'Marée basse').click();
  await tap(page, 'Add my credit');
  await fill(page, { Role: 'Set builder' });
  await tap(page, 'Ask for confirmation');
  await expect(row(page, 'Yanis Kerbrat')).toContainText('Awaiting confirmation');

  await row(page, 'Théo Roux').click();
  await expect(shown(page, 'Confirmed')).toBeVisible();
  await expect(row(page, 'Linh Tran')).toContainText('1 project');
  await expect(shown(page, 'You too')).toBeVisible();
  await expectAccessible(page);

  await goToTab(page, 'Profile');
  await tap(page, 'Add, Works');
  await fill(page, { Title: 'The ferry', 'Your role': 'Props' });
  await pick(page, 'Project', 'Solstice');
  await tap(page, 'Save');
  await row(page, 'The ferry').click();
  await expect(heading(page, 'The ferry')).toBeVisible();
  await row(page, 'Solstice').click();
  await expect(heading(page, 'Team')).toBeVisible();
});

test('a lead makes an organisation of their project while writing an opportunity, then edits and deletes the project', async ({
  world,
  open,
}) => {
  const [lead, crew] = await Promise.all([world.member(), world.member()]);
  const project = await startProject(lead);
  await creditOn(lead, project, crew);
  const page = await open(lead, '/profile');
  await row(page, 'Marée basse').click();

  await tap(page, 'Recruit, Open opportunities');
  await fill(page, { Title: 'Stage manager', Description: 'Twelve dates.', Amount: '220' });
  await tap(page, 'Create an organisation for “Marée basse”');
  await expect(page.getByRole('radio', { name: 'Marée basse' })).toBeChecked();
  await pick(page, 'Trade', 'Stage manager', 'stage manager');
  await pickDayNextMonth(page, 'Deadline to apply', 15);
  await tap(page, 'Publish');
  await expect(heading(page, 'Project')).toBeVisible();
  await tap(page, 'Back');
  await expect(row(page, 'Stage manager')).toContainText('Marée basse · Lyon');

  await tap(page, 'More actions');
  await tapInSheet(page, 'Edit');
  await fill(page, { Title: 'Estran' });
  await tap(page, 'Save');
  await expect(heading(page, 'Estran')).toBeVisible();
  await tap(page, 'More actions');
  await tapInSheet(page, 'Delete');
  await tapInSheet(page, 'Delete');
  await expect(heading(page, 'Profile')).toBeVisible();

  await page.goto(`/people/${crew.id}`);
  await expect(shown(page, 'Estran')).toBeVisible();
  await expect(row(page, 'Estran')).toBeHidden();
});
