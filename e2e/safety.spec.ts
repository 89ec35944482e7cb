import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { listNotifications } from '@coulisses/contract/notifications';
import { expect } from '@playwright/test';
import { converse, pair, say } from '../server/test/chat.ts';
import { publishPost, startFollowing } from '../server/test/feed.ts';
import { cli } from '../server/test/server-process.ts';
import {
  control,
  expectAccessible,
  field,
  fill,
  goToTab,
  heading,
  shown,
  tap,
  tapInSheet,
} from './support/gestures.ts';
import { test } from './support/test.ts';

/** A member named by the operator's command, while the server runs. */
async function namedModerator(world) {
  const person = await world.member({ displayName: 'Maud Ferrand' });
  await promisify(execFile)(process.execPath, [cli, 'moderators', 'add', person.email], { env: world.settings });
  return person;
}

const openCase = (page, excerpt) => page.getByRole('link', { name: excerpt }).click();

test('a block from a conversation hides both from each other at once, and Settings undoes it', async ({
  world,
  open,
}) => {
  const { a, b, conversation } = await pair(world);
  await startFollowing(a, b);
  await publishPost(b, { text: 'Get-in at dawn.' });
  await say(b, conversation, 'Answer me.');
  const page = await open(a);
  await expect(shown(page, 'Get-in at dawn.')).toBeVisible();

  await goToTab(page, 'Messages');
  await shown(page, 'Answer me.').first().click();
  await expect(heading(page, 'Basile Roux')).toBeVisible();
  await tap(page, 'More actions');
  await tapInSheet(page, 'Block Basile Roux');
  await tapInSheet(page, 'Block');
  await expect(shown(page, 'This conversation takes no more messages.')).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'Answer me.')).toHaveCount(0);
  await goToTab(page, 'Feed');
  await expect(shown(page, 'Get-in at dawn.')).toHaveCount(0);

  const blocked = await open(b, `/people/${a.id}`);
  await expect(shown(blocked, 'This no longer exists, or is not open to you.')).toBeVisible();
  expect((await b.call(listNotifications)).items).toEqual([]);

  await goToTab(page, 'Profile');
  await tap(page, 'Settings');
  await tap(page, 'Blocked people');
  await control(page, 'Unblock Basile Roux').waitFor();
  await expectAccessible(page);
  await tap(page, 'Unblock Basile Roux');
  await tapInSheet(page, 'Unblock');
  await expect(shown(page, 'You have blocked no one')).toBeVisible();
  await goToTab(page, 'Messages');
  await expect(shown(page, 'Answer me.')).toBeVisible();
});

test('a reported post is removed, its author contests, and the removal is reversed', async ({ world, open }) => {
  const [{ a: reader, b: author }, moderator] = await Promise.all([pair(world), namedModerator(world)]);
  const text = 'Send 90 euros and the part is yours.';
  await startFollowing(reader, author);
  await publishPost(author, { text });

  const page = await open(reader);
  await tap(page, 'More actions');
  await tapInSheet(page, 'Report this post');
  await tap(page, 'Send the report');
  await expect(shown(page, 'This is required.')).toBeVisible();
  await tap(page, 'Scam or fake casting');
  await page.getByRole('textbox').fill('He asks for money.');
  await expectAccessible(page);
  await tap(page, 'Send the report');
  await expect(shown(page, 'Report sent', false)).toBeVisible();

  const desk = await open(moderator, '/settings');
  await tap(desk, 'Moderation');
  await openCase(desk, text);
  await expect(shown(desk, 'He asks for money.')).toBeVisible();
  await expectAccessible(desk);
  await tap(desk, 'Remove');
  await desk.getByRole('textbox').fill('A casting is never paid for.');
  await tap(desk, 'Remove');
  await expect(shown(desk, 'Nothing is waiting')).toBeVisible();

  await expect(shown(page, 'A moderator has acted on it.', false)).toBeVisible();
  await expect(shown(page, text)).toHaveCount(0);

  const mail = await world.nthMailTo(author.email, 1, /removed/);
  const told = await open(author, /http\S+\/sanctions/.exec(mail.text)[0]);
  await expect(shown(told, 'A casting is never paid for.')).toBeVisible();
  await expectAccessible(told);
  await tap(told, 'Contest the decision');
  await fill(told, { 'Why is it wrong?': 'It is a line from my play.' });
  await tap(told, 'Send');
  await expect(shown(told, 'A moderator will answer you by e-mail.')).toBeVisible();

  await openCase(desk, text);
  await expect(shown(desk, 'It is a line from my play.')).toBeVisible();
  await tap(desk, 'Reverse the decision');
  await desk.getByRole('textbox').waitFor();
  await tap(desk, 'Reverse the decision');
  await tap(desk, 'Log');
  await expect(desk.getByRole('link', { name: text })).toHaveText([/Decision reversed/, /Contested/, /Removed/]);
  await page.reload();
  await expect(shown(page, text)).toBeVisible();
});

test('a reported message suspends its sender, whose open app says so in French and lets them leave', async ({
  world,
  open,
}) => {
  const [reader, sender, moderator] = await Promise.all([
    world.member(),
    world.member({ language: 'fr' }),
    namedModerator(world),
  ]);
  const conversation = await converse(sender, reader);
  const threat = 'I know where you live.';
  for (const text of ['A private word.', threat]) await say(sender, conversation, text);
  const [page, theirs] = await Promise.all([
    open(reader, `/messages/${conversation.id}`),
    open(sender, '/', { locale: 'fr-FR' }),
  ]);

  await tap(page, 'More actions');
  await tapInSheet(page, 'Report a message');
  await page.getByRole('button', { name: threat }).click();
  await tap(page, 'Harassment or threats');
  await tap(page, 'Send the report');
  await expect(field(page, 'Message')).toBeVisible();

  const desk = await open(moderator, '/moderation');
  await openCase(desk, threat);
  await tap(desk, 'Remove and suspend');
  await desk.getByRole('textbox').waitFor();
  await tap(desk, 'Remove and suspend');

  await expect(shown(page, 'Removed by a moderator')).toBeVisible();
  await expect(shown(page, threat)).toHaveCount(0);
  await expect(heading(theirs, 'Compte suspendu')).toBeVisible();
  await expect(shown(theirs, 'Suspension · Harcèlement ou menaces')).toBeVisible();
  await theirs.goto('/search');
  await tap(theirs, 'Supprimer le compte');
  await theirs.getByRole('textbox').fill('DELETE');
  await tap(theirs, 'Supprimer mon compte');
  await expect(theirs).toHaveURL(/welcome/);
});
