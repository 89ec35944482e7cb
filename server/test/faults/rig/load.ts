import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, TestRunner } from 'vitest';
import { openStore } from '../../../src/operations/store.ts';
import { minute } from '../../../src/platform/clock.ts';
import { readConfig } from '../../../src/platform/config.ts';
import { actsOf, setScene } from './acts.ts';
import { audit } from './audit.ts';
import { insistentCaller } from './caller.ts';
import { follow } from './follower.ts';
import { until } from './site.ts';

const restMs = 100;
/** Longer than a job's lease, and than a hold, whose end makes up for a lost webhook. */
const leapMs = 16 * minute;

/** Repeats each act on a lane of its own, so that one which is stuck holds up no other. */
export async function startLoad(site) {
  const scene = await setScene(site);
  const { ledger } = scene;
  const acts = actsOf(scene);
  const over = new AbortController();
  onTestFinished(() => over.abort());
  const faults = [];
  const callerFor = (act) => insistentCaller(site, over.signal, (fault) => faults.push({ act, ...fault }));
  const done = Object.fromEntries(Object.keys(acts).map((act) => [act, 0]));
  let running = true;

  const heard = follow(site, scene, callerFor('follow'), over.signal);
  const lanes = Promise.all(
    Object.entries(acts).map(async ([name, act]) => {
      for (; running; await setTimeout(restMs)) {
        await act(callerFor(name), done[name]);
        done[name] += 1;
      }
    }),
  );
  /** Fails at once if an act does. */
  const watch = (check) => Promise.race([until(check), lanes]);

  /** Waits until each of these acts has been done so many more times. */
  function progress(count = 2, names = Object.keys(acts)) {
    const before = { ...done };
    return watch(() => names.every((name) => done[name] >= before[name] + count));
  }

  /** Ends the load, and lets the queue's retries and leases take their course. */
  async function settle() {
    await progress();
    running = false;
    await lanes;
    await until(() => heard.length >= ledger.messages.length);
    const store = await openStore(readConfig(site.settings, {}), site.now);
    onTestFinished(store[Symbol.asyncDispose]);
    const { db } = store.database.read();
    const jobs = db.selectFrom('jobs').select('id').where('runAt', 'is not', null);
    const noJob = async (test) => !(await jobs.where(test).executeTakeFirst());
    const due = (eb, marginMs = 0) => eb('runAt', '<=', site.now() + marginMs);
    const oneOff = (eb) => eb('id', '!=', eb.ref('name'));
    await until(() => noJob((eb) => due(eb)));
    await site.travel(leapMs);
    // The leap wakes the recurring jobs, which queue others. One can do so between the reading of the clock and the
    // query, hence the margin.
    const queueIsIdle = () => noJob((eb) => eb.or([due(eb), eb('attempts', '>', 0), oneOff(eb).and(due(eb, minute))]));
    await until(queueIsIdle);
    // The leap also ends the lease of a running job. Its second run can outlast its row, and queue a mail.
    await site.finishJobs();
    await until(queueIsIdle);
    return { store, db, files: store.files, heard };
  }

  await progress();
  return {
    ledger,
    progress,
    settle,
    /** Waits until `count` more requests have met this fault. */
    meet(fault, count = 1) {
      const from = faults.length;
      return watch(() => faults.slice(from).filter((each) => each.fault === fault).length >= count);
    },
    /** The one check of every case. `meanwhile` is all that callers may have met, and `troubled` the acts that did. */
    async check({ meanwhile = [], troubled = [...Object.keys(acts), 'follow'] } = {}) {
      const findings = await audit(ledger, await settle(), site);
      const unexpected = faults.filter(({ act, fault }) => !meanwhile.includes(fault) || !troubled.includes(act));
      expect([...findings, ...unexpected.map(({ act, fault }) => `${act}: ${fault}`)]).toEqual([]);
      const writes = Object.values(ledger).flat().length;
      const slowest = (Math.max(0, ...faults.map(({ ms }) => ms)) / 1000).toFixed(1);
      const { name } = TestRunner.getCurrentTest();
      console.log(`${name}: ${writes} writes, ${faults.length} failed requests, the slowest in ${slowest} s`);
    },
  };
}
