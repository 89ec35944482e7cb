import { setTimeout } from 'node:timers/promises';
import type { Page } from '@coulisses/contract/core/endpoint';
import { day, minute } from '../../platform/clock.ts';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';
import { type Notice, notify } from '../notifications/notify.ts';
import { periodOf } from '../search/people.ts';
import { findEntries } from '../search-index/find.ts';
import { labelOf } from './describe-search.ts';
import { kinds } from './kinds.ts';
import type { SavedSearchRow } from './tables.ts';

const searchesPerRun = 50;
/** Between two searches, for requests to take their turn. */
const pauseMs = 2;
/** An entry bears the time when its transaction began, so the newest may not be committed yet. */
const settlingMs = minute;

export const watchSearches: Job<null> = {
  name: 'watch-searches',
  everyMs: minute,
  run: (services) => checkSearches.run(services, null),
};

/** One batch a run. */
export const checkSearches: Job<null> = {
  name: 'check-searches',
  coalesced: true,
  async run({ database }) {
    const read = database.read();
    const upTo = read.now - settlingMs;
    const due = await read.db
      .selectFrom('savedSearches')
      .selectAll()
      .where('dueAt', '<=', upTo)
      .orderBy('dueAt')
      .limit(searchesPerRun)
      .execute();
    if (due.length === 0) return;
    const outcomes: [SavedSearchRow, Page<string>][] = [];
    for (const search of due) {
      outcomes.push([search, await newMatches(read, search, upTo)]);
      await setTimeout(pauseMs);
    }
    await database.write(async (tx) => {
      for (const [search, matches] of outcomes) await conclude(tx, search, matches, upTo);
      if (due.length === searchesPerRun) await enqueue(tx, checkSearches, null);
    });
  },
};

async function newMatches(
  read: Reading,
  { userId, kind, query, checkedUpTo }: SavedSearchRow,
  upTo: number,
): Promise<Page<string>> {
  const criteria = fromJson(query);
  const lastDay = periodOf(criteria)?.to;
  if (lastDay && Date.parse(lastDay) + day < read.now) return { items: [], nextCursor: null };
  const search = kinds[kind].search(read, { id: userId }, criteria);
  const found = await findEntries(read, {
    ...search,
    mayLoosen: false,
    listed: { from: checkedUpTo, before: upTo },
  });
  return { ...found, items: found.items.filter((id) => id !== userId) };
}

/** The progress commits with the notification, and only over what was read, so that no match is told twice. */
async function conclude(tx: Transaction, search: SavedSearchRow, matches: Page<string>, upTo: number): Promise<void> {
  const advanced = await tx.db
    .updateTable('savedSearches')
    .set({ checkedUpTo: upTo, dueAt: upTo + kinds[search.kind].everyMs })
    .where('id', '=', search.id)
    .where('checkedUpTo', '=', search.checkedUpTo)
    .where('dueAt', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (advanced && matches.items.length > 0) await notify(tx, [search.userId], newsOf(search, matches));
}

/** It names no match, so it outlives none. */
function newsOf({ id, kind, query }: SavedSearchRow, { items, nextCursor }: Page<string>): Notice {
  const criteria = fromJson(query);
  return {
    type: 'opportunity',
    title: kinds[kind].news,
    body: { en: 'For your search “{en}”.', fr: 'Pour votre recherche « {fr} ».' },
    values: {
      count: items.length,
      more: nextCursor ? '+' : '',
      en: labelOf(criteria, 'en'),
      fr: labelOf(criteria, 'fr'),
    },
    targetId: id,
    path: `/searches/${id}`,
  };
}
