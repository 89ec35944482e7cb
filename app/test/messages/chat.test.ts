import { deleteAccount } from '@coulisses/contract/account';
import { block } from '@coulisses/contract/blocks';
import { conversationClosed, listMessages, notAMember, sendMessage } from '@coulisses/contract/messages';
import { describe, expect } from 'vitest';
import { times } from '../../../server/test/answers.ts';
import { converse, pair, say, unreadOf } from '../../../server/test/chat.ts';
import { carryPhone } from '../../../server/test/phones.ts';
import { test } from '../../../server/test/push.ts';
import { createDevice, until } from './device.ts';

const textsOf = (messages) => messages.map(({ text }) => text);
const isSend = (what) => what === sendMessage || what.type === 'send';
const allSent = (device) => until(() => expect([...device.unsent(), ...device.disk.keys()]).toEqual([]));
const connected = (device) => until(() => expect(device.socket.isOpen).toBe(true));

/** A and B, each with a connected phone on which their conversation is open. */
async function scene(world) {
  const { a, b, conversation } = await pair(world);
  const [phoneA, phoneB] = [a, b].map((person) => createDevice(() => world.url, person));
  for (const phone of [phoneA, phoneB]) phone.open(conversation);
  await Promise.all([phoneA, phoneB].map(connected));
  // A fetch still under way could find a message stored, and spare the resend that a test is about.
  for (const phone of [phoneA, phoneB]) await phone.settled();
  const stored = async () =>
    (await a.call(listMessages, { params: { id: conversation.id }, query: { after: 0 } })).items;
  const shows = (phone, texts) => until(() => expect(textsOf(phone.thread(conversation))).toEqual(texts));
  return { a, b, conversation, phoneA, phoneB, stored, shows };
}

/** Gives the first sends these fates, and counts them all. */
function sabotage({ network }, ...fates) {
  const sends = [];
  network.fault = (what) => (isSend(what) ? fates[sends.push(what) - 1] : undefined);
  return sends;
}

function overHttp(device) {
  device.network.allowsSockets = false;
  device.network.cut();
}

