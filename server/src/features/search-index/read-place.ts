import type { City } from '@coulisses/contract/cities';
import type { Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { citiesCalled, cityById } from '../cities/gazetteer.ts';
import { placeKey } from '../cities/place-key.ts';
import type { QueryWord } from './read-trade.ts';
import { smallWords } from './small-words.ts';
import { facetToken } from './tokens.ts';
import { inUse } from './vocabulary.ts';

const mostWords = 5;
/** Nearly any word names a village somewhere. Where no one is listed, a place must be this large, or near home. */
const wellKnownPopulation = 200_000;
const homeAdvantage = 100;

export interface PlaceRead {
  city: City;
  words: QueryWord[];
}

const homeOf = prepared((db, { id }: { id: string }) => db.selectFrom('users').select('cityId').where('id', '=', id));

/** The place that takes up the most words; then one where someone is listed; then the largest, the reader's country first. */
export async function readPlace(
  read: Reading,
  viewer: { id: string },
  query: QueryWord[],
  taken: QueryWord[],
): Promise<PlaceRead | undefined> {
  const candidates = query
    .flatMap((_, start) => query.slice(start, start + mostWords).map((_, more) => query.slice(start, start + more + 1)))
    .filter((words) => !words.some((word) => taken.includes(word)) && !words.every(({ text }) => smallWords.has(text)))
    .flatMap((words) =>
      spellingsOf(words).flatMap((spelling, at) =>
        citiesCalled(placeKey(spelling)).map((place) => ({ ...place, words, exact: at === 0 })),
      ),
    );
  if (candidates.length === 0) return undefined;

  const [listed, [user]] = await Promise.all([
    inUse(
      read,
      candidates.map(({ cityId }) => facetToken('city', cityId)),
    ),
    homeOf(read, { id: viewer.id }),
  ]);
  const home = user && cityById(user.cityId, 'en')?.countryCode;
  const [best] = candidates
    .map((place) => ({
      ...place,
      listed: listed.has(facetToken('city', place.cityId)),
      weight: place.weight * (place.countryCode === home ? homeAdvantage : 1),
    }))
    .filter(({ listed, exact, weight }) => listed || (exact && weight >= wellKnownPopulation))
    .sort((a, b) => b.words.length - a.words.length || Number(b.listed) - Number(a.listed) || b.weight - a.weight);
  const city = best && cityById(best.cityId, read.language);
  return city && { city, words: best.words };
}

/** As typed, then with one unknown word corrected. */
function spellingsOf(words: QueryWord[]): string[] {
  const texts = words.map(({ text }) => text);
  const corrected = words.flatMap(({ text, known, corrections }, at) =>
    known || text.length < 4 ? [] : corrections.map((correction) => texts.with(at, correction)),
  );
  return [texts, ...corrected].map((spelling) => spelling.join(' '));
}
