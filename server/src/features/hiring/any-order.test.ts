import { getApplication } from '@coulisses/contract/applications';
import { getMyAvailability } from '@coulisses/contract/availability';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { times } from '../../../test/answers.ts';
import { applyTo, publishOpportunity } from '../../../test/cast.ts';
import { ask, creditsOf, march, offer, tryMove } from '../../../test/hiring.ts';
import { startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';
import { minute } from '../../platform/clock.ts';

const count = 6;
const index = fc.nat(count - 1);
const request = fc.record({
  isOffer: fc.constantFrom(false, false, true),
  hirer: fc.nat(2),
  first: fc.integer({ min: 1, max: 4 }),
  length: fc.nat(2),
  minutes: fc.constantFrom(1, 2, 3, 600, 600),
});
const verb = fc.constantFrom(
  ...['accept', 'accept', 'accept', 'accept', 'confirm', 'confirm', 'confirm'],
  ...['fit', 'refuse', 'release', 'cancel', 'expire'],
);
/** The steps of a round are sent at once. */
const round = fc.array(fc.record({ verb, index, other: index }), { minLength: 1, maxLength: 5 });
const story = fc.record({
  requests: fc.array(request, { minLength: count, maxLength: count }),
  rounds: fc.array(round, { minLength: 6, maxLength: 9 }),
});

const daysOf = ({ from, to }) => [1, 2, 3, 4, 5, 6].filter((day) => from <= march(day).from && march(day).to <= to);
const pair = (one, other) => [one.id, other.id].sort().join();

test('no order of holds, confirmations, expiries and cancellations double-books a day or strands an option', {
  timeout: 240_000,
}, async ({ world }) => {
  const admins = await times(3, () => world.admin());
  const projectIds = await times(3, async (n) => (await startProject(admins[n], { orgId: admins[n].orgId })).id);
  const seen = new Set();

  async function play({ requests, rounds }) {
    const person = await world.member();
    const options = await times(count, async (n) => {
      const { isOffer, hirer, first, length, minutes } = requests[n];
      const [admin, projectId] = [admins[hirer], projectIds[hirer]];
      const expiresAt = new Date(world.now() + minutes * minute).toISOString();
      const terms = { role: `Role ${n}`, ...march(first, first + length), expiresAt, projectId };
      const application = isOffer && (await applyTo(person, await publishOpportunity(admin, { projectId })));
      return { ...(await (isOffer ? offer(admin, application, terms) : ask(admin, person, terms))), admin };
    });
    const fits = new Set();

    async function take({ verb, index, other }) {
      if (verb === 'expire') {
        world.travel(minute);
        return world.runJobs();
      }
      const option = options[index];
      const [by, status] = {
        accept: [person, 'accepted'],
        fit: [person, 'accepted'],
        refuse: [person, 'refused'],
        release: [person, 'cancelled'],
        confirm: [option.admin, 'confirmed'],
        cancel: [option.admin, 'cancelled'],
      }[verb];
      const fitsWith = verb === 'fit' ? [options[other].id] : [];
      const answer = await tryMove(by, option, status, { reason: 'Plans changed.', fitsWith });
      expect([200, 409]).toContain(answer.status);
      if (answer.status === 200 && verb === 'fit') fits.add(pair(option, options[other]));
      seen.add(answer.body.code ?? answer.body.status);
    }

    /** Judges the stored rows day by day, since a reply would show an expired option as lapsed in any case. */
    async function check() {
      const { db } = world.services.database.read();
      const rows = await db.selectFrom('options').selectAll().where('userId', '=', person.id).execute();
      const on = (day, option, status) =>
        rows.filter(
          (row) => row !== option && row.status === status && daysOf(row).includes(day) && !fits.has(pair(row, option)),
        );
      const isTaken = (option) => daysOf(option).some((day) => on(day, option, 'confirmed').length > 0);
      const placeOn = (day, option) =>
        1 + on(day, option, 'accepted').filter((rival) => rival.turn < option.turn && !isTaken(rival)).length;

      const booked = rows.filter(({ status }) => status === 'confirmed');
      expect(booked.filter(isTaken)).toEqual([]);
      for (const row of rows) {
        const ranks = row.status === 'accepted' && !isTaken(row);
        expect(row.rank).toBe(ranks ? Math.max(...daysOf(row).map((day) => placeOn(day, row))) : null);
        seen.add(row.rank ?? row.status);
      }
      return { rows, booked };
    }

    for (const steps of rounds) {
      await Promise.all(steps.map(take));
      await check();
    }

    // Whoever is told that they come first can confirm.
    const first = (await check()).rows.find(({ rank, expiresAt }) => rank === 1 && expiresAt > world.now());
    if (first)
      expect((await tryMove(options.find(({ id }) => id === first.id).admin, first, 'confirmed')).status).toBe(200);

    world.travel(600 * minute);
    await world.runJobs();
    const { rows, booked } = await check();
    expect(rows.filter(({ status }) => status === 'requested' || status === 'accepted')).toEqual([]);
    expect((await person.call(getMyAvailability)).booked.flatMap(daysOf)).toEqual(
      [...new Set(booked.flatMap(daysOf))].sort(),
    );
    expect((await creditsOf(person)).map(({ role }) => role).sort()).toEqual(booked.map(({ role }) => role).sort());
    for (const { applicationId: id, status } of rows.filter((row) => row.applicationId)) {
      expect((await person.call(getApplication, { params: { id } })).status === 'hired').toBe(status === 'confirmed');
    }
  }

  await fc.assert(fc.asyncProperty(story, play), { seed: 8, numRuns: 25, endOnFailure: true });

  expect([...seen]).toEqual(
    expect.arrayContaining([2, 'confirmed', 'lapsed', 'cancelled', 'days_taken', 'option_ahead']),
  );
});
