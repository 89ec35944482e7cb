import { readFile } from 'node:fs/promises';
import { listMyApplications } from '@coulisses/contract/applications';
import { expect } from '@playwright/test';
import { applyTo, publishOpportunity } from '../server/test/cast.ts';
import { setAvailability } from '../server/test/hiring.ts';
import { startProject } from '../server/test/teams.ts';
import {
  control,
  dayOfNextMonth,
  expectAccessible,
  fill,
  goToTab,
  heading,
  shown,
  tap,
  tapInSheet,
} from './support/gestures.ts';
import { test } from './support/test.ts';

const today = new Date();
const nextMonth = (day) =>
  new Date(Date.UTC(today.getFullYear(), today.getMonth() + 1, day)).toISOString().slice(0, 10);
const link = (page, name) => page.getByRole('link', { name });

test('from a dated search through option, application and offer to the credit and the calendar entry', async ({
  world,
  open,
}) => {
  const [admin, person, busy] = await Promise.all([
    world.admin(),
    world.member(),
    world.member({ displayName: 'Yanis Kerbrat' }),
    world.member({ displayName: 'Rowan Unlisted' }),
  ]);
  await setAvailability(busy, { busy: [{ from: nextMonth(15), to: nextMonth(20) }] });
  const project = await startProject(admin, { orgId: admin.orgId });
  const work = { projectId: project.id, deadline: nextMonth(5), startsOn: nextMonth(12), endsOn: nextMonth(15) };
  const opportunity = await publishOpportunity(admin, work);

  const hers = await open(person, '/profile');
  await tap(hers, 'Agenda');
  await tap(hers, 'Mark my availability');
  await tap(hers, 'Be found by date');
  await tap(hers, 'Next month');
  await tap(hers, /^3 .*, Free$/);
  await expectAccessible(hers);
  await tap(hers, 'Save');
  await expect(shown(hers, 'No option or booking')).toBeVisible();

  const his = await open(admin, '/search');
  await his.getByRole('searchbox').fill('lighting technician within 50 km of Lyon');
  await expect(link(his, 'Rowan Unlisted')).toBeVisible();
  await tap(his, 'Dates');
  await tapInSheet(his, 'Next');
  for (const day of [12, 15]) await dayOfNextMonth(his, day).click();
  await expect(shown(his, 'Free')).toHaveCount(1);
  await expect(link(his, /Yanis Kerbrat|Rowan Unlisted/)).toHaveCount(0);
  await tap(his, 'Hold dates, Anouk Verdier');
  await tap(his, 'Send the request');
  await expect(shown(his, 'Waiting for an answer')).toBeVisible();

  await tap(hers, 'Accept');
  await expect(shown(hers, '1st option')).toBeVisible();
  await expectAccessible(hers);
  await goToTab(hers, 'Opportunities');
  await link(hers, opportunity.title).click();
  await tap(hers, 'Apply');
  await fill(hers, { 'Cover note': 'The dates are held for you.' });
  await tap(hers, 'Send my application');
  await expect(shown(hers, 'Applied')).toBeVisible();

  await his.goto(`/opportunities/${opportunity.id}/applicants`);
  await link(his, 'Anouk Verdier').click();
  await tap(his, 'Make an offer');
  await tap(his, 'Send the offer');
  await expect(shown(his, 'Waiting for an answer')).toBeVisible();

  await expect(hers.getByRole('status')).toContainText('Compagnie du Passage makes you an offer');
  await tap(hers, 'View');
  await tap(hers, 'Accept');
  await expect(shown(hers, 'Confirmed')).toBeVisible();
  await expectAccessible(hers);
  expect((await person.call(listMyApplications)).items).toMatchObject([{ status: 'hired' }]);

  await hers.goto('/profile');
  await expect(link(hers, /Marée basse.*Lighting technician.*Confirmed/)).toBeVisible();
  await tap(hers, 'Agenda');
  await tap(hers, 'Calendar subscription');
  await tap(hers, 'Create my private address');
  const address = await shown(hers, /agenda\.ics\?token=/).innerText();
  const entries = (await (await fetch(address)).text()).split('BEGIN:VEVENT').slice(1);
  expect(entries).toHaveLength(1);
  expect(entries[0].split('\r\n')).toEqual(
    expect.arrayContaining([
      'SUMMARY:Lighting technician · Compagnie du Passage',
      `DTSTART;VALUE=DATE:${nextMonth(12).replaceAll('-', '')}`,
      `DTEND;VALUE=DATE:${nextMonth(16).replaceAll('-', '')}`,
      'STATUS:CONFIRMED',
    ]),
  );
});

test('an admin shortlists several, exports the list, and answers everyone left on closing', async ({ world, open }) => {
  const names = ['Anouk Verdier', 'Yanis Kerbrat', 'Zélie Morvan'];
  const [admin, ...people] = await Promise.all([
    world.admin(),
    ...names.map((displayName) => world.member({ displayName })),
  ]);
  const opportunity = await publishOpportunity(admin);
  await Promise.all(people.map((person) => applyTo(person, opportunity)));
  const page = await open(admin, `/opportunities/${opportunity.id}`);
  async function choose(item) {
    await tap(page, 'More actions');
    await tapInSheet(page, item);
  }

  await tap(page, '3 applicants');
  await expect(heading(page, 'Applicants')).toBeVisible();
  await choose('Select several');
  for (const name of names.slice(0, 2)) await tap(page, name);
  await expectAccessible(page);
  await tap(page, 'Shortlist');
  await tap(page, 'Send the answer');
  await expect(link(page, /Shortlisted/)).toHaveCount(2);

  await link(page, 'Zélie Morvan').click();
  await link(page, 'Add a private note').click();
  await fill(page, { 'Private note': 'Call in May.' });
  await tap(page, 'Save');
  await expect(link(page, /^Private note Call in May/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'With a private note');
  await expect(link(page, /Shortlisted/)).toHaveCount(0);

  const download = page.waitForEvent('download');
  await choose('Export as CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\ufeffName,.*Zélie Morvan,.*Call in May\./s);

  await tap(page, 'Back');
  await expect(control(page, '3 applicants')).toBeVisible();
  await choose('Close to applications');
  await expect(page.getByRole('dialog')).toContainText('3 applicants still wait for an answer');
  await tapInSheet(page, 'Answer everyone left');
  await fill(page, { Message: 'The post is filled.' });
  await tap(page, 'Send the answer');
  await expect(control(page, '3 applicants')).toBeVisible();
  for (const person of people) {
    const { items } = await person.call(listMyApplications);
    expect(items).toMatchObject([{ status: 'declined', answer: 'The post is filled.' }]);
  }
});
