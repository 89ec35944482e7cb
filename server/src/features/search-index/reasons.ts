import type { City } from '@coulisses/contract/cities';
import { type Explained, type Reason, reasonKinds } from '@coulisses/contract/search-query';
import { cityById, placeNames } from '../cities/gazetteer.ts';
import { distanceKm } from './area.ts';
import { labelsOf, type QueryWord, tradeWords } from './read-trade.ts';
import { smallWords } from './small-words.ts';
import { nameWords, wordsIn } from './tokens.ts';

const mostReasons = 3;
const wordsBefore = 4;
const wordsInExcerpt = 12;

export interface Sought {
  words: QueryWord[];
  tradeIds: string[];
}

export function soughtIn(words: QueryWord[], tradeIds: string[]): Sought {
  const telling = words.filter(({ text }) => !smallWords.has(text));
  return { words: telling.length > 0 ? telling : words, tradeIds };
}

function answers({ text, corrections }: QueryWord, words: string[], forgiving: boolean): boolean {
  return words.some((word) => word.startsWith(text) || (forgiving && corrections.includes(word)));
}

/** The first passages that hold what was sought. A trade's passage has its id as its text. */
function reasonsFor({ words, tradeIds }: Sought, passages: Reason[]): Reason[] {
  const open = new Set(words);
  const labels = tradeIds.flatMap(labelsOf);
  const practised = passages.filter(({ kind, text }) => kind === 'trade' && tradeIds.includes(text));
  const reasons = new Map(practised.map((passage) => [passage, passage]));

  for (const held of practised.map(wordsOf)) for (const word of open) if (answers(word, held, true)) open.delete(word);
  const folded: string[][] = [];
  for (const forgiving of [false, true]) {
    for (const [at, passage] of passages.entries()) {
      if (open.size === 0) break;
      folded[at] ??= wordsOf(passage);
      const held = folded[at];
      const answered = [...open].filter((word) => answers(word, held, forgiving));
      const label = practised.length === 0 ? labels.find((all) => all.every((word) => held.includes(word))) : undefined;
      if (answered.length === 0 && !label) continue;
      for (const word of answered) open.delete(word);
      const isKey = (found: string[]): boolean =>
        answered.some((word) => answers(word, found, forgiving)) || found.includes(label?.[0] ?? '');
      if (!reasons.has(passage)) reasons.set(passage, { ...passage, text: excerpt(passage.text, isKey) });
    }
  }
  return [...reasons.values()].slice(0, mostReasons);
}

function wordsOf({ kind, text }: Reason): string[] {
  if (kind === 'trade') return tradeWords(text);
  return kind === 'name' ? nameWords(text) : wordsIn(text);
}

function excerpt(text: string, isKey: (words: string[]) => boolean): string {
  const chunks = text.split(/\s+/);
  if (chunks.length <= wordsInExcerpt) return chunks.join(' ');
  const start = Math.max(0, chunks.findIndex((chunk) => isKey(wordsIn(chunk))) - wordsBefore);
  const end = start + wordsInExcerpt;
  return `${start > 0 ? '…' : ''}${chunks.slice(start, end).join(' ')}${end < chunks.length ? '…' : ''}`;
}

export function explain(
  { sought, centre }: { sought: Sought; centre: City | undefined },
  cityId: string | undefined,
  passages: Reason[],
): Explained {
  const city = centre && cityId ? cityById(cityId, 'en') : undefined;
  const distance = centre && city ? Math.round(distanceKm(centre, city)) : null;
  if (sought.words.length + sought.tradeIds.length === 0) return { reasons: [], distanceKm: distance };
  const names = cityId ? placeNames(cityId).map((text) => ({ kind: 'city' as const, text })) : [];
  const inOrder = [...passages, ...names].sort((a, b) => reasonKinds.indexOf(a.kind) - reasonKinds.indexOf(b.kind));
  return { reasons: reasonsFor(sought, inOrder), distanceKm: distance };
}
