import { hash } from 'node:crypto';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import {
  createUpload,
  documentTooLarge,
  type ImageSize,
  imagePath,
  imageTooLarge,
  isPdf,
  maxUploadBytes,
  notPdf,
} from '@coulisses/contract/uploads';
import { day } from '../../platform/clock.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { unguessableId } from '../../platform/ids.ts';
import { enqueue } from '../../platform/jobs/job.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { convertImage } from './convert-image.ts';
import { receiveFile } from './receive-file.ts';
import { fileKey, removeFiles, sweepUpload } from './stored-files.ts';
import type { UploadRow } from './tables.ts';

/** Long enough for a draft to keep its pictures. */
const unattachedLifeMs = 7 * day;

/** Anyone can get an account, and must not be able to fill the disk with it. */
export const uploadsPerAccount: Limit = { name: 'uploads-per-account', max: 500, windowMs: day };

interface Prepared extends Pick<UploadRow, 'name' | 'size' | 'width' | 'height'> {
  copies: Partial<Record<ImageSize | 'document', Buffer>>;
}

export const routes: Route[] = [
  route(createUpload, async ({ query, viewer, request, services, read, write, create }) => {
    const { kind } = query;
    if ((await write((tx) => spend(tx, uploadsPerAccount, viewer.id))) < 0) throw new Refusal(tooManyRequests);
    const file = await receiveFile(request, maxUploadBytes[kind], kind === 'image' ? imageTooLarge : documentTooLarge);
    const { copies, ...details } =
      kind === 'image' ? await prepareImage(file.bytes) : prepareDocument(file.bytes, query.name ?? file.name);

    const newId = unguessableId();
    await write((tx) => enqueue(tx, sweepUpload, newId, tx.now + unattachedLifeMs));
    await Promise.all(
      Object.entries(copies).map(([copy, bytes]) => services.files.put(fileKey(newId, copy as ImageSize), bytes)),
    );
    let id: string | undefined;
    try {
      id = await create(
        async ({ db, now }) => {
          await db
            .insertInto('uploads')
            .values({ ...details, id: newId, ownerId: viewer.id, kind, createdAt: now })
            .execute();
          return newId;
        },
        hash('sha256', file.bytes),
      );
    } finally {
      // A repeated or refused request has written files that no row names, and that deletion would not find.
      if (id !== newId) await removeFiles.run(services, [newId]);
    }

    const { name, size, width, height } = found(
      await read.db.selectFrom('uploads').selectAll().where('id', '=', id).executeTakeFirst(),
    );
    const url = services.config.publicUrl + imagePath(id, 'full');
    return kind === 'image' ? { id, size, width, height, url } : { id, size, name };
  }),
];

async function prepareImage(bytes: Buffer): Promise<Prepared> {
  const image = await convertImage(bytes);
  return { ...image, name: '', size: image.copies.full.length };
}

function prepareDocument(bytes: Buffer, givenName: string): Prepared {
  if (!isPdf(bytes)) throw new Refusal(notPdf, { field: 'file' });
  return { name: safeName(givenName), size: bytes.length, width: 0, height: 0, copies: { document: bytes } };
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
