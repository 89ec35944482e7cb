import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { line, paragraphs } from '../core/values.ts';
import { fitsIn, textLength } from './text-length.ts';

const seeded = { seed: 1, numRuns: 300 };
const characters = fc.array(
  fc.constantFrom('a', 'é', 'e\u0301', 'œ', '👩‍🎨', '👨‍👩‍👧‍👦', '🇫🇷', '👍🏽', '舞', '한', 'ệ'),
  {
    maxLength: 60,
  },
);
const bio = paragraphs({ max: 500 });

test('499 letters and 👩‍🎨 make 500 characters, and one more letter is too many', () => {
  const text = `${'a'.repeat(499)}👩‍🎨`;
  expect([bio.safeParse(text).success, bio.safeParse(`${text}a`).success]).toEqual([true, false]);
});

test('characters are counted as a reader counts them, however they are encoded or padded', () =>
  fc.assert(
    fc.property(characters, fc.constantFrom('NFC', 'NFD'), (parts, form) => {
      const text = ` ${parts.join('').normalize(form)}\r\n`;
      expect(textLength(text)).toBe(parts.length);
      expect(paragraphs({ max: parts.length }).parse(text)).toBe(parts.join('').normalize('NFC'));
      if (parts.length > 0) expect(fitsIn(text, parts.length - 1)).toBe(false);
    }),
    seeded,
  ));

test('a line end counts once and is stored as LF, or as a space on one line', () => {
  expect(textLength('a\r\nb\rc\nd')).toBe(7);
  expect(bio.parse('a\r\n\r\nb')).toBe('a\n\nb');
  expect(line({ max: 10 }).parse('a\r\n\tb\u2028c\u0085d')).toBe('a b c d');
});

test('one character cannot carry unbounded bytes', () => {
  expect(fitsIn(Array(400).fill('👩').join('\u200d'), 10)).toBe(false);
  expect(bio.safeParse(`e${'\u0301'.repeat(100)}`).success).toBe(false);
});

test('accepted text is storable, and is accepted again unchanged', () => {
  const awkward = fc.constantFrom('\0', '\ud800', '\udc00', '\r', '\n', '\t', ' ', '\u0085', '\u0301', '\ufeff', 'e');
  const anyText = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 1 })), maxLength: 8 });
  return fc.assert(
    fc.property(anyText, fc.constantFrom(line, paragraphs), (text, kind) => {
      const schema = kind({ max: 20 });
      const { data } = schema.safeParse(text);
      fc.pre(data !== undefined);
      expect([data.isWellFormed(), data.includes('\0'), schema.parse(data)]).toEqual([true, false, data]);
    }),
    seeded,
  );
});

test.for(['', ' \n', '\u200b', '\u200d\u2060', '\u3164', '\u00ad'])('%j does not fill a required field', (blank) => {
  expect(line({ min: 1, max: 80 }).safeParse(blank).success).toBe(false);
});
