import { listMessages } from '@coulisses/contract/messages';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { gapFreeSeq } from '@/features/messages/thread';
import { converse } from '../../../server/test/chat.ts';
import { startWorld } from '../../../server/test/world.ts';
import { createDevice, until } from './device.ts';

const weighted = (weights) =>
  fc.oneof(...Object.entries(weights).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

const step = fc.record({
  action: weighted({ type: 18, open: 6, read: 6, poll: 2, cut: 2, toggleNetwork: 3, restartApp: 3, restartServer: 1 }),
  device: fc.nat(3),
  second: fc.boolean(),
  /** How many round trips go by before the next step. */
  lull: fc.integer({ min: 1, max: 4 }),
});
const fault = weighted({ none: 24, drop: 2, dropReply: 2, repeat: 2, delay: 2, late: 1 });
const scenario = fc.record({
  steps: fc.array(step, { minLength: 40, maxLength: 40 }),
  faults: fc.array(fault, { minLength: 97, maxLength: 97 }),
});

/** A has two devices, and a conversation with each of B and C. */
async function play(server, { steps, faults }) {
  const [a, b, c] = [await server.world.member(), await server.world.member(), await server.world.member()];
  const [ab, ac] = [await converse(a, b), await converse(a, c)];
  const conversationsOf = ({ person }) => (person === a ? [ab, ac] : [person === b ? ab : ac]);
  const devices = [a, a, b, c].map((person) => createDevice(() => server.world.url, person));
  const typed = [];
  const marks = [];
  let passed = 0;
  for (const { network } of devices) network.fault = () => faults[passed++ % faults.length];

  const actions = {
    async type(device, conversation) {
      // Someone who sees a failure taps retry before writing on.
      device.chat.outbox.retry(conversation.id);
      const text = `message ${typed.length}`;
      await device.type(conversation, text);
      typed.push({ device, conversation, text });
    },
    read(device, conversation) {
      const seq = gapFreeSeq(device.thread(conversation));
      marks.push({ device, conversation, seq });
      return device.chat.markRead(conversation.id, seq);
    },
    open: (device, conversation) => device.open(conversation),
    poll: (device) => void device.poll(),
    cut: ({ network }) => network.cut(),
    toggleNetwork: (device) => device.setOnline(!device.network.online),
    restartApp: (device) => device.restart(),
    async restartServer() {
      await server.world.stop();
      server.world = await startWorld(server.world.settings);
    },
  };
  for (const { action, device: at, second, lull } of steps) {
    await actions[action](devices[at], conversationsOf(devices[at]).at(second ? -1 : 0));
    for (let trips = 0; trips < lull; trips++) await (await fetch(`${server.world.url}/health`)).text();
  }

  for (const device of devices) {
    device.network.fault = () => undefined;
    device.setOnline(true);
    for (const conversation of conversationsOf(device)) device.open(conversation);
  }
  await until(() => {
    for (const device of devices) for (const { id } of conversationsOf(device)) device.chat.outbox.retry(id);
    expect(devices.flatMap((device) => [...device.unsent(), ...device.disk.keys(), ...device.saved.keys()])).toEqual(
      [],
    );
  });
  await Promise.all(devices.map(({ network }) => network.quiet()));
  return { devices, conversationsOf, typed, marks };
}

async function check({ devices, conversationsOf, typed, marks }) {
  const textsOf = (messages) => messages.map(({ text }) => text);
  for (const device of devices) {
    let unread = 0;
    const histories = new Map();
    for (const conversation of conversationsOf(device)) {
      const request = { params: { id: conversation.id }, query: { after: 0 } };
      const { items: stored } = await device.network.call(listMessages, request);
      const here = typed.filter((one) => one.conversation === conversation);
      const own = textsOf(here.filter((one) => one.device === device));
      expect(textsOf(stored).sort()).toEqual(textsOf(here).sort());
      expect(textsOf(stored).filter((text) => own.includes(text))).toEqual(own);
      expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_, at) => at + 1));

      const ownMarks = marks.filter(
        (mark) => mark.device.person === device.person && mark.conversation === conversation,
      );
      const readSeq = Math.max(0, ...ownMarks.map(({ seq }) => seq));
      unread += stored.filter(({ senderId, seq }) => senderId !== device.person.id && seq > readSeq).length;
      histories.set(conversation, stored);
    }
    await until(async () => {
      // Only what last failed is polled again: the rest must have been kept right by the socket.
      await device.poll({ predicate: ({ state }) => state.error !== null });
      for (const [conversation, stored] of histories) expect(device.thread(conversation)).toEqual(stored);
      expect(device.badge()).toBe(unread);
    });
  }
  for (const device of devices) device.kill();
}

test('through faults and restarts, each message is stored once, in order, and unread counts are right', async () => {
  const server = { world: await startWorld() };

  await fc.assert(
    fc.asyncProperty(scenario, async (given) => check(await play(server, given))),
    { seed: 4, numRuns: 10, endOnFailure: true },
  );
}, 180_000);
