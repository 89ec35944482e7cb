import type { Language } from '../core/language.ts';
import { fold, foldWords } from '../rules/fold.ts';
import { acrossFieldsTrades } from './across-fields.ts';
import { architectureTrades } from './architecture.ts';
import { cinemaTrades } from './cinema.ts';
import { literatureTrades } from './literature.ts';
import { musicTrades } from './music.ts';
import { performingArtsTrades } from './performing-arts.ts';
import { sculptureTrades } from './sculpture.ts';
import type { Trade } from './trade.ts';
import { visualArtsTrades } from './visual-arts.ts';

export const trades: Trade[] = [
  ...performingArtsTrades,
  ...cinemaTrades,
  ...musicTrades,
  ...visualArtsTrades,
  ...literatureTrades,
  ...architectureTrades,
  ...sculptureTrades,
  ...acrossFieldsTrades,
];

export const tradesById: ReadonlyMap<string, Trade> = new Map(trades.map((trade) => [trade.id, trade]));

export const tradeForms = ['feminine', 'masculine', 'both'] as const;
export type TradeForm = (typeof tradeForms)[number];

export function tradeLabel(id: string, language: Language, form: TradeForm = 'both'): string {
  const trade = tradesById.get(id);
  if (!trade) return '';
  if (language === 'en') return trade.english;
  return form === 'both' ? bothForms(trade) : trade[form];
}

/** "Régisseuse / régisseur lumière": the words that end both forms are written once. */
function bothForms({ feminine, masculine }: Trade): string {
  if (feminine === masculine) return feminine;
  const first = feminine.split(' ');
  const second = masculine.split(' ');
  let shared = 0;
  while (shared < first.length - 1 && first.at(-1 - shared) === second.at(-1 - shared)) shared += 1;
  return `${first.slice(0, first.length - shared).join(' ')} / ${masculine.charAt(0).toLowerCase()}${masculine.slice(1)}`;
}

/** Every way of naming a trade, labels first. */
export function tradeNames(id: string): string[] {
  const trade = tradesById.get(id);
  return trade ? [trade.english, trade.feminine, trade.masculine, ...trade.aliases] : [];
}

let foldedNames: Map<Trade, string[]> | undefined;

/** The trades that a typed text could mean, best first. An empty text gives them all. */
export function findTrades(typed: string): Trade[] {
  if (typed.trim() === '') return trades;
  const words = foldWords(typed);
  if (words.length === 0) return [];
  foldedNames ??= new Map(trades.map((trade) => [trade, tradeNames(trade.id).map(fold)]));
  return [...foldedNames]
    .map(([trade, names]) => ({ trade, rank: Math.min(...names.map((name, at) => rankOf(name, words, at > 2))) }))
    .filter(({ rank }) => Number.isFinite(rank))
    .sort((a, b) => a.rank - b.rank)
    .map(({ trade }) => trade);
}

function rankOf(name: string, words: string[], isAlias: boolean): number {
  const query = words.join(' ');
  const penalty = isAlias ? 1 : 0;
  if (name === query) return penalty;
  if (name.startsWith(query)) return 2 + penalty;
  return words.every((word) => ` ${name}`.includes(` ${word}`)) ? 4 + penalty : Number.POSITIVE_INFINITY;
}
