import { socketPath } from '@coulisses/contract/sockets';
import { Refused } from '@/platform/api/api-error';
import { apiClient } from '../../../server/src/api-client.ts';

const delay = () => new Promise((resume) => setTimeout(resume, 15));

/**
 * What lies between one device and the real server. `fault(what)` decides the fate of each HTTP request, by its
 * endpoint, and of each frame: nothing, `drop`, `dropReply`, `repeat`, `delay` or `late`, which fails at once and
 * still arrives afterwards. A frame can also meet `swallow`, as on a connection that has died in silence, and a
 * request `{ holdReply }`, a promise.
 */
export function createNetwork(serverUrl, person) {
  const sockets = new Set();
  const strays = [];
  const network = { online: true, allowsSockets: true, fault: () => undefined, call, connect, cut, quiet };

  async function call(endpoint, request) {
    const headers = async () => ({ authorization: `Bearer ${await person.accessToken()}` });
    const send = () => apiClient(serverUrl(), headers).send(endpoint, request);
    const fault = network.online ? network.fault(endpoint) : 'drop';
    if (fault === 'late' || fault === 'repeat') strays.push(delay().then(send).catch(Boolean));
    if (fault === 'drop' || fault === 'late') throw new Error('503');
    if (fault === 'delay') await delay();
    const { status, body } = await send();
    if (fault === 'delay') await delay();
    await fault?.holdReply;
    if (fault === 'dropReply' || status >= 500) throw new Error('No reply');
    if (status >= 400) throw new Refused(status, body);
    return body;
  }

  /** As on TCP, frames keep their order, and losing one means losing the connection. */
  function connect() {
    if (!network.online || !network.allowsSockets) throw new Error('No route');
    const real = new WebSocket(serverUrl().replace('http', 'ws') + socketPath);
    let alive = true;
    function close() {
      alive = false;
      sockets.delete(socket);
      real.close();
      socket.onclose?.();
    }
    function lane(pass) {
      let turn = Promise.resolve();
      return (data) => {
        const frame = JSON.parse(data);
        const fault = network.fault(frame);
        turn = turn.then(async () => {
          if (fault === 'delay' || fault === 'late') await delay();
          if (alive && fault !== 'drop' && fault !== 'swallow') pass(data);
          if (alive && fault === 'repeat' && frame.type !== 'hello') pass(data);
          if (alive && (fault === 'drop' || fault === 'dropReply')) close();
        });
      };
    }
    const socket = { send: lane((data) => real.send(data)), close: () => alive && close() };
    const incoming = lane((data) => socket.onmessage({ data }));
    real.onopen = () => socket.onopen();
    real.onmessage = ({ data }) => incoming(data);
    real.onclose = socket.close;
    sockets.add(socket);
    return socket;
  }

  function cut() {
    for (const socket of sockets) socket.close();
  }

  /** Resolves once every late or repeated request has been answered. */
  function quiet() {
    return Promise.all(strays);
  }

  return network;
}
