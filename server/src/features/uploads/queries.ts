import type { Image } from '@coulisses/contract/uploads';
import type { Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { FileStore } from '../../platform/files/file-store.ts';
import type { Download } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { fileKey } from './stored-files.ts';

export interface Attached extends Image {
  name: string;
  size: number;
}

const attachedTo = prepared((db, { holderIds }: { holderIds: string[] }) =>
  db
    .selectFrom('attachments')
    .innerJoin('uploads', 'uploads.id', 'attachments.uploadId')
    .select(['holderId', 'id', 'width', 'height', 'description', 'name', 'size'])
    .where('holderId', 'in', holderIds)
    .orderBy('position'),
);

/** The uploads of many holders in one query, each holder's in order. */
export async function attachmentsByHolder(read: Reading, holderIds: string[]): Promise<Map<string, Attached[]>> {
  if (holderIds.length === 0) return new Map();
  return Map.groupBy(await attachedTo(read, { holderIds }), ({ holderId }) => holderId);
}

/** The caller must already have checked that the viewer may read the holder's document. */
export async function openDocument(read: Reading, files: FileStore, holderId: string): Promise<Download> {
  const { id, name } = found((await attachmentsByHolder(read, [holderId])).get(holderId)?.[0]);
  return { name, ...found(await files.open(fileKey(id, 'document'))) };
}
