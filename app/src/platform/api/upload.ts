import type { Endpoint, Reply, Request } from '@coulisses/contract/core/endpoint';
import { createUpload, type UploadKind } from '@coulisses/contract/uploads';
import type { PickedFile } from '../native/picked-file';
import { callUntyped } from './client';
import type { AnyRequest } from './http';

const stallMs = 30_000;

export function upload(
  kind: UploadKind,
  file: PickedFile,
  onProgress: (share: number) => void,
): Promise<Reply<typeof createUpload>> {
  return sendFile(createUpload, { query: { kind, name: file.name } }, file, onProgress);
}

/** A slow network may take as long as it needs. Only one that stops moving is given up on. */
export async function sendFile<E extends Endpoint & { takesFile: true }>(
  endpoint: E,
  request: Request<E>,
  file: PickedFile,
  onProgress: (share: number) => void,
): Promise<Reply<E>> {
  const body = new FormData();
  body.append('file', file.part as Blob);
  const stalled = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> => setTimeout(() => stalled.abort(), stallMs);
  let timer = startTimer();
  try {
    return await callUntyped(endpoint, {
      ...(request as AnyRequest),
      body,
      timeout: 0,
      signal: stalled.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(timer);
        timer = startTimer();
        onProgress(progress);
      },
    });
  } finally {
    clearTimeout(timer);
  }
}
