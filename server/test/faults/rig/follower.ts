import { on } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { listMessages } from '@coulisses/contract/messages';
import { createSocketTicket, roomOf, socketPath } from '@coulisses/contract/sockets';
import { WebSocket } from 'ws';
import { naming } from '../../feed.ts';

/**
 * A phone with the conversation open, which never polls: it fetches only when its socket says `ready` or skips a
 * message. Gives the list that it fills.
 */
export function follow(site, { reader, conversation }, { send }, signal) {
  const messages = [];

  async function catchUp() {
    for (let more = true; more; ) {
      const { body } = await send(reader, listMessages, { ...naming(conversation), query: { after: messages.length } });
      messages.push(...body.items);
      more = body.items.length > 0;
    }
  }

  async function listenUntilLost() {
    const { ticket } = (await send(reader, createSocketTicket)).body;
    const ws = new WebSocket(site.anyNode().url.replace('http', 'ws') + socketPath).on('error', () => undefined);
    const write = (frame) => ws.send(JSON.stringify(frame));
    ws.on('open', () => write({ type: 'hello', ticket }));
    try {
      for await (const [data] of on(ws, 'message', { close: ['close'], signal })) {
        const { type, message } = JSON.parse(data);
        if (type === 'refused') return;
        if (type === 'ready') write({ type: 'join', ref: 1, room: roomOf(conversation.id) });
        if (message?.seq === messages.length + 1) messages.push(message);
        else if (type === 'done' || message?.seq > messages.length) await catchUp();
      }
    } finally {
      ws.terminate();
    }
  }

  async function keepListening() {
    for (; !signal.aborted; await setTimeout(200)) await listenUntilLost().catch(() => undefined);
  }
  void keepListening();
  return messages;
}
