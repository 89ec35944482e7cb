import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, foldWords } from './fold.ts';

const seeded = { seed: 1, numRuns: 500 };

test.for([
  ['Élodie', 'elodie'],
  ['E\u0301lodie', 'elodie'],
  ['Chœur d’Été', 'choeur d ete'],
  ["choeur d'ete", 'choeur d ete'],
  ['Chœur dʼÉté', 'choeur d ete'],
  ['Saint‑Étienne', 'saint etienne'],
  ['LÆTITIA Søren Łukasz Straße STRAẞE', 'laetitia soren lukasz strasse strasse'],
  ['İstanbul Işık', 'istanbul isik'],
  ['ﬁlm ＡＢ', 'film ab'],
  ['choré\u00adgraphe', 'choregraphe'],
  ['ΟΔΥΣΣΕΑΣ Οδυσσέας', 'οδυσσεασ οδυσσεασ'],
  ['% _ " \' * \\', ''],
])('%s folds to “%s”', ([text, folded]) => {
  expect(fold(text)).toBe(folded);
});

test('any text folds to plain words, which fold to themselves', () =>
  fc.assert(
    fc.property(
      fc.string({ unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constant(' ')) }),
      (text) => {
        for (const word of foldWords(text)) expect(word).toMatch(/^[\p{L}\p{N}]+$/u);
        expect(fold(fold(text))).toBe(fold(text));
      },
    ),
    seeded,
  ));

test('case and composition never matter, and the start of a word folds to the start of its fold', () => {
  const letter = fc.constantFrom(...'aAéÉèçÇœŒæÆøØłŁßñğışİžșțþðσςάяЙ');
  return fc.assert(
    fc.property(fc.string({ unit: letter }), fc.string({ unit: letter }), (start, rest) => {
      const word = start + rest;
      for (const form of [word.toUpperCase(), word.toLowerCase(), word.normalize('NFD')]) {
        expect(fold(form)).toBe(fold(word));
      }
      expect(fold(word)).toBe(fold(start) + fold(rest));
    }),
    seeded,
  );
});
