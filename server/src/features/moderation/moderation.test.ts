import { deleteAccount, exportMyData, getMe } from '@coulisses/contract/account';
import { block } from '@coulisses/contract/blocks';
import { suspended } from '@coulisses/contract/core/problem';
import { getConversation, listMessages, startConversation } from '@coulisses/contract/messages';
import {
  appealSanction,
  caseMoved,
  createReport,
  decideCase,
  getCase,
  listModerationLog,
  listQueue,
  listSanctions,
} from '@coulisses/contract/moderation';
import { deleteOrganisation } from '@coulisses/contract/organisations';
import { deletePost, getPost, replacePost } from '@coulisses/contract/posts';
import { describe, expect } from 'vitest';
import { pagesOf, refusal, statusesOf, times } from '../../../test/answers.ts';
import { converse, openSocket, pair, say } from '../../../test/chat.ts';
import { naming, noticesOf, publishPost } from '../../../test/feed.ts';
import { join } from '../../../test/memberships.ts';
import { caseOf, decide, deciding, newModerator, queueOf, report, sanction } from '../../../test/moderation.ts';
import { test } from '../../../test/world.ts';
import { day } from '../../platform/clock.ts';

async function reportedPost(world) {
  const [moderator, author, reporter] = await Promise.all([newModerator(world), world.member(), world.member()]);
  const post = await publishPost(author, { text: 'Send 90 euros to be seen.' });
  const opened = await caseOf(world, await report(reporter, 'post', post, { note: 'He asks for money.' }));
  return { moderator, author, reporter, post, opened };
}

const appeal = (author, { id }) => author.send(appealSanction, { params: { id }, body: { note: 'It was a joke.' } });
const bodiesOf = async (person) => (await noticesOf(person, 'message')).map(({ body }) => body);

describe('reports', () => {
  test('about one thing make one case, whose evidence outlives an edit and a deletion', async ({ world }) => {
    const { moderator, author, reporter, post, opened } = await reportedPost(world);
    await author.call(replacePost, { ...naming(post), body: { text: 'Nothing to see.' } });
    const others = await times(3, () => world.member());
    await Promise.all([...others, reporter].map((person) => report(person, 'post', post, { reason: 'spam' })));
    await author.call(deletePost, naming(post));

    expect(await queueOf(moderator)).toMatchObject([{ id: opened.id, reportCount: 4, person: { id: author.id } }]);
    const { evidence } = await moderator.call(getCase, naming(opened));
    expect(evidence.map(({ text }) => text)).toEqual(['Send 90 euros to be seen.', 'Nothing to see.']);
    expect(await bodiesOf(moderator)).toEqual(['A report awaits a moderator.']);
    expect(await bodiesOf(author)).toEqual([]);
  });

  test('wait in the order in which they came, page after page', async ({ world }) => {
    const [moderator, author] = await Promise.all([newModerator(world), world.member()]);
    const ids = [];
    for (const post of await times(22, () => publishPost(author))) {
      ids.push((await caseOf(world, await report(moderator, 'post', post))).id);
    }
    expect(await pagesOf(moderator, listQueue)).toEqual([ids.slice(0, 20), ids.slice(20)]);
  });

  test('need words when the reason is “something else”', async ({ world }) => {
    const { a, b } = await pair(world);
    const answer = await a.send(createReport, { body: { kind: 'profile', id: b.id, reason: 'other' } });
    expect(answer).toMatchObject({ status: 400, body: { fields: { note: 'This is required.' } } });
  });

  test('can follow a block, and show a moderator one message and none around it', async ({ world }) => {
    const [{ a, b, conversation }, moderator] = await Promise.all([pair(world), newModerator(world)]);
    await say(a, conversation, 'My address is private.');
    const threat = await say(b, conversation, 'I know where you live.');
    await say(b, conversation, 'Something private again.');
    await a.call(block, naming(b));
    await b.call(block, naming(moderator));
    await report(a, 'profile', b);
    const opened = await caseOf(world, await report(a, 'message', conversation, { seq: threat.seq }));

    const seen = await moderator.call(getCase, naming(opened));
    expect(seen).toMatchObject({ path: null, evidence: [{ text: threat.text }], person: { id: b.id } });
    expect(JSON.stringify([seen, await queueOf(moderator)])).not.toContain('private');
    expect((await moderator.send(listMessages, naming(conversation))).status).toBe(404);

    const texts = async () => (await a.call(listMessages, naming(conversation))).items.map(({ text }) => text);
    await decide(moderator, opened, 'remove');
    expect(await texts()).toEqual(['Something private again.', '', 'My address is private.']);
    expect((await a.call(getConversation, naming(conversation))).removedSeqs).toEqual([threat.seq]);
    await decide(moderator, opened, 'restore');
    expect(await texts()).toContain(threat.text);
  });

  test('about a moderator’s own team are for the other moderators', async ({ world }) => {
    const [inside, outside, admin] = await Promise.all([newModerator(world), newModerator(world), world.admin()]);
    await join(world, admin.orgId, inside, 'member');
    await sanction(world, outside, 'post', await publishPost(admin, { orgId: admin.orgId }));
    await report(outside, 'organisation', { id: admin.orgId });

    expect(await queueOf(outside)).toHaveLength(1);
    expect([await queueOf(inside), await bodiesOf(inside), (await inside.call(listModerationLog)).items]).toEqual([
      [],
      [],
      [],
    ]);
  });
});

