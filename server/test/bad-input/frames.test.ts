import { problemReply } from '@coulisses/contract/core/problem';
import { createSocketTicket, helloFrame, requestFrame, roomOf } from '@coulisses/contract/sockets';
import { expect } from 'vitest';
import { connect, openSocket, pair } from '../chat.ts';
import { test } from '../world.ts';
import { inBrief, seededSample } from './sample.ts';
import { spoil } from './spoil.ts';

const fairReasons = ['malformed_frame', 'frame_too_large', 'ticket_expired'];

const badFrames = (schema, good, otherIds) =>
  seededSample(
    good.type,
    spoil(schema, good, otherIds),
    (frame) => !schema.safeParse(JSON.parse(JSON.stringify(frame ?? null))).success,
  );

/** Sends each on an open socket, and gives those that get no answer, clear refusal or fair reason for closing. */
async function faultsOf(frames, open) {
  const faults = [];
  let socket;
  for (const frame of frames) {
    socket ??= await open();
    socket.write(frame ?? null);
    const answer = await socket.next('done', 'refused', 'ready');
    const outcome = answer ?? (await socket.closed);
    const isClear = answer?.type !== 'refused' || (answer.status < 500 && problemReply.safeParse(answer).success);
    if (answer ? !isClear : !fairReasons.includes(outcome.reason)) faults.push([inBrief(frame), outcome]);
    if (!answer || answer.type === 'ready') socket = undefined;
  }
  return faults;
}

test('a bad frame gets an answer, a clear refusal, or a close with its reason', async ({ world }) => {
  const { a, b, conversation } = await pair(world);
  const hello = { type: 'hello', ...(await a.call(createSocketTicket)) };
  const good = { ref: 1, room: roomOf(conversation.id), id: 'first', text: 'Are you free?' };
  const otherIds = [b.id, roomOf(b.id), roomOf('a\u0000')];

  expect(await faultsOf(await badFrames(helloFrame, hello), () => connect(world))).toEqual([]);
  for (const schema of requestFrame.options) {
    const frames = await badFrames(schema, { ...good, type: schema.shape.type.value }, otherIds);
    // A repeated id would be answered with the stored message, whatever the text.
    const distinct = frames.map((frame, at) => (frame?.id === good.id ? { ...frame, id: `m${at}` } : frame));
    expect(await faultsOf(distinct, () => openSocket(world, a))).toEqual([]);
  }
  await world.runJobs();
  expect(world.output.filter((line) => /^{"level":[56]0/.test(line))).toEqual([]);
});
