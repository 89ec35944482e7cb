import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { countUnreadMessages, sendMessage, startConversation } from '@coulisses/contract/messages';
import { createSocketTicket, roomOf, socketPath } from '@coulisses/contract/sockets';
import { WebSocket } from 'ws';

export const converse = (person, other) => person.call(startConversation, { body: { userId: other.id } });

export const say = (person, conversation, text = 'Are you free in March?', id = randomUUID()) =>
  person.call(sendMessage, { params: { id: conversation.id }, body: { id, text } });

export const unreadOf = async (person) => (await person.call(countUnreadMessages)).count;

/** Two members and their conversation. */
export async function pair(world) {
  const [a, b] = await Promise.all([world.member(), world.member({ displayName: 'Basile Roux' })]);
  return { a, b, conversation: await converse(a, b) };
}

/** A socket that has shown no ticket yet. It ends with the server. */
export async function connect(world, options) {
  const ws = new WebSocket(world.url.replace('http', 'ws') + socketPath, options);
  const incoming = on(ws, 'message', { close: ['close'] });
  const closed = once(ws, 'close').then(([code, reason]) => ({ code, reason: String(reason) }));
  await once(ws, 'open');
  const unclaimed = [];
  let ref = 0;

  /** The first frame not yet taken that is of one of these types, or nothing if the socket closes first. */
  async function next(...types) {
    for (;;) {
      const at = unclaimed.findIndex(({ type }) => types.includes(type));
      if (at >= 0) return unclaimed.splice(at, 1)[0];
      const { value, done } = await incoming.next();
      if (done) return undefined;
      unclaimed.push(JSON.parse(value[0]));
    }
  }
  const write = (frame) => ws.send(JSON.stringify(frame));
  function ask(request) {
    write({ ...request, ref: ++ref });
    return next('done', 'refused');
  }

  return {
    ws,
    closed,
    next,
    write,
    ask,
    join: ({ id }) => ask({ type: 'join', room: roomOf(id) }),
    say: ({ id: conversationId }, text, id = randomUUID()) =>
      ask({ type: 'send', room: roomOf(conversationId), id, text }),
    /** Takes every event that this server has sent so far. */
    async drain() {
      await ask({ type: 'ping' });
      return unclaimed.splice(0);
    },
  };
}

export async function openSocket(world, person, options) {
  const socket = await connect(world, options);
  socket.write({ type: 'hello', ...(await person.call(createSocketTicket)) });
  await socket.next('ready');
  return socket;
}
