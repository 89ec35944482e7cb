import type { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { second } from '../clock.ts';
import type { Bucket } from '../config.ts';
import type { FileStore } from './file-store.ts';

export function s3Store({ name: Bucket, endpoint, region, credentials }: Bucket): FileStore {
  const client = new S3Client({
    region,
    credentials,
    ...(endpoint && { endpoint, forcePathStyle: true }),
    maxAttempts: 2,
    requestHandler: { connectionTimeout: 3 * second, socketTimeout: 10 * second },
    // Several S3-compatible services refuse the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  return {
    async put(Key, Body) {
      await client.send(new PutObjectCommand({ Bucket, Key, Body }));
    },
    async open(Key) {
      const object = await client.send(new GetObjectCommand({ Bucket, Key })).catch((error) => {
        if (!(error instanceof NoSuchKey)) throw error;
      });
      return object ? { stream: object.Body as Readable, size: object.ContentLength ?? 0 } : undefined;
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },
  };
}
