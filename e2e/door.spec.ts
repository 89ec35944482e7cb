import { readFile } from 'node:fs/promises';
import { notFound } from '@coulisses/contract/core/problem';
import { scanTicket } from '@coulisses/contract/door';
import { getSales } from '@coulisses/contract/orders';
import { expect } from '@playwright/test';
import { publishEvent } from '../server/test/events.ts';
import { buy, invite } from '../server/test/orders.ts';
import { control, expectAccessible, fill, heading, shown, tap, tapInSheet } from './support/gestures.ts';
import { test } from './support/test.ts';

const verdict = (page) => page.getByRole('alert');

test('an admin gives a volunteer the door, and of their two doors exactly one admits a ticket', async ({
  world,
  open,
}) => {
  const [admin, volunteer] = [await world.admin(), await world.member({ displayName: 'Yanis Kerbrat' })];
  const event = await publishEvent(admin);
  await invite(admin, event);

  const first = await open(admin, `/events/${event.id}/box-office`);
  await tap(first, 'Volunteers');
  await tap(first, 'Give someone the door');
  await first.getByRole('searchbox').fill('yanis');
  await tapInSheet(first, /Yanis Kerbrat/);
  await expect(control(first, 'Remove Yanis Kerbrat')).toBeVisible();
  await tap(first, 'Door');

  const second = await open(volunteer, '/events');
  await tap(second, /You are on the door/);
  const doors = [first, second];
  for (const door of doors) {
    await tap(door, 'Names');
    await door.getByRole('searchbox').fill('maelle');
  }
  await Promise.all(doors.map((door) => tap(door, 'Admit, Maëlle Roux · No. 1')));
  const verdicts = await Promise.all(doors.map((door) => verdict(door).innerText()));
  expect(verdicts.sort()).toEqual([
    expect.stringMatching(/^Admitted/),
    expect.stringMatching(/^Already used\s+Used at \d\d:\d\d/),
  ]);
  await expectAccessible(second);

  await tap(second, 'Sell');
  await tap(second, 'Admit');
  await expect(shown(second, 'Choose at least one place.')).toBeVisible();
  await tap(second, 'One more: Full price');
  await tap(second, 'One more: Full price');
  await tap(second, 'Take €36 and admit');
  await expect(shown(second, '3 of 3 in')).toBeVisible();
  await second.goto(`/events/${event.id}/box-office`);
  await expect(shown(second, notFound.message.en)).toBeVisible();
  await expect(control(second, 'Guest list')).toHaveCount(0);
});

test('offline, the door carries on across a restart, and then reports the double entry', async ({ world, open }) => {
  const admin = await world.admin();
  const event = await publishEvent(admin);
  const { tickets } = await invite(admin, event, { quantity: 2 });
  const params = { id: event.id };
  const door = await open(admin, `/events/${event.id}/door`, { serviceWorkers: 'allow' });
  await expect(shown(door, '0 of 2 in')).toBeVisible();
  await door.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => door.evaluate(() => Object.values(localStorage).join())).toContain('"/me"');

  await door.context().setOffline(true);
  await admin.call(scanTicket, { params, body: { id: 'other-door', code: tickets[0].code } });
  await tap(door, 'Names');
  await tap(door, 'Admit, Maëlle Roux · No. 1');
  await expect(verdict(door)).toHaveText(/^Admitted/);

  await door.reload();
  await expect(shown(door, '1 of 2 in')).toBeVisible();
  await expect(shown(door, /^Working from the list saved at/)).toBeVisible();
  await tap(door, 'Names');
  await tap(door, 'Admit, Maëlle Roux · No. 2');
  await expect(shown(door, /^2 entries to send/)).toBeVisible();

  await door.context().setOffline(false);
  await tap(door, '1 double entry');
  await expect(shown(door, /^Also let in at \d\d:\d\d$/)).toBeVisible();
  await expect(shown(door, /to send/)).toHaveCount(0);
  expect(await admin.call(getSales, { params })).toMatchObject({ admitted: 2 });
});

test('signing out warns of unreported entries, which leave from any screen once the network is back', async ({
  world,
  open,
}) => {
  const admin = await world.admin();
  const event = await publishEvent(admin);
  await invite(admin, event);
  const page = await open(admin, `/events/${event.id}/door`);
  await tap(page, 'Names');
  await page.route('**/api/events/**', (route) => route.abort());
  await tap(page, 'Admit, Maëlle Roux · No. 1');
  await expect(shown(page, /^1 entry to send/)).toBeVisible();

  await page.goto('/settings');
  await tap(page, 'Sign out');
  await expect(heading(page, 'An entry at the door has not been sent')).toBeVisible();
  await tapInSheet(page, 'Cancel');

  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain('/scans/');
  expect(await admin.call(getSales, { params: { id: event.id } })).toMatchObject({ admitted: 1 });
  await tap(page, 'Sign out');
  await expect(control(page, 'Continue with e-mail')).toBeVisible();
});

test('an admin reads the sales, gives tickets, exports the guest list and refunds an order', async ({
  world,
  open,
}) => {
  const admin = await world.admin();
  const event = await publishEvent(admin);
  await buy(world, event, { quantity: 2 });
  const page = await open(admin, `/events/${event.id}`);
  await tap(page, 'Box office');
  await expect(shown(page, '2 places booked')).toBeVisible();
  await expect(shown(page, '€36')).toBeVisible();

  await tap(page, 'Guest list');
  await tap(page, 'Give tickets');
  await fill(page, { 'Guest’s name': 'Inès Aubry', 'E-mail address': 'ines@example.test' });
  await tap(page, 'Give tickets');
  await expect(shown(page, '1 place · Complimentary')).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await tap(page, 'Export as CSV');
  expect((await download).suggestedFilename()).toBe('guests-2037-06-12.csv');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF/);
  expect(csv).toContain('Inès Aubry');

  await page.getByRole('searchbox').fill('roux');
  await expect(shown(page, 'Inès Aubry')).toHaveCount(0);
  await tap(page, 'Refund, Maëlle Roux');
  await tapInSheet(page, 'Refund');
  await expect(shown(page, /^Refund(ed| under way)$/)).toBeVisible();
  await tap(page, 'Sales');
  await expect(shown(page, '39 left of 40')).toBeVisible();
});
