import { buffer } from 'node:stream/consumers';
import { type Language, translate } from '@coulisses/contract/core/language';
import { palettes } from '@coulisses/contract/core/look';
import { nameUnprintable } from '@coulisses/contract/portfolios';
import PDFDocument from 'pdfkit';
import { layOut, type Style, unprintableLetters } from '../../platform/pdf/typesetter.ts';
import { Refusal } from '../../platform/refusal.ts';
import { type Chapter, type Dossier, filled, type Line, pieceLine } from './dossier.ts';

export interface CvSheet {
  dossier: Dossier;
  isAbridged: boolean;
  language: Language;
  addresses: { text: string; url: string }[];
  /** JPEGs by image id: the portrait, and the covers of the works that get a picture. */
  pictures: Record<string, Uint8Array>;
}

const phrases = {
  abridged: {
    en: 'This CV is shortened. The profile on Coulisses has every entry in full.',
    fr: 'Ce CV est abrégé. Le profil sur Coulisses en donne tout le détail.',
  },
  lettersMissing: {
    en: 'Words in a script that this CV cannot print are left out. The profile on Coulisses has them.',
    fr: 'Les mots d’une écriture que ce CV ne sait pas imprimer sont omis. Ils figurent sur le profil Coulisses.',
  },
};

const { ink, muted, hairline, accent, confirmed } = palettes.light;

const styles = {
  name: { family: 'serif', size: 30, colour: ink },
  calling: { family: 'bold', size: 11, colour: accent },
  address: { family: 'regular', size: 9, colour: muted },
  about: { family: 'regular', size: 10.5, colour: ink },
  chapter: { family: 'bold', size: 8.5, colour: accent, spacing: 0.8 },
  when: { family: 'regular', size: 9, colour: muted },
  title: { family: 'serif', size: 11.5, colour: ink },
  text: { family: 'regular', size: 9.5, colour: ink },
  note: { family: 'regular', size: 9, colour: muted },
  confirmed: { family: 'bold', size: 8, colour: confirmed },
  small: { family: 'regular', size: 7.5, colour: muted },
} satisfies Record<string, Style>;

const a4 = { width: 595.28, height: 841.89 };
const margin = 48;
const width = a4.width - 2 * margin;
const foot = a4.height - 52;
const yearsWidth = 100;
const column = { x: margin + yearsWidth, width: width - yearsWidth };
const [portraitSide, markWidth, stripHeight] = [84, 56, 104];

/** A document, and how far down its last page the text has come. */
interface Flow {
  pdf: PDFKit.PDFDocument;
  y: number;
}

export function cvPdf(sheet: CvSheet): Promise<Buffer> {
  const { dossier, language } = sheet;
  const lost = unprintableLetters(dossier.name);
  if (lost.length > 0 && lost.length === new Set(dossier.name.match(/\p{L}/gu)).size)
    throw new Refusal(nameUnprintable);
  const info = { Title: `${dossier.name}, CV`, Author: dossier.name, Creator: 'Coulisses' };
  const pdf = new PDFDocument({ size: 'A4', margin: 0, font: '', bufferPages: true, lang: language, info });
  const flow = { pdf, y: margin };
  drawHeading(flow, sheet);
  drawOmissions(flow, sheet);
  drawStrip(flow, sheet);
  const works = { title: dossier.piecesTitle, lines: dossier.pieces.map(pieceLine) };
  for (const chapter of filled([works, ...dossier.chapters])) drawChapter(flow, chapter);
  numberPages(pdf, dossier.name);
  pdf.end();
  return buffer(pdf);
}

function makeRoom(flow: Flow, height: number): void {
  if (flow.y + height <= foot) return;
  flow.pdf.addPage();
  flow.y = margin;
}

const heightOf = ({ pdf }: Flow, text: string, style: Style, room: number): number =>
  layOut(pdf, text, style, { x: 0, y: 0, width: room }).bottom;

const widthOf = ({ pdf }: Flow, text: string, style: Style): number =>
  layOut(pdf, text, style, { x: 0, y: 0, width: Number.POSITIVE_INFINITY }).right;

/** A page breaks between paragraphs, never inside one. */
function write(flow: Flow, text: string, style: Style, box: { x: number; width: number }): void {
  for (const paragraph of text.split('\n').filter((line) => line.trim())) {
    const words = paragraph.replace(/[^\S\u00a0\u202f]+/g, ' ');
    makeRoom(flow, heightOf(flow, words, style, box.width));
    const set = layOut(flow.pdf, words, style, { ...box, y: flow.y });
    set.draw();
    flow.y = set.bottom + 1.5;
  }
}

function drawHeading(flow: Flow, { dossier, addresses, pictures }: CvSheet): void {
  const { pdf } = flow;
  const portrait = pictures[dossier.pictureId ?? ''];
  const box = { x: margin, width: portrait ? width - portraitSide - 20 : width };
  if (portrait) {
    const [x, radius] = [margin + width - portraitSide, portraitSide / 2];
    pdf
      .save()
      .circle(x + radius, margin + radius, radius)
      .clip();
    pdf.image(Buffer.from(portrait), x, margin, {
      cover: [portraitSide, portraitSide],
      align: 'center',
      valign: 'center',
    });
    pdf.restore();
  }
  const fitting = (0.98 * styles.name.size * box.width) / widthOf(flow, dossier.name, styles.name);
  write(flow, dossier.name, { ...styles.name, size: Math.max(20, Math.min(styles.name.size, fitting)) }, box);
  write(flow, `${dossier.calling} · ${dossier.city}`, styles.calling, box);
  flow.y += 6;
  drawAddresses(flow, addresses, box.width);
  flow.y = Math.max(flow.y, portrait ? margin + portraitSide : 0) + 12;
  write(flow, dossier.about, styles.about, { x: margin, width });
}

