import { deleteAccount } from '@coulisses/contract/account';
import { block, unblock } from '@coulisses/contract/blocks';
import { notFound } from '@coulisses/contract/core/problem';
import {
  follow,
  followingTooMany,
  getFollowState,
  listFollowers,
  listFollowing,
  maxFollowed,
  unfollow,
} from '@coulisses/contract/follows';
import { deleteProject } from '@coulisses/contract/projects';
import { expect } from 'vitest';
import { idsOf, pagesOf, refusal, statusesOf, times } from '../../../test/answers.ts';
import { naming, noticesOf, startFollowing, takeDown } from '../../../test/feed.ts';
import { startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

test('following and unfollowing can be repeated, and the counts equal the lists', async ({ world }) => {
  const [anouk, yanis] = await times(2, () => world.member());

  const answers = await times(5, () => startFollowing(anouk, yanis));
  expect(answers).toEqual(Array(5).fill({ viewerFollows: true, followerCount: 1, followingCount: 0 }));
  expect(await yanis.call(getFollowState, naming(anouk))).toEqual({
    viewerFollows: false,
    followerCount: 0,
    followingCount: 1,
  });
  expect(await pagesOf(yanis, listFollowers, naming(yanis))).toEqual([[anouk.id]]);

  await anouk.call(unfollow, naming(yanis));
  expect(await anouk.call(unfollow, naming(yanis))).toMatchObject({ viewerFollows: false, followerCount: 0 });
  expect(await pagesOf(yanis, listFollowers, naming(yanis))).toEqual([[]]);
});

test('people, organisations and projects share one list, latest first', async ({ world }) => {
  const [anouk, claire] = await Promise.all([world.member(), world.admin()]);
  const project = await startProject(claire, { orgId: claire.orgId });
  for (const source of [project, claire, { id: claire.orgId }]) await startFollowing(anouk, source);

  expect((await claire.call(listFollowing, naming(anouk))).items).toMatchObject([
    { kind: 'organisation', name: 'Compagnie du Passage' },
    { kind: 'person', displayName: 'Claire Aubin' },
    { kind: 'project', title: 'Marée basse' },
  ]);
  expect((await noticesOf(claire, 'follower')).map(({ body }) => body)).toEqual([
    'Anouk Verdier now follows Compagnie du Passage.',
    'Anouk Verdier now follows you.',
    'Anouk Verdier now follows “Marée basse”.',
  ]);
});

test('following again does not notify again, and following one’s own organisation tells no one', async ({ world }) => {
  const [anouk, claire] = await Promise.all([world.member(), world.admin({ language: 'fr' })]);
  await startFollowing(anouk, claire);
  await anouk.call(unfollow, naming(claire));
  await startFollowing(anouk, claire);
  await startFollowing(claire, { id: claire.orgId });

  expect(await noticesOf(claire, 'follower')).toMatchObject([
    { body: 'Anouk Verdier vous suit désormais.', path: `/people/${anouk.id}` },
  ]);
});

test('followers who are blocked or suspended are left out before the page is cut', async ({ world }) => {
  const [star, reader] = await times(2, () => world.member());
  const fans = await times(23, () => world.member());
  for (const fan of fans) await startFollowing(fan, star);
  await fans[22].call(block, naming(reader));
  await takeDown(world, fans[21]);

  const shown = idsOf(fans.slice(0, 21)).reverse();
  expect(await pagesOf(reader, listFollowers, naming(star))).toEqual([shown.slice(0, 20), shown.slice(20)]);
});

test('a deleted account or project leaves the lists and the counts', async ({ world }) => {
  const [anouk, yanis, leaver] = await times(3, () => world.member());
  const project = await startProject(yanis);
  await Promise.all([startFollowing(anouk, leaver), startFollowing(leaver, anouk), startFollowing(anouk, project)]);

  await leaver.call(deleteAccount, { body: { confirm: 'DELETE' } });
  await yanis.call(deleteProject, naming(project));

  expect(await anouk.call(getFollowState, naming(anouk))).toMatchObject({ followerCount: 0, followingCount: 0 });
  expect(await noticesOf(yanis, 'follower')).toEqual([]);
  expect(await anouk.send(follow, naming(project))).toMatchObject(refusal(notFound));
});

test('the follower count equals the list after many people follow, unfollow, block and leave at once', async ({
  world,
}) => {
  const [star, ...fans] = await times(9, () => world.member());

  const answers = await times(80, (n) => {
    if (n === 40) return fans[0].send(deleteAccount, { body: { confirm: 'DELETE' } });
    if (n === 41) return fans[1].send(block, naming(star));
    return fans[n % 8].send(n % 3 ? follow : unfollow, naming(star));
  });

  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  const [followerIds] = await pagesOf(star, listFollowers, naming(star));
  expect((await star.call(getFollowState, naming(star))).followerCount).toBe(followerIds.length);
});

test('a follow made while its target is being deleted leaves no row', async ({ world }) => {
  const anouk = await world.member();
  await times(8, async () => {
    const leaver = await world.member();
    await Promise.all([
      anouk.send(follow, naming(leaver)),
      leaver.call(deleteAccount, { body: { confirm: 'DELETE' } }),
    ]);
  });
  expect((await anouk.call(getFollowState, naming(anouk))).followingCount).toBe(0);
});

test('the last follow under the limit goes to one of two simultaneous requests', async ({ world }) => {
  const [anouk, ...others] = await times(3, () => world.member());
  const rows = Array.from({ length: maxFollowed - 1 }, (_, n) => ({
    id: `f${n}`,
    followerId: anouk.id,
    targetId: `t${n}`,
  }));
  await world.services.database.write(({ db }) => db.insertInto('follows').values(rows).execute());

  const answers = await Promise.all(others.map((other) => anouk.send(follow, naming(other))));

  expect(statusesOf(answers)).toEqual([200, 409]);
  expect(answers.find(({ status }) => status === 409)).toMatchObject(refusal(followingTooMany));
});

test('a block ends follows both ways, with those of their own projects, and undoing it restores none', async ({
  world,
}) => {
  const [anouk, claire] = await Promise.all([world.member(), world.admin()]);
  for (const source of [claire, await startProject(claire), { id: claire.orgId }]) await startFollowing(anouk, source);
  await startFollowing(claire, anouk);

  await claire.call(block, naming(anouk));
  await claire.call(unblock, naming(anouk));

  expect(await pagesOf(anouk, listFollowing, naming(anouk))).toEqual([[claire.orgId]]);
  expect(await pagesOf(anouk, listFollowers, naming(anouk))).toEqual([[]]);
});

test('a follow and a block at the same instant leave no follow', async ({ world }) => {
  const anouk = await world.member();
  await times(12, async () => {
    const other = await world.member();
    await Promise.all([other.send(follow, naming(anouk)), anouk.call(block, naming(other))]);
  });
  expect((await anouk.call(getFollowState, naming(anouk))).followerCount).toBe(0);
});
