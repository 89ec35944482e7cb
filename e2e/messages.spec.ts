import { deleteAccount } from '@coulisses/contract/account';
import { listMessages } from '@coulisses/contract/messages';
import { signOut } from '@coulisses/contract/sessions';
import { expect } from '@playwright/test';
import { applyTo, publishOpportunity } from '../server/test/cast.ts';
import { converse, pair, say, unreadOf } from '../server/test/chat.ts';
import { desk } from './support/device.ts';
import { control, expectAccessible, field, fill, goToTab, heading, shown, tap } from './support/gestures.ts';
import { signInByTapping } from './support/sign-in.ts';
import { test } from './support/test.ts';

const bubble = (page, text) => page.getByRole('group').filter({ has: page.getByText(text, { exact: true }) });
/** A conversation in the list, by the parts of its spoken name. */
const row = (page, ...parts) =>
  control(page, new RegExp(`^${parts.join('.*')}`)).and(page.locator('[href^="/messages/"]'));

const keptOn = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function send(page, text) {
  await fill(page, { Message: text });
  await tap(page, 'Send');
  await expect(field(page, 'Message')).toHaveValue('');
}

async function storedTexts(person, { id }) {
  const { items } = await person.call(listMessages, { params: { id }, query: { after: 0 } });
  return items.map(({ text }) => text);
}

test('acceptance 10, offline message: it shows as pending, and after reconnecting reaches the other device', async ({
  world,
  open,
}) => {
  const { a, b, conversation } = await pair(world);
  await say(b, conversation, 'How is the get-in going?');
  const [phone, other] = await Promise.all([
    open(a, '/', { serviceWorkers: 'allow' }),
    open(b, `/messages/${conversation.id}`),
  ]);
  await phone.waitForFunction(() => navigator.serviceWorker.controller);
  await tap(phone, 'Messages, 1 unread');
  await row(phone, 'Basile Roux', '1 unread').waitFor();
  await expectAccessible(phone);
  await row(phone, 'Basile Roux').click();
  await expect(shown(phone, 'Today')).toBeVisible();
  await expect.poll(() => keptOn(phone)).toContain('thread');

  await phone.context().setOffline(true);
  await expect(shown(phone, 'Offline')).toBeVisible();
  const texts = ['No signal down here.', 'Focus at six.', 'Bring gaffer tape.'];
  for (const text of texts) await send(phone, text);
  await expect(bubble(phone, texts[2])).toContainText('Pending');
  await expectAccessible(phone);
  await phone.reload();
  await expect(bubble(phone, 'How is the get-in going?')).toBeVisible();
  await expect(bubble(phone, texts[2])).toContainText('Pending');
  expect(await storedTexts(b, conversation)).toHaveLength(1);

  await phone.context().setOffline(false);
  await expect(bubble(other, texts[2])).toBeVisible();
  await expect(bubble(phone, texts[2])).toContainText('Sent');
  expect((await storedTexts(b, conversation)).slice(1)).toEqual(texts);

  await send(other, 'On my way.');
  await expect(bubble(phone, 'On my way.')).toBeVisible();
  await tap(phone, 'Back');
  await goToTab(phone, 'Messages');
  await expect(row(phone, 'Basile Roux', 'On my way.$')).toBeVisible();
  await expect(control(phone, 'Messages')).toBeVisible();

  await send(other, 'At the stage door.');
  await row(phone, 'Basile Roux', '1 unread').waitFor();
  await control(phone, 'Messages, 1 unread').waitFor();
  await phone.context().setOffline(true);
  await row(phone, 'Basile Roux').click();
  await expect(bubble(phone, 'At the stage door.')).toBeVisible();
  await tap(phone, 'Back');
  await expect(control(phone, 'Messages')).toBeVisible();
  expect(await unreadOf(a)).toBe(1);
  await phone.context().setOffline(false);
  await expect.poll(() => unreadOf(a)).toBe(0);
});

test('without a socket the app polls, and after three failures a message can be retried from the list', async ({
  world,
  open,
}) => {
  const { a, b, conversation } = await pair(world);
  const page = await open(a);
  await page.routeWebSocket('**/api/socket', (socket) => socket.close());
  await page.route('**/api/conversations/*/messages', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 503 }) : route.continue(),
  );
  await page.goto(`/messages/${conversation.id}`);

  await send(page, 'Are you there?');
  await expect(bubble(page, 'Are you there?')).toContainText('Not sent');
  await fill(page, { Message: 'Half a thought' });
  await page.unrouteAll();
  await page.goto('/messages');
  await row(page, 'Basile Roux', 'Not sent').click();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
  await tap(page, 'Try again');
  await expect(bubble(page, 'Are you there?')).toContainText('Sent');

  await say(b, conversation, 'Here.');
  await expect(bubble(page, 'Here.')).toBeVisible();
});

