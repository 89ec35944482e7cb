import { createSocketTicket } from '@coulisses/contract/sockets';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { times } from '../../../test/answers.ts';
import { connect, openSocket, pair, say } from '../../../test/chat.ts';
import { onPostgres } from '../../../test/storage.ts';
import { startWorld, test } from '../../../test/world.ts';

/** A writes through the first server, and B listens on the second. */
async function across(world) {
  const { a, b, conversation } = await pair(world);
  const other = await startWorld(world.settings);
  const reader = await openSocket(other, b);
  await reader.join(conversation);
  return { a, b, conversation, other, reader };
}

describe.runIf(onPostgres)('two servers on one database', () => {
  test('messages cross once each and in order, those above the payload limit too', async ({ world }) => {
    const { a, conversation, reader } = await across(world);
    const sender = await openSocket(world, a);
    const texts = ['Hello', '👩‍🎨'.repeat(4000), 'abc'.repeat(1333), 'é'.repeat(4000), 'Goodbye'];

    for (const text of texts) await sender.say(conversation, text);

    for (const text of texts) expect((await reader.next('message')).message.text).toBe(text);
    expect(await sender.drain()).toHaveLength(texts.length);
  });

  test('nothing is lost when many cross at once', async ({ world }) => {
    const { a, conversation, reader } = await across(world);

    await times(40, () => say(a, conversation, 'é'.repeat(4000)));

    const seqs = new Set();
    while (seqs.size < 40) seqs.add((await reader.next('message')).message.seq);
    expect(await reader.drain()).toEqual([]);
  });

  test('a ticket used on one is refused by the other', async ({ world }) => {
    const { a, other } = await across(world);
    const hello = { type: 'hello', ...(await a.call(createSocketTicket)) };
    const [here, there] = await Promise.all([connect(world), connect(other)]);

    here.write(hello);
    await here.next('ready');
    there.write(hello);

    expect((await there.closed).reason).toBe('ticket_expired');
  });

  test('a server that loses its listener listens again, and has its clients catch up', async ({ world }) => {
    const { a, conversation, reader } = await across(world);
    await reader.drain();

    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = 'coulisses-bus' and datname = current_database()`.execute(
      world.services.database.read().db,
    );

    expect(await reader.next('ready')).toEqual({ type: 'ready' });
    const message = await say(a, conversation);
    expect(await reader.next('message')).toEqual({ type: 'message', message });
  });
});
