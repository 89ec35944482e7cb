import { tradeNames, trades } from '@coulisses/contract/trades/catalogue';
import { smallWords } from './small-words.ts';
import { shortestPrefix, wordsIn } from './tokens.ts';

export interface QueryWord {
  text: string;
  /** Whether some entry holds it as typed. */
  known: boolean;
  /** Every spelling one slip away. */
  slips: string[];
  /** Those of them that some entry holds. */
  corrections: string[];
}

export interface TradeRead {
  /** Several when the words name several, as "électro" does. */
  tradeIds: string[];
  words: QueryWord[];
}

const endings: [RegExp, string][] = [
  [/(?<=...)s$/, ''],
  [/(euse|eure)$/, 'eur'],
  [/trice$/, 'teur'],
  [/(?<=ien)ne$|(?<=^chef)fe$|(?<=ier|ant|nd|al|el|in)e$/, ''],
];

/** The same for both genders and numbers. */
function stemOf(word: string): string {
  return endings.reduce((stem, [ending, instead]) => stem.replace(ending, instead), word);
}

/** The words by which a name is recognised. "Stand-in" needs its small one. */
function tellingWords(name: string): string[] {
  const words = wordsIn(name);
  const telling = words.filter((word) => !smallWords.has(word));
  return telling.length > 1 ? telling : words;
}

const labelsPerTrade = 3;
const names = trades.flatMap(({ id }) =>
  tradeNames(id).map((name, at) => ({
    id,
    stems: tellingWords(name).map(stemOf),
    letters: wordsIn(name).join(''),
    isAlias: at >= labelsPerTrade,
  })),
);
const namesByFirstStem = Map.groupBy(names, ({ stems }) => stems[0]);
const wordsOfTrades = new Set(trades.flatMap(({ id }) => tradeNames(id).flatMap(wordsIn)));
const stemsAmong = (words: string[]): string[] => words.filter((word) => wordsOfTrades.has(word)).map(stemOf);
const namesByLetters = Map.groupBy(names, ({ letters }) => letters);

const wordsByTrade = new Map(trades.map(({ id }) => [id, wordsIn(tradeNames(id).join(' '))]));
const labelsByTrade = new Map(trades.map(({ id }) => [id, tradeNames(id).slice(0, labelsPerTrade).map(tellingWords)]));

/** Every word of its labels and its slang. */
export const tradeWords = (id: string): string[] => wordsByTrade.get(id) ?? [];
/** The telling words of each of its labels. */
export const labelsOf = (id: string): string[][] => labelsByTrade.get(id) ?? [];

interface Reading {
  id: string;
  words: QueryWord[];
  score: number;
}

function scoreOf(words: QueryWord[], flaws: number, isAlias: boolean): number {
  return words.length * 100 - flaws * 10 - Number(isAlias);
}

/** With a space too few or too many: "chefop", "glass blower". */
function respaced(query: QueryWord[]): Reading[] {
  const runs = query.flatMap((word, at) => [[word], ...(at > 0 ? [query.slice(at - 1, at + 1)] : [])]);
  return runs.flatMap((words) => {
    const letters = words.map(({ text }) => text).join('');
    const named = letters.length > 5 ? namesByLetters.get(letters) : undefined;
    return (named ?? []).map(({ id, isAlias }) => ({ id, words, score: scoreOf(words, 1, isAlias) }));
  });
}

/** The trade that takes up the most words, in any order; then the one spelt best; then a label before slang. */
export function readTrade(query: QueryWord[]): TradeRead | undefined {
  const typed = query.map((word) => ({
    word,
    stem: stemOf(word.text),
    slips: word.text.length > 3 || !word.known ? stemsAmong(word.slips) : [],
  }));
  const last = typed.at(-1);
  const candidates = [...new Set(typed.flatMap(({ stem, slips }) => [stem, ...slips]))];

  const readings = candidates
    .flatMap((stem) => namesByFirstStem.get(stem) ?? [])
    .flatMap(({ id, stems, isAlias }) => {
      const free = new Set(typed);
      let flaws = 0;
      for (const stem of stems) {
        const exact = free.values().find((each) => each.stem === stem);
        // Alone, a word that is in use means itself: Porter is not a potter.
        const close = free.values().find((each) => {
          const { text, known } = each.word;
          if (stems.length === 1) return !known && text.length > 4 && each.slips.includes(stem);
          return each.slips.includes(stem) || (each === last && text.length >= shortestPrefix && stem.startsWith(text));
        });
        const taken = exact ?? close;
        if (!taken) return [];
        free.delete(taken);
        if (!exact) flaws += 1;
      }
      const words = typed.filter((each) => !free.has(each)).map(({ word }) => word);
      return { id, words, score: scoreOf(words, flaws, isAlias) };
    })
    .concat(respaced(query))
    .sort((a, b) => b.score - a.score);

  const [best] = readings;
  if (!best) return undefined;
  const equals = readings.filter(
    ({ score, words }) => score === best.score && words.every((word) => best.words.includes(word)),
  );
  return { tradeIds: [...new Set(equals.map(({ id }) => id))], words: best.words };
}
