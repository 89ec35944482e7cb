import { addAbortSignal, type PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Readable;
  compress: boolean;
}

/** Asks for an entry only when the reader has taken the one before. A failure breaks the stream, and never ends it. */
export function zipStream(entries: AsyncIterable<ZipEntry>, mtime: Date): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const readerLeft = new AbortController();
  output.on('close', () => readerLeft.abort());

  async function fill(): Promise<void> {
    for await (const { path, content, compress } of entries) {
      zip.addReadStream(addAbortSignal(readerLeft.signal, content), path, { compress, mtime });
      await finished(content);
    }
    zip.end();
  }
  fill().catch((error) => output.destroy(error));
  return output;
}
