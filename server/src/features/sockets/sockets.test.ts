import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { deleteAccount } from '@coulisses/contract/account';
import { listMessages, markConversationRead } from '@coulisses/contract/messages';
import { signOut } from '@coulisses/contract/sessions';
import { closeCodes, createSocketTicket, roomOf } from '@coulisses/contract/sockets';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { times } from '../../../test/answers.ts';
import { connect, converse, openSocket, pair, say } from '../../../test/chat.ts';
import { startWorld, test } from '../../../test/world.ts';
import { second } from '../../platform/clock.ts';
import { heartbeatMs } from './serve-sockets.ts';

const closedFor = (reason) => ({ code: closeCodes[reason], reason });

async function hello(world, ticket) {
  const socket = await connect(world);
  socket.write({ type: 'hello', ticket });
  return socket;
}

describe('opening a socket', () => {
  test('a ticket works once, for 30 seconds, and an access token is no ticket', async ({ world }) => {
    const person = await world.member();
    const [used, late] = await times(2, () => person.call(createSocketTicket));

    const copies = await times(3, () => hello(world, used.ticket));
    expect((await Promise.all(copies.map((socket) => socket.next('ready')))).filter(Boolean)).toHaveLength(1);

    world.travel(30 * second);
    for (const ticket of [late.ticket, await person.accessToken()]) {
      expect(await (await hello(world, ticket)).closed).toEqual(closedFor('ticket_expired'));
    }
  });

  test('a page from another origin is turned away', async ({ world }) => {
    const foreign = await connect(world, { origin: 'https://elsewhere.test' });
    const own = await openSocket(world, await world.member(), { origin: world.url });

    expect(await foreign.closed).toEqual(closedFor('wrong_origin'));
    expect(await own.ask({ type: 'ping' })).toEqual({ type: 'done', ref: 1 });
  });

  test('an account holds at most 20 sockets, and a closed one frees its place', async ({ world }) => {
    const person = await world.member();
    const [first] = await times(20, () => openSocket(world, person));

    expect(await (await openSocket(world, person)).closed).toEqual(closedFor('too_many_sockets'));
    first.ws.close();
    await first.closed;
    expect(await (await openSocket(world, person)).ask({ type: 'ping' })).toMatchObject({ type: 'done' });
  });

  test('a request that offers another upgrade is served as plain HTTP', async ({ world }) => {
    const headers = { connection: 'upgrade', upgrade: 'h2c', 'content-type': 'application/json' };
    const sent = request(`${world.url}/api/auth/code`, { method: 'POST', headers });

    const [response] = await once(sent.end(JSON.stringify({ email: 'a@example.test' })), 'response');

    expect(JSON.parse(await text(response))).toHaveProperty('requestId');
  });
});

describe('rooms', () => {
  test('a room gets the message, the user’s channel a hint, and anyone else nothing', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    const people = [a, a, b, b, await world.member()];
    const [sender, ownTablet, reader, elsewhere, stranger] = await times(5, (at) => openSocket(world, people[at]));
    for (const socket of [ownTablet, reader]) await socket.join(conversation);
    expect(await stranger.join(conversation)).toMatchObject({ type: 'refused', status: 404, code: 'not_a_member' });

    const { message } = await sender.say(conversation, 'Hello');

    expect((await b.call(listMessages, { params: { id: conversation.id } })).items).toEqual([message]);
    for (const socket of [ownTablet, reader]) expect(await socket.drain()).toEqual([{ type: 'message', message }]);
    expect(await elsewhere.drain()).toEqual([{ type: 'conversation', conversationId: conversation.id }]);
    expect(await stranger.drain()).toEqual([]);
  });

  test('the socket that sends a message gets it once, in its answer', async ({ world }) => {
    const { a, conversation } = await pair(world);
    const sender = await openSocket(world, a);
    await sender.join(conversation);

    const { message } = await sender.say(conversation, 'Hello');

    expect(message.text).toBe('Hello');
    expect(await sender.drain()).toEqual([]);
  });

  test('after leaving a room, only the hint arrives', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    const socket = await openSocket(world, b);
    await socket.join(conversation);
    await socket.ask({ type: 'leave', room: roomOf(conversation.id) });

    await say(a, conversation);

    expect(await socket.drain()).toMatchObject([{ type: 'conversation' }]);
  });

  test('a send repeated over HTTP is the same message, delivered once', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    const [sender, reader] = await Promise.all([openSocket(world, a), openSocket(world, b)]);
    await reader.join(conversation);

    const { message } = await sender.say(conversation, 'Hello', 'same');

    expect(await say(a, conversation, 'Hello', 'same')).toEqual(message);
    expect(await reader.drain()).toHaveLength(1);
  });

  test('a refused send is answered in the person’s language, and the socket stays open', async ({ world }) => {
    const person = await world.member({ language: 'fr' });
    const conversation = await converse(person, await world.member());
    const socket = await openSocket(world, person);

    expect((await socket.say(conversation, ' ')).fields).toEqual({ text: 'Ce champ est obligatoire.' });
    expect((await socket.say(conversation, 'Bonjour')).message.seq).toBe(1);
  });

  test('a read marker reaches one’s own devices, and not the sender', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    await say(a, conversation);
    const [sender, tablet] = await Promise.all([openSocket(world, a), openSocket(world, b)]);

    await b.call(markConversationRead, { params: { id: conversation.id }, body: { seq: 1 } });

    expect(await tablet.drain()).toEqual([{ type: 'conversation', conversationId: conversation.id }]);
    expect(await sender.drain()).toEqual([]);
  });
});

