import { readSync, writeSync } from 'node:fs';

// Offsets are those of SQLite's file format, which it promises to keep: sqlite.org/fileformat2.html

/** By the first byte of a b-tree page: interior index, interior table, leaf index, leaf table. */
const treeHeaderBytes: Record<number, number> = { 2: 12, 5: 12, 10: 8, 13: 8 };
const logHeaderBytes = 32;
const frameHeaderBytes = 24;

/** Every other page in use starts with a page number, whose first byte is 0 or 1 in a file shorter than this. */
export const maxPages = 2 ** 25;

const zeros = Buffer.alloc(65_536);

/** Zeroes in the file the unused middle of each b-tree page in `pages`, which were read from it at `position`. */
export function zeroGaps(fd: number, pages: Buffer, position: number, pageSize: number): void {
  for (let page = 0; page + pageSize <= pages.length; page += pageSize) {
    const headerBytes = treeHeaderBytes[pages.readUint8(page)];
    if (!headerBytes) continue;
    const cellPointersEnd = page + headerBytes + 2 * pages.readUint16BE(page + 3);
    const cellsStart = page + (pages.readUint16BE(page + 5) || 65_536);
    if (cellPointersEnd > cellsStart || cellsStart > page + pageSize) throw new Error('A database page is damaged');
    const length = cellsStart - cellPointersEnd;
    if (pages.compare(zeros, 0, length, cellPointersEnd, cellsStart) === 0) continue;
    writeSync(fd, zeros, 0, length, position + cellPointersEnd);
  }
}

/** Where in the database file each page of a write-ahead log belongs. */
export function positionsInLog(logFd: number, pageSize: number): Set<number> {
  const positions = new Set<number>();
  const pageNumber = Buffer.alloc(4);
  for (let at = logHeaderBytes; readSync(logFd, pageNumber, 0, 4, at) === 4; at += frameHeaderBytes + pageSize) {
    positions.add((pageNumber.readUint32BE() - 1) * pageSize);
  }
  return positions;
}
