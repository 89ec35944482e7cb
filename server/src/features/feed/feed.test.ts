import { deleteAccount } from '@coulisses/contract/account';
import { block } from '@coulisses/contract/blocks';
import { invalidInput } from '@coulisses/contract/core/problem';
import { getFeed, listSuggestions } from '@coulisses/contract/feed';
import { getFollowState, unfollow } from '@coulisses/contract/follows';
import { deleteOrganisation } from '@coulisses/contract/organisations';
import { getPost, replacePost } from '@coulisses/contract/posts';
import { expect } from 'vitest';
import { idsOf, pagesOf, refusal, times } from '../../../test/answers.ts';
import { cities } from '../../../test/cast.ts';
import { publishEvent } from '../../../test/events.ts';
import { naming, publishPost, startFollowing, takeDown, wholeFeedOf } from '../../../test/feed.ts';
import { join, leave } from '../../../test/memberships.ts';
import { startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

/** Gives their ids, newest first. */
async function publishMany(count, publish) {
  const ids = [];
  for (let n = 0; n < count; n += 1) ids.unshift((await publish(n)).id);
  return ids;
}

test('the feed holds one’s own posts and those of what one follows, earlier ones too', async ({ world }) => {
  const [claire, yanis, stranger] = await Promise.all([world.admin(), world.member(), world.member()]);
  expect(await claire.call(getFeed)).toEqual({ items: [], nextCursor: null });
  const followed = await publishPost(yanis);
  const own = await publishPost(claire);
  const official = await publishPost(claire, { orgId: claire.orgId });
  await publishPost(stranger);

  await startFollowing(claire, yanis);
  expect(await wholeFeedOf(claire)).toEqual([official.id, own.id, followed.id]);

  await claire.call(unfollow, naming(yanis));
  expect(await wholeFeedOf(claire)).toEqual([official.id, own.id]);
});

test('45 items at one instant, and one more after the first page, come as 20, 20 and 5', async ({ world }) => {
  const [reader, ...authors] = await times(4, () => world.member());
  for (const author of authors) await startFollowing(reader, author);
  const ids = await publishMany(45, (n) => publishPost(authors[n % 3]));

  const pages = await pagesOf(reader, getFeed, {}, () => publishPost(authors[0]));

  expect(pages).toEqual([ids.slice(0, 20), ids.slice(20, 40), ids.slice(40)]);
});

test.for([
  ['deleted', ({ author }) => author.call(deleteAccount, { body: { confirm: 'DELETE' } })],
  ['blocked', ({ author, reader }) => reader.call(block, naming(author))],
  ['blocking', ({ author, reader }) => author.call(block, naming(reader))],
  ['suspended', ({ author, world }) => takeDown(world, author)],
])('when the newest 25 of 60 posts are by a %s author, the other 35 are reachable', async ([, hide], { world }) => {
  const [reader, author, claire] = await Promise.all([world.member(), world.member(), world.admin()]);
  // The project goes on carrying the posts once the follow of their author has ended.
  const project = await startProject(claire, { orgId: claire.orgId });
  await join(world, claire.orgId, author);
  for (const source of [claire, author, project]) await startFollowing(reader, source);
  const others = await publishMany(35, () => publishPost(claire));
  await publishMany(25, () => publishPost(author, { projectId: project.id }));
  await leave(world, claire.orgId, author);

  await hide({ world, reader, author });

  expect(await pagesOf(reader, getFeed)).toEqual([others.slice(0, 20), others.slice(20)]);
});

test('an item shows once however many followed sources carry it, and pages stay full', async ({ world }) => {
  const [reader, author] = await times(2, () => world.member());
  await startFollowing(reader, author);
  const ids = await publishMany(40, async () => {
    const project = await startProject(author);
    await startFollowing(reader, project);
    return publishPost(author, { projectId: project.id });
  });

  expect(await pagesOf(reader, getFeed)).toEqual([ids.slice(0, 20), ids.slice(20)]);
});

test('an edit keeps a post’s place, and moves it to the followers of its new project', async ({ world }) => {
  const [author, before, after] = await times(3, () => world.member());
  const [first, second] = await times(2, () => startProject(author));
  await startFollowing(before, first);
  await startFollowing(after, second);
  const older = await publishPost(author, { projectId: first.id });
  const newer = await publishPost(author, { projectId: second.id });

  await author.call(replacePost, { ...naming(older), body: { text: 'Moved', projectId: second.id } });

  expect(await wholeFeedOf(before)).toEqual([]);
  expect(await wholeFeedOf(after)).toEqual([newer.id, older.id]);
});

test('events share the posts’ order, across pages too', async ({ world }) => {
  const [reader, claire] = await Promise.all([world.member(), world.admin()]);
  const project = await startProject(claire, { orgId: claire.orgId });
  for (const source of [{ id: claire.orgId }, project]) await startFollowing(reader, source);
  const ids = await publishMany(25, (n) =>
    n % 5 === 0 ? publishEvent(claire, { projectId: project.id }) : publishPost(claire, { orgId: claire.orgId }),
  );

  expect(await pagesOf(reader, getFeed)).toEqual([ids.slice(0, 20), ids.slice(20)]);
  const { items } = await reader.call(getFeed);
  expect(items[19]).toMatchObject({
    kind: 'event',
    organisation: { id: claire.orgId },
    url: expect.stringContaining(`/e/${ids[19]}`),
  });
});

test('a deleted organisation leaves the feed, with its posts and its events', async ({ world }) => {
  const [reader, claire] = await Promise.all([world.member(), world.admin()]);
  await startFollowing(reader, { id: claire.orgId });
  const post = await publishPost(claire, { orgId: claire.orgId });
  await publishEvent(claire);

  await claire.call(deleteOrganisation, naming({ id: claire.orgId }));

  expect(await wholeFeedOf(reader)).toEqual([]);
  expect((await reader.send(getPost, naming(post))).status).toBe(404);
  expect((await reader.call(getFollowState, naming(reader))).followingCount).toBe(0);
});

test('a cursor that is not one is refused', async ({ world }) => {
  const answer = await (await world.member()).send(getFeed, { query: { cursor: "' or 1" } });
  expect(answer).toMatchObject(refusal(invalidInput, 'cursor'));
});

test('suggestions go from one’s fields and city outwards, those who post first', async ({ world }) => {
  const reader = await world.member({ fields: ['performing-arts', 'music'] });
  const poster = await world.member({ fields: ['music'] });
  const silent = await world.member();
  const elsewhere = await world.member({ cityId: cities.paris });
  const neighbour = await world.member({ fields: ['literature'] });
  await world.member({ fields: ['literature'], cityId: cities.paris });
  await publishPost(poster);
  await startFollowing(reader, await world.member());
  await (await world.member()).call(block, naming(reader));

  expect(idsOf((await reader.call(listSuggestions)).items)).toEqual(idsOf([poster, silent, elsewhere, neighbour]));
});
