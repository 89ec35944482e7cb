import { buffer } from 'node:stream/consumers';
import { palettes } from '@coulisses/contract/core/look';
import PDFDocument from 'pdfkit';
import { layOut, type Paragraph, type Style } from '../../../platform/pdf/typesetter.ts';
import { qrPath } from './qr-path.ts';
import type { TicketFace } from './ticket-face.ts';

const { background, surface, ink, muted, hairline, accent } = palettes.light;

const styles = {
  brand: { family: 'serif', size: 15, colour: accent },
  eyebrow: { family: 'bold', size: 8.5, colour: muted, spacing: 0.5 },
  title: { family: 'serif', size: 30, colour: ink },
  strong: { family: 'bold', size: 11.5, colour: ink },
  quiet: { family: 'regular', size: 9.5, colour: muted },
  small: { family: 'regular', size: 8, colour: muted },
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

type Line = [text: string, style: Style, gapBelow: number];

/** Sets lines at the largest size that ends above `bottom`. */
function drawColumn(pdf: PDFKit.PDFDocument, lines: Line[], box: { y: number; width: number; bottom: number }): void {
  for (let scale = 1.2; ; scale *= 0.9) {
    let { y } = box;
    const paragraphs = lines.map(([text, style, gap]): Paragraph => {
      const paragraph = layOut(
        pdf,
        text,
        { ...style, size: style.size * scale },
        { x: page.margin, y, width: box.width },
      );
      y = paragraph.bottom + gap * scale;
      return paragraph;
    });
    if (y > box.bottom) continue;
    for (const paragraph of paragraphs) paragraph.draw();
    return;
  }
}

function drawShow(pdf: PDFKit.PDFDocument, face: TicketFace): void {
  const x = page.margin;
  pdf.rect(0, 0, page.width, stubTop).fill(background);
  pdf.rect(0, 0, page.width, 6).fill(accent);
  layOut(pdf, 'Coulisses', styles.brand, { x, y: 30, width }).draw();
  pdf
    .moveTo(x, 62)
    .lineTo(x + width, 62)
    .lineWidth(0.75)
    .stroke(hairline);
  const lines: Line[] = [
    [face.organiser.toUpperCase(), styles.eyebrow, 4],
    [face.title, styles.title, 18],
    [face.day, styles.strong, 1],
    [face.hours, styles.quiet, 14],
    [face.venue, styles.strong, 1],
    [face.address, styles.quiet, 14],
    [face.labels.holder, styles.quiet, 0],
    [face.holder, styles.strong, 0],
  ];
  drawColumn(pdf, lines, { y: 92, width, bottom: stubTop - 20 });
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
  layOut(pdf, face.spelledCode, styles.small, { x: qrLeft + 22, y: stubTop + qrSide, width: qrSide }).draw();

  const lines: Line[] = [
    [face.serial, styles.serial, 10],
    [face.labels.category, styles.quiet, 0],
    [face.category, styles.strong, 8],
    [face.labels.price, styles.quiet, 0],
    [face.price, styles.strong, 0],
  ];
  drawColumn(pdf, lines, { y: stubTop + 20, width: width - qrSide + 10, bottom: page.height - 36 });
  layOut(pdf, face.footnote, styles.small, { x: page.margin, y: page.height - 28, width }).draw();
}
