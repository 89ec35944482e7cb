import { getCase } from '@coulisses/contract/moderation';
import { replaceOpportunity, setOpportunityStatus } from '@coulisses/contract/opportunities';
import { setPortfolio } from '@coulisses/contract/portfolios';
import { getPost, replacePost } from '@coulisses/contract/posts';
import { updateProfile } from '@coulisses/contract/profiles';
import { expect } from 'vitest';
import { opportunityInput, publishOpportunity } from '../../../test/cast.ts';
import { converse, say } from '../../../test/chat.ts';
import { publishEvent } from '../../../test/events.ts';
import { naming, publishPost } from '../../../test/feed.ts';
import { decide, newModerator, queueOf } from '../../../test/moderation.ts';
import { startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const text = 'Prévoir des FRAIS-DE-CASTING.';

async function waiting(world, moderator) {
  await world.runJobs();
  return queueOf(moderator);
}

test('a match goes to the queue, and stays published as it was written', async ({ world }) => {
  const [moderator, admin] = await Promise.all([
    newModerator(world),
    world.admin({ organisation: { description: text } }),
  ]);
  const post = await publishPost(admin, { text });
  await admin.call(updateProfile, { body: { bio: text } });
  await startProject(admin, { summary: text });
  await publishOpportunity(admin, { requirements: text });
  await publishEvent(admin, { description: text });

  const queue = await waiting(world, moderator);
  expect(queue.map(({ kind }) => kind).sort()).toEqual([
    'event',
    'opportunity',
    'organisation',
    'post',
    'profile',
    'project',
  ]);
  const { reports } = await moderator.call(getCase, naming(queue[0]));
  expect(reports).toMatchObject([{ reason: null, by: null, note: 'frais de casting' }]);
  expect(await moderator.call(getPost, naming(post))).toMatchObject({ text });
});

test('art, parts of words, private messages and drafts are left alone', async ({ world }) => {
  const [moderator, admin] = await Promise.all([newModerator(world), world.admin()]);
  await publishPost(admin, { text: 'Nude studies, for a western. Broadcasting feedback on the murder scene.' });
  await say(admin, await converse(admin, moderator), text);
  const draft = await publishOpportunity(admin, { description: text, status: 'draft' });
  expect(await waiting(world, moderator)).toEqual([]);

  await admin.call(setOpportunityStatus, { ...naming(draft), body: { status: 'open' } });
  expect(await waiting(world, moderator)).toHaveLength(1);
});

test('words that were dismissed do not come back with an edit, and new ones do', async ({ world }) => {
  const [moderator, author] = await Promise.all([newModerator(world), world.member()]);
  const post = await publishPost(author, { text: 'Never pay a casting fee.' });
  await decide(moderator, (await waiting(world, moderator))[0], 'dismiss');
  const rewrite = (text) => author.call(replacePost, { ...naming(post), body: { text } });

  await rewrite('Never, ever pay a casting fee.');
  expect(await waiting(world, moderator)).toEqual([]);
  await rewrite('Pay my casting fee by Western Union.');
  expect(await waiting(world, moderator)).toHaveLength(1);
});

test('the address of a portfolio is filtered once the page is public', async ({ world }) => {
  const [moderator, admin] = await Promise.all([newModerator(world), world.admin()]);
  async function setPages(isPublic) {
    for (const [id, name] of [
      [admin.id, 'casting-fee'],
      [admin.orgId, 'frais-de-casting'],
    ]) {
      await admin.call(setPortfolio, { params: { id }, body: { name, isPublic } });
    }
    return (await waiting(world, moderator)).map(({ kind }) => kind).sort();
  }

  expect(await setPages(false)).toEqual([]);
  expect(await setPages(true)).toEqual(['organisation', 'profile']);
});

test('an edit to a closed opportunity is read too', async ({ world }) => {
  const [moderator, admin] = await Promise.all([newModerator(world), world.admin()]);
  const opportunity = await publishOpportunity(admin);
  await admin.call(setOpportunityStatus, { ...naming(opportunity), body: { status: 'closed' } });

  const body = { ...opportunityInput, orgId: admin.orgId, description: text, status: 'closed' };
  await admin.call(replaceOpportunity, { ...naming(opportunity), body });

  expect(await waiting(world, moderator)).toHaveLength(1);
});
