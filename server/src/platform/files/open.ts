import { join } from 'node:path';
import type { Config } from '../config.ts';
import { diskStore } from './disk-store.ts';
import type { FileStore } from './file-store.ts';

export function filesFolder({ dataDir }: Config): string {
  return join(dataDir, 'files');
}

export async function openFiles(config: Config): Promise<FileStore> {
  // The SDK is slow to load, and most servers never need it.
  return config.bucket ? (await import('./s3-store.ts')).s3Store(config.bucket) : diskStore(filesFolder(config));
}
