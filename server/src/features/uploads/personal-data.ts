import type { Readable } from 'node:stream';
import type { UploadKind } from '@coulisses/contract/uploads';
import { toInstant } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { inBatches } from '../../platform/db/paging.ts';
import type { PersonalData } from '../../platform/feature.ts';
import type { FileStore } from '../../platform/files/file-store.ts';
import { discardUnattached, fileKey } from './stored-files.ts';

export const uploadsData: PersonalData = {
  // Higher features have dropped the person's own attachments. What is still attached is an organisation's.
  async erase(tx, userId) {
    const owned = await tx.db
      .updateTable('uploads')
      .set({ ownerId: null })
      .where('ownerId', '=', userId)
      .returning('id')
      .execute();
    await discardUnattached(
      tx,
      owned.map(({ id }) => id),
    );
  },

  async export(read, userId) {
    return uploadsOf(read, userId);
  },
};

/** `path` is where the archive holds it. It is made of the id, since a person's name for a file may suit no disk. */
function uploadsOf({ db }: Reading, userId: string): AsyncIterable<{ id: string; kind: UploadKind; path: string }[]> {
  const own = db
    .selectFrom('uploads')
    .select(['id', 'kind', 'name', 'size', 'createdAt'])
    .where('ownerId', '=', userId);
  return inBatches(own, 'id', (rows) =>
    rows.map((row) => ({
      ...row,
      createdAt: toInstant(row.createdAt),
      path: row.kind === 'image' ? `images/${row.id}.jpg` : `documents/${row.id}.pdf`,
    })),
  );
}

/** Opens the person's files in turn, leaving out any that was removed meanwhile. */
export async function* exportedFiles(
  read: Reading,
  files: FileStore,
  userId: string,
): AsyncGenerator<{ path: string; content: Readable }> {
  for await (const uploads of uploadsOf(read, userId)) {
    for (const { id, kind, path } of uploads) {
      const file = await files.open(fileKey(id, kind === 'image' ? 'full' : 'document'));
      if (file) yield { path, content: file.stream };
    }
  }
}
