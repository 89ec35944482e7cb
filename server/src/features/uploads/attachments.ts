import { type UploadKind, unknownUpload } from '@coulisses/contract/uploads';
import type { Transaction } from '../../platform/db/database.ts';
import { Refusal } from '../../platform/refusal.ts';
import { discardUnattached } from './stored-files.ts';

interface Attaching {
  holderId: string;
  /** Who is attaching. They may use their own uploads, and keep those that the holder already has. */
  userId: string;
  kind: UploadKind;
  uploadIds: string[];
  descriptions?: Record<string, string>;
  /** The request field that carried the ids. */
  field: string;
}

/** Makes these the holder's uploads, in this order, and discards the ones that it drops. */
export async function setAttachments(tx: Transaction, attaching: Attaching): Promise<void> {
  const { holderId, userId, kind, uploadIds, descriptions, field } = attaching;
  const previous = await detach(tx, [holderId]);
  if (uploadIds.length > 0) {
    const usable = await tx.db
      .selectFrom('uploads')
      .select('id')
      .where('id', 'in', uploadIds)
      .where('kind', '=', kind)
      .where((eb) => eb('ownerId', '=', userId).or('id', 'in', previous))
      .forKeyShare()
      .execute();
    if (usable.length < uploadIds.length) throw new Refusal(unknownUpload, { field });
    const rows = uploadIds.map((uploadId, position) => ({
      holderId,
      uploadId,
      position,
      description: descriptions?.[uploadId] ?? '',
    }));
    await tx.db.insertInto('attachments').values(rows).execute();
  }
  await discardUnattached(tx, previous);
}

/** To be called with whatever is being deleted. */
export async function dropAttachments(tx: Transaction, holderIds: string[]): Promise<void> {
  await discardUnattached(tx, await detach(tx, holderIds));
}

async function detach({ db }: Transaction, holderIds: string[]): Promise<string[]> {
  const rows = await db.deleteFrom('attachments').where('holderId', 'in', holderIds).returning('uploadId').execute();
  return rows.map(({ uploadId }) => uploadId);
}
