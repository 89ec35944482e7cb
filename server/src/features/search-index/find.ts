import type { City } from '@coulisses/contract/cities';
import type { Page } from '@coulisses/contract/core/endpoint';
import type { Understood } from '@coulisses/contract/search-query';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { filteredBy, type Hit, readHits } from './matching.ts';
import { around, both, type Plan, type PlanOptions, plansFor, type Tier } from './plans.ts';
import { type ReadTier, readCursor, readPage } from './read-page.ts';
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
  /** Among equal matches, those with one of these facets come first. Only entries with a standing have them. */
  favoured?: Facets;
  /** Keeps only what was listed in this time. The query is still read in the light of everything. */
  listed?: { from: number; before: number };
}

export interface Found extends Page<string> {
  understood: Understood;
  sought: Sought;
  centre: City | undefined;
}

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

  const readTier = tierReader(read, search);
  const readUnbounded = search.listed ? tierReader(read, { ...search, listed: undefined }) : readTier;
  const start = cursor ? readCursor(cursor) : { plan: await firstFruitful(plans, readUnbounded), step: 0 };
  const plan = plans[start.plan] ?? noMatch;
  return {
    ...(await readPage(plan.tiers, facetTokens(search.favoured ?? {}), start, readTier)),
    understood: understoodBy(plan, query),
    sought: soughtIn(query.words, plan.trade?.tradeIds ?? (tradeId ? [tradeId] : [])),
    centre: cityId ? chosenCity(cityId) : plan.place?.city,
  };
}

function tierReader(read: Reading, search: Search): ReadTier {
  const { viewer, kind, facets, where = [], worksIn, listed } = search;
  const { tradeId, cityId, radiusKm = 0 } = search.query;
  const filters: Tier[] = [{ all: facetTokens({ ...facets, kind }), where }];
  if (cityId) filters.push(around(chosenCity(cityId), radiusKm));
  if (tradeId)
    filters.push(worksIn ? { all: [], where: [worksIn([tradeId])] } : { all: facetTokens({ trade: tradeId }) });
  if (listed) {
    const positions = read.db
      .selectFrom('searchEntries')
      .select('position')
      .where('listedAt', '>=', listed.from)
      .where('listedAt', '<', listed.before);
    filters.push({ all: [], where: [sql`matches.position in ${positions}`] });
  }
  // Plans have tiers in common, and the tier that proves one is among those that its page reads.
  const starts = new Map<string, Promise<Hit[]>>();
  const filter = both(...filters);
  return (tier, but = [], after) => {
    const all = filteredBy(filter.all, tier.all);
    const { where = [] } = both(tier, filter);
    if (but.length > 0 || after !== undefined) return readHits(read, viewer, { all, but }, where, after);
    const key = JSON.stringify([tier.all, tier.where?.map((condition) => condition.toOperationNode()) ?? []]);
    const hits = starts.get(key) ?? readHits(read, viewer, { all }, where);
    starts.set(key, hits);
    return hits;
  };
}

async function firstFruitful(plans: Plan[], readTier: ReadTier): Promise<number> {
  if (plans.length === 1) return 0;
  for (const [at, { proof }] of plans.entries()) {
    for (const tier of proof) if ((await readTier(tier)).length > 0) return at;
  }
  return 0;
}

function understoodBy({ trade, place, radiusKm = 0, ignored = [] }: Plan, query: ReadQuery): Understood {
  return {
    trade: trade ? { tradeIds: trade.tradeIds, without: textWithout(query, trade.words) } : null,
    place: place ? { city: place.city, radiusKm, without: textWithout(query, place.words) } : null,
    ignored: ignored.map(({ text }) => text),
  };
}
