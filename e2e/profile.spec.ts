import { getProfile } from '@coulisses/contract/profiles';
import { expect } from '@playwright/test';
import { jpegFile } from '../server/test/files.ts';
import {
  chooseFiles,
  expectAccessible,
  field,
  fill,
  goToTab,
  heading,
  pick,
  shown,
  tap,
  tapInSheet,
} from './support/gestures.ts';
import { test } from './support/test.ts';

const profileOf = (person) => person.call(getProfile, { params: { id: person.id } });

test('acceptance 2, profile edit: an added work shows, and is still there after a restart', async ({ world, open }) => {
  const page = await open(await world.member());
  await goToTab(page, 'Profile');
  await tap(page, 'Add, Works');
  await fill(page, { Title: 'Marée basse', Year: '2026', 'Your role': 'Lighting design' });
  await expectAccessible(page);
  await tap(page, 'Save');

  await expect(shown(page, 'Marée basse')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem(`account/${localStorage.account}/cache`));
  await page.reload();
  await expect(page.getByRole('link', { name: 'Marée basse Lighting design 2026' })).toBeVisible();
  await expectAccessible(page);
});

test('a work takes several images, shrunk to 2,048 px, and a link; it can be edited and deleted', async ({
  world,
  open,
}) => {
  const person = await world.member();
  const page = await open(person, '/profile');
  await tap(page, 'Add, Works');
  await chooseFiles(page, 'Add images', await jpegFile({ width: 4000, height: 3000 }), await jpegFile());
  await fill(page, {
    Title: 'Solstice',
    'Your role': 'Gaffer',
    'What image 2 shows': 'A red sun',
    'Link to watch, hear or read it': 'vimeo.com/solstice',
  });
  await tap(page, 'Save');
  await page.getByRole('link', { name: 'Solstice' }).click();

  await expect(page.getByRole('link', { name: 'Open on vimeo.com' })).toHaveAttribute(
    'href',
    'https://vimeo.com/solstice',
  );
  expect((await profileOf(person)).works[0].images).toMatchObject([{ width: 2048 }, { width: 600 }]);
  await tap(page, 'A red sun');
  await expect(page.getByRole('dialog', { name: 'Picture 2 of 2' })).toBeVisible();
  await tapInSheet(page, 'Close');

  await tap(page, 'More actions');
  await tapInSheet(page, 'Edit');
  await fill(page, { Title: 'Équinoxe' });
  await tap(page, 'Save');
  await expect(heading(page, 'Équinoxe')).toBeVisible();

  await tap(page, 'More actions');
  await tapInSheet(page, 'Delete');
  await tapInSheet(page, 'Delete');
  await expect(heading(page, 'Profile')).toBeVisible();
  await expect(shown(page, 'Équinoxe')).toBeHidden();
});

test('each section of the profile can be edited', async ({ world, open }) => {
  const person = await world.member();
  const page = await open(person, '/profile');

  await tap(page, 'Edit profile');
  await fill(page, { 'Your name': 'Anouk V.' });
  await tap(page, 'Save');

  await tap(page, 'Add, Skills');
  const skill = 'A tool, a technique, a licence or a language';
  await fill(page, { [skill]: 'x'.repeat(51) });
  await tap(page, 'Save');
  await expect(shown(page, 'Write at most 50 characters.')).toBeVisible();
  await fill(page, { [skill]: 'grandMA3' });
  await tap(page, 'Add');
  await fill(page, { [skill]: 'Rope access' });
  await tap(page, 'Save');

  await tap(page, 'Add, Further trades');
  await pick(page, 'Add a trade', 'Gaffer', 'gaffer');
  await tap(page, 'Save');

  await tap(page, 'Add, Links');
  await fill(page, { 'Address of link 1': 'anouk.example', 'Name of link 1': 'Reel' });
  await tap(page, 'Save');

  await tap(page, 'Add, Education');
  await fill(page, {
    'Diploma or course': 'DMA',
    School: 'École des Cintres',
    'First year': '2015',
    'Last year': '2012',
  });
  await tap(page, 'Save');
  await expect(shown(page, 'The end cannot be before the start.')).toBeVisible();
  await fill(page, { 'Last year': '2017' });
  await tap(page, 'Save');

  await expect(shown(page, 'École des Cintres · until 2017')).toBeVisible();
  expect(await profileOf(person)).toMatchObject({
    displayName: 'Anouk V.',
    skills: ['grandMA3', 'Rope access'],
    furtherTradeIds: ['gaffer'],
    links: [{ label: 'Reel', url: 'https://anouk.example' }],
  });

  await tap(page, 'Edit, DMA');
  await tap(page, 'Delete');
  await tapInSheet(page, 'Delete');
  await expect(shown(page, 'Where you learned your trade.')).toBeVisible();
});

test('a bio of 499 letters and an emoji passes, and one more letter is refused but kept', async ({ world, open }) => {
  const page = await open(await world.member(), '/profile');
  const label = 'What you do, in a few lines';
  const bio = `${'a'.repeat(499)}👩‍🎨`;
  await tap(page, 'Add, Bio');
  await fill(page, { [label]: `${bio}b` });
  await tap(page, 'Save');
  await expect(shown(page, '501 / 500')).toBeVisible();
  await expect(shown(page, 'Write at most 500 characters.')).toBeVisible();
  await expect(field(page, label)).toHaveValue(`${bio}b`);

  await fill(page, { [label]: bio });
  await tap(page, 'Save');
  await expect(heading(page, 'Profile')).toBeVisible();
  await expect(shown(page, bio)).toBeVisible();
});

test('a server error keeps what was typed, and leaving asks first', async ({ world, open }) => {
  const page = await open(await world.member(), '/profile', { serviceWorkers: 'block' });
  await page.route('**/api/works', (route) => route.fulfill({ status: 503 }));
  await tap(page, 'Add, Works');
  await fill(page, { Title: 'Les Seuils', 'Your role': 'Operator' });
  await tap(page, 'Save');
  await expect(shown(page, 'Something went wrong. Try again.')).toBeVisible();

  await tap(page, 'Back');
  await tapInSheet(page, 'Keep editing');
  await expect(field(page, 'Title')).toHaveValue('Les Seuils');
  await page.goBack();
  await tapInSheet(page, 'Keep editing');
  await expect(field(page, 'Title')).toHaveValue('Les Seuils');
  await tap(page, 'Back');
  await tapInSheet(page, 'Discard');
  await expect(heading(page, 'Profile')).toBeVisible();
});
