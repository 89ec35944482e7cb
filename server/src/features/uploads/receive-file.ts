import type { Problem } from '@coulisses/contract/core/problem';
import { missingFile } from '@coulisses/contract/uploads';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../platform/refusal.ts';

export interface ReceivedFile {
  name: string;
  bytes: Buffer;
}

/** Reads the request's one file, and stops keeping it as soon as it passes the limit. */
export async function receiveFile(request: FastifyRequest, maxBytes: number, tooLarge: Problem): Promise<ReceivedFile> {
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 } });
    if (!part) throw new Error('No file');
    return { name: part.filename ?? '', bytes: await part.toBuffer() };
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new Refusal(isTooLarge ? tooLarge : missingFile, { field: 'file' });
  }
}
