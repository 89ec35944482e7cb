import { maxRadiusKm } from '@coulisses/contract/search-query';
import type { Reading } from '../../platform/db/database.ts';
import { type PlaceRead, readPlace } from './read-place.ts';
import { type QueryWord, readTrade, type TradeRead } from './read-trade.ts';
import { smallWords } from './small-words.ts';
import { wordsIn } from './tokens.ts';
import { inUse, slipsOf } from './vocabulary.ts';

const mostCorrectedWords = 8;
const correctable = /^.{3,30}$/u;
const distance = /\b([1-9]\d{0,2}) ?km\b/i;

export interface ReadQuery {
  /** The text, without a distance. */
  text: string;
  words: QueryWord[];
  trade?: TradeRead;
  place?: PlaceRead;
  radiusKm?: number;
}

export async function readQuery(
  read: Reading,
  viewer: { id: string },
  q: string,
  wanted: { trade: boolean; place: boolean },
): Promise<ReadQuery> {
  const text = wanted.place ? q.replace(distance, 'km') : q;
  const kilometres = text === q ? undefined : Number(distance.exec(q)?.[1]);
  const words = await Promise.all(wordsIn(text).map((word, at) => readWord(read, word, at)));
  const trade = wanted.trade ? readTrade(words) : undefined;
  const place = wanted.place ? await readPlace(read, viewer, words, trade?.words ?? []) : undefined;
  return { text, words, trade, place, radiusKm: kilometres && Math.min(kilometres, maxRadiusKm) };
}

async function readWord(read: Reading, text: string, at: number): Promise<QueryWord> {
  const slips = at < mostCorrectedWords && correctable.test(text) && !smallWords.has(text) ? slipsOf(text) : [];
  const used = await inUse(read, [text, ...slips]);
  const known = used.delete(text);
  return { text, slips, known, corrections: [...used] };
}

/** The text as it was typed, less these words and the small ones that lead up to them. */
export function textWithout({ text, words }: ReadQuery, unwanted: QueryWord[]): string {
  const dropped = new Set(unwanted);
  for (const [at, word] of [...words.entries()].reverse()) {
    const next = words[at + 1];
    if (next && dropped.has(next) && smallWords.has(word.text)) dropped.add(word);
  }
  const remaining = words.values();
  const kept = text.split(/[\s,;]+/).filter((chunk) => {
    const inChunk = wordsIn(chunk).map(() => remaining.next().value);
    return inChunk.length > 0 && !inChunk.some((word) => word && dropped.has(word));
  });
  return kept.every((chunk) => wordsIn(chunk).every((word) => smallWords.has(word))) ? '' : kept.join(' ');
}
