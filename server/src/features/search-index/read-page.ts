import { type Page, pageSize } from '@coulisses/contract/core/endpoint';
import { badCursor } from '../../platform/db/paging.ts';
import { type Hit, hasStanding, type Match } from './matching.ts';
import { both, type Tier } from './plans.ts';

/** Gives a page of the tier's matches and one more, from its start or from a position. */
export type ReadTier = (tier: Tier, but?: Match[], after?: number) => Promise<Hit[]>;

/** Each tier is read in two steps: the favoured, then the others. */
export interface Place {
  plan: number;
  step: number;
  after?: number;
}

/** What earlier pages listed is left out by its tokens, and what this page already holds, more cheaply, by its id. */
export async function readPage(
  tiers: Tier[],
  favoured: string[],
  { plan, step, after }: Place,
  readTier: ReadTier,
): Promise<Page<string>> {
  const hits = new Map<string, Hit & { step: number }>();
  const firstTier = Math.floor(step / 2);
  const listed: Match[] = tiers.slice(0, firstTier).map(({ all }) => ({ all }));
  const isNew = ({ id }: Hit): boolean => !hits.has(id);
  const favouredIn = (tier: Tier): Tier => both(tier, { all: [{ any: favoured }] });
  function take(step: number, rows: Hit[]): void {
    for (const row of rows.filter(isNew)) hits.set(row.id, { ...row, step });
  }

  for (const [at, tier] of tiers.entries()) {
    if (at < firstTier || hits.size > pageSize) continue;
    if (at === firstTier && after !== undefined) {
      const amongFavoured = step % 2 === 0;
      if (amongFavoured && favoured.length > 0) take(step, await readTier(favouredIn(tier), listed, after));
      take(2 * at + 1, await readTier(tier, [...listed, ...favoured], amongFavoured ? undefined : after));
      listed.push({ all: tier.all });
    } else {
      const rows = (await readTier(tier, listed)).filter(isNew);
      if (favoured.length > 0 && rows.some(hasStanding)) take(2 * at, await readTier(favouredIn(tier), listed));
      take(2 * at + 1, rows);
    }
  }
  const last = hits.size > pageSize ? [...hits.values()][pageSize - 1] : undefined;
  return {
    items: [...hits.keys()].slice(0, pageSize),
    nextCursor: last ? `${plan}_${last.step}_${last.position}` : null,
  };
}

export function readCursor(cursor: string): Place {
  const match = /^(\d)_(\d{1,2})_(\d{1,15})$/.exec(cursor);
  if (!match) throw badCursor();
  return { plan: Number(match[1]), step: Number(match[2]), after: Number(match[3]) };
}
