import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { palettes } from '@coulisses/contract/core/look';
import sharp from 'sharp';
import { root, say } from '../lib/terminal.mjs';

// The mark is a figure in a spotlight, between red curtains. It is drawn on a square of 100, and bleeds past it.
const { accent: red, background: paper, ink } = palettes.light;
const [shade, gold] = ['#7C1712', '#E7B04A'];

const bothSides = (left: string): string => `${left}<g transform="matrix(-1 0 0 1 100 0)">${left}</g>`;
const curtain = 'M-30 -30H47V0C45 26 33 49 15 61C20 73 22 86 22 100V130H-30Z';
const figure = '<circle cx="50" cy="52" r="5.4"/><path d="M46.4 59.5h7.2L59 83H41Z"/>';

const scene = `
  <rect x="-30" y="-30" width="160" height="160" fill="${ink}"/>
  <path d="M46 -30H54L75 83H25Z" fill="${paper}"/>
  <ellipse cx="50" cy="83" rx="25" ry="5.5" fill="${gold}"/>
  <g fill="${ink}">${figure}</g>
  ${bothSides(`
    <path d="${curtain}" fill="${red}"/>
    <path d="M34 -30V0C33 24 25 46 10 60C13 73 14 86 14 130M21 -30V0C21 22 16 44 5 59C6 73 6 86 6 130M8 -30V0C8 20 6 40 -1 57"
      fill="none" stroke="${shade}" stroke-width="2.2"/>
    <path d="M-30 46Q-6 59 15 61" fill="none" stroke="${gold}" stroke-width="3" stroke-linecap="round"/>`)}`;

const rounded = (drawing: string): string =>
  `<clipPath id="corners"><rect width="100" height="100" rx="22"/></clipPath><g clip-path="url(#corners)">${drawing}</g>`;

/** Where a system keeps only the shape. */
const silhouette = rounded(`<g fill="#fff">${bothSides(`<path d="${curtain}"/>`)}${figure}</g>`);

function svg(drawing: string, margin: number = 0): string {
  const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  const text = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box}"><title>Coulisses</title>${drawing}</svg>`;
  return `${text.replace(/\s+/g, ' ')}\n`;
}

const pictures = [
  // Apple refuses an icon with an alpha channel, and rounds its corners itself.
  { name: 'icon', drawing: svg(scene), side: 1024, opaque: true },
  // Android shows only the middle two thirds of these.
  { name: 'adaptive-icon', drawing: svg(scene, 25), side: 1024 },
  { name: 'monochrome-icon', drawing: svg(silhouette, 55), side: 1024 },
  { name: 'notification-icon', drawing: svg(silhouette, 6), side: 96 },
  { name: 'splash', drawing: svg(rounded(scene)), side: 512 },
];

const folder = join(root, 'app/assets');
await mkdir(folder, { recursive: true });
for (const { name, drawing, side, opaque } of pictures) {
  const picture = sharp(Buffer.from(drawing), { density: 1200 }).resize(side);
  await (opaque ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toFile(join(folder, `${name}.png`));
}
await writeFile(join(root, 'app/public/icon.svg'), svg(rounded(scene)));
say('Drew the icons into app/assets and app/public');
