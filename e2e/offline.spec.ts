import { block } from '@coulisses/contract/blocks';
import { expect } from '@playwright/test';
import { publishOpportunity } from '../server/test/cast.ts';
import { converse, say } from '../server/test/chat.ts';
import { publishEvent } from '../server/test/events.ts';
import { publishPost, startFollowing } from '../server/test/feed.ts';
import { newDevice } from './support/device.ts';
import { control, expectAccessible, fill, goToTab, heading, shown, tap } from './support/gestures.ts';
import { test } from './support/test.ts';

const failure = 'Something went wrong. Try again.';
const withWorker = { serviceWorkers: 'allow' };

const savedOn = (page) => page.evaluate(() => JSON.stringify(localStorage));
const expectSaved = (page, text) => expect.poll(() => savedOn(page)).toContain(text);
/** It first saves every script, one after another, which can take longer than a gesture may. */
const workerInControl = (page) => page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 0 });

test('offline, a launch paints the saved feed first, where the app then draws it', async ({ world, open }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  await startFollowing(person, admin);
  await startFollowing(person, { id: admin.orgId });
  const [post, event] = [await publishPost(admin), await publishEvent(admin)];
  const page = await open(person, '/');
  await expectSaved(page, post.text);

  // The app starts after the first frame, which this holds back.
  await page.addInitScript(() => {
    const [request, held] = [requestAnimationFrame, []];
    Object.defineProperty(navigator, 'onLine', { value: false });
    window.requestAnimationFrame = (callback) => held.push(callback);
    window.releaseFrames = () => {
      window.requestAnimationFrame = request;
      for (const callback of held) request(callback);
    };
  });
  await page.reload();
  const rows = page.locator('[role=article]');
  const places = () => rows.evaluateAll((all) => all.map((row) => Math.round(row.getBoundingClientRect().top)));
  await expect(page.locator('#splash').locator(rows)).toContainText([event.title, post.text]);
  await page.evaluate(() => document.fonts.ready);
  const first = await places();

  await page.evaluate(() => window.releaseFrames());
  await expect(shown(page, post.text)).toBeVisible();
  await expect.poll(places).toEqual(first);
});

