import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** The network between two programs on loopback. It keeps its port whatever happens behind it. */
export async function startRelay(targetUrl) {
  const links = new Set();
  let target = targetUrl;
  let up = true;
  let lateMs = 0;

  const server = createServer({ noDelay: true }, (caller) => {
    caller.on('error', () => undefined);
    if (!up || !target) return caller.resetAndDestroy();
    const service = connect({ port: Number(new URL(target).port), host: '127.0.0.1', noDelay: true });
    const link = { caller, service, silenced: false };
    links.add(link);
    let turn = Promise.resolve();
    function answer(step) {
      if (lateMs === Number.POSITIVE_INFINITY) link.silenced = true;
      if (link.silenced) return;
      const due = lateMs > 0 && new Promise((resolve) => setTimeout(resolve, lateMs));
      turn = Promise.all([turn, due]).then(step);
    }
    caller.pipe(service);
    caller.on('close', () => links.delete(link) && service.destroy());
    service.on('data', (bytes) => answer(() => caller.write(bytes)));
    service.on('error', () => undefined).on('close', () => answer(() => caller.resume().end()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  function cut() {
    up = false;
    for (const { caller } of links) caller.destroy();
  }
  onTestFinished(() => {
    cut();
    server.close();
  });

  return {
    port,
    /** The same address, through the relay. */
    through: (url) => Object.assign(new URL(url), { port }).href.replace(/\/$/, ''),
    /** For new connections. With no address, it refuses them. */
    pointAt(url) {
      target = url;
    },
    cut,
    /** Requests still arrive at once, and each answer comes this late. */
    slowDown(ms) {
      lateMs = ms;
    },
    /** Requests still arrive, and no answer comes. A connection that has lost one stays silent for good. */
    silence() {
      lateMs = Number.POSITIVE_INFINITY;
    },
    mend() {
      [up, lateMs] = [true, 0];
    },
  };
}
