import type { City } from '@coulisses/contract/cities';
import { type Page, pageSize } from '@coulisses/contract/core/endpoint';
import type { Understood } from '@coulisses/contract/search-query';
import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { badCursor } from '../../platform/db/paging.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { type Match, matching } from './matching.ts';
import { around, both, type Plan, type PlanOptions, plansFor, type Tier } from './plans.ts';
import { type ReadQuery, readQuery, textWithout } from './read-query.ts';
import { type Sought, soughtIn } from './reasons.ts';
import { type Facets, facetTokens } from './tokens.ts';

export interface Search extends Omit<PlanOptions, 'radiusKm'> {
  viewer: { id: string };
  kind: string;
  query: { q: string; cursor?: string; tradeId?: string; cityId?: string; radiusKm?: number };
  facets?: Facets;
  /** For things that have neither a trade nor a city. */
  textOnly?: boolean;
  /** Further conditions on `matches.id`, applied before the limit. */
  where?: Expression<SqlBool>[];
  /** Among equal matches, those with one of these facets come first. */
  favoured?: Facets;
  /** Keeps only what was listed in this time. The query is still read in the light of everything. */
  listed?: { from: number; before: number };
}

export interface Found extends Page<string> {
  understood: Understood;
  sought: Sought;
  centre: City | undefined;
}

interface Hit {
  id: string;
  position: number;
}

type ReadTier = (tier: Tier, limit: number, but?: Match[], before?: number) => Promise<Hit[]>;

const everything: Plan = { tiers: [{ all: [] }], proof: [] };
const noMatch: Plan = { tiers: [], proof: [] };

/** A page of ids, best first. Reading tier by tier, each in the index's own order, avoids ranking every match. */
export async function findEntries(read: Reading, search: Search): Promise<Found> {
  const { q, cursor, tradeId, cityId } = search.query;
  const wanted = { trade: !search.textOnly && !tradeId, place: !search.textOnly && !cityId };
  const query = await readQuery(read, search.viewer, q, wanted);
  const radiusKm = search.query.radiusKm ?? query.radiusKm;
  // No text matches everything, and text without a word, nothing.
  const plans = query.words.length > 0 ? plansFor(query, { ...search, radiusKm }) : [q.trim() ? noMatch : everything];

  const start = cursor
    ? readCursor(cursor)
    : { plan: await firstFruitful(plans, tierReader(read, { ...search, listed: undefined })), step: 0 };
  const plan = plans[start.plan] ?? noMatch;
  return {
    ...(await readPage(plan.tiers, facetTokens(search.favoured ?? {}), start, tierReader(read, search))),
    understood: understoodBy(plan, query),
    sought: soughtIn(query.words, plan.trade?.tradeIds ?? (tradeId ? [tradeId] : [])),
    centre: cityId ? chosenCity(cityId) : plan.place?.city,
  };
}

function tierReader({ db, engine }: Reading, search: Search): ReadTier {
  const { viewer, kind, facets, where = [], worksIn, listed } = search;
  const { tradeId, cityId, radiusKm = 0 } = search.query;
  const filters: Tier[] = [{ all: facetTokens({ ...facets, kind }), where }];
  if (cityId) filters.push(around(chosenCity(cityId), radiusKm));
  if (tradeId)
    filters.push(worksIn ? { all: [], where: [worksIn([tradeId])] } : { all: facetTokens({ trade: tradeId }) });
  if (listed) {
    const positions = db
      .selectFrom('searchEntries')
      .select('position')
      .where('listedAt', '>=', listed.from)
      .where('listedAt', '<', listed.before);
    filters.push({ all: [], where: [sql`matches.position in ${positions}`] });
  }
  return (tier, limit, but, before = Number.MAX_SAFE_INTEGER) => {
    const { all, where = [] } = both(tier, ...filters);
    return db
      .selectFrom(matching(engine, { all, but }))
      .select(['position', 'id'])
      .where('position', '<', before)
      .where((eb) => eb.and([...where, visibleTo(viewer, 'matches.id')]))
      .orderBy('position', 'desc')
      .limit(limit)
      .execute();
  };
}

async function firstFruitful(plans: Plan[], readTier: ReadTier): Promise<number> {
  if (plans.length === 1) return 0;
  for (const [at, { proof }] of plans.entries()) {
    for (const tier of proof) if ((await readTier(tier, 1)).length > 0) return at;
  }
  return 0;
}

/** Each tier is read in two steps: the favoured, then the others. */
interface Place {
  plan: number;
  step: number;
  before?: number;
}

async function readPage(tiers: Tier[], favoured: string[], start: Place, readTier: ReadTier): Promise<Page<string>> {
  const hits: (Hit & { step: number })[] = [];
  const firstTier = Math.floor(start.step / 2);
  const better: Match[] = tiers.slice(0, firstTier).map(({ all }) => ({ all }));

  async function take(step: number, tier: Tier, but: Match[]): Promise<void> {
    if (step < start.step || hits.length > pageSize) return;
    const rows = await readTier(tier, pageSize + 1 - hits.length, but, step === start.step ? start.before : undefined);
    hits.push(...rows.map((row) => ({ ...row, step })));
  }

  for (const [at, tier] of tiers.entries()) {
    if (at < firstTier || hits.length > pageSize) continue;
    const count = hits.length;
    if (favoured.length === 0) await take(2 * at + 1, tier, better);
    else if ((await readTier(tier, 1, better)).length > 0) {
      await take(2 * at, both(tier, { all: [{ any: favoured }] }), better);
      // Each facet costs a look-up in the index, which is spared when all the favoured have just been read.
      const taken = expressionBuilder()(
        sql.ref('matches.id'),
        'not in',
        hits.map(({ id }) => id),
      );
      if (at === firstTier && start.before !== undefined) await take(2 * at + 1, tier, [...better, ...favoured]);
      else await take(2 * at + 1, both(tier, { all: [], where: [taken] }), better);
    }
    // A tier that added nothing has nothing to leave out of the next ones.
    if (hits.length > count || (at === firstTier && start.before !== undefined)) better.push({ all: tier.all });
  }
  const last = hits.length > pageSize ? hits[pageSize - 1] : undefined;
  return {
    items: hits.slice(0, pageSize).map(({ id }) => id),
    nextCursor: last ? `${start.plan}_${last.step}_${last.position}` : null,
  };
}

function readCursor(cursor: string): Place {
  const match = /^(\d)_(\d{1,2})_(\d{1,15})$/.exec(cursor);
  if (!match) throw badCursor();
  return { plan: Number(match[1]), step: Number(match[2]), before: Number(match[3]) };
}

function understoodBy({ trade, place, radiusKm = 0, ignored = [] }: Plan, query: ReadQuery): Understood {
  return {
    trade: trade ? { tradeIds: trade.tradeIds, without: textWithout(query, trade.words) } : null,
    place: place ? { city: place.city, radiusKm, without: textWithout(query, place.words) } : null,
    ignored: ignored.map(({ text }) => text),
  };
}
