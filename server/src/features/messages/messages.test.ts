import { deleteAccount } from '@coulisses/contract/account';
import { block, unblock } from '@coulisses/contract/blocks';
import { invalidInput, notFound } from '@coulisses/contract/core/problem';
import {
  conversationClosed,
  getConversation,
  listConversations,
  listMessages,
  markConversationRead,
  notAMember,
  sendMessage,
  startConversation,
  tooManyConversations,
} from '@coulisses/contract/messages';
import { listNotifications } from '@coulisses/contract/notifications';
import { describe, expect } from 'vitest';
import { idsOf, pagesOf, refusal, times } from '../../../test/answers.ts';
import { applyTo, publishOpportunity } from '../../../test/cast.ts';
import { converse, pair, say, unreadOf } from '../../../test/chat.ts';
import { test } from '../../../test/world.ts';
import { day } from '../../platform/clock.ts';
import { spend } from '../../platform/limits.ts';
import { newConversations } from './start-conversation.ts';

const listed = async (person) => (await person.call(listConversations)).items;
const show = (person, { id }) => person.call(getConversation, { params: { id } });
const history = (person, { id }, query) => person.call(listMessages, { params: { id }, query });
const readUpTo = (person, { id }, seq) => person.call(markConversationRead, { params: { id }, body: { seq } });
const trySending = (person, { id }, text = 'Hello') =>
  person.send(sendMessage, { params: { id }, body: { id: 'tried', text } });
const leave = (person) => person.call(deleteAccount, { body: { confirm: 'DELETE' } });
const seqsOf = (messages) => messages.map(({ seq }) => seq);
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => from + at);

describe('starting a conversation', () => {
  test('two people who write to each other at once share one conversation', async ({ world }) => {
    const [a, b] = await times(2, () => world.member());

    const started = await times(6, (at) => (at % 2 ? converse(a, b) : converse(b, a)));

    expect(new Set(idsOf(started)).size).toBe(1);
  });

  test('it is in no list until it holds a message', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    expect([await listed(a), await listed(b)]).toEqual([[], []]);

    const lastMessage = await say(a, conversation);

    expect(await listed(a)).toMatchObject([{ other: { id: b.id }, lastMessage, unread: 0, open: true }]);
    expect(await listed(b)).toMatchObject([{ other: { id: a.id }, lastMessage, unread: 1, open: true }]);
  });

  test('a message to an organisation goes to its contact, who sees which one it is for', async ({ world }) => {
    const [person, admin] = await Promise.all([world.member(), world.admin()]);

    await say(person, await person.call(startConversation, { body: { orgId: admin.orgId } }));

    expect(await listed(admin)).toMatchObject([{ organisation: { id: admin.orgId }, opportunity: null, unread: 1 }]);
  });

  test('one begun from an application shows both people the opportunity, from a profile too', async ({ world }) => {
    const [applicant, admin] = await Promise.all([world.member(), world.admin()]);
    const { id, title } = await publishOpportunity(admin);
    const application = await applyTo(applicant, { id });

    const started = await admin.call(startConversation, { body: { applicationId: application.id } });

    expect(started).toMatchObject({ other: { id: applicant.id }, opportunity: { id, title } });
    expect(await converse(applicant, admin)).toMatchObject({ id: started.id, opportunity: { id, title } });
  });

  test('it takes exactly one addressee, who exists', async ({ world }) => {
    const [person, admin] = await Promise.all([world.member(), world.admin()]);
    const start = (body) => person.send(startConversation, { body });

    expect(await start({})).toMatchObject(refusal(invalidInput, 'userId'));
    expect(await start({ userId: admin.id, orgId: admin.orgId })).toMatchObject(refusal(invalidInput, 'userId'));
    expect(await start({ userId: admin.orgId })).toMatchObject(refusal(notFound));
  });

  test('past the daily limit, only new conversations are refused, until the next day', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    const [last, extra] = await times(2, () => world.member());
    await world.services.database.write((tx) => spend(tx, newConversations, a.id, newConversations.max - 2));
    await converse(a, last);

    expect(await a.send(startConversation, { body: { userId: extra.id } })).toMatchObject(
      refusal(tooManyConversations),
    );
    expect((await converse(a, b)).id).toBe(conversation.id);
    world.travel(day);
    expect((await converse(a, extra)).other.id).toBe(extra.id);
  });
});

describe('sending', () => {
  test('simultaneous messages from both sides take sequence numbers without a gap', async ({ world }) => {
    const { a, b, conversation } = await pair(world);

    await times(30, (at) => say(at % 2 ? a : b, conversation));

    expect(seqsOf((await history(a, conversation, { after: 0 })).items)).toEqual(range(1, 30));
    expect([await unreadOf(a), await unreadOf(b)]).toEqual([15, 15]);
  });

  test('a repeat gives the stored message, and the other person may use the same id', async ({ world }) => {
    const { a, b, conversation } = await pair(world);

    const [first, ...copies] = await times(4, () => say(a, conversation, 'First', 'same'));

    expect(copies).toEqual([first, first, first]);
    expect(await say(a, conversation, 'Changed', 'same')).toEqual(first);
    expect(await say(b, conversation, 'Mine', 'same')).toMatchObject({ seq: 2, senderId: b.id, text: 'Mine' });
  });

  test('sender, time and order come from the server', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    const body = { id: 'one', text: 'Hello', senderId: b.id, seq: 9, sentAt: '2001-01-01T00:00:00.000Z' };

    expect(await a.call(sendMessage, { params: { id: conversation.id }, body })).toMatchObject({
      senderId: a.id,
      seq: 1,
      sentAt: new Date(world.now()).toISOString(),
    });
  });

  test('text is 1 to 4,000 characters as a reader counts them', async ({ world }) => {
    const { a, conversation } = await pair(world);

    expect((await say(a, conversation, '👩‍🎨'.repeat(4000))).text).toBe('👩‍🎨'.repeat(4000));
    for (const text of [' \n ', 'a'.repeat(4001), 'a\0b']) {
      expect(await trySending(a, conversation, text)).toMatchObject(refusal(invalidInput, 'text'));
    }
  });

  test('a stranger is told that they are not a member', async ({ world }) => {
    const { conversation } = await pair(world);

    expect(await trySending(await world.member(), conversation)).toMatchObject(refusal(notAMember));
  });

  test('messages leave no row on the notifications screen', async ({ world }) => {
    const { a, b, conversation } = await pair(world);

    await say(a, conversation);

    expect((await b.call(listNotifications)).items).toEqual([]);
  });
});

