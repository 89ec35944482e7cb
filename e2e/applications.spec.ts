import { readFile } from 'node:fs/promises';
import { listMyApplications } from '@coulisses/contract/applications';
import { expect } from '@playwright/test';
import { applyTo, publishOpportunity, uploadDocument } from '../server/test/cast.ts';
import { jpegFile, pdfFile } from '../server/test/files.ts';
import { desk } from './support/device.ts';
import {
  chooseFiles,
  control,
  expectAccessible,
  field,
  fill,
  goToTab,
  shown,
  tap,
  tapInSheet,
} from './support/gestures.ts';
import { test } from './support/test.ts';

const megabyte = 1024 * 1024;

async function scene(world) {
  const [admin, person] = await Promise.all([world.admin(), world.member({ fields: ['music'] })]);
  return { admin, person, opportunity: await publishOpportunity(admin) };
}

test('acceptance 4, applying: with a note and a 2 MB PDF it shows "Applied", and is not offered again', async ({
  world,
  open,
}) => {
  const { person, opportunity } = await scene(world);
  const page = await open(person, '/opportunities');
  await page.getByRole('link', { name: opportunity.title }).click();
  await expect(control(page, 'Apply')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Apply');
  await fill(page, { 'Cover note': 'Free all spring.' });
  await chooseFiles(page, 'Attach a PDF', pdfFile({ bytes: 2 * megabyte }));
  await expect(shown(page, '2 MB')).toBeVisible();
  await tap(page, 'Send my application');

  await expect(shown(page, 'Applied')).toBeVisible();
  await expect(shown(page, /^Sent on \d+ \w+$/)).toBeVisible();
  await expect(control(page, 'Apply')).toBeHidden();
  const { items } = await person.call(listMyApplications);
  expect(items).toMatchObject([{ note: 'Free all spring.', document: { size: 2 * megabyte } }]);
});

test('acceptance 5, oversized document: a 12 MB PDF is rejected with a message', async ({ world, open }) => {
  const { person, opportunity } = await scene(world);
  const page = await open(person, `/opportunities/${opportunity.id}/apply`);
  await fill(page, { 'Cover note': 'Free all spring.' });

  await chooseFiles(page, 'Attach a PDF', pdfFile({ bytes: 12 * megabyte }));
  await expect(shown(page, 'This document is over 10 MB. Choose a smaller PDF.')).toBeVisible();
  await chooseFiles(page, 'Attach a PDF', await jpegFile({ name: 'cv.pdf' }));
  await expect(shown(page, 'This file is not a PDF.')).toBeVisible();
  await expect(field(page, 'Cover note')).toHaveValue('Free all spring.');
});

test('a shortlisted applicant gets an in-app alert and a badge, and sees the new status', async ({ world, open }) => {
  const { admin, person, opportunity } = await scene(world);
  await applyTo(person, opportunity);
  const applicant = await open(person);
  await expect(control(applicant, 'Notifications')).toBeVisible();

  const page = await open(admin, `/opportunities/${opportunity.id}`);
  await tap(page, '1 applicant');
  await page.getByRole('link', { name: 'Anouk Verdier' }).click();
  await tap(page, 'Shortlist');
  await expect(control(page, 'Shortlist')).toBeHidden();

  const news = 'Compagnie du Passage shortlisted you for “Lighting technician, spring tour”.';
  await expect(applicant.getByRole('status').getByText(news)).toBeVisible({ timeout: 30_000 });
  await tap(applicant, 'View');
  await expect(shown(applicant, 'Shortlisted')).toBeVisible();

  await goToTab(applicant, 'Feed');
  await tap(applicant, 'Notifications, 1 unread');
  await expect(shown(applicant, 'You are shortlisted')).toBeVisible();
  await expectAccessible(applicant);
  await tap(applicant, 'Back');
  await expect(control(applicant, 'Notifications')).toBeVisible();
});

test('at a desk, an admin reads an applicant beside the list, downloads the CV and declines', async ({
  world,
  open,
}) => {
  const { admin, person, opportunity } = await scene(world);
  const name = 'CV Maëlle d’Été, 2027.PDF';
  const cv = await uploadDocument(person, { name, text: 'ten years on tour' });
  await applyTo(person, opportunity, { documentId: cv.id, note: 'My reel: https://example.org/reel' });
  await applyTo(await world.member({ displayName: 'Yanis Kerbrat' }), opportunity);
  const page = await open(admin, `/opportunities/${opportunity.id}/applicants`, desk);

  await page.getByRole('link', { name: /^Anouk Verdier To review/ }).click();
  await expect(control(page, 'https://example.org/reel')).toHaveAttribute('href', 'https://example.org/reel');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('ten years on tour');
  await expectAccessible(page);

  await tap(page, 'Decline');
  await tapInSheet(page, 'Decline');
  await expect(page.getByRole('link', { name: /^Anouk Verdier Declined/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Yanis Kerbrat To review/ })).toBeVisible();

  // A filter never leaves the buttons acting on someone whom it hides.
  await page.getByRole('link', { name: /^Yanis Kerbrat To review/ }).click();
  await expect(shown(page, 'Yanis Kerbrat')).toHaveCount(2);
  await tap(page, 'With a CV');
  await expect(page.getByRole('button', { name })).toBeVisible();
  await expect(shown(page, 'Yanis Kerbrat')).toHaveCount(0);
});

test('withdrawing says first that it is final', async ({ world, open }) => {
  const { person, opportunity } = await scene(world);
  await applyTo(person, opportunity);
  const page = await open(person, '/opportunities');
  await tap(page, 'My applications');
  await page.getByRole('link', { name: 'Sent on' }).click();

  await tap(page, 'Withdraw');
  await expect(page.getByRole('dialog')).toContainText('This is final');
  await tapInSheet(page, 'Withdraw');
  await expect(shown(page, 'Withdrawn')).toBeVisible();
  await expect(control(page, 'Withdraw')).toBeHidden();
});
