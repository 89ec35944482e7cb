import { inspect } from 'node:util';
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
const sampleSize = Number(process.env.BAD_INPUT_SAMPLE ?? 30);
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

test.for(endpoints.map((endpoint) => [nameOf(endpoint), endpoint]))(
  '%s answers bad input with a success or a clear refusal',
  async ([, endpoint], { world }) => {
    const faults = [];
    async function succeeds({ change, request }) {
      const answer = await sendAsIs(world.url, endpoint, request);
      if (answer.status >= 400 && !isClearRefusal(answer)) faults.push(`${answer.status} for ${inBrief(change)}`);
      return answer.status < 400;
    }

    let scene = await setScene(world, endpoint);
    const { stopped = [], passing = [] } = Object.groupBy(scene.keys(), (at) =>
      scene[at].stopsAtSchema() ? 'stopped' : 'passing',
    );
    const size = Math.min(sampleSize, stopped.length);
    const [sample] = await fc.sample(fc.shuffledSubarray(stopped, { minLength: size, maxLength: size }), {
      seed: seed + rows.findIndex((row) => row.endpoint === endpoint),
      numRuns: 1,
    });

    // A write that succeeds can use up its scene, so what is refused after it is sent again in a new one.
    let pending = [...sample, ...passing];
    for (let scenes = 1; pending.length > 0 && scenes <= maxScenes; scenes += 1) {
      if (scenes > 1) scene = await setScene(world, endpoint);
      const again = [];
      let usedUp = false;
      for (const at of pending) {
        if (await succeeds(scene[at])) usedUp = endpoint.method !== 'GET';
        else if (usedUp) again.push(at);
      }
      pending = again;
    }
    await world.runJobs();

    expect(faults).toEqual([]);
    expect(world.output.filter((line) => /^{"level":[56]0/.test(line))).toEqual([]);
  },
);
