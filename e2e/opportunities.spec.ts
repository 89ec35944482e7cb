import { listMyApplications } from '@coulisses/contract/applications';
import { expect } from '@playwright/test';
import { applyTo, cities, publishOpportunity } from '../server/test/cast.ts';
import {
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

const row = (page, title) => page.getByRole('link', { name: title });

test('acceptance 3, publishing an opportunity: another user finds it by its field', async ({ world, open }) => {
  const admin = await world.admin();
  await publishOpportunity(admin, { title: 'Stage manager' });
  const editor = await open(admin);
  await goToTab(editor, 'Opportunities');
  await tap(editor, 'New opportunity');
  await fill(editor, {
    Title: 'Boom operator, feature film',
    Description: 'Six weeks in the Vercors.',
    Amount: '1 250,50',
  });
  await pick(editor, 'Trade', 'Boom operator', 'perchiste');
  await pick(editor, 'Field', 'Cinema');
  await pick(editor, 'Per', 'a week');
  await tap(editor, 'CDDU');
  await pickDayNextMonth(editor, 'Deadline to apply', 15);
  await expectAccessible(editor);
  await tap(editor, 'Publish');
  await expect(heading(editor, 'Boom operator, feature film')).toBeVisible();

  const page = await open(await world.member(), '/opportunities');
  await expect(row(page, 'Stage manager')).toBeVisible();
  await pick(page, 'Field', 'Cinema');
  await expect(row(page, 'Stage manager')).toBeHidden();
  await expect(row(page, 'Boom operator, feature film')).toContainText(
    /Compagnie du Passage · Lyon€1,250.50 a weekApply by 15 /,
  );
  await expectAccessible(page);
});

test('the filters and the text query narrow the list, down to the empty state', async ({ world, open }) => {
  const admin = await world.admin();
  await publishOpportunity(admin, { title: 'Spring tour' });
  await publishOpportunity(admin, { title: 'Summer residency', contractType: 'residency', cityId: cities.paris });
  const page = await open(await world.member(), '/opportunities');

  await pick(page, 'Contract', 'Residency');
  await expect(row(page, 'Spring tour')).toBeHidden();
  await expect(row(page, 'Summer residency')).toBeVisible();
  await pick(page, 'City', 'Lyon', 'lyon');
  await expect(shown(page, 'No opportunities match these filters')).toBeVisible();

  await tap(page, 'Clear the filters');
  await page.getByRole('searchbox').fill('spri');
  await expect(row(page, 'Spring tour')).toBeVisible();
  await expect(row(page, 'Summer residency')).toBeHidden();
});

test('an admin edits a draft, opens it, closes it and deletes it', async ({ world, open }) => {
  const admin = await world.admin();
  const draft = await publishOpportunity(admin, { title: 'Spring tour', status: 'draft', pay: { kind: 'unpaid' } });
  const page = await open(admin, '/opportunities');
  await tap(page, 'My opportunities');
  await row(page, 'Spring tour').click();

  await tap(page, 'Edit');
  await tap(page, 'An amount');
  await tap(page, 'Applicants pay an entry fee');
  await fill(page, { Amount: '200', 'Up to': '240', 'Entry fee': '12.50' });
  await tap(page, 'Save');
  await expect(shown(page, '€200 – €240 a day')).toBeVisible();
  await expect(shown(page, 'Entry fee €12.50')).toBeVisible();

  await tap(page, 'Publish');
  await expect(control(page, 'No applicants yet')).toBeVisible();
  const applicant = await world.member();
  await applyTo(applicant, draft);
  await tap(page, 'More actions');
  await tapInSheet(page, 'Close to applications');
  await tapInSheet(page, 'Later');
  await expect(shown(page, 'Closed')).toBeVisible();

  await tap(page, 'More actions');
  await tapInSheet(page, 'Open again');
  await expect(shown(page, 'Closed')).toBeHidden();
  await tap(page, 'Edit');
  await tap(page, 'Closed');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('1 applicant still waits for an answer');
  await tapInSheet(page, 'Answer everyone left');
  await tap(page, 'Send the answer');
  await expect(shown(page, 'Closed')).toBeVisible();
  await expect(control(page, '1 applicant')).toBeVisible();
  expect((await applicant.call(listMyApplications)).items).toMatchObject([{ status: 'declined' }]);

  await tap(page, 'More actions');
  await tapInSheet(page, 'Delete');
  await tapInSheet(page, 'Delete');
  await expect(shown(page, 'No opportunities yet')).toBeVisible();
});

test('a Paris deadline reads the same day in Montréal', async ({ world, open }) => {
  await publishOpportunity(await world.admin(), { cityId: cities.paris, deadline: '2099-03-15' });
  const page = await open(await world.member(), '/opportunities', { timezoneId: 'America/Montreal' });
  await expect(shown(page, 'Apply by 15 March 2099')).toBeVisible();
});
