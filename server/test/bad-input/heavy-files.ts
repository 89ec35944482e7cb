import { crc32, deflateSync } from 'node:zlib';
import { Zip, ZipDeflate } from 'fflate';
import sharp from 'sharp';
import { misdeclared, zipOf } from '../resumes.ts';

const megabyte = 1024 ** 2;

function chunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  const [length, sum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(data.length);
  sum.writeUInt32BE(crc32(body));
  return Buffer.concat([length, body, sum]);
}

/** A PNG that declares a square of this side, and holds the start of it. */
function pngOf(side, { depth = 8, interlaced = 0, holds = 1000 } = {}) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, depth, 6, 0, 0, interlaced]);
  for (const at of [0, 4]) header.writeUInt32BE(side, at);
  const chunks = [
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(Buffer.alloc(holds), { level: 1 })),
    chunk('IEND', Buffer.alloc(0)),
  ];
  return Buffer.concat([Buffer.from('89504e470d0a1a0a', 'hex'), ...chunks]);
}

/** A JPEG whose header is rewritten to declare a square of this side. */
async function jpegOf(side, progressive) {
  const create = { width: 16, height: 16, channels: 3, background: 'red' };
  const bytes = await sharp({ create }).jpeg({ progressive, chromaSubsampling: '4:4:4' }).toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  for (const at of [5, 7]) bytes.writeUInt16BE(side, frame + at);
  return bytes;
}

function zipOfZeros(name, megabytes) {
  const parts = [];
  const [zip, file] = [new Zip((_, part) => parts.push(part)), new ZipDeflate(name, { level: 1 })];
  zip.add(file);
  for (let at = 1; at <= megabytes; at += 1) file.push(new Uint8Array(megabyte), at === megabytes);
  zip.end();
  return Buffer.concat(parts);
}

/** Files that are small to send and would be huge to open, and one that is simply huge. */
export async function heavyFiles() {
  const [csv, sheet] = ['Positions.csv', 'xl/worksheets/sheet1.xml'].map((name) => zipOfZeros(name, 48));
  return {
    'a PNG of 2,500 megapixels': pngOf(50_000),
    'an interlaced PNG of 64 megapixels': pngOf(8000, { depth: 16, interlaced: 1, holds: 100 * megabyte }),
    'a cut, interlaced PNG of 25 megapixels': pngOf(5000, { depth: 16, interlaced: 1, holds: 180 * megabyte }),
    'a JPEG of 4,000 megapixels': await jpegOf(65_000, false),
    'an empty progressive JPEG of 64 megapixels': await jpegOf(8000, true),
    'a zip bomb': csv,
    'a workbook bomb': sheet,
    'a workbook bomb that understates its size': misdeclared(sheet, 'size', 100),
    'a zip of 20,000 files': zipOf(Object.fromEntries(Array.from({ length: 20_000 }, (_, at) => [`${at}.csv`, '']))),
    'deeply nested JSON': '['.repeat(2 * megabyte),
    'deeply nested XML': `<rss><channel>${'<item>'.repeat(500_000)}`,
    'a line of four million commas': ','.repeat(4 * megabyte),
    '30 MB': Buffer.alloc(30 * megabyte, 'a'),
  };
}