describe('every frame checks the session', () => {
  test('after signing out, a socket can neither send nor receive', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    const [sending, listening] = await times(2, () => openSocket(world, b));

    await world.visitor.call(signOut, { body: { refreshToken: (await b.tokens()).refreshToken } });

    expect(await sending.say(conversation, 'Too late')).toBeUndefined();
    expect((await say(a, conversation)).seq).toBe(1);
    expect(await listening.next('conversation', 'message')).toBeUndefined();
    for (const { closed } of [sending, listening]) expect(await closed).toEqual(closedFor('signed_out'));
  });

  test('a deletion ends the person’s socket and tells the other', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    await say(a, conversation);
    const [staying, leaving] = await Promise.all([openSocket(world, a), openSocket(world, b)]);

    await b.call(deleteAccount, { body: { confirm: 'DELETE' } });

    expect(await staying.drain()).toEqual([{ type: 'conversation', conversationId: conversation.id }]);
    leaving.write({ type: 'ping', ref: 1 });
    expect(await leaving.closed).toEqual(closedFor('signed_out'));
  });
});

describe('a bad client harms no one else', () => {
  const malformed = closedFor('malformed_frame');
  const flood = (send) => Array.from({ length: 600 }, send);
  const faults = {
    'text that is not JSON': [({ ws }) => ws.send('{"type":'), malformed],
    'a binary frame': [({ ws }) => ws.send(Buffer.from('{"type":"ping","ref":1}')), malformed],
    'an unknown type': [({ write }) => write({ type: 'shout', ref: 1 }), malformed],
    'a field of the wrong type': [({ write }) => write({ type: 'join', ref: 1, room: 7 }), malformed],
    'deep nesting': [({ ws }) => ws.send('['.repeat(100_000) + ']'.repeat(100_000)), malformed],
    'invalid UTF-8': [({ ws }) => ws.send(Buffer.from([0xff]), { binary: false }), { ...malformed, code: 1007 }],
    'an oversized frame': [({ ws }) => ws.send(' '.repeat(300_000)), closedFor('frame_too_large')],
    'a flood of requests': [({ write }) => flood(() => write({ type: 'ping', ref: 1 })), closedFor('too_frequent')],
    'a flood of heartbeats': [({ ws }) => flood(() => ws.pong()), closedFor('too_frequent')],
  };

  test.for(Object.keys(faults))('%s closes that socket alone', async (name, { world }) => {
    const [commit, closing] = faults[name];
    const person = await world.member();
    const [bad, good] = await times(2, () => openSocket(world, person));

    commit(bad);

    expect(await bad.closed).toMatchObject(closing);
    expect(await good.ask({ type: 'ping' })).toMatchObject({ type: 'done' });
  });

  test('a request before the ticket closes the socket', async ({ world }) => {
    const socket = await connect(world);

    socket.write({ type: 'ping', ref: 1 });

    expect(await socket.closed).toEqual(malformed);
  });

  test('a reader too slow to keep up is dropped, and catches up by sequence', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    const [sender, slow] = await Promise.all([openSocket(world, a), openSocket(world, b)]);
    await slow.join(conversation);
    slow.ws.pause();
    // Enough to fill the system's buffers on both ends as well.
    const [count, heavy] = [140, '👨‍👩‍👧‍👦'.repeat(4000)];

    for (let sent = 0; sent < count; sent++) expect((await sender.say(conversation, heavy)).type).toBe('done');
    slow.ws.resume();

    const seqs = [];
    for (let frame = await slow.next('message'); frame; frame = await slow.next('message'))
      seqs.push(frame.message.seq);
    expect(await slow.closed).toEqual(closedFor('too_slow'));
    expect(seqs.length).toBeLessThan(count);
    for (let cursor; cursor !== null; ) {
      const page = await b.call(listMessages, { params: { id: conversation.id }, query: { after: seqs.at(-1) } });
      seqs.push(...page.items.map(({ seq }) => seq));
      cursor = page.nextCursor;
    }
    expect(seqs).toEqual(Array.from({ length: count }, (_, at) => at + 1));
  });

  test('heartbeats drop a silent socket and one without a ticket, and keep one that answers', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const world = await startWorld();
    const person = await world.member();
    const silent = await openSocket(world, person, { autoPong: false });
    const [healthy, anonymous] = await Promise.all([openSocket(world, person), connect(world)]);

    vi.advanceTimersByTime(heartbeatMs);
    await once(healthy.ws, 'ping');
    await healthy.drain();
    vi.advanceTimersByTime(heartbeatMs);

    expect((await silent.closed).code).toBe(1006);
    expect(await anonymous.closed).toEqual(closedFor('no_ticket'));
    expect(await healthy.ask({ type: 'ping' })).toMatchObject({ type: 'done' });
    vi.useRealTimers();
  });
});
