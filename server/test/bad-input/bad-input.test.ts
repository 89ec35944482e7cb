import { inspect } from 'node:util';
import { crc32 } from 'node:zlib';
import { problemReply } from '@coulisses/contract/core/problem';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { makeCallers } from '../access/callers.ts';
import { endpoints, nameOf } from '../endpoints.ts';
import { test } from '../world.ts';
import { badRequests } from './bad-requests.ts';
import { sendAsIs } from './wire.ts';

const seed = Number(process.env.BAD_INPUT_SEED ?? 1);
/** Whatever passes an endpoint's schema is sent. What stops there all takes one path, so a sample of it is enough. */
const sampleSize = Number(process.env.BAD_INPUT_SAMPLE ?? 15);
const maxScenes = 3;

const rows = Object.values(import.meta.glob('../access/rows/*.ts', { eager: true, import: 'rows' })).flat();

/** The access table knows how to make a request that succeeds, and for whom. */
async function setScene(world, endpoint) {
  const ways = rows
    .filter((row) => row.endpoint === endpoint)
    .flatMap((row) => Object.entries(row.gives).map(([name, status]) => ({ ...row, name, status })));
  const { name, request } = ways.find(({ status }) => status < 400) ?? ways.at(-1);
  const callers = await makeCallers(world);
  const caller = callers[name];
  const good = await request?.({ world, caller, ...callers });
  const token = await caller.accessToken?.();
  const headers = { ...(token && { authorization: `Bearer ${token}` }), ...good?.headers };
  const otherIds = [caller.id ?? 'nobody', callers.account.id, callers.otherAdmin.orgId];
  return badRequests(endpoint, { ...good, headers }, otherIds);
}

const isClearRefusal = ({ status, text }) => status < 500 && problemReply.safeParse(JSON.parse(text)).success;
const inBrief = (change) => inspect(change, { depth: 4, maxStringLength: 40, maxArrayLength: 3, breakLength: 400 });

async function seededSample(items, endpoint) {
  const size = Math.min(sampleSize, items.length);
  const [sample] = await fc.sample(fc.shuffledSubarray(items, { minLength: size, maxLength: size }), {
    seed: seed + crc32(nameOf(endpoint)),
    numRuns: 1,
  });
  return sample;
}

/** The bad requests that get neither a success nor a clear refusal. */
async function faultsOf(world, endpoint) {
  const faults = [];
  let scene = await setScene(world, endpoint);
  const { stopped = [], passing = [] } = Object.groupBy(scene.keys(), (at) =>
    scene[at].stopsAtSchema() ? 'stopped' : 'passing',
  );

  // A write that succeeds can use up its scene, so what is refused after it is sent again in a new one.
  let pending = [...(await seededSample(stopped, endpoint)), ...passing];
  for (let scenes = 1; pending.length > 0 && scenes <= maxScenes; scenes += 1) {
    if (scenes > 1) scene = await setScene(world, endpoint);
    const again = [];
    let usedUp = false;
    for (const at of pending) {
      const answer = await sendAsIs(world.url, endpoint, scene[at].request);
      if (answer.status < 400) usedUp = endpoint.method !== 'GET';
      else if (!isClearRefusal(answer)) faults.push(`${answer.status} for ${inBrief(scene[at].change)}`);
      else if (usedUp) again.push(at);
    }
    pending = again;
  }
  return faults;
}

// Starting a server costs more than an endpoint's requests, so a few share each.
const groups = Map.groupBy(
  endpoints,
  ({ path, method }) => `${method === 'GET' ? 'reading' : 'writing'} /${path.split('/')[1]}`,
);

test.for([...groups])(
  '%s: bad input gets a success or a clear refusal',
  { timeout: 180_000 },
  async ([, group], { world }) => {
    for (const endpoint of group) expect.soft(await faultsOf(world, endpoint), nameOf(endpoint)).toEqual([]);
    await world.runJobs();
    expect(world.output.filter((line) => /^{"level":[56]0/.test(line))).toEqual([]);
  },
);
