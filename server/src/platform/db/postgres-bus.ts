import { setImmediate, setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { second } from '../clock.ts';
import { unguessableId } from '../ids.ts';
import { type Bus, missedChannel, type Published, type Receive } from './bus.ts';
import type { Db } from './database.ts';

const channel = 'coulisses';
/** PostgreSQL refuses a payload of 8,000 bytes. This leaves room for the header. */
const partLength = 7900;
const retryMs = 500;
/** A connection that the network drops in silence is only found out by using it. */
const probeMs = 10 * second;
const listenerName = 'coulisses-bus';
const [hello, goodbye] = ['hello', 'goodbye'];
const missed: Published[] = [[missedChannel, null]];

/**
 * Notifies after the commit and not inside it: a transaction that notifies holds one lock for the whole database
 * until it has synced, which would make all such commits take turns.
 */
export function postgresBus(db: Db, settings: pg.ClientConfig, receive: Receive): Bus {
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
        await sql`select pg_notify(${channel}, part) from unnest(${parts}::text[]) as part`.execute(db);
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
    const client = new pg.Client({ ...settings, application_name: listenerName, query_timeout: probeMs });
    const lost = new AbortController();
    const over = AbortSignal.any([signal, lost.signal]);
    const assemble = assembler(self, receive);
    const nodes = new Set<number>();
    client.on('error', () => lost.abort());
    client.on('notification', ({ processId, payload = '' }) => {
      if (payload === hello) nodes.add(processId);
      else if (payload === goodbye) nodes.delete(processId);
      else assemble(payload);
    });
    try {
      await client.connect();
      await client.query(`listen ${channel}; notify ${channel}, '${hello}'`);
      receive(missed);
      for (; !over.aborted; await pause(probeMs, over)) if (await callRoll(client, nodes)) receive(missed);
      if (!signal.aborted) return;
      await flushing;
      await client.query(`notify ${channel}, '${goodbye}'`);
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

/**
 * Updates the set of nodes, each known by its listener, and says whether one has left without a goodbye. It may have
 * died between a commit and its notification.
 */
async function callRoll(client: pg.Client, nodes: Set<number>): Promise<boolean> {
  const expected = new Set(nodes);
  const { rows } = await client.query<{ pid: number }>(
    'select pid from pg_stat_activity where application_name = $1 and datname = current_database()',
    [listenerName],
  );
  const present = new Set(rows.map(({ pid }) => pid));
  const vanished = expected.intersection(nodes).difference(present);
  for (const pid of vanished) nodes.delete(pid);
  for (const pid of present.difference(expected)) nodes.add(pid);
  return vanished.size > 0;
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
