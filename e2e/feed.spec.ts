import { getFollowState } from '@coulisses/contract/follows';
import { getPost, listPosts } from '@coulisses/contract/posts';
import { heicImage } from '@coulisses/contract/uploads';
import { expect } from '@playwright/test';
import { publishEvent } from '../server/test/events.ts';
import { applaud, naming, publishPost, startFollowing } from '../server/test/feed.ts';
import { jpegFile } from '../server/test/files.ts';
import { startProject } from '../server/test/teams.ts';
import {
  chooseFiles,
  control,
  expectAccessible,
  field,
  fill,
  heading,
  pick,
  shown,
  tap,
  tapInSheet,
} from './support/gestures.ts';
import { test } from './support/test.ts';

const text = 'Two sources, one dancer, nothing else.';

/** A reader who follows the author of a post that has 3 Bravos. */
async function postWithThreeBravos(world) {
  const names = ['Inès Belkacem', 'Yanis Kerbrat', 'Linh Vasseur', 'Théo Roux', 'Mina Leroy'];
  const [author, reader, ...fans] = await Promise.all(names.map((displayName) => world.member({ displayName })));
  const post = await publishPost(author, { text });
  await Promise.all([startFollowing(reader, author), ...fans.map((fan) => applaud(fan, post))]);
  return { reader, storedCount: async () => (await author.call(getPost, naming(post))).bravoCount };
}

const bravo = (page, count, state) => page.getByRole('button', { name: `Bravo · ${count}`, ...state });

async function pullDown(page) {
  const touch = await page.context().newCDPSession(page);
  const send = (type, ...heights) =>
    touch.send('Input.dispatchTouchEvent', { type, touchPoints: heights.map((y) => ({ x: 8, y })) });
  await send('touchStart', 150);
  for (const y of [200, 250, 300, 350]) await send('touchMove', y);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await send('touchEnd');
}

