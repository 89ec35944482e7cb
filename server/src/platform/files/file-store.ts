import type { Readable } from 'node:stream';

/** Private storage: a file reaches a client only through a route that checks who is asking. */
export interface FileStore {
  /** Resolves once the file is durable. */
  put(key: string, bytes: Buffer): Promise<void>;
  open(key: string): Promise<{ stream: Readable; size: number } | undefined>;
  /** Removing a missing file is not an error. */
  remove(key: string): Promise<void>;
}
