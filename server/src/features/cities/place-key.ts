import { foldWords } from '@coulisses/contract/rules/fold';

const abbreviations: Record<string, string> = { saint: 'st', sainte: 'ste' };

/** How a place name is looked up: "Saint-Étienne" and "st etienne" give the same key. */
export function placeKey(name: string): string {
  const words = foldWords(name);
  return words
    .map((word, at) => (at < words.length - 1 && Object.hasOwn(abbreviations, word) ? abbreviations[word] : word))
    .join(' ');
}
