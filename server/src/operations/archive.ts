import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { SetupError } from '../platform/config.ts';
import type { Entry } from './entries.ts';

/** A gzipped tar that only its owner can read. It gets its name only once it is whole. */
export async function writeArchive(path: string, entries: AsyncIterable<Entry>): Promise<void> {
  if (existsSync(path)) throw new SetupError(`${path} already exists. Give another name.`);
  const partial = `${path}.${process.pid}.partial`;
  const tar = pack();
  async function fill(): Promise<void> {
    for await (const { name, bytes } of entries) {
      await new Promise((resolve, reject) => {
        tar.entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve(name)));
      });
    }
    tar.finalize();
  }
  const file = createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true });
  const filling = fill().catch((error) => tar.destroy(error));
  try {
    await pipeline(tar as AsyncIterable<Buffer>, createGzip({ level: constants.Z_BEST_SPEED }), file);
    await rename(partial, path);
  } finally {
    tar.destroy();
    await filling;
    await rm(partial, { force: true });
  }
}

/** Gzip's checksum comes last, so nothing read from here may be committed before the end. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const tar = extract();
  const unpacking = pipeline(createReadStream(path), createGunzip(), tar as unknown as NodeJS.WritableStream);
  unpacking.catch(() => undefined);
  try {
    for await (const entry of tar)
      yield { name: entry.header.name, bytes: await buffer(entry as AsyncIterable<Buffer>) };
    await unpacking;
  } catch (error) {
    throw new SetupError(`${path} cannot be read as a backup: ${(error as Error).message}`);
  }
}
