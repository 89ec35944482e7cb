import { describe, expect, onTestFinished } from 'vitest';
import { times } from '../../../test/answers.ts';
import { onPostgres } from '../../../test/storage.ts';
import { startWorld, test } from '../../../test/world.ts';
import { day, hour, minute, second } from '../clock.ts';
import { spend } from '../limits.ts';
import { enqueue, PermanentFailure } from './job.ts';
import { createJobRunner } from './runner.ts';

/** A runner for one job, which records its payloads and then does `work`. */
async function runnerFor(world, { work, ...options } = {}) {
  const runs = [];
  const job = {
    name: 'trial',
    ...options,
    async run(_, payload) {
      runs.push(payload);
      await work?.(payload);
    },
  };
  const runner = await createJobRunner(world.services, [job]);
  onTestFinished(runner.stop);
  return {
    ...runner,
    runs,
    add: (payload, runAt) => world.services.database.write((tx) => enqueue(tx, job, payload, runAt)),
    async runAfter(ms) {
      world.travel(ms);
      await runner.runDue();
      return runs.length;
    },
  };
}

/** Work that says when it has begun, and ends when told to. */
function heldWork() {
  const [begun, released] = [Promise.withResolvers(), Promise.withResolvers()];
  function work() {
    begun.resolve();
    return released.promise;
  }
  return { work, begun: begun.promise, release: released.resolve };
}

const failing = () => Promise.reject(new Error('Not for maelle@example.test'));
const stored = (world) =>
  world.services.database.read().db.selectFrom('jobs').selectAll().where('name', '=', 'trial').execute();

test('a job runs once, at its time, with its payload, and leaves no row', async ({ world }) => {
  const runner = await runnerFor(world);
  await runner.add({ id: 'a' }, world.now() + hour);
  expect([await runner.runAfter(hour - 1), await runner.runAfter(1), await runner.runAfter(day)]).toEqual([0, 1, 1]);
  expect(runner.runs).toEqual([{ id: 'a' }]);
  expect(await stored(world)).toEqual([]);
});

test('a started runner takes up a new job by itself, and stops only once it has ended', async ({ world }) => {
  const { work, begun, release } = heldWork();
  const runner = await runnerFor(world, { work });
  runner.start();
  await runner.add('a');
  await begun;

  const stopped = runner.stop();
  release();
  await stopped;
  expect(await stored(world)).toEqual([]);
});

test('a job that this release does not know is left for one that does', async ({ world }) => {
  const runner = await runnerFor(world);
  await runner.add('a');
  await world.runJobs();
  expect(await runner.runAfter(0)).toBe(1);
});

describe('failure', () => {
  test('waits double from ten seconds to eight hours, and the eighteenth failure is final', async ({ world }) => {
    const abandoned = [];
    const runner = await runnerFor(world, { work: failing, giveUp: async (_, payload) => abandoned.push(payload) });
    await runner.add('a');
    const waits = [];
    for (await runner.runDue(); (await stored(world))[0].runAt !== null; await runner.runAfter(waits.at(-1))) {
      waits.push((await stored(world))[0].runAt - world.now());
    }

    expect(waits.slice(0, 3)).toEqual([10 * second, 20 * second, 40 * second]);
    expect(Math.max(...waits)).toBe(8 * hour);
    expect(await runner.runAfter(30 * day)).toBe(18);
    expect(abandoned).toEqual(['a']);
    expect(await stored(world)).toMatchObject([{ lastError: 'Error' }]);
  });

  test('a permanent failure is not tried again, and holds up no other job', async ({ world }) => {
    const work = (payload) => payload === 'bad' && Promise.reject(new PermanentFailure('Never'));
    const runner = await runnerFor(world, { work });
    await Promise.all([runner.add('bad'), runner.add('good')]);
    expect([await runner.runAfter(0), await runner.runAfter(day)]).toEqual([2, 2]);
    expect(await stored(world)).toMatchObject([{ payload: '"bad"', runAt: null }]);
  });
});

