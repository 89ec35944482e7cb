import { type ImageSize, imageSides } from '@coulisses/contract/uploads';
import type { Transaction } from '../../platform/db/database.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';

export function fileKey(uploadId: string, copy: ImageSize | 'document'): string {
  return copy === 'document' ? `${uploadId}.pdf` : `${uploadId}-${copy}.jpg`;
}

export const removeFiles: Job<string[]> = {
  name: 'remove-files',
  async run({ files }, uploadIds) {
    const copies = ['document', ...(Object.keys(imageSides) as ImageSize[])] as const;
    for (const id of uploadIds) await Promise.all(copies.map((copy) => files.remove(fileKey(id, copy))));
  },
};

/** Queued before an upload's files are written, so it also clears up after a crash in between. */
export const sweepUpload: Job<string> = {
  name: 'sweep-upload',
  run: ({ database }, uploadId) => database.write((tx) => discardUnattached(tx, [uploadId])),
};

/** Locks the uploads, as attaching does, so that none is attached while it is being discarded. */
export async function discardUnattached(tx: Transaction, uploadIds: string[]): Promise<void> {
  const { db } = tx;
  if (uploadIds.length === 0) return;
  await db.selectFrom('uploads').select('id').where('id', 'in', uploadIds).orderBy('id').forUpdate().execute();
  const attached = await db.selectFrom('attachments').select('uploadId').where('uploadId', 'in', uploadIds).execute();
  const unattached = [...new Set(uploadIds).difference(new Set(attached.map(({ uploadId }) => uploadId)))];
  if (unattached.length === 0) return;
  await db.deleteFrom('uploads').where('id', 'in', unattached).execute();
  await enqueue(tx, removeFiles, unattached);
}