test('offline, what was seen opens after a restart, and posting and applying say why they cannot', async ({
  world,
  open,
}) => {
  const [admin, person] = await Promise.all([world.admin(), world.member({ fields: ['music'] })]);
  const opportunity = await publishOpportunity(admin);
  await startFollowing(person, admin);
  const post = await publishPost(admin);
  const conversation = await converse(admin, person);
  const messages = [await say(admin, conversation, 'Load-in is at six.'), await say(person, conversation, 'Noted.')];
  const page = await open(person, `/messages/${conversation.id}`, withWorker);
  await expectSaved(page, messages[0].text);
  await page.goto('/');
  await expect(shown(page, post.text)).toBeVisible();
  await page.getByRole('link', { name: 'Claire Aubin' }).first().click();
  await expect(heading(page, 'Claire Aubin')).toBeVisible();
  await goToTab(page, 'Opportunities');
  await page.getByRole('link', { name: opportunity.title }).click();
  await expectSaved(page, opportunity.description);
  await workerInControl(page);

  await page.context().setOffline(true);
  await page.reload();

  await expect(shown(page, opportunity.description)).toBeVisible();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(control(page, 'Apply')).toBeDisabled();
  await expect(shown(page, 'Applying needs a connection.')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/opportunities');
  await expect(page.getByRole('link', { name: opportunity.title })).toBeVisible();
  await page.goto(`/people/${admin.id}`);
  await expect(heading(page, 'Claire Aubin')).toBeVisible();
  await page.goto(`/messages/${conversation.id}`);
  for (const { text } of messages) await expect(shown(page, text)).toBeVisible();
  await page.goto('/');
  await expect(shown(page, post.text)).toBeVisible();
  await tap(page, 'Write a post');
  await fill(page, { 'Your post': 'From the basement.' });
  await expect(control(page, 'Publish')).toBeDisabled();
  await expect(shown(page, 'You are offline.', false)).toBeVisible();

  // A screen never visited has its code, says that it has no data, and loads by itself.
  await page.goto(`/organisations/${admin.orgId}`);
  await expect(shown(page, 'This has not been saved on your device.', false)).toBeVisible();
  await page.context().setOffline(false);
  await expect(heading(page, 'Compagnie du Passage')).toBeVisible();
  await expect(shown(page, 'Offline')).toBeHidden();
});

test('a 5xx or ten silent seconds show the cached data under the error, and trying again clears it', async ({
  world,
  open,
}) => {
  const [admin, person] = await Promise.all([world.admin(), world.member({ fields: ['music'] })]);
  const { id, description } = await publishOpportunity(admin);
  const page = await open(person, `/opportunities/${id}`, { serviceWorkers: 'block' });
  await expectSaved(page, description);

  for (const outage of [(route) => route.fulfill({ status: 503 }), () => {}]) {
    await page.route(`**/api/opportunities/${id}`, outage);
    await page.reload();
    await expect(shown(page, description)).toBeVisible();
    await expect(shown(page, failure)).toBeVisible();
    await expect(shown(page, description)).toBeVisible();

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await tap(page, 'Try again');
    await expect(shown(page, failure)).toBeHidden();
  }
});

test('a profile that the server now refuses leaves the device, and does not come back offline', async ({
  world,
  open,
}) => {
  const [other, person] = await Promise.all([world.member({ displayName: 'Basile Roux' }), world.member()]);
  const page = await open(person, `/people/${other.id}`, withWorker);
  await expectSaved(page, 'Basile Roux');
  await workerInControl(page);

  await other.call(block, { params: { id: person.id } });
  await page.reload();
  await expect.poll(() => savedOn(page)).not.toContain('Basile Roux');

  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, 'This has not been saved on your device.', false)).toBeVisible();
});

test('a screen that throws says so, leaves the app standing, and opens on a retry', async ({ world, browser }) => {
  // Not `open`, which would count the failure that React logs.
  const context = await newDevice(browser, world, await world.member(), {});
  const page = await context.newPage();
  await page.goto('/');
  await expect(shown(page, 'You follow no one yet')).toBeVisible();

  await page.evaluate(() => {
    function set(title) {
      if (title.startsWith('Notifications')) throw new Error('A fault in this screen');
    }
    Object.defineProperty(document, 'title', { set, configurable: true });
  });
  await tap(page, 'Notifications');
  await expect(shown(page, 'Something went wrong. Try again.')).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'You follow no one yet')).toBeVisible();
  await tap(page, 'Notifications');
  await expect(shown(page, 'Something went wrong. Try again.')).toBeVisible();
  await page.evaluate(() => delete document.title);
  await tap(page, 'Try again');

  await expect(heading(page, 'Notifications')).toBeVisible();
  await context.close();
});

test('the service worker gives way to a new release, stands in for a dead server, and leaves the rest alone', async ({
  world,
  open,
}) => {
  const page = await open(await world.member(), '/opportunities', withWorker);
  await workerInControl(page);
  const answerWith = (reply) => page.context().route('**/opportunities', (route) => route.fulfill(reply), { times: 1 });

  await answerWith({ contentType: 'text/html', body: '<h1>The next release</h1>' });
  expect((await page.reload()).fromServiceWorker()).toBe(true);
  await expect(heading(page, 'The next release')).toBeVisible();

  await answerWith({ status: 502, body: 'Bad gateway' });
  expect((await page.reload()).status()).toBe(200);
  await expect(heading(page, 'Opportunities')).toBeVisible();

  for (const path of ['/api/trades', '/health', '/whats-on', '/e/1', '/jobs/1', '/@name', '/tickets/1']) {
    expect((await page.goto(path)).fromServiceWorker(), path).toBe(false);
  }
});
