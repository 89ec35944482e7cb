import type { City } from '@coulisses/contract/cities';
import type { Expression, SqlBool } from 'kysely';
import { capOf, cellsCovering, liesIn } from './area.ts';
import type { Match } from './matching.ts';
import type { ReadQuery } from './read-query.ts';
import { labelsOf, type QueryWord, type TradeRead } from './read-trade.ts';
import { smallWords } from './small-words.ts';
import { facetToken, nameStartToken, nameWordToken, shortestPrefix, wholeNameToken } from './tokens.ts';

/** Around a place that is typed in the text. */
const usualRadiusKm = 25;
const widerRadiusKm = 100;

/** Matches that are equally good. An entry is listed in the first tier whose tokens it has. */
export interface Tier {
  all: Match[];
  where?: Expression<SqlBool>[];
}

/** One way to take a query. The first plan whose `proof` has a match is used. */
export interface Plan extends Pick<ReadQuery, 'trade' | 'place'> {
  tiers: Tier[];
  proof: Tier[];
  radiusKm?: number;
  ignored?: QueryWord[];
}

export interface PlanOptions {
  /** Around a place that is read from the text, when one is asked for. */
  radiusKm?: number;
  /** For things that have no trade of their own. */
  worksIn?(tradeIds: string[]): Expression<SqlBool>;
  /** Rather than nothing, looks further around a place, and then shows a trade without the words that no one in it matches. */
  mayLoosen?: boolean;
}

export function around(city: City, radiusKm: number): Tier {
  if (radiusKm === 0) return { all: [facetToken('city', city.id)] };
  const area = { ...city, radiusKm };
  return { all: [{ any: cellsCovering(area) }], where: [liesIn(capOf(area))] };
}

export function both(...tiers: Tier[]): Tier {
  return { all: tiers.flatMap(({ all }) => all), where: tiers.flatMap(({ where = [] }) => where) };
}

function startsName(text: string): Match {
  return text.length < shortestPrefix ? nameStartToken(text) : { prefix: nameWordToken(text) };
}

function startsWord(text: string): Match {
  return text.length < shortestPrefix ? { any: [text, nameStartToken(text)] } : { prefix: text };
}

type Forgives = (word: QueryWord) => boolean;
const nothing: Forgives = () => false;
const unknownWords: Forgives = ({ text, known }) => !known && text.length > 3;
const anyWord: Forgives = ({ text }) => text.length > 3;

function anywhere(words: QueryWord[], forgives: Forgives): Tier {
  return { all: words.map((word) => ({ any: [startsWord(word.text), ...(forgives(word) ? word.corrections : [])] })) };
}

function corrects(words: QueryWord[], forgives: Forgives): boolean {
  return words.some((word) => forgives(word) && word.corrections.length > 0);
}

function nameTiers(words: QueryWord[]): Record<'whole' | 'byWords' | 'byStarts' | 'misspelt', Tier> {
  const texts = words.map(({ text }) => text);
  const forgives: Forgives = (word) => words.length > 1 || anyWord(word);
  return {
    whole: { all: [wholeNameToken(texts)] },
    byWords: { all: texts.map(nameWordToken) },
    byStarts: { all: texts.map(startsName) },
    misspelt: {
      all: words.map((word) => ({
        any: [startsName(word.text), ...(forgives(word) ? word.corrections.map(nameWordToken) : [])],
      })),
    },
  };
}

/** Every word is text to look for. */
function literal({ words }: ReadQuery, forgives: Forgives): Plan {
  const { whole, byWords, byStarts, misspelt } = nameTiers(words);
  const telling = words.filter(({ text }) => !smallWords.has(text));
  const sought = telling.length > 0 ? telling : words;
  const asTyped = anywhere(sought, nothing);
  const corrected = corrects(sought, forgives) ? [anywhere(sought, forgives)] : [];
  const tiers = [whole, byWords, byStarts, asTyped, misspelt, ...corrected];
  return { tiers, proof: tiers };
}

/** Its labels in either language and gender, or the words typed, anywhere: a skill, a credit, a neighbouring trade. */
function mentions({ tradeIds, words }: TradeRead): Tier {
  const wordings = [words.map(({ text }) => text), ...tradeIds.flatMap(labelsOf)];
  const distinct = new Set(wordings.map((wording) => wording.join(' ')));
  return { all: [{ any: [...distinct].map((wording) => ({ all: wording.split(' ') })) }] };
}

function restOf({ words, trade, place }: ReadQuery): QueryWord[] {
  return words.filter(
    (word) => !trade?.words.includes(word) && !place?.words.includes(word) && !smallWords.has(word.text),
  );
}

/** The trade and the place are filters, and the other words are text. Names still match the whole query. */
function filtered(query: ReadQuery, options: PlanOptions, rest: QueryWord[], forgives: Forgives): Plan {
  const { trade, place } = query;
  const { radiusKm = usualRadiusKm } = options;
  const inCity = place ? around(place.city, 0) : { all: [] };
  const nearby = place ? around(place.city, radiusKm) : { all: [] };
  const text = anywhere(rest, forgives);
  const near = (tier: Tier): Tier => both(text, tier, nearby);
  const cityFirst = (tier: Tier): Tier[] => (place ? [both(text, tier, inCity), near(tier)] : [near(tier)]);

  let proof = cityFirst({ all: [] });
  if (trade && options.worksIn) {
    proof = [near(mentions(trade)), near({ all: [], where: [options.worksIn(trade.tradeIds)] })];
  } else if (trade) {
    const practises = { all: [{ any: trade.tradeIds.map((id) => facetToken('trade', id)) }] };
    proof = [...cityFirst(practises), near(mentions(trade))];
  }

  const { whole, byWords, byStarts, misspelt } = nameTiers(query.words);
  if (rest.length > 0) return { trade, place, radiusKm, proof, tiers: [whole, byWords, byStarts, misspelt, ...proof] };
  if (place) return { trade, place, radiusKm, proof, tiers: [whole, byWords, ...proof] };
  // "ad" is a trade, and on the way to "Adrien".
  return { trade, proof, tiers: options.worksIn ? [whole, byStarts, ...proof] : [whole, ...proof, byStarts] };
}

export function plansFor(query: ReadQuery, options: PlanOptions): Plan[] {
  const rest = restOf(query);
  const hasFilters = Boolean(query.trade ?? query.place);
  const forgiving = (forgives: Forgives): Plan[] => [
    ...(hasFilters ? [filtered(query, options, rest, forgives)] : []),
    literal(query, forgives),
  ];
  const mayBeSlips = corrects(query.words, (word) => word.known && anyWord(word));
  const widening = options.mayLoosen && query.trade && query.place && options.radiusKm === undefined;
  const ignoring = options.mayLoosen && query.trade && rest.length > 0;
  return [
    ...forgiving(unknownWords),
    ...(mayBeSlips ? forgiving(anyWord) : []),
    ...(widening ? [filtered(query, { ...options, radiusKm: widerRadiusKm }, rest, unknownWords)] : []),
    ...(ignoring ? [{ ...filtered(query, options, [], nothing), ignored: rest }] : []),
  ];
}