describe('sending', () => {
  test('a message whose reply is lost is sent again, and gives one row, one push and one unread', async ({ world }) => {
    const { b, conversation, phoneA, stored } = await scene(world);
    const token = await carryPhone(b);
    overHttp(phoneA);
    const sends = sabotage(phoneA, 'dropReply');

    await phoneA.type(conversation, 'Hello');

    await until(() => expect(sends).toHaveLength(2));
    await allSent(phoneA);
    await world.runJobs();
    expect([textsOf(await stored()), await unreadOf(b)]).toEqual([['Hello'], 1]);
    expect(world.expo.sentTo(token)).toMatchObject([{ title: 'Anouk Verdier', body: 'Hello' }]);
  });

  test('three messages typed offline arrive in order on both devices, though the first meets a 503', async ({
    world,
  }) => {
    const { conversation, phoneA, phoneB, shows } = await scene(world);
    overHttp(phoneA);
    phoneA.setOnline(false);
    const sends = sabotage(phoneA, 'drop');
    for (const text of ['One', 'Two', 'Three']) await phoneA.type(conversation, text);
    expect(phoneA.unsent()).toMatchObject(Array(3).fill({ state: 'pending', failures: 0 }));

    phoneA.setOnline(true);

    for (const phone of [phoneA, phoneB]) await shows(phone, ['One', 'Two', 'Three']);
    expect(sends).toHaveLength(4);
  });

  test.for(['drop', 'late'])(
    'killed mid-send (%s) and reopened on the Feed, the app delivers once without opening the conversation',
    async (fate, { world }) => {
      const { conversation, phoneA, stored } = await scene(world);
      overHttp(phoneA);
      const killed = Promise.withResolvers();
      phoneA.network.fault = (what) => {
        if (!isSend(what)) return undefined;
        killed.resolve(phoneA.kill());
        return fate;
      };
      await phoneA.type(conversation, 'Hello');
      await killed.promise;
      await phoneA.network.quiet();
      expect(phoneA.disk.size).toBe(1);

      sabotage(phoneA);
      phoneA.restart();

      await allSent(phoneA);
      expect(textsOf(await stored())).toEqual(['Hello']);
    },
  );

  test('a send that dies with the socket goes over HTTP, as the same message', async ({ world }) => {
    const { conversation, phoneA, stored } = await scene(world);
    phoneA.network.allowsSockets = false;
    const sends = sabotage(phoneA, 'dropReply');

    await phoneA.type(conversation, 'Hello');

    await allSent(phoneA);
    expect(sends).toMatchObject([{ type: 'send' }, sendMessage]);
    expect(await stored()).toHaveLength(1);
  });

  test('three failures online fail a message and those behind it, across a restart, until retry', async ({ world }) => {
    const { conversation, phoneA, phoneB, shows } = await scene(world);
    overHttp(phoneA);
    const sends = sabotage(phoneA, 'drop', 'drop', 'drop');
    const bothFailed = () =>
      until(() => expect(phoneA.unsent().map(({ state }) => state)).toEqual(['failed', 'failed']));

    await Promise.all(['One', 'Two'].map((text) => phoneA.type(conversation, text)));
    await bothFailed();
    phoneA.restart();
    await bothFailed();
    expect(sends).toHaveLength(3);

    phoneA.chat.outbox.retry(conversation.id);
    await shows(phoneB, ['One', 'Two']);
  });

  test('a try cut short by going offline does not count', async ({ world }) => {
    const { conversation, phoneA, phoneB, shows } = await scene(world);
    overHttp(phoneA);
    phoneA.network.fault = (what) => {
      if (!isSend(what)) return undefined;
      phoneA.setOnline(false);
      return 'drop';
    };
    await phoneA.type(conversation, 'Hello');

    for (let tries = 0; tries < 4; tries++) {
      await phoneA.poll();
      expect(phoneA.network.online).toBe(false);
      expect(phoneA.unsent()).toMatchObject([{ state: 'pending', failures: 0 }]);
      if (tries === 3) sabotage(phoneA);
      phoneA.setOnline(true);
    }

    await shows(phoneB, ['Hello']);
  });

  test('a permanent refusal fails at once with its reason, and holds up no other conversation', async ({ world }) => {
    const { a, b, conversation, phoneA } = await scene(world);
    const c = await world.member();
    const another = await converse(a, c);
    await b.call(block, { params: { id: a.id } });
    const sends = sabotage(phoneA);

    await phoneA.type(conversation, 'Refused');
    await phoneA.type(another, 'Accepted');

    await until(() =>
      expect(phoneA.unsent()).toMatchObject([{ state: 'failed', refusal: conversationClosed.message.en }]),
    );
    expect([sends.length, await unreadOf(c)]).toEqual([2, 1]);
  });

  test('a message saved in format 1 is sent, and an entry in an unknown format is left alone', async ({ world }) => {
    const { conversation, phoneA, phoneB, shows } = await scene(world);
    const saved = `{"version":1,"id":"old","conversationId":"${conversation.id}","text":"Kept","typedAt":1,"state":"pending","failures":1}`;
    phoneA.disk.set('old', saved).set('future', '{"version":99}').set('torn', '{"ver');

    phoneA.restart();

    await shows(phoneB, ['Kept']);
    await until(() => expect([...phoneA.disk.keys()]).toEqual(['future', 'torn']));
  });

  test('a message that the device cannot save is refused, so that the composer keeps it', async ({ world }) => {
    const { conversation, phoneA } = await scene(world);
    phoneA.disk.set = () => {
      throw new Error('The disk is full');
    };

    await expect(phoneA.type(conversation, 'Hello')).rejects.toThrow('The disk is full');
    expect(phoneA.unsent()).toEqual([]);
  });
});

