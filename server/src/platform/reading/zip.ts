import { damagedFile, tooHardToRead, unpacksTooLarge } from '@coulisses/contract/core/unreadable';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { Refusal } from '../refusal.ts';

const megabytes = 40;
/** The library spends some 15 kB on each, wanted or not. */
const maxEntries = 2000;

/** Tolerant of odd headers and paths, as desktop tools are: the checksum vouches for the bytes, and no path is written. */
const options = { checkCrc32: true, useWebWorkers: false, strictness: 'tolerant' } as const;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3 && bytes[3] === 4;
}

/** The wanted files of a zip, by path. The library stops at a file that outgrows its declared size, or fails its checksum. */
export async function unzip(bytes: Uint8Array, wanted: (path: string) => boolean): Promise<Record<string, Uint8Array>> {
  const files: Record<string, Uint8Array> = {};
  let total = 0;
  let entries = 0;
  try {
    for await (const entry of new ZipReader(new Uint8ArrayReader(bytes), options).getEntriesGenerator()) {
      entries += 1;
      if (entries > maxEntries) throw new Refusal(tooHardToRead);
      if (entry.directory || !wanted(entry.filename)) continue;
      total += Math.max(entry.compressedSize, entry.uncompressedSize);
      if (total > megabytes * 1024 ** 2) throw new Refusal(unpacksTooLarge, { values: { megabytes } });
      files[entry.filename] = await entry.getData(new Uint8ArrayWriter());
    }
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(damagedFile);
  }
  return files;
}
