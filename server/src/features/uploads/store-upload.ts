import type { Endpoint } from '@coulisses/contract/core/endpoint';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import { type ImageSize, isPdf, notPdf } from '@coulisses/contract/uploads';
import { day } from '../../platform/clock.ts';
import type { Call, Viewer } from '../../platform/http/route.ts';
import { unguessableId } from '../../platform/ids.ts';
import { enqueue } from '../../platform/jobs/job.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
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
export async function spendUpload({ write, viewer }: Uploading): Promise<void> {
  if ((await write((tx) => spend(tx, uploadsPerAccount, viewer.id))) < 0) throw new Refusal(tooManyRequests);
}

/** `content` tells a repeated request from another under the same key. */
export async function storeUpload(call: Uploading, prepared: Prepared, content?: string): Promise<UploadRow> {
  const { viewer, services, read, write, create } = call;
  const { copies, ...details } = prepared;
  const newId = unguessableId();
  await write((tx) => enqueue(tx, sweepUpload, newId, tx.now + unattachedLifeMs));
  await Promise.all(
    Object.entries(copies).map(([copy, bytes]) => services.files.put(fileKey(newId, copy as ImageSize), bytes)),
  );
  let id: string | undefined;
  try {
    id = await create(async ({ db, now }) => {
      await db
        .insertInto('uploads')
        .values({ ...details, id: newId, ownerId: viewer.id, createdAt: now })
        .execute();
      return newId;
    }, content);
  } finally {
    // A repeated or refused request has written files that no row names, and that deletion would not find.
    if (id !== newId) await removeFiles.run(services, [newId]);
  }

  return found(await read.db.selectFrom('uploads').selectAll().where('id', '=', id).executeTakeFirst());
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
