import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

interface Typeface {
  file: string;
  bytes: Buffer;
  font: Font;
}

function load(file: string): Typeface {
  const bytes = readFileSync(resolve(file));
  return { file, bytes, font: create(bytes) as Font };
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

/** By name, since PDFKit would otherwise parse the file again for each word. */
const use = (pdf: PDFKit.PDFDocument, { file, bytes }: Typeface, size: number): PDFKit.PDFDocument =>
  pdf.registerFont(file, bytes).font(file, size);

interface Run {
  text: string;
  typeface: Typeface;
}

/** A whole word keeps to one typeface where it can. What no typeface has, such as an emoji, is left out. */
function runsOf(word: string, typefaces: Typeface[]): Run[] {
  const whole = typefaces.find((typeface) => [...word].every((character) => hasGlyph(typeface, character)));
  if (whole) return [{ text: word, typeface: whole }];
  return [...word].length > 1 ? [...word].flatMap((character) => runsOf(character, typefaces)) : [];
}

/** The letters of a text that no typeface has, and that `layOut` leaves out. */
export function unprintableLetters(text: string): string[] {
  const letters = new Set(text.match(/\p{L}/gu));
  return [...letters].filter((letter) => !families.regular.some((typeface) => hasGlyph(typeface, letter)));
}

interface Box {
  x: number;
  y: number;
  width: number;
}

export interface Paragraph {
  /** Where the next line would start. */
  bottom: number;
  /** Where the last line ends. */
  right: number;
  draw(): void;
}

/** Breaks a text into lines, changing typeface where the alphabet does. */
export function layOut(
  pdf: PDFKit.PDFDocument,
  text: string,
  { family, size, colour, spacing = 0 }: Style,
  box: Box,
): Paragraph {
  const leading = size * 1.3;
  const options = { characterSpacing: spacing, lineBreak: false, baseline: 'alphabetic' } as const;
  const placed: (Run & { x: number; y: number })[] = [];
  let { x, y } = box;

  function place(run: Run): void {
    // Measured as it is drawn, with its space: shaping a word is the costly part, and PDFKit keeps each that it has shaped.
    const advance = use(pdf, run.typeface, size).widthOfString(run.text, options);
    const width = run.text.endsWith(' ') ? advance - pdf.widthOfString(' ', options) - spacing : advance;
    if (width > box.width && [...run.text].length > 1) {
      for (const character of run.text) place({ ...run, text: character });
      return;
    }
    if (x + width > box.x + box.width) [x, y] = [box.x, y + leading];
    // Each piece drawn costs far more than its letters do, so a line is drawn in as few as it can be.
    const last = placed.at(-1);
    if (last?.y === y && last.typeface === run.typeface) last.text += run.text;
    else placed.push({ ...run, x, y });
    x += advance + spacing;
  }

  for (const word of text.split(/(?<= )/)) runsOf(word, families[family]).forEach(place);
  return {
    bottom: y + leading,
    right: x,
    draw() {
      for (const run of placed)
        use(pdf, run.typeface, size)
          .fillColor(colour)
          .text(run.text, run.x, run.y + size, options);
    },
  };
}
