import { deleteAccount } from '@coulisses/contract/account';
import { block, unblock } from '@coulisses/contract/blocks';
import { getFeed } from '@coulisses/contract/feed';
import {
  deletePost,
  getPost,
  giveBravo,
  listBravos,
  listPosts,
  ownPost,
  withdrawBravo,
} from '@coulisses/contract/posts';
import { expect } from 'vitest';
import { pagesOf, refusal, times } from '../../../test/answers.ts';
import { applaud, naming, noticesOf, publishPost } from '../../../test/feed.ts';
import { join } from '../../../test/memberships.ts';
import { test } from '../../../test/world.ts';

const giversOf = async (reader, post) => (await pagesOf(reader, listBravos, naming(post))).flat();

test('at 3 Bravos, one sent twice makes 4, and its giver’s deletion makes 3', async ({ world }) => {
  const [author, leaver, ...fans] = await times(5, () => world.member());
  const post = await publishPost(author);
  for (const fan of fans) await applaud(fan, post);
  const countsShown = async () =>
    [
      await author.call(getPost, naming(post)),
      (await author.call(getFeed)).items[0],
      (await author.call(listPosts, { query: { sourceId: author.id } })).items[0],
    ].map(({ bravoCount }) => bravoCount);

  expect(await times(2, () => applaud(leaver, post))).toEqual(Array(2).fill({ bravoCount: 4, viewerGaveBravo: true }));
  expect(await countsShown()).toEqual([4, 4, 4]);

  await leaver.call(deleteAccount, { body: { confirm: 'DELETE' } });
  expect(await countsShown()).toEqual([3, 3, 3]);
  expect(await noticesOf(author, 'bravo')).toHaveLength(3);
});

test('the count equals the list after many people give, withdraw and leave at once', async ({ world }) => {
  const [author, ...fans] = await times(9, () => world.member());
  const post = await publishPost(author);

  const answers = await times(80, (n) =>
    n === 40 || n === 41
      ? fans[n % 8].send(deleteAccount, { body: { confirm: 'DELETE' } })
      : fans[n % 8].send(n % 3 ? giveBravo : withdrawBravo, naming(post)),
  );

  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect((await author.call(getPost, naming(post))).bravoCount).toBe((await giversOf(author, post)).length);
});

test('a Bravo given while the post is being deleted leaves nothing behind', async ({ world }) => {
  const [author, fan] = await times(2, () => world.member());
  const statuses = await times(10, async () => {
    const post = await publishPost(author);
    const [bravo] = await Promise.all([fan.send(giveBravo, naming(post)), author.call(deletePost, naming(post))]);
    return bravo.status;
  });
  expect(statuses.filter((status) => status !== 200 && status !== 404)).toEqual([]);
  expect(await noticesOf(author, 'bravo')).toEqual([]);
});

test('a Bravo notifies once per person and post, however often it is withdrawn', async ({ world }) => {
  const [author, fan] = await Promise.all([world.member(), world.member({ displayName: 'Yanis {K}' })]);
  const [first, second] = [await publishPost(author), await publishPost(author)];

  await applaud(fan, first);
  expect(await times(2, () => fan.call(withdrawBravo, naming(first)))).toEqual(
    Array(2).fill({ bravoCount: 0, viewerGaveBravo: false }),
  );
  await applaud(fan, first);
  await applaud(fan, second);

  expect(await noticesOf(author, 'bravo')).toMatchObject(
    [second, first].map(({ id }) => ({ body: 'Yanis {K} gave your post a Bravo.', path: `/posts/${id}` })),
  );
});

test('an organisation’s admins are told of a Bravo and cannot give one; its members can', async ({ world }) => {
  const [claire, coAdmin, member] = await Promise.all([world.admin(), world.member(), world.member()]);
  await join(world, claire.orgId, coAdmin);
  await join(world, claire.orgId, member, 'member');
  const post = await publishPost(claire, { orgId: claire.orgId });

  expect(await coAdmin.send(giveBravo, naming(post))).toMatchObject(refusal(ownPost));
  await applaud(member, post);

  for (const admin of [claire, coAdmin]) expect(await noticesOf(admin, 'bravo')).toHaveLength(1);
  expect(await member.call(getPost, naming(post))).toMatchObject({ viewerGaveBravo: true, viewerIsAuthor: false });
  expect(await coAdmin.call(getPost, naming(post))).toMatchObject({ viewerGaveBravo: false, viewerIsAuthor: true });
});

test('a block hides each one’s Bravos from the other, for as long as it lasts', async ({ world }) => {
  const [author, anouk, yanis] = await times(3, () => world.member());
  const post = await publishPost(author);
  await applaud(anouk, post);
  await applaud(yanis, post);

  await anouk.call(block, naming(yanis));
  expect(await giversOf(anouk, post)).toEqual([anouk.id]);
  expect(await giversOf(yanis, post)).toEqual([yanis.id]);
  expect(await giversOf(author, post)).toEqual([yanis.id, anouk.id]);

  await anouk.call(unblock, naming(yanis));
  expect(await giversOf(anouk, post)).toEqual([yanis.id, anouk.id]);
});

test('a Bravo is taken whatever type its empty body declares', async ({ world }) => {
  const [author, fan] = await times(2, () => world.member());
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  expect(await fan.call(giveBravo, { ...naming(await publishPost(author)), headers })).toMatchObject({ bravoCount: 1 });
});
