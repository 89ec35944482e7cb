import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { getMe } from '@coulisses/contract/account';
import { getApplicationDocument } from '@coulisses/contract/applications';
import { unavailable } from '@coulisses/contract/core/problem';
import { createPost } from '@coulisses/contract/posts';
import { requestCode, signOut, verifyCode } from '@coulisses/contract/sessions';
import { imagePath } from '@coulisses/contract/uploads';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { apiClient } from '../src/api-client.ts';
import { refusal, statusesOf, times } from './answers.ts';
import { emptyBucket, withS3 } from './bucket.ts';
import { applyTo, publishOpportunity, uploadDocument, uploadImage } from './cast.ts';
import { openSocket, pair, say } from './chat.ts';
import { startRelay } from './faults/rig/relay.ts';
import { naming } from './feed.ts';
import { askForCode } from './sign-in.ts';
import { emptyStorage, onPostgres } from './storage.ts';
import { startWorld, test } from './world.ts';

/** Two nodes that share a database and a bucket, and no folder. */
async function twoNodes(settings = {}) {
  const [shared, { DATA_DIR }] = [{ ...(await emptyStorage()), ...settings }, await emptyStorage()];
  return Promise.all([startWorld(shared), startWorld({ ...shared, DATA_DIR })]);
}

const at = (node, person) =>
  apiClient(node.url, async () => ({ authorization: `Bearer ${await person.accessToken()}` }));

describe.runIf(onPostgres)('across nodes', () => {
  test('a code from one signs in at the other, and signing out there ends the session everywhere', async () => {
    const [one, other] = await twoNodes();
    const { accessToken, refreshToken } = await other.visitor.call(verifyCode, { body: await askForCode(one) });
    const status = async () =>
      (await one.visitor.send(getMe, { headers: { authorization: `Bearer ${accessToken}` } })).status;
    expect(await status()).toBe(200);

    await other.visitor.call(signOut, { body: { refreshToken } });
    expect(await status()).toBe(401);
  });

  test('a limit counts all of them together, and each queued mail leaves by one', async () => {
    const nodes = await twoNodes();
    const email = 'maelle@example.test';

    const answers = await times(16, (n) => nodes[n % 2].visitor.send(requestCode, { body: { email } }));

    expect(statusesOf(answers)).toEqual([...Array(10).fill(200), ...Array(6).fill(429)]);
    expect((await Promise.all(nodes.map((node) => node.mailTo(email)))).flat()).toHaveLength(10);
  });

  test('copies of a request that reach both create once', async () => {
    const nodes = await twoNodes();
    const person = await nodes[0].member();
    const copy = { body: { text: 'Focus finished.' }, headers: { 'idempotency-key': 'one' } };

    const posts = await times(6, (n) => at(nodes[n % 2], person).call(createPost, copy));

    expect(new Set(posts.map(({ id }) => id)).size).toBe(1);
  });

  test.runIf(withS3)('files sent to one are served by the other', async () => {
    const [one, other] = await twoNodes(await emptyBucket());
    const [admin, person] = [await one.admin(), await one.member()];
    const [image, document] = [await uploadImage(person), await uploadDocument(person, { text: 'My tours' })];
    const application = await applyTo(person, await publishOpportunity(admin), { documentId: document.id });
    await one.stop();

    expect((await (await fetch(other.url + imagePath(image.id, 'full'))).bytes()).length).toBe(image.size);
    expect(String(await at(other, admin).call(getApplicationDocument, naming(application)))).toContain('My tours');
  });
});

test.runIf(onPostgres)('when a node vanishes, the others have their clients catch up', async ({ world }) => {
  const { DATABASE_URL } = world.settings;
  const relay = await startRelay(DATABASE_URL);
  const doomed = await startWorld({ ...world.settings, DATABASE_URL: relay.through(DATABASE_URL) });
  const { a, b, conversation } = await pair(world);
  const [near, far] = [await openSocket(world, a), await openSocket(doomed, b)];
  await say(a, conversation);
  await far.next('conversation');
  await near.drain();

  relay.cut();

  expect(await near.next('ready')).toEqual({ type: 'ready' });
});

test.runIf(onPostgres)('a node without its database says so, then recovers and has its clients catch up', async () => {
  const storage = await emptyStorage();
  const relay = await startRelay(storage.DATABASE_URL);
  const world = await startWorld({ ...storage, DATABASE_URL: relay.through(storage.DATABASE_URL) });
  const person = await world.member();
  const socket = await openSocket(world, person);
  await socket.drain();
  const statusAt = async (path) => (await fetch(world.url + path)).status;

  relay.cut();
  expect(await person.send(getMe)).toMatchObject(refusal(unavailable));
  expect([await statusAt('/health'), await statusAt('/whats-on')]).toEqual([503, 503]);

  relay.mend();
  expect(await socket.next('ready')).toEqual({ type: 'ready' });
  expect([await statusAt('/health'), (await person.send(getMe)).status]).toEqual([200, 200]);
});

test.runIf(onPostgres)(
  'a server limits its statements and idle transactions, on the database’s side too',
  async ({ world }) => {
    const limits = sql`select current_setting('statement_timeout') as statement,
    current_setting('idle_in_transaction_session_timeout') as idle`;
    expect((await limits.execute(world.services.database.read().db)).rows).toEqual([{ statement: '8s', idle: '16s' }]);
  },
);

test('a stop finishes the request under way, and tells sockets why they close', async ({ world }) => {
  const person = await world.member();
  const socket = await openSocket(world, person);
  const authorization = `Bearer ${await person.accessToken()}`;
  const headers = { authorization, 'content-type': 'application/json', expect: '100-continue' };
  const posting = request(`${world.url}/api${createPost.path}`, { method: 'POST', headers });
  await once(posting, 'continue');

  const stopped = world.stop();
  expect((await socket.closed).reason).toBe('server_stopping');
  posting.end(JSON.stringify({ text: 'Sent during the stop.' }));

  const [response] = await once(posting, 'response');
  expect([response.statusCode, (await json(response)).text]).toEqual([201, 'Sent during the stop.']);
  await stopped;
});
