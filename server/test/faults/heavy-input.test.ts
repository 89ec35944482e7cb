import { problemReply } from '@coulisses/contract/core/problem';
import { previewFile } from '@coulisses/contract/imports';
import { previewResume } from '@coulisses/contract/resumes';
import { createUpload } from '@coulisses/contract/uploads';
import { expect, test } from 'vitest';
import { times } from '../answers.ts';
import { badBodies } from '../bad-input/bad-requests.ts';
import { heavyFiles } from '../bad-input/heavy-files.ts';
import { sendAsIs } from '../bad-input/wire.ts';
import { connect } from '../chat.ts';
import { endpoints, nameOf } from '../endpoints.ts';
import { startSite } from './rig/site.ts';

const heapMegabytes = 256;
const processMegabytes = 768;

/** A server whose heap is capped, so that it dies of any more. */
async function startCappedSite() {
  const site = await startSite({ NODE_OPTIONS: `--max-old-space-size=${heapMegabytes}` });
  const [node] = site.nodes;
  let slowest = 0;
  return {
    url: node.url,
    admin: await site.admin(),
    async timed(ask) {
      const start = performance.now();
      const answer = await ask();
      slowest = Math.max(slowest, performance.now() - start);
      return answer;
    },
    async check(name) {
      const peak = await node.order('peakMegabytes');
      console.log(`${name}: ${peak} MB at most, the slowest answer in ${(slowest / 1000).toFixed(1)} s`);
      expect(peak).toBeLessThan(processMegabytes);
      expect(site.log).toEqual([]);
    },
  };
}

test('huge, deep and broken bodies, eight at once, on every route and on sockets', async ({ task }) => {
  const { url, admin, timed, check } = await startCappedSite();
  const authorization = `Bearer ${await admin.accessToken()}`;
  // Without a body to refuse, a route would act, and one of them signs out.
  for (const endpoint of endpoints.filter(({ body, takesFile }) => body || takesFile)) {
    const params = new Proxy({}, { get: () => admin.orgId });
    await times(8, async (lane) => {
      for (const bad of badBodies.filter((_, at) => at % 8 === lane)) {
        const request = { ...bad, params, headers: { ...bad.headers, authorization } };
        const { status } = await timed(() => sendAsIs(url, endpoint, request));
        expect.soft(status, nameOf(endpoint)).toBeLessThan(500);
      }
    });
  }
  for (const frame of [' '.repeat(2 ** 24), '['.repeat(250_000), `[${'{},'.repeat(80_000)}0]`]) {
    await times(8, async () => {
      const { ws, closed } = await connect({ url });
      ws.send(frame);
      expect((await timed(() => closed)).reason).toMatch(/frame/);
    });
  }
  await check(task.name);
});

test('heavy files, two at once, on every route that takes one', async ({ task }) => {
  const files = await heavyFiles();
  const { admin, timed, check } = await startCappedSite();
  const ways = [
    [createUpload, { query: { kind: 'image' } }],
    [createUpload, { query: { kind: 'document' } }],
    [previewFile, { params: { id: admin.orgId } }],
    [previewResume, {}],
  ];
  expect(new Set(ways.map(([endpoint]) => endpoint))).toEqual(new Set(endpoints.filter(({ takesFile }) => takesFile)));

  for (const [name, bytes] of Object.entries(files)) {
    for (const [endpoint, request] of ways) {
      const answers = await times(2, () =>
        timed(() => admin.send(endpoint, { ...request, file: new File([bytes], 'file') })),
      );
      for (const { status, body } of answers) {
        const isRefusal = status >= 400 && status < 500 && problemReply.safeParse(body).success;
        expect.soft(isRefusal, `${name} gave ${status} at ${nameOf(endpoint)}`).toBe(true);
      }
    }
  }
  await check(task.name);
});