describe('receiving', () => {
  test('120 messages sent while away and one during the reconnection give 121, once each, in order', async ({
    world,
  }) => {
    const { b, conversation, phoneA, shows } = await scene(world);
    await say(b, conversation, 'Before');
    await shows(phoneA, ['Before']);
    phoneA.setOnline(false);
    const texts = Array.from({ length: 121 }, (_, at) => `Message ${at + 1}`);
    for (const text of texts.slice(0, 120)) await say(b, conversation, text);
    let last;
    phoneA.network.fault = (what) => {
      if (what !== listMessages) return undefined;
      last ??= say(b, conversation, texts[120]);
      return 'delay';
    };

    phoneA.setOnline(true);

    await shows(phoneA, ['Before', ...texts]);
    expect((await last).seq).toBe(122);
    await until(() => expect(phoneA.badge()).toBe(122));
  });

  test('a late reply does not hide that catching up has failed', async ({ world }) => {
    const { b, conversation, phoneA, shows } = await scene(world);
    overHttp(phoneA);
    const reply = Promise.withResolvers();
    phoneA.network.fault = (what) => (isSend(what) ? { holdReply: reply.promise } : 'drop');
    await phoneA.type(conversation, 'Question');
    await until(async () => expect(await unreadOf(b)).toBe(1));
    await say(b, conversation, 'Answer');
    await phoneA.poll();

    sabotage(phoneA);
    reply.resolve();

    await shows(phoneA, ['Question', 'Answer']);
  });

  test('a long history opens on its newest page, and pages back to the start', async ({ world }) => {
    const { a, b, conversation } = await pair(world);
    await times(70, () => say(b, conversation));
    const phone = createDevice(() => world.url, a);

    phone.open(conversation);
    await until(() => expect(phone.thread(conversation)[0]?.seq).toBe(21));
    await phone.chat.loadOlder(conversation.id);

    expect(phone.thread(conversation)).toHaveLength(70);
  });

  test('without a socket, a poll brings messages and the badge', async ({ world }) => {
    const { b, conversation, phoneA, shows } = await scene(world);
    overHttp(phoneA);
    await say(b, conversation, 'Hello');

    await phoneA.poll();

    await shows(phoneA, ['Hello']);
    expect(phoneA.badge()).toBe(1);
  });

  test('two devices on one account stay in step, read markers included', async ({ world }) => {
    const { a, b, conversation, phoneA, shows } = await scene(world);
    const tablet = createDevice(() => world.url, a);
    tablet.open(conversation);
    await say(b, conversation, 'Question');
    await until(() => expect([phoneA.badge(), tablet.badge()]).toEqual([1, 1]));

    await phoneA.chat.markRead(conversation.id, 1);
    await phoneA.type(conversation, 'Answer');

    await shows(tablet, ['Question', 'Answer']);
    await until(() => expect([phoneA.badge(), tablet.badge()]).toEqual([0, 0]));
  });

  test('a conversation read offline is marked read after a restart, without being opened again', async ({ world }) => {
    const { a, b, conversation, phoneA, shows } = await scene(world);
    await say(b, conversation, 'Hello');
    await shows(phoneA, ['Hello']);
    phoneA.setOnline(false);
    await phoneA.chat.markRead(conversation.id, 1);
    await say(b, conversation, 'Not seen yet');
    phoneA.restart();
    expect(await unreadOf(a)).toBe(2);

    phoneA.setOnline(true);

    await until(() => expect([phoneA.badge(), phoneA.saved.size]).toEqual([1, 0]));
    expect(await unreadOf(a)).toBe(1);
  });

  test('the messages of someone who left can still be read, which clears the badge', async ({ world }) => {
    const { b, conversation, phoneA, shows } = await scene(world);
    for (const text of ['One', 'Two']) await say(b, conversation, text);
    await b.call(deleteAccount, { body: { confirm: 'DELETE' } });
    await until(() => expect(phoneA.badge()).toBe(2));

    await shows(phoneA, ['One', 'Two']);
    await phoneA.chat.markRead(conversation.id, 2);

    await until(() => expect(phoneA.badge()).toBe(0));
  });

  test('only “not a member” withholds a conversation; an outage keeps what is known', async ({ world }) => {
    const { b, conversation, phoneA, shows } = await scene(world);
    await say(b, conversation, 'Hello');
    await shows(phoneA, ['Hello']);
    const foreign = await converse(b, await world.member());

    phoneA.open(foreign);
    await until(() => expect(phoneA.error(foreign)?.code).toBe(notAMember.code));
    await world.stop();
    await phoneA.poll();

    expect(phoneA.error(conversation)).not.toHaveProperty('code');
    await shows(phoneA, ['Hello']);
  });

  test('a socket whose heartbeat goes unanswered is replaced', async ({ world }) => {
    const pace = { heartbeatMs: 10, answerMs: 300, firstRetryMs: 1, longestRetryMs: 1 };
    const phone = createDevice(() => world.url, await world.member(), pace);
    let readies = 0;

    phone.network.fault = ({ type }) => {
      if (type === 'ready') readies += 1;
      return type === 'ping' && readies === 1 ? 'swallow' : undefined;
    };

    await until(() => expect(readies).toBeGreaterThan(1));
  });
});
