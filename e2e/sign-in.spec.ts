import { expect } from '@playwright/test';
import { publishOpportunity } from '../server/test/cast.ts';
import { codeIn, linkIn } from '../server/test/mailbox.ts';
import { control, field, fill, goToTab, heading, shown, tap } from './support/gestures.ts';
import { askForCode, signInByTapping } from './support/sign-in.ts';
import { test } from './support/test.ts';

test('an untidy address, a resend, then the first code with a space in it', async ({ world, open }) => {
  const page = await open();
  await askForCode(page, ' A.B@Example.test ');
  await tap(page, 'Send another code');
  await world.nthMailTo('a.b@example.test', 2);
  const first = codeIn(await world.nthMailTo('a.b@example.test', 1));

  await fill(page, { 'Six-digit code': `${first.slice(0, 3)} ${first.slice(3)}` });
  await tap(page, 'Sign in');
  await expect(heading(page, 'Your profile')).toBeVisible();
});

test('the mailed link waits for a tap, and works once', async ({ world, open }) => {
  const { email } = await world.member();
  await askForCode(await open(), email);
  const link = linkIn(await world.nthMailTo(email, 2));

  const scanner = await open(undefined, link);
  await expect(control(scanner, 'Sign in')).toBeVisible();
  const page = await open(undefined, link);
  await tap(page, 'Sign in');
  await expect(heading(page, 'Feed')).toBeVisible();

  await tap(scanner, 'Sign in');
  await expect(shown(scanner, 'This link has expired or was already used.')).toBeVisible();
});

test('an unreachable server says so, and keeps the address', async ({ open }) => {
  const page = await open();
  await page.route('**/api/**', (route) => route.abort());
  await askForCode(page, 'anouk@example.test');
  await expect(shown(page, 'Sign-in unavailable, try again')).toBeVisible();
  await expect(field(page, 'E-mail address')).toHaveValue('anouk@example.test');
});

test('a visitor who opens a link sees Welcome, and reaches the link after signing in', async ({ world, open }) => {
  const { id, title } = await publishOpportunity(await world.admin());
  const { email } = await world.member();
  const page = await open(undefined, `/opportunities/${id}`);
  await signInByTapping(page, world, email, 2);
  await expect(heading(page, title)).toBeVisible();
});

test('after A signs out with a reply on its way and B signs in, nothing of A’s is on screen or stored', async ({
  world,
  open,
}) => {
  const a = await world.member({ displayName: 'Aurore Alpha' });
  const b = await world.member({ displayName: 'Basile Beta' });
  const page = await open(a);
  const slow = Promise.withResolvers();
  const delivered = Promise.withResolvers();
  await page.route(`**/api/users/${a.id}`, async (route) => {
    const response = await route.fetch();
    await slow.promise;
    await route.fulfill({ response }).finally(delivered.resolve);
  });
  await goToTab(page, 'Profile');
  await tap(page, 'Settings');
  await tap(page, 'Sign out');

  await signInByTapping(page, world, b.email, 2);
  await expect(heading(page, 'Feed')).toBeVisible();
  slow.resolve();
  await delivered.promise;
  await goToTab(page, 'Profile');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('furtherTradeIds');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(heading(page, 'Basile Beta')).toBeVisible();
  expect(await stored()).not.toContain(a.email);
  expect(await stored()).not.toContain(`account/${a.id}`);
});
