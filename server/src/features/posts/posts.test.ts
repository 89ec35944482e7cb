import { deleteAccount } from '@coulisses/contract/account';
import { invalidInput, notAllowed, notFound } from '@coulisses/contract/core/problem';
import { createPost, deletePost, getPost, listPosts, replacePost } from '@coulisses/contract/posts';
import { deleteProject } from '@coulisses/contract/projects';
import { imagePath } from '@coulisses/contract/uploads';
import { expect } from 'vitest';
import { idsOf, pagesOf, refusal, times } from '../../../test/answers.ts';
import { uploadImage } from '../../../test/cast.ts';
import { applaud, naming, noticesOf, publishPost } from '../../../test/feed.ts';
import { join, leave } from '../../../test/memberships.ts';
import { startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const postsOf = async (reader, sourceId) => (await pagesOf(reader, listPosts, { query: { sourceId } })).flat();

async function imageStatus(world, id) {
  await world.runJobs();
  return (await fetch(world.url + imagePath(id, 'small'))).status;
}

test('a post shows its author, its images in order with their descriptions, and its project', async ({ world }) => {
  const [anouk, reader] = await times(2, () => world.member());
  const imageIds = idsOf(await times(4, () => uploadImage(anouk)));
  const project = await startProject(anouk);

  const post = await publishPost(anouk, {
    text: ' Two sources,\r\none dancer. ',
    imageIds,
    imageDescriptions: { [imageIds[1]]: 'A beam' },
    projectId: project.id,
  });

  expect(await reader.call(getPost, naming(post))).toMatchObject({
    author: { kind: 'person', id: anouk.id, displayName: 'Anouk Verdier' },
    text: 'Two sources,\none dancer.',
    images: imageIds.map((id, at) => ({ id, description: at === 1 ? 'A beam' : '' })),
    project: { title: 'Marée basse' },
    bravoCount: 0,
    viewerIsAuthor: false,
    createdAt: '2027-01-15T10:00:00.000Z',
    editedAt: null,
  });
});

test('a post takes 1 to 2,000 characters and four images', async ({ world }) => {
  const anouk = await world.member();
  const send = (body) => anouk.send(createPost, { body });
  const longest = `${'a'.repeat(1999)}👩‍🎨`;

  expect((await send({ text: longest })).body.text).toBe(longest);
  expect(await send({ text: `${longest}a` })).toMatchObject(refusal(invalidInput, 'text'));
  expect(await send({ text: ' \n ' })).toMatchObject(refusal(invalidInput, 'text'));
  expect(await send({ text: 'Five', imageIds: [...'abcde'] })).toMatchObject(refusal(invalidInput, 'imageIds'));
  expect(await postsOf(anouk, anouk.id)).toHaveLength(1);
});

test('a post sent twice under one key is published once', async ({ world }) => {
  const anouk = await world.member();
  const copies = await times(2, () =>
    anouk.call(createPost, { body: { text: 'Once' }, headers: { 'idempotency-key': 'k' } }),
  );
  expect(copies[1].id).toBe(copies[0].id);
  expect(await postsOf(anouk, anouk.id)).toEqual([copies[0].id]);
});

test('an edit keeps the date and the Bravos, and discards the images that it drops', async ({ world }) => {
  const [anouk, fan] = await times(2, () => world.member());
  const [kept, dropped] = idsOf(await times(2, () => uploadImage(anouk)));
  const post = await publishPost(anouk, { imageIds: [dropped, kept] });
  await applaud(fan, post);
  world.travel(60_000);

  const edited = await anouk.call(replacePost, { ...naming(post), body: { text: 'Better', imageIds: [kept] } });

  expect(edited).toMatchObject({
    text: 'Better',
    bravoCount: 1,
    createdAt: post.createdAt,
    editedAt: '2027-01-15T10:01:00.000Z',
  });
  expect([await imageStatus(world, kept), await imageStatus(world, dropped)]).toEqual([200, 404]);
});

test('an edit cannot link a post to another team’s project', async ({ world }) => {
  const [anouk, other] = await times(2, () => world.member());
  const body = { text: 'Mine too', projectId: (await startProject(other)).id };
  const answer = await anouk.send(replacePost, { ...naming(await publishPost(anouk)), body });
  expect(answer).toMatchObject(refusal({ status: 403, code: 'not_in_team' }, 'projectId'));
});

test('deleting a post takes its images and its notifications with it', async ({ world }) => {
  const [anouk, fan] = await times(2, () => world.member());
  const image = await uploadImage(anouk);
  const post = await publishPost(anouk, { imageIds: [image.id] });
  await applaud(fan, post);

  await anouk.call(deletePost, naming(post));

  expect(await fan.send(getPost, naming(post))).toMatchObject(refusal(notFound));
  expect(await noticesOf(anouk, 'bravo')).toEqual([]);
  expect(await imageStatus(world, image.id)).toBe(404);
});

test('an organisation’s post is its current admins’, does not name its writer, and outlives them', async ({
  world,
}) => {
  const [claire, writer] = await Promise.all([world.admin(), world.member()]);
  await join(world, claire.orgId, writer);
  const imageIds = [(await uploadImage(writer)).id];
  const post = await publishPost(writer, { orgId: claire.orgId, imageIds });
  expect(post.author).toMatchObject({ kind: 'organisation', name: 'Compagnie du Passage' });
  expect(JSON.stringify(post)).not.toContain(writer.id);
  expect(await postsOf(claire, writer.id)).toEqual([]);

  await leave(world, claire.orgId, writer);
  expect(await writer.send(deletePost, naming(post))).toMatchObject(refusal(notAllowed));
  await writer.call(deleteAccount, { body: { confirm: 'DELETE' } });

  await claire.call(replacePost, { ...naming(post), body: { text: 'Still ours', imageIds } });
  expect(await postsOf(claire, claire.orgId)).toEqual([post.id]);
  expect(await imageStatus(world, imageIds[0])).toBe(200);
});

test('a project lists the posts linked to it, and they outlive it', async ({ world }) => {
  const claire = await world.admin();
  const project = await startProject(claire, { orgId: claire.orgId });
  const own = await publishPost(claire, { projectId: project.id });
  const official = await publishPost(claire, { projectId: project.id, orgId: claire.orgId });
  await publishPost(claire);
  expect(await postsOf(claire, project.id)).toEqual([official.id, own.id]);

  await claire.call(deleteProject, naming(project));

  expect(await claire.call(getPost, naming(own))).toMatchObject({ project: null, editedAt: null });
});
