import { setImmediate, setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { second } from '../clock.ts';
import { unguessableId } from '../ids.ts';
import { type Bus, missedChannel, type Published, type Receive } from './bus.ts';

const channel = 'coulisses';
/** PostgreSQL refuses a payload of 8,000 bytes. This leaves room for the header. */
const partLength = 7900;
const retryMs = 500;
/** A connection that the network drops in silence is only found out by using it. */
const probeMs = 10 * second;
const missed: Published[] = [[missedChannel, null]];

/**
 * Notifies after the commit and not inside it: a transaction that notifies holds one lock for the whole database
 * until it has synced, which would make all such commits take turns.
 */
export function postgresBus(pool: pg.Pool, receive: Receive): Bus {
  const self = unguessableId();
  const closing = new AbortController();
  const { signal } = closing;
  const pause = (ms: number, until: AbortSignal = signal): Promise<void> =>
    setTimeout(ms, undefined, { signal: until }).catch(() => undefined);
  let waiting: Published[] = [];
  let flushing: Promise<void> | undefined;

  async function flush(): Promise<void> {
    await setImmediate();
    while (waiting.length > 0) {
      const parts = split(self, waiting);
      waiting = [];
      try {
        await pool.query('select pg_notify($1, part) from unnest($2::text[]) as part', [channel, parts]);
      } catch {
        if (signal.aborted) break;
        await pause(retryMs);
        // However long the outage, one message stands for all that it swallowed.
        waiting = [...missed];
      }
    }
    flushing = undefined;
  }

  async function listenUntilLost(): Promise<void> {
    const client = new pg.Client({ ...pool.options, application_name: 'coulisses-bus', query_timeout: probeMs });
    const lost = new AbortController();
    const over = AbortSignal.any([signal, lost.signal]);
    const assemble = assembler(self, receive);
    client.on('error', () => lost.abort()).on('notification', ({ payload = '' }) => assemble(payload));
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      receive(missed);
      for (await pause(probeMs, over); !over.aborted; await pause(probeMs, over)) await client.query('select 1');
    } finally {
      await client.end();
    }
  }

  async function listen(): Promise<void> {
    for (; !signal.aborted; await pause(retryMs)) await listenUntilLost().catch(() => undefined);
  }
  const listening = listen();

  return {
    send(published) {
      receive(published);
      for (const one of published) waiting.push(one);
      flushing ??= flush();
    },
    async close() {
      closing.abort();
      await Promise.all([listening, flushing]);
    },
  };
}

/** Each part counts those that follow it, which also keeps PostgreSQL from dropping one that equals another. */
function split(sender: string, published: Published[]): string[] {
  const whole = Buffer.from(JSON.stringify(published)).toString('base64');
  const count = Math.ceil(whole.length / partLength);
  return Array.from(
    { length: count },
    (_, at) => `${sender} ${count - at - 1} ${whole.slice(at * partLength, (at + 1) * partLength)}`,
  );
}

/** The parts of a batch come from one transaction, so they arrive together and in order. */
function assembler(self: string, receive: Receive): (payload: string) => void {
  let whole = '';
  return (payload) => {
    const [sender, following, part] = payload.split(' ');
    if (sender === self) return;
    whole += part;
    if (following !== '0') return;
    const json = Buffer.from(whole, 'base64').toString();
    whole = '';
    receive(JSON.parse(json));
  };
}
