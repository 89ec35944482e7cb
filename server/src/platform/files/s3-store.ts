import type { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { second } from '../clock.ts';
import type { Bucket } from '../config.ts';
import type { FileStore } from './file-store.ts';

/** For all the attempts of one call, so that the app hears of an outage within its ten seconds. */
const patienceMs = 8 * second;
const slowestBytesPerMs = 1000;

/** The limit ends with the answer's first byte: a download goes on at its reader's pace. */
async function within<Answer>(
  ms: number,
  send: (options: { abortSignal: AbortSignal }) => Promise<Answer>,
): Promise<Answer> {
  const late = new AbortController();
  const timer = setTimeout(() => late.abort(new Error(`No answer in ${Math.round(ms / second)} s`)), ms);
  return send({ abortSignal: late.signal }).finally(() => clearTimeout(timer));
}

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
      const command = new PutObjectCommand({ Bucket, Key, Body });
      await within(patienceMs + Body.length / slowestBytesPerMs, (options) => client.send(command, options));
    },
    async open(Key) {
      const command = new GetObjectCommand({ Bucket, Key });
      const object = await within(patienceMs, (options) => client.send(command, options)).catch((error) => {
        if (!(error instanceof NoSuchKey)) throw error;
      });
      return object ? { stream: object.Body as Readable, size: object.ContentLength ?? 0 } : undefined;
    },
    async remove(Key) {
      await within(patienceMs, (options) => client.send(new DeleteObjectCommand({ Bucket, Key }), options));
    },
  };
}
