import { foldWords } from '@coulisses/contract/rules/fold';

// An entry is one bag of tokens. A folded word has only letters and digits, so typed text can never be taken for
// a marked token, nor for either engine's query syntax.

const longestWord = 60;
const longestName = 200;

export type Facets = Record<string, string | string[] | undefined>;

export function wordsOf(text: string): string[] {
  return [...new Set(foldWords(text).map((word) => word.slice(0, longestWord).toWellFormed()))];
}

export function nameWordToken(word: string): string {
  return `^${word}`;
}

export function wholeNameToken(name: string): string {
  return `==${foldWords(name).join('_').slice(0, longestName).toWellFormed()}`;
}

/** Facet values are ids and enum members, already checked by the contract. */
export function facetTokens(facets: Facets): string[] {
  return Object.entries(facets).flatMap(([name, values = []]) =>
    [values].flat().map((value) => `=${name}=${value}`.toLowerCase()),
  );
}
