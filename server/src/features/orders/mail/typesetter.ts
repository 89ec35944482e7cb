import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

interface Typeface {
  bytes: Buffer;
  font: Font;
}

function load(file: string): Typeface {
  const bytes = readFileSync(resolve(file));
  return { bytes, font: create(bytes) as Font };
}

/** Inter has the Latin, Greek and Cyrillic alphabets. Europe has two more. */
const sans = (weight: number, style: string): Typeface[] => [
  load(`@expo-google-fonts/inter/${weight}${style}/Inter_${weight}${style}.ttf`),
  ...['armenian', 'georgian'].map((script) =>
    load(`@fontsource/noto-sans-${script}/files/noto-sans-${script}-${script}-${weight}-normal.woff`),
  ),
];

const bold = sans(600, 'SemiBold');
const families = {
  regular: sans(400, 'Regular'),
  bold,
  serif: [load('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'), ...bold],
};

export interface Style {
  family: keyof typeof families;
  size: number;
  colour: string;
  spacing?: number;
}

const hasGlyph = ({ font }: Typeface, character: string): boolean =>
  font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

/** A whole word keeps to one typeface where it can. What no typeface has, such as an emoji, is left out. */
function runsOf(word: string, typefaces: Typeface[]): { text: string; typeface: Typeface }[] {
  const whole = typefaces.find((typeface) => [...word].every((character) => hasGlyph(typeface, character)));
  if (whole) return [{ text: word, typeface: whole }];
  return [...word].length > 1 ? [...word].flatMap((character) => runsOf(character, typefaces)) : [];
}

/** Sets a paragraph, changing typeface where the alphabet does, and returns the height of the next line. */
export function setText(
  pdf: PDFKit.PDFDocument,
  text: string,
  { family, size, colour, spacing = 0 }: Style,
  box: { x: number; y: number; width: number },
): number {
  const leading = size * 1.3;
  const options = { characterSpacing: spacing, lineBreak: false, baseline: 'alphabetic' } as const;
  let [x, y] = [box.x, box.y];
  pdf.fontSize(size).fillColor(colour);

  function place({ text: run, typeface }: ReturnType<typeof runsOf>[number]): void {
    pdf.font(typeface.bytes);
    const width = pdf.widthOfString(run.trimEnd(), options);
    if (width > box.width && [...run].length > 1) {
      for (const character of run) place({ text: character, typeface });
      return;
    }
    if (x + width > box.x + box.width) [x, y] = [box.x, y + leading];
    pdf.text(run, x, y + size, options);
    x += pdf.widthOfString(run, options) + spacing;
  }

  for (const word of text.split(/(?<= )/)) runsOf(word, families[family]).forEach(place);
  return y + leading;
}
