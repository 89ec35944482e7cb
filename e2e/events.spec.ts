import { getEvent, listEvents } from '@coulisses/contract/events';
import { getReportKey, setPlacesRemaining } from '@coulisses/contract/outside-sales';
import { expect } from '@playwright/test';
import { publishEvent, soldOutside } from '../server/test/events.ts';
import { buy } from '../server/test/orders.ts';
import {
  control,
  expectAccessible,
  field,
  fill,
  heading,
  pick,
  pickDayNextMonth,
  shown,
  tap,
  tapInSheet,
} from './support/gestures.ts';
import { test } from './support/test.ts';

async function pickTime(page, within, label, hour, minute) {
  await within.getByRole('button', { name: new RegExp(`^${label} at,`) }).click();
  await tap(page.getByRole('radiogroup', { name: 'Hour' }), hour);
  await tap(page.getByRole('radiogroup', { name: 'Minutes' }), minute);
  await tapInSheet(page, `Choose ${hour}:${minute}`);
}

test('acceptance 7, few places left: the pinned bar counts them while scrolling, and not at 40', async ({
  world,
  open,
}) => {
  const admin = await world.admin();
  const event = await publishEvent(admin, {
    ...soldOutside,
    capacity: 40,
    description: 'The tide goes out.\n\n'.repeat(60),
  });
  const leave = (placesRemaining) =>
    admin.call(setPlacesRemaining, { params: { id: event.id }, body: { placesRemaining } });
  const page = await open(await world.member(), '/events');
  async function reopen() {
    await tap(page, 'Back');
    await page.getByRole('link', { name: /Marée basse/ }).click();
  }

  await page.getByRole('link', { name: /Marée basse/ }).click();
  await expect(control(page, 'Book my place')).toBeVisible();
  await expect(shown(page, /places? left/)).toHaveCount(0);

  await leave(12);
  await reopen();
  await expect(shown(page, 'Only 12 places left')).toBeInViewport();
  await heading(page, 'Presented by').scrollIntoViewIfNeeded();
  await expect(heading(page, 'Marée basse')).not.toBeInViewport();
  await expect(shown(page, 'Only 12 places left')).toBeInViewport();
  await expect(shown(page, '€12 to €24')).toBeInViewport();
  await expectAccessible(page);

  await leave(0);
  await reopen();
  await expect(control(page, 'Sold out')).toBeDisabled();
  await expect(control(page, 'Book my place')).toHaveCount(0);
});

test('acceptance 8, booking: "Book my place" opens the booking page', async ({ world, open }) => {
  const event = await publishEvent(await world.admin());
  const page = await open(await world.member(), `/events/${event.id}`, {
    timezoneId: 'America/Montreal',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(shown(page, '20:00–21:15, Paris time')).toBeVisible();

  const download = page.waitForEvent('download');
  await tap(page, 'Add to calendar');
  expect((await download).suggestedFilename()).toMatch(/\.ics$/);
  await tap(page, 'Share');
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(event.url);

  const opened = page.context().waitForEvent('page');
  await tap(page, 'Book my place');
  await expect(await opened).toHaveURL(event.bookingUrl);
  await expect((await opened).getByLabel('Full name')).toBeVisible();
});

test('an admin publishes a run with two prices, edits it, and cancels a date that has a buyer', async ({
  world,
  open,
}) => {
  const admin = await world.admin();
  const page = await open(admin, `/organisations/${admin.orgId}`, { timezoneId: 'America/Montreal' });
  const group = (name) => page.getByRole('group', { name, exact: true });
  await tap(page, 'Manage, Events');
  await control(page, 'New event').first().click();
  await fill(page, { Title: 'Nocturnes', Venue: 'Le Silo', Address: '2 rue Neuve' });
  await tap(page, 'Sold on Coulisses');
  await tap(page, 'Add a ticket type');
  await fill(group('Ticket type 1'), { Price: '18,50' });
  await tap(group('Ticket type 2'), 'Paid at the door');
  await pickDayNextMonth(page, 'Starts', 12);
  await pickTime(page, page, 'Starts', '19', '30');
  await fill(page, { Capacity: '80' });
  await tap(page, 'Add more dates');
  await fill(group('Date 2'), { Capacity: '10' });

  await tap(page, 'Publish');
  await expect(group('Ticket type 2').getByRole('alert')).toBeVisible();
  await tap(page, 'Sold elsewhere');
  await tap(page, 'Sold on Coulisses');
  await fill(group('Ticket type 2'), { Price: '10' });
  await expectAccessible(page);
  await tap(page, 'Publish');
  await expect(heading(page, 'Nocturnes')).toBeVisible();
  await expect(shown(page, '19:30–21:00, Paris time')).toBeVisible();
  await expect(shown(page, '€18.50')).toBeVisible();
  await expect(shown(page, '€10 at the door')).toBeVisible();
  expect((await admin.call(listEvents)).items).toMatchObject([{ title: 'Nocturnes', upcomingDates: 2 }]);

  await tap(page, 'More actions');
  await tapInSheet(page, 'Edit');
  await expect(field(group('Date 2'), 'Capacity')).toHaveValue('10');
  await fill(group('Date 2'), { Capacity: '9' });
  await tap(page, 'Save');
  await page.getByRole('button', { name: /Only 9 places left/ }).click();
  await expect(shown(page, 'Only 9 places left')).toBeVisible();

  await buy(world, await admin.call(getEvent, { params: { id: page.url().split('/').at(-1) } }));
  await tap(page, 'More actions');
  await tapInSheet(page, 'Cancel this date');
  await expect(shown(page, /what they paid by card is refunded/)).toBeVisible();
  await tapInSheet(page, 'Cancel this date');
  await expect(control(page, 'Cancelled')).toBeDisabled();
  await tap(page, 'Box office');
  await tap(page, 'Guest list');
  await expect(shown(page, /^Refund(ed| under way)$/)).toBeVisible();
});

test('a time that the clocks skip is refused beside its field, and an outside box office is kept in step', async ({
  world,
  open,
}) => {
  const admin = await world.admin();
  const night = { startsAt: '2037-03-29T01:00', endsAt: '2037-03-29T05:00' };
  const event = await publishEvent(admin, { ...soldOutside, ...night });
  const page = await open(admin, `/events/${event.id}`);
  await tap(page, 'More actions');
  await tapInSheet(page, 'Edit');
  await pickTime(page, page, 'Starts', '02', '30');
  await tap(page, 'Save');
  await expect(page.getByRole('group', { name: 'Date 1' }).getByRole('alert')).toHaveText(/does not exist there/);
  await pickTime(page, page, 'Starts', '03', '30');
  await tap(page, 'Save');
  await expect(shown(page, '03:30–07:30')).toBeVisible();

  await tap(page, 'Box office');
  await tap(page, 'Show the address and the key');
  const keyNow = async () => (await admin.call(getReportKey, { params: { id: event.id } })).key;
  const first = await keyNow();
  await expect(shown(page, first)).toBeVisible();
  await tap(page, 'Replace the key');
  await tapInSheet(page, 'Replace the key');
  await expect(shown(page, first)).toHaveCount(0);
  await expect(shown(page, await keyNow())).toBeVisible();
  await fill(page, { 'Places left': '1' });
  await tap(page, 'Save');
  await expect(shown(page, 'The count is up to date.')).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'Only 1 place left')).toBeVisible();

  await page.goto('/events');
  await pick(page, 'City', 'Brest', 'brest');
  await tap(page, 'Clear the filters');
  await pick(page, 'City', 'Lyon', 'lyon');
  await expect(shown(page, 'Marée basse')).toBeVisible();
});