test('acceptance 9, Bravo: 3 becomes 4 on a tap and 3 on another, on every screen', async ({ world, open }) => {
  const { reader, storedCount } = await postWithThreeBravos(world);
  const page = await open(reader);

  await tap(page, 'Bravo · 3');
  await expect(bravo(page, 4, { pressed: true })).toBeVisible();
  await expect.poll(storedCount).toBe(4);
  await expectAccessible(page);

  await shown(page, text).click();
  await expect(heading(page, 'Who gave a Bravo')).toBeVisible();
  await expect(shown(page, 'Yanis Kerbrat')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Bravo · 4');
  await expect(bravo(page, 3, { pressed: false })).toBeVisible();
  await expect(shown(page, 'Yanis Kerbrat')).toBeHidden();

  await tap(page, 'Back');
  await expect(heading(page, 'Feed')).toBeVisible();
  await expect(bravo(page, 3, { pressed: false })).toBeVisible();
  expect(await storedCount()).toBe(3);
});

test('ten fast taps on a slow network each answer at once, and the server ends as the screen does', async ({
  world,
  open,
}) => {
  const { reader, storedCount } = await postWithThreeBravos(world);
  const page = await open(reader, '/', { serviceWorkers: 'block' });
  const held = [];
  await page.route('**/bravo', (route) => void held.push(route));
  const methods = () => held.map((route) => route.request().method());

  for (let taps = 0; taps < 10; taps += 1) await tap(page, `Bravo · ${3 + (taps % 2)}`);
  await expect(bravo(page, 3, { pressed: false })).toBeVisible();
  expect(methods()).toEqual(['PUT']);

  await held[0].continue();
  await expect.poll(methods).toEqual(['PUT', 'DELETE']);
  await expect(bravo(page, 3, { pressed: false })).toBeVisible();
  await held[1].continue();
  await expect.poll(storedCount).toBe(3);

  await tap(page, 'Bravo · 3');
  await expect.poll(methods).toEqual(['PUT', 'DELETE', 'PUT']);
  await held[2].fulfill({ status: 503 });
  await expect(shown(page, 'Something went wrong. Try again.')).toBeVisible();
  await expect(bravo(page, 3, { pressed: false })).toBeVisible();
});

test('a draft survives a restart, is published for an organisation, has links, and can be edited and deleted', async ({
  world,
  open,
}) => {
  const claire = await world.admin();
  await startProject(claire);
  const page = await open(claire);
  const draft = 'Un.e technicien.ne wanted: example.org/tour, not javascript:alert(1)';
  await tap(page, 'Write a post');
  await tap(page, 'Compagnie du Passage');
  await pick(page, 'Project', '.*Marée basse');
  await chooseFiles(page, 'Add images', await jpegFile());
  await fill(page, { 'Your post': draft, 'What image 1 shows': 'A bare stage' });
  await chooseFiles(
    page,
    'Add images',
    new File(['\0\0\0\x18ftypheic\0\0\0\0mif1heic'], 'photo.jpg', { type: 'image/jpeg' }),
  );
  await expect(shown(page, heicImage.message.en)).toBeVisible();
  await expect(field(page, 'Your post')).toHaveValue(draft);
  await expectAccessible(page);

  await page.reload();
  await expect(field(page, 'Your post')).toHaveValue(draft);
  await expect(control(page, 'Project, Marée basse')).toBeVisible();
  await tap(page, 'Publish');

  const card = page.getByRole('article');
  await expect(card).toContainText('Compagnie du Passage');
  await expect(control(card, 'A bare stage')).toBeVisible();
  await expect(control(card, 'Marée basse')).toBeVisible();
  await expect(card.locator('[href^="http"], [href^="javascript"]')).toHaveText(['example.org/tour']);
  await page.context().route('https://example.org/**', (route) => route.fulfill({ body: 'The tour' }));
  const opening = page.context().waitForEvent('page');
  await tap(page, 'example.org/tour');
  await expect(await opening).toHaveURL('https://example.org/tour');
  await expect(shown(page, 'You follow no one yet')).toBeVisible();

  await tap(page, 'Write a post');
  await expect(field(page, 'Your post')).toHaveValue('');
  await tap(page, 'Back');
  await tap(card, 'More actions');
  await tapInSheet(page, 'Edit');
  await fill(page, { 'Your post': 'The place is taken.' });
  await tap(page, 'Save');
  await expect(card).toContainText('editedThe place is taken.');

  await tap(card, 'More actions');
  await tapInSheet(page, 'Delete');
  await tapInSheet(page, 'Delete');
  await expect(shown(page, 'Nothing here yet')).toBeVisible();
  expect((await claire.call(listPosts, { query: { sourceId: claire.orgId } })).items).toEqual([]);
});

test('following a suggestion fills the feed, which scrolls to its end and refreshes on a pull', async ({
  world,
  open,
}) => {
  const [reader, author] = await Promise.all([world.member(), world.admin({ displayName: 'Inès Belkacem' })]);
  for (let day = 1; day <= 45; day += 1) await publishPost(author, { text: `Day ${day}` });
  const page = await open(reader);
  await expect(shown(page, 'You follow no one yet')).toBeVisible();

  await tap(page, 'Follow, Inès Belkacem');
  await expect(shown(page, 'Day 45')).toBeVisible();
  await expect(control(page, 'Following, Inès Belkacem')).toBeVisible();
  expect((await reader.call(getFollowState, naming(author))).followerCount).toBe(1);

  await startFollowing(reader, { id: author.orgId });
  const event = await publishEvent(author);
  await pullDown(page);
  await expect(shown(page, 'Fri 20:00 · La Halle aux Grains')).toBeVisible();
  await expect(control(page, 'Book, Marée basse')).toHaveAttribute('href', event.url);

  await page.mouse.move(200, 500);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 3000);
      return shown(page, 'Day 1').count();
    })
    .toBe(1);
  expect(await page.getByRole('article').count()).toBeLessThan(30);
});

test('a profile is followed and unfollowed, lists its followers and posts, and tells its owner', async ({
  world,
  open,
}) => {
  const [reader, author] = await Promise.all([world.member(), world.member({ displayName: 'Inès Belkacem' })]);
  await startFollowing(author, await startProject(reader));
  for (const day of [1, 2, 3]) await publishPost(author, { text: `Day ${day}` });
  const page = await open(reader, `/people/${author.id}`);

  await tap(page, 'Follow');
  await tap(page, '1 follower');
  await expect(shown(page, 'Anouk Verdier')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, '1 following');
  await expect(shown(page, 'Marée basse')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back');
  await tap(page, 'See all posts');
  await expect(shown(page, 'Day 1')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Following');
  await expect(control(page, '0 followers')).toBeVisible();

  const owners = await open(author, '/notifications');
  await shown(owners, 'Anouk Verdier now follows you.').click();
  await expect(heading(owners, 'Anouk Verdier')).toBeVisible();
});