function drawOmissions(flow: Flow, { dossier, isAbridged, language }: CvSheet): void {
  const lacksLetters = unprintableLetters(JSON.stringify(dossier)).length > 0;
  for (const phrase of [isAbridged && phrases.abridged, lacksLetters && phrases.lettersMissing]) {
    if (phrase) write(flow, translate(phrase, language), styles.note, { x: margin, width });
  }
}

/** Side by side, as many to a line as fit. */
function drawAddresses(flow: Flow, addresses: CvSheet['addresses'], room: number): void {
  const leading = 13;
  let x = margin + room;
  for (const { text, url } of addresses) {
    const shown = text.length > 60 ? `${text.slice(0, 59)}…` : text;
    const length = widthOf(flow, shown, styles.address);
    if (x + length > margin + room) [x, flow.y] = [margin, flow.y + leading];
    layOut(flow.pdf, shown, styles.address, { x, y: flow.y - leading, width: a4.width }).draw();
    // A link in a PDF is ASCII.
    flow.pdf.link(x, flow.y - leading, length, leading, URL.parse(url)?.href ?? encodeURI(url));
    x += length + 16;
  }
}

/** The latest works side by side, at one height and uncropped. */
function drawStrip(flow: Flow, { dossier, pictures }: CvSheet): void {
  const gap = 10;
  const covers = dossier.pieces.flatMap(({ title, images: [image] }) => {
    const bytes = pictures[image?.id ?? ''];
    return image && bytes ? { title, bytes, ratio: Math.min(3, Math.max(0.5, image.width / image.height)) } : [];
  });
  if (covers.length === 0) return;
  const ratios = covers.reduce((sum, { ratio }) => sum + ratio, 0);
  const height = Math.min(stripHeight, (column.width - gap * (covers.length - 1)) / ratios);
  flow.y += 14;
  makeRoom(flow, height + 60);
  const top = flow.y;
  let { x } = column;
  for (const { title, bytes, ratio } of covers) {
    flow.pdf.image(Buffer.from(bytes), x, top, { fit: [height * ratio, height], valign: 'bottom' });
    const caption = layOut(flow.pdf, title, styles.small, { x, y: top + height + 4, width: height * ratio });
    caption.draw();
    flow.y = Math.max(flow.y, caption.bottom);
    x += height * ratio + gap;
  }
}

/** What must stay on one page: the title, its detail and the first paragraph. */
function openingHeight(flow: Flow, { title, detail, description = '' }: Line): number {
  const first = description.split('\n', 1)[0];
  return (
    heightOf(flow, title, styles.title, column.width - markWidth) +
    heightOf(flow, detail, styles.text, column.width) +
    (first ? heightOf(flow, first, styles.note, column.width) : 0) +
    5
  );
}

function drawChapter(flow: Flow, { title, lines = [], words }: Chapter): void {
  const list = words?.join('\u00a0· ') ?? '';
  flow.y += 9;
  makeRoom(flow, lines[0] ? 26 + openingHeight(flow, lines[0]) : 8 + heightOf(flow, list, styles.text, column.width));
  flow.pdf
    .moveTo(margin, flow.y)
    .lineTo(margin + width, flow.y)
    .lineWidth(0.75)
    .stroke(hairline);
  flow.y += 8;
  const heading = layOut(flow.pdf, title.toUpperCase(), styles.chapter, {
    x: margin,
    y: flow.y + 1,
    width: yearsWidth,
  });
  heading.draw();
  if (words) write(flow, list, styles.text, column);
  else flow.y = heading.bottom + 4;
  for (const [at, line] of lines.entries()) drawLine(flow, line, at === 0 ? 0 : 4);
}

function drawLine(flow: Flow, line: Line, gapAbove: number): void {
  flow.y += gapAbove;
  makeRoom(flow, openingHeight(flow, line));
  const { pdf, y } = flow;
  const onBaseline = (style: Style): number => y + styles.title.size - style.size;
  layOut(pdf, line.when, styles.when, { x: margin, y: onBaseline(styles.when), width: yearsWidth }).draw();
  write(flow, line.title, styles.title, { ...column, width: column.width - markWidth });
  const x = column.x + widthOf(flow, line.title, styles.title) + 8;
  const fitsBeside = x + widthOf(flow, line.detail, styles.text) < margin + width - (line.confirmed ? markWidth : 0);
  if (fitsBeside) layOut(pdf, line.detail, styles.text, { x, y: onBaseline(styles.text), width }).draw();
  else write(flow, line.detail, styles.text, column);
  if (line.confirmed) {
    const box = { x: margin + width - markWidth + 4, y: onBaseline(styles.confirmed), width: markWidth };
    layOut(pdf, `✓ ${line.confirmed}`, styles.confirmed, box).draw();
  }
  write(flow, line.description ?? '', styles.note, column);
}

function numberPages(pdf: PDFKit.PDFDocument, name: string): void {
  const { count } = pdf.bufferedPageRange();
  if (count === 1) return;
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(page);
    layOut(pdf, `${name} · ${page + 1} / ${count}`, styles.small, { x: margin, y: a4.height - 36, width }).draw();
  }
}
