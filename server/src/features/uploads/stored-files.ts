import { type ImageSize, imageSides, type UploadKind } from '@coulisses/contract/uploads';
import type { Transaction } from '../../platform/db/database.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';

export function fileKey(uploadId: string, copy: ImageSize | 'document'): string {
  return copy === 'document' ? `${uploadId}.pdf` : `${uploadId}-${copy}.jpg`;
}

export function fileKeys(uploadId: string, kind: UploadKind): string[] {
  const copies = kind === 'document' ? [kind] : (Object.keys(imageSides) as ImageSize[]);
  return copies.map((copy) => fileKey(uploadId, copy));
}

export const removeFiles: Job<string[]> = {
  name: 'remove-files',
  sweeps: true,
  async run({ files }, uploadIds) {
    for (const id of uploadIds) {
      await Promise.all([...fileKeys(id, 'document'), ...fileKeys(id, 'image')].map((key) => files.remove(key)));
    }
  },
};

/** Queued before an upload's files are written, so it also clears up after a crash in between. */
export const sweepUpload: Job<string> = {
  name: 'sweep-upload',
  sweeps: true,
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
