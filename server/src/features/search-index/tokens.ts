import { foldWords } from '@coulisses/contract/rules/fold';

// An entry is one bag of tokens. A folded word has only letters and digits, so typed text can never be taken for
// a marked token, nor for either engine's query syntax.

const longestWord = 60;
const longestName = 200;

/** A shorter beginning is shared by too many words to look up, so names hold theirs as tokens. */
export const shortestPrefix = 3;

export type Facets = Record<string, string | string[] | undefined>;

export function wordsIn(text: string): string[] {
  return foldWords(text).map((word) => word.slice(0, longestWord).toWellFormed());
}

export function nameWordToken(word: string): string {
  return `^${word}`;
}

export function nameStartToken(letters: string): string {
  return `^^${letters}`;
}

export function wholeNameToken(words: string[]): string {
  return `==${words.toSorted().join('_').slice(0, longestName).toWellFormed()}`;
}

/** A name's words, and each two run together, since "Le Goff" and "N’Diaye" are also typed as one. */
export function nameWords(name: string): string[] {
  const words = wordsIn(name);
  return [...words, ...words.slice(1).map((word, at) => words[at] + word)];
}

export function nameTokens(name: string): string[] {
  const words = wordsIn(name);
  const starts = words.flatMap((word) => [word.slice(0, 1), word.slice(0, 2)].filter((start) => start.isWellFormed()));
  return [
    wholeNameToken(words),
    ...starts.map(nameStartToken),
    ...nameWords(name).flatMap((word) => [word, nameWordToken(word)]),
  ];
}

/** The words of the name, back from an entry's tokens. */
export function nameWordsAmong(tokens: string): string[] {
  return tokens.split(' ').flatMap((token) => /^\^([^^]+)$/.exec(token)?.[1] ?? []);
}

/** A facet's value is an id or an enum member. */
export function facetToken(name: string, value: string): string {
  return `=${name}=${value.replace(/[^\w-]/g, '_')}`.toLowerCase();
}

export function facetTokens(facets: Facets): string[] {
  return Object.entries(facets).flatMap(([name, values = []]) =>
    [values].flat().map((value) => facetToken(name, value)),
  );
}
