import { countGraphemes } from 'unicode-segmenter/grapheme';

/** One grapheme can stack any number of accents, so length alone would not bound what is stored. */
const bytesPerCharacter = 32;

export function normaliseText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Characters as a reader counts them: 👩‍🎨 is one. */
export function textLength(text: string): number {
  return countGraphemes(normaliseText(text));
}

export function fitsIn(text: string, maxCharacters: number): boolean {
  if (text.length <= maxCharacters) return true;
  return (
    new TextEncoder().encode(text).length <= maxCharacters * bytesPerCharacter && textLength(text) <= maxCharacters
  );
}
