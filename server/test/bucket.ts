import { randomUUID } from 'node:crypto';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';

export const withS3 = Boolean(process.env.TEST_S3);

/** Settings that name an empty bucket, in the store that the cluster's tests start. */
export async function emptyBucket(store = JSON.parse(process.env.TEST_S3)) {
  const { S3_ENDPOINT: endpoint, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = store;
  const credentials = { accessKeyId, secretAccessKey };
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const S3_BUCKET = randomUUID();
  await client.send(new CreateBucketCommand({ Bucket: S3_BUCKET }));
  client.destroy();
  return { ...store, S3_BUCKET };
}
