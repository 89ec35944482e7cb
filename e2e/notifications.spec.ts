import { getNotificationSettings } from '@coulisses/contract/notifications';
import { expect } from '@playwright/test';
import { applyTo, publishOpportunity } from '../server/test/cast.ts';
import { converse, say } from '../server/test/chat.ts';
import { startExpoStandIn } from '../server/test/expo-stand-in.ts';
import { carryPhone } from '../server/test/phones.ts';
import { control, expectAccessible, goToTab, shown, tap } from './support/gestures.ts';
import { test as base } from './support/test.ts';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async expo({}, use) {
    const standIn = await startExpoStandIn();
    await use(Object.assign(standIn.openAccount(), { url: standIn.url }));
  },
  // The token is set only together with the address that keeps the library on loopback.
  settings: ({ expo }, use) => use({ EXPO_BASE_URL: expo.url, EXPO_ACCESS_TOKEN: expo.accessToken }),
});

const alertOn = (page, text) => page.getByRole('status').getByText(text);

/** Reloads the page, and waits for the server to accept its socket. */
async function connected(page) {
  const socket = page.waitForEvent('websocket').then((ws) => ws.waitForEvent('framereceived'));
  await page.reload();
  await socket;
  return page;
}

test('acceptance 6, application update: the shortlisted applicant sees the new status and receives a push', async ({
  world,
  open,
  expo,
}) => {
  const [admin, person] = await Promise.all([world.admin(), world.member({ fields: ['music'] })]);
  const opportunity = await publishOpportunity(admin);
  await applyTo(person, opportunity);
  const phone = await carryPhone(person);
  const applicant = await connected(await open(person, '/applications'));
  await expect(shown(applicant, 'Applied')).toBeVisible();

  const page = await open(admin, `/opportunities/${opportunity.id}/applicants`);
  await page.getByRole('link', { name: 'Anouk Verdier' }).click();
  await tap(page, 'Shortlist');

  // With its socket open the app polls once a minute, so this comes by the socket.
  const body = 'Compagnie du Passage shortlisted you for “Lighting technician, spring tour”.';
  await expect(alertOn(applicant, body)).toBeVisible();
  await expect(shown(applicant, 'Shortlisted')).toBeVisible();
  await expect
    .poll(() => expo.sentTo(phone))
    .toMatchObject([{ title: 'You are shortlisted', body, badge: 1, data: { path: '/applications' } }]);
});

test('without a socket, an alert still arrives by polling', async ({ world, open }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const opportunity = await publishOpportunity(admin);
  const page = await open(admin, '/', { serviceWorkers: 'block' });
  await page.route('**/api/socket/ticket', (route) => route.abort());
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/api/notifications/unread'), page.reload()]);
  await expect(control(page, 'Notifications')).toBeVisible();

  await applyTo(person, opportunity);
  await page.clock.fastForward(20_000);

  await expect(control(page, 'Notifications, 1 unread')).toBeVisible();
  await expect(alertOn(page, 'Anouk Verdier applied to')).toBeVisible();
});

test('Settings decide which alerts come, and a change that is not saved moves back', async ({ world, open }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const page = await connected(await open(person, '/profile', { serviceWorkers: 'block' }));
  const conversation = await converse(admin, person);
  await say(admin, conversation);
  await expect(alertOn(page, 'Claire Aubin sent you a message.')).toBeVisible();

  await tap(page, 'Settings');
  for (const name of ['Messages', 'Bravos', 'New followers', 'Application updates', 'New opportunities']) {
    await expect(page.getByRole('switch', { name })).toBeChecked();
  }
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Messages' }).click();
  for (const name of ['Cinema', 'Performing arts']) await tap(page, name);
  await expect
    .poll(() => person.call(getNotificationSettings))
    .toMatchObject({ message: false, bravo: true, followedFields: ['cinema'] });

  await say(admin, conversation);
  await expect(control(page, 'Messages, 2 unread')).toBeVisible();
  await publishOpportunity(admin, { title: 'Stage manager' });
  await publishOpportunity(admin, { title: 'Focus puller', field: 'cinema' });
  await expect(alertOn(page, 'Compagnie du Passage published “Focus puller”.')).toBeVisible();

  await page.route('**/api/notifications/settings', (route) => route.fulfill({ status: 503 }));
  await tap(page, 'Bravos');
  await expect(alertOn(page, 'Something went wrong. Try again.')).toBeVisible();
  await expect(control(page, 'Bravos')).toBeChecked();

  await goToTab(page, 'Feed');
  await expect(control(page, 'Notifications, 1 unread')).toBeVisible();
});
