import type { Reply } from '@coulisses/contract/core/endpoint';
import { createUpload, type UploadKind } from '@coulisses/contract/uploads';
import type { PickedFile } from '../native/picked-file';
import { callUntyped } from './client';

const stallMs = 30_000;

/** A slow network may take as long as it needs. Only one that stops moving is given up on. */
export async function upload(
  kind: UploadKind,
  file: PickedFile,
  onProgress: (share: number) => void,
): Promise<Reply<typeof createUpload>> {
  const body = new FormData();
  body.append('file', file.part as Blob);
  const stalled = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> => setTimeout(() => stalled.abort(), stallMs);
  let timer = startTimer();
  try {
    return await callUntyped(createUpload, {
      query: { kind, name: file.name },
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
