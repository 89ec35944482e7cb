import { id } from '@coulisses/contract/core/values';
import { type ImageSize, imageSides } from '@coulisses/contract/uploads';
import type { FastifyInstance } from 'fastify';
import { found } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { fileKey } from './stored-files.ts';

/** An image tag cannot send a token, so knowing the unguessable address is the permission. */
export function serveImages(server: FastifyInstance, { database, files }: Services): void {
  for (const size of Object.keys(imageSides) as ImageSize[]) {
    server.get<{ Params: { id: string } }>(`/images/:id/${size}.jpg`, async (request, reply) => {
      const imageId = found(id.safeParse(request.params.id).data);
      found(await database.read().db.selectFrom('uploads').select('id').where('id', '=', imageId).executeTakeFirst());
      const file = found(await files.open(fileKey(imageId, size)));
      return reply
        .type('image/jpeg')
        .headers({ 'content-length': file.size, 'cache-control': 'private, max-age=86400', 'x-robots-tag': 'noindex' })
        .send(file.stream);
    });
  }
}
