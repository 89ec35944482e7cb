import { deleteAccount } from '@coulisses/contract/account';
import { pageSize } from '@coulisses/contract/core/endpoint';
import { getFeed } from '@coulisses/contract/feed';
import { unfollow } from '@coulisses/contract/follows';
import { deletePost } from '@coulisses/contract/posts';
import { deleteProject } from '@coulisses/contract/projects';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { idsOf, times } from '../../../test/answers.ts';
import { naming, publishPost, startFollowing, takeDown } from '../../../test/feed.ts';
import { startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const authorCount = 4;
// With the authors, more sources than a page has items, so that some must be left unread.
const projectsEach = 8;

const pick = fc.nat(9999);
const step = fc.oneof(
  { weight: 24, arbitrary: fc.tuple(fc.constant('post'), pick, pick) },
  { weight: 4, arbitrary: fc.tuple(fc.constantFrom('follow', 'unfollow'), pick) },
  { weight: 4, arbitrary: fc.tuple(fc.constantFrom('deletePost', 'takeDown'), pick) },
  { weight: 1, arbitrary: fc.tuple(fc.constant('deleteProject'), pick) },
);
const story = fc.record({
  unfollowed: fc.uniqueArray(fc.nat(authorCount * (projectsEach + 1)), { maxLength: 12 }),
  before: fc.array(step, { minLength: 90, maxLength: 120 }),
  leaver: fc.option(pick, { freq: 2 }),
  betweenPages: fc.array(fc.array(step, { maxLength: 5 }), { minLength: 4, maxLength: 4 }),
});

const among = (things, n) => things[n % things.length];

/** Does each step through the API, and keeps beside it a plain model of what the reader should see. */
async function setScene(world, unfollowed) {
  const [reader, ...authors] = await times(authorCount + 1, () => world.member());
  let projects = await times(authorCount * projectsEach, async (n) => {
    const owner = among(authors, n);
    return { id: (await startProject(owner)).id, owner };
  });
  let posts = [];
  const sources = () => [...authors, ...projects];
  const followed = new Set(sources().filter((_, n) => !unfollowed.includes(n)));
  await Promise.all([...followed].map((source) => startFollowing(reader, source)));

  async function removePost(n, remove) {
    const post = among(posts, n);
    if (post) await remove(post);
    posts = posts.filter((other) => other !== post);
  }

  const steps = {
    async post(who, where) {
      const author = among([...authors, ...authors, reader], who);
      const project = among([undefined, ...projects.filter(({ owner }) => owner === author)], where);
      posts.unshift({ id: (await publishPost(author, { projectId: project?.id })).id, author, project });
    },
    async follow(n) {
      followed.add(among(sources(), n));
      await startFollowing(reader, among(sources(), n));
    },
    async unfollow(n) {
      followed.delete(among(sources(), n));
      await reader.call(unfollow, naming(among(sources(), n)));
    },
    deletePost: (n) => removePost(n, (post) => post.author.call(deletePost, naming(post))),
    takeDown: (n) => removePost(n, (post) => takeDown(world, post)),
    async deleteProject(n) {
      const [project] = projects.splice(n % projects.length, 1);
      followed.delete(project);
      await project.owner.call(deleteProject, naming(project));
    },
    async leave(n) {
      const [leaver] = authors.splice(n % authors.length, 1);
      projects = projects.filter(({ owner }) => owner !== leaver);
      posts = posts.filter(({ author }) => author !== leaver);
      await leaver.call(deleteAccount, { body: { confirm: 'DELETE' } });
    },
  };

  return {
    reader,
    async play(list) {
      for (const [name, ...choices] of list) await steps[name](...choices);
    },
    visibleIds: () =>
      idsOf(posts.filter(({ author, project }) => author === reader || followed.has(author) || followed.has(project))),
  };
}

test('paging gives exactly the visible items, once each, whatever happens before and between pages', {
  timeout: 120_000,
}, async ({ world }) => {
  const pageCounts = [];
  await fc.assert(
    fc.asyncProperty(story, async ({ unfollowed, before, leaver, betweenPages }) => {
      const { reader, play, visibleIds } = await setScene(world, unfollowed);
      await play(leaver === null ? before : [...before, ['leave', leaver]]);

      const seen = [];
      let pages = 0;
      for (let cursor; cursor !== null; pages += 1) {
        const due = visibleIds().filter((id) => seen.length === 0 || id < seen.at(-1));
        const page = await reader.call(getFeed, { query: { cursor } });
        expect(idsOf(page.items)).toEqual(due.slice(0, pageSize));
        expect(page.nextCursor !== null).toBe(due.length > pageSize);
        seen.push(...idsOf(page.items));
        cursor = page.nextCursor;
        await play(betweenPages[pages] ?? []);
      }
      pageCounts.push(pages);
    }),
    { seed: 20_270_115, numRuns: 8, endOnFailure: true },
  );
  expect(Math.max(...pageCounts)).toBeGreaterThan(2);
});
