import type { Endpoint } from '@coulisses/contract/core/endpoint';
import { suspended } from '@coulisses/contract/core/problem';
import { type ImageSize, isPdf, maxStoredBytes, notPdf, storageFull } from '@coulisses/contract/uploads';
import { day } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Call, Viewer } from '../../platform/http/route.ts';
import { unguessableId } from '../../platform/ids.ts';
import { enqueue } from '../../platform/jobs/job.ts';
import { type Limit, spend, spendDaily } from '../../platform/limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { isVisibleTo } from '../visibility/visible-to.ts';
import { convertImage } from './convert-image.ts';
import { fileKey, removeFiles, sweepUpload } from './stored-files.ts';
import type { UploadRow } from './tables.ts';

/** Long enough for a draft to keep its pictures. */
const unattachedLifeMs = 7 * day;

/** Anyone can get an account, and must not be able to fill the disk with it. */
export const uploadsPerAccount: Limit = { name: 'uploads-per-account', max: 500, windowMs: day };

interface Prepared extends Pick<UploadRow, 'kind' | 'name' | 'size' | 'width' | 'height'> {
  copies: Partial<Record<ImageSize | 'document', Buffer>>;
}

type Uploading = Pick<Call<Endpoint>, 'services' | 'read' | 'write' | 'create'> & { viewer: Viewer };

/** Comes before the file is read or made. */
export async function spendUpload({ read, write, viewer }: Uploading): Promise<void> {
  if (!(await isVisibleTo(read, undefined, viewer.id))) throw new Refusal(suspended);
  await write((tx) => spendDaily(tx, uploadsPerAccount, viewer.id));
}

/** `content` tells a repeated request from another under the same key. */
export async function storeUpload(call: Uploading, prepared: Prepared, content?: string): Promise<UploadRow> {
  const { viewer, services, read, write, create } = call;
  const { copies, ...details } = prepared;
  const freshId = unguessableId();
  await write((tx) => enqueue(tx, sweepUpload, freshId, tx.now + unattachedLifeMs));
  await Promise.all(
    Object.entries(copies).map(([copy, bytes]) => services.files.put(fileKey(freshId, copy as ImageSize), bytes)),
  );
  // A repeated or refused request has written files that no row names, and that deletion would not find.
  const takeBack = (): Promise<void> => removeFiles.run(services, [freshId]);
  const id = await create(async (tx) => {
    await checkRoom(tx, viewer.id, details.size);
    await tx.db
      .insertInto('uploads')
      .values({ ...details, id: freshId, ownerId: viewer.id, createdAt: tx.now })
      .execute();
    return freshId;
  }, content).catch(async (error) => {
    // After any other error the row may have been committed, and a retry would be given it. The sweep decides.
    if (error instanceof Refusal) await takeBack();
    throw error;
  });
  if (id !== freshId) await takeBack();

  return found(await read.db.selectFrom('uploads').selectAll().where('id', '=', id).executeTakeFirst());
}

async function checkRoom(tx: Transaction, ownerId: string, size: number): Promise<void> {
  // The count of uploads is the lock, so that two files cannot both take the last of the room.
  await spend(tx, uploadsPerAccount, ownerId, 0);
  const { stored } = await tx.db
    .selectFrom('uploads')
    .select(({ fn }) => fn.sum('size').as('stored'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (Number(stored) + size > maxStoredBytes) throw new Refusal(storageFull, { field: 'file' });
}

export async function prepareImage(bytes: Buffer): Promise<Prepared> {
  const image = await convertImage(bytes);
  return { ...image, kind: 'image', name: '', size: image.copies.full.length };
}

export function prepareDocument(bytes: Buffer, givenName: string): Prepared {
  if (!isPdf(bytes)) throw new Refusal(notPdf, { field: 'file' });
  return {
    kind: 'document',
    name: safeName(givenName),
    size: bytes.length,
    width: 0,
    height: 0,
    copies: { document: bytes },
  };
}

/** The name that someone else's computer will save it under, so it can only end in .pdf. */
function safeName(given: string): string {
  const name =
    given
      .normalize('NFC')
      .replace(/[\p{Cc}\p{Cf}/\\]/gu, '')
      .trim()
      .slice(0, 250)
      .toWellFormed() || 'document';
  return /\.pdf$/i.test(name) ? name : `${name}.pdf`;
}