describe('decisions', () => {
  test('a dismissal tells the reporter and not the author, can be taken back, and is forgotten in a year', async ({
    world,
  }) => {
    const { moderator, author, reporter, post, opened } = await reportedPost(world);
    const dismissed = await decide(moderator, opened, 'dismiss', { note: 'Plainly satire.' });

    expect(dismissed).toMatchObject({ status: 'dismissed', decisions: ['remove', 'suspend'] });
    expect(await queueOf(moderator)).toEqual([]);
    expect(await bodiesOf(reporter)).toEqual([expect.stringContaining('no breach')]);
    expect([await bodiesOf(author), (await author.call(listSanctions)).items]).toEqual([[], []]);

    const kept = await sanction(world, moderator, 'post', post);
    world.travel(366 * day);
    await world.runJobs();
    const cases = await world.services.database.read().db.selectFrom('cases').select('id').execute();
    expect(cases).toEqual([{ id: kept.id }]);
  });

  test('a removal tells the author why, in their language, without naming anyone', async ({ world }) => {
    const [moderator, author] = await Promise.all([newModerator(world), world.member({ language: 'fr' })]);
    const filed = await report(moderator, 'post', await publishPost(author), { note: 'A reporter’s words.' });
    await decide(moderator, await caseOf(world, filed), 'dismiss', { note: 'Between moderators.' });
    await decide(moderator, await caseOf(world, filed), 'remove', { note: 'Un casting ne se paie pas.' });

    const mail = (await world.mailTo(author.email)).at(-1);
    expect(mail.subject).toBe('La modération a retiré un de vos contenus');
    for (const part of ['Focus finished', 'Arnaque ou faux casting', 'Un casting ne se paie pas.', '/sanctions']) {
      expect(mail.text).toContain(part);
    }
    expect(await bodiesOf(author)).toEqual([`${mail.subject}.`]);
    const { items } = await author.call(listSanctions);
    expect(items).toMatchObject([
      { status: 'removed', canAppeal: true, steps: [{ action: 'remove', reason: 'scam' }] },
    ]);
    const told = JSON.stringify([items, mail.text, await author.call(exportMyData)]);
    for (const secret of [moderator.id, 'Maud', 'reporter’s', 'Between']) expect(told).not.toContain(secret);
  });

  test('an appeal returns to the queue once, and every step is logged', async ({ world }) => {
    const { moderator, author, reporter, post, opened } = await reportedPost(world);
    await decide(moderator, opened, 'remove');
    expect(statusesOf(await times(2, () => appeal(author, opened)))).toEqual([201, 409]);
    expect(await queueOf(moderator)).toMatchObject([{ id: opened.id, appeal: 'pending' }]);

    await decide(moderator, opened, 'uphold', { note: 'Others paid.' });
    expect(await queueOf(moderator)).toEqual([]);
    expect(await appeal(author, opened)).toMatchObject(refusal(caseMoved));
    expect((await reporter.send(getPost, naming(post))).status).toBe(404);

    await decide(moderator, opened, 'restore');
    expect(await reporter.call(getPost, naming(post))).toMatchObject({ text: post.text });
    expect((await moderator.call(listModerationLog)).items.map(({ action, by }) => [action, by.id])).toEqual([
      ['restore', moderator.id],
      ['uphold', moderator.id],
      ['appeal', author.id],
      ['remove', moderator.id],
    ]);
  });

  test('of two moderators who decide at once, one is told that the case has changed', async ({ world }) => {
    const { moderator, opened } = await reportedPost(world);
    const both = [moderator, await newModerator(world)];
    const answers = await Promise.all(both.map((each) => each.send(decideCase, deciding(opened, 'remove'))));
    expect(statusesOf(answers)).toEqual([201, 409]);
  });
});

describe('a suspension', () => {
  test('acts at once, on an open socket too, and leaves the way to contest', async ({ world }) => {
    const { moderator, author, reporter, post, opened } = await reportedPost(world);
    const conversation = await converse(author, reporter);
    const socket = await openSocket(world, author);
    await decide(moderator, opened, 'suspend');

    expect(await socket.next('notification')).toBeDefined();
    expect(await socket.say(conversation, 'Still here.')).toMatchObject({ type: 'refused' });
    expect(await author.send(getPost, naming(post))).toMatchObject(refusal(suspended));
    expect(await author.call(getMe)).toMatchObject({ suspended: true });
    expect((await world.mailTo(author.email)).at(-1).subject).toBe('Your account is suspended');
    expect((await appeal(author, opened)).status).toBe(201);
  });

  test('lasts while any case holds it', async ({ world }) => {
    const { moderator, author, post, opened } = await reportedPost(world);
    const second = await sanction(world, moderator, 'profile', author, 'suspend');
    await decide(moderator, opened, 'suspend');

    await decide(moderator, second, 'restore');
    expect((await author.call(getMe)).suspended).toBe(true);
    await decide(moderator, opened, 'restore');
    expect((await author.send(getPost, naming(post))).status).toBe(200);
  });

  test('sends an organisation’s messages to another admin', async ({ world }) => {
    const [moderator, contact, deputy] = await Promise.all([newModerator(world), world.admin(), world.member()]);
    await join(world, contact.orgId, deputy);
    await sanction(world, moderator, 'profile', contact, 'suspend');
    expect((await moderator.call(startConversation, { body: { orgId: contact.orgId } })).other.id).toBe(deputy.id);
  });

  test('does not keep a last admin from leaving, and leaves nothing behind', async ({ world }) => {
    const [moderator, admin] = await Promise.all([newModerator(world), world.admin()]);
    await sanction(world, moderator, 'organisation', { id: admin.orgId });
    await sanction(world, moderator, 'profile', admin, 'suspend');

    await admin.call(deleteOrganisation, { params: { id: admin.orgId } });
    await admin.call(deleteAccount, { body: { confirm: 'DELETE' } });
    const { db } = world.services.database.read();
    for (const table of ['removals', 'cases']) expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
  });
});
