import { limitReached } from '@coulisses/contract/core/problem';
import { maxSources, type Source, sourceExists } from '@coulisses/contract/imports';
import { hour, toInstant } from '../../platform/clock.ts';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import type { Validators } from '../../platform/fetcher.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Defaults } from './draft.ts';
import type { Skipped, SourceRow } from './tables.ts';

export const checkEveryMs = 6 * hour;

interface NewSource extends Pick<SourceRow, 'id' | 'orgId' | 'url' | 'name' | 'dateOrder'> {
  isPublic: boolean;
  defaults: Defaults;
  validators: Validators;
}

export function sourcesOf({ db }: Reading, orgId: string | null): Promise<SourceRow[]> {
  return db
    .selectFrom('sources')
    .selectAll()
    .where('orgId', orgId ? '=' : 'is', orgId)
    .orderBy('id')
    .execute();
}

/** The caller holds the owner's lock. */
export async function addSource(tx: Transaction, source: NewSource): Promise<void> {
  const { id, orgId, url, name, dateOrder, isPublic, defaults, validators } = source;
  const kept = await sourcesOf(tx, orgId);
  if (kept.some((other) => other.id === id)) return;
  if (kept.some((other) => other.url === url)) throw new Refusal(sourceExists, { field: 'keep' });
  if (orgId && kept.length >= maxSources)
    throw new Refusal(limitReached, { field: 'keep', values: { limit: maxSources } });
  await tx.db
    .insertInto('sources')
    .values({
      ...{ id, orgId, url, name, dateOrder, isPublic: isPublic ? 1 : 0 },
      ...{ checkedAt: tx.now, nextCheckAt: tx.now + checkEveryMs, failures: 0 },
      ...{ defaults: toJson(defaults), validators: toJson(validators), skipped: toJson<Skipped[]>([]) },
    })
    .execute();
}

/** Its items stay, so that the same address added again finds its listings. */
export async function forgetSource({ db }: Transaction, id: string): Promise<void> {
  await db
    .updateTable('gatheredItems')
    .set({ standing: 'unlisted' })
    .where((eb) => eb.and({ originId: id, standing: 'listed' }))
    .execute();
  await db.deleteFrom('sources').where('id', '=', id).execute();
}

export async function shapeSources({ db, now, language }: Reading, sources: SourceRow[]): Promise<Source[]> {
  const counts = await db
    .selectFrom('gatheredItems')
    .innerJoin('opportunities', 'opportunities.id', 'opportunityId')
    // As a condition of the join, the status would have SQLite start from every open opportunity.
    .select((eb) => ['originId', eb.fn.countAll<number>().filterWhere('status', '=', 'open').as('count')])
    .where(
      'originId',
      'in',
      sources.map(({ id }) => id),
    )
    .where('standing', '=', 'listed')
    .where('closesAt', '>', now)
    .groupBy('originId')
    .execute();
  return sources.map((source) => ({
    ...source,
    openCount: counts.find(({ originId }) => originId === source.id)?.count ?? 0,
    checkedAt: toInstant(source.checkedAt),
    nextCheckAt: toInstant(source.nextCheckAt),
    lastError: source.lastError && fromJson(source.lastError)[language],
    skipped: fromJson(source.skipped).map(({ label, title, problem }) => ({
      label: label[language],
      title,
      problem: problem[language],
    })),
  }));
}
