import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store.ts';

export function diskStore(folder: string): FileStore {
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  return {
    // A key is written once and used only after this resolves, so no reader can meet half a file.
    async put(key, bytes) {
      const path = pathOf(key);
      const created = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { mode: 0o600, flush: true }).catch(async (error) => {
        // Half a file would keep a full disk full.
        await rm(path, { force: true });
        throw error;
      });
      await syncFolder(dirname(path));
      if (created) await syncFolder(folder);
    },
    async open(key) {
      const file = await open(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      });
      return file ? { size: (await file.stat()).size, stream: file.createReadStream() } : undefined;
    },
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}

/** A new file's name is durable only once its folder is synced. */
async function syncFolder(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}