describe('leases', () => {
  test('the job of a runner that hangs is taken over after five minutes, and no sooner', async ({ world }) => {
    const { work, begun, release } = heldWork();
    const [hung, other] = [await runnerFor(world, { work }), await runnerFor(world)];
    await hung.add('a');
    const late = hung.runDue();
    await begun;

    const runs = [await other.runAfter(5 * minute - 1), await other.runAfter(1)];
    release();
    await late;
    expect(runs).toEqual([0, 1]);
  });

  test('a failure that comes after its lease does not undo the work of the runner that took over', async ({
    world,
  }) => {
    const [first, second] = [heldWork(), heldWork()];
    const abandoned = [];
    const hung = await runnerFor(world, {
      work: () => first.work().then(() => Promise.reject(new PermanentFailure('Late'))),
      giveUp: async (_, payload) => abandoned.push(payload),
    });
    const other = await runnerFor(world, { work: second.work });
    await hung.add('a');
    const late = hung.runDue();
    await first.begun;
    const takeover = other.runAfter(5 * minute);
    await second.begun;

    first.release();
    await late;
    second.release();
    await takeover;
    expect(abandoned).toEqual([]);
  });

  test('two runners share 200 jobs, and none runs twice', async ({ world }) => {
    // On SQLite a database has one server.
    const worlds = [world, onPostgres ? await startWorld(world.settings) : world];
    const runners = await Promise.all(worlds.map((node) => runnerFor(node)));
    await times(200, (at) => runners[0].add(at));

    await Promise.all(runners.map((runner) => runner.runDue()));

    expect(runners.flatMap(({ runs }) => runs).sort((a, b) => a - b)).toEqual([...Array(200).keys()]);
    expect(Math.min(...runners.map(({ runs }) => runs.length))).toBeGreaterThan(0);
  });
});

describe('recurring jobs', () => {
  test('one runs at first start and at each interval, and a restart neither doubles nor hastens it', async ({
    world,
  }) => {
    expect(await (await runnerFor(world, { everyMs: hour })).runAfter(0)).toBe(1);
    const restarted = await runnerFor(world, { everyMs: hour });
    const runs = [await restarted.runAfter(hour - 1), await restarted.runAfter(1), await restarted.runAfter(day)];
    expect(runs).toEqual([0, 1, 2]);
  });

  test('one that keeps failing is never given up, nor put off beyond its interval', async ({ world }) => {
    const runner = await runnerFor(world, { everyMs: minute, work: failing });
    for (let run = 1; run <= 25; run += 1) expect(await runner.runAfter(minute)).toBe(run);
  });

  test('a sweep removes more than one batch of expired rows, and no live one', async ({ world }) => {
    const { database } = world.services;
    await database.write(async (tx) => {
      for (let at = 0; at < 501; at += 1) await spend(tx, { name: 'brief', max: 1, windowMs: hour }, `${at}`);
      await spend(tx, { name: 'long', max: 1, windowMs: hour + 1 }, 'one');
    });
    world.travel(hour);
    await world.runJobs();
    expect(await database.read().db.selectFrom('limitCounts').selectAll().execute()).toHaveLength(1);
  });
});

test('requests for a coalesced job share a run, unless it has begun', async ({ world }) => {
  const { work, begun, release } = heldWork();
  const runner = await runnerFor(world, { coalesced: true, work });
  for (const payload of ['a', 'b']) await runner.add(payload);
  runner.start();
  await begun;
  for (const payload of ['c', 'd', 'e']) await runner.add(payload);
  const meanwhile = [...runner.runs];

  release();
  await runner.runDue();
  expect([meanwhile, runner.runs]).toEqual([['a'], ['a', 'c']]);
});

test('a backlog of one kind takes eight slots, and a later job of another kind passes it', async ({ world }) => {
  const [slow, quick] = [heldWork(), heldWork()];
  let begun = 0;
  const backlog = {
    name: 'backlog',
    run() {
      begun += 1;
      return slow.work();
    },
  };
  const other = { name: 'other', run: quick.work };
  await times(30, () => world.services.database.write((tx) => enqueue(tx, backlog, null)));
  world.travel(second);
  await world.services.database.write((tx) => enqueue(tx, other, null));

  const drained = (await createJobRunner(world.services, [backlog, other])).runDue();
  await quick.begun;
  const meanwhile = begun;
  for (const { release } of [slow, quick]) release();
  await drained;
  expect([meanwhile, begun]).toEqual([8, 30]);
});
