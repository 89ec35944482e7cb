import { notFound } from '@coulisses/contract/core/problem';
import { id } from '@coulisses/contract/core/values';
import { type ImageSize, imagePath, imageSides } from '@coulisses/contract/uploads';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { hour } from '../../platform/clock.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Keys } from '../../platform/keys.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { fileKey } from './stored-files.ts';

/** One row for each thing that shows the image. Until something does, it follows whoever uploaded it. */
const usesOf = prepared((db, { imageId }: { imageId: string }) =>
  db
    .selectFrom('uploads')
    .leftJoin('attachments', 'attachments.uploadId', 'uploads.id')
    .leftJoin('users as uploader', (join) =>
      join.onRef('uploader.id', '=', 'uploads.ownerId').on('holderId', 'is', null),
    )
    .leftJoin('works', 'works.id', 'holderId')
    .leftJoin('posts', 'posts.id', 'holderId')
    .leftJoin('projects', 'projects.id', 'holderId')
    .leftJoin('runs', 'runs.id', 'holderId')
    .select(
      visibleTo(
        undefined,
        'holderId',
        'uploader.id',
        'works.userId',
        'posts.authorId',
        'projects.ownerId',
        'runs.orgId',
      ).as('stands'),
    )
    .where('uploads.id', '=', imageId),
);

/** For a moderator, who must see what was removed. The address stays the same within the hour, so that it can be cached. */
export function evidenceImagePath(keys: Keys, imageId: string, now: number): string {
  const pass = keys.signToken('evidence', { imageId }, (Math.floor(now / hour) + 2) * hour);
  return `${imagePath(imageId, 'medium')}?pass=${pass}`;
}

export async function sendImage(
  reply: FastifyReply,
  files: Services['files'],
  key: string,
  headers: Record<string, string>,
): Promise<FastifyReply> {
  const { size, stream } = found(await files.open(key));
  return reply
    .type('image/jpeg')
    .headers({ 'content-length': size, 'cache-control': 'private, max-age=86400', ...headers })
    .send(stream);
}

/** An image tag cannot send a token, so knowing the unguessable address is the permission. */
export function serveImages(server: FastifyInstance, { database, files, keys }: Services): void {
  async function isShown(imageId: string, pass: unknown): Promise<boolean> {
    const read = database.read();
    const uses = await usesOf(read, { imageId });
    if (uses.every(({ stands }) => stands)) return uses.length > 0;
    const claims = keys.readToken('evidence', String(pass), read.now);
    return typeof claims === 'object' && claims.imageId === imageId;
  }

  for (const size of Object.keys(imageSides) as ImageSize[]) {
    server.get<{ Params: { id: string }; Querystring: { pass?: unknown } }>(
      `/images/:id/${size}.jpg`,
      async (request, reply) => {
        const imageId = found(id.safeParse(request.params.id).data);
        if (!(await isShown(imageId, request.query.pass))) throw new Refusal(notFound);
        return sendImage(reply, files, fileKey(imageId, size), { 'x-robots-tag': 'noindex' });
      },
    );
  }
}
