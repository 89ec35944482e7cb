import { fstatSync, readSync } from 'node:fs';
import { type FileHandle, open } from 'node:fs/promises';
import { DatabaseSync } from 'node:sqlite';
import pLimit from 'p-limit';
import type { CommitQueue } from './group-commit.ts';
import { maxPages, positionsInLog, zeroGaps } from './sqlite-pages.ts';

/** What is examined in one turn of the event loop. */
const chunkBytes = 1024 * 1024;
/** The log grows while a slice is scrubbed, and the pause that follows grows with it. */
const sliceMs = 50;

export interface Scrubber {
  scrub(): Promise<void>;
  /** Only once SQLite has closed: closing any handle on a file drops all of this process's locks on it. */
  close(): Promise<void>;
}

/**
 * `secure_delete` misses the copy that a row leaves in a page's unused middle when it moves to another page.
 * VACUUM would remove those copies, but stops every write for as long as it takes to rewrite the file.
 * This zeroes them in place while the server works. docs/data.md says why that is safe.
 */
export function createScrubber(path: string, writer: DatabaseSync, queue: CommitQueue): Scrubber {
  const oneAtATime = pLimit(1);
  let file: FileHandle | undefined;
  return {
    scrub: () =>
      oneAtATime(async () => {
        file ??= await open(path, 'r+');
        const log = await open(`${path}-wal`);
        const guard = new DatabaseSync(path);
        try {
          await scrubFile({ file, log, guard, writer, queue, pageSize: pragma(writer, 'page_size') });
        } finally {
          guard.close();
          await log.close();
        }
      }),
    close: async () => file?.close(),
  };
}

interface Pass {
  file: FileHandle;
  log: FileHandle;
  /** A connection whose open read keeps everyone from changing the file. */
  guard: DatabaseSync;
  writer: DatabaseSync;
  queue: CommitQueue;
  pageSize: number;
}

async function scrubFile(pass: Pass): Promise<void> {
  const { file, queue, pageSize } = pass;
  await queue.betweenBatches(() => catchUp(pass));
  const { size } = await file.stat();
  const chunk = Buffer.alloc(chunkBytes);
  for (let position = 0; position < size; ) {
    for (const end = performance.now() + sliceMs; position < size && performance.now() < end; position += chunkBytes) {
      const { bytesRead } = await file.read(chunk, 0, chunkBytes, position);
      zeroGaps(file.fd, chunk.subarray(0, bytesRead), position, pageSize);
    }
    // Here it blocks no one; left to the next checkpoint, it would.
    await file.datasync();
    await queue.betweenBatches(() => catchUp(pass));
  }
  await file.datasync();
}

/** Scrubs the pages written meanwhile: a write can carry a whole page, gap included, to a part already scrubbed. */
function catchUp(pass: Pass): void {
  const { file, log, writer, pageSize } = pass;
  const written = positionsInLog(log.fd, pageSize);
  freezeFile(pass);
  const page = Buffer.alloc(pageSize);
  for (const position of written) {
    zeroGaps(file.fd, page.subarray(0, readSync(file.fd, page, 0, pageSize, position)), position, pageSize);
  }
  // Its cached pages still hold what was zeroed, and it would write that back.
  writer.exec('pragma shrink_memory');
}

/** Empties the log into the file, then starts a read: no checkpoint, from any process, can pass that read. */
function freezeFile({ guard, log }: Pass): void {
  if (guard.isTransaction) guard.exec('commit');
  guard.exec('pragma synchronous = full; pragma wal_checkpoint(truncate); begin');
  const pages = pragma(guard, 'page_count');
  if (fstatSync(log.fd).size > 0) throw new Error('Another program is using the database');
  if (pages >= maxPages || pragma(guard, 'auto_vacuum') !== 0) {
    throw new Error('Deleted text cannot be scrubbed from a database of over 128 GiB, or one with auto_vacuum');
  }
}

function pragma(database: DatabaseSync, name: string): number {
  return Number(database.prepare(`pragma ${name}`).get()?.[name]);
}
