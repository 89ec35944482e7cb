/** Values with the words that name them, the most telling first. */
export type Vocabulary<Value> = [Value, RegExp][];

export function allNamed<Value>(vocabulary: Vocabulary<Value>, text: string): Value[] {
  return vocabulary.flatMap(([value, words]) => (words.test(text) ? [value] : []));
}

export function firstNamed<Value>(vocabulary: Vocabulary<Value>, text: string): Value | undefined {
  return vocabulary.find(([, words]) => words.test(text))?.[0];
}
