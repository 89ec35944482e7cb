import type { Reading, Transaction } from '../../platform/db/database.ts';
import { found } from '../../platform/refusal.ts';
import { announceOpportunities } from '../notifications/announce.ts';
import type { Row } from './document.ts';
import { dropItem, type Origin, takeRow } from './items.ts';
import type { Corrections, Skipped } from './tables.ts';

export type Write = <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;

export interface Tally {
  published: number;
  updated: number;
  unchanged: number;
  skipped: Skipped[];
}

/** On SQLite, other requests wait while a transaction runs. */
const rowsPerTransaction = 20;

/** Whatever gathers for one owner takes turns, so that two at once cannot both publish the same job. */
export async function lockOwner({ db }: Transaction, orgId: string | null): Promise<void> {
  if (orgId)
    found(
      await db.selectFrom('organisations').select('id').where('id', '=', orgId).forNoKeyUpdate().executeTakeFirst(),
    );
  else await db.selectFrom('sources').select('id').where('orgId', 'is', null).orderBy('id').forUpdate().execute();
}

async function inTransactions<Item>(
  write: Write,
  items: Item[],
  step: (tx: Transaction, item: Item) => Promise<void>,
): Promise<void> {
  for (let from = 0; from < items.length; from += rowsPerTransaction) {
    await write(async (tx) => {
      for (const item of items.slice(from, from + rowsPerTransaction)) await step(tx, item);
    });
  }
}

/** `write` takes the owner's lock. Cut short, this can be run again: rows already taken count as unchanged. */
export async function takeRows(
  write: Write,
  origin: Origin,
  rows: Row[],
  corrections: Corrections = {},
): Promise<Tally> {
  const tally: Tally = { published: 0, updated: 0, unchanged: 0, skipped: [] };
  await inTransactions(write, [...rows.entries()], async (tx, [index, row]) => {
    const { result, problem } = await takeRow(tx, origin, row, corrections[index]);
    if (result !== 'skipped') tally[result] += 1;
    else if (problem) tally.skipped.push({ label: row.label, title: row.content.title, problem });
  });
  return tally;
}

/** Lets go of a source's items that are not among `rows`, and says how many listings that closed. */
export async function dropOthers({ db }: Reading, write: Write, originId: string, rows: Row[]): Promise<number> {
  const keys = new Set(rows.map(({ key }) => key));
  const listed = await db
    .selectFrom('gatheredItems')
    .selectAll()
    .where('originId', '=', originId)
    .where('standing', '=', 'listed')
    .execute();
  let closed = 0;
  await inTransactions(
    write,
    listed.filter(({ key }) => !keys.has(key)),
    async (tx, item) => {
      if (await dropItem(tx, item)) closed += 1;
    },
  );
  return closed;
}

/** Tells followers of all that an origin has published since it last did, and says how much that is. */
export async function announceNew(tx: Transaction, originId: string): Promise<number> {
  const fresh = await tx.db
    .selectFrom('gatheredItems')
    .innerJoin('opportunities', 'opportunities.id', 'opportunityId')
    .select(['id', 'field'])
    .where((eb) => eb.and({ originId, unannounced: 1 }))
    .orderBy('id')
    .execute();
  await tx.db
    .updateTable('gatheredItems')
    .set({ unannounced: 0 })
    .where((eb) => eb.and({ originId, unannounced: 1 }))
    .execute();
  await announceOpportunities(tx, fresh);
  return fresh.length;
}
