import { join } from 'node:path';
import type { Config } from '../config.ts';
import { Outage } from '../outage.ts';
import { diskStore } from './disk-store.ts';
import type { FileStore } from './file-store.ts';

export function filesFolder({ dataDir }: Config): string {
  return join(dataDir, 'files');
}

export async function openFiles(config: Config): Promise<FileStore> {
  // The SDK is slow to load, and most servers never need it.
  const store = config.bucket ? (await import('./s3-store.ts')).s3Store(config.bucket) : diskStore(filesFolder(config));
  return {
    put: (key, bytes) => store.put(key, bytes).catch(explain),
    open: (key) => store.open(key).catch(explain),
    remove: (key) => store.remove(key).catch(explain),
  };
}

function explain(error: Error): never {
  throw new Outage('File storage', error);
}
