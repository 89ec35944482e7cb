import { basename } from 'node:path';
import { expect } from 'vitest';
import { features } from '../../src/features.ts';
import { endpoints, nameOf } from '../endpoints.ts';
import { test } from '../world.ts';
import { makeCallers, makeOutcasts } from './callers.ts';

/**
 * Each file exports `rows`, a list of `{ endpoint, gives, request?, about? }`. `gives` is each caller's status.
 * `request({ world, caller, ...callers })` builds what the call needs, afresh for each caller.
 */
const rowsByFile = import.meta.glob('./rows/*.ts', { eager: true, import: 'rows' });

const inContract = endpoints.map(nameOf).sort();

test('every endpoint of the contract has one route, and there is no other', () => {
  const routed = features.flatMap(({ routes = [] }) => routes).map(({ endpoint }) => nameOf(endpoint));
  expect(routed.sort()).toEqual(inContract);
});

test('every endpoint of the contract has a row in the access table', () => {
  const rows = Object.values(rowsByFile).flat();
  expect([...new Set(rows.map(({ endpoint }) => nameOf(endpoint)))].sort()).toEqual(inContract);
});

async function statusesFor(world, { endpoint, request }) {
  const usual = await makeCallers(world);
  const callers = { ...usual, ...(await makeOutcasts(world, usual)) };
  const statuses = {};
  for (const [name, caller] of Object.entries(callers)) {
    statuses[name] = (await caller.send(endpoint, await request?.({ world, caller, ...callers }))).status;
  }
  return statuses;
}

for (const [file, rows] of Object.entries(rowsByFile)) {
  test(`${basename(file, '.ts')}: each caller gets the status in the table`, async ({ world }) => {
    const statuses = await Promise.all(rows.map((row) => statusesFor(world, row)));
    for (const [at, { endpoint, gives, about = '' }] of rows.entries()) {
      expect.soft(statuses[at], `${nameOf(endpoint)} ${about}`).toEqual(gives);
    }
  });
}