test('a conversation starts from an applicant, a profile or an organisation, beside the list at a desk', async ({
  world,
  open,
}) => {
  const [admin, applicant, visitor] = await Promise.all([
    world.admin(),
    world.member(),
    world.member({ displayName: 'Yanis Kerbrat' }),
  ]);
  const opportunity = await publishOpportunity(admin);
  await applyTo(applicant, opportunity);
  const office = await open(admin, `/opportunities/${opportunity.id}/applicants`, desk);
  await tap(office, 'Message');
  await expect(shown(office, `About: ${opportunity.title} · Compagnie du Passage`)).toBeVisible();
  await fill(office, { Message: 'Could we meet on Tuesday?' });
  await field(office, 'Message').press('Enter');
  await expect(row(office, 'Anouk Verdier', 'You: Could we meet on Tuesday')).toBeVisible();

  const phone = await open(visitor, `/organisations/${admin.orgId}`);
  await tap(phone, 'Message');
  await expect(heading(phone, 'Claire Aubin')).toBeVisible();
  await send(phone, 'Do you need a set builder?');
  await row(office, 'Yanis Kerbrat', 'Compagnie du Passage', '1 unread').click();
  await expect(bubble(office, 'Do you need a set builder?')).toBeVisible();
  await expect(control(office, 'Messages')).toBeVisible();
  await expectAccessible(office);

  await phone.goto(`/people/${applicant.id}`);
  await tap(phone, 'Message');
  await expect(shown(phone, 'Write your first message to Anouk Verdier.')).toBeVisible();
});

test('a long thread from a deleted user pages back, clears the badge, and has no composer', async ({ world, open }) => {
  const { a, b, conversation } = await pair(world);
  for (let cue = 1; cue <= 60; cue++) await say(b, conversation, `Cue ${cue}`);
  const foreign = await converse(await world.member(), await world.member());
  await b.call(deleteAccount, { body: { confirm: 'DELETE' } });
  const page = await open(a);

  await tap(page, 'Messages, 60 unread');
  await row(page, 'Deleted user').click();
  await expect(heading(page, 'Deleted user')).toBeVisible();
  await expect(bubble(page, 'Cue 60')).toBeInViewport();
  await expect(shown(page, 'This conversation takes no more messages.')).toBeVisible();
  await expect(field(page, 'Message')).toHaveCount(0);
  await bubble(page, 'Cue 60').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(bubble(page, 'Cue 1')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await tap(page, 'Back');
  await expect(control(page, 'Messages')).toBeVisible();

  await page.goto(`/messages/${foreign.id}`);
  await expect(shown(page, 'This conversation is not open to you.')).toBeVisible();
});

test('a forced sign-out keeps unsent messages for that account alone; signing out warns, then erases them', async ({
  world,
  open,
}) => {
  const { a, b, conversation } = await pair(world);
  const page = await open(a, `/messages/${conversation.id}`);
  const context = page.context();
  async function typeOffline(text) {
    await expect(field(page, 'Message')).toBeVisible();
    await context.setOffline(true);
    await send(page, text);
    await expect(bubble(page, text)).toContainText('Pending');
  }
  async function leaveAndSignOut() {
    await tap(page, 'Back');
    await goToTab(page, 'Profile');
    await tap(page, 'Settings');
    await tap(page, 'Sign out');
  }
  async function endSessionElsewhere() {
    const [{ value: refreshToken }] = await context.cookies();
    await world.visitor.call(signOut, { body: { refreshToken } });
  }

  await typeOffline('Kept for me');
  await endSessionElsewhere();
  await context.setOffline(false);
  await signInByTapping(page, world, b.email, 2);
  await expect(control(page, 'Sign in')).toBeHidden();
  await page.goto(`/messages/${conversation.id}`);
  await expect(shown(page, 'Write your first message to Anouk Verdier.')).toBeVisible();
  await leaveAndSignOut();
  expect(await storedTexts(b, conversation)).toEqual([]);

  await signInByTapping(page, world, a.email, 3);
  await expect.poll(() => storedTexts(b, conversation)).toEqual(['Kept for me']);

  await page.goto(`/messages/${conversation.id}`);
  await typeOffline('Given up');
  await leaveAndSignOut();
  await expect(heading(page, 'A message has not been sent')).toBeVisible();
  expect(await keptOn(page)).toContain('Given up');
  await tap(page.getByRole('dialog'), 'Sign out');
  await expect(control(page, 'Continue with e-mail')).toBeVisible();
  await expect.poll(() => keptOn(page)).not.toContain('Given up');
});
