import { buffer } from 'node:stream/consumers';
import { palettes } from '@coulisses/contract/core/look';
import PDFDocument from 'pdfkit';
import { qrPath } from './qr-path.ts';
import type { TicketFace } from './ticket-face.ts';
import { type Style, setText } from './typesetter.ts';

const { background, surface, ink, muted, hairline, accent } = palettes.light;

const styles = {
  brand: { family: 'serif', size: 15, colour: accent },
  eyebrow: { family: 'bold', size: 8.5, colour: muted, spacing: 0.5 },
  strong: { family: 'bold', size: 11.5, colour: ink },
  quiet: { family: 'regular', size: 9.5, colour: muted },
  serial: { family: 'serif', size: 18, colour: ink },
} satisfies Record<string, Style>;

/** A5: it fills a phone's screen, and prints on A4 or Letter. */
const page = { width: 419.53, height: 595.28, margin: 36 };
const width = page.width - 2 * page.margin;
const stubTop = 384;
const qrSide = 160;

/** A page for each place. */
export function ticketPdf(faces: TicketFace[]): Promise<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: '',
    info: { Title: faces[0]?.title, Creator: 'Coulisses' },
  });
  for (const face of faces) {
    pdf.addPage({ size: [page.width, page.height], margin: 0 });
    drawShow(pdf, face);
    drawStub(pdf, face);
  }
  pdf.end();
  return buffer(pdf);
}

function drawShow(pdf: PDFKit.PDFDocument, face: TicketFace): void {
  const x = page.margin;
  const lines: [string, Style, number][] = [
    [face.organiser.toUpperCase(), styles.eyebrow, 4],
    [face.title, { family: 'serif', size: face.title.length > 44 ? 19 : 30, colour: ink }, 16],
    [face.day, styles.strong, 1],
    [face.hours, styles.quiet, 12],
    [face.venue, styles.strong, 1],
    [face.address, styles.quiet, 12],
    [face.holder, styles.strong, 1],
  ];
  // Texts near their limits would run into the stub, so everything above it shrinks with their length.
  const scale = lines.reduce((sum, [text]) => sum + text.length, 0) > 380 ? 0.78 : 1;
  pdf.rect(0, 0, page.width, stubTop).fill(background);
  pdf.rect(0, 0, page.width, 6).fill(accent);
  setText(pdf, 'Coulisses', styles.brand, { x, y: 30, width });
  pdf
    .moveTo(x, 62)
    .lineTo(x + width, 62)
    .lineWidth(0.75)
    .stroke(hairline);
  let y = 84;
  lines.splice(-1, 0, [face.labels.holder, styles.quiet, 0]);
  for (const [text, style, gap] of lines) {
    y = setText(pdf, text, { ...style, size: style.size * scale }, { x, y, width }) + gap * scale;
  }
}

function drawStub(pdf: PDFKit.PDFDocument, face: TicketFace): void {
  pdf.rect(0, stubTop, page.width, page.height - stubTop).fill(surface);
  pdf.moveTo(0, stubTop).lineTo(page.width, stubTop).dash(3, { space: 3 }).stroke(muted).undash();

  const { side, path } = qrPath(face.code);
  const qrLeft = page.width - page.margin - qrSide + 18;
  pdf
    .save()
    .translate(qrLeft, stubTop + 6)
    .scale(qrSide / side)
    .path(path)
    .fill('black')
    .restore();
  setText(pdf, face.spelledCode, { ...styles.quiet, size: 8 }, { x: qrLeft + 20, y: stubTop + qrSide, width: qrSide });

  const box = { x: page.margin, width: width - qrSide + 10 };
  let y = setText(pdf, face.serial, styles.serial, { ...box, y: stubTop + 22 }) + 10;
  for (const name of ['category', 'price'] as const) {
    y = setText(pdf, face.labels[name], styles.quiet, { ...box, y });
    y = setText(pdf, face[name], styles.strong, { ...box, y }) + 8;
  }
  setText(pdf, face.footnote, { ...styles.quiet, size: 8 }, { x: page.margin, y: page.height - 28, width });
}