describe('reading', () => {
  test('history pages back from the newest, and forward from a sequence number', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    await times(60, () => say(a, conversation));

    const newest = await history(b, conversation);
    const older = await history(b, conversation, { cursor: newest.nextCursor });
    expect([seqsOf([...newest.items, ...older.items]), older.nextCursor]).toEqual([range(1, 60).reverse(), null]);

    const next = await history(b, conversation, { after: 5 });
    const rest = await history(b, conversation, { after: 5, cursor: next.nextCursor });
    expect([seqsOf([...next.items, ...rest.items]), rest.nextCursor]).toEqual([range(6, 60), null]);
  });

  test('the list pages by latest message, whoever began each conversation', async ({ world }) => {
    const before = await times(11, () => world.member());
    const person = await world.member();
    const others = [...before, ...(await times(11, () => world.member()))];
    const conversations = await Promise.all(others.map((other) => converse(person, other)));
    for (const conversation of [...conversations, conversations[0]]) await say(person, conversation);

    const [revived, ...rest] = idsOf(conversations);
    const latestFirst = [revived, ...rest.reverse()];
    expect(await pagesOf(person, listConversations)).toEqual([latestFirst.slice(0, 20), latestFirst.slice(20)]);
  });

  test('the read marker only rises, and never past the last message', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    await times(3, () => say(a, conversation));

    await readUpTo(b, conversation, 2);
    await readUpTo(b, conversation, 1);
    expect(await show(b, conversation)).toMatchObject({ readSeq: 2, unread: 1 });

    await readUpTo(b, conversation, 99);
    await say(a, conversation);
    expect(await show(b, conversation)).toMatchObject({ readSeq: 3, unread: 1 });
  });

  test('sending does not mark as read what one has not seen', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    await times(2, () => say(a, conversation));

    await say(b, conversation);

    expect([await unreadOf(a), await unreadOf(b)]).toEqual([1, 2]);
  });
});

describe('blocks and departures', () => {
  test('a block closes the conversation both ways and keeps its history, listed only for the person blocked', async ({
    world,
  }) => {
    const { a, b, conversation } = await pair(world);
    const sent = await say(a, conversation);
    await say(b, conversation);

    await b.call(block, { params: { id: a.id } });

    for (const [person, other] of [
      [a, b],
      [b, a],
    ]) {
      expect(await trySending(person, conversation)).toMatchObject(refusal(conversationClosed));
      expect(await person.send(startConversation, { body: { userId: other.id } })).toMatchObject(refusal(notFound));
      expect(await unreadOf(person)).toBe(0);
      expect((await show(person, conversation)).open).toBe(false);
      expect((await history(person, conversation)).items).toHaveLength(2);
    }
    expect([await listed(a), await listed(b)]).toMatchObject([[{ open: false, blocked: false, unread: 0 }], []]);
    expect((await show(b, conversation)).blocked).toBe(true);
    expect(await say(a, conversation, sent.text, sent.id)).toEqual(sent);

    await b.call(unblock, { params: { id: a.id } });
    expect(await listed(a)).toMatchObject([{ open: true, unread: 1 }]);
  });

  test('a blocked admin cannot write through the organisation', async ({ world }) => {
    const [applicant, admin] = await Promise.all([world.member(), world.admin()]);
    const { id } = await applyTo(applicant, await publishOpportunity(admin));

    await applicant.call(block, { params: { id: admin.id } });

    expect(await admin.send(startConversation, { body: { applicationId: id } })).toMatchObject(refusal(notFound));
    expect(await applicant.send(startConversation, { body: { orgId: admin.orgId } })).toMatchObject(refusal(notFound));
  });

  test('after a deletion the messages stay without a sender, can be marked read, and take no reply', async ({
    world,
  }) => {
    const { a, b, conversation } = await pair(world);
    await times(2, () => say(b, conversation));

    await leave(b);

    expect(await listed(a)).toMatchObject([{ other: null, open: false, unread: 2 }]);
    expect((await history(a, conversation)).items).toMatchObject([{ senderId: null }, { senderId: null }]);
    await readUpTo(a, conversation, 2);
    expect(await unreadOf(a)).toBe(0);
    expect(await trySending(a, conversation)).toMatchObject(refusal(conversationClosed));
  });

  test('messages that race a deletion are stored or refused, and none keeps the sender who left', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    await say(a, conversation);
    const race = (person, at) =>
      person.send(sendMessage, { params: { id: conversation.id }, body: { id: `m${at}`, text: 'Hello' } });

    const [answers] = await Promise.all([times(12, (at) => race(at % 2 ? a : b, at)), leave(b)]);

    const { items } = await history(a, conversation);
    expect(answers.filter(({ status }) => ![201, 401, 403].includes(status))).toEqual([]);
    expect(items).toHaveLength(1 + answers.filter(({ status }) => status === 201).length);
    expect(items.filter(({ senderId }) => senderId === b.id)).toEqual([]);
  });
});
