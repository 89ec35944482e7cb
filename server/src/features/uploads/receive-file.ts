import { once } from 'node:events';
import type { Problem } from '@coulisses/contract/core/problem';
import { missingFile } from '@coulisses/contract/uploads';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../platform/refusal.ts';

export interface ReceivedFile {
  name: string;
  bytes: Buffer;
}

/** Reads the request's one file, and refuses it as soon as it passes the limit. */
export async function receiveFile(request: FastifyRequest, maxBytes: number, tooLarge: Problem): Promise<ReceivedFile> {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const { file, filename } = (await request.file({ limits }).catch(refuseMalformed)) ?? refuseMalformed();
  // The plugin's own `toBuffer` waits for the whole body, and can return a cut file when the limit ends a chunk.
  const bytes = await Promise.race([file.toArray().then(Buffer.concat), once(file, 'limit').then(() => null)]).catch(
    refuseMalformed,
  );
  if (!bytes || file.truncated) throw new Refusal(tooLarge, { field: 'file' });
  return { name: filename ?? '', bytes };
}

function refuseMalformed(): never {
  throw new Refusal(missingFile, { field: 'file' });
}
