import { getMe } from '@coulisses/contract/account';
import { invalidInput, notFound, requestTooLarge, serverError } from '@coulisses/contract/core/problem';
import { requestCode } from '@coulisses/contract/sessions';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { sendAsIs } from '../../../test/bad-input/wire.ts';
import { endpoints, nameOf } from '../../../test/endpoints.ts';
import { startWorld, test } from '../../../test/world.ts';
import { sendsPerNetwork } from '../../features/sessions/send-code.ts';
import { spend } from '../limits.ts';

const email = 'maelle@example.test';

describe('the OpenAPI page', () => {
  const documentOf = async (world) => (await fetch(`${world.url}/api/docs/json`)).json();

  test('lists each endpoint of the contract, and no other', async ({ world }) => {
    const listed = Object.entries((await documentOf(world)).paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace(/^\/api/, '').replace(/{(\w+)}/g, ':$1')}`,
      ),
    );
    expect(listed.sort()).toEqual(endpoints.map(nameOf).sort());
  });

  test('gives an endpoint’s access, key, fields, limits and replies', async ({ world }) => {
    const { paths } = await documentOf(world);
    const json = (schema) => ({ content: { 'application/json': { schema } } });
    expect(paths['/api/auth/code'].post.security).toEqual([]);
    expect(paths['/api/applications'].post).toMatchObject({
      security: [{ bearer: [] }],
      parameters: [{ in: 'header', name: 'Idempotency-Key' }],
      requestBody: json({ properties: { opportunityId: { type: 'string' }, note: { maxLength: expect.any(Number) } } }),
      responses: { 201: json({ properties: { status: {} } }), '4XX': json({ required: ['code', 'message'] }) },
    });
    expect(paths['/api/applications/{id}/document'].get).toMatchObject({
      parameters: [{ in: 'path', name: 'id', required: true }],
      responses: { 200: { content: { 'application/pdf': {} } } },
    });
    expect(paths['/api/uploads'].post.requestBody.content).toHaveProperty('multipart/form-data');
  });

  test('loads all that it needs from this server', async ({ world }) => {
    const page = await fetch(`${world.url}/api/docs`);
    const assets = [...(await page.text()).matchAll(/(?:src|href)="([^"]+)"/g)].map(([, at]) => new URL(at, page.url));
    expect(assets.length).toBeGreaterThan(2);
    expect(assets.filter(({ origin }) => origin !== world.url)).toEqual([]);
    for (const asset of assets) expect((await fetch(asset, { method: 'HEAD' })).status).toBe(200);
  });
});

describe('errors', () => {
  test.for([
    ['malformed JSON', { raw: '{"email":' }, invalidInput],
    ['a body over 512 KiB, before it is sent', { declares: 512 * 1024 + 1 }, requestTooLarge],
    ['a body of over 5,000 values', { body: { email, more: Array(5000).fill(0) } }, requestTooLarge],
  ])('%s is refused', async ([, request, problem], { world }) => {
    const { status, text } = await sendAsIs(world.url, requestCode, request);
    expect({ status, body: JSON.parse(text) }).toMatchObject(refusal(problem));
  });

  test('an unknown address under /api is a refusal in the caller’s language', async ({ world }) => {
    const headers = { 'accept-language': 'de-CH, fr;q=0.9, en;q=0.8' };
    expect(await world.visitor.send({ method: 'GET', path: '/nothing' }, { headers })).toMatchObject({
      status: 404,
      body: { code: notFound.code, message: notFound.message.fr },
    });
  });

  test('a fault of ours is logged, and tells the caller nothing of its cause', async ({ world }) => {
    const person = await world.account();
    await world.services.database.write(({ db }) => sql`alter table sessions rename to mislaid`.execute(db));
    const { status, body } = await person.send(getMe);
    expect([status, body]).toEqual([500, { code: serverError.code, message: serverError.message.en }]);
    expect(world.output.join('')).toMatch(/"level":50.*sessions/);
  });
});

describe('a client’s network', () => {
  /** The status of a request from each chain of addresses, once `full` has used up its limit. */
  async function statusesOnceFull(TRUSTED_PROXIES, full, chains) {
    const { visitor, services } = await startWorld({ TRUSTED_PROXIES });
    await services.database.write((tx) => spend(tx, sendsPerNetwork, full, sendsPerNetwork.max));
    const ask = (chain) => visitor.send(requestCode, { body: { email }, headers: { 'x-forwarded-for': chain } });
    return (await Promise.all(chains.map(ask))).map(({ status }) => status);
  }

  test('is read past every trusted hop, and no further', async () => {
    const chains = ['192.0.2.7, 10.1.1.1', '192.0.2.8, 192.0.2.7, 10.1.1.1', '192.0.2.7, 192.0.2.8, 10.1.1.1'];
    expect(await statusesOnceFull('127.0.0.1, 10.0.0.0/8', '192.0.2.7', chains)).toEqual([429, 429, 200]);
  });

  test('is not taken from a hop that is not the trusted one', async () => {
    expect(await statusesOnceFull('10.0.0.1', '127.0.0.1', ['192.0.2.7'])).toEqual([429]);
  });

  test('is one network however a proxy writes its address', async () => {
    const chains = ['::ffff:192.0.2.7', '192.0.2.7:50412', '[::ffff:192.0.2.7]:50412'];
    expect(await statusesOnceFull('127.0.0.1', '192.0.2.7', chains)).toEqual([429, 429, 429]);
  });

  test('is a whole /64 on IPv6', async () => {
    const network = [0x2001, 0xdb8, 0, 1].join(':');
    const chains = ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', '2001:db8:0:2::1'];
    expect(await statusesOnceFull('127.0.0.1', network, chains)).toEqual([429, 429, 200]);
  });
});

test('/health answers once the server is ready', async ({ world }) => {
  expect((await fetch(`${world.url}/health`)).status).toBe(200);
});
