import { damagedFile, unpacksTooLarge } from '@coulisses/contract/core/unreadable';
import { type UnzipFileInfo, unzipSync } from 'fflate';
import { Refusal } from '../refusal.ts';

const megabytes = 40;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3 && bytes[3] === 4;
}

/** The wanted files of a zip, by path. fflate writes no more of a file than its declared size, so a lie gains nothing. */
export function unzip(bytes: Uint8Array, wanted: (path: string) => boolean): Record<string, Uint8Array> {
  let total = 0;
  function filter({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (!wanted(name)) return false;
    total += Math.max(size, originalSize);
    if (total > megabytes * 1024 ** 2) throw new Refusal(unpacksTooLarge, { values: { megabytes } });
    return true;
  }
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(damagedFile);
  }
}
