import { problemReply } from '@coulisses/contract/core/problem';
import { expect } from 'vitest';
import { callerMakers, makeCallers } from '../access/callers.ts';
import { endpoints, nameOf } from '../endpoints.ts';
import { test } from '../world.ts';
import { badRequests } from './bad-requests.ts';
import { inBrief, seededSample } from './sample.ts';
import { sendAsIs } from './wire.ts';

/** After the first, a scene is for what was refused once a write had used up the one before. */
const maxScenes = process.env.BAD_INPUT_ALL ? 3 : 1;

const rows = Object.values(import.meta.glob('../access/rows/*.ts', { eager: true, import: 'rows' })).flat();

/** The callers that a row's `request` takes from its argument. Without them, it fails before it can do anything. */
async function callersNamedBy(request) {
  const names = new Set();
  const listener = new Proxy(callerMakers, { get: (_, name) => void names.add(name) });
  await Promise.try(() => request?.(listener)).catch(() => undefined);
  return [...names].filter((name) => name in callerMakers);
}

/** The access table knows how to make a request that succeeds, and for whom. `others` are real ids to misuse. */
async function setScene(world, endpoint, others) {
  const ways = rows
    .filter((row) => row.endpoint === endpoint)
    .flatMap((row) => Object.entries(row.gives).map(([name, status]) => ({ ...row, name, status })));
  const { name, request } = ways.find(({ status }) => status < 400) ?? ways.at(-1);
  async function among(callers) {
    return [callers[name], await request?.({ world, caller: callers[name], ...callers })];
  }
  // Signing people up is most of a scene's cost. A row that names a caller only later gets them all.
  const few = await makeCallers(world, [name, ...(await callersNamedBy(request))]);
  const [caller, good] = await among(few).catch(async () => among(await makeCallers(world)));
  const token = await caller.accessToken?.();
  const headers = { ...(token && { authorization: `Bearer ${token}` }), ...good?.headers };
  return badRequests(endpoint, { ...good, headers }, [caller.id ?? 'nobody', ...others]);
}

const isClearRefusal = ({ status, text }) => status < 500 && problemReply.safeParse(JSON.parse(text)).success;

/** The bad requests that get neither a success nor a clear refusal. */
async function faultsOf(world, endpoint, others) {
  const faults = [];
  let scene = await setScene(world, endpoint, others);
  let pending = await seededSample(nameOf(endpoint), scene.keys(), (at) => scene[at].stopsAtSchema());

  // A write that succeeds can use up its scene, so what is then refused as missing or in conflict is sent again in a new one.
  for (let scenes = 1; pending.length > 0 && scenes <= maxScenes; scenes += 1) {
    if (scenes > 1) scene = await setScene(world, endpoint, others);
    const again = [];
    let usedUp = false;
    for (const at of pending) {
      const answer = await sendAsIs(world.url, endpoint, scene[at].request);
      if (answer.status < 400) usedUp = endpoint.method !== 'GET';
      else if (!isClearRefusal(answer)) faults.push(`${answer.status} for ${inBrief(scene[at].change)}`);
      else if (usedUp && answer.status !== 400) again.push(at);
    }
    pending = again;
  }
  return faults;
}

// Starting a server costs more than an endpoint's requests, so a few share each.
const groups = Map.groupBy(endpoints, (_, at) => `from ${nameOf(endpoints[at - (at % 30)])}`);

test.for([...groups])(
  '%s: bad input gets a success or a clear refusal',
  { timeout: 600_000 },
  async ([, group], { world }) => {
    const others = [(await world.account()).id, (await world.admin()).orgId];
    for (const endpoint of group) expect.soft(await faultsOf(world, endpoint, others), nameOf(endpoint)).toEqual([]);
    await world.runJobs();
    expect(world.output.filter((line) => /^{"level":[56]0/.test(line))).toEqual([]);
  },
);
